"""Readers for the published trial summaries in `data/`, whose rows name their sources."""

import csv
import math
from dataclasses import dataclass
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
DOSE_MG_BY_DEVICE_TYPE = {"supported_a": 52.0, "supported_b": 19.5, "supported_c": 13.5}
CYCLE_LENGTH_DAYS = 28


@dataclass(frozen=True)
class CycleSummary:
    """The moments of the bleeding-or-spotting day count in one 28-day cycle."""

    midpoint_day: float
    mean: float
    standard_deviation: float


@dataclass(frozen=True)
class AmenorrhoeaRate:
    """The share of participants without bleeding or spotting from `first_day` to `last_day`."""

    first_day: int
    last_day: int
    probability: float


def read_cycle_summaries(dose_mg: float) -> list[CycleSummary]:
    """Combine the bleeding and spotting figures, assuming that the two counts are uncorrelated."""
    return [
        CycleSummary(
            midpoint_day=(int(row["first_day"]) + int(row["last_day"])) / 2,
            mean=float(row["bleeding_mean"]) + float(row["spotting_mean"]),
            standard_deviation=math.hypot(float(row["bleeding_sd"]), float(row["spotting_sd"])),
        )
        for row in _read_rows("published_bleeding_days.csv", dose_mg)
    ]


def read_amenorrhoea_rates(dose_mg: float) -> list[AmenorrhoeaRate]:
    return [
        AmenorrhoeaRate(
            first_day=int(row["first_day"]),
            last_day=int(row["last_day"]),
            probability=float(row["amenorrhoea_percent"]) / 100,
        )
        for row in _read_rows("published_amenorrhoea.csv", dose_mg)
    ]


def _read_rows(filename: str, dose_mg: float) -> list[dict[str, str]]:
    """Return the rows of `filename` for `dose_mg` in chronological order."""
    with (DATA_DIRECTORY / filename).open(encoding="utf-8", newline="") as file:
        rows = [row for row in csv.DictReader(file) if float(row["dose_mg"]) == dose_mg]
    return sorted(rows, key=lambda row: int(row["first_day"]))
