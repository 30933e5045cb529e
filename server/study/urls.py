from django.urls import path

from study.views import StudyJoinView, StudyWithdrawView

urlpatterns = [
    path("study/join", StudyJoinView.as_view()),
    path("study/withdraw", StudyWithdrawView.as_view()),
]
