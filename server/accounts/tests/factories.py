import uuid
from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password
from rest_framework.test import APIClient

from accounts.models import AccessCode, User, UserProfile
from accounts.sessions import start_session

PASSWORD = "low tide at noon"


class AccessCodeFactory(DjangoModelFactory):
    class Meta:
        model = AccessCode

    code = factory.Sequence(lambda index: f"T{index:07d}")
    country = "DE"
    valid_until = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))


class UserProfileFactory(DjangoModelFactory):
    class Meta:
        model = UserProfile

    country = "DE"
    access_code = factory.SubFactory(AccessCodeFactory, uses=1)
    reservation_id = factory.LazyFunction(uuid.uuid4)
    terms_version = "1"


class UserFactory(DjangoModelFactory):
    """An app user. Profile fields take a prefix: `UserFactory(profile__country="AT")`."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"user{index}@example.org")
    password = Password(PASSWORD)
    profile = factory.RelatedFactory(UserProfileFactory, factory_related_name="user")


def create_bearer_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_authenticated_client(user):
    return create_bearer_client(start_session(user=user).access)
