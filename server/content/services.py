"""Load shipped content without overwriting an operator's edits or undoing their deletions."""

from collections import Counter
from collections.abc import Iterable
from enum import StrEnum
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q

from content.models import ContentItem, FaqItem, Gem, ShippedSnapshot, Video
from content.shipped_content import ShippedItem, read_faq_items, read_gems, read_videos


class LoadResult(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    REMOVED = "removed"
    UNCHANGED = "unchanged"
    SKIPPED = "skipped (edited or deleted by an operator)"


@transaction.atomic
def load_shipped_content(*, directory: Path) -> Counter[LoadResult]:
    return (
        load_items(model=FaqItem, shipped_items=read_faq_items(directory))
        + load_items(model=Gem, shipped_items=read_gems(directory))
        + load_items(model=Video, shipped_items=read_videos(directory))
    )


@transaction.atomic
def load_items(
    *, model: type[ContentItem], shipped_items: Iterable[ShippedItem]
) -> Counter[LoadResult]:
    """Create, update and remove the unedited rows of `model` so that they match `shipped_items`."""
    results = []
    shipped_keys = set()
    for shipped_item in shipped_items:
        results.append(load_item(model, shipped_item))
        store_missing_files(shipped_item)
        shipped_keys.add((shipped_item.slug, shipped_item.locale))
    for snapshot in ShippedSnapshot.objects.filter(model_label=model._meta.label):
        if (snapshot.slug, snapshot.locale) not in shipped_keys:
            results.append(remove_obsolete_item(model, snapshot))
    return Counter(results)


def load_item(model: type[ContentItem], shipped_item: ShippedItem) -> LoadResult:
    slug, locale, field_values = shipped_item.slug, shipped_item.locale, shipped_item.field_values
    snapshot, is_first_load = ShippedSnapshot.objects.get_or_create(
        model_label=model._meta.label,
        slug=slug,
        locale=locale,
        defaults={"field_values": field_values},
    )
    item = find_item_for_update(model, snapshot)
    if item is None and is_first_load:
        model(slug=slug, locale=locale, **field_values).save()
        return LoadResult.CREATED
    if item is None or is_edited(item, snapshot):
        return LoadResult.SKIPPED
    if snapshot.field_values == field_values:
        return LoadResult.UNCHANGED
    for field_name, value in field_values.items():
        setattr(item, field_name, value)
    item.save()
    snapshot.field_values = field_values
    snapshot.save()
    return LoadResult.UPDATED


def remove_obsolete_item(model: type[ContentItem], snapshot: ShippedSnapshot) -> LoadResult:
    item = find_item_for_update(model, snapshot)
    if item is None or is_edited(item, snapshot):
        return LoadResult.SKIPPED
    item.delete()
    snapshot.delete()
    return LoadResult.REMOVED


def find_item_for_update(model: type[ContentItem], snapshot: ShippedSnapshot) -> ContentItem | None:
    # The row lock prevents an operator's edit between the comparison and the write.
    items = model._default_manager.select_for_update()
    return items.filter(slug=snapshot.slug, locale=snapshot.locale).first()


def is_edited(item: ContentItem, snapshot: ShippedSnapshot) -> bool:
    return any(getattr(item, name) != value for name, value in snapshot.field_values.items())


def store_missing_files(shipped_item: ShippedItem) -> None:
    """Save each file of `shipped_item` that a video refers to and that storage lacks."""
    for storage_name, content in shipped_item.files_by_storage_name.items():
        references = Q(video_file=storage_name) | Q(poster=storage_name) | Q(thumbnail=storage_name)
        if not default_storage.exists(storage_name) and Video.objects.filter(references).exists():
            default_storage.save(storage_name, ContentFile(content))
