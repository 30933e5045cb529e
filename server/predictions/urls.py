from django.urls import path

from predictions.consumers import PredictionStatusConsumer
from predictions.views import CurrentPredictionView, PredictionCreateView

urlpatterns = [
    path("predictions", PredictionCreateView.as_view()),
    path("predictions/current", CurrentPredictionView.as_view()),
]

websocket_urlpatterns = [path("ws/predictions", PredictionStatusConsumer.as_asgi())]
