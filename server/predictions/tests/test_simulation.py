"""Checks on users sampled from the fitted model. They test consistency, not real accuracy."""

import numpy as np
import pytest
from scipy import stats

from predictions.correlation import build_correlation_matrix
from predictions.forecast import WindowObservation, compute_forecast
from predictions.parameters import get_marginals
from predictions.validation import ValidationCase, compute_validation_totals


def simulate_counts(device_type, window_indices, user_count):
    """Return one row per window and one column per simulated user."""
    correlation_matrix = build_correlation_matrix(window_indices, window_indices)
    scores = stats.multivariate_normal(cov=correlation_matrix, seed=1).rvs(user_count)
    marginals = get_marginals(device_type)
    return np.array(
        [
            marginals[index].compute_quantiles(levels)
            for index, levels in zip(window_indices, stats.norm.cdf(scores).T, strict=True)
        ]
    )


def build_case(device_type, counts):
    observations = [WindowObservation(count, recorded_day_count=30) for count in counts[:3]]
    return ValidationCase(
        device_type=device_type,
        forecast=compute_forecast(device_type, observations),
        last_observation=observations[-1],
        bleeding_spotting_day_counts=counts[3:],
        recorded_day_counts=[30] * 6,
    )


@pytest.fixture(scope="module")
def simulated_totals():
    counts_by_user = simulate_counts("supported_b", range(9), user_count=300).T.tolist()
    return compute_validation_totals(build_case("supported_b", counts) for counts in counts_by_user)


@pytest.mark.parametrize(
    ("device_type", "window_indices", "published_share"),
    [
        ("supported_a", [3, 4, 5], 0.091),
        ("supported_a", [9, 10, 11], 0.169),
        ("supported_b", [3, 4, 5], 0.05),
        ("supported_b", [9, 10, 11], 0.12),
        ("supported_c", [3, 4, 5], 0.03),
        ("supported_c", [9, 10, 11], 0.06),
    ],
)
def test_simulation_reproduces_published_amenorrhoea(device_type, window_indices, published_share):
    total_counts = simulate_counts(device_type, window_indices, user_count=50_000).sum(axis=0)

    assert np.mean(total_counts == 0) == pytest.approx(published_share, abs=0.007)


def test_range_covers_at_least_80_percent_of_simulated_windows(simulated_totals):
    assert simulated_totals.covered_window_count / simulated_totals.window_count >= 0.8


def test_forecast_has_a_smaller_error_than_both_baselines(simulated_totals):
    baseline_errors = (simulated_totals.dose_median_error, simulated_totals.carry_forward_error)

    assert simulated_totals.forecast_error < min(baseline_errors)
