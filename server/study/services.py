from datetime import date, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User, UserProfile
from accounts.services import lock_profile
from core.errors import NotEligibleError, NotParticipatingError, StudyClosedError
from diary.days import STUDY_DAYS, DayRange
from diary.placement import store_placement
from privacy.consents import require_consent, withdraw_consent
from privacy.models import ConsentKind
from study.models import StudyParticipation, StudyState, StudyWindow

# Uploads are accepted after STUDY_DAYS, so that days recorded offline can still be synced.
SYNC_GRACE_DAY_COUNT = 14
SYNC_DAYS = DayRange(STUDY_DAYS.first_day, STUDY_DAYS.last_day + SYNC_GRACE_DAY_COUNT)


def is_study_open(*, country: str) -> bool:
    today = timezone.localdate()
    opened_windows = StudyWindow.objects.filter(country=country, opens_on__lte=today)
    return opened_windows.exclude(closes_on__lt=today).exists()


def is_participant(*, user: User) -> bool:
    return StudyParticipation.objects.filter_consenting().filter(user=user).exists()


@transaction.atomic
def join_study(*, user: User, placement_date: date, device_type: str) -> None:
    profile = lock_profile(user=user)
    require_consent(user=user, kind=ConsentKind.STUDY)
    if profile.has_placement(placement_date, device_type) and is_participant(user=user):
        return
    if not is_study_open(country=profile.country):
        raise StudyClosedError(f"No study window is open in country {profile.country}.")
    if not STUDY_DAYS.includes_today(placement_date):
        raise NotEligibleError(f"Joining is possible only on {STUDY_DAYS}.")

    store_placement(profile=profile, placement_date=placement_date, device_type=device_type)
    StudyParticipation.objects.update_or_create(
        user=user, defaults={"state": StudyState.JOINED, "joined_at": timezone.now()}
    )


def withdraw_from_study(*, user: User) -> None:
    withdraw_consent(user=user, kind=ConsentKind.STUDY)


def require_open_sync(*, profile: UserProfile, placement_date: date, device_type: str) -> None:
    has_same_placement = profile.has_placement(placement_date, device_type)
    if not (has_same_placement and is_participant(user=profile.user)):
        raise NotParticipatingError("No participation has this placement_date and device_type.")
    if not SYNC_DAYS.includes_today(placement_date):
        raise NotParticipatingError(f"Study uploads are accepted only on {SYNC_DAYS}.")


def find_current_participation(*, user: User) -> StudyParticipation | None:
    """Return the participation of `user`, with a state that does not wait for the daily job."""
    participations = StudyParticipation.objects.filter(user=user)
    mark_finished_as_completed(participations)
    return participations.first()


def mark_finished_as_completed(participations: QuerySet[StudyParticipation]) -> None:
    latest_placement_date = timezone.localdate() - timedelta(days=STUDY_DAYS.last_day)
    participations.filter(
        state=StudyState.JOINED, user__profile__placement_date__lte=latest_placement_date
    ).update(state=StudyState.COMPLETED)
