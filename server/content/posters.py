from io import BytesIO
from pathlib import Path
from typing import IO

from django.core.files.base import ContentFile
from PIL import Image, ImageOps

POSTER_SIZE = (1280, 720)
THUMBNAIL_SIZE = (640, 360)
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85


def resize_poster(source: Path | IO[bytes], size: tuple[int, int]) -> "ContentFile[bytes]":
    """Return `source` centre-cropped to `size`, as an upright JPEG without metadata.

    Pillow raises OSError, SyntaxError or ValueError if `source` is corrupt or its format is not
    in `SOURCE_FORMATS`.
    """
    with Image.open(source, formats=SOURCE_FORMATS) as image:
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    cropped_image = ImageOps.fit(upright_image, size, Image.Resampling.LANCZOS)
    poster = Image.new("RGB", size, "white")
    poster.paste(cropped_image, mask=cropped_image)
    buffer = BytesIO()
    poster.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return ContentFile(buffer.getvalue(), name="poster.jpg")
