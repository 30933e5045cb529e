from random import Random

import pytest
from asgiref.sync import async_to_sync
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from content.media import CHUNK_SIZE_BYTES

pytestmark = pytest.mark.django_db

FILE_SIZE = 2 * CHUNK_SIZE_BYTES + 100
FILE_CONTENT = Random(0).randbytes(FILE_SIZE)
VIDEO_URL = "/media/videos/sample.mp4"


@pytest.fixture(autouse=True)
def store_video(isolate_media_root):
    default_storage.save("videos/sample.mp4", ContentFile(FILE_CONTENT))


@async_to_sync
async def read_response_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def test_serves_a_file_without_a_token(client):
    response = client.get(VIDEO_URL)

    assert (response.status_code, response["Content-Type"]) == (200, "video/mp4")
    assert b"".join(read_response_chunks(response)) == FILE_CONTENT


def test_streams_in_bounded_chunks(client):
    chunks = read_response_chunks(client.get(VIDEO_URL))

    assert [len(chunk) for chunk in chunks] == [CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES, 100]


@pytest.mark.parametrize(
    ("first", "last"), [(0, 1), (7, CHUNK_SIZE_BYTES + 7), (FILE_SIZE - 1, FILE_SIZE - 1)]
)
def test_serves_a_byte_range(client, first, last):
    response = client.get(VIDEO_URL, headers={"Range": f"bytes={first}-{last}"})

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {first}-{last}/{FILE_SIZE}"
    assert response["Content-Length"] == str(last - first + 1)
    assert b"".join(read_response_chunks(response)) == FILE_CONTENT[first : last + 1]


def test_returns_416_for_a_range_past_the_end(client):
    response = client.get(VIDEO_URL, headers={"Range": f"bytes={FILE_SIZE}-"})

    assert (response.status_code, response["Content-Range"]) == (416, f"bytes */{FILE_SIZE}")


def test_head_reports_size_and_range_support(client):
    response = client.head(VIDEO_URL)

    assert (response["Content-Length"], response["Accept-Ranges"]) == (str(FILE_SIZE), "bytes")


def test_allows_caching_as_immutable(client):
    assert client.get(VIDEO_URL)["Cache-Control"] == "public, max-age=31536000, immutable"


def test_returns_304_for_a_current_etag(client):
    etag = client.head(VIDEO_URL)["ETag"]

    assert client.get(VIDEO_URL, headers={"If-None-Match": etag}).status_code == 304


def test_returns_404_for_a_missing_file(client):
    assert client.get("/media/videos/missing.mp4").status_code == 404


@pytest.mark.parametrize(
    "url", ["/media/other.mp4", "/media/videos/../other.mp4", "/media/videos/"]
)
def test_serves_only_files_in_the_video_directory(client, url):
    default_storage.save("other.mp4", ContentFile(b"other"))

    assert client.get(url).status_code == 404
