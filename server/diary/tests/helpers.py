"""API calls that bring a user into a state, as the app would."""

import uuid
from datetime import timedelta

from django.utils import timezone

from diary.days import get_day_number


def get_placement_date(day_number):
    """Return the placement date for which today is `day_number`."""
    return timezone.localdate() - timedelta(days=day_number - 1)


def get_date(placement_date, day_number):
    return placement_date + timedelta(days=day_number - 1)


def post_consent(client, kind, **overrides):
    body = {"id": uuid.uuid4(), "kind": kind, "granted": True, "text_version": "1"}
    return client.post("/consents", body | overrides)


def upload_diary(client, placement_date, day_numbers, level="none", **overrides):
    body = {
        "purpose": "prediction",
        "placement_date": placement_date,
        "device_type": "supported_a",
        "entries": [{"date": get_date(placement_date, day), "level": level} for day in day_numbers],
        "deleted_dates": [],
    }
    return client.post("/diary/bulk", body | overrides)


def get_stored_day_numbers(user, placement_date):
    dates = user.diary_entries.order_by("date").values_list("date", flat=True)
    return [get_day_number(placement_date, day) for day in dates]
