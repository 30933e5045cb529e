from datetime import date

from accounts.models import UserProfile
from core.choices import DeviceType
from core.errors import NotEligibleError
from predictions.models import Prediction


def store_placement(*, profile: UserProfile, placement_date: date, device_type: str) -> None:
    """Store a placement on the locked `profile`, deleting the data of any other placement."""
    if device_type == DeviceType.OTHER:
        raise NotEligibleError("device_type must be a supported device.")
    if profile.has_placement(placement_date, device_type):
        return
    profile.user.diary_entries.all().delete()
    Prediction.objects.filter(user=profile.user).delete()
    profile.placement_date = placement_date
    profile.device_type = device_type
    profile.save(update_fields=["placement_date", "device_type"])
