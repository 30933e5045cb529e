import uuid
from unittest.mock import ANY

import pytest
from django.db import IntegrityError

from accounts.tests.factories import UserFactory, create_authenticated_client
from diary.tests.helpers import get_stored_day_numbers, post_consent
from privacy.tests.helpers import share_all_data

CONSENT_ID = uuid.uuid4()


def test_account_lists_the_latest_record_of_each_kind(user_client):
    post_consent(user_client, "prediction", text_version="1")
    post_consent(user_client, "feedback", text_version="2")
    post_consent(user_client, "prediction", text_version="3", granted=False)

    assert user_client.get("/me").json()["consents"] == [
        {"kind": "feedback", "granted": True, "text_version": "2", "at": ANY},
        {"kind": "prediction", "granted": False, "text_version": "3", "at": ANY},
    ]


def test_repeated_grant_does_not_undo_a_later_withdrawal(user, user_client):
    post_consent(user_client, "study", id=CONSENT_ID)
    post_consent(user_client, "study", granted=False)

    response = post_consent(user_client, "study", id=CONSENT_ID)

    assert response.status_code == 204
    assert [record.granted for record in user.consents.order_by("id")] == [True, False]


def test_repeated_withdrawal_does_not_undo_a_later_grant(user, user_client, placement_date):
    post_consent(user_client, "prediction", id=CONSENT_ID, granted=False)
    share_all_data(user_client, placement_date)

    post_consent(user_client, "prediction", id=CONSENT_ID, granted=False)

    assert user.diary_entries.count() == 100


def test_idempotency_keys_are_separate_per_user(user, user_client):
    post_consent(create_authenticated_client(UserFactory()), "study", id=CONSENT_ID)

    post_consent(user_client, "study", id=CONSENT_ID)

    assert user.consents.count() == 1


def test_database_rejects_an_update(user, user_client):
    post_consent(user_client, "study")

    with pytest.raises(IntegrityError, match="append-only"):
        user.consents.update(granted=False)


@pytest.mark.parametrize(
    ("kind", "expected_day_numbers"), [("prediction", range(90, 101)), ("study", range(1, 91))]
)
def test_withdrawal_keeps_only_days_that_another_consent_covers(
    user, user_client, placement_date, kind, expected_day_numbers
):
    share_all_data(user_client, placement_date)

    post_consent(user_client, kind, granted=False)

    assert get_stored_day_numbers(user, placement_date) == list(expected_day_numbers)


def test_withdrawing_every_consent_deletes_all_shared_data(user_client, placement_date):
    share_all_data(user_client, placement_date)

    for kind in ["prediction", "study", "feedback"]:
        post_consent(user_client, kind, granted=False)

    records = user_client.get("/me/records").json()
    assert records["diary_entries"] == records["feedback"] == []
    assert records["prediction"] is records["placement_date"] is records["device_type"] is None
    assert records["study_participation"]["state"] == "withdrawn"
