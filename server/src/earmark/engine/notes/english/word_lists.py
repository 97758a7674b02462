"""Case-insensitive matching against the lists in word_lists.toml."""

import re
import tomllib
from functools import cache, cached_property
from pathlib import Path

WORD_LISTS_PATH = Path(__file__).with_name("word_lists.toml")


class WordList:
    """The union of the named lists. Entries match whole words only."""

    def __init__(self, *list_names: str) -> None:
        self._list_names = list_names

    @cached_property
    def _entries(self) -> set[str]:
        return {
            " ".join(entry.split())
            for name in self._list_names
            for entry in _load_word_lists()[name].split(",")
        }

    @cached_property
    def _exact_entries(self) -> set[str]:
        return {entry.replace("(s)", suffix) for entry in self._entries for suffix in ("", "s")}

    @cached_property
    def _prefixes(self) -> tuple[str, ...]:
        return tuple(entry.rstrip("*") for entry in self._entries if entry.endswith("*"))

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        alternatives = "|".join(
            re.escape(entry).replace(r"\*", r"\w*").replace(r"\(s\)", "s?")
            for entry in sorted(self._entries, key=lambda entry: (-len(entry), entry))
        )
        return re.compile(rf"(?<![\w'])(?:{alternatives})(?!\w|'t)", re.IGNORECASE)

    def __contains__(self, text: str) -> bool:
        word = text.lower()
        return word in self._exact_entries or (word.isalpha() and word.startswith(self._prefixes))

    def occurs_in(self, text: str) -> bool:
        return self.pattern.search(text) is not None

    def starts_text(self, text: str) -> bool:
        return self.pattern.match(text) is not None

    def count_occurrences(self, text: str) -> int:
        return len(self.pattern.findall(text))

    def remove_occurrences(self, text: str) -> str:
        return " ".join(self.pattern.sub("", text).split())


@cache
def _load_word_lists() -> dict[str, str]:
    return tomllib.loads(WORD_LISTS_PATH.read_text(encoding="utf-8"))
