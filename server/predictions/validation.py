"""Accuracy statistics of forecasts against recorded diaries, accumulated in constant memory."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from predictions.forecast import Forecast, WindowObservation, classify_profile
from predictions.parameters import get_marginals
from predictions.windows import FORECAST_WINDOW_INDICES, WINDOW_LENGTH_DAYS

MIN_RECORDED_DAYS_PER_WINDOW = 27
MIN_COMPLETE_DIARY_COUNT = 30


@dataclass(frozen=True)
class ValidationCase:
    """A stored forecast and the participant's day counts in the six windows of days 91-270."""

    device_type: str
    forecast: Forecast
    last_observation: WindowObservation
    bleeding_spotting_day_counts: Sequence[int]
    recorded_day_counts: Sequence[int]


@dataclass
class ValidationTotals:
    """Errors are sums of absolute errors in days, over the windows of all complete diaries."""

    incomplete_diary_count: int = 0
    complete_diary_count: int = 0
    # Keyed by (predicted profile, recorded profile).
    confusion_matrix: Counter[tuple[str, str]] = field(default_factory=Counter)
    forecast_error: int = 0
    dose_median_error: int = 0
    carry_forward_error: int = 0
    covered_window_count: int = 0

    @property
    def window_count(self) -> int:
        return self.complete_diary_count * len(FORECAST_WINDOW_INDICES)

    def add_complete_case(self, case: ValidationCase) -> None:
        forecast = case.forecast
        actual_counts = [
            _scale_to_full_window(WindowObservation(count, recorded_day_count))
            for count, recorded_day_count in zip(
                case.bleeding_spotting_day_counts, case.recorded_day_counts, strict=True
            )
        ]
        dose_medians = _compute_dose_medians(case.device_type)
        carried_counts = [_scale_to_full_window(case.last_observation)] * len(actual_counts)

        self.complete_diary_count += 1
        self.confusion_matrix[forecast.profile, classify_profile(actual_counts)] += 1
        self.forecast_error += _sum_absolute_errors(forecast.monthly, actual_counts)
        self.dose_median_error += _sum_absolute_errors(dose_medians, actual_counts)
        self.carry_forward_error += _sum_absolute_errors(carried_counts, actual_counts)
        self.covered_window_count += sum(
            forecast.monthly_lower_bounds[index] <= count <= forecast.monthly_upper_bounds[index]
            for index, count in enumerate(actual_counts)
        )


def compute_validation_totals(cases: Iterable[ValidationCase]) -> ValidationTotals:
    totals = ValidationTotals()
    for case in cases:
        if min(case.recorded_day_counts) >= MIN_RECORDED_DAYS_PER_WINDOW:
            totals.add_complete_case(case)
        else:
            totals.incomplete_diary_count += 1
    return totals


def _scale_to_full_window(observation: WindowObservation) -> int:
    """Extrapolate the recorded days to 30, so that a missing day does not count as "none"."""
    scale = WINDOW_LENGTH_DAYS / observation.recorded_day_count
    return round(observation.bleeding_spotting_day_count * scale)


def _compute_dose_medians(device_type: str) -> list[int]:
    marginals = get_marginals(device_type)
    return [marginals[index].compute_quantiles([0.5])[0] for index in FORECAST_WINDOW_INDICES]


def _sum_absolute_errors(predicted_counts: Sequence[int], actual_counts: Sequence[int]) -> int:
    return sum(
        abs(predicted - actual)
        for predicted, actual in zip(predicted_counts, actual_counts, strict=True)
    )
