from django import forms
from django.contrib.admin.widgets import AdminTextareaWidget

from content.form_fields import (
    POSTER_MAX_MEGABYTES,
    VIDEO_MAX_MEGABYTES,
    PlainTextField,
    PosterUploadField,
    VideoUploadField,
)
from content.models import FaqItem, Gem, Video
from content.posters import THUMBNAIL_SIZE, resize_poster

WIDE_TEXT_INPUT = forms.TextInput(attrs={"class": "vLargeTextField"})


class FaqItemForm(forms.ModelForm[FaqItem]):
    class Meta:
        field_classes = dict.fromkeys(("question", "answer", "source"), PlainTextField)
        widgets = dict.fromkeys(("question", "source"), WIDE_TEXT_INPUT)


class GemForm(forms.ModelForm[Gem]):
    class Meta:
        field_classes = dict.fromkeys(("title", "body", "source"), PlainTextField)
        widgets = {
            "title": WIDE_TEXT_INPUT,
            "body": AdminTextareaWidget(attrs={"rows": 6}),
            "source": WIDE_TEXT_INPUT,
        }


class VideoForm(forms.ModelForm[Video]):
    video_file = VideoUploadField(help_text=f"MP4 (H.264), at most {VIDEO_MAX_MEGABYTES} MB.")
    poster = PosterUploadField(
        help_text=f"JPEG, PNG or WebP, at most {POSTER_MAX_MEGABYTES} MB. It is cropped to 16:9."
    )

    class Meta:
        field_classes = dict.fromkeys(("title", "transcript"), PlainTextField)
        widgets = {"title": WIDE_TEXT_INPUT}

    def save(self, commit: bool = True) -> Video:
        if "poster" in self.changed_data:
            self.instance.thumbnail = resize_poster(self.cleaned_data["poster"], THUMBNAIL_SIZE)
        return super().save(commit)
