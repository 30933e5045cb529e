from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from core.api import validate_body
from core.errors import ConsentRequiredError, NotEligibleError, StudyClosedError
from core.schema import describe_errors
from diary.serializers import PlacementSerializer
from study.services import join_study, withdraw_from_study


class StudyJoinView(APIView):
    @extend_schema(
        operation_id="joinStudy",
        request=PlacementSerializer,
        responses={
            204: None,
            **describe_errors(ConsentRequiredError, NotEligibleError, StudyClosedError),
        },
    )
    def post(self, request: Request) -> Response:
        """Joins the study. Requires the study consent, a supported device and day 90-270."""
        body = validate_body(request, PlacementSerializer)
        join_study(user=get_authenticated_user(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class StudyWithdrawView(APIView):
    @extend_schema(operation_id="withdrawFromStudy", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Ends the participation. Equivalent to withdrawing the study consent."""
        withdraw_from_study(user=get_authenticated_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)
