from http import HTTPStatus

from django.core.cache import cache
from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api import PublicAPIView
from core.errors import ErrorCode, build_error_body


class HealthView(PublicAPIView):
    @extend_schema(operation_id="checkHealth", responses={200: None})
    def get(self, request: Request) -> Response:
        """Succeeds when both PostgreSQL and Redis answer."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("health")
        return Response()


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body(ErrorCode.MALFORMED_REQUEST, "The request is malformed.")
    return JsonResponse(body, status=HTTPStatus.BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = build_error_body(ErrorCode.NOT_FOUND, "No resource exists at this path.")
    return JsonResponse(body, status=HTTPStatus.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body(ErrorCode.SERVER_ERROR, "An unexpected error occurred.")
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)
