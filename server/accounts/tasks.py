from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore

from accounts.access_codes import delete_expired_reservations
from accounts.models import User
from accounts.password_reset import send_reset_link
from accounts.sessions import delete_expired_sessions


# SMTP and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=5)
def send_password_reset_email(*, user_id: str, base_url: str, language: str) -> None:
    user = User.objects.filter(id=user_id, is_active=True).first()
    if user is not None:
        send_reset_link(user=user, base_url=base_url, language=language)


@shared_task
def delete_expired_records() -> None:
    delete_expired_reservations()
    delete_expired_sessions()
    SessionStore.clear_expired()
