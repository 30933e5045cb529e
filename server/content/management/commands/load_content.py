from django.core.management.base import BaseCommand

from content.services import LoadResult, load_shipped_content
from content.shipped_content import SHIPPED_DIRECTORY


class Command(BaseCommand):
    help = "Load the shipped FAQ, Gems and videos, keeping every operator edit and deletion."

    def handle(self, *_args: object, **_options: object) -> None:
        result_counts = load_shipped_content(directory=SHIPPED_DIRECTORY)
        summary = ", ".join(f"{result_counts[result]} {result}" for result in LoadResult)
        self.stdout.write(f"Content items: {summary}.")
