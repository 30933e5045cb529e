"""Reads and writes the versioned file of fitted parameters."""

import hashlib
import json
from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

from predictions.marginals import WindowMarginal
from predictions.published_figures import DATA_DIRECTORY

PARAMETERS_PATH = DATA_DIRECTORY / "fitted_parameters.json"

# Increment when a code change alters a forecast without altering the fitted parameters.
METHOD_VERSION = "copula-1"
DECIMAL_PLACES = 4
DIGEST_LENGTH = 8


@dataclass(frozen=True)
class ModelParameters:
    version: str
    marginals_by_device_type: Mapping[str, Sequence[WindowMarginal]]


def write_parameters(
    path: Path, marginals_by_device_type: Mapping[str, Sequence[WindowMarginal]]
) -> str:
    """Write the marginals to `path` and return their version, which includes their digest."""
    serialized_marginals = {
        device_type: [
            {name: round(value, DECIMAL_PLACES) for name, value in asdict(marginal).items()}
            for marginal in marginals
        ]
        for device_type, marginals in marginals_by_device_type.items()
    }
    digest = hashlib.sha256(json.dumps(serialized_marginals).encode()).hexdigest()
    version = f"{METHOD_VERSION}+{digest[:DIGEST_LENGTH]}"
    document = {"version": version, "marginals": serialized_marginals}
    path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
    return version


def read_parameters(path: Path) -> ModelParameters:
    document = json.loads(path.read_text(encoding="utf-8"))
    return ModelParameters(
        version=document["version"],
        marginals_by_device_type={
            device_type: [WindowMarginal(**fields) for fields in marginals]
            for device_type, marginals in document["marginals"].items()
        },
    )


@cache
def get_parameters() -> ModelParameters:
    """Return the committed parameters, which are read once per process."""
    return read_parameters(PARAMETERS_PATH)


def get_marginals(device_type: str) -> Sequence[WindowMarginal]:
    """Return the committed marginals of `device_type`, indexed by window."""
    marginals_by_device_type = get_parameters().marginals_by_device_type
    if device_type not in marginals_by_device_type:
        raise ValueError(
            f"device_type must be one of {list(marginals_by_device_type)}, received {device_type!r}"
        )
    return marginals_by_device_type[device_type]
