import logging
import re

PERSONAL_DATA_PATTERN = re.compile(
    r"""
      [^\s@'"<>(]{1,64}@[\w-]+(?:\.[\w-]+)+   # email address
    | eyJ[\w-]+\.[\w-]+\.[\w-]+               # JSON web token
    | (?<=/auth/reset/)\S+                    # user id and token of a password reset link
    | (?<=DETAIL:\ \ ).+                      # row values in a PostgreSQL error
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Removes the personal data that libraries put into log messages and exception texts."""

    def format(self, record: logging.LogRecord) -> str:
        return PERSONAL_DATA_PATTERN.sub("[redacted]", super().format(record))
