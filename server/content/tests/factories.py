from io import BytesIO

import factory
from factory.django import DjangoModelFactory, FileField, ImageField
from PIL import Image

from content.models import FaqCategory, FaqItem, Gem, Video

MP4_CONTENT = b"\x00\x00\x00\x10ftypisom\x00\x00\x02\x00"


class ContentItemFactory(DjangoModelFactory):
    slug = factory.Sequence(lambda index: f"item-{index}")
    locale = "en"


class FaqItemFactory(ContentItemFactory):
    class Meta:
        model = FaqItem

    category = FaqCategory.BLEEDING
    position = 1
    question = "What is spotting?"
    answer = "A little blood."
    source = "Handbook"


class GemFactory(ContentItemFactory):
    class Meta:
        model = Gem

    publish_day = 1
    title = "Welcome"
    body = "Take it easy today."
    source = "Ebba"


class VideoFactory(ContentItemFactory):
    class Meta:
        model = Video

    position = 1
    title = "How Ebba helps"
    duration_s = 60
    transcript = "Log each day."
    video_file = FileField(filename="video.mp4", data=MP4_CONTENT)
    poster = ImageField()
    thumbnail = ImageField()


def encode_image(size=(320, 240), color="teal", mode="RGB", image_format="PNG", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def encode_corrupt_png():
    """Return a PNG whose IDAT chunk declares a length of 1 byte."""
    header, chunk_type, remainder = encode_image().partition(b"IDAT")
    return header[:-4] + (1).to_bytes(4) + chunk_type + remainder
