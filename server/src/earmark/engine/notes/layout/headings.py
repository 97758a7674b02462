"""The level of each heading that has no markup."""

from collections.abc import Sequence
from dataclasses import replace
from enum import IntEnum

import regex

from earmark.engine.notes.english.dates import is_numbered_part
from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line
from earmark.engine.notes.layout.plain_titles import (
    ASPECT_MODIFIERS,
    SEPARATOR_PATTERN,
    is_aspect_name,
    is_plain_title,
    is_title_like,
    starts_group,
)

INTRODUCTION_PATTERN = regex.compile(
    r"(?:[:?]|:-|\.\.\.|…)$|^Q\d*[:.)](?!.*A:)|^(?i:define)(?: \w+){1,3}$"
)
QUALIFYING_WORDS = WordList(
    "reporting_words",
    "doubtful_headings",
    "skipped_headings",
    "stances",
    "condition_words",
)
BELIEF_HOLDERS = WordList("belief_holders")
SUBTITLE_PATTERN = regex.compile(r"(?:\p{Lu}\p{Ll}+\b ?){3}")


class InferredLevel(IntEnum):
    """These continue Markdown's levels 1 to 6."""

    TITLE = 7
    SECTION = 8
    TOPIC = 9
    ASPECT = 10
    MODIFIER = 11
    LEAD_IN = 12


def infer_headings(lines: Sequence[Line]) -> list[Line]:
    has_marked_headings = sum(line.heading_level is not None for line in lines) > 1
    levels: list[InferredLevel | None] = [None] * len(lines)
    heading_index = None
    for index, line in enumerate(lines[:-1]):
        next_line = lines[index + 1]
        may_be_title = not has_marked_headings or starts_group(line, next_line)
        if line.is_plain and (
            _introduces_list(line, next_line)
            or (may_be_title and is_plain_title(lines, index, heading_index))
        ):
            levels[index] = _choose_level(line.text)
        if levels[index] or line.heading_level:
            heading_index = index
    return [
        replace(
            line,
            heading_level=_promote_level(levels, index),
            is_guessed_heading=_is_guessed(lines, index),
        )
        if levels[index]
        else line
        for index, line in enumerate(lines)
    ]


def is_section_heading(line: Line) -> bool:
    return line.heading_level not in {None, InferredLevel.LEAD_IN}


def _introduces_list(line: Line, next_line: Line) -> bool:
    if INTRODUCTION_PATTERN.search(line.text):
        return True
    if ends_mid_sentence(line.text):
        is_item = is_title_like(next_line.text) and not SEPARATOR_PATTERN.search(line.text)
        return bool(next_line.marker) or is_item or line.text.endswith("that")
    has_children = next_line.marker or next_line.table or next_line.indent > line.indent + 1
    is_subtitle = next_line.heading_level and SUBTITLE_PATTERN.match(line.text)
    return bool(has_children or is_subtitle) and is_title_like(line.text)


def _is_guessed(lines: Sequence[Line], index: int) -> bool:
    """A heading that changes the meaning of its items keeps them, however it was found."""
    line, next_line = lines[index], lines[index + 1]
    starts_first_group = index == 0 and any(other.follows_blank_line for other in lines[2:])
    has_layout = _introduces_list(line, next_line) or line.follows_blank_line or starts_first_group
    is_qualifier = (
        is_aspect_name(line.text)
        or is_numbered_part(line.text)
        or QUALIFYING_WORDS.occurs_in(line.text)
        or line.text in BELIEF_HOLDERS
    )
    return not (has_layout or is_qualifier or next_line.text.endswith("."))


def _choose_level(text: str) -> InferredLevel:
    name = text.rstrip(":- ")
    if not is_title_like(name) or ends_mid_sentence(name) or INTRODUCTION_PATTERN.match(name):
        return InferredLevel.LEAD_IN
    if name in ASPECT_MODIFIERS:
        return InferredLevel.MODIFIER
    if is_aspect_name(name.partition(" (")[0]):
        return InferredLevel.ASPECT
    return InferredLevel.TITLE if name.isupper() and len(name) > 5 else InferredLevel.TOPIC


def _promote_level(levels: Sequence[InferredLevel | None], index: int) -> InferredLevel | None:
    """A heading directly above another of its own rank or higher contains that heading."""
    level, next_level = levels[index], levels[index + 1]
    if index == 0 and level is InferredLevel.TOPIC and levels.count(level) == 1:
        return InferredLevel.TITLE
    if not level or not next_level or next_level > level or level is InferredLevel.LEAD_IN:
        return level
    return InferredLevel.TITLE if index == 0 else min(level, InferredLevel.SECTION)
