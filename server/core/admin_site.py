from http import HTTPStatus
from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from core.throttling import ConsoleSignInThrottle


class ConsoleSite(admin.AdminSite):
    site_header = "Ebba"
    site_title = "Ebba"
    index_title = "Operator console"
    site_url = None

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        if request.method == "POST" and not ConsoleSignInThrottle().allow_sign_in(request):
            context = {**self.each_context(request), "title": "Too many sign-in attempts"}
            return render(
                request, "admin/login_throttled.html", context, status=HTTPStatus.TOO_MANY_REQUESTS
            )
        return super().login(request, extra_context)
