import numpy as np
import pytest

from predictions.marginals import WindowMarginal

UNIFORM_MARGINAL = WindowMarginal(zero_probability=0, alpha=1, beta=1)


@pytest.mark.parametrize("zero_probability", [0, 0.1, 0.3])
def test_marginal_has_the_requested_moments(zero_probability):
    marginal = WindowMarginal.from_moments(
        mean=6, standard_deviation=5, zero_probability=zero_probability
    )

    counts = np.arange(31)
    mean = marginal.compute_probabilities() @ counts
    variance = marginal.compute_probabilities() @ (counts - mean) ** 2

    assert (mean, variance) == pytest.approx((6, 25))


@pytest.mark.parametrize("standard_deviation", [1, 20])
def test_rejects_moments_that_no_beta_binomial_has(standard_deviation):
    with pytest.raises(ValueError, match=f"standard_deviation={standard_deviation}"):
        WindowMarginal.from_moments(
            mean=6, standard_deviation=standard_deviation, zero_probability=0
        )


def test_central_count_of_a_symmetric_marginal_has_score_zero():
    assert UNIFORM_MARGINAL.compute_normal_score(10, day_count=20) == pytest.approx(0, abs=1e-9)


def test_quantiles_span_the_window():
    assert UNIFORM_MARGINAL.compute_quantiles([0, 0.5, 1]) == [0, 15, 30]
