from datetime import UTC, date, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.tests.helpers import get_error
from diary.tests.helpers import get_stored_day_numbers, post_consent, upload_diary


@pytest.fixture
def consenting_client(user_client):
    post_consent(user_client, "prediction")
    return user_client


@pytest.mark.parametrize(
    ("purpose", "granted_kind"),
    [("prediction", "feedback"), ("prediction", "study"), ("study", "prediction")],
)
def test_requires_the_consent_of_the_purpose(user_client, placement_date, purpose, granted_kind):
    post_consent(user_client, granted_kind)

    response = upload_diary(user_client, placement_date, [90], purpose=purpose)

    account = user_client.get("/me").json()
    assert get_error(response) == (403, "consent_required")
    assert (account["diary_entry_count"], account["placement_date"]) == (0, None)


def test_prediction_upload_replaces_the_stored_days(user, consenting_client, placement_date):
    upload_diary(consenting_client, placement_date, [1, 2, 90])

    response = upload_diary(consenting_client, placement_date, [2, 3])

    assert response.status_code == 204
    assert get_stored_day_numbers(user, placement_date) == [2, 3]


def test_changed_placement_deletes_the_earlier_days(user, consenting_client, placement_date):
    upload_diary(consenting_client, date(2020, 1, 1), [1, 2])

    upload_diary(consenting_client, placement_date, [5])

    assert get_stored_day_numbers(user, placement_date) == [5]


def test_rejects_an_unsupported_device(consenting_client, placement_date):
    response = upload_diary(consenting_client, placement_date, [1], device_type="other")

    assert get_error(response) == (409, "not_eligible")


@pytest.mark.parametrize(
    ("day_numbers", "level", "expected_fields"),
    [
        ([1, 0], "none", {"entries": ["date_not_covered"]}),
        ([1, 91], "none", {"entries": ["date_not_covered"]}),
        ([1, 1], "none", {"entries": ["duplicate_date"]}),
        ([1], "heavy", {"entries.0.level": ["invalid_choice"]}),
    ],
)
def test_invalid_upload_names_the_field_and_changes_nothing(
    user, consenting_client, placement_date, day_numbers, level, expected_fields
):
    upload_diary(consenting_client, placement_date, [7])

    response = upload_diary(consenting_client, placement_date, day_numbers, level)

    assert response.json()["fields"] == expected_fields
    assert get_stored_day_numbers(user, placement_date) == [7]


def test_rejects_a_future_placement_date(consenting_client):
    response = upload_diary(consenting_client, date.max, [])

    assert response.json()["fields"] == {"placement_date": ["future_date"]}


@pytest.mark.time_machine(datetime(2027, 1, 10, 22, 30, tzinfo=UTC))
def test_accepts_dates_up_to_one_day_after_the_utc_date(consenting_client):
    response = upload_diary(consenting_client, date(2027, 1, 1), [11, 12])

    assert response.json()["fields"] == {"entries.1.date": ["future_date"]}


def test_query_count_does_not_depend_on_the_entry_count(
    consenting_client, placement_date, django_assert_num_queries
):
    upload_diary(consenting_client, placement_date, [])
    with CaptureQueriesContext(connection) as single_entry_queries:
        upload_diary(consenting_client, placement_date, [1])

    with django_assert_num_queries(len(single_entry_queries)):
        upload_diary(consenting_client, placement_date, range(1, 91))
