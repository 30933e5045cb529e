import json
from collections.abc import Awaitable, Callable, Mapping
from http import HTTPStatus
from typing import Any

from django.conf import settings
from django.urls import reverse

from core.errors import ErrorCode, build_error_body

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    """Refuses an oversized request before Django's ASGI handler buffers its whole body."""

    def __init__(self, application: Callable[[Scope, Receive, Send], Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_byte_count = get_max_body_bytes(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_byte_count:
            await send_payload_too_large(send, max_byte_count)
            return

        received_byte_count = 0

        # A chunked request declares no length, so its size is only known while it is read.
        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > max_byte_count:
                await send_payload_too_large(send, max_byte_count)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


def get_max_body_bytes(path: str) -> int:
    is_console_path = path.startswith(reverse("admin:index"))
    return settings.CONSOLE_MAX_BODY_BYTES if is_console_path else settings.API_MAX_BODY_BYTES


async def send_payload_too_large(send: Send, max_byte_count: int) -> None:
    body = build_error_body(
        ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {max_byte_count} bytes."
    )
    await send(
        {
            "type": "http.response.start",
            "status": HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value,
            "headers": [(b"content-type", b"application/json")],
        }
    )
    await send({"type": "http.response.body", "body": json.dumps(body).encode()})
