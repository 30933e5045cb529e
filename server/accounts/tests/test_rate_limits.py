import pytest
from rest_framework.throttling import SimpleRateThrottle

from accounts.tests.factories import PASSWORD
from accounts.tests.helpers import post_sign_in
from core.tests.helpers import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def allow_one_request_per_hour(monkeypatch):
    rates = dict.fromkeys(SimpleRateThrottle.THROTTLE_RATES, "1/hour")
    monkeypatch.setattr(SimpleRateThrottle, "THROTTLE_RATES", rates)


@pytest.mark.parametrize("path", ["/codes/check", "/auth/signup", "/auth/signin", "/auth/reset"])
def test_route_is_rate_limited(api_client, path):
    api_client.post(path, {})

    response = api_client.post(path, {})

    assert get_error(response) == (429, "throttled")
    assert int(response.headers["Retry-After"]) > 0


def test_clients_have_separate_limits(user):
    post_sign_in("nobody@example.org", REMOTE_ADDR="192.0.2.1")

    assert post_sign_in(user.email, REMOTE_ADDR="192.0.2.2").status_code == 200


def test_account_has_one_limit_across_clients(user):
    post_sign_in(user.email, REMOTE_ADDR="192.0.2.1")

    assert post_sign_in(user.email.upper(), REMOTE_ADDR="192.0.2.2").status_code == 429


def test_forwarded_header_from_the_client_is_ignored(user):
    post_sign_in("nobody@example.org", headers={"X-Forwarded-For": "192.0.2.1"})

    assert post_sign_in(user.email, headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_console_sign_in_is_rate_limited(client, admin_user):
    client.post("/admin/login/", {"username": admin_user.email, "password": "not the password"})

    response = client.post("/admin/login/", {"username": admin_user.email, "password": PASSWORD})

    assert response.status_code == 429
    assert "Too many sign-in attempts" in response.text
