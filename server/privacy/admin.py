from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from accounts.models import User
from accounts.services import disable_account
from core.console import ReadOnlyAdmin
from privacy.models import DeletionRequest, Feedback


@admin.register(Feedback)
class FeedbackAdmin(ReadOnlyAdmin[Feedback]):
    list_display = ("at", "rating", "text")
    list_filter = ("rating", "at")
    search_fields = ("text",)
    ordering = ("-at",)


class DeletionRequestForm(forms.ModelForm[DeletionRequest]):
    """Creates the deletion request of the app user with `email`."""

    email = forms.EmailField(
        help_text="Saving disables this app account at once. This cannot be undone."
    )

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"]
        user = User.objects.find_app_user(email)
        if user is None:
            raise forms.ValidationError("No app account has this email address.")
        self.instance.user_id = user.id
        return email


@admin.register(DeletionRequest)
class DeletionRequestAdmin(ReadOnlyAdmin[DeletionRequest]):
    form = DeletionRequestForm
    list_display = ("requested_at", "state", "completed_at")
    list_filter = ("state",)
    ordering = ("-requested_at",)

    def get_fields(
        self, request: HttpRequest, obj: DeletionRequest | None = None
    ) -> tuple[str, ...]:
        return ("email",) if obj is None else super().get_fields(request, obj)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("privacy.add_deletionrequest")

    def save_model(
        self, request: HttpRequest, obj: DeletionRequest, form: Any, change: bool
    ) -> None:
        disable_account(user=User.objects.get(id=obj.user_id))
        super().save_model(request, obj, form, change)
