from datetime import date
from typing import TypedDict

from django.db import transaction

from accounts.models import User
from accounts.services import lock_profile
from diary.days import PREDICTION_DAYS
from diary.models import DiaryEntry
from diary.placement import store_placement
from privacy.consents import require_consent
from privacy.models import ConsentKind
from study.services import is_participant, require_open_sync, withdraw_from_study


class UploadedEntry(TypedDict):
    date: date
    level: str


@transaction.atomic
def replace_prediction_days(
    *, user: User, placement_date: date, device_type: str, entries: list[UploadedEntry]
) -> None:
    """Make `entries` the stored days 1-90. A changed placement ends a study participation."""
    profile = lock_profile(user=user)
    require_consent(user=user, kind=ConsentKind.PREDICTION)
    if not profile.has_placement(placement_date, device_type) and is_participant(user=user):
        withdraw_from_study(user=user)
    store_placement(profile=profile, placement_date=placement_date, device_type=device_type)
    user.diary_entries.filter(date__range=PREDICTION_DAYS.get_date_range(placement_date)).delete()
    upsert_entries(user=user, entries=entries)


@transaction.atomic
def sync_study_days(
    *,
    user: User,
    placement_date: date,
    device_type: str,
    entries: list[UploadedEntry],
    deleted_dates: list[date],
) -> None:
    """Apply the changed days. A stored day that neither list names is kept."""
    profile = lock_profile(user=user)
    require_consent(user=user, kind=ConsentKind.STUDY)
    require_open_sync(profile=profile, placement_date=placement_date, device_type=device_type)
    user.diary_entries.filter(date__in=deleted_dates).delete()
    upsert_entries(user=user, entries=entries)


def upsert_entries(*, user: User, entries: list[UploadedEntry]) -> None:
    DiaryEntry.objects.bulk_create(
        [DiaryEntry(user=user, **entry) for entry in entries],
        update_conflicts=True,
        unique_fields=["user", "date"],
        update_fields=["level"],
    )
