from io import BytesIO

import pytest
from PIL import ExifTags, Image

from content.posters import POSTER_SIZE, resize_poster
from content.tests.factories import encode_image


def open_resized_poster(content):
    return Image.open(resize_poster(BytesIO(content), POSTER_SIZE))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_converts_an_image_to_a_jpeg_of_the_requested_size(image_format):
    poster = open_resized_poster(encode_image(size=(300, 900), image_format=image_format))

    assert (poster.format, poster.size) == ("JPEG", POSTER_SIZE)


def test_renders_transparency_as_white():
    poster = open_resized_poster(encode_image(mode="RGBA", color=(0, 0, 0, 0)))

    assert poster.getpixel((0, 0)) == (255, 255, 255)


def test_removes_exif_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Operator"

    poster = open_resized_poster(encode_image(image_format="JPEG", exif=exif))

    assert dict(poster.getexif()) == {}
