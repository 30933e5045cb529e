from django.urls import path

from accounts import views
from accounts.password_reset import NewPasswordView, PasswordChangedView

urlpatterns = [
    path("codes/check", views.CodeCheckView.as_view()),
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/reset", views.PasswordResetView.as_view()),
    path("auth/reset/done", PasswordChangedView.as_view(), name="password_reset_complete"),
    path("auth/reset/<uidb64>/<token>", NewPasswordView.as_view(), name="password_reset_confirm"),
]
