"""Stanzas of a poem, whose lines are kept together."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import regex

from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line
from earmark.engine.notes.layout.source_text import SourceText

MIN_STANZA_LINE_COUNT = 3
VERSE_WORD_COUNTS = range(3, 16)
VERSE_OPENERS = WordList("verse_openers")
VERSE_LINE_PATTERN = regex.compile(r"\p{Lu}[^\d=→]*")


def is_stanza(lines: Sequence[Line], *, follows_stanza: bool) -> bool:
    """Verse capitalises every line, including those that continue a sentence."""
    if len(lines) < MIN_STANZA_LINE_COUNT or not all(
        line.is_plain
        and VERSE_LINE_PATTERN.fullmatch(line.text)
        and len(line.text.split()) in VERSE_WORD_COUNTS
        for line in lines
    ):
        return False
    run_on_count = sum(
        line.text.endswith((",", ";")) + VERSE_OPENERS.starts_text(next_line.text)
        for line, next_line in pairwise(lines)
    )
    return follows_stanza or run_on_count * 2 >= len(lines)


def join_verse_lines(lines: Sequence[Line]) -> Line:
    parts = [*(line.content.append_text(" / ") for line in lines[:-1]), lines[-1].content]
    return replace(lines[0], content=SourceText.from_parts(parts), is_verse=True)
