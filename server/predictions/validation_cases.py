"""Streams the study participants' predictions and diary counts from the database."""

from collections.abc import Iterator
from datetime import timedelta

from django.db.models import Count, F, Q, QuerySet

from diary.models import Level
from predictions.forecast import Forecast, WindowObservation
from predictions.models import Prediction, PredictionStatus
from predictions.validation import ValidationCase
from predictions.windows import FORECAST_WINDOW_INDICES, WINDOW_LENGTH_DAYS
from study.models import StudyParticipation

CHUNK_SIZE = 500


def iterate_validation_cases(
    participations: QuerySet[StudyParticipation],
) -> Iterator[ValidationCase]:
    """Yield a case per participant with a ready prediction, using one server-side cursor."""
    predictions = Prediction.objects.filter(
        user__study_participation__in=participations, status=PredictionStatus.READY
    ).annotate(**_build_count_annotations())
    for prediction in predictions.iterator(chunk_size=CHUNK_SIZE):
        yield ValidationCase(
            device_type=prediction.device_type,
            forecast=Forecast(
                profile=prediction.profile,
                monthly=prediction.monthly,
                monthly_lower_bounds=prediction.monthly_lower_bounds,
                monthly_upper_bounds=prediction.monthly_upper_bounds,
            ),
            last_observation=WindowObservation(
                prediction.bleeding_spotting_day_counts[-1], prediction.recorded_day_counts[-1]
            ),
            bleeding_spotting_day_counts=[
                getattr(prediction, f"bleeding_spotting_{index}")
                for index in FORECAST_WINDOW_INDICES
            ],
            recorded_day_counts=[
                getattr(prediction, f"recorded_{index}") for index in FORECAST_WINDOW_INDICES
            ],
        )


def _build_count_annotations() -> dict[str, Count]:
    """Return `recorded_<index>` and `bleeding_spotting_<index>` for each forecast window."""
    is_bleeding_or_spotting = Q(user__diary_entries__level__in=[Level.BLEEDING, Level.SPOTTING])
    annotations = {}
    for index in FORECAST_WINDOW_INDICES:
        first_date = F("placement_date") + timedelta(days=index * WINDOW_LENGTH_DAYS)
        is_in_window = Q(
            user__diary_entries__date__gte=first_date,
            user__diary_entries__date__lt=first_date + timedelta(days=WINDOW_LENGTH_DAYS),
        )
        annotations[f"recorded_{index}"] = Count("user__diary_entries", filter=is_in_window)
        annotations[f"bleeding_spotting_{index}"] = Count(
            "user__diary_entries", filter=is_in_window & is_bleeding_or_spotting
        )
    return annotations
