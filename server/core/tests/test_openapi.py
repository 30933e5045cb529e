import pytest
import schemathesis
import yaml
from django.conf import settings
from django.core.cache import cache
from django.core.management import call_command
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sessions import start_session
from privacy.tests.helpers import share_all_data

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"
DOCUMENT = yaml.safe_load(OPENAPI_PATH.read_bytes())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))
schema.app = get_wsgi_application()


@pytest.fixture
def access_token(user, user_client, placement_date):
    """The token of a user with every consent, so that requests reach the services."""
    share_all_data(user_client, placement_date)
    return start_session(user=user).access


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis_settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_responses_conform_to_the_openapi_file(case, access_token):
    cache.clear()

    case.call_and_validate(headers={"Authorization": f"Bearer {access_token}"}, checks=CHECKS)


def test_openapi_file_is_current(capsys):
    call_command("spectacular", validate=True, fail_on_warn=True)

    assert yaml.safe_load(capsys.readouterr().out) == DOCUMENT


def test_only_public_routes_respond_without_a_token(api_client):
    public_paths = {
        path
        for path, operations in DOCUMENT["paths"].items()
        for method in operations
        if api_client.generic(method, path).status_code != 401
    }

    assert public_paths == {
        "/auth/refresh",
        "/auth/reset",
        "/auth/signin",
        "/auth/signout",
        "/auth/signup",
        "/codes/check",
        "/deletion",
        "/health",
    }
