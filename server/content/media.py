"""Serve videos and posters from file storage with byte ranges, which iOS requires for playback."""

import mimetypes
from collections.abc import AsyncIterator
from http import HTTPStatus

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.http import quote_etag
from django.views.decorators.http import conditional_page, require_safe

from content.byte_ranges import parse_byte_range

CHUNK_SIZE_BYTES = 256 * 1024
# A storage name is never reused for different content, so it also serves as the ETag.
CACHE_CONTROL = "public, max-age=31536000, immutable"


@require_safe
@conditional_page
def serve_media(request: HttpRequest, storage_name: str) -> HttpResponseBase:
    if not default_storage.exists(storage_name):
        raise Http404
    file_size = default_storage.size(storage_name)
    byte_range = parse_byte_range(request.headers.get("Range", ""), file_size)
    if byte_range is None:
        return create_file_response(request, storage_name, range(file_size))
    if not byte_range:
        return HttpResponse(
            status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{file_size}"},
        )
    response = create_file_response(request, storage_name, byte_range)
    response.status_code = HTTPStatus.PARTIAL_CONTENT
    response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{file_size}"
    return response


def create_file_response(
    request: HttpRequest, storage_name: str, byte_range: range
) -> HttpResponseBase:
    content_type, _encoding = mimetypes.guess_type(storage_name)
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": CACHE_CONTROL,
        "Content-Length": str(len(byte_range)),
        "ETag": quote_etag(storage_name),
    }
    if request.method == "HEAD":
        return HttpResponse(content_type=content_type, headers=headers)
    chunks = read_chunks(storage_name, byte_range)
    return StreamingHttpResponse(chunks, content_type=content_type, headers=headers)


async def read_chunks(storage_name: str, byte_range: range) -> AsyncIterator[bytes]:
    """Yield `byte_range` asynchronously; under ASGI, Django buffers a synchronous iterator."""
    with await sync_to_async(default_storage.open)(storage_name) as file:
        file.seek(byte_range.start)
        for offset in byte_range[::CHUNK_SIZE_BYTES]:
            yield await sync_to_async(file.read)(min(CHUNK_SIZE_BYTES, byte_range.stop - offset))
