"""The 30-day windows of the model. Window indices are zero-based; the placement date is day 1."""

WINDOW_LENGTH_DAYS = 30
OBSERVED_WINDOW_INDICES = range(3)
FORECAST_WINDOW_INDICES = range(3, 9)


def get_window_index(day_number: int) -> int:
    return (day_number - 1) // WINDOW_LENGTH_DAYS
