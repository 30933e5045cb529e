import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from accounts.tests.factories import UserFactory, create_authenticated_client
from diary.tests.helpers import (
    get_placement_date,
    get_stored_day_numbers,
    post_consent,
    upload_diary,
)
from privacy.tests.helpers import share_all_data
from study.tests.helpers import join_study, sync_study

COVERED_DAY_NUMBERS = {"prediction": range(1, 91), "study": range(90, 271), "feedback": []}

REQUESTS = {
    "grant prediction": lambda client, _: post_consent(client, "prediction"),
    "withdraw prediction": lambda client, _: post_consent(client, "prediction", granted=False),
    "withdraw study": lambda client, _: client.post("/study/withdraw"),
    "join": join_study,
    "upload": lambda client, placement_date: upload_diary(client, placement_date, [1, 89, 90]),
    "sync": lambda client, placement_date: sync_study(client, placement_date, [90, 91, 100]),
}

request_sequences = st.lists(
    st.tuples(st.sampled_from(list(REQUESTS)), st.sampled_from([100, 101, 250])), max_size=8
)


@pytest.mark.django_db
@settings(max_examples=20)
@given(request_sequences)
def test_every_stored_day_is_covered_by_a_granted_consent(request_sequence):
    user = UserFactory()
    client = create_authenticated_client(user)
    share_all_data(client, get_placement_date(day_number=100))

    for request_name, day_number in request_sequence:
        REQUESTS[request_name](client, get_placement_date(day_number))

    user.profile.refresh_from_db()
    covered_day_numbers = {
        day_number
        for consent in client.get("/me").json()["consents"]
        if consent["granted"]
        for day_number in COVERED_DAY_NUMBERS[consent["kind"]]
    }
    assert set(get_stored_day_numbers(user, user.profile.placement_date)) <= covered_day_numbers
