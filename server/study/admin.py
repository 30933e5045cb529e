from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, StreamingHttpResponse
from django.urls import URLPattern, path
from django.utils import timezone

from core.console import ReadOnlyAdmin, create_csv_response
from study.export import EXPORT_COLUMNS, generate_export_batches
from study.models import StudyParticipation, StudyWindow
from study.services import is_study_open


@admin.register(StudyWindow)
class StudyWindowAdmin(admin.ModelAdmin[StudyWindow]):
    list_display = ("country", "opens_on", "closes_on", "is_open")
    ordering = ("country",)

    @admin.display(boolean=True, description="Open today")
    def is_open(self, window: StudyWindow) -> bool:
        return is_study_open(country=window.country)


@admin.register(StudyParticipation)
class StudyParticipationAdmin(ReadOnlyAdmin[StudyParticipation]):
    list_display = ("pseudonym", "state")
    list_filter = ("state", "user__profile__country")
    search_fields = ("pseudonym",)
    ordering = ("pseudonym",)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.export_study)
        return [path("export/", view, name="study_export"), *super().get_urls()]

    def export_study(self, request: HttpRequest) -> StreamingHttpResponse:
        if not request.user.has_perm("study.export_study"):
            raise PermissionDenied
        return create_csv_response(
            filename=f"ebba-study-{timezone.localdate()}.csv",
            header=EXPORT_COLUMNS,
            batches=generate_export_batches(),
        )
