"""Base class and request validation for API views."""

from typing import Any

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView


class PublicAPIView(APIView):
    """A route without authentication. It ignores the Authorization header, valid or not."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


def validate_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Return the validated body of `request`, or raise ValidationError."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
