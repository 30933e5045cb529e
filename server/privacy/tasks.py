from celery import shared_task
from django.db import OperationalError

from privacy.deletion import complete_open_deletion_requests


@shared_task(autoretry_for=(OperationalError,), retry_backoff=60, max_retries=5)
def process_deletion_requests() -> None:
    complete_open_deletion_requests()
