from typing import Any

from django import forms
from django.contrib.admin.widgets import AdminFileWidget
from django.core.exceptions import ValidationError
from django.core.files import File
from django.utils.text import normalize_newlines
from PIL.Image import DecompressionBombError

from content.posters import POSTER_SIZE, resize_poster

BYTES_PER_MEGABYTE = 1024 * 1024
VIDEO_MAX_MEGABYTES = 50
POSTER_MAX_MEGABYTES = 10


class PlainTextField(forms.CharField):
    """Text that is refused when it exceeds `max_length`. A line break counts as one character."""

    default_error_messages = {
        "max_length": "This text has %(show_value)d characters. Shorten it to %(limit_value)d."
    }

    def to_python(self, value: Any) -> str:
        return normalize_newlines(super().to_python(value) or "")

    def widget_attrs(self, widget: forms.Widget) -> dict[str, Any]:
        attributes = super().widget_attrs(widget)
        # With `maxlength`, a browser truncates pasted text without a message.
        attributes.pop("maxlength", None)
        return attributes


class VideoUploadField(forms.FileField):
    """An upload with the extension and the file signature of MP4."""

    widget = AdminFileWidget(attrs={"accept": "video/mp4"})

    def to_python(self, data: Any) -> "File[bytes] | None":
        upload = super().to_python(data)
        if upload is None:
            return None
        validate_file_size(upload, VIDEO_MAX_MEGABYTES)
        has_mp4_extension = str(upload.name).lower().endswith(".mp4")
        has_mp4_signature = upload.read(8).endswith(b"ftyp")
        upload.seek(0)
        if not (has_mp4_extension and has_mp4_signature):
            raise ValidationError("This file is not an MP4 video. Export it as MP4 (H.264).")
        return upload


class PosterUploadField(forms.FileField):
    """An uploaded image, cleaned to a JPEG of `POSTER_SIZE`."""

    widget = AdminFileWidget(attrs={"accept": "image/jpeg,image/png,image/webp"})

    def to_python(self, data: Any) -> "File[bytes] | None":
        upload = super().to_python(data)
        if upload is None:
            return None
        validate_file_size(upload, POSTER_MAX_MEGABYTES)
        try:
            return resize_poster(upload, POSTER_SIZE)
        except DecompressionBombError as error:
            raise ValidationError("This image has too many pixels. Scale it down.") from error
        except (OSError, SyntaxError, ValueError) as error:
            raise ValidationError("This file is not a readable JPEG, PNG or WebP image.") from error


def validate_file_size(upload: "File[bytes]", max_megabytes: int) -> None:
    if upload.size > max_megabytes * BYTES_PER_MEGABYTE:
        raise ValidationError(f"This file is larger than {max_megabytes} MB. Choose a smaller one.")
