"""Splits text into lower-case words with any obfuscation reversed."""

from collections.abc import Iterator
from typing import NamedTuple

import regex

from earmark.engine.notes.types import Span
from earmark.engine.screening.obfuscation import decode_word, fold_characters, split_spaced_letters

CHARACTER = r"[\p{L}\p{N}@$Ⓐ-ⓩ]"
CHARACTER_PATTERN = regex.compile(CHARACTER)
TOKEN_PATTERN = regex.compile(
    rf"""
    (?P<spaced_letters> {CHARACTER} (?: [\p{{Zs}}\t._*/~'’-]{{1,3}} {CHARACTER} ){{2,}}
        (?! ['’]? {CHARACTER} ) )
    | {CHARACTER}+ (?: (?: [\p{{M}}\p{{Cf}}]+ | ['’‘`!|*] ) {CHARACTER}+ )* \p{{M}}*
    """,
    regex.VERBOSE,
)


class Token(NamedTuple):
    word: str
    span: Span


def tokenize_spaced_letters(text: str, span: Span) -> Iterator[Token]:
    matches = list(CHARACTER_PATTERN.finditer(text, *span))
    characters = [fold_characters(match[0]) for match in matches]
    if 3 * sum(character.isalpha() for character in characters) <= len(characters):
        yield from map(Token, characters, (match.span() for match in matches))
        return
    start = 0
    for word in split_spaced_letters(characters):
        end = start + len(word)
        yield Token(word, (matches[start].start(), matches[end - 1].end()))
        start = end


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        if match["spaced_letters"]:
            tokens.extend(tokenize_spaced_letters(text, match.span()))
        else:
            tokens.append(Token(decode_word(fold_characters(match[0])), match.span()))
    return tokens
