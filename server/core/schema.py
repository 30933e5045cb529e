from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse, inline_serializer
from rest_framework import serializers

from core.errors import ErrorCode, ServiceError

# Declared inline because `fields` is a reserved attribute on a Serializer class.
ERROR_SERIALIZER = inline_serializer(
    "ApiError",
    {
        "code": serializers.ChoiceField(ErrorCode.choices),
        "message": serializers.CharField(help_text="For developers; not translated."),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            help_text="Error codes by field path, such as `password` or `entries.3.date`.",
        ),
    },
)


def describe_error_codes(*codes: ErrorCode) -> OpenApiResponse:
    return OpenApiResponse(ERROR_SERIALIZER, description=", ".join(codes))


def describe_errors(*error_classes: type[ServiceError]) -> dict[int, OpenApiResponse]:
    """Return the `responses` entries of a view whose service raises `error_classes`."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for error_class in error_classes:
        codes_by_status.setdefault(error_class.status.value, []).append(error_class.code)
    return {status: describe_error_codes(*codes) for status, codes in codes_by_status.items()}


class ErrorAwareSchema(AutoSchema):
    """Adds the error responses that follow from a view's method, authentication and throttles."""

    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        responses = {
            status: self._get_response_for_code(describe_error_codes(*codes), status)
            for status, codes in self.get_common_error_codes().items()
        }
        responses |= super()._get_response_bodies(direction)
        return dict(sorted(responses.items()))

    def get_common_error_codes(self) -> dict[str, list[ErrorCode]]:
        codes = {"503": [ErrorCode.SERVICE_UNAVAILABLE]}
        if self.method == "POST":
            codes["400"] = [ErrorCode.VALIDATION_ERROR, ErrorCode.MALFORMED_REQUEST]
            codes["413"] = [ErrorCode.PAYLOAD_TOO_LARGE]
            codes["415"] = [ErrorCode.MALFORMED_REQUEST]
        if self.view.authentication_classes:
            codes["401"] = [ErrorCode.NOT_AUTHENTICATED]
        if self.view.throttle_classes:
            codes["429"] = [ErrorCode.THROTTLED]
        return codes
