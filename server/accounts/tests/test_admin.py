import re

import pytest

from accounts import access_codes
from accounts.models import AccessCode
from accounts.tests.factories import PASSWORD, AccessCodeFactory, UserFactory
from accounts.tests.helpers import check_code
from core.tests.helpers import read_csv_rows

pytestmark = pytest.mark.django_db

CODES_URL = "/admin/accounts/accesscode/"
BATCH = {"country": "AT", "code_count": 200, "max_uses": 3, "valid_until": "2099-01-31"}
CODE_FIELDS = {"country": "DE", "valid_until": "2099-01-31", "max_uses": 1, "active": True}


def post_batch(client, **overrides):
    return client.post(f"{CODES_URL}generate/", BATCH | overrides)


def test_batch_downloads_the_created_codes(admin_client):
    rows = read_csv_rows(post_batch(admin_client, code_count=2))

    assert AccessCode.objects.count() == 2
    assert rows == [
        {"code": access_code.code, "country": "AT", "valid_until": "2099-01-31", "max_uses": "3"}
        for access_code in AccessCode.objects.order_by("id")
    ]


def test_generated_codes_have_no_look_alike_characters(admin_client):
    rows = read_csv_rows(post_batch(admin_client))

    characters = {character for row in rows for character in row["code"]}

    assert characters.isdisjoint("0OQD1IL2Z5S6G8BUV")


def test_generated_codes_start_with_a_letter(admin_client):
    rows = read_csv_rows(post_batch(admin_client))

    assert all(re.fullmatch(r"[A-Z][A-Z0-9]{7}", row["code"]) for row in rows)


def test_batch_replaces_a_code_that_already_exists(admin_client, monkeypatch):
    AccessCodeFactory(code="AAAAAAAA")
    monkeypatch.setattr(access_codes, "generate_code", iter(["AAAAAAAA", "CCCCCCCC"]).__next__)

    rows = read_csv_rows(post_batch(admin_client, code_count=1))

    assert [row["code"] for row in rows] == ["CCCCCCCC"]


@pytest.mark.parametrize(
    ("field", "value"), [("code_count", 10_001), ("valid_until", "2020-01-01"), ("country", "")]
)
def test_invalid_batch_creates_no_codes(admin_client, field, value):
    response = post_batch(admin_client, **{field: value})

    assert list(response.context["form"].errors) == [field]
    assert not AccessCode.objects.exists()


def test_batch_requires_the_add_permission(client):
    client.force_login(UserFactory(is_staff=True, profile=None))

    assert post_batch(client).status_code == 403


def test_search_ignores_case(admin_client):
    access_code = AccessCodeFactory(code="KM4T7QW2")
    AccessCodeFactory()

    response = admin_client.get(CODES_URL, {"q": "km4t"})

    assert list(response.context["cl"].result_list) == [access_code]


def test_deactivated_code_is_no_longer_accepted(admin_client):
    access_code = AccessCodeFactory()

    admin_client.post(CODES_URL, {"action": "deactivate_codes", "_selected_action": access_code.id})

    assert check_code(access_code) == "invalid"


def test_typed_code_is_normalized(admin_client):
    admin_client.post(f"{CODES_URL}add/", {**CODE_FIELDS, "code": " km4t-7qw2"})

    assert AccessCode.objects.get().code == "KM4T7QW2"


def test_max_uses_cannot_fall_below_uses(admin_client):
    access_code = AccessCodeFactory(max_uses=5, uses=3)

    response = admin_client.post(
        f"{CODES_URL}{access_code.id}/change/", {**CODE_FIELDS, "code": access_code.code}
    )

    assert "already been used 3 times" in response.text


def test_added_operator_can_open_the_console(admin_client, client):
    fields = {"email": "Nora@Example.org", "password1": PASSWORD, "password2": PASSWORD}
    admin_client.post("/admin/accounts/operator/add/", fields)

    client.post("/admin/login/", {"username": "nora@example.org", "password": PASSWORD})

    assert client.get("/admin/").status_code == 200
