from datetime import date

from diary.tests.helpers import post_consent, upload_diary
from study.models import StudyWindow


def post_join(client, placement_date, device_type="supported_a"):
    body = {"placement_date": placement_date, "device_type": device_type}
    return client.post("/study/join", body)


def join_study(client, placement_date, device_type="supported_a"):
    """Grant the consent and join. Opens the study in Germany unless it has a window."""
    StudyWindow.objects.get_or_create(country="DE", defaults={"opens_on": date(2020, 1, 1)})
    post_consent(client, "study")
    return post_join(client, placement_date, device_type)


def sync_study(client, placement_date, day_numbers, **overrides):
    return upload_diary(client, placement_date, day_numbers, purpose="study", **overrides)


def get_study_state(client):
    return client.get("/me").json()["study"]["state"]
