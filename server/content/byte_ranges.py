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
    first_offset, last_offset = match.groups()
    if first_offset and last_offset:
        return range(int(first_offset), min(int(last_offset) + 1, file_size))
    if first_offset:
        return range(int(first_offset), file_size)
    if last_offset:
        return range(max(file_size - int(last_offset), 0), file_size)
    return None
