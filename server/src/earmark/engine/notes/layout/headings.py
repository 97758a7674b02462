"""Recognition of headings that have no markup."""

from collections.abc import Sequence
from dataclasses import replace
from enum import IntEnum

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.dates import is_numbered_part
from earmark.engine.notes.english.lexicon import count_words, is_dictionary_word
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line

MAX_HEADING_WORD_COUNT = 8
ASPECTS = WordList("aspects", "classifying_aspects", "descriptive_aspects", "stances")
ASPECT_MODIFIERS = WordList("aspect_modifiers")
SECTION_NAMES = WordList("skipped_headings", "doubtful_headings")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
VERDICTS = WordList("true_labels", "false_labels")
PRONOUN_START_PATTERN = regex.compile(r"(?i)(?:it|its|they|their|he|his|she|her)\b")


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
    levels: list[InferredLevel | None] = []
    for index, line in enumerate(lines):
        follows_heading = index > 0 and bool(levels[-1] or lines[index - 1].heading_level)
        is_heading = (
            line.is_plain
            and index + 1 < len(lines)
            and (
                _introduces_list(line, lines[index + 1])
                or (
                    (not has_marked_headings or _starts_group(line, lines[index + 1]))
                    and _is_title(lines, index, follows_heading=follows_heading)
                )
            )
        )
        levels.append(_choose_level(line.text) if is_heading else None)
    return [
        replace(line, heading_level=_promote_level(levels, index)) if levels[index] else line
        for index, line in enumerate(lines)
    ]


def is_title_like(text: str) -> bool:
    if count_words(text) > MAX_HEADING_WORD_COUNT or regex.search(
        r'[=→"“<>?↑↓\ufffd]|[.,;]$', text
    ):
        return False
    if text in VERDICTS or not regex.search(r"[\p{L}\d]{2}", text):
        return False
    content_words = regex.findall(r"\b\p{L}{4,}", text)
    if len(content_words) > 1 and all(word[0].isupper() for word in content_words):
        return not regex.search(r"(?i)\b(?:is|are|was|were)\b", text)
    return analyze_phrase(text.rstrip(":")).shape is not Shape.CLAUSE or count_words(text) <= 2


def _introduces_list(line: Line, next_line: Line) -> bool:
    if regex.search(r"(?:[:?]|:-|\.\.\.|…)$", line.text) or regex.match(
        r"Q\d*[:.)](?!.*A:)", line.text
    ):
        return True
    has_children = next_line.marker or next_line.table or next_line.indent > line.indent + 1
    is_subtitle = next_line.heading_level and regex.match(r"(?:\p{Lu}\p{Ll}+\b ?){3}", line.text)
    return bool(has_children or is_subtitle) and is_title_like(line.text)


def _is_title(lines: Sequence[Line], index: int, *, follows_heading: bool) -> bool:
    """Tell a heading from a short item when neither has a bullet or an indent."""
    line, next_line = lines[index], lines[index + 1]
    if not is_title_like(line.text):
        return False
    if line.text in ASPECTS or line.text in SECTION_NAMES or _is_stance(line.text):
        return True
    if separator := regex.search(r": | [-–—] |, ", line.text):
        # Only the first line is read as "Title: Subtitle", and not when it starts a glossary.
        starts_glossary = regex.match(rf"[\w '()]{{1,30}}{separator[0]}", next_line.text)
        return (
            index == 0 and not starts_glossary and bool(regex.search(r"[:–—-] \p{Lu}", line.text))
        )
    if is_aside(line.text):
        return False
    is_shouted = line.text.isupper() and (
        " " not in line.text or any(map(is_dictionary_word, line.text.split()))
    )
    if index == 0 or is_shouted or is_numbered_part(line.text):
        return True
    shape = analyze_phrase(line.text).shape
    if _starts_group(line, next_line):
        return not follows_heading or shape is Shape.NOUN_PHRASE
    if shape is not Shape.NOUN_PHRASE or regex.match(r"\d{1,3}\b", line.text):
        return False
    if DESCRIPTIVE_ADJECTIVES.starts_text(line.text):
        return False
    next_shape = analyze_phrase(next_line.text[:200]).shape
    if next_shape is Shape.PREDICATE or PRONOUN_START_PATTERN.match(next_line.text):
        return line.text[0].isupper() or lines[0].text[0].islower()
    follows_fragment = next_shape is not Shape.CLAUSE or (
        not follows_heading and is_title_like(lines[index - 1].text)
    )
    changes_case = (
        regex.match(r"\p{Lu}\p{Ll}", line.text) is not None and next_line.text[0].islower()
    )
    precedes_prose = line.text[0].isupper() and (
        next_line.text.endswith(".") or (count_words(line.text) <= 2 and not follows_fragment)
    )
    precedes_attribute = not follows_heading and DESCRIPTIVE_ADJECTIVES.starts_text(next_line.text)
    return changes_case or precedes_prose or (precedes_attribute and count_words(line.text) == 1)


def _starts_group(line: Line, next_line: Line) -> bool:
    return line.follows_blank_line and not next_line.follows_blank_line


def _is_stance(text: str) -> bool:
    return text.lower() in {"for", "against"}


def _choose_level(text: str) -> InferredLevel:
    name = text.rstrip(":- ")
    if not is_title_like(name):
        return InferredLevel.LEAD_IN
    if name in ASPECT_MODIFIERS:
        return InferredLevel.MODIFIER
    if name in ASPECTS or name.split()[-1] in ASPECTS or _is_stance(name):
        return InferredLevel.ASPECT
    return (
        InferredLevel.TITLE
        if regex.fullmatch(r"\P{Ll}{6,}", name) and name.isupper()
        else InferredLevel.TOPIC
    )


def _promote_level(levels: Sequence[InferredLevel | None], index: int) -> InferredLevel | None:
    """A heading directly above another of its own rank or higher contains that heading."""
    level, next_level = levels[index], levels[index + 1]
    if index == 0 and level is InferredLevel.TOPIC and levels.count(level) == 1:
        return InferredLevel.TITLE
    if not level or not next_level or next_level > level or level is InferredLevel.LEAD_IN:
        return level
    return InferredLevel.TITLE if index == 0 else min(level, InferredLevel.SECTION)
