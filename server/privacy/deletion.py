from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import disable_account
from accounts.sessions import USER_ID_CLAIM, decode_refresh_token, find_session_user
from core.errors import InvalidSessionError
from privacy.models import DeletionRequest, DeletionState

DELETION_BATCH_SIZE = 200


def request_deletion_with_token(*, refresh_token: str) -> None:
    """Create the deletion request of the user of `refresh_token`.

    The request revokes `refresh_token`, so a revoked token is accepted if its user has a request.
    """
    token = decode_refresh_token(refresh_token)
    user = find_session_user(token)
    if user is not None:
        request_deletion(user=user)
    elif not DeletionRequest.objects.filter(user_id=token[USER_ID_CLAIM]).exists():
        raise InvalidSessionError("The session has been revoked.")


@transaction.atomic
def request_deletion(*, user: User) -> None:
    disable_account(user=user)
    DeletionRequest.objects.get_or_create(user_id=user.id)


def complete_open_deletion_requests() -> None:
    """Delete every user who has an open request, with all records that refer to the user."""
    open_requests = DeletionRequest.objects.filter(state=DeletionState.OPEN)
    while user_ids := list(open_requests.values_list("user_id", flat=True)[:DELETION_BATCH_SIZE]):
        with transaction.atomic():
            User.objects.filter(id__in=user_ids).delete()
            open_requests.filter(user_id__in=user_ids).update(
                state=DeletionState.DONE, completed_at=timezone.now()
            )
