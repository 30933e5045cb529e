import pytest

from accounts.tests.factories import UserFactory, create_authenticated_client
from content.tests.factories import FaqItemFactory, GemFactory, VideoFactory

pytestmark = pytest.mark.django_db

FACTORIES_BY_ROUTE = {
    "/content/faq": FaqItemFactory,
    "/content/gems": GemFactory,
    "/content/videos": VideoFactory,
}
parametrize_routes = pytest.mark.parametrize(("route", "item_factory"), FACTORIES_BY_ROUTE.items())


def get_ids(response):
    return [item["id"] for item in response.json()]


@pytest.mark.parametrize("route", FACTORIES_BY_ROUTE)
def test_requires_a_token(api_client, route):
    assert api_client.get(route).status_code == 401


def test_returns_faq_fields(user_client):
    item = FaqItemFactory()

    assert user_client.get("/content/faq").json() == [
        {
            "id": item.id,
            "category": "bleeding",
            "question": item.question,
            "answer": item.answer,
            "source": item.source,
        }
    ]


def test_returns_gem_fields(user_client):
    gem = GemFactory(publish_day=12)

    assert user_client.get("/content/gems").json() == [
        {"id": gem.id, "title": gem.title, "body": gem.body, "publish_day": 12, "source": "Ebba"}
    ]


def test_builds_media_urls_from_the_request_origin(user_client):
    video = VideoFactory()

    response = user_client.get("/content/videos", headers={"Host": "localhost:8443"}, secure=True)

    [item] = response.json()
    assert item["url"] == f"https://localhost:8443/media/{video.video_file.name}"
    assert item["poster_url"] == f"https://localhost:8443/media/{video.poster.name}"
    assert item["thumbnail_url"] == f"https://localhost:8443/media/{video.thumbnail.name}"


@pytest.mark.parametrize(
    ("route", "sort_field"),
    [
        ("/content/faq", "position"),
        ("/content/gems", "publish_day"),
        ("/content/videos", "position"),
    ],
)
def test_sorts_items(user_client, route, sort_field):
    second = FACTORIES_BY_ROUTE[route](**{sort_field: 20})
    first = FACTORIES_BY_ROUTE[route](**{sort_field: 3})

    assert get_ids(user_client.get(route)) == [first.id, second.id]


@pytest.mark.parametrize("language_tag", ["de", "DE", "de-AT", "de_CH", " de "])
def test_selects_german_for_any_german_language_tag(user_client, language_tag):
    FaqItemFactory(slug="spotting", locale="en")
    german_item = FaqItemFactory(slug="spotting", locale="de")

    assert get_ids(user_client.get("/content/faq", {"locale": language_tag})) == [german_item.id]


@pytest.mark.parametrize("language_tag", ["fr", "", "\x00"])
def test_selects_english_for_an_unsupported_language_tag(user_client, language_tag):
    english_item = FaqItemFactory(slug="spotting", locale="en")
    FaqItemFactory(slug="spotting", locale="de")

    assert get_ids(user_client.get("/content/faq", {"locale": language_tag})) == [english_item.id]


@parametrize_routes
def test_falls_back_to_english_for_each_untranslated_item(user_client, route, item_factory):
    item_factory(slug="translated", locale="en")
    translated = item_factory(slug="translated", locale="de")
    untranslated = item_factory(slug="untranslated", locale="en")

    assert get_ids(user_client.get(route, {"locale": "de"})) == [translated.id, untranslated.id]


def test_omits_gems_of_other_countries():
    client = create_authenticated_client(UserFactory(profile__country="AT"))
    general_gem = GemFactory(publish_day=1)
    austrian_gem = GemFactory(publish_day=2, country="AT")
    GemFactory(country="DE")

    assert get_ids(client.get("/content/gems")) == [general_gem.id, austrian_gem.id]


@parametrize_routes
def test_returns_304_for_a_current_etag(user_client, route, item_factory):
    item_factory()
    etag = user_client.get(route)["ETag"]

    response = user_client.get(route, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_returns_an_edit_for_an_outdated_etag(user_client):
    item = FaqItemFactory()
    etag = user_client.get("/content/faq")["ETag"]
    item.answer = "Edited."
    item.save()

    response = user_client.get("/content/faq", headers={"If-None-Match": etag})

    assert response.json()[0]["answer"] == "Edited."


@parametrize_routes
def test_query_count_is_independent_of_the_item_count(
    user_client, django_assert_max_num_queries, route, item_factory
):
    item_factory.create_batch(30)

    with django_assert_max_num_queries(3):
        assert len(user_client.get(route, {"locale": "de"}).json()) == 30
