from django.urls import path

from diary.views import DiaryUploadView

urlpatterns = [path("diary/bulk", DiaryUploadView.as_view())]
