from operator import attrgetter

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import render
from django.urls import URLPattern, path
from django.utils import timezone

from accounts.access_codes import generate_access_codes
from accounts.forms import AccessCodeBatchForm, AccessCodeForm
from accounts.models import AccessCode, Operator
from core.console import create_csv_response


@admin.register(AccessCode)
class AccessCodeAdmin(admin.ModelAdmin[AccessCode]):
    form = AccessCodeForm
    fields = ("code", "country", "valid_until", "max_uses", "uses", "active")
    readonly_fields = ("uses",)
    list_display = ("code", "country", "valid_until", "uses", "max_uses", "active", "created_at")
    list_filter = ("active", "country", "created_at")
    search_fields = ("code",)
    ordering = ("-created_at",)
    actions = ("deactivate_codes",)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.generate_batch)
        return [path("generate/", view, name="accounts_accesscode_generate"), *super().get_urls()]

    def save_model(
        self, request: HttpRequest, obj: AccessCode, form: ModelForm[AccessCode], change: bool
    ) -> None:
        # Saving every field would overwrite the `uses` of a concurrent sign-up.
        obj.save(update_fields=form.changed_data if change else None)

    @admin.action(description="Deactivate selected access codes", permissions=["change"])
    def deactivate_codes(self, request: HttpRequest, queryset: QuerySet[AccessCode]) -> None:
        code_count = queryset.update(active=False)
        self.message_user(request, f"Access codes deactivated: {code_count}.")

    def generate_batch(self, request: HttpRequest) -> HttpResponseBase:
        if not self.has_add_permission(request):
            raise PermissionDenied
        form = AccessCodeBatchForm(request.POST or None)
        if not form.is_valid():
            context = self.admin_site.each_context(request)
            context |= {"title": "Generate access codes", "opts": self.opts, "form": form}
            return render(request, "admin/accounts/accesscode/generate.html", context)

        columns = ("code", "country", "valid_until", "max_uses")
        rows = map(attrgetter(*columns), generate_access_codes(**form.cleaned_data))
        filename = f"ebba-codes-{form.cleaned_data['country']}-{timezone.localdate()}.csv"
        return create_csv_response(filename=filename, header=columns, batches=iter([rows]))


@admin.register(Operator)
class OperatorAdmin(UserAdmin[Operator]):  # type: ignore[type-var]
    """Manages console users only. No console page lists app users."""

    fieldsets = (
        (None, {"fields": ("email", "password")}),
        ("Permissions", {"fields": ("is_active", "is_superuser", "groups", "user_permissions")}),
    )
    add_fieldsets = ((None, {"fields": ("email", "password1", "password2")}),)
    list_display = ("email", "is_active", "is_superuser", "last_login")
    list_filter = ("is_active", "groups")
    search_fields = ("email",)
    ordering = ("email",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Operator]:
        return super().get_queryset(request).filter(is_staff=True)

    def save_model(
        self, request: HttpRequest, obj: Operator, form: ModelForm[Operator], change: bool
    ) -> None:
        obj.is_staff = True
        super().save_model(request, obj, form, change)
