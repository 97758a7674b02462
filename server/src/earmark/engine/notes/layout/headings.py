"""The level of each heading that has no markup."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.layout.guessed_sections import guess_sections
from earmark.engine.notes.layout.lines import INDENT_TOLERANCE, InferredLevel, Line, MarkerStyle
from earmark.engine.notes.layout.listed_topics import unlist_topics
from earmark.engine.notes.layout.plain_titles import (
    SEPARATOR_PATTERN,
    choose_heading_level,
    is_title_like,
)

NUMBERED_STYLES = {MarkerStyle.NUMBER, MarkerStyle.UPPER_ROMAN}
INTRODUCTION_PATTERN = regex.compile(
    r"(?:[:?]|:-|\.\.\.|…)$|^Q\d*[:.)](?!.*A:)|^(?i:define)(?: \w+){1,3}$"
)
SUBTITLE_PATTERN = regex.compile(r"(?:\p{Lu}\p{Ll}+\b ?){3}")
TITLE_SEPARATOR_PATTERN = regex.compile(r"(?::| [–—-]) (?=\p{Lu})")


def infer_headings(lines: Sequence[Line]) -> list[Line]:
    """Layout identifies a heading where it can, and wording elsewhere."""
    lines = unlist_topics(lines)
    marked_lines = [_mark_heading(lines, index) for index in range(len(lines))]
    guessed_lines = guess_sections(marked_lines)
    return [_promote_level(guessed_lines, index) for index in range(len(guessed_lines))]


def is_section_heading(line: Line) -> bool:
    return line.heading_level not in {None, InferredLevel.LEAD_IN}


def _mark_heading(lines: Sequence[Line], index: int) -> Line:
    line = lines[index]
    if index + 1 == len(lines):
        return line
    if _is_numbered_title(lines, index):
        level = _choose_level(line.text)
        return replace(line, heading_level=level, marker="", marker_style=MarkerStyle.NONE)
    if not line.is_plain or _is_answer(lines, index):
        return line
    if index == 0 and _is_long_title(line, lines[1]):
        return replace(line, is_ambiguous=True)  # As a label it would outweigh its facts.
    is_heading = _introduces_list(lines, index) or (index == 0 and _is_title(line, lines[1]))
    return replace(line, heading_level=_choose_level(line.text)) if is_heading else line


def _is_numbered_title(lines: Sequence[Line], index: int) -> bool:
    """A numbered name above unmarked lines is their heading, unless it ends a list of names."""
    line, next_line = lines[index], lines[index + 1]
    if line.marker_style not in NUMBERED_STYLES or line.heading_level or not next_line.is_plain:
        return False
    ends_list = index > 0 and lines[index - 1].marker_style is line.marker_style
    is_name = is_title_like(line.text) and not SEPARATOR_PATTERN.search(line.text)
    is_aligned = next_line.indent == line.indent == 0
    return is_name and is_aligned and not (ends_list or next_line.follows_blank_line)


def _is_answer(lines: Sequence[Line], index: int) -> bool:
    """Detect a line between a numbered question and the next one."""
    follows_question = index > 0 and lines[index - 1].marker and lines[index - 1].text[-1] == "?"
    line = lines[index]
    return bool(follows_question) and not (line.follows_blank_line or line.text.endswith(":"))


def _introduces_list(lines: Sequence[Line], index: int) -> bool:
    line, next_line = lines[index], lines[index + 1]
    if INTRODUCTION_PATTERN.search(line.text):
        return True
    if ends_mid_sentence(line.text):
        has_items = all(is_title_like(other.text) for other in lines[index + 1 : index + 3])
        is_whole = SEPARATOR_PATTERN.search(line.text) or "→" in line.text
        return bool(next_line.marker) or (has_items and not is_whole) or line.text.endswith("that")
    has_children = (
        next_line.marker or next_line.table or next_line.indent > line.indent + INDENT_TOLERANCE
    )
    is_subtitle = next_line.heading_level and SUBTITLE_PATTERN.match(line.text)
    return bool(has_children or is_subtitle) and is_title_like(line.text)


def _is_title(first_line: Line, next_line: Line) -> bool:
    """The first line is read as "Title: Subtitle" unless it starts a glossary."""
    if not is_title_like(first_line.text) or is_aside(first_line.text):
        return False
    separator = SEPARATOR_PATTERN.search(first_line.text)
    if not separator:
        return next_line.follows_blank_line
    starts_glossary = not next_line.follows_blank_line and separator[0] in next_line.text[:33]
    return not starts_glossary and TITLE_SEPARATOR_PATTERN.search(first_line.text) is not None


def _is_long_title(first_line: Line, next_line: Line) -> bool:
    """Detect a title and a subtitle that together are too long for a heading."""
    parts = TITLE_SEPARATOR_PATTERN.split(first_line.text)
    is_set_apart = next_line.follows_blank_line and not SEPARATOR_PATTERN.search(next_line.text)
    is_pair = len(parts) == 2 and len(parts[0].split()) > 1 and parts[0].istitle()
    return (
        is_set_apart
        and is_pair
        and all(map(is_title_like, parts))
        and not is_title_like(first_line.text)
    )


def _choose_level(text: str) -> InferredLevel:
    name = text.rstrip(":- ")
    if not is_title_like(name) or ends_mid_sentence(name) or INTRODUCTION_PATTERN.match(name):
        return InferredLevel.LEAD_IN
    return choose_heading_level(name)


def _promote_level(lines: Sequence[Line], index: int) -> Line:
    """A heading directly above another of its own rank or higher contains that heading."""
    line, next_line = lines[index], lines[min(index + 1, len(lines) - 1)]
    level, next_level = line.heading_level, next_line.heading_level
    if not isinstance(level, InferredLevel) or level is InferredLevel.LEAD_IN or next_line is line:
        return line
    if next_line.indent > line.indent + INDENT_TOLERANCE and not next_line.marker:
        return line  # Indentation shows what it contains.
    is_above_heading = isinstance(next_level, InferredLevel) and next_level <= level
    if index == 0 and (is_above_heading or _is_only_topic(lines) or _is_set_apart(lines)):
        return replace(line, heading_level=InferredLevel.TITLE)
    if is_above_heading:
        return replace(line, heading_level=min(level, InferredLevel.SECTION))
    return line


def _is_only_topic(lines: Sequence[Line]) -> bool:
    topics = {line.text for line in lines if line.heading_level is InferredLevel.TOPIC}
    return topics == {lines[0].text}


def _is_set_apart(lines: Sequence[Line]) -> bool:
    """A gap and then an aspect that no other topic repeats make the first line the title."""
    first_aspect = lines[1]
    is_unique = sum(line.text == first_aspect.text for line in lines) == 1
    return (
        first_aspect.follows_blank_line
        and first_aspect.heading_level is InferredLevel.ASPECT
        and is_unique
    )
