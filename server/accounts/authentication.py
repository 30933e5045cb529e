from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.sessions import find_session_user


class DeviceSessionAuthentication(JWTAuthentication):
    """Accepts an access token only while its device session exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        user = find_session_user(validated_token)
        if user is None:
            raise AuthenticationFailed("The session has been revoked.")
        return user


class DeviceSessionScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.DeviceSessionAuthentication"


def get_authenticated_user(request: Request) -> User:
    """Narrow the type of `request.user` in a view that requires authentication."""
    return cast(User, request.user)
