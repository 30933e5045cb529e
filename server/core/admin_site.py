from http import HTTPStatus
from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from rest_framework.request import Request

from core.throttling import ClientAddressThrottle


class ConsoleSite(admin.AdminSite):
    site_header = "Ebba"
    site_title = "Ebba"
    index_title = "Operator console"
    site_url = None
    throttle_scope = "sign_in"

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        if request.method == "POST" and self.is_throttled(request):
            context = {**self.each_context(request), "title": "Too many sign-in attempts"}
            return render(
                request, "admin/login_throttled.html", context, status=HTTPStatus.TOO_MANY_REQUESTS
            )
        return super().login(request, extra_context)

    def is_throttled(self, request: HttpRequest) -> bool:
        # The throttle reads only `throttle_scope` from its `view` argument.
        return not ClientAddressThrottle().allow_request(Request(request), view=self)  # type: ignore[arg-type]
