import socket

import kombu
import pytest
import redis
from django.core.cache.backends.redis import RedisCache

from config.settings import base


@pytest.fixture
def unresponsive_redis_url():
    """The address of a socket that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"redis://127.0.0.1:{server.getsockname()[1]}"


def test_cache_read_times_out(unresponsive_redis_url):
    cache = RedisCache(unresponsive_redis_url, base.CACHES["default"])

    with pytest.raises(redis.TimeoutError):
        cache.get("key")


def test_broker_connection_times_out(unresponsive_redis_url):
    connection = kombu.Connection(
        unresponsive_redis_url, transport_options=base.CELERY_BROKER_TRANSPORT_OPTIONS
    )

    with connection, pytest.raises(kombu.exceptions.OperationalError):
        connection.ensure_connection(max_retries=0)
