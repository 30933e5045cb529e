import uuid

from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD


def check_code(access_code, **overrides):
    body = {"code": access_code.code, "country": "DE", "reservation_id": uuid.uuid4()}
    return APIClient().post("/codes/check", body | overrides).json()["status"]


def post_sign_up(access_code, **overrides):
    body = {
        "email": "livia@example.org",
        "password": PASSWORD,
        "country": "DE",
        "code": access_code.code,
        "reservation_id": uuid.uuid4(),
        "terms_version": "2027-01",
    }
    return APIClient().post("/auth/signup", body | overrides)


def post_sign_in(email, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/signin", body, **request_options)


def post_refresh(refresh_token):
    return APIClient().post("/auth/refresh", {"refresh": refresh_token})
