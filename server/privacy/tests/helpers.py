import uuid

from diary.tests.helpers import post_consent
from predictions.tests.helpers import unlock_prediction
from study.tests.helpers import join_study, sync_study


def post_feedback(client, **overrides):
    return client.post("/feedback", {"id": uuid.uuid4(), "rating": 4, "text": "Calm"} | overrides)


def share_all_data(client, placement_date):
    """Grant every consent and upload days 1-100, a prediction and one feedback item."""
    unlock_prediction(client, placement_date)
    join_study(client, placement_date)
    sync_study(client, placement_date, range(90, 101))
    post_consent(client, "feedback")
    post_feedback(client)
