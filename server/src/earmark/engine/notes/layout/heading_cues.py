"""Wording that decides whether a line is a heading, and is too rare for the classifier to learn."""

from collections.abc import Sequence
from itertools import dropwhile

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.comparisons import are_compared_topics, is_compared_topic
from earmark.engine.notes.english.phrases import analyze_phrase, reports_quantity
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.line_features import WH_WORD_PATTERN, YEAR_END_PATTERN
from earmark.engine.notes.layout.lines import InferredLevel, Line
from earmark.engine.notes.layout.plain_titles import (
    ASPECT_PATTERN,
    BELIEF_HEADING_PATTERN,
    MAX_ANALYZED_LENGTH,
    can_be_heading,
    has_aspect_label,
    is_aspect_name,
    is_title_like,
)
from earmark.engine.notes.layout.syllabus_topics import find_topic_groups, has_topic_head_noun

MIN_CHECKED_PROBABILITY = 0.1
MIN_TITLE_PROBABILITY = 0.25  # Most notes start with a title.
MIN_NAME_PROBABILITY = 0.7
MIN_NON_ANSWER_PROBABILITY = 0.5
MIN_COMPARED_PROBABILITY = 0.45
MIN_RIVALED_PROBABILITY = 0.93
UNDECIDED_PROBABILITY = 0.5
MAX_RIVAL_WORD_COUNT = 2
MAX_SHORT_TITLE_WORD_COUNT = 6
MAX_TERM_WORD_COUNT = 3
MAX_LIST_LENGTH = 8
SEARCH_LINE_COUNT = 30
STANCES = WordList("stances")
CERTAIN_HEADINGS = WordList("skipped_headings", "doubtful_headings", "working_headings", "stances")
CERTAIN_HEADING_PATTERN = regex.compile(
    r"(?i)for|against|common (?:misconception|mistake|error|myth)s?"
    r"|key (?:point|fact|term|word|quote|date)s|(?:exam|examiner|top)(?:'s)? tips?(?: and tricks)?"
)
CERTAIN_PATTERNS = (CERTAIN_HEADING_PATTERN, ASPECT_PATTERN)
TITLE_WORD_PATTERN = regex.compile(
    r"(?i)\b(?:(?:paper|ppr|topic|unit|ch) ?\d|revision|flashcards|gcse)\b|\b(?:notes|cards|stuff)$"
)
ITEM_OPENING_PATTERN = regex.compile(
    r"(?i)\d\S*%|(?:\p{L}{3,}(?<!\bear|fami|supp|ita|assemb|opo)ly|no|not|only|very|more|less|lots"
    r"|high|low|good|bad|can|all|\w+ but|(?:\w+ed|made|found) (?:in|by|for|to|from|of|at|on)"
    r"|(?!1\d{3} |20\d\d )\d{3,}) "
)
DATED_NAME_PATTERN = regex.compile(r"(?:(?!in |by |from |until |\w+ed )[\p{L}'&.-]+,? ){1,4}\(?")


def adjust_heading_probability(lines: Sequence[Line], index: int, probability: float) -> float:
    """Return the classifier's `probability` for `lines[index]`, unless a cue overrides it."""
    text = lines[index].text
    if text in CERTAIN_HEADINGS or any(pattern.fullmatch(text) for pattern in CERTAIN_PATTERNS):
        return 1.0
    if not can_be_heading(text) or has_aspect_label(text):
        return 0.0
    if BELIEF_HEADING_PATTERN.fullmatch(text):
        return 1.0
    if index == 0:
        return _adjust_title_probability(text, probability)
    if (
        _divides_sections(lines, index)
        or _restarts_aspects(lines, index)
        or _heads_quantity(lines, index)
    ):
        return 1.0
    if probability < MIN_CHECKED_PROBABILITY:
        return probability
    if _is_item_by_position(lines, index, probability) or is_aside(text):
        return 0.0
    if probability >= MIN_COMPARED_PROBABILITY and _has_compared_topic(lines, index):
        return 1.0
    if _reads_as_item(text):
        probability **= 2
    is_undecided = probability < MIN_RIVALED_PROBABILITY and _has_rival(lines, index)
    return min(probability, UNDECIDED_PROBABILITY) if is_undecided else probability


def _adjust_title_probability(text: str, probability: float) -> float:
    if is_aside(text):
        return 0.0
    is_dated_name = is_title_like(text) and YEAR_END_PATTERN.search(text)
    if is_dated_name or TITLE_WORD_PATTERN.search(text) or find_topic_groups(text):
        return 1.0 if probability >= MIN_CHECKED_PROBABILITY else probability
    if not is_title_like(text):
        # The tagger reads some names as clauses: "peasants revolt 1381".
        is_name = _is_term(text) and probability >= MIN_NAME_PROBABILITY
        return probability if is_name or WH_WORD_PATTERN.match(text) else 0.0
    is_short = len(text.split()) <= MAX_SHORT_TITLE_WORD_COUNT
    return 1.0 if is_short and probability >= MIN_TITLE_PROBABILITY else probability


