from django.contrib import admin
from django.utils.html import format_html

from content.forms import FaqItemForm, GemForm, VideoForm
from content.models import FaqItem, Gem, Video

TRANSLATION_FIELDS = ("locale", "slug")


@admin.register(FaqItem)
class FaqItemAdmin(admin.ModelAdmin[FaqItem]):
    form = FaqItemForm
    fieldsets = (
        (None, {"fields": ("question", "answer", "source", "category", "position")}),
        ("Translation", {"fields": TRANSLATION_FIELDS}),
    )
    prepopulated_fields = {"slug": ("question",)}
    list_display = ("question", "locale", "position")
    list_filter = ("locale", "category", "updated_at")
    search_fields = ("question", "answer", "slug")
    ordering = ("position", "slug", "-locale")


@admin.register(Gem)
class GemAdmin(admin.ModelAdmin[Gem]):
    form = GemForm
    fieldsets = (
        (None, {"fields": ("title", "body", "source", "publish_day", "country")}),
        ("Translation", {"fields": TRANSLATION_FIELDS}),
    )
    prepopulated_fields = {"slug": ("title",)}
    list_display = ("title", "locale", "publish_day", "country")
    list_filter = ("locale", "country", "updated_at")
    search_fields = ("title", "body", "slug")
    ordering = ("publish_day", "slug", "-locale")
    empty_value_display = "All"


@admin.register(Video)
class VideoAdmin(admin.ModelAdmin[Video]):
    form = VideoForm
    fieldsets = (
        (None, {"fields": ("title", "transcript", "position")}),
        ("Files", {"fields": ("video_file", "duration_s", "poster", "render_preview")}),
        ("Translation", {"fields": TRANSLATION_FIELDS}),
    )
    prepopulated_fields = {"slug": ("title",)}
    readonly_fields = ("render_preview",)
    list_display = ("title", "render_preview", "locale", "position")
    list_filter = ("locale", "updated_at")
    search_fields = ("title", "transcript", "slug")
    ordering = ("position", "slug", "-locale")

    @admin.display(description="Preview")
    def render_preview(self, video: Video) -> str:
        if not video.thumbnail:
            return "Appears after saving."
        return format_html('<img src="{}" alt="Poster" width="160">', video.thumbnail.url)
