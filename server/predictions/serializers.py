from rest_framework import serializers

from core.choices import DeviceType
from predictions.models import Prediction, PredictionProfile, PredictionStatus


class PredictionResultSerializer(serializers.Serializer[Prediction]):
    """Bleeding-or-spotting day counts for the six 30-day windows of days 91-270."""

    profile = serializers.ChoiceField(PredictionProfile.choices)
    monthly = serializers.ListField(child=serializers.IntegerField())
    monthly_lower_bounds = serializers.ListField(child=serializers.IntegerField())
    monthly_upper_bounds = serializers.ListField(child=serializers.IntegerField())
    algorithm_version = serializers.CharField()


class PredictionSerializer(serializers.Serializer[Prediction]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(PredictionStatus.choices)
    requested_at = serializers.DateTimeField()
    placement_date = serializers.DateField()
    device_type = serializers.ChoiceField(DeviceType.choices)
    result = PredictionResultSerializer(allow_null=True)