def _reads_as_item(text: str) -> bool:
    """The classifier gives too much weight to the position of a statement or a description."""
    if find_topic_groups(text) or has_topic_head_noun(text) or WH_WORD_PATTERN.match(text):
        return False
    return ITEM_OPENING_PATTERN.match(text) is not None or not is_title_like(text)


def _is_item_by_position(lines: Sequence[Line], index: int, probability: float) -> bool:
    previous_text = lines[index - 1].text
    if previous_text.endswith("?") and not lines[index].follows_blank_line:
        precedes_question = all(line.heading_level for line in lines[index + 1 : index + 2])
        return precedes_question or probability < MIN_NON_ANSWER_PROBABILITY
    return previous_text in STANCES or _is_mnemonic(lines, index) or _is_list_item(lines, index)


def _is_list_item(lines: Sequence[Line], index: int) -> bool:
    """Detect one of the short lines after a lead-in such as "limited by:"."""
    previous_lines = lines[max(0, index - MAX_LIST_LENGTH) : index]
    next_lines = lines[index + 1 : index + 2]
    if not all(_is_term(line.text) and not line.follows_blank_line for line in next_lines):
        return False
    openers = dropwhile(
        lambda line: _is_term(line.text) and line.is_plain, reversed(previous_lines)
    )
    opener = next(openers, None)
    if not opener or opener.heading_level is not InferredLevel.LEAD_IN:
        return False
    return opener is previous_lines[-1] or not lines[index].follows_blank_line


def _is_term(text: str) -> bool:
    return len(text.split()) <= MAX_TERM_WORD_COUNT


def _is_mnemonic(lines: Sequence[Line], index: int) -> bool:
    text = lines[index].text
    initials = "".join(line.text[0] for line in lines[index + 1 : index + 1 + len(text)])
    return text == initials.upper()


def _has_rival(lines: Sequence[Line], index: int) -> bool:
    """Of two bare terms in a row either may be the heading, unless one has a sibling topic."""
    line = lines[index]
    if line.follows_blank_line or is_aspect_name(line.text) or WH_WORD_PATTERN.match(line.text):
        return False
    neighbors = [*lines[max(1, index - 1) : index], *lines[index + 1 : index + 2]]
    if not any(
        other.is_plain
        and len(other.text.split()) <= MAX_RIVAL_WORD_COUNT
        and not is_aspect_name(other.text)
        for other in neighbors
    ):
        return False
    groups = find_topic_groups(line.text)
    distant_lines = _get_distant_lines(lines, index) if groups else []
    return not any(groups & find_topic_groups(other.text) for other in distant_lines)


def _get_distant_lines(lines: Sequence[Line], index: int) -> list[Line]:
    """Return the lines near `index`, without that line and the two beside it."""
    before = lines[max(0, index - SEARCH_LINE_COUNT) : max(0, index - 1)]
    return [*before, *lines[index + 2 : index + SEARCH_LINE_COUNT]]


def _has_compared_topic(lines: Sequence[Line], index: int) -> bool:
    """Detect "veins" where "arteries" is near it but not beside it."""
    text = lines[index].text
    return is_compared_topic(text) and any(
        are_compared_topics(text, other.text) for other in _get_distant_lines(lines, index)
    )


def _divides_sections(lines: Sequence[Line], index: int) -> bool:
    """Detect a name between one section's last item and the next section's first aspect."""
    previous = lines[index - 1]
    precedes_aspect = any(
        line.heading_level is InferredLevel.ASPECT for line in lines[index + 1 : index + 2]
    )
    follows_item = bool(previous.marker or previous.indent)
    return precedes_aspect and follows_item and is_title_like(lines[index].text)


def _restarts_aspects(lines: Sequence[Line], index: int) -> bool:
    """Detect "wind" and "coal" in "wind, pros, ..., cons, ..., coal, pros, ..., cons, ..."."""
    names = [line.text.rstrip(":").lower() for line in lines[index : index + 2]]
    if (
        len(names) < 2
        or len(names[0].split()) > MAX_TERM_WORD_COUNT
        or not is_aspect_name(names[1])
    ):
        return False
    window = lines[max(0, index - SEARCH_LINE_COUNT) : index + SEARCH_LINE_COUNT]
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
