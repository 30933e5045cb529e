"""The server's part of dev/sample-accounts.json. Nicknames and diaries exist only on the phone."""

import json
from datetime import date
from pathlib import Path

from django.contrib.auth.hashers import make_password
from django.db import transaction

from accounts.models import AccessCode, User, UserProfile
from privacy.models import DeletionRequest
from study.models import StudyWindow

SAMPLE_ACCOUNTS_PATH = Path(__file__).resolve().parents[1] / "sample-accounts.json"


@transaction.atomic
def create_sample_data() -> None:
    """Create whatever is missing, and leave existing records as they are."""
    samples = json.loads(SAMPLE_ACCOUNTS_PATH.read_text(encoding="utf-8"))
    country = samples["accessCode"]["country"]
    password_hash = make_password(samples["password"])

    access_code, _ = AccessCode.objects.get_or_create(
        code=samples["accessCode"]["code"],
        defaults={"country": country, "valid_until": date(2099, 12, 31), "max_uses": 1_000_000},
    )
    StudyWindow.objects.get_or_create(country=country, defaults={"opens_on": date(2020, 1, 1)})
    User.objects.get_or_create(
        email=samples["operatorEmail"],
        defaults={"password": password_hash, "is_staff": True, "is_superuser": True},
    )
    for account in samples["accounts"]:
        create_account(account["id"], account["email"], password_hash, access_code)


def create_account(user_id: str, email: str, password_hash: str, access_code: AccessCode) -> None:
    if User.objects.filter(email=email).exists():
        return
    # A sample account that was deleted in the app starts again without its old records.
    User.objects.filter(id=user_id).delete()
    DeletionRequest.objects.filter(user_id=user_id).delete()
    UserProfile.objects.create(
        user=User.objects.create(id=user_id, email=email, password=password_hash),
        country=access_code.country,
        access_code=access_code,
        reservation_id=user_id,
        terms_version="sample",
    )
