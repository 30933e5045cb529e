import csv
import threading
from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import async_to_sync
from django.db import connection


def get_error(response):
    return response.status_code, response.json()["code"]


@async_to_sync
async def read_csv_rows(response):
    content = b"".join([chunk async for chunk in response])
    return list(csv.DictReader(content.decode().splitlines()))


def run_concurrently(functions):
    """Start `functions` together, each with its own database connection; return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
