import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from content.form_fields import BYTES_PER_MEGABYTE
from content.models import Gem, Video
from content.tests.factories import (
    MP4_CONTENT,
    FaqItemFactory,
    GemFactory,
    VideoFactory,
    encode_corrupt_png,
    encode_image,
)

ADD_GEM_URL = "/admin/content/gem/add/"
ADD_VIDEO_URL = "/admin/content/video/add/"
COMMON_FIELDS = {"locale": "en", "slug": "sample", "title": "Sample"}
GEM_FIELDS = COMMON_FIELDS | {"body": "Text", "source": "Ebba", "publish_day": 1}
VIDEO_FIELDS = COMMON_FIELDS | {"transcript": "Text", "position": 1, "duration_s": 60}


def get_form_errors(response):
    return response.context["adminform"].form.errors


def post_new_video(admin_client, **uploads):
    default_uploads = {
        "video_file": SimpleUploadedFile("Über Ebba (final).MP4", MP4_CONTENT),
        "poster": SimpleUploadedFile("poster.png", encode_image()),
    }
    return admin_client.post(ADD_VIDEO_URL, VIDEO_FIELDS | default_uploads | uploads)


def list_storage_names():
    _directories, filenames = default_storage.listdir("videos")
    return {f"videos/{filename}" for filename in filenames}


@pytest.mark.parametrize("item_factory", [FaqItemFactory, GemFactory, VideoFactory])
@pytest.mark.parametrize("page", ["?q=item", "add/", "{id}/change/"])
def test_renders_console_page(admin_client, item_factory, page):
    item = item_factory()

    response = admin_client.get(f"/admin/content/{item._meta.model_name}/{page.format(id=item.id)}")

    assert response.status_code == 200


def test_an_edit_reaches_the_api_as_plain_text(admin_client, user_client):
    gem = GemFactory()
    body = '<b>1 < 2</b> & "more"'

    admin_client.post(f"/admin/content/gem/{gem.id}/change/", GEM_FIELDS | {"body": body})

    assert user_client.get("/content/gems").json()[0]["body"] == body


def test_rejects_an_overlong_gem(admin_client):
    response = admin_client.post(ADD_GEM_URL, GEM_FIELDS | {"body": "ä" * 401})

    assert get_form_errors(response) == {
        "body": ["This text has 401 characters. Shorten it to 400."]
    }


def test_counts_a_line_break_as_one_character(admin_client):
    admin_client.post(ADD_GEM_URL, GEM_FIELDS | {"body": "a" * 398 + "\r\nb"})

    assert Gem.objects.get().body == "a" * 398 + "\nb"


def test_gem_body_has_no_maxlength_attribute(admin_client):
    form = admin_client.get(ADD_GEM_URL).context["adminform"].form

    assert "maxlength" not in str(form["body"])


def test_rejects_publish_day_zero(admin_client):
    response = admin_client.post(ADD_GEM_URL, GEM_FIELDS | {"publish_day": 0})

    assert list(get_form_errors(response)) == ["publish_day"]


def test_rejects_a_duplicate_translation(admin_client):
    GemFactory(slug="sample", locale="en")

    response = admin_client.post(ADD_GEM_URL, GEM_FIELDS)

    assert get_form_errors(response) == {
        "__all__": ["Gem with this Key and Language already exists."]
    }


def test_stores_an_uploaded_video_unchanged(admin_client):
    post_new_video(admin_client)

    with Video.objects.get().video_file.open() as video_file:
        assert video_file.read() == MP4_CONTENT


def test_serves_every_file_of_an_uploaded_video(admin_client, client):
    post_new_video(admin_client)

    responses = [client.head(f"/media/{name}") for name in Video.objects.get().get_storage_names()]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_creates_both_poster_sizes(admin_client):
    post_new_video(admin_client)

    video = Video.objects.get()
    assert (video.poster.width, video.poster.height) == (1280, 720)
    assert (video.thumbnail.width, video.thumbnail.height) == (640, 360)


@pytest.mark.parametrize(
    ("filename", "content"), [("video.mov", MP4_CONTENT), ("video.mp4", b"%PDF-1.7 document")]
)
def test_rejects_a_video_that_is_not_mp4(admin_client, filename, content):
    response = post_new_video(admin_client, video_file=SimpleUploadedFile(filename, content))

    assert get_form_errors(response) == {
        "video_file": ["This file is not an MP4 video. Export it as MP4 (H.264)."]
    }


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image(image_format="GIF"), encode_image()[:200], encode_corrupt_png()],
    ids=["svg", "gif", "truncated", "corrupt"],
)
def test_rejects_an_unsupported_poster(admin_client, content):
    response = post_new_video(admin_client, poster=SimpleUploadedFile("poster.png", content))

    assert get_form_errors(response) == {
        "poster": ["This file is not a readable JPEG, PNG or WebP image."]
    }


def test_rejects_a_poster_with_too_many_pixels(admin_client, monkeypatch):
    monkeypatch.setattr(Image, "MAX_IMAGE_PIXELS", 100)

    assert get_form_errors(post_new_video(admin_client)) == {
        "poster": ["This image has too many pixels. Scale it down."]
    }


@pytest.mark.parametrize(("field_name", "max_megabytes"), [("video_file", 50), ("poster", 10)])
def test_rejects_an_oversized_upload(admin_client, field_name, max_megabytes):
    upload = SimpleUploadedFile("large", bytes(max_megabytes * BYTES_PER_MEGABYTE + 1))

    response = post_new_video(admin_client, **{field_name: upload})

    assert get_form_errors(response) == {
        field_name: [f"This file is larger than {max_megabytes} MB. Choose a smaller one."]
    }


def test_editing_text_keeps_the_files(admin_client, django_capture_on_commit_callbacks):
    video = VideoFactory()

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(f"/admin/content/video/{video.id}/change/", VIDEO_FIELDS)

    assert Video.objects.get().title == "Sample"
    assert list_storage_names() == video.get_storage_names()


def test_replacing_a_poster_deletes_both_old_sizes(
    admin_client, django_capture_on_commit_callbacks
):
    video = VideoFactory()
    fields = VIDEO_FIELDS | {"poster": SimpleUploadedFile("new.png", encode_image())}

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(f"/admin/content/video/{video.id}/change/", fields)

    assert list_storage_names() == Video.objects.get().get_storage_names()
    assert list_storage_names() & video.get_storage_names() == {video.video_file.name}


def test_deleting_a_video_deletes_its_files(admin_client, django_capture_on_commit_callbacks):
    video = VideoFactory()

    with django_capture_on_commit_callbacks(execute=True):
        admin_client.post(f"/admin/content/video/{video.id}/delete/", {"post": "yes"})

    assert list_storage_names() == set()
