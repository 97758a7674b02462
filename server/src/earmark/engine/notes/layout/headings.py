"""The level of each heading that has no markup."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.layout.guessed_sections import guess_sections
from earmark.engine.notes.layout.lines import InferredLevel, Line
from earmark.engine.notes.layout.plain_titles import (
    SEPARATOR_PATTERN,
    choose_heading_level,
    is_title_like,
)

INTRODUCTION_PATTERN = regex.compile(
    r"(?:[:?]|:-|\.\.\.|…)$|^Q\d*[:.)](?!.*A:)|^(?i:define)(?: \w+){1,3}$"
)
SUBTITLE_PATTERN = regex.compile(r"(?:\p{Lu}\p{Ll}+\b ?){3}")
TITLE_SEPARATOR_PATTERN = regex.compile(r"(?::| [–—-]) (?=\p{Lu})")


def infer_headings(lines: Sequence[Line]) -> list[Line]:
    """Layout identifies a heading where it can, and wording elsewhere."""
    marked_lines = [
        replace(line, heading_level=_choose_level(line.text))
        if line.is_plain and _is_heading_by_layout(lines, index)
        else line
        for index, line in enumerate(lines)
    ]
    guessed_lines = guess_sections(marked_lines)
    return [_promote_level(guessed_lines, index) for index in range(len(guessed_lines))]


def is_section_heading(line: Line) -> bool:
    return line.heading_level not in {None, InferredLevel.LEAD_IN}


def _is_heading_by_layout(lines: Sequence[Line], index: int) -> bool:
    if index + 1 == len(lines):
        return False
    line, next_line = lines[index], lines[index + 1]
    return _introduces_list(line, next_line) or (index == 0 and _is_title(line, next_line))


def _introduces_list(line: Line, next_line: Line) -> bool:
    if INTRODUCTION_PATTERN.search(line.text):
        return True
    if ends_mid_sentence(line.text):
        is_item = is_title_like(next_line.text) and not SEPARATOR_PATTERN.search(line.text)
        return bool(next_line.marker) or is_item or line.text.endswith("that")
    has_children = next_line.marker or next_line.table or next_line.indent > line.indent + 1
    is_subtitle = next_line.heading_level and SUBTITLE_PATTERN.match(line.text)
    return bool(has_children or is_subtitle) and is_title_like(line.text)


def _is_title(first_line: Line, next_line: Line) -> bool:
    """The first line is read as "Title: Subtitle" unless it starts a glossary."""
    if not is_title_like(first_line.text):
        return False
    separator = SEPARATOR_PATTERN.search(first_line.text)
    if not separator:
        return next_line.follows_blank_line
    starts_glossary = not next_line.follows_blank_line and separator[0] in next_line.text[:33]
    return not starts_glossary and TITLE_SEPARATOR_PATTERN.search(first_line.text) is not None


def _choose_level(text: str) -> InferredLevel:
    name = text.rstrip(":- ")
    if not is_title_like(name) or ends_mid_sentence(name) or INTRODUCTION_PATTERN.match(name):
        return InferredLevel.LEAD_IN
    return choose_heading_level(name)


def _promote_level(lines: Sequence[Line], index: int) -> Line:
    """A heading directly above another of its own rank or higher contains that heading."""
    line = lines[index]
    level = line.heading_level
    if not isinstance(level, InferredLevel) or level is InferredLevel.LEAD_IN:
        return line
    next_level = lines[index + 1].heading_level if index + 1 < len(lines) else None
    is_above_heading = isinstance(next_level, InferredLevel) and next_level <= level
    if index > 0:
        return (
            replace(line, heading_level=min(level, InferredLevel.SECTION))
            if is_above_heading
            else line
        )
    is_only_topic = level is InferredLevel.TOPIC and all(
        other.heading_level is not level or other.text == line.text for other in lines
    )
    return (
        replace(line, heading_level=InferredLevel.TITLE)
        if is_above_heading or is_only_topic
        else line
    )
