import unicodedata
from collections.abc import Iterable

import regex

IGNORED_CHARACTERS_PATTERN = regex.compile(r"[\p{Mark}\p{Format}\p{Quotation_Mark},]")


def normalize_search_text(text: str) -> str:
    """Fold case, accents, subscripts and quotes, so "bronte's co2" matches "Brontë’s CO₂"."""
    plain_text: str = IGNORED_CHARACTERS_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return plain_text.casefold()


def build_search_lyrics(line_texts: Iterable[str]) -> str:
    return normalize_search_text(" ".join(dict.fromkeys(line_texts)))
