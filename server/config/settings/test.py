"""pytest: PostgreSQL from DATABASE_URL; cache, broker, channel layer and email in memory."""

from config.settings.development import *

DEBUG = False
ALLOWED_HOSTS = ["testserver", "localhost"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# Looks static files up on demand, instead of indexing them for every test client.
SERVESTATIC_AUTOREFRESH = True
SERVESTATIC_USE_FINDERS = True
