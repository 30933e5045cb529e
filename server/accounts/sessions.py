"""Issues, refreshes and revokes the token pairs of device sessions."""

from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import DeviceSession, User
from core.errors import InvalidSessionError

SESSION_ID_CLAIM = "session_id"
USER_ID_CLAIM = "user_id"


@dataclass(frozen=True)
class SessionTokens:
    user_id: UUID
    access: str
    refresh: str


def start_session(*, user: User) -> SessionTokens:
    token = RefreshToken.for_user(user)
    token[SESSION_ID_CLAIM] = str(DeviceSession.objects.create(user=user).id)
    return encode_tokens(token)


def refresh_session(*, refresh_token: str) -> SessionTokens:
    """Return new tokens. `refresh_token` stays valid, so a client can repeat the request."""
    token = decode_refresh_token(refresh_token)
    if filter_sessions(token).update(refreshed_at=timezone.now()) == 0:
        raise InvalidSessionError("The session has been revoked.")
    token.set_jti()
    token.set_iat()
    token.set_exp()
    return encode_tokens(token)


def revoke_session(*, refresh_token: str) -> None:
    """Delete the session of `refresh_token`. An invalid token is ignored."""
    with suppress(InvalidSessionError):
        filter_sessions(decode_refresh_token(refresh_token)).delete()


def revoke_all_sessions(*, user: User) -> None:
    user.device_sessions.all().delete()


def delete_expired_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


def find_session_user(token: Token) -> User | None:
    session = filter_sessions(token).select_related("user").first()
    return session.user if session else None


def filter_sessions(token: Token) -> QuerySet[DeviceSession]:
    """Return the session of `token` as a queryset, which is empty after revocation."""
    return DeviceSession.objects.filter(id=token.get(SESSION_ID_CLAIM), user__is_active=True)


def decode_refresh_token(refresh_token: str) -> RefreshToken:
    """Verify the signature, type and expiry of `refresh_token`, but not that its session exists."""
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidSessionError("The refresh token is invalid or expired.") from error


def encode_tokens(token: RefreshToken) -> SessionTokens:
    return SessionTokens(
        user_id=UUID(token[USER_ID_CLAIM]), access=str(token.access_token), refresh=str(token)
    )
