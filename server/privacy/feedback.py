from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services import lock_profile
from privacy.consents import require_consent
from privacy.models import ConsentKind


@transaction.atomic
def submit_feedback(*, user: User, idempotency_key: UUID, rating: int, text: str) -> None:
    lock_profile(user=user)
    require_consent(user=user, kind=ConsentKind.FEEDBACK)
    user.feedback.get_or_create(
        idempotency_key=idempotency_key, defaults={"rating": rating, "text": text}
    )
