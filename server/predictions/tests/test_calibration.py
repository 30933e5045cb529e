from dataclasses import astuple

import numpy as np
import pytest
from django.core.management import call_command

from predictions.calibration import fit_marginals
from predictions.forecast import get_algorithm_version
from predictions.marginals import WindowMarginal
from predictions.parameters import get_marginals, get_parameters, read_parameters, write_parameters
from predictions.published_figures import (
    DOSE_MG_BY_DEVICE_TYPE,
    AmenorrhoeaRate,
    read_cycle_summaries,
)


@pytest.fixture(scope="module")
def refitted_parameters(tmp_path_factory):
    output_path = tmp_path_factory.mktemp("fit") / "parameters.json"
    call_command("fit_prediction_model", output=output_path)
    return read_parameters(output_path)


@pytest.mark.parametrize("device_type", DOSE_MG_BY_DEVICE_TYPE)
def test_refit_reproduces_the_committed_parameters(refitted_parameters, device_type):
    refitted_marginals = refitted_parameters.marginals_by_device_type[device_type]

    # The tolerance covers rounding and the integration error, which varies between platforms.
    np.testing.assert_allclose(
        [astuple(marginal) for marginal in refitted_marginals],
        [astuple(marginal) for marginal in get_marginals(device_type)],
        rtol=1e-3,
        atol=2e-4,
    )


@pytest.mark.parametrize(
    ("device_type", "expected"),
    [("supported_a", [0.24, 0.30]), ("supported_b", [0.14, 0.25]), ("supported_c", [0.10, 0.14])],
)
def test_zero_probability_matches_reference_values_at_the_knots(device_type, expected):
    knot_values = [get_marginals(device_type)[index].zero_probability for index in (4, 10)]

    assert knot_values == pytest.approx(expected, abs=0.01)


def test_rejects_amenorrhoea_rate_below_that_of_the_uninflated_model():
    unreachable_rate = AmenorrhoeaRate(first_day=271, last_day=360, probability=0.001)

    with pytest.raises(ValueError, match="no zero_probability reproduces amenorrhoea_rates"):
        fit_marginals(read_cycle_summaries(dose_mg=52), [unreachable_rate])


def test_algorithm_version_identifies_the_committed_parameters(tmp_path):
    committed_marginals = get_parameters().marginals_by_device_type

    version = write_parameters(tmp_path / "parameters.json", committed_marginals)

    assert version == get_algorithm_version()


def test_version_changes_with_the_parameters(tmp_path):
    path = tmp_path / "parameters.json"

    first_version = write_parameters(path, {"supported_a": [WindowMarginal(0, 1, 2)]})
    second_version = write_parameters(path, {"supported_a": [WindowMarginal(0, 1, 2.001)]})

    assert first_version != second_version
