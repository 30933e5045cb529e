from typing import TypeVar

from django.db.models import Q, QuerySet

from content.models import ContentItem, Locale

ItemT = TypeVar("ItemT", bound=ContentItem)


def parse_locale(language_tag: str) -> Locale:
    """Return the locale of a tag such as "de", "de-AT" or "de_AT"; English if unsupported."""
    language = language_tag.strip().lower().replace("_", "-").partition("-")[0]
    return Locale(language) if language in Locale.values else Locale.ENGLISH


def select_translations(items: QuerySet[ItemT], locale: Locale) -> QuerySet[ItemT]:
    """Return the `items` in `locale`, and the English ones that have no such translation."""
    translated_slugs = items.filter(locale=locale).values("slug")
    is_fallback = Q(locale=Locale.ENGLISH) & ~Q(slug__in=translated_slugs)
    return items.filter(Q(locale=locale) | is_fallback)
