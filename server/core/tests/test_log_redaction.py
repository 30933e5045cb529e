import logging

import pytest

from core.log_redaction import RedactingFormatter


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("message", "expected_output"),
    [
        ("Refused: {'livia+ebba@example.org': 550}", "Refused: {'[redacted]': 550}"),
        ("Bearer eyJhbGci.eyJ0b2tl.c2ln-_", "Bearer [redacted]"),
        ("Not Found: /auth/reset/NWVl/d4k-1f9c/", "Not Found: /auth/reset/[redacted]"),
        ("DETAIL:  Failing row contains (2027-01-01, bleeding).", "DETAIL:  [redacted]"),
        ("Forbidden: /diary/bulk", "Forbidden: /diary/bulk"),
    ],
)
def test_redacts_personal_data_in_the_message(message, expected_output):
    assert format_record(msg=message) == expected_output


def test_redacts_personal_data_in_the_exception():
    error = ValueError("livia@example.org")

    assert format_record(exc_info=(ValueError, error, None)).endswith("ValueError: [redacted]")
