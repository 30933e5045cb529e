"""Settings shared by every environment. `.env.example` lists the variables."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

# Allows subscripting generic Django classes, such as `ModelAdmin[User]`, at runtime.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
REDIS_URL = env.str("REDIS_URL")
# In seconds. Without them, an unresponsive Redis server blocks each request that uses it.
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 3}

INSTALLED_APPS = [
    # `core` precedes the admin so that its templates take priority.
    "core",
    "config.console.ConsoleConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "servestatic",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "content",
    "diary",
    "predictions",
    "privacy",
    "study",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "servestatic.middleware.ServeStaticMiddleware",
    "core.middleware.NoStoreByDefaultMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("de", "Deutsch")]
TIME_ZONE = "UTC"

# Storage

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": 10,
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    },
}

STATIC_URL = "/static/"
MEDIA_URL = "/media/"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "media")))

API_MAX_BODY_BYTES = 64 * 1024
CONSOLE_MAX_BODY_BYTES = 256 * 1024 * 1024

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
PASSWORD_MIN_LENGTH = 10
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": PASSWORD_MIN_LENGTH},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
PASSWORD_RESET_TIMEOUT = 60 * 60
SESSION_COOKIE_AGE = 12 * 60 * 60

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Exceeds 400 days, so that an app opened only for a yearly check-up stays signed in.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=420),
}

# Email

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.schema.ErrorAwareSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "DEFAULT_THROTTLE_RATES": {
        "code_check": env.str("THROTTLE_RATE_CODE_CHECK", default="30/hour"),
        "sign_up": env.str("THROTTLE_RATE_SIGN_UP", default="30/hour"),
        "sign_in": env.str("THROTTLE_RATE_SIGN_IN", default="30/hour"),
        "password_reset": env.str("THROTTLE_RATE_PASSWORD_RESET", default="10/hour"),
    },
    # Uvicorn resolves the client address from trusted proxies (FORWARDED_ALLOW_IPS), so the
    # throttles must not read X-Forwarded-For themselves.
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Ebba API",
    "VERSION": "1.0.0",
    "ENUM_SUFFIX": "",
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "CodeStatus": "accounts.access_codes.CodeStatus",
        "ConsentKind": "privacy.models.ConsentKind",
        "Country": "core.choices.Country",
        "DeviceType": "core.choices.DeviceType",
        "ErrorCode": "core.errors.ErrorCode",
        "FaqCategory": "content.models.FaqCategory",
        "Level": "diary.models.Level",
        "PredictionProfile": "predictions.models.PredictionProfile",
        "PredictionStatus": "predictions.models.PredictionStatus",
        "StudyState": "study.models.StudyState",
        "UploadPurpose": "diary.serializers.UPLOAD_PURPOSES",
    },
}

# Background jobs and live updates

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = REDIS_TIMEOUTS
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False
# Only workers read this setting, so they load NumPy and SciPy at start-up and the API never does.
CELERY_IMPORTS = ["predictions.forecast"]
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": schedule}
    for task, schedule in [
        ("predictions.tasks.fail_timed_out_predictions", crontab(minute="*/5")),
        ("accounts.tasks.delete_expired_records", crontab(minute=0)),
        ("study.tasks.complete_finished_participations", crontab(hour=0, minute=10)),
        ("privacy.tasks.process_deletion_requests", crontab(hour=3, minute=0)),
    ]
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        # Under load, RedisChannelLayer can miss a cancellation and leak a closed socket's consumer.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}]},
    },
}

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        "uvicorn": {"handlers": [], "propagate": True},
        # Below WARNING, these two log client addresses.
        "uvicorn.access": {"handlers": [], "level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
