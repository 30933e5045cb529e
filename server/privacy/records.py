"""Collects what the server holds about one user."""

from typing import Any

from accounts.models import User
from predictions.models import Prediction, PredictionStatus
from predictions.results import find_current_prediction
from privacy.consents import get_latest_consents
from study.services import find_current_participation, is_study_open


def get_account_summary(*, user: User) -> dict[str, Any]:
    participation = find_current_participation(user=user)
    ready_predictions = Prediction.objects.filter(user=user, status=PredictionStatus.READY)
    return {
        "user": user,
        "consents": get_latest_consents(user=user),
        "study": {
            "is_open": is_study_open(country=user.profile.country),
            "state": participation.state if participation else None,
            "joined_at": participation.joined_at if participation else None,
        },
        "diary_entry_count": user.diary_entries.count(),
        "feedback_count": user.feedback.count(),
        "has_prediction": ready_predictions.exists(),
    }


def get_account_records(*, user: User) -> dict[str, Any]:
    return {
        "user": user,
        "sessions": user.device_sessions.order_by("created_at"),
        "consents": user.consents.order_by("id"),
        "diary_entries": user.diary_entries.order_by("date"),
        "prediction": find_current_prediction(user=user),
        "study_participation": find_current_participation(user=user),
        "feedback": user.feedback.order_by("id"),
    }
