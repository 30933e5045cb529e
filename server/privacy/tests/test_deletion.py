import pytest
from django.apps import apps
from rest_framework.test import APIClient

from accounts.models import User
from accounts.sessions import revoke_session, start_session
from accounts.tests.factories import AccessCodeFactory, UserFactory
from accounts.tests.helpers import post_refresh, post_sign_in, post_sign_up
from core.tests.helpers import get_error
from privacy import deletion
from privacy.models import DeletionRequest
from privacy.tasks import process_deletion_requests
from privacy.tests.helpers import share_all_data

pytestmark = pytest.mark.django_db


@pytest.fixture
def refresh_token(user):
    return start_session(user=user).refresh


def post_deletion(refresh_token):
    return APIClient().post("/deletion", {"refresh": refresh_token})


def find_models_containing(user_id):
    """Return the labels of the models that hold `user_id` in any column of any row."""
    return {
        model._meta.label
        for model in apps.get_models()
        if not model._meta.proxy and str(user_id) in repr(list(model._base_manager.values_list()))
    }


def test_request_is_created_as_open(user, refresh_token):
    assert post_deletion(refresh_token).status_code == 204
    assert DeletionRequest.objects.get(user_id=user.id).state == "open"


def test_request_ends_all_access_at_once(user, user_client, refresh_token):
    post_deletion(refresh_token)

    assert user_client.get("/me").status_code == 401
    assert post_refresh(refresh_token).status_code == 401
    assert post_sign_in(user.email).status_code == 401


def test_request_releases_the_email_at_once(user, refresh_token):
    post_deletion(refresh_token)

    assert post_sign_up(AccessCodeFactory(), email=user.email).status_code == 201


def test_repeated_request_succeeds(refresh_token):
    post_deletion(refresh_token)

    assert post_deletion(refresh_token).status_code == 204


def test_repeated_request_succeeds_after_the_records_are_deleted(refresh_token):
    post_deletion(refresh_token)
    process_deletion_requests()

    assert post_deletion(refresh_token).status_code == 204


def test_job_marks_the_request_as_done(refresh_token):
    post_deletion(refresh_token)

    process_deletion_requests()

    assert DeletionRequest.objects.get().state == "done"


def test_revoked_token_cannot_request_deletion(refresh_token):
    revoke_session(refresh_token=refresh_token)

    assert get_error(post_deletion(refresh_token)) == (401, "not_authenticated")
    assert not DeletionRequest.objects.exists()


def test_shared_test_data_covers_every_model_that_refers_to_a_user(
    user, user_client, placement_date
):
    share_all_data(user_client, placement_date)

    related_labels = {relation.related_model._meta.label for relation in User._meta.related_objects}

    # Only operators have console log entries.
    assert related_labels - find_models_containing(user.id) == {"admin.LogEntry"}


def test_only_the_request_refers_to_a_deleted_user(
    user, user_client, refresh_token, placement_date
):
    share_all_data(user_client, placement_date)
    post_deletion(refresh_token)

    process_deletion_requests()

    assert find_models_containing(user.id) == {"privacy.DeletionRequest"}


def test_job_keeps_the_records_of_other_users(user_client, placement_date):
    share_all_data(user_client, placement_date)
    expected_records = user_client.get("/me/records").json()
    deletion.request_deletion(user=UserFactory())

    process_deletion_requests()

    assert user_client.get("/me/records").json() == expected_records


def test_job_processes_every_batch(monkeypatch):
    monkeypatch.setattr(deletion, "DELETION_BATCH_SIZE", 2)
    for user in UserFactory.create_batch(5):
        deletion.request_deletion(user=user)

    process_deletion_requests()

    assert not User.objects.exists()
