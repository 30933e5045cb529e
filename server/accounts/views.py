from http import HTTPStatus

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access_codes import check_code
from accounts.models import User
from accounts.serializers import (
    CodeCheckRequestSerializer,
    CodeCheckSerializer,
    EmailRequestSerializer,
    RefreshTokenRequestSerializer,
    SessionSerializer,
    SignInRequestSerializer,
    SignUpRequestSerializer,
)
from accounts.services import sign_in_user, sign_up_user
from accounts.sessions import refresh_session, revoke_session
from accounts.tasks import send_password_reset_email
from accounts.throttling import EmailThrottle
from core.api import PublicAPIView, validate_body
from core.errors import (
    CodeNotRecognisedError,
    EmailTakenError,
    InvalidCredentialsError,
    InvalidSessionError,
)
from core.schema import describe_errors
from core.throttling import ClientAddressThrottle


class CodeCheckView(PublicAPIView):
    throttle_classes = (ClientAddressThrottle,)
    throttle_scope = "code_check"

    @extend_schema(
        operation_id="checkCode", request=CodeCheckRequestSerializer, responses=CodeCheckSerializer
    )
    def post(self, request: Request) -> Response:
        """Checks an access code. A valid check reserves one use for an hour."""
        status = check_code(**validate_body(request, CodeCheckRequestSerializer))
        return Response(CodeCheckSerializer({"status": status}).data)


class SignUpView(PublicAPIView):
    throttle_classes = (ClientAddressThrottle,)
    throttle_scope = "sign_up"

    @extend_schema(
        operation_id="signUp",
        request=SignUpRequestSerializer,
        responses={
            201: SessionSerializer,
            **describe_errors(CodeNotRecognisedError, EmailTakenError),
        },
    )
    def post(self, request: Request) -> Response:
        """Creates an account. Repeating the request returns another session for it."""
        tokens = sign_up_user(**validate_body(request, SignUpRequestSerializer))
        return Response(SessionSerializer(tokens).data, status=HTTPStatus.CREATED)


class SignInView(PublicAPIView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "sign_in"

    @extend_schema(
        operation_id="signIn",
        request=SignInRequestSerializer,
        responses={200: SessionSerializer, **describe_errors(InvalidCredentialsError)},
    )
    def post(self, request: Request) -> Response:
        """Starts a session."""
        tokens = sign_in_user(**validate_body(request, SignInRequestSerializer))
        return Response(SessionSerializer(tokens).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshSession",
        request=RefreshTokenRequestSerializer,
        responses={200: SessionSerializer, **describe_errors(InvalidSessionError)},
    )
    def post(self, request: Request) -> Response:
        """Returns new tokens. The submitted refresh token stays valid."""
        tokens = refresh_session(**validate_body(request, RefreshTokenRequestSerializer))
        return Response(SessionSerializer(tokens).data)


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="signOut", request=RefreshTokenRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revokes every token of the submitted token's session, and no other session."""
        revoke_session(**validate_body(request, RefreshTokenRequestSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class PasswordResetView(PublicAPIView):
    throttle_classes = (ClientAddressThrottle, EmailThrottle)
    throttle_scope = "password_reset"

    @extend_schema(
        operation_id="requestPasswordReset", request=EmailRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Emails a reset link in the language of Accept-Language, if the account exists."""
        email = validate_body(request, EmailRequestSerializer)["email"]
        user = User.objects.find_app_user(email)
        if user is not None:
            # A worker sends the email, so that SMTP latency and errors reveal no account.
            send_password_reset_email.delay(
                user_id=str(user.id),
                base_url=request.build_absolute_uri("/"),
                language=get_language_from_request(request),
            )
        return Response(status=HTTPStatus.NO_CONTENT)
