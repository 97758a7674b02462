"""Finds the words that are never sung or shown in lyrics."""

import re
from functools import cache

from earmark.engine.notes.types import Span
from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.tokenization import tokenize_text

# Asterisks hide too many letters for the tokenizer to decode these.
CENSORED_WORD_PATTERN = re.compile(
    r"(?<![\w*])(?:[fscbn][hiu]?\*{3,}[a-z]*|f\*\*k[a-z]*|[sc]\*\*t|sh\*\*?t?|[bn]i\*\*[a-z]+)"
    r"(?![\w*])",
    re.IGNORECASE,
)


@cache
def load_strong_language_pattern() -> re.Pattern[str]:
    table = load_table("strong_language.toml")
    return re.compile(rf"(?:{'|'.join(table['swear_words'] + table['slurs'])})(?!\S)")


def find_strong_language(text: str) -> list[Span]:
    """Return the spans of swear words and slurs in `text`, in order."""
    tokens = tokenize_text(text)
    joined_words = " ".join(token.word for token in tokens)
    spans = {match.span() for match in CENSORED_WORD_PATTERN.finditer(text)}
    offset = 0
    for token in tokens:
        if load_strong_language_pattern().match(joined_words, offset):
            spans.add(token.span)
        offset += len(token.word) + 1
    return sorted(spans)
