from rest_framework import serializers

from content.models import FaqItem, Gem, Video


class FaqItemSerializer(serializers.ModelSerializer[FaqItem]):
    class Meta:
        model = FaqItem
        fields = ("id", "category", "question", "answer", "source")


class GemSerializer(serializers.ModelSerializer[Gem]):
    class Meta:
        model = Gem
        fields = ("id", "title", "body", "publish_day", "source")


class VideoSerializer(serializers.ModelSerializer[Video]):
    url = serializers.FileField(source="video_file", help_text="MP4 video.")
    poster_url = serializers.FileField(source="poster", help_text="JPEG, 1280 x 720 pixels.")
    thumbnail_url = serializers.FileField(
        source="thumbnail", help_text="The poster at 640 x 360 pixels."
    )

    class Meta:
        model = Video
        fields = ("id", "title", "url", "poster_url", "thumbnail_url", "duration_s", "transcript")
