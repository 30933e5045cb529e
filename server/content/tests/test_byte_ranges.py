import pytest
from hypothesis import given
from hypothesis import strategies as st

from content.byte_ranges import parse_byte_range


@pytest.mark.parametrize(
    ("range_header", "expected_range"),
    [
        ("bytes=0-0", range(1)),
        ("bytes=0-1", range(2)),
        ("bytes=99-", range(99, 100)),
        ("bytes=90-500", range(90, 100)),
        ("bytes=-10", range(90, 100)),
        ("bytes=-500", range(100)),
        ("Bytes=10-19", range(10, 20)),
    ],
)
def test_parses_a_single_range(range_header, expected_range):
    assert parse_byte_range(range_header, file_size=100) == expected_range


@pytest.mark.parametrize("range_header", ["bytes=100-", "bytes=100-200", "bytes=-0", "bytes=9-3"])
def test_returns_an_empty_range_if_unsatisfiable(range_header):
    assert parse_byte_range(range_header, file_size=100) == range(0)


@pytest.mark.parametrize(
    "range_header", ["", "bytes=-", "bytes=a-b", "items=0-1", "bytes=0-1,5-6", f"bytes={'9' * 21}-"]
)
def test_ignores_an_unsupported_header(range_header):
    assert parse_byte_range(range_header, file_size=100) is None


@given(st.from_regex(r"bytes=[0-9]{0,3}-[0-9]{0,3}", fullmatch=True), st.integers(0, 500))
def test_selects_only_offsets_inside_the_file(range_header, file_size):
    byte_range = parse_byte_range(range_header, file_size) or ()

    assert all(0 <= offset < file_size for offset in byte_range)
