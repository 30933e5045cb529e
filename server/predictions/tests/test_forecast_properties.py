from dataclasses import replace

import numpy as np
from hypothesis import assume, given
from hypothesis import strategies as st

from predictions.forecast import WindowObservation, compute_forecast
from predictions.published_figures import DOSE_MG_BY_DEVICE_TYPE


@st.composite
def generate_observation(draw):
    recorded_day_count = draw(st.integers(1, 30))
    return WindowObservation(draw(st.integers(0, recorded_day_count)), recorded_day_count)


device_types = st.sampled_from(list(DOSE_MG_BY_DEVICE_TYPE))
diaries = st.lists(generate_observation(), min_size=3, max_size=3)
window_indices = st.integers(0, 2)


def compute_quantile_rows(device_type, diary):
    forecast = compute_forecast(device_type, diary)
    return np.array(
        [forecast.monthly_lower_bounds, forecast.monthly, forecast.monthly_upper_bounds]
    )


def replace_window(diary, index, **changes):
    return [*diary[:index], replace(diary[index], **changes), *diary[index + 1 :]]


@given(device_types, diaries)
def test_quantiles_are_ordered_and_fit_the_window(device_type, diary):
    for lower_bound, median, upper_bound in compute_quantile_rows(device_type, diary).T:
        assert 0 <= lower_bound <= median <= upper_bound <= 30


@given(device_types, diaries, window_indices)
def test_additional_bleeding_day_never_lowers_the_forecast(device_type, diary, index):
    window = diary[index]
    assume(window.bleeding_spotting_day_count < window.recorded_day_count)
    changed_diary = replace_window(
        diary, index, bleeding_spotting_day_count=window.bleeding_spotting_day_count + 1
    )

    changed_rows = compute_quantile_rows(device_type, changed_diary)

    assert np.all(changed_rows >= compute_quantile_rows(device_type, diary))


@given(device_types, diaries, window_indices)
def test_missing_day_never_gives_a_lower_forecast_than_a_none_day(device_type, diary, index):
    window = diary[index]
    assume(window.recorded_day_count > max(window.bleeding_spotting_day_count, 1))
    changed_diary = replace_window(diary, index, recorded_day_count=window.recorded_day_count - 1)

    changed_rows = compute_quantile_rows(device_type, changed_diary)

    assert np.all(changed_rows >= compute_quantile_rows(device_type, diary))
