from unittest.mock import patch

from diary.tests.helpers import post_consent, upload_diary
from predictions.tasks import compute_prediction


def suspend_worker():
    return patch.object(compute_prediction, "apply_async")


def unlock_prediction(client, placement_date, day_numbers=range(1, 91), **upload_overrides):
    post_consent(client, "prediction")
    upload_diary(client, placement_date, day_numbers, **upload_overrides)
    return client.post("/predictions")
