import re
from io import StringIO

import pytest
from django.core.files.storage import default_storage
from django.core.management import call_command

from content.models import FaqCategory, FaqItem, Gem, Locale, Video
from content.shipped_content import SHIPPED_DIRECTORY, read_faq_items, read_gems, read_videos
from core.choices import Country

BRAND_PATTERN = re.compile("mirena|liletta|kyleena|skyla|jaydess|levosert|bayer", re.IGNORECASE)
parametrize_readers = pytest.mark.parametrize(
    "read_items", [read_faq_items, read_gems, read_videos]
)


@pytest.fixture
def load_content(db):
    call_command("load_content")


def get_english_field_values(read_items):
    return [item.field_values for item in read_items(SHIPPED_DIRECTORY) if item.locale == "en"]


def get_publish_days(country):
    gems = get_english_field_values(read_gems)
    return [gem["publish_day"] for gem in gems if gem["country"] in ("", country)]


def test_faq_covers_every_category():
    categories = {item["category"] for item in get_english_field_values(read_faq_items)}

    assert categories == set(FaqCategory.values)


def test_gems_span_the_first_year():
    publish_days = get_publish_days(country="")

    assert (min(publish_days), max(publish_days)) == (1, 365)


@pytest.mark.parametrize("country", Country.values)
def test_a_country_has_at_most_one_gem_per_day(country):
    publish_days = get_publish_days(country)

    assert len(set(publish_days)) == len(publish_days)


@parametrize_readers
def test_slugs_are_unique_per_locale(read_items):
    keys = [(item.slug, item.locale) for item in read_items(SHIPPED_DIRECTORY)]

    assert len(set(keys)) == len(keys)


@parametrize_readers
def test_contains_no_brand_name(read_items):
    text = str([item.field_values for item in read_items(SHIPPED_DIRECTORY)])

    assert BRAND_PATTERN.findall(text) == []


@pytest.mark.usefixtures("load_content")
@pytest.mark.parametrize(("model", "min_item_count"), [(FaqItem, 36), (Gem, 40), (Video, 3)])
def test_loads_enough_items_in_every_locale(model, min_item_count):
    assert min(model.objects.filter(locale=locale).count() for locale in Locale) >= min_item_count


@pytest.mark.usefixtures("load_content")
@pytest.mark.parametrize("model", [FaqItem, Gem, Video])
def test_loaded_items_pass_model_validation(model):
    for item in model.objects.all():
        # Raises ValidationError for an invalid field.
        item.full_clean()


@pytest.mark.usefixtures("load_content")
def test_stores_every_video_file():
    storage_names = [name for video in Video.objects.all() for name in video.get_storage_names()]

    assert {default_storage.exists(name) for name in storage_names} == {True}


@pytest.mark.usefixtures("load_content")
def test_second_run_reports_every_item_as_unchanged():
    item_count = FaqItem.objects.count() + Gem.objects.count() + Video.objects.count()
    output = StringIO()

    call_command("load_content", stdout=output)

    assert f"0 created, 0 updated, 0 removed, {item_count} unchanged" in output.getvalue()
