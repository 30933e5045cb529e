import re

SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,20})-([0-9]{0,20})", re.IGNORECASE)


def parse_byte_range(range_header: str, file_size: int) -> range | None:
    """Return the byte offsets that `range_header` selects; empty if it is unsatisfiable.

    Return None for a missing, malformed or multi-range header, which RFC 9110 allows a server
    to ignore.
    """
    match = SINGLE_RANGE_PATTERN.fullmatch(range_header)
    if match is None:
        return None
    first, last = match.groups()
    if first and last:
        return range(int(first), min(int(last) + 1, file_size))
    if first:
        return range(int(first), file_size)
    if last:
        return range(max(file_size - int(last), 0), file_size)
    return None
