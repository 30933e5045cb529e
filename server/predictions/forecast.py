"""Forecasts bleeding-or-spotting days for days 91-270 from days 1-90. See docs/prediction.md."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy import stats

from predictions.correlation import build_correlation_matrix
from predictions.parameters import get_marginals, get_parameters
from predictions.windows import (
    FORECAST_WINDOW_INDICES,
    OBSERVED_WINDOW_INDICES,
    WINDOW_LENGTH_DAYS,
)

PROFILE_MOSTLY_ABSENT = "P1_mostly_absent"
PROFILE_DECREASING = "P2_decreasing"
PROFILE_IRREGULAR_PERSISTENT = "P3_irregular_persistent"
PROFILES = (PROFILE_MOSTLY_ABSENT, PROFILE_DECREASING, PROFILE_IRREGULAR_PERSISTENT)

MOSTLY_ABSENT_MAX_DAY_COUNT = 6
PERSISTENT_MIN_LATE_DAY_COUNT = 24
LATE_WINDOW_COUNT = 3

# The lower bound, the median and the upper bound.
QUANTILE_LEVELS = (0.1, 0.5, 0.9)


@dataclass(frozen=True)
class WindowObservation:
    """One window of a diary. Days that are not recorded are unknown, not free of bleeding."""

    bleeding_spotting_day_count: int
    recorded_day_count: int

    def __post_init__(self) -> None:
        if not 1 <= self.recorded_day_count <= WINDOW_LENGTH_DAYS:
            raise ValueError(
                f"recorded_day_count must be between 1 and {WINDOW_LENGTH_DAYS}, "
                f"received {self.recorded_day_count}"
            )
        if not 0 <= self.bleeding_spotting_day_count <= self.recorded_day_count:
            raise ValueError(
                f"bleeding_spotting_day_count must be between 0 and {self.recorded_day_count}, "
                f"received {self.bleeding_spotting_day_count}"
            )


@dataclass(frozen=True)
class Forecast:
    """The median count of each forecast window, with its 10th and 90th percentile."""

    profile: str
    monthly: list[int]
    monthly_lower_bounds: list[int]
    monthly_upper_bounds: list[int]


def get_algorithm_version() -> str:
    return get_parameters().version


def compute_forecast(device_type: str, observations: Sequence[WindowObservation]) -> Forecast:
    """Return the deterministic forecast for `observations`, the three windows of days 1-90."""
    if len(observations) != len(OBSERVED_WINDOW_INDICES):
        raise ValueError(
            f"observations must hold {len(OBSERVED_WINDOW_INDICES)} windows, "
            f"received {len(observations)}"
        )
    marginals = get_marginals(device_type)
    observed_scores = [
        marginals[index].compute_normal_score(
            observation.bleeding_spotting_day_count, observation.recorded_day_count
        )
        for index, observation in enumerate(observations)
    ]
    quantiles_by_window = [
        marginals[index].compute_quantiles(_compute_marginal_levels(index, observed_scores))
        for index in FORECAST_WINDOW_INDICES
    ]
    lower_bounds, medians, upper_bounds = zip(*quantiles_by_window, strict=True)
    return Forecast(
        profile=classify_profile(medians),
        monthly=list(medians),
        monthly_lower_bounds=list(lower_bounds),
        monthly_upper_bounds=list(upper_bounds),
    )


def classify_profile(monthly: Sequence[int]) -> str:
    """Return the profile of the six forecast or recorded window counts of days 91-270."""
    if sum(monthly) <= MOSTLY_ABSENT_MAX_DAY_COUNT:
        return PROFILE_MOSTLY_ABSENT
    if sum(monthly[-LATE_WINDOW_COUNT:]) >= PERSISTENT_MIN_LATE_DAY_COUNT:
        return PROFILE_IRREGULAR_PERSISTENT
    return PROFILE_DECREASING


def _compute_marginal_levels(
    window_index: int, observed_scores: Sequence[float]
) -> NDArray[np.float64]:
    """Convert `QUANTILE_LEVELS`, conditional on `observed_scores`, to levels of the marginal."""
    observed_matrix = build_correlation_matrix(OBSERVED_WINDOW_INDICES, OBSERVED_WINDOW_INDICES)
    correlations = build_correlation_matrix([window_index], OBSERVED_WINDOW_INDICES)[0]
    weights = np.linalg.solve(observed_matrix, correlations)
    latent_quantiles = stats.norm.ppf(
        QUANTILE_LEVELS, loc=weights @ observed_scores, scale=np.sqrt(1 - weights @ correlations)
    )
    return np.asarray(stats.norm.cdf(latent_quantiles))
