from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import create_authenticated_client
from core.tests.helpers import get_error
from diary.tests.helpers import get_date, get_placement_date, get_stored_day_numbers, post_consent
from study.tests.helpers import join_study, sync_study


@pytest.fixture
def participant_client(user_client, placement_date):
    join_study(user_client, placement_date)
    return user_client


def test_keeps_days_that_the_upload_omits(user, participant_client, placement_date):
    sync_study(participant_client, placement_date, [90, 91])

    sync_study(participant_client, placement_date, [95])

    assert get_stored_day_numbers(user, placement_date) == [90, 91, 95]


def test_updates_an_edited_day(user, participant_client, placement_date):
    sync_study(participant_client, placement_date, [91], level="none")

    sync_study(participant_client, placement_date, [91], level="spotting")

    assert user.diary_entries.get().level == "spotting"


def test_deletes_a_deleted_day(user, participant_client, placement_date):
    sync_study(participant_client, placement_date, [90, 91])

    sync_study(participant_client, placement_date, [], deleted_dates=[get_date(placement_date, 91)])

    assert get_stored_day_numbers(user, placement_date) == [90]


@pytest.mark.parametrize("day_number", [89, 271])
def test_rejects_days_outside_the_study(user_client, day_number):
    placement_date = get_placement_date(day_number=270)
    join_study(user_client, placement_date)

    response = sync_study(user_client, placement_date, [day_number])

    assert response.json()["fields"] == {"entries": ["date_not_covered"]}


def test_requires_a_participation(user_client, placement_date):
    post_consent(user_client, "study")

    assert get_error(sync_study(user_client, placement_date, [90])) == (409, "not_participating")


def test_rejects_another_placement_date(participant_client, placement_date):
    response = sync_study(participant_client, placement_date - timedelta(days=1), [90])

    assert get_error(response) == (409, "not_participating")


def test_stops_after_a_withdrawal(participant_client, placement_date):
    participant_client.post("/study/withdraw")

    response = sync_study(participant_client, placement_date, [91])

    assert get_error(response) == (403, "consent_required")


@pytest.mark.parametrize(("day_number", "expected_status"), [(284, 204), (286, 409)])
def test_accepts_late_entries_for_14_days(
    user, user_client, time_machine, day_number, expected_status
):
    placement_date = get_placement_date(day_number=270)
    join_study(user_client, placement_date)
    time_machine.move_to(timezone.now() + timedelta(days=day_number - 270))

    response = sync_study(create_authenticated_client(user), placement_date, [270])

    assert response.status_code == expected_status
