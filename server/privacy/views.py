from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from accounts.serializers import RefreshTokenRequestSerializer
from core.api import PublicAPIView, validate_body
from core.errors import ConsentRequiredError, InvalidSessionError
from core.schema import describe_errors
from privacy.consents import record_consent
from privacy.deletion import request_deletion_with_token
from privacy.feedback import submit_feedback
from privacy.records import get_account_records, get_account_summary
from privacy.serializers import (
    AccountRecordsSerializer,
    AccountSerializer,
    ConsentRequestSerializer,
    FeedbackRequestSerializer,
)


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        """Returns the account with a summary of what the user has shared."""
        summary = get_account_summary(user=get_authenticated_user(request))
        return Response(AccountSerializer(summary).data)


class AccountRecordsView(APIView):
    @extend_schema(operation_id="getAccountRecords", responses=AccountRecordsSerializer)
    def get(self, request: Request) -> Response:
        """Returns every record that the server holds about the user."""
        records = get_account_records(user=get_authenticated_user(request))
        return Response(AccountRecordsSerializer(records).data)


class ConsentView(APIView):
    @extend_schema(
        operation_id="recordConsent", request=ConsentRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Grants or withdraws a consent. A withdrawal deletes what no other consent covers."""
        body = validate_body(request, ConsentRequestSerializer)
        record_consent(user=get_authenticated_user(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class FeedbackView(APIView):
    @extend_schema(
        operation_id="submitFeedback",
        request=FeedbackRequestSerializer,
        responses={204: None, **describe_errors(ConsentRequiredError)},
    )
    def post(self, request: Request) -> Response:
        """Stores a rating and its text. Requires the feedback consent."""
        body = validate_body(request, FeedbackRequestSerializer)
        submit_feedback(user=get_authenticated_user(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class DeletionView(PublicAPIView):
    @extend_schema(
        operation_id="requestDeletion",
        request=RefreshTokenRequestSerializer,
        responses={204: None, **describe_errors(InvalidSessionError)},
    )
    def post(self, request: Request) -> Response:
        """Disables the account and files its deletion. Repeating the request succeeds."""
        request_deletion_with_token(**validate_body(request, RefreshTokenRequestSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)
