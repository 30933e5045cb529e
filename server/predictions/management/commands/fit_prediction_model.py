from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from predictions.calibration import fit_marginals
from predictions.parameters import PARAMETERS_PATH, write_parameters
from predictions.published_figures import (
    DOSE_MG_BY_DEVICE_TYPE,
    read_amenorrhoea_rates,
    read_cycle_summaries,
)


class Command(BaseCommand):
    help = "Fit the prediction model to the published trial figures and write its parameters."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--output",
            type=Path,
            default=PARAMETERS_PATH,
            help="Path of the JSON file to write. Defaults to the file that the server loads.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        marginals_by_device_type = {
            device_type: fit_marginals(
                read_cycle_summaries(dose_mg), read_amenorrhoea_rates(dose_mg)
            )
            for device_type, dose_mg in DOSE_MG_BY_DEVICE_TYPE.items()
        }
        version = write_parameters(options["output"], marginals_by_device_type)
        self.stdout.write(f"Wrote version {version} to {options['output']}")
