from django.urls import path, re_path

from content.media import serve_media
from content.views import FaqListView, GemListView, VideoListView

urlpatterns = [
    path("content/faq", FaqListView.as_view()),
    path("content/gems", GemListView.as_view()),
    path("content/videos", VideoListView.as_view()),
    # This route needs no token, so it matches only the storage names of videos and posters.
    re_path(r"^media/(?P<storage_name>videos/[A-Za-z0-9_-]+\.(?:mp4|jpg))$", serve_media),
]
