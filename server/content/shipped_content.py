"""Read the texts and videos in shipped/ into database-independent values."""

import hashlib
import json
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from content.models import FaqCategory, Locale
from content.posters import POSTER_SIZE, THUMBNAIL_SIZE, resize_poster

SHIPPED_DIRECTORY = Path(__file__).parent / "shipped"
# The gaps between positions let an operator insert an answer without renumbering.
CATEGORY_POSITION_STEP = 1000
ITEM_POSITION_STEP = 10


@dataclass(frozen=True)
class ShippedItem:
    slug: str
    locale: str
    field_values: dict[str, str | int]
    files_by_storage_name: dict[str, bytes] = field(default_factory=dict)


def read_faq_items(directory: Path) -> Iterator[ShippedItem]:
    sources = read_toml(directory / "sources.toml")
    for category_number, category in enumerate(FaqCategory.values, start=1):
        entries = read_toml(directory / "faq" / f"{category}.toml")
        for index, (slug, entry) in enumerate(entries.items()):
            position = category_number * CATEGORY_POSITION_STEP + index * ITEM_POSITION_STEP
            for locale in Locale.values:
                texts = get_texts(entry, locale, sources)
                yield ShippedItem(
                    slug, locale, {"category": category, "position": position, **texts}
                )


def read_gems(directory: Path) -> Iterator[ShippedItem]:
    sources = read_toml(directory / "sources.toml")
    for path in sorted((directory / "gems").glob("*.toml")):
        for slug, entry in read_toml(path).items():
            publication_fields = {
                "publish_day": entry["publish_day"],
                "country": entry.get("country", ""),
            }
            for locale in Locale.values:
                texts = get_texts(entry, locale, sources)
                yield ShippedItem(slug, locale, publication_fields | texts)


def read_videos(directory: Path) -> Iterator[ShippedItem]:
    video_directory = directory / "videos"
    for entry in json.loads((video_directory / "videos.json").read_bytes()):
        poster_path = video_directory / entry["poster_file"]
        field_values = {
            key: entry[key] for key in ("position", "title", "duration_s", "transcript")
        }
        files_by_storage_name = {}
        for field_name, extension, content in (
            ("video_file", "mp4", (video_directory / entry["video_file"]).read_bytes()),
            ("poster", "jpg", resize_poster(poster_path, POSTER_SIZE).read()),
            ("thumbnail", "jpg", resize_poster(poster_path, THUMBNAIL_SIZE).read()),
        ):
            # The digest gives changed content a new URL, because clients cache media as immutable.
            digest = hashlib.sha256(content).hexdigest()[:16]
            storage_name = f"videos/{entry['slug']}-{entry['locale']}-{digest}.{extension}"
            field_values[field_name] = storage_name
            files_by_storage_name[storage_name] = content
        yield ShippedItem(entry["slug"], entry["locale"], field_values, files_by_storage_name)


def get_texts(entry: dict[str, Any], locale: str, sources: dict[str, Any]) -> dict[str, str]:
    """Return the text fields of `entry` in `locale`, with its source keys resolved to labels."""
    return {**entry[locale], "source": "; ".join(sources[key][locale] for key in entry["sources"])}


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))
