import uuid
from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from accounts.models import CodeReservation
from accounts.tasks import delete_expired_records
from accounts.tests.factories import AccessCodeFactory
from accounts.tests.helpers import check_code, post_sign_up

pytestmark = pytest.mark.django_db

RESERVATION_ID = uuid.uuid4()


@pytest.mark.parametrize("code", ["KM4T7QW2", " km4t7qw2 ", "KM4T 7QW2", "km4t-7qw2"])
def test_ignores_case_spaces_and_hyphens(code):
    assert check_code(AccessCodeFactory(code="KM4T7QW2"), code=code) == "valid"


@pytest.mark.parametrize("overrides", [{"code": "ZZZZ0000"}, {"code": "X"}, {"country": "AT"}])
def test_unknown_code_or_other_country_is_invalid(overrides):
    assert check_code(AccessCodeFactory(), **overrides) == "invalid"


@pytest.mark.parametrize("fields", [{"active": False}, {"max_uses": 2, "uses": 2}])
def test_deactivated_or_exhausted_code_is_invalid(fields):
    assert check_code(AccessCodeFactory(**fields)) == "invalid"


@pytest.mark.parametrize(("day_offset", "expected_status"), [(0, "valid"), (-1, "expired")])
def test_code_expires_after_its_last_day(day_offset, expected_status):
    access_code = AccessCodeFactory(valid_until=timezone.localdate() + timedelta(days=day_offset))

    assert check_code(access_code) == expected_status


def test_reservation_blocks_another_user():
    access_code = AccessCodeFactory(max_uses=1)
    check_code(access_code)

    assert check_code(access_code) == "invalid"


def test_reservation_does_not_block_its_owner():
    access_code = AccessCodeFactory(max_uses=1)
    check_code(access_code, reservation_id=RESERVATION_ID)

    assert check_code(access_code, reservation_id=RESERVATION_ID) == "valid"


def test_consumed_reservation_does_not_block_its_owner():
    access_code = AccessCodeFactory(max_uses=1)
    post_sign_up(access_code, reservation_id=RESERVATION_ID)

    assert check_code(access_code, reservation_id=RESERVATION_ID) == "valid"


def test_reservation_expires_after_an_hour(time_machine):
    access_code = AccessCodeFactory(max_uses=1)
    check_code(access_code)

    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert check_code(access_code) == "valid"


def test_checking_another_code_releases_the_first():
    first_code, second_code = AccessCodeFactory.create_batch(2, max_uses=1)
    check_code(first_code, reservation_id=RESERVATION_ID)

    check_code(second_code, reservation_id=RESERVATION_ID)

    assert check_code(first_code) == "valid"


def test_cleanup_job_deletes_only_expired_reservations(time_machine):
    check_code(AccessCodeFactory())
    time_machine.move_to(timezone.now() + timedelta(minutes=61))
    check_code(AccessCodeFactory(), reservation_id=RESERVATION_ID)

    delete_expired_records()

    assert CodeReservation.objects.get().id == RESERVATION_ID


def test_database_rejects_more_uses_than_max_uses():
    with pytest.raises(IntegrityError):
        AccessCodeFactory(max_uses=1, uses=2)
