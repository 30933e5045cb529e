from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_authenticated_user
from core.api import validate_body
from core.errors import ConsentRequiredError, NotEligibleError, NotParticipatingError
from core.schema import describe_errors
from diary.serializers import DiaryUploadRequestSerializer
from diary.services import replace_prediction_days, sync_study_days
from privacy.models import ConsentKind


class DiaryUploadView(APIView):
    @extend_schema(
        operation_id="uploadDiary",
        request=DiaryUploadRequestSerializer,
        responses={
            204: None,
            **describe_errors(ConsentRequiredError, NotEligibleError, NotParticipatingError),
        },
    )
    def post(self, request: Request) -> Response:
        """Stores diary days under the consent that `purpose` names.

        `prediction` replaces days 1-90. `study` upserts and deletes days 90-270.
        """
        user = get_authenticated_user(request)
        body = validate_body(request, DiaryUploadRequestSerializer)
        purpose = body.pop("purpose")
        deleted_dates = body.pop("deleted_dates")
        if purpose == ConsentKind.PREDICTION:
            replace_prediction_days(user=user, **body)
        else:
            sync_study_days(user=user, deleted_dates=deleted_dates, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
