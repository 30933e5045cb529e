from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

# Assumed, because no source publishes a within-person correlation. See docs/prediction.md.
CORRELATION_SCALE = 0.8
CORRELATION_DECAY_PER_WINDOW = 0.92


def build_correlation_matrix(
    row_window_indices: Sequence[int], column_window_indices: Sequence[int]
) -> NDArray[np.float64]:
    """Return the correlations between the latent normal scores of two sets of windows."""
    distances = np.abs(np.subtract.outer(row_window_indices, column_window_indices))
    return np.where(
        distances == 0, 1.0, CORRELATION_SCALE * CORRELATION_DECAY_PER_WINDOW**distances
    )
