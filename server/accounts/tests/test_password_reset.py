import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.sessions import start_session
from accounts.tests.factories import create_bearer_client
from accounts.tests.helpers import post_refresh, post_sign_in

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "high tide at dusk"
GERMAN_HEADERS = {"Accept-Language": "de-AT,de;q=0.9"}


def request_reset(email, headers=None):
    return APIClient().post("/auth/reset", {"email": email}, headers=headers)


def request_reset_link(user):
    request_reset(user.email)
    return re.search(r"http://testserver/\S+", mail.outbox[-1].body).group()


def submit_password(client, link, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    form_url = client.get(link).url
    return client.post(form_url, {"password": password, "confirmation": confirmation}, follow=True)


def test_email_lookup_ignores_case_and_spaces(user):
    request_reset(f" {user.email.upper()}")

    assert [message.to for message in mail.outbox] == [[user.email]]


def test_known_and_unknown_addresses_get_the_same_response(user):
    responses = [request_reset(user.email), request_reset("nobody@example.org")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_unknown_address_gets_no_email():
    request_reset("nobody@example.org")

    assert mail.outbox == []


def test_link_sets_a_new_password(client, user):
    response = submit_password(client, request_reset_link(user))

    assert "Your password is changed" in response.text
    assert post_sign_in(user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_token(client, user):
    session = start_session(user=user)

    submit_password(client, request_reset_link(user))

    assert post_refresh(session.refresh).status_code == 401
    assert create_bearer_client(session.access).get("/me").status_code == 401


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_message"),
    [
        ("tide@noon", "tide@noon", "This password is too short."),
        ("password123", "password123", "This password is too easy to guess."),
        (NEW_PASSWORD, "high tide at dawn", "The two passwords are different."),
    ],
)
def test_page_explains_a_rejected_password(client, user, password, confirmation, expected_message):
    response = submit_password(client, request_reset_link(user), password, confirmation)

    assert expected_message in response.text
    assert post_sign_in(user.email).status_code == 200


def test_link_works_once(client, user):
    link = request_reset_link(user)
    submit_password(client, link)

    assert "This link no longer works" in client.get(link).text


def test_link_expires_after_an_hour(client, user, time_machine):
    link = request_reset_link(user)

    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert "This link no longer works" in client.get(link).text


def test_truncated_link_shows_the_expired_page(client):
    assert "This link no longer works" in client.get("/auth/reset/abc/def").text


def test_email_follows_accept_language(user):
    request_reset(user.email, GERMAN_HEADERS)

    assert mail.outbox[0].subject == "Wähle ein neues Passwort für Ebba"


def test_page_follows_accept_language(client, user):
    response = client.get(request_reset_link(user), headers=GERMAN_HEADERS, follow=True)

    assert "Passwort speichern" in response.text
