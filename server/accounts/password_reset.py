"""The password reset email and the web pages that its link opens."""

from typing import Any
from urllib.parse import urljoin

from django import forms
from django.contrib.auth.password_validation import get_default_password_validators
from django.contrib.auth.tokens import default_token_generator
from django.contrib.auth.views import PasswordResetConfirmView
from django.core.mail import send_mail
from django.db import transaction
from django.http import HttpRequest, HttpResponseBase
from django.template.loader import render_to_string
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils import translation
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode
from django.utils.translation import gettext, gettext_lazy
from django.views.generic import TemplateView, View

from accounts.models import PASSWORD_MAX_LENGTH, User
from accounts.sessions import revoke_all_sessions


def send_reset_link(*, user: User, base_url: str, language: str) -> None:
    encoded_user_id = urlsafe_base64_encode(force_bytes(user.id))
    token = default_token_generator.make_token(user)
    path = reverse("password_reset_confirm", args=[encoded_user_id, token])
    context = {"reset_url": urljoin(base_url, path)}
    with translation.override(language):
        send_mail(
            subject=gettext("Choose a new password for Ebba"),
            message=render_to_string("accounts/password_reset_email.txt", context),
            html_message=render_to_string("accounts/password_reset_email.html", context),
            from_email=None,
            recipient_list=[user.get_username()],
        )


class NewPasswordForm(forms.Form):
    password = forms.CharField(
        max_length=PASSWORD_MAX_LENGTH,
        strip=False,
        validators=[validator.validate for validator in get_default_password_validators()],
        widget=forms.PasswordInput({"autocomplete": "new-password"}, render_value=True),
        label=gettext_lazy("New password"),
        help_text=gettext_lazy("At least 10 characters. A few words in a row work well."),
        error_messages={
            "required": gettext_lazy("Enter a new password."),
            "password_too_short": gettext_lazy("This password is too short."),
            "password_too_common": gettext_lazy("This password is too easy to guess."),
        },
    )
    confirmation = forms.CharField(
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "new-password"}, render_value=True),
        label=gettext_lazy("Repeat the password"),
        error_messages={"required": gettext_lazy("Enter the password once more.")},
    )

    def __init__(self, user: User, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.user = user

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data.get("password"):
            raise forms.ValidationError(gettext("The two passwords are different."), "mismatch")
        return confirmation

    @transaction.atomic
    def save(self) -> User:
        self.user.set_password(self.cleaned_data["password"])
        self.user.save(update_fields=["password"])
        revoke_all_sessions(user=self.user)
        return self.user


class LocalizedView(View):
    """Renders in the browser's language. The console and API messages are English only."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with translation.override(translation.get_language_from_request(request)):
            response = super().dispatch(request, *args, **kwargs)
            return response.render() if isinstance(response, TemplateResponse) else response


class NewPasswordView(LocalizedView, PasswordResetConfirmView):
    form_class = NewPasswordForm
    template_name = "accounts/new_password.html"


class PasswordChangedView(LocalizedView, TemplateView):
    template_name = "accounts/password_changed.html"
