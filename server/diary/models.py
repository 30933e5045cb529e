from django.conf import settings
from django.db import models


class Level(models.TextChoices):
    NONE = "none"
    SPOTTING = "spotting"
    BLEEDING = "bleeding"


class DiaryEntry(models.Model):
    """An uploaded day. It exists only while a granted consent covers its date."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        models.CASCADE,
        related_name="diary_entries",
        # The unique constraint's index starts with this column.
        db_index=False,
    )
    date = models.DateField()
    level = models.CharField(max_length=8, choices=Level)

    class Meta:
        verbose_name_plural = "diary entries"
        constraints = (
            models.UniqueConstraint(name="one_entry_per_user_and_date", fields=["user", "date"]),
        )

    def __str__(self) -> str:
        return f"Diary entry {self.pk}"
