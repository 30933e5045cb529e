"""Records consents, and deletes the data that a withdrawal leaves without one."""

from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User, UserProfile
from accounts.services import lock_profile
from core.errors import ConsentRequiredError
from diary.days import PREDICTION_DAYS, STUDY_DAYS, DayRange
from predictions.models import Prediction
from privacy.models import ConsentKind, ConsentRecord
from study.models import StudyParticipation, StudyState

COVERED_DAYS_BY_KIND: dict[str, DayRange] = {
    ConsentKind.PREDICTION: PREDICTION_DAYS,
    ConsentKind.STUDY: STUDY_DAYS,
}


def get_latest_consents(*, user: User) -> QuerySet[ConsentRecord]:
    """Return the latest consent record of `user` for each kind."""
    return user.consents.order_by("kind", "-id").distinct("kind")


def get_granted_consents(*, user: User) -> dict[str, ConsentRecord]:
    """Return the latest records of `user` that have `granted` set, keyed by kind."""
    return {record.kind: record for record in get_latest_consents(user=user) if record.granted}


def require_consent(*, user: User, kind: ConsentKind) -> None:
    """Call with the profile locked, so that no withdrawal precedes the caller's write."""
    if kind not in get_granted_consents(user=user):
        raise ConsentRequiredError(f"This request requires a granted consent of kind {kind}.")


@transaction.atomic
def record_consent(
    *, user: User, idempotency_key: UUID, kind: str, granted: bool, text_version: str
) -> None:
    profile = lock_profile(user=user)
    record, _ = user.consents.get_or_create(
        idempotency_key=idempotency_key,
        defaults={"kind": kind, "granted": granted, "text_version": text_version},
    )
    if not record.granted:
        delete_uncovered_data(profile=profile)


@transaction.atomic
def withdraw_consent(*, user: User, kind: ConsentKind) -> None:
    """Record the withdrawal of `kind` under the text version of its grant, if it is granted."""
    lock_profile(user=user)
    grant = get_granted_consents(user=user).get(kind)
    if grant is not None:
        record_consent(
            user=user,
            idempotency_key=uuid4(),
            kind=kind,
            granted=False,
            text_version=grant.text_version,
        )


def delete_uncovered_data(*, profile: UserProfile) -> None:
    user = profile.user
    granted_kinds = get_granted_consents(user=user).keys()
    if ConsentKind.FEEDBACK not in granted_kinds:
        user.feedback.all().delete()
    if ConsentKind.PREDICTION not in granted_kinds:
        Prediction.objects.filter(user=user).delete()
    if ConsentKind.STUDY not in granted_kinds:
        StudyParticipation.objects.filter(user=user).update(state=StudyState.WITHDRAWN)

    if profile.placement_date is None:
        return
    covered_ranges = [days for kind, days in COVERED_DAYS_BY_KIND.items() if kind in granted_kinds]
    uncovered_entries = user.diary_entries.all()
    for days in covered_ranges:
        date_range = days.get_date_range(profile.placement_date)
        uncovered_entries = uncovered_entries.exclude(date__range=date_range)
    uncovered_entries.delete()

    if not covered_ranges:
        profile.placement_date = None
        profile.device_type = None
        profile.save(update_fields=["placement_date", "device_type"])
