from datetime import date
from typing import Any

from rest_framework import serializers

from core.choices import DeviceType
from diary.days import STUDY_DAYS, get_day_number, get_latest_local_date
from diary.models import Level
from privacy.consents import COVERED_DAYS_BY_KIND

UPLOAD_PURPOSES = [str(kind) for kind in COVERED_DAYS_BY_KIND]


def validate_not_in_future(value: date) -> None:
    if value > get_latest_local_date():
        raise serializers.ValidationError(
            "value is in the future in every time zone.", "future_date"
        )


class PlacementSerializer(serializers.Serializer[Any]):
    placement_date = serializers.DateField(validators=[validate_not_in_future])
    device_type = serializers.ChoiceField(DeviceType.choices)


class DiaryEntrySerializer(serializers.Serializer[Any]):
    date = serializers.DateField(validators=[validate_not_in_future])
    level = serializers.ChoiceField(Level.choices)


class DiaryUploadRequestSerializer(PlacementSerializer):
    purpose = serializers.ChoiceField(UPLOAD_PURPOSES)
    entries = serializers.ListField(child=DiaryEntrySerializer(), max_length=STUDY_DAYS.last_day)
    deleted_dates = serializers.ListField(
        child=serializers.DateField(), max_length=STUDY_DAYS.last_day
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Require every date to occur once and to lie in the days that `purpose` covers."""
        covered_days = COVERED_DAYS_BY_KIND[attrs["purpose"]]
        dates_by_field = {
            "entries": [entry["date"] for entry in attrs["entries"]],
            "deleted_dates": attrs["deleted_dates"],
        }
        seen_dates: set[date] = set()
        for field, dates in dates_by_field.items():
            for day in dates:
                if get_day_number(attrs["placement_date"], day) not in covered_days:
                    message = f"{field} contains a date outside {covered_days}."
                    raise serializers.ValidationError({field: message}, "date_not_covered")
                if day in seen_dates:
                    message = f"{field} contains a duplicate date."
                    raise serializers.ValidationError({field: message}, "duplicate_date")
                seen_dates.add(day)
        return attrs
