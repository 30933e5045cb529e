from django.contrib import admin

from core.console import ReadOnlyAdmin
from predictions.models import Prediction


@admin.register(Prediction)
class PredictionAdmin(ReadOnlyAdmin[Prediction]):
    list_display = ("requested_at", "status", "algorithm_version")
    list_filter = ("status", "requested_at")
    ordering = ("-requested_at",)
