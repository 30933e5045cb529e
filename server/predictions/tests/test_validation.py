from predictions.forecast import Forecast, WindowObservation
from predictions.validation import ValidationCase, compute_validation_totals

FULL_WINDOW_OBSERVATION = WindowObservation(9, recorded_day_count=30)


def build_case(counts, recorded_day_counts=(30,) * 6, last_observation=FULL_WINDOW_OBSERVATION):
    """Return a case whose forecast is 5 days, with a range of 2 to 8, in every window."""
    return ValidationCase(
        device_type="supported_a",
        forecast=Forecast("P2_decreasing", [5] * 6, [2] * 6, [8] * 6),
        last_observation=last_observation,
        bleeding_spotting_day_counts=counts,
        recorded_day_counts=recorded_day_counts,
    )


def test_errors_of_opposite_sign_do_not_cancel():
    totals = compute_validation_totals([build_case([8, 2, 5, 5, 5, 5])])

    assert totals.forecast_error == 6


def test_range_covers_its_bounds_and_nothing_beyond():
    totals = compute_validation_totals([build_case([1, 2, 5, 5, 8, 9])])

    assert totals.covered_window_count == 4


def test_confusion_matrix_is_keyed_by_predicted_then_recorded_profile():
    totals = compute_validation_totals([build_case([0] * 6), build_case([9] * 6)])

    assert totals.confusion_matrix == {
        ("P2_decreasing", "P1_mostly_absent"): 1,
        ("P2_decreasing", "P3_irregular_persistent"): 1,
    }


def test_scales_a_window_with_missing_days_to_30_days():
    case = build_case([18, 5, 5, 5, 5, 5], recorded_day_counts=[27, 30, 30, 30, 30, 30])

    assert compute_validation_totals([case]).forecast_error == 20 - 5


def test_skips_a_diary_with_four_missing_days_in_one_window():
    case = build_case([5] * 6, recorded_day_counts=[30, 30, 30, 30, 30, 26])

    totals = compute_validation_totals([case])

    assert (totals.complete_diary_count, totals.incomplete_diary_count) == (0, 1)


def test_carry_forward_baseline_scales_window_3_to_30_days():
    case = build_case([15] * 6, last_observation=WindowObservation(10, recorded_day_count=20))

    assert compute_validation_totals([case]).carry_forward_error == 0
