"""Rate limits. The counters live in the cache, so all API processes share them."""

from typing import TYPE_CHECKING

from django.http import HttpRequest
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView


class ClientAddressThrottle(SimpleRateThrottle):
    """Counts requests per client address, which the cache key holds only as a keyed hash."""

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        digest = salted_hmac("throttle", self.get_ident(request), algorithm="sha256").hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": digest}


class CodeCheckThrottle(ClientAddressThrottle):
    scope = "code_check"


class SignUpThrottle(ClientAddressThrottle):
    scope = "sign_up"


class SignInThrottle(ClientAddressThrottle):
    scope = "sign_in"


class PasswordResetThrottle(ClientAddressThrottle):
    scope = "password_reset"


class ConsoleSignInThrottle(SignInThrottle):
    def allow_sign_in(self, request: HttpRequest) -> bool:
        return self.allow_request(Request(request), view=None)  # type: ignore[arg-type]
