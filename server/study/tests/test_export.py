import pytest

from accounts.tests.factories import UserFactory, create_authenticated_client
from core.tests.helpers import read_csv_rows
from predictions.tests.helpers import unlock_prediction
from privacy.deletion import request_deletion
from study import export
from study.models import StudyParticipation
from study.tests.helpers import join_study, sync_study

pytestmark = pytest.mark.django_db

EXPORT_URL = "/admin/study/studyparticipation/export/"


def test_row_holds_only_a_pseudonym_and_study_data(admin_client, user_client, placement_date):
    join_study(user_client, placement_date)
    sync_study(user_client, placement_date, [90, 92], level="spotting")

    [row] = read_csv_rows(admin_client.get(EXPORT_URL))

    assert {column: value for column, value in row.items() if value} == {
        "pseudonym": str(StudyParticipation.objects.get().pseudonym),
        "country": "DE",
        "device_type": "supported_a",
        "state": "joined",
        "day_90": "spotting",
        "day_92": "spotting",
    }


def test_row_includes_the_prediction(admin_client, user_client, placement_date):
    unlock_prediction(user_client, placement_date, level="bleeding")
    join_study(user_client, placement_date)

    [row] = read_csv_rows(admin_client.get(EXPORT_URL))

    result = user_client.get("/predictions/current").json()["result"]
    assert row["predicted_profile"] == result["profile"]
    assert [int(row[f"predicted_window_{number}"]) for number in range(4, 10)] == result["monthly"]


def test_omits_withdrawn_participants(admin_client, user_client, placement_date):
    join_study(user_client, placement_date)
    user_client.post("/study/withdraw")

    assert read_csv_rows(admin_client.get(EXPORT_URL)) == []


def test_omits_participants_who_requested_deletion(admin_client, user, user_client, placement_date):
    join_study(user_client, placement_date)
    request_deletion(user=user)

    assert read_csv_rows(admin_client.get(EXPORT_URL)) == []


def test_reads_each_batch_with_two_queries(placement_date, monkeypatch, django_assert_num_queries):
    monkeypatch.setattr(export, "EXPORT_BATCH_SIZE", 2)
    for user in UserFactory.create_batch(5):
        join_study(create_authenticated_client(user), placement_date)

    # The last query finds no further participant.
    with django_assert_num_queries(3 * 2 + 1):
        batches = list(export.generate_export_batches())

    assert [len(batch) for batch in batches] == [2, 2, 1]


def test_requires_the_export_permission(client):
    client.force_login(UserFactory(is_staff=True, profile=None))

    assert client.get(EXPORT_URL).status_code == 403
