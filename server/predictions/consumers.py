import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import DeviceSessionAuthentication
from accounts.models import User
from predictions.results import find_current_prediction, get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401


class PredictionStatusConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Takes `{token}` as the first message, then sends `{status}` at once and on each change.

    `status` is null while the user has no prediction.
    """

    user: User | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.user is not None:
            await self.channel_layer.group_discard(get_group_name(self.user.id), self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.user is not None:
            return
        self.timeout_task.cancel()
        self.user = await database_sync_to_async(authenticate_message)(text_data or "")
        if self.user is None:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        # Subscribing precedes the read, so that no change falls between the two.
        await self.channel_layer.group_add(get_group_name(self.user.id), self.channel_name)
        await self.send_status()

    async def handle_status_change(self, event: dict[str, Any]) -> None:
        await self.send_status()

    async def send_status(self) -> None:
        prediction = await database_sync_to_async(find_current_prediction)(user=self.user)
        await self.send(json.dumps({"status": prediction.status if prediction else None}))

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_UNAUTHORIZED)


def authenticate_message(message: str) -> User | None:
    """Return the user of the access token in `message`, or None if either is invalid."""
    authentication = DeviceSessionAuthentication()
    try:
        raw_token = str(json.loads(message)["token"]).encode()
        return authentication.get_user(authentication.get_validated_token(raw_token))
    except (AuthenticationFailed, KeyError, RecursionError, TypeError, ValueError):
        return None
