from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class NoStoreByDefaultMiddleware(MiddlewareMixin):
    """Keeps responses out of the phone's HTTP disk cache unless the view sets Cache-Control."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.headers.setdefault("Cache-Control", "no-store")
        return response
