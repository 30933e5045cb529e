import uuid

from django.conf import settings
from django.db import models
from django.db.models import F, Q

from core.choices import Country


class StudyState(models.TextChoices):
    """The server-side states. Only the app stores `invited` and `declined`."""

    JOINED = "joined"
    WITHDRAWN = "withdrawn"
    COMPLETED = "completed"


class StudyWindow(models.Model):
    """The period in which users in a country can join. Closing it does not stop their sync."""

    country = models.CharField(max_length=2, choices=Country, unique=True)
    opens_on = models.DateField(help_text="The first day (UTC) on which users can join.")
    closes_on = models.DateField(
        null=True,
        blank=True,
        help_text="The last day (UTC) on which users can join. Leave empty for no end.",
    )

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="study_window_closes_after_opening",
                condition=Q(closes_on__isnull=True) | Q(closes_on__gte=F("opens_on")),
                violation_error_message="The window cannot close before it opens.",
            ),
        )

    def __str__(self) -> str:
        return self.get_country_display()


class StudyParticipationQuerySet(models.QuerySet["StudyParticipation"]):
    def filter_consenting(self) -> "StudyParticipationQuerySet":
        """Keep the participants who have neither withdrawn nor requested deletion."""
        return self.exclude(state=StudyState.WITHDRAWN).filter(user__is_active=True)


class StudyParticipation(models.Model):
    """Placement date and device type are on the user's profile; changing them withdraws."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="study_participation"
    )
    # The only identifier in the study export.
    pseudonym = models.UUIDField(default=uuid.uuid4, unique=True, editable=False)
    state = models.CharField(max_length=12, choices=StudyState, default=StudyState.JOINED)
    joined_at = models.DateTimeField(auto_now_add=True)

    objects = StudyParticipationQuerySet.as_manager()

    class Meta:
        permissions = (("export_study", "Can download the study export"),)

    def __str__(self) -> str:
        return f"Participant {self.pseudonym}"
