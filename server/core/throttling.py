"""Rate limits. The counters live in the cache, so all API processes share them."""

from typing import TYPE_CHECKING

from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView


class ClientAddressThrottle(ScopedRateThrottle):
    """Applies the rate of the view's `throttle_scope` per client address."""

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        # The keyed hash keeps IP and email addresses out of Redis.
        digest = salted_hmac("throttle", self.get_ident(request), algorithm="sha256").hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": digest}
