"""Wording that decides whether a line is a heading, and is too rare for the classifier to learn."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.phrases import analyze_phrase, reports_quantity
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.line_features import WH_WORD_PATTERN, YEAR_END_PATTERN
from earmark.engine.notes.layout.lines import Line
from earmark.engine.notes.layout.plain_titles import (
    MAX_ANALYZED_LENGTH,
    can_be_heading,
    is_aspect_name,
    is_title_like,
)

MIN_TITLE_PROBABILITY = 0.25  # Most notes start with a title.
MAX_SHORT_TITLE_WORD_COUNT = 6
MAX_TERM_WORD_COUNT = 3
ASPECT_SEARCH_LINE_COUNT = 30
STANCES = WordList("stances")
CERTAIN_HEADINGS = WordList("skipped_headings", "doubtful_headings", "working_headings", "stances")
DATED_NAME_PATTERN = regex.compile(r"(?:(?!in |by |from |until |\w+ed )[\p{L}'&.-]+,? ){1,4}\(?")


def adjust_heading_probability(lines: Sequence[Line], index: int, probability: float) -> float:
    """Return the classifier's `probability` for `lines[index]`, unless a cue overrides it."""
    text = lines[index].text
    if text in CERTAIN_HEADINGS or text.lower() in {"for", "against"}:
        return 1.0
    if not can_be_heading(text):
        return 0.0
    if index == 0:
        if is_title_like(text):
            is_short = len(text.split()) <= MAX_SHORT_TITLE_WORD_COUNT
            return 1.0 if probability >= MIN_TITLE_PROBABILITY and is_short else probability
        return probability if WH_WORD_PATTERN.match(text) else 0.0
    if lines[index - 1].text in STANCES or _is_mnemonic(lines, index):
        return 0.0
    return 1.0 if _restarts_aspects(lines, index) or _heads_quantity(lines, index) else probability


def _is_mnemonic(lines: Sequence[Line], index: int) -> bool:
    text = lines[index].text
    initials = "".join(line.text[0] for line in lines[index + 1 : index + 1 + len(text)])
    return text == initials.upper()


def _restarts_aspects(lines: Sequence[Line], index: int) -> bool:
    """Detect "wind" and "coal" in "wind, pros, ..., cons, ..., coal, pros, ..., cons, ..."."""
    names = [line.text.rstrip(":").lower() for line in lines[index : index + 2]]
    if (
        len(names) < 2
        or len(names[0].split()) > MAX_TERM_WORD_COUNT
        or not is_aspect_name(names[1])
    ):
        return False
    window = lines[max(0, index - ASPECT_SEARCH_LINE_COUNT) : index + ASPECT_SEARCH_LINE_COUNT]
    first, *others = filter(is_aspect_name, (line.text.rstrip(":").lower() for line in window))
    return first == names[1] and first in others


def _heads_quantity(lines: Sequence[Line], index: int) -> bool:
    """Detect an event above a count that does not name it: "boscastle 2004", "no one died"."""
    text = lines[index].text
    year = YEAR_END_PATTERN.search(text)
    if not year or not DATED_NAME_PATTERN.fullmatch(text[: year.start()]):
        return False
    return any(
        reports_quantity(analyze_phrase(expand_shorthand(line.text[:MAX_ANALYZED_LENGTH])))
        for line in lines[index + 1 : index + 2]
    )
