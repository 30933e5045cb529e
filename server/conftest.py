import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.factories import PASSWORD, UserFactory, create_authenticated_client
from diary.tests.helpers import get_placement_date

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def reset_rate_limits():
    cache.clear()


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(db):
    """A client without credentials."""
    return APIClient()


@pytest.fixture
def user_client(user):
    """A client that sends a bearer token of `user`."""
    return create_authenticated_client(user)


@pytest.fixture
def admin_user(db):
    """The operator behind pytest-django's `admin_client`."""
    return User.objects.create_superuser("operator@example.org", PASSWORD)


@pytest.fixture
def placement_date():
    """A placement date for which today is day 100."""
    return get_placement_date(day_number=100)
