from unittest.mock import ANY, patch

import pytest
import redis

from core.tests.helpers import get_error


@pytest.mark.parametrize("path", ["/unknown", "/me/"])
def test_unknown_path_has_the_error_format(api_client, path):
    assert api_client.get(path).json() == {"code": "not_found", "message": ANY, "fields": {}}


@pytest.mark.parametrize(
    ("body", "content_type", "expected_error"),
    [
        ("{", "application/json", (400, "malformed_request")),
        (b"\xff", "application/json", (400, "malformed_request")),
        pytest.param("[" * 20_000, "application/json", (400, "malformed_request"), id="nested"),
        ("[]", "application/json", (400, "validation_error")),
        ("null", "application/json", (400, "validation_error")),
        ("email=a", "text/plain", (415, "malformed_request")),
    ],
)
def test_unreadable_body_is_a_client_error(api_client, body, content_type, expected_error):
    response = api_client.post("/auth/signin", body, content_type=content_type)

    assert get_error(response) == expected_error


def test_unexpected_error_reveals_no_detail(user_client):
    user_client.raise_request_exception = False

    with patch("privacy.views.get_account_summary", side_effect=RuntimeError("internal detail")):
        response = user_client.get("/me")

    assert get_error(response) == (500, "server_error")
    assert "internal detail" not in response.text


def test_health_check_succeeds(api_client):
    assert api_client.get("/health").status_code == 200


def test_health_check_fails_without_redis(api_client):
    with patch("core.views.cache.get", side_effect=redis.ConnectionError):
        assert get_error(api_client.get("/health")) == (503, "service_unavailable")
