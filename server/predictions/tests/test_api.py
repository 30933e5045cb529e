from dataclasses import asdict
from datetime import UTC, date, datetime, timedelta
from functools import partial
from unittest.mock import patch

import kombu.exceptions
import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory, create_authenticated_client
from core.tests.helpers import get_error, run_concurrently
from diary.tests.helpers import get_date, get_placement_date, post_consent, upload_diary
from predictions.forecast import WindowObservation, compute_forecast, get_algorithm_version
from predictions.models import Prediction
from predictions.tasks import compute_prediction, fail_timed_out_predictions
from predictions.tests.helpers import suspend_worker, unlock_prediction


def get_prediction(client):
    return client.get("/predictions/current").json()


def test_result_is_the_forecast_for_the_uploaded_days(user_client, placement_date):
    levels = ["bleeding"] * 10 + ["spotting"] * 21 + ["none"] * 54
    entries = [
        {"date": get_date(placement_date, day_number), "level": level}
        for day_number, level in enumerate(levels, start=1)
    ]

    response = unlock_prediction(user_client, placement_date, entries=entries)

    observations = [WindowObservation(30, 30), WindowObservation(1, 30), WindowObservation(0, 25)]
    assert response.status_code == 202
    assert get_prediction(user_client)["result"] == {
        **asdict(compute_forecast("supported_a", observations)),
        "algorithm_version": get_algorithm_version(),
    }


def test_pending_prediction_has_no_result(user_client, placement_date):
    with suspend_worker():
        unlock_prediction(user_client, placement_date)

    prediction = get_prediction(user_client)
    assert (prediction["status"], prediction["result"]) == ("pending", None)


def test_requires_the_prediction_consent(user_client):
    assert get_error(user_client.post("/predictions")) == (403, "consent_required")


def test_requires_an_uploaded_diary(user_client):
    post_consent(user_client, "prediction")

    assert get_error(user_client.post("/predictions")) == (409, "not_eligible")


@pytest.mark.parametrize(("entry_count", "expected_status"), [(79, 409), (80, 202)])
def test_requires_80_entries(user_client, placement_date, entry_count, expected_status):
    response = unlock_prediction(user_client, placement_date, range(1, entry_count + 1))

    assert response.status_code == expected_status


def test_requires_day_90(user_client):
    response = unlock_prediction(user_client, get_placement_date(day_number=88), range(1, 89))

    assert get_error(response) == (409, "not_eligible")


@pytest.mark.time_machine(datetime(2027, 3, 30, 22, 30, tzinfo=UTC))
def test_accepts_day_90_in_a_zone_ahead_of_utc(user_client):
    assert unlock_prediction(user_client, date(2027, 1, 1), range(11, 91)).status_code == 202


def test_later_diary_edits_do_not_change_the_prediction(user_client, placement_date):
    unlock_prediction(user_client, placement_date, level="none")
    prediction = get_prediction(user_client)

    unlock_prediction(user_client, placement_date, level="bleeding")

    assert get_prediction(user_client) == prediction


def test_changed_device_type_replaces_the_prediction(user_client, placement_date):
    unlock_prediction(user_client, placement_date, device_type="supported_a")

    unlock_prediction(user_client, placement_date, device_type="supported_c")

    assert get_prediction(user_client)["device_type"] == "supported_c"


def test_unreachable_broker_fails_the_prediction_at_once(user_client, placement_date):
    with patch.object(
        compute_prediction, "apply_async", side_effect=kombu.exceptions.OperationalError
    ):
        response = unlock_prediction(user_client, placement_date)

    assert response.json()["status"] == get_prediction(user_client)["status"] == "failed"


def test_prediction_fails_after_the_timeout(user_client, placement_date, time_machine):
    with suspend_worker():
        unlock_prediction(user_client, placement_date)

    time_machine.move_to(timezone.now() + timedelta(seconds=31))

    assert get_prediction(user_client)["status"] == "failed"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(30, "pending"), (31, "failed")])
def test_scheduled_job_fails_only_timed_out_predictions(
    user_client, placement_date, time_machine, age_seconds, expected_status
):
    with suspend_worker():
        unlock_prediction(user_client, placement_date)
    requested_at = Prediction.objects.get().requested_at
    time_machine.move_to(requested_at + timedelta(seconds=age_seconds), tick=False)

    fail_timed_out_predictions()

    assert Prediction.objects.get().status == expected_status


def test_timed_out_prediction_can_be_retried(user_client, placement_date, time_machine):
    with suspend_worker():
        unlock_prediction(user_client, placement_date)
    time_machine.move_to(timezone.now() + timedelta(seconds=31))

    user_client.post("/predictions")

    assert get_prediction(user_client)["status"] == "ready"


def test_model_error_fails_the_prediction(user_client, placement_date):
    with suspend_worker():
        prediction_id = unlock_prediction(user_client, placement_date).json()["id"]

    with (
        patch("predictions.forecast.compute_forecast", side_effect=ArithmeticError),
        pytest.raises(ArithmeticError),
    ):
        compute_prediction(prediction_id)

    assert get_prediction(user_client)["status"] == "failed"


def test_worker_stores_nothing_after_a_withdrawal(user_client, placement_date):
    with suspend_worker():
        prediction_id = unlock_prediction(user_client, placement_date).json()["id"]
    post_consent(user_client, "prediction", granted=False)

    compute_prediction(prediction_id)

    assert user_client.get("/predictions/current").status_code == 404


def test_other_user_does_not_see_the_prediction(user_client, placement_date):
    unlock_prediction(user_client, placement_date)

    response = create_authenticated_client(UserFactory()).get("/predictions/current")

    assert get_error(response) == (404, "not_found")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_share_one_prediction(user, user_client, placement_date):
    post_consent(user_client, "prediction")
    upload_diary(user_client, placement_date, range(1, 91))
    clients = [create_authenticated_client(user) for _ in range(4)]

    with suspend_worker():
        responses = run_concurrently([partial(client.post, "/predictions") for client in clients])

    assert len({response.json()["id"] for response in responses}) == 1
