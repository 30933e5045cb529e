"""Local development. The environment takes priority over `.env`, and `.env` over the defaults."""

import os
from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
os.environ.setdefault("SECRET_KEY", "insecure-key-for-local-development-only")
os.environ.setdefault("DATABASE_URL", "postgres://postgres:postgres@localhost:5432/ebba")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Ebba <ebba@localhost>")
# Every request comes from one address, and each switch of the sample user is a sign-in.
for scope in ["CODE_CHECK", "SIGN_UP", "SIGN_IN", "PASSWORD_RESET"]:
    os.environ.setdefault(f"THROTTLE_RATE_{scope}", "1000/minute")

from config.settings.base import *

DEBUG = True
# Emulators and phones reach the development machine under addresses that vary.
ALLOWED_HOSTS = ["*"]
