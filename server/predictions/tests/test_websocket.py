import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.sessions import start_session
from accounts.tests.factories import UserFactory
from config.asgi import application
from predictions import consumers
from predictions.tasks import compute_prediction
from predictions.tests.helpers import suspend_worker, unlock_prediction

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}


@pytest.fixture
async def socket():
    headers = [(b"origin", b"http://localhost")]
    communicator = WebsocketCommunicator(application, "/ws/predictions", headers)
    yield communicator
    await communicator.disconnect()


@pytest.fixture
def access_token(user):
    return start_session(user=user).access


@pytest.fixture
def other_access_token():
    return start_session(user=UserFactory()).access


@pytest.fixture
def pending_prediction_id(user_client, placement_date):
    with suspend_worker():
        return unlock_prediction(user_client, placement_date).json()["id"]


async def authenticate_socket(socket, token):
    await socket.connect()
    await socket.send_json_to({"token": token})
    return await socket.receive_json_from(timeout=5)


@pytest.mark.usefixtures("pending_prediction_id")
async def test_sends_the_current_status_after_authentication(socket, access_token):
    assert await authenticate_socket(socket, access_token) == {"status": "pending"}


async def test_status_is_null_without_a_prediction(socket, access_token):
    assert await authenticate_socket(socket, access_token) == {"status": None}


async def test_sends_the_status_when_the_worker_finishes(
    socket, access_token, pending_prediction_id
):
    await authenticate_socket(socket, access_token)

    await database_sync_to_async(compute_prediction)(pending_prediction_id)

    assert await socket.receive_json_from(timeout=5) == {"status": "ready"}


async def test_sends_nothing_to_other_users(socket, other_access_token, pending_prediction_id):
    await authenticate_socket(socket, other_access_token)

    await database_sync_to_async(compute_prediction)(pending_prediction_id)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": null}', "{}", "[]", "{"])
async def test_closes_on_an_invalid_first_message(socket, message):
    await socket.connect()

    await socket.send_to(message)

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE


async def test_closes_when_no_token_arrives(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    await socket.connect()

    assert await socket.receive_output(timeout=5) == UNAUTHORIZED_CLOSE
