"""The API's error format, `{code, message, fields}`, and the errors that services raise."""

from http import HTTPStatus
from typing import TypedDict

from django.db import models


class ErrorCode(models.TextChoices):
    VALIDATION_ERROR = "validation_error"
    MALFORMED_REQUEST = "malformed_request"
    NOT_AUTHENTICATED = "not_authenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    CODE_NOT_RECOGNISED = "code_not_recognised"
    EMAIL_TAKEN = "email_taken"
    CONSENT_REQUIRED = "consent_required"
    NOT_ELIGIBLE = "not_eligible"
    STUDY_CLOSED = "study_closed"
    NOT_PARTICIPATING = "not_participating"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ErrorBody(TypedDict):
    code: str
    message: str
    fields: dict[str, list[str]]


def build_error_body(
    code: ErrorCode, message: str, fields: dict[str, list[str]] | None = None
) -> ErrorBody:
    return {"code": code.value, "message": message, "fields": fields or {}}


class ServiceError(Exception):
    """A request that a business rule refuses. The message must contain no personal data."""

    code: ErrorCode
    status: HTTPStatus


class InvalidCredentialsError(ServiceError):
    code = ErrorCode.INVALID_CREDENTIALS
    status = HTTPStatus.UNAUTHORIZED


class InvalidSessionError(ServiceError):
    code = ErrorCode.NOT_AUTHENTICATED
    status = HTTPStatus.UNAUTHORIZED


class CodeNotRecognisedError(ServiceError):
    code = ErrorCode.CODE_NOT_RECOGNISED
    status = HTTPStatus.FORBIDDEN


class EmailTakenError(ServiceError):
    code = ErrorCode.EMAIL_TAKEN
    status = HTTPStatus.CONFLICT


class ConsentRequiredError(ServiceError):
    code = ErrorCode.CONSENT_REQUIRED
    status = HTTPStatus.FORBIDDEN


class NotEligibleError(ServiceError):
    code = ErrorCode.NOT_ELIGIBLE
    status = HTTPStatus.CONFLICT


class StudyClosedError(ServiceError):
    code = ErrorCode.STUDY_CLOSED
    status = HTTPStatus.CONFLICT


class NotParticipatingError(ServiceError):
    code = ErrorCode.NOT_PARTICIPATING
    status = HTTPStatus.CONFLICT
