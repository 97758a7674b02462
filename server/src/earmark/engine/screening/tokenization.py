"""Splits text into lower-case words and reverses the usual ways of disguising one."""

import unicodedata
from dataclasses import dataclass

import regex

from earmark.engine.notes.types import Span

WORD_PATTERN = regex.compile(r"[\p{L}\p{N}]+(?:['’][\p{L}]+)*")


@dataclass(frozen=True)
class Token:
    word: str
    span: Span


def tokenize_text(text: str) -> list[Token]:
    return [
        Token(
            regex.sub("['’]", "", unicodedata.normalize("NFKC", match[0]).casefold()), match.span()
        )
        for match in WORD_PATTERN.finditer(text)
    ]
