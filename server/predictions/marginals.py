"""The distribution of one window's bleeding-or-spotting day count."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy import stats

from predictions.windows import WINDOW_LENGTH_DAYS


@dataclass(frozen=True)
class WindowMarginal:
    """A zero-inflated beta-binomial distribution."""

    zero_probability: float
    alpha: float
    beta: float

    @classmethod
    def from_moments(
        cls, *, mean: float, standard_deviation: float, zero_probability: float
    ) -> "WindowMarginal":
        """Solve `alpha` and `beta` so that a full window's count has the given moments."""
        component_mean = mean / (1 - zero_probability)
        component_second_moment = (standard_deviation**2 + mean**2) / (1 - zero_probability)
        component_variance = component_second_moment - component_mean**2
        daily_probability = component_mean / WINDOW_LENGTH_DAYS
        dispersion = component_variance / (component_mean * (1 - daily_probability))
        if not (0 < daily_probability < 1 and 1 < dispersion < WINDOW_LENGTH_DAYS):
            raise ValueError(
                f"no zero-inflated beta-binomial has {mean=}, {standard_deviation=} "
                f"and {zero_probability=}"
            )
        concentration = (WINDOW_LENGTH_DAYS - dispersion) / (dispersion - 1)
        return cls(
            zero_probability=zero_probability,
            alpha=concentration * daily_probability,
            beta=concentration * (1 - daily_probability),
        )

    def compute_probabilities(self, day_count: int = WINDOW_LENGTH_DAYS) -> NDArray[np.float64]:
        """Return the probability of each count from 0 to `day_count`."""
        counts = np.arange(day_count + 1)
        probabilities: NDArray[np.float64] = (1 - self.zero_probability) * stats.betabinom.pmf(
            counts, day_count, self.alpha, self.beta
        )
        probabilities[0] += self.zero_probability
        return probabilities

    def compute_normal_score(self, count: int, day_count: int) -> float:
        """Return the normal score at the mid-point of the probability mass of `count`."""
        probabilities = self.compute_probabilities(day_count)
        return float(stats.norm.ppf(probabilities[:count].sum() + probabilities[count] / 2))

    def compute_quantiles(self, levels: ArrayLike) -> list[int]:
        """Return, per level, the smallest full-window count whose CDF reaches that level."""
        # Omitting the last CDF value, which rounding can leave below 1, bounds the count at 30.
        cumulative_probabilities = np.cumsum(self.compute_probabilities())[:-1]
        counts = np.searchsorted(cumulative_probabilities, np.asarray(levels))
        return [int(count) for count in counts]
