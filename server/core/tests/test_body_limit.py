import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application


def start_request(path, headers):
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    return ApplicationCommunicator(application, scope)


async def receive_error(request):
    start_message = await request.receive_output(timeout=5)
    body_message = await request.receive_output(timeout=5)
    return start_message["status"], json.loads(body_message["body"])["code"]


async def test_refuses_a_declared_length_before_the_body_arrives():
    request = start_request("/feedback", [(b"content-length", b"65537")])

    assert await receive_error(request) == (413, "payload_too_large")


async def test_refuses_a_chunked_body_once_it_exceeds_the_limit():
    request = start_request("/feedback", [(b"transfer-encoding", b"chunked")])

    for _ in range(2):
        await request.send_input({"type": "http.request", "body": b"x" * 40_000, "more_body": True})

    assert await receive_error(request) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "content_length"), [("/feedback", b"65536"), ("/admin/content/", b"50000000")]
)
async def test_waits_for_a_body_within_the_limit(path, content_length):
    request = start_request(path, [(b"content-length", content_length)])

    assert await request.receive_nothing()
