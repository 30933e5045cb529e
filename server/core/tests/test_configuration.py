import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command

from config import celery_app

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.org",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "EMAIL_URL": "memorymail://",
    "DEFAULT_FROM_EMAIL": "ebba@example.org",
}


def run_python(*arguments, variables=PRODUCTION_VARIABLES):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=variables,
        capture_output=True,
        text=True,
    )


def test_production_passes_the_deployment_checks():
    options = ["--deploy", "--fail-level=WARNING", "--settings=config.settings.production"]

    result = run_python("manage.py", "check", *options)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", PRODUCTION_VARIABLES)
def test_asgi_entry_point_requires_each_production_variable(missing_name):
    variables = PRODUCTION_VARIABLES.copy()
    del variables[missing_name]

    result = run_python("-c", "import config.asgi", variables=variables)

    assert f"Set the {missing_name} environment variable" in result.stderr


def test_api_process_does_not_import_numpy():
    script = "import sys, config.asgi, config.urls; print('numpy' in sys.modules)"

    assert run_python("-c", script).stdout.strip() == "False"


def test_forecast_module_does_not_import_django():
    script = "import sys, predictions.forecast; print('django' in sys.modules)"

    assert run_python("-c", script).stdout.strip() == "False"


def test_scheduled_tasks_exist():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", dry_run=True)

    assert capsys.readouterr().out.strip() == "No changes detected"
