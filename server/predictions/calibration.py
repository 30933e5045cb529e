"""Fits the window marginals to the published trial summaries."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import optimize, stats

from predictions.correlation import build_correlation_matrix
from predictions.marginals import WindowMarginal
from predictions.published_figures import CYCLE_LENGTH_DAYS, AmenorrhoeaRate, CycleSummary
from predictions.windows import (
    OBSERVED_WINDOW_INDICES,
    WINDOW_LENGTH_DAYS,
    get_window_index,
)

CALIBRATED_WINDOW_INDICES = np.arange(12)

# SciPy integrates the multivariate normal CDF by randomised quasi-Monte Carlo. A fixed seed makes
# the residuals a deterministic function of the parameters, as the solver requires.
INTEGRATION_SEED = 0
INTEGRATION_TOLERANCE = 1e-7
FINITE_DIFFERENCE_STEP = 1e-3
MAX_RESIDUAL = 1e-5


def fit_marginals(
    cycles: Sequence[CycleSummary], amenorrhoea_rates: Sequence[AmenorrhoeaRate]
) -> list[WindowMarginal]:
    """Return one marginal per calibrated window, matching `cycles` and `amenorrhoea_rates`.

    `zero_probability` is 0 in the observed windows and piecewise linear afterwards, with one free
    knot in the middle window of each amenorrhoea period.
    """
    means = _interpolate_to_windows(cycles, [cycle.mean for cycle in cycles])
    standard_deviations = _interpolate_to_windows(
        cycles, [cycle.standard_deviation for cycle in cycles]
    )
    knot_indices = [
        get_window_index((rate.first_day + rate.last_day) // 2) for rate in amenorrhoea_rates
    ]

    def build_marginals(knot_values: NDArray[np.float64]) -> list[WindowMarginal]:
        zero_probabilities = np.interp(
            CALIBRATED_WINDOW_INDICES,
            [OBSERVED_WINDOW_INDICES[-1], *knot_indices],
            [0.0, *knot_values],
        )
        return [
            WindowMarginal.from_moments(
                mean=float(means[index]),
                standard_deviation=float(standard_deviations[index]),
                zero_probability=float(zero_probabilities[index]),
            )
            for index in CALIBRATED_WINDOW_INDICES
        ]

    def compute_residuals(knot_values: NDArray[np.float64]) -> list[float]:
        marginals = build_marginals(knot_values)
        return [
            _compute_amenorrhoea_probability(marginals, rate) - rate.probability
            for rate in amenorrhoea_rates
        ]

    solution = optimize.least_squares(
        compute_residuals,
        x0=[rate.probability for rate in amenorrhoea_rates],
        bounds=(0, 1),
        diff_step=FINITE_DIFFERENCE_STEP,
    )
    if np.abs(solution.fun).max() > MAX_RESIDUAL:
        raise ValueError(
            f"no zero_probability reproduces amenorrhoea_rates: residuals are {solution.fun}"
        )
    return build_marginals(solution.x)


def _interpolate_to_windows(
    cycles: Sequence[CycleSummary], cycle_values: Sequence[float]
) -> NDArray[np.float64]:
    """Interpolate `cycle_values` linearly in log(day) and rescale them from 28 to 30 days."""
    window_midpoints = CALIBRATED_WINDOW_INDICES * WINDOW_LENGTH_DAYS + (WINDOW_LENGTH_DAYS + 1) / 2
    cycle_midpoints = [cycle.midpoint_day for cycle in cycles]
    window_values: NDArray[np.float64] = np.interp(
        np.log(window_midpoints), np.log(cycle_midpoints), cycle_values
    )
    return window_values * WINDOW_LENGTH_DAYS / CYCLE_LENGTH_DAYS


def _compute_amenorrhoea_probability(
    marginals: Sequence[WindowMarginal], rate: AmenorrhoeaRate
) -> float:
    """Return the model's probability that every window in the period of `rate` has count 0."""
    indices = range(get_window_index(rate.first_day), get_window_index(rate.last_day) + 1)
    thresholds = stats.norm.ppf([marginals[index].compute_probabilities()[0] for index in indices])
    latent_distribution = stats.multivariate_normal(
        cov=build_correlation_matrix(indices, indices),
        seed=INTEGRATION_SEED,
        abseps=INTEGRATION_TOLERANCE,
    )
    return float(latent_distribution.cdf(thresholds))
