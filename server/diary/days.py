"""Day numbers, where the placement date is day 1."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils import timezone

# A phone's calendar date differs from the UTC date by at most one day.
TIME_ZONE_TOLERANCE = timedelta(days=1)


@dataclass(frozen=True)
class DayRange:
    """An inclusive range of day numbers."""

    first_day: int
    last_day: int

    def __str__(self) -> str:
        return f"days {self.first_day}-{self.last_day}"

    def __contains__(self, day_number: int) -> bool:
        return self.first_day <= day_number <= self.last_day

    def includes_today(self, placement_date: date) -> bool:
        """Return whether today can lie in this range on a phone in any time zone."""
        first_date, last_date = self.get_date_range(placement_date)
        return first_date <= get_latest_local_date() and get_earliest_local_date() <= last_date

    def get_date_range(self, placement_date: date) -> tuple[date, date]:
        return (
            placement_date + timedelta(days=self.first_day - 1),
            placement_date + timedelta(days=self.last_day - 1),
        )


PREDICTION_DAYS = DayRange(1, 90)
STUDY_DAYS = DayRange(90, 270)


def get_day_number(placement_date: date, day: date) -> int:
    return (day - placement_date).days + 1


def get_earliest_local_date() -> date:
    """Return a lower bound for today's date on any phone."""
    return timezone.localdate() - TIME_ZONE_TOLERANCE


def get_latest_local_date() -> date:
    """Return an upper bound for today's date on any phone."""
    return timezone.localdate() + TIME_ZONE_TOLERANCE
