from rest_framework.request import Request

from accounts.serializers import EmailRequestSerializer
from core.throttling import ClientAddressThrottle


class EmailThrottle(ClientAddressThrottle):
    """Applies the view's rate per `email` in the body, whichever clients send the requests."""

    def get_ident(self, request: Request) -> str:
        serializer = EmailRequestSerializer(data=request.data)
        if serializer.is_valid():
            return str(serializer.validated_data["email"])
        return f"invalid email from {super().get_ident(request)}"
