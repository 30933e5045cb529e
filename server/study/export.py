"""The pseudonymous study export. It holds day numbers, because dates could identify a person."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from uuid import UUID

from diary.days import STUDY_DAYS, get_day_number
from diary.models import DiaryEntry
from predictions.windows import FORECAST_WINDOW_INDICES
from study.models import StudyParticipation

EXPORT_BATCH_SIZE = 200

STUDY_DAY_NUMBERS = range(STUDY_DAYS.first_day, STUDY_DAYS.last_day + 1)

PREDICTION_COLUMNS = (
    "algorithm_version",
    "predicted_profile",
    *(f"predicted_window_{index + 1}" for index in FORECAST_WINDOW_INDICES),
)
EXPORT_COLUMNS = (
    "pseudonym",
    "country",
    "device_type",
    "state",
    *PREDICTION_COLUMNS,
    *(f"day_{number}" for number in STUDY_DAY_NUMBERS),
)


def generate_export_batches() -> Iterator[list[list[object]]]:
    """Yield one row per consenting participant, in pseudonym order, with two queries per batch."""
    participations = (
        StudyParticipation.objects.filter_consenting()
        .select_related("user__profile", "user__prediction")
        .order_by("pseudonym")
    )
    remaining_participations = participations
    while batch := list(remaining_participations[:EXPORT_BATCH_SIZE]):
        entries_by_user_id = get_entries_by_user_id([item.user_id for item in batch])
        yield [build_row(item, entries_by_user_id[item.user_id]) for item in batch]
        remaining_participations = participations.filter(pseudonym__gt=batch[-1].pseudonym)


def get_entries_by_user_id(user_ids: list[UUID]) -> dict[UUID, list[tuple[date, str]]]:
    entries_by_user_id = defaultdict(list)
    entries = DiaryEntry.objects.filter(user_id__in=user_ids)
    for user_id, day, level in entries.values_list("user_id", "date", "level"):
        entries_by_user_id[user_id].append((day, level))
    return entries_by_user_id


def build_row(participation: StudyParticipation, entries: list[tuple[date, str]]) -> list[object]:
    profile = participation.user.profile
    assert profile.placement_date is not None, "A consenting participant has a placement_date."
    level_by_day_number = {
        get_day_number(profile.placement_date, day): level for day, level in entries
    }
    return [
        participation.pseudonym,
        profile.country,
        profile.device_type,
        participation.state,
        *get_prediction_cells(participation),
        *(level_by_day_number.get(number) for number in STUDY_DAY_NUMBERS),
    ]


def get_prediction_cells(participation: StudyParticipation) -> list[object]:
    prediction = getattr(participation.user, "prediction", None)
    if prediction is None or prediction.result is None:
        return [None] * len(PREDICTION_COLUMNS)
    return [prediction.algorithm_version, prediction.profile, *prediction.monthly]
