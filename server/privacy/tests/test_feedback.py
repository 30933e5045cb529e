import uuid

import pytest

from core.tests.helpers import get_error
from diary.tests.helpers import post_consent
from privacy.tests.helpers import post_feedback


@pytest.fixture
def consenting_client(user_client):
    post_consent(user_client, "feedback")
    return user_client


def test_requires_the_feedback_consent(user_client):
    assert get_error(post_feedback(user_client)) == (403, "consent_required")


def test_repeated_request_is_stored_once(user, consenting_client):
    feedback_id = uuid.uuid4()
    post_feedback(consenting_client, id=feedback_id)

    response = post_feedback(consenting_client, id=feedback_id)

    assert response.status_code == 204
    assert user.feedback.count() == 1


@pytest.mark.parametrize("code_point_count", [0, 1000])
def test_accepts_up_to_1000_code_points(user, consenting_client, code_point_count):
    text = "\U0001f338" * code_point_count

    post_feedback(consenting_client, text=text)

    assert user.feedback.get().text == text


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"rating": 0}, {"rating": ["min_value"]}),
        ({"rating": 6}, {"rating": ["max_value"]}),
        ({"text": "x" * 1001}, {"text": ["max_length"]}),
    ],
)
def test_invalid_field_is_named(consenting_client, overrides, expected_fields):
    assert post_feedback(consenting_client, **overrides).json()["fields"] == expected_fields
