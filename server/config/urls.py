from django.contrib import admin
from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("content.urls")),
    path("", include("diary.urls")),
    path("", include("predictions.urls")),
    path("", include("privacy.urls")),
    path("", include("study.urls")),
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
