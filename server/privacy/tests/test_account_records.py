import pytest

from accounts.tests.factories import UserFactory, create_authenticated_client
from privacy.tests.helpers import share_all_data


def test_summary_counts_the_shared_data(user_client, placement_date):
    share_all_data(user_client, placement_date)

    account = user_client.get("/me").json()

    assert account["placement_date"] == placement_date.isoformat()
    assert account["diary_entry_count"] == 100
    assert account["feedback_count"] == 1
    assert account["has_prediction"] is True


def test_records_hold_the_shared_data(user_client, placement_date):
    share_all_data(user_client, placement_date)

    records = user_client.get("/me/records").json()

    assert [item["kind"] for item in records["consents"]] == ["prediction", "study", "feedback"]
    assert records["diary_entries"][0] == {"date": placement_date.isoformat(), "level": "none"}
    assert records["prediction"]["recorded_day_counts"] == [30, 30, 30]
    assert records["study_participation"]["state"] == "joined"
    assert records["feedback"][0]["text"] == "Calm"


@pytest.mark.parametrize("path", ["/me", "/me/records"])
def test_response_does_not_depend_on_other_users(user_client, placement_date, path):
    other_client = create_authenticated_client(UserFactory())
    share_all_data(user_client, placement_date)
    expected_body = user_client.get(path).json()

    share_all_data(other_client, placement_date)
    other_client.post("/study/withdraw")

    assert user_client.get(path).json() == expected_body


@pytest.mark.parametrize("path", ["/me", "/me/records", "/predictions/current"])
def test_response_is_not_cached(user_client, path):
    assert user_client.get(path).headers["Cache-Control"] == "no-store"
