import pytest

from predictions.forecast import WindowObservation, classify_profile, compute_forecast

# Computed by a separate prototype of the same method.
REFERENCE_CASES = [
    {
        "device_type": "supported_a",
        "counts": [10, 2, 0],
        "monthly": [0, 0, 0, 0, 0, 0],
        "monthly_lower_bounds": [0, 0, 0, 0, 0, 0],
        "monthly_upper_bounds": [3, 4, 4, 4, 5, 5],
        "profile": "P1_mostly_absent",
    },
    {
        "device_type": "supported_a",
        "counts": [17, 11, 9],
        "monthly": [7, 7, 6, 5, 5, 4],
        "monthly_lower_bounds": [2, 0, 0, 0, 0, 0],
        "monthly_upper_bounds": [13, 12, 11, 11, 11, 11],
        "profile": "P2_decreasing",
    },
    {
        "device_type": "supported_b",
        "counts": [25, 12, 4],
        "monthly": [6, 5, 5, 5, 4, 4],
        "monthly_lower_bounds": [2, 0, 0, 0, 0, 0],
        "monthly_upper_bounds": [11, 11, 10, 10, 10, 10],
        "profile": "P2_decreasing",
    },
    {
        "device_type": "supported_c",
        "counts": [25, 25, 25],
        "monthly": [18, 16, 15, 13, 12, 11],
        "monthly_lower_bounds": [13, 10, 9, 7, 6, 5],
        "monthly_upper_bounds": [24, 22, 20, 19, 18, 18],
        "profile": "P3_irregular_persistent",
    },
]


def build_full_windows(counts):
    return [WindowObservation(count, recorded_day_count=30) for count in counts]


@pytest.mark.parametrize("case", REFERENCE_CASES)
@pytest.mark.parametrize("field", ["monthly", "monthly_lower_bounds", "monthly_upper_bounds"])
def test_matches_reference_counts_within_one_day(case, field):
    forecast = compute_forecast(case["device_type"], build_full_windows(case["counts"]))

    assert getattr(forecast, field) == pytest.approx(case[field], abs=1)


@pytest.mark.parametrize("case", REFERENCE_CASES)
def test_matches_reference_profile(case):
    forecast = compute_forecast(case["device_type"], build_full_windows(case["counts"]))

    assert forecast.profile == case["profile"]


def test_treats_missing_days_as_unknown():
    complete_diary = build_full_windows([17, 11, 9])
    incomplete_diary = [*complete_diary[:2], WindowObservation(9, recorded_day_count=20)]

    complete_forecast = compute_forecast("supported_a", complete_diary)
    incomplete_forecast = compute_forecast("supported_a", incomplete_diary)

    assert sum(incomplete_forecast.monthly) > sum(complete_forecast.monthly)


@pytest.mark.parametrize(
    ("monthly", "expected_profile"),
    [
        ([1, 1, 1, 1, 1, 1], "P1_mostly_absent"),
        ([2, 1, 1, 1, 1, 1], "P2_decreasing"),
        ([30, 30, 30, 8, 8, 7], "P2_decreasing"),
        ([0, 0, 0, 8, 8, 8], "P3_irregular_persistent"),
    ],
)
def test_classifies_counts_at_the_profile_thresholds(monthly, expected_profile):
    assert classify_profile(monthly) == expected_profile


def test_rejects_unsupported_device_type():
    with pytest.raises(ValueError, match=r"device_type must be one of .* received 'other'"):
        compute_forecast("other", build_full_windows([10, 5, 5]))


@pytest.mark.parametrize("window_count", [2, 4])
def test_rejects_wrong_number_of_windows(window_count):
    with pytest.raises(ValueError, match="observations must hold 3 windows"):
        compute_forecast("supported_a", build_full_windows([5] * window_count))


@pytest.mark.parametrize("recorded_day_count", [0, 31])
def test_rejects_recorded_day_count_outside_the_window(recorded_day_count):
    with pytest.raises(ValueError, match="recorded_day_count must be between 1 and 30"):
        WindowObservation(0, recorded_day_count)


@pytest.mark.parametrize("count", [-1, 21])
def test_rejects_count_outside_the_recorded_days(count):
    with pytest.raises(ValueError, match="bleeding_spotting_day_count must be between 0 and 20"):
        WindowObservation(count, recorded_day_count=20)
