from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.sessions import start_session
from accounts.tasks import delete_expired_records
from accounts.tests.factories import create_bearer_client
from accounts.tests.helpers import post_refresh, post_sign_in
from core.tests.helpers import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture
def session(user):
    return start_session(user=user)


def test_sign_in_ignores_case_and_spaces_in_the_email(user):
    assert post_sign_in(f" {user.email.upper()} ").json()["user_id"] == str(user.id)


def test_wrong_password_and_unknown_email_get_the_same_response(user):
    wrong_password_response = post_sign_in(user.email, "not the password")
    unknown_email_response = post_sign_in("nobody@example.org")

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert unknown_email_response.json() == wrong_password_response.json()


def test_operator_cannot_sign_in_to_the_app(admin_user):
    assert get_error(post_sign_in(admin_user.email)) == (401, "invalid_credentials")


def test_sign_in_ignores_an_invalid_bearer_token(user):
    assert post_sign_in(user.email, headers={"Authorization": "Bearer expired"}).status_code == 200


def test_access_token_expires(session, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_error(create_bearer_client(session.access).get("/me")) == (401, "not_authenticated")


def test_refresh_token_is_rejected_as_a_bearer_token(session):
    assert create_bearer_client(session.refresh).get("/me").status_code == 401


def test_access_token_is_rejected_as_a_refresh_token(session):
    assert get_error(post_refresh(session.access)) == (401, "not_authenticated")


def test_session_survives_repeated_periods_of_400_unused_days(session, time_machine):
    tokens = {"refresh": session.refresh}
    for _ in range(2):
        time_machine.move_to(timezone.now() + timedelta(days=400))
        delete_expired_records()
        tokens = post_refresh(tokens["refresh"]).json()

    assert create_bearer_client(tokens["access"]).get("/me").status_code == 200


def test_session_survives_a_lost_refresh_response(session):
    post_refresh(session.refresh)

    assert post_refresh(session.refresh).status_code == 200


def test_sign_out_revokes_every_token_of_the_session(api_client, session):
    newer_tokens = post_refresh(session.refresh).json()

    api_client.post("/auth/signout", {"refresh": session.refresh})

    assert post_refresh(newer_tokens["refresh"]).status_code == 401
    assert create_bearer_client(newer_tokens["access"]).get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(user_client, api_client, session):
    api_client.post("/auth/signout", {"refresh": session.refresh})

    assert user_client.get("/me").status_code == 200


def test_sign_out_accepts_an_invalid_token(api_client):
    assert api_client.post("/auth/signout", {"refresh": "unreadable"}).status_code == 204


def test_cleanup_job_deletes_expired_sessions(user, session, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=421))

    delete_expired_records()

    assert not user.device_sessions.exists()
