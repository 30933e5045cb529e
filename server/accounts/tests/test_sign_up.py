import uuid
from datetime import timedelta
from functools import partial

import pytest
from django.db import connection
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import AccessCodeFactory, UserFactory, create_bearer_client
from accounts.tests.helpers import check_code, post_sign_up
from core.tests.helpers import get_error, run_concurrently

pytestmark = pytest.mark.django_db

RESERVATION_ID = uuid.uuid4()


def test_returns_a_session_for_the_new_account():
    session = post_sign_up(AccessCodeFactory()).json()

    account = create_bearer_client(session["access"]).get("/me").json()

    assert account["id"] == session["user_id"]


def test_normalizes_the_email():
    post_sign_up(AccessCodeFactory(), email="Livia@Example.org ")

    assert User.objects.get().email == "livia@example.org"


def test_stores_the_accepted_terms_version():
    post_sign_up(AccessCodeFactory(), terms_version="2027-02")

    assert User.objects.get().profile.terms_version == "2027-02"


def test_consumes_the_reservation_as_one_use():
    access_code = AccessCodeFactory(max_uses=2)
    check_code(access_code, reservation_id=RESERVATION_ID)

    post_sign_up(access_code, reservation_id=RESERVATION_ID)

    assert [check_code(access_code), check_code(access_code)] == ["valid", "invalid"]


def test_succeeds_after_the_reservation_expired(time_machine):
    access_code = AccessCodeFactory(max_uses=1)
    check_code(access_code, reservation_id=RESERVATION_ID)
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert post_sign_up(access_code, reservation_id=RESERVATION_ID).status_code == 201


def test_repeated_request_returns_the_same_account():
    access_code = AccessCodeFactory(max_uses=1)
    first_response = post_sign_up(access_code, reservation_id=RESERVATION_ID)

    second_response = post_sign_up(access_code, reservation_id=RESERVATION_ID)

    assert second_response.status_code == 201
    assert second_response.json()["user_id"] == first_response.json()["user_id"]


def test_repeated_request_requires_the_same_password():
    access_code = AccessCodeFactory()
    post_sign_up(access_code, reservation_id=RESERVATION_ID)

    response = post_sign_up(
        access_code, reservation_id=RESERVATION_ID, password="another passphrase"
    )

    assert get_error(response) == (409, "email_taken")


def test_rejects_a_code_that_another_user_reserved():
    access_code = AccessCodeFactory(max_uses=1)
    check_code(access_code)

    assert get_error(post_sign_up(access_code)) == (403, "code_not_recognised")
    assert not User.objects.exists()


def test_taken_email_consumes_no_use():
    UserFactory(email="livia@example.org")
    access_code = AccessCodeFactory(max_uses=1)

    response = post_sign_up(access_code, email=" LIVIA@example.ORG")

    assert get_error(response) == (409, "email_taken")
    assert check_code(access_code) == "valid"


def test_does_not_reveal_a_taken_email_without_a_valid_code(user):
    response = post_sign_up(AccessCodeFactory(active=False), email=user.email)

    assert get_error(response) == (403, "code_not_recognised")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("password", "tide@noon", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "x" * 257, "max_length"),
        ("email", "livia.example.org", "invalid"),
        ("country", "FR", "invalid_choice"),
    ],
)
def test_invalid_field_is_named_and_creates_no_account(field, value, expected_code):
    response = post_sign_up(AccessCodeFactory(), **{field: value})

    assert get_error(response) == (400, "validation_error")
    assert response.json()["fields"] == {field: [expected_code]}
    assert not User.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_sign_ups_never_exceed_max_uses():
    access_code = AccessCodeFactory(max_uses=2)

    responses = run_concurrently(
        [partial(post_sign_up, access_code, email=f"user{index}@example.org") for index in range(6)]
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [403] * 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_account():
    access_code = AccessCodeFactory(max_uses=1)

    responses = run_concurrently(
        [partial(post_sign_up, access_code, reservation_id=RESERVATION_ID)] * 4
    )

    assert [response.status_code for response in responses] == [201] * 4
    assert User.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_hashes_the_password_outside_a_transaction(monkeypatch):
    transaction_states = []

    def record_transaction_state(password):
        transaction_states.append(connection.in_atomic_block)
        return "hash"

    monkeypatch.setattr("accounts.services.make_password", record_transaction_state)

    post_sign_up(AccessCodeFactory())

    assert transaction_states == [False]
