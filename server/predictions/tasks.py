from celery import shared_task

from predictions.models import Prediction
from predictions.results import mark_timed_out_as_failed, resolve_prediction


@shared_task
def compute_prediction(prediction_id: str) -> None:
    resolve_prediction(prediction_id=prediction_id)


@shared_task
def fail_timed_out_predictions() -> None:
    mark_timed_out_as_failed(Prediction.objects.all())
