from pathlib import PurePath
from uuid import uuid4

from django.core.validators import MinValueValidator
from django.db import models

from core.choices import Country

GEM_BODY_MAX_LENGTH = 400


class Locale(models.TextChoices):
    ENGLISH = "en"
    GERMAN = "de"


class FaqCategory(models.TextChoices):
    HOW_IT_WORKS = "how_it_works", "How it works"
    PLACEMENT = "placement", "Before and during placement"
    BLEEDING = "bleeding", "Bleeding"
    DAILY_LIFE = "daily_life", "Daily life"
    SIDE_EFFECTS = "side_effects", "Side effects"
    CHECK_UPS = "check_ups", "Check-ups and removal"
    APP_AND_PRIVACY = "app_and_privacy", "The app and privacy"


class ContentItem(models.Model):
    """One translation of an item. The translations of an item share its `slug`."""

    locale = models.CharField("language", max_length=2, choices=Locale, default=Locale.ENGLISH)
    slug = models.SlugField(
        "key",
        help_text=(
            "Give translations of one item the same key. "
            "Where a translation is missing, the app shows the English one."
        ),
    )
    updated_at = models.DateTimeField("last changed", auto_now=True)

    class Meta:
        abstract = True
        constraints = (
            models.UniqueConstraint(
                fields=("slug", "locale"), name="%(app_label)s_%(class)s_unique_translation"
            ),
        )


class FaqItem(ContentItem):
    category = models.CharField(max_length=20, choices=FaqCategory)
    position = models.PositiveSmallIntegerField(help_text="Lower numbers come first.")
    question = models.CharField(max_length=200)
    answer = models.TextField(
        max_length=3000, help_text="Plain text. An empty line starts a new paragraph."
    )
    source = models.CharField(max_length=300, help_text="Shown in the app. Use no brand names.")

    class Meta(ContentItem.Meta):
        verbose_name = "FAQ answer"
        ordering = ("position", "slug")

    def __str__(self) -> str:
        return self.question


class Gem(ContentItem):
    publish_day = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1)], help_text="Day 1 is the day of placement."
    )
    country = models.CharField(
        max_length=2, choices=Country, blank=True, help_text="Leave empty for all countries."
    )
    title = models.CharField(max_length=80)
    body = models.CharField(
        max_length=GEM_BODY_MAX_LENGTH,
        help_text=f"Plain text, at most {GEM_BODY_MAX_LENGTH} characters.",
    )
    source = models.CharField(max_length=300, help_text="Shown in the app. Use no brand names.")

    class Meta(ContentItem.Meta):
        verbose_name = "Gem"
        ordering = ("publish_day", "slug")

    def __str__(self) -> str:
        return self.title


def generate_storage_name(_instance: models.Model, filename: str) -> str:
    """Return a unique storage name, because clients cache media URLs as immutable."""
    return f"videos/{uuid4().hex}{PurePath(filename).suffix.lower()}"


class Video(ContentItem):
    position = models.PositiveSmallIntegerField(help_text="Lower numbers come first.")
    title = models.CharField(max_length=120)
    duration_s = models.PositiveSmallIntegerField(
        "duration in seconds", validators=[MinValueValidator(1)]
    )
    transcript = models.TextField(
        max_length=20_000, help_text="Everything that the video says, as plain text."
    )
    video_file = models.FileField(upload_to=generate_storage_name)
    poster = models.ImageField(upload_to=generate_storage_name)
    thumbnail = models.ImageField(upload_to=generate_storage_name, editable=False)

    class Meta(ContentItem.Meta):
        ordering = ("position", "slug")

    def __str__(self) -> str:
        return self.title

    def get_storage_names(self) -> set[str]:
        return {file.name for file in (self.video_file, self.poster, self.thumbnail) if file.name}


class ShippedSnapshot(models.Model):
    """The field values of a shipped item as `load_content` last wrote them.

    An item that differs from its snapshot was edited by an operator. A snapshot without an item
    records that an operator deleted the item.
    """

    model_label = models.CharField(max_length=50)
    slug = models.SlugField(db_index=False)
    locale = models.CharField(max_length=2, choices=Locale)
    field_values = models.JSONField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("model_label", "slug", "locale"), name="content_snapshot_unique_item"
            ),
        )

    def __str__(self) -> str:
        return f"{self.model_label} {self.slug} ({self.locale})"
