from typing import Any

from rest_framework import serializers

from core.choices import Country, DeviceType
from diary.serializers import DiaryEntrySerializer
from predictions.serializers import PredictionSerializer
from privacy.models import FEEDBACK_MAX_LENGTH, MAX_RATING, MIN_RATING, ConsentKind
from study.models import StudyState


class ConsentFieldsSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ConsentKind.choices)
    granted = serializers.BooleanField()
    text_version = serializers.CharField(max_length=40)


class ConsentRequestSerializer(ConsentFieldsSerializer):
    id = serializers.UUIDField(source="idempotency_key", help_text="Idempotency key.")


class ConsentSerializer(ConsentFieldsSerializer):
    at = serializers.DateTimeField()


class FeedbackFieldsSerializer(serializers.Serializer[Any]):
    rating = serializers.IntegerField(min_value=MIN_RATING, max_value=MAX_RATING)
    text = serializers.CharField(max_length=FEEDBACK_MAX_LENGTH, allow_blank=True)


class FeedbackRequestSerializer(FeedbackFieldsSerializer):
    id = serializers.UUIDField(source="idempotency_key", help_text="Idempotency key.")


class FeedbackSerializer(FeedbackFieldsSerializer):
    at = serializers.DateTimeField()


class StudyStatusSerializer(serializers.Serializer[Any]):
    is_open = serializers.BooleanField(help_text="Whether users in this country can join today.")
    state = serializers.ChoiceField(StudyState.choices, allow_null=True)
    joined_at = serializers.DateTimeField(allow_null=True)


class AccountFieldsSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    country = serializers.ChoiceField(Country.choices, source="user.profile.country")
    created_at = serializers.DateTimeField(source="user.created_at")
    terms_version = serializers.CharField(source="user.profile.terms_version")
    placement_date = serializers.DateField(source="user.profile.placement_date", allow_null=True)
    device_type = serializers.ChoiceField(
        DeviceType.choices, source="user.profile.device_type", allow_null=True
    )


class AccountSerializer(AccountFieldsSerializer):
    consents = ConsentSerializer(many=True, help_text="The latest record of each kind.")
    study = StudyStatusSerializer()
    diary_entry_count = serializers.IntegerField()
    feedback_count = serializers.IntegerField()
    has_prediction = serializers.BooleanField(help_text="Whether a ready prediction exists.")


class SessionRecordSerializer(serializers.Serializer[Any]):
    created_at = serializers.DateTimeField()
    refreshed_at = serializers.DateTimeField()


class PredictionRecordSerializer(PredictionSerializer):
    bleeding_spotting_day_counts = serializers.ListField(child=serializers.IntegerField())
    recorded_day_counts = serializers.ListField(child=serializers.IntegerField())


class StudyParticipationSerializer(serializers.Serializer[Any]):
    pseudonym = serializers.UUIDField()
    state = serializers.ChoiceField(StudyState.choices)
    joined_at = serializers.DateTimeField()


class AccountRecordsSerializer(AccountFieldsSerializer):
    access_code = serializers.CharField(source="user.profile.access_code.code")
    sessions = SessionRecordSerializer(many=True)
    consents = ConsentSerializer(many=True, help_text="Every record, oldest first.")
    diary_entries = DiaryEntrySerializer(many=True)
    prediction = PredictionRecordSerializer(allow_null=True)
    study_participation = StudyParticipationSerializer(allow_null=True)
    feedback = FeedbackSerializer(many=True)
