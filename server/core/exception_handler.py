import logging
from http import HTTPStatus
from typing import Any

import kombu.exceptions
import redis
from django.db import OperationalError
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from core.errors import ErrorCode, ServiceError, build_error_body

logger = logging.getLogger(__name__)

BACKEND_UNAVAILABLE_ERRORS = (
    OperationalError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.THROTTLED,
}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Convert `error` to the API's error format, or return None for an unexpected error."""
    if isinstance(error, ServiceError):
        return Response(build_error_body(error.code, str(error)), status=error.status)

    if isinstance(error, ValidationError):
        fields = flatten_error_codes(as_serializer_error(error))
        message = f"Invalid fields: {', '.join(fields)}."
        body = build_error_body(ErrorCode.VALIDATION_ERROR, message, fields)
        return Response(body, status=HTTPStatus.BAD_REQUEST)

    if isinstance(error, BACKEND_UNAVAILABLE_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
        body = build_error_body(ErrorCode.SERVICE_UNAVAILABLE, "A backend service is unavailable.")
        return Response(body, status=HTTPStatus.SERVICE_UNAVAILABLE)

    response = exception_handler(error, context)
    if response is not None:
        code = ERROR_CODE_BY_STATUS.get(response.status_code, ErrorCode.MALFORMED_REQUEST)
        response.data = build_error_body(code, str(response.data["detail"]))
    return response


def flatten_error_codes(detail: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Map each dotted field path in `detail`, such as `entries.3.date`, to its error codes."""
    if isinstance(detail, list) and detail and isinstance(detail[0], str):
        return {".".join(path): [error.code for error in detail]}

    fields: dict[str, list[str]] = {}
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        fields |= flatten_error_codes(child, (*path, str(key)))
    return fields
