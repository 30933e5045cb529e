"""Creates and migrates the development database, and loads content and sample accounts."""

import argparse
import os
import sys
from pathlib import Path

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
CONNECT_TIMEOUT_SECONDS = 3


def set_up_django() -> None:
    sys.path.insert(0, str(SERVER_DIRECTORY))
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.development")
    django.setup()


def require_redis() -> None:
    try:
        redis.from_url(settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis: start it or set REDIS_URL ({error})")


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = connection.get_connection_params()
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL: start it or set DATABASE_URL ({reason})")


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance:
        if should_reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            maintenance.execute(statement.format(sql.Identifier(name)))
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    set_up_django()
    if not settings.DEBUG:
        sys.exit(f"Sample accounts require DEBUG, which {settings.SETTINGS_MODULE} turns off.")

    require_redis()
    create_database(should_reset=arguments.reset)
    call_command("migrate", verbosity=0)
    call_command("load_content", verbosity=0)

    # Models can be imported only after django.setup().
    from sample_data import create_sample_data

    create_sample_data()


if __name__ == "__main__":
    main()
