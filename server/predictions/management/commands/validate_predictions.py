from collections.abc import Iterable, Iterator
from typing import Any

from django.core.management.base import BaseCommand

from predictions.forecast import PROFILES
from predictions.models import PredictionStatus
from predictions.validation import (
    MIN_COMPLETE_DIARY_COUNT,
    ValidationTotals,
    compute_validation_totals,
)
from predictions.validation_cases import iterate_validation_cases
from study.models import StudyParticipation

COLUMN_WIDTH = 25


class Command(BaseCommand):
    help = "Compare the study participants' predictions with their recorded days 91-270."

    def handle(self, *args: Any, **options: Any) -> None:
        participations = StudyParticipation.objects.filter_consenting()
        unpredicted_count = participations.exclude(
            user__prediction__status=PredictionStatus.READY
        ).count()
        totals = compute_validation_totals(iterate_validation_cases(participations))
        self.stdout.write("\n".join(format_participant_counts(totals, unpredicted_count)))
        self.stdout.write()
        self.stdout.write("\n".join(format_accuracy(totals)))


def format_participant_counts(totals: ValidationTotals, unpredicted_count: int) -> Iterator[str]:
    diary_count = totals.incomplete_diary_count + totals.complete_diary_count
    yield f"Participants: {unpredicted_count + diary_count}"
    yield f"  Skipped, no prediction: {unpredicted_count}"
    yield f"  Skipped, incomplete diary: {totals.incomplete_diary_count}"
    yield f"  Complete diaries: {totals.complete_diary_count}"


def format_accuracy(totals: ValidationTotals) -> Iterator[str]:
    if totals.complete_diary_count < MIN_COMPLETE_DIARY_COUNT:
        yield f"Too few complete diaries: accuracy figures require {MIN_COMPLETE_DIARY_COUNT}."
        return

    yield "Profiles (rows: predicted, columns: recorded)"
    yield format_row("", PROFILES)
    for predicted in PROFILES:
        counts = [totals.confusion_matrix[predicted, recorded] for recorded in PROFILES]
        yield format_row(predicted, counts)
    yield ""
    yield "Mean absolute error in days per window"
    yield f"  Forecast: {totals.forecast_error / totals.window_count:.2f}"
    yield f"  Median of the dose: {totals.dose_median_error / totals.window_count:.2f}"
    yield f"  Window 3 carried forward: {totals.carry_forward_error / totals.window_count:.2f}"
    yield ""
    yield f"Coverage of the range: {totals.covered_window_count / totals.window_count:.1%}"


def format_row(label: str, cells: Iterable[str | int]) -> str:
    return label.ljust(COLUMN_WIDTH) + "".join(str(cell).rjust(COLUMN_WIDTH) for cell in cells)
