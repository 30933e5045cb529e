from django.urls import path

from privacy import views

urlpatterns = [
    path("me", views.AccountView.as_view()),
    path("me/records", views.AccountRecordsView.as_view()),
    path("consents", views.ConsentView.as_view()),
    path("feedback", views.FeedbackView.as_view()),
    path("deletion", views.DeletionView.as_view()),
]
