from django.db.models import QuerySet
from django.utils.decorators import method_decorator
from django.views.decorators.http import conditional_page
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView

from accounts.authentication import get_authenticated_user
from content.models import FaqItem, Gem, Video
from content.serializers import FaqItemSerializer, GemSerializer, VideoSerializer
from content.translations import ItemT, parse_locale, select_translations

CONTENT_PARAMETERS = [
    OpenApiParameter(
        "locale", description="Language tag, such as de or de-AT. English is the fallback."
    ),
    OpenApiParameter(
        "If-None-Match",
        location=OpenApiParameter.HEADER,
        description="ETag of the cached list. The response is 304 if the list is unchanged.",
    ),
    OpenApiParameter("ETag", location=OpenApiParameter.HEADER, response=[200, 304]),
]


@method_decorator(conditional_page, name="dispatch")
class ContentListView(ListAPIView[ItemT]):
    """A list in the requested locale. Its ETag is a hash of the response body."""

    def get_queryset(self) -> QuerySet[ItemT]:
        locale = parse_locale(self.request.query_params.get("locale", ""))
        return select_translations(super().get_queryset(), locale)


@extend_schema_view(
    get=extend_schema(
        operation_id="listFaqItems",
        parameters=CONTENT_PARAMETERS,
        responses={200: FaqItemSerializer(many=True), 304: None},
    )
)
class FaqListView(ContentListView[FaqItem]):
    """List the FAQ in display order."""

    queryset = FaqItem.objects.all()
    serializer_class = FaqItemSerializer


@extend_schema_view(
    get=extend_schema(
        operation_id="listGems",
        parameters=CONTENT_PARAMETERS,
        responses={200: GemSerializer(many=True), 304: None},
    )
)
class GemListView(ContentListView[Gem]):
    """List the Gems for the user's country by `publish_day`, future ones included."""

    queryset = Gem.objects.all()
    serializer_class = GemSerializer

    def get_queryset(self) -> QuerySet[Gem]:
        country = get_authenticated_user(self.request).profile.country
        return super().get_queryset().filter(country__in=("", country))


@extend_schema_view(
    get=extend_schema(
        operation_id="listVideos",
        parameters=CONTENT_PARAMETERS,
        responses={200: VideoSerializer(many=True), 304: None},
    )
)
class VideoListView(ContentListView[Video]):
    """List the videos in display order. Their URLs need no token and support byte ranges."""

    queryset = Video.objects.all()
    serializer_class = VideoSerializer
