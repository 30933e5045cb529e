"""Read-only lists and CSV downloads for the operator console."""

import csv
import io
from collections.abc import AsyncIterator, Iterable, Iterator, Sequence
from typing import TypeVar

from asgiref.sync import sync_to_async
from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest, StreamingHttpResponse
from django.utils.http import content_disposition_header

ModelT = TypeVar("ModelT", bound=Model)
CsvRows = Iterable[Sequence[object]]


class ReadOnlyAdmin(admin.ModelAdmin[ModelT]):
    """A list whose columns are the only fields that an operator can see."""

    list_display_links = None

    def get_fields(self, request: HttpRequest, obj: ModelT | None = None) -> tuple[str, ...]:
        return tuple(map(str, self.list_display))

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # By default, a query string can filter by any model field, which reveals its value.
        return any(lookup == name or lookup.startswith(f"{name}__") for name in self.list_filter)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False


def create_csv_response(
    *, filename: str, header: Sequence[str], batches: Iterator[CsvRows]
) -> StreamingHttpResponse:
    """Stream `batches` as a download, holding one batch in memory at a time."""

    # Under ASGI, Django would read a synchronous iterator completely before sending it.
    async def generate_chunks() -> AsyncIterator[str]:
        yield format_csv([header])
        while (rows := await sync_to_async(lambda: next(batches, None))()) is not None:
            yield format_csv(rows)

    return StreamingHttpResponse(
        generate_chunks(),
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, filename)},
    )


def format_csv(rows: CsvRows) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()
