import re
import secrets
from datetime import date, timedelta
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import ACCESS_CODE_LENGTH, AccessCode, CodeReservation, UserProfile

RESERVATION_LIFETIME = timedelta(hours=1)

# Generated codes omit look-alike characters: 0 O Q D, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V.
CODE_LETTERS = "ACEFHJKMNPRTWXY"
CODE_ALPHABET = CODE_LETTERS + "3479"


class CodeStatus(models.TextChoices):
    VALID = "valid"
    INVALID = "invalid"
    EXPIRED = "expired"


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


@transaction.atomic
def check_code(*, code: str, country: str, reservation_id: UUID) -> CodeStatus:
    """Return the status of `code`, and reserve one use for `reservation_id` if one is free."""
    access_code = lock_access_code(code=code, country=country)
    if access_code is None:
        return CodeStatus.INVALID
    if UserProfile.objects.filter(reservation_id=reservation_id, access_code=access_code).exists():
        # The sign-up succeeded but its response was lost; the app must be able to repeat it.
        return CodeStatus.VALID

    status = get_code_status(access_code=access_code, reservation_id=reservation_id)
    if status == CodeStatus.VALID:
        expires_at = timezone.now() + RESERVATION_LIFETIME
        CodeReservation.objects.update_or_create(
            id=reservation_id, defaults={"access_code": access_code, "expires_at": expires_at}
        )
    return status


def lock_access_code(*, code: str, country: str) -> AccessCode | None:
    """Find a code and lock its row, which serialises the checks and sign-ups that use it."""
    access_codes = AccessCode.objects.select_for_update()
    return access_codes.filter(code=normalize_code(code), country=country).first()


def get_code_status(*, access_code: AccessCode, reservation_id: UUID) -> CodeStatus:
    """Return whether a use is free. Only reservations other than `reservation_id` count."""
    if not access_code.active:
        return CodeStatus.INVALID
    if access_code.valid_until < timezone.localdate():
        return CodeStatus.EXPIRED
    other_reservations = access_code.reservations.exclude(id=reservation_id)
    reserved_use_count = other_reservations.filter(expires_at__gt=timezone.now()).count()
    if access_code.uses + reserved_use_count >= access_code.max_uses:
        return CodeStatus.INVALID
    return CodeStatus.VALID


def consume_use(*, access_code: AccessCode, reservation_id: UUID) -> None:
    """Count one use of `access_code`, which the caller has locked."""
    access_code.uses += 1
    access_code.save(update_fields=["uses"])
    CodeReservation.objects.filter(id=reservation_id).delete()


def delete_expired_reservations() -> None:
    CodeReservation.objects.filter(expires_at__lte=timezone.now()).delete()


def generate_access_codes(
    *, code_count: int, country: str, valid_until: date, max_uses: int
) -> list[AccessCode]:
    codes: set[str] = set()
    while missing_count := code_count - len(codes):
        codes |= {generate_code() for _ in range(missing_count)}
        codes -= set(AccessCode.objects.filter(code__in=codes).values_list("code", flat=True))
    return AccessCode.objects.bulk_create(
        AccessCode(code=code, country=country, valid_until=valid_until, max_uses=max_uses)
        for code in sorted(codes)
    )


def generate_code() -> str:
    # The leading letter keeps spreadsheets from reading a code such as 3479E347 as a number.
    return secrets.choice(CODE_LETTERS) + get_random_string(ACCESS_CODE_LENGTH - 1, CODE_ALPHABET)
