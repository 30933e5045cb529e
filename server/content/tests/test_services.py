import pytest
from django.core.files.storage import default_storage

from content.models import Gem, Video
from content.services import LoadResult, load_items
from content.shipped_content import ShippedItem
from content.tests.factories import GemFactory

pytestmark = pytest.mark.django_db

GEM_FIELDS = {"title": "Welcome", "source": "Ebba", "publish_day": 1, "country": ""}


def load_gem(body, locales=("en",)):
    items = [ShippedItem("welcome", locale, GEM_FIELDS | {"body": body}) for locale in locales]
    return load_items(model=Gem, shipped_items=items)


def load_video(storage_name):
    field_values = {"position": 1, "duration_s": 60, "video_file": storage_name}
    item = ShippedItem("intro", "en", field_values, {storage_name: b"video"})
    return load_items(model=Video, shipped_items=[item])


def test_second_load_changes_nothing():
    load_gem("Shipped")
    expected_rows = list(Gem.objects.values())

    assert load_gem("Shipped") == {LoadResult.UNCHANGED: 1}
    assert list(Gem.objects.values()) == expected_rows


def test_updates_an_unedited_item_on_every_revision():
    load_gem("First")
    gem_id = Gem.objects.get().id

    load_gem("Second")
    load_gem("Third")

    assert Gem.objects.get(id=gem_id).body == "Third"


@pytest.mark.parametrize("edit", [{"body": "Edited"}, {"country": "AT"}, {"slug": "renamed"}])
def test_keeps_an_edited_item(edit):
    load_gem("Shipped")
    Gem.objects.update(**edit)
    expected_rows = list(Gem.objects.values())

    load_gem("Revised")

    assert list(Gem.objects.values()) == expected_rows


def test_updates_the_unedited_translation_of_an_edited_item():
    load_gem("Shipped", locales=("en", "de"))
    Gem.objects.filter(locale="de").update(body="Edited")

    load_gem("Revised", locales=("en", "de"))

    assert dict(Gem.objects.values_list("locale", "body")) == {"en": "Revised", "de": "Edited"}


def test_saving_an_unchanged_form_is_not_an_edit(admin_client):
    load_gem("First\nSecond")
    fields = GEM_FIELDS | {"slug": "welcome", "locale": "en", "body": "First\r\nSecond"}
    response = admin_client.post(f"/admin/content/gem/{Gem.objects.get().id}/change/", fields)

    assert response.status_code == 302
    assert load_gem("Revised") == {LoadResult.UPDATED: 1}


def test_does_not_recreate_a_deleted_item():
    load_gem("Shipped")
    Gem.objects.all().delete()

    load_gem("Revised")

    assert not Gem.objects.exists()


def test_keeps_an_operator_item_with_the_slug_of_a_new_shipped_item():
    GemFactory(slug="welcome", body="Operator's text")

    load_gem("Shipped")

    assert Gem.objects.get().body == "Operator's text"


def test_removes_only_unedited_items_that_are_no_longer_shipped():
    load_gem("Shipped", locales=("en", "de"))
    Gem.objects.filter(locale="de").update(body="Edited")
    GemFactory(body="Added")

    load_items(model=Gem, shipped_items=[])

    assert {gem.body for gem in Gem.objects.all()} == {"Edited", "Added"}


def test_restores_a_file_that_is_missing_from_storage():
    load_video("videos/intro.mp4")
    default_storage.delete("videos/intro.mp4")

    load_video("videos/intro.mp4")

    assert default_storage.exists("videos/intro.mp4")


def test_replaces_the_file_of_a_revised_video(django_capture_on_commit_callbacks):
    load_video("videos/first.mp4")

    with django_capture_on_commit_callbacks(execute=True):
        load_video("videos/second.mp4")

    assert default_storage.listdir("videos") == ([], ["second.mp4"])


def test_does_not_restore_the_file_of_a_deleted_video(django_capture_on_commit_callbacks):
    load_video("videos/intro.mp4")
    with django_capture_on_commit_callbacks(execute=True):
        Video.objects.all().delete()

    load_video("videos/intro.mp4")

    assert not default_storage.exists("videos/intro.mp4")
