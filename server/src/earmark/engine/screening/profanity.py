"""Finds the words that are never sung or shown in lyrics."""

import re

from earmark.engine.notes.types import Span
from earmark.engine.screening.tokenization import tokenize_text

STRONG_WORD_PATTERN = re.compile(
    r"\w*fuck\w*|(bull)?shit(s|ty|e)?|cunts?|bitch(es)?|bastards?|nigg(er|a)s?|faggots?|whores?|sluts?"
)


def find_strong_language(text: str) -> list[Span]:
    """Return the spans of swear words and slurs in `text`, in order."""
    return [
        token.span for token in tokenize_text(text) if STRONG_WORD_PATTERN.fullmatch(token.word)
    ]
