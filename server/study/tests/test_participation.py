from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory, create_authenticated_client
from core.tests.helpers import get_error
from diary.tests.helpers import get_placement_date
from predictions.tests.helpers import unlock_prediction
from study.models import StudyParticipation, StudyWindow
from study.tasks import complete_finished_participations
from study.tests.helpers import get_study_state, join_study, post_join


def test_joining_requires_the_study_consent(user_client, placement_date):
    assert get_error(post_join(user_client, placement_date)) == (403, "consent_required")


@pytest.mark.parametrize(
    ("opening_offset", "closing_offset", "expected_is_open"),
    [(0, 0, True), (1, 5, False), (-5, -1, False)],
)
def test_window_includes_its_first_and_last_day(
    user_client, opening_offset, closing_offset, expected_is_open
):
    StudyWindow.objects.create(
        country="DE",
        opens_on=timezone.localdate() + timedelta(days=opening_offset),
        closes_on=timezone.localdate() + timedelta(days=closing_offset),
    )

    assert user_client.get("/me").json()["study"]["is_open"] is expected_is_open


@pytest.mark.django_db
def test_joining_requires_a_window_in_the_own_country(placement_date):
    client = create_authenticated_client(UserFactory(profile__country="AT"))

    assert get_error(join_study(client, placement_date)) == (409, "study_closed")


@pytest.mark.parametrize(
    ("day_number", "expected_status"), [(88, 409), (90, 204), (270, 204), (272, 409)]
)
def test_joining_requires_day_90_to_270(user_client, day_number, expected_status):
    assert join_study(user_client, get_placement_date(day_number)).status_code == expected_status


def test_joining_requires_a_supported_device(user_client, placement_date):
    assert get_error(join_study(user_client, placement_date, "other")) == (409, "not_eligible")


def test_repeated_join_succeeds_after_the_window_closed(user_client, placement_date):
    join_study(user_client, placement_date)
    StudyWindow.objects.all().delete()

    assert post_join(user_client, placement_date).status_code == 204


def test_repeated_withdrawal_is_recorded_once(user, user_client, placement_date):
    join_study(user_client, placement_date)

    user_client.post("/study/withdraw")
    user_client.post("/study/withdraw")

    assert get_study_state(user_client) == "withdrawn"
    assert user.consents.filter(kind="study", granted=False).count() == 1


def test_user_can_join_again_after_withdrawing(user_client, placement_date):
    join_study(user_client, placement_date)
    user_client.post("/study/withdraw")

    join_study(user_client, placement_date)

    assert get_study_state(user_client) == "joined"


@pytest.mark.parametrize(("day_offset", "expected_state"), [(0, "joined"), (1, "withdrawn")])
def test_unlocking_ends_the_participation_only_if_the_placement_changed(
    user_client, placement_date, day_offset, expected_state
):
    join_study(user_client, placement_date)

    response = unlock_prediction(user_client, placement_date + timedelta(days=day_offset))

    assert response.status_code == 202
    assert get_study_state(user_client) == expected_state


@pytest.mark.parametrize(("day_number", "expected_state"), [(270, "joined"), (271, "completed")])
def test_state_reads_completed_from_day_271(
    user, user_client, time_machine, day_number, expected_state
):
    join_study(user_client, get_placement_date(day_number=90))

    time_machine.move_to(timezone.now() + timedelta(days=day_number - 90))

    assert get_study_state(create_authenticated_client(user)) == expected_state


def test_daily_job_completes_finished_participations(user_client, time_machine):
    join_study(user_client, get_placement_date(day_number=270))
    time_machine.move_to(timezone.now() + timedelta(days=1))

    complete_finished_participations()

    assert StudyParticipation.objects.get().state == "completed"
