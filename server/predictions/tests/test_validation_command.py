from datetime import date
from io import StringIO

import pytest
from django.core.management import call_command

from accounts.tests.factories import UserFactory
from diary.models import DiaryEntry
from diary.tests.helpers import get_date
from predictions.models import Prediction
from predictions.validation_cases import iterate_validation_cases
from study.models import StudyParticipation

pytestmark = pytest.mark.django_db

PLACEMENT_DATE = date(2026, 1, 1)
DIARY_WITHOUT_BLEEDING = dict.fromkeys(range(91, 271), "none")


def create_participant(levels_by_day_number):
    user = UserFactory(profile__placement_date=PLACEMENT_DATE, profile__device_type="supported_a")
    StudyParticipation.objects.create(user=user)
    Prediction.objects.create(
        user=user,
        status="ready",
        placement_date=PLACEMENT_DATE,
        device_type="supported_a",
        bleeding_spotting_day_counts=[17, 11, 9],
        recorded_day_counts=[30, 30, 30],
        profile="P2_decreasing",
        monthly=[7, 7, 6, 5, 5, 4],
        monthly_lower_bounds=[2, 0, 0, 0, 0, 0],
        monthly_upper_bounds=[13, 12, 11, 11, 11, 11],
    )
    DiaryEntry.objects.bulk_create(
        DiaryEntry(user=user, date=get_date(PLACEMENT_DATE, day_number), level=level)
        for day_number, level in levels_by_day_number.items()
    )
    return user


def run_command():
    """Return the non-empty output lines with their whitespace collapsed."""
    output = StringIO()
    call_command("validate_predictions", stdout=output)
    return [" ".join(line.split()) for line in output.getvalue().splitlines() if line]


def test_reports_accuracy_of_30_complete_diaries():
    for _ in range(30):
        create_participant(DIARY_WITHOUT_BLEEDING)

    assert run_command() == [
        "Participants: 30",
        "Skipped, no prediction: 0",
        "Skipped, incomplete diary: 0",
        "Complete diaries: 30",
        "Profiles (rows: predicted, columns: recorded)",
        "P1_mostly_absent P2_decreasing P3_irregular_persistent",
        "P1_mostly_absent 0 0 0",
        "P2_decreasing 30 0 0",
        "P3_irregular_persistent 0 0 0",
        "Mean absolute error in days per window",
        "Forecast: 5.67",
        "Median of the dose: 4.83",  # The medians of 52 mg are 6, 6, 5, 4, 4 and 4.
        "Window 3 carried forward: 9.00",
        "Coverage of the range: 83.3%",
    ]


@pytest.mark.parametrize("diary_count", [0, 29])
def test_reports_no_accuracy_for_too_few_diaries(diary_count):
    for _ in range(diary_count):
        create_participant(DIARY_WITHOUT_BLEEDING)

    assert run_command()[-2:] == [
        f"Complete diaries: {diary_count}",
        "Too few complete diaries: accuracy figures require 30.",
    ]


def test_skips_participant_without_prediction():
    create_participant(DIARY_WITHOUT_BLEEDING).prediction.delete()

    assert run_command()[:2] == ["Participants: 1", "Skipped, no prediction: 1"]


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_skips_participant_whose_prediction_is_not_ready(status):
    create_participant(DIARY_WITHOUT_BLEEDING)
    Prediction.objects.update(status=status)

    assert run_command()[:2] == ["Participants: 1", "Skipped, no prediction: 1"]


def test_skips_participant_without_entries():
    create_participant({})

    assert "Skipped, incomplete diary: 1" in run_command()


def test_excludes_withdrawn_participant():
    create_participant(DIARY_WITHOUT_BLEEDING)
    StudyParticipation.objects.update(state="withdrawn")

    assert "Participants: 0" in run_command()


def test_excludes_user_outside_the_study():
    create_participant(DIARY_WITHOUT_BLEEDING).study_participation.delete()

    assert "Participants: 0" in run_command()


def test_assigns_boundary_days_to_their_windows():
    create_participant(dict.fromkeys([90, 91, 120, 121, 270, 271], "none"))

    [case] = iterate_validation_cases(StudyParticipation.objects.all())

    assert case.recorded_day_counts == [2, 1, 0, 0, 0, 1]


def test_counts_bleeding_and_spotting_days_together():
    create_participant({91: "bleeding", 92: "spotting", 93: "none", 121: "spotting"})

    [case] = iterate_validation_cases(StudyParticipation.objects.all())

    assert case.bleeding_spotting_day_counts == [2, 1, 0, 0, 0, 0]


def test_query_count_is_independent_of_the_participant_count(django_assert_num_queries):
    for _ in range(5):
        create_participant(DIARY_WITHOUT_BLEEDING)

    with django_assert_num_queries(2):
        run_command()
