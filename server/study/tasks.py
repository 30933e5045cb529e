from celery import shared_task

from study.models import StudyParticipation
from study.services import mark_finished_as_completed


@shared_task
def complete_finished_participations() -> None:
    mark_finished_as_completed(StudyParticipation.objects.all())
