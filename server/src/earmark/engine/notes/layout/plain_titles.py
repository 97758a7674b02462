"""Telling a heading from a short item when neither has a bullet, an indent or a colon."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import pairwise

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.comparisons import are_compared_topics, is_compared_topic
from earmark.engine.notes.english.dates import DATE_PATTERN, is_numbered_part
from earmark.engine.notes.english.lexicon import (
    LINE_CACHE_SIZE,
    count_words,
    get_verb_tags,
    is_dictionary_word,
)
from earmark.engine.notes.english.phrases import (
    Shape,
    analyze_phrase,
    is_plural_phrase,
    reports_quantity,
)
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line

MAX_HEADING_WORD_COUNT = 8
MAX_LOWER_CASE_TITLE_WORD_COUNT = 5
MAX_TERM_WORD_COUNT = 3
PARALLEL_LINE_COUNT = 6
NEARBY_LINE_COUNT = 12
MAX_ANALYZED_LENGTH = 200
ASPECTS = WordList("aspects", "classifying_aspects", "descriptive_aspects", "stances")
ASPECT_MODIFIERS = WordList("aspect_modifiers")
SECTION_NAMES = WordList("skipped_headings", "doubtful_headings")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
VERDICTS = WordList("true_labels", "false_labels")

NON_TITLE_PATTERN = regex.compile(r'[=→"“<>?↑↓\ufffd]|[.,;]$')
SEPARATOR_PATTERN = regex.compile(r": | [-–—] |, ")
LIST_NAME_PATTERN = regex.compile(r"(?P<aspect>\w+s) of \w+")
CASE_STUDY_PATTERN = regex.compile(r"((?:[\p{L}'&.-]+,? ){1,4})\(?(?:1\d|20)\d\d(?:[-–]\d+)?\)?")
DEPENDENT_START_PATTERN = regex.compile(r"(?i)(?:it|its|they|their|he|his|she|her)\b|[\"“‘']")


@lru_cache(maxsize=LINE_CACHE_SIZE)
def is_title_like(text: str) -> bool:
    if count_words(text) > MAX_HEADING_WORD_COUNT or NON_TITLE_PATTERN.search(text):
        return False
    if text in VERDICTS or not regex.search(r"[\p{L}\d]{2}", text):
        return False
    content_words = regex.findall(r"\b\p{L}{4,}", text)
    if len(content_words) > 1 and all(word[0].isupper() for word in content_words):
        return not regex.search(r"(?i)\b(?:is|are|was|were)\b", text)
    return count_words(text) <= 2 or analyze_phrase(text.rstrip(":")).shape is not Shape.CLAUSE


def is_aspect_name(text: str) -> bool:
    """Return whether `text` names a part of any topic: "Causes", "Primary effects", "For"."""
    return ASPECT_MODIFIERS.remove_occurrences(text) in ASPECTS or text.lower() in {
        "for",
        "against",
    }


def _is_list_name(text: str) -> bool:
    """Detect a plural aspect with a short topic: "uses of glucose"."""
    name = LIST_NAME_PATTERN.fullmatch(text)
    return name is not None and name["aspect"] in ASPECTS


def starts_group(line: Line, next_line: Line) -> bool:
    return line.follows_blank_line and not next_line.follows_blank_line


def is_plain_title(lines: Sequence[Line], index: int, heading_index: int | None) -> bool:
    """`heading_index` is that of the nearest heading before `lines[index]`."""
    text, next_text = lines[index].text, lines[index + 1].text
    if not is_title_like(text):
        return False
    if is_aspect_name(text) or text in SECTION_NAMES:
        return True
    if separator := SEPARATOR_PATTERN.search(text):
        # Only the first line is read as "Title: Subtitle", and not when it starts a glossary.
        starts_glossary = regex.match(rf"[\w '()]{{1,30}}{separator[0]}", next_text)
        return index == 0 and not starts_glossary and bool(regex.search(r"[:–—-] \p{Lu}", text))
    if is_aside(text):
        return False
    follows_heading = heading_index == index - 1
    if is_numbered_part(text):
        nearby_lines = _get_nearby_lines(lines, index)
        is_only_date = sum(bool(DATE_PATTERN.fullmatch(line.text)) for line in nearby_lines) == 1
        return not (follows_heading and is_only_date)
    is_short = count_words(text) <= MAX_LOWER_CASE_TITLE_WORD_COUNT or text.split()[-1].istitle()
    initials = "".join(line.text[0] for line in lines[index + 1 : index + 1 + len(text)])
    if (index == 0 and is_short) or (_is_shouted(text) and text != initials.upper()):
        return True
    if _precedes_repeated_aspects(text, next_text, lines):
        return True
    if starts_group(lines[index], lines[index + 1]):
        return not follows_heading or analyze_phrase(text).shape is Shape.NOUN_PHRASE
    return _is_title_by_wording(lines, index, follows_heading=follows_heading)


def _get_nearby_lines(lines: Sequence[Line], index: int) -> Sequence[Line]:
    return lines[max(0, index - NEARBY_LINE_COUNT) : index + NEARBY_LINE_COUNT]


def _is_title_by_wording(lines: Sequence[Line], index: int, *, follows_heading: bool) -> bool:
    text, next_text = lines[index].text, lines[index + 1].text
    nearby_lines = _get_nearby_lines(lines, index)
    peers = lines[index : index + NEARBY_LINE_COUNT] if follows_heading else nearby_lines
    if is_compared_topic(text) and any(are_compared_topics(text, line.text) for line in peers):
        ends_list = not follows_heading and is_compared_topic(lines[index - 1].text)
        return not ends_list and not is_compared_topic(next_text)
    if _is_list_name(text):
        return True
    # Of two bare terms in a row, either may be the heading: "measles", "virus", "causes a rash".
    if not follows_heading and _is_bare_term(lines[index - 1]) and not is_name(text):
        return False
    if is_case_study(text) and _has_detail(lines[index + 1 : index + 3]):
        # The only one, directly under a heading, is that heading's place and date.
        return not follows_heading or sum(is_case_study(line.text) for line in nearby_lines) > 1
    if _names_one_kind(text, nearby_lines):
        return True
    return _is_term(text) and (
        _is_described_next(lines, index, follows_heading=follows_heading)
        or (not follows_heading and _starts_parallel_section(lines, index))
    )


def _is_shouted(text: str) -> bool:
    """A line of several non-words in capitals is a mnemonic."""
    return text.isupper() and (" " not in text or any(map(is_dictionary_word, text.split())))


def is_case_study(text: str) -> bool:
    """Detect the name and year of an event or a study: "boscastle flood 2004", "Asch (1951)"."""
    name = CASE_STUDY_PATTERN.fullmatch(text)
    phrase = analyze_phrase(name[1]) if name and not DATE_PATTERN.fullmatch(text) else None
    if phrase is None or (phrase.verb and phrase.verb.text.endswith("ed")):
        return False
    return not any(
        token.tag in {"VBD", "VBN"} or token.text in {"in", "by", "from", "until"}
        for token in phrase.tokens
    )


def _has_detail(lines: Sequence[Line]) -> bool:
    """Return whether one of `lines` has no subject of its own and comes before any new topic."""
    for line in lines:
        is_dated = DATE_PATTERN.search(line.text) or regex.search(r"\b\d\d$", line.text)
        if is_dated or is_compared_topic(line.text) or is_aspect_name(line.text):
            return False
        phrase = analyze_phrase(expand_shorthand(line.text[:MAX_ANALYZED_LENGTH]))
        is_short = count_words(line.text) <= 2 and line is lines[0]
        is_bare = phrase.shape is Shape.NOUN_PHRASE and (is_short or line.text[0].isdigit())
        if is_bare or phrase.shape is Shape.PREDICATE or reports_quantity(phrase):
            return True
    return False


def _precedes_repeated_aspects(text: str, next_text: str, lines: Sequence[Line]) -> bool:
    """Detect "wind" and "coal" in "wind, pros, ..., cons, ..., coal, pros, ..., cons, ..."."""
    if not is_aspect_name(next_text.rstrip(":")) or count_words(text) > MAX_TERM_WORD_COUNT:
        return False
    aspects = (line.text.lower() for line in lines if is_aspect_name(line.text.rstrip(":")))
    first_aspect = next(aspects)
    return first_aspect == next_text.lower() and first_aspect in aspects


def _names_one_kind(text: str, nearby_lines: Sequence[Line]) -> bool:
    """Detect headings such as "small stars" and "big stars", each above a longer line."""
    if count_words(text) != 2:
        return False
    next_word_counts = [
        count_words(next_line.text)
        for line, next_line in pairwise(nearby_lines)
        if line.text.split()[1:] == text.split()[1:]
    ]
    return len(next_word_counts) > 1 and min(next_word_counts) > 3


def _is_term(text: str) -> bool:
    phrase = analyze_phrase(expand_shorthand(text))
    if count_words(text) > MAX_LOWER_CASE_TITLE_WORD_COUNT and not text.split()[-1].istitle():
        return False
    if phrase.shape is not Shape.NOUN_PHRASE or DESCRIPTIVE_ADJECTIVES.starts_text(text):
        return False
    has_comment = any(
        token.tag in {"VBN", "VBD", "JJR", "RBR", "TO"} for token in phrase.tokens[1:]
    )
    return not has_comment and not regex.search(r"^\d{1,3}\b|%| (?:but|against|eg) ", text)


def _is_bare_term(line: Line) -> bool:
    return line.is_plain and (line.text.isalpha() or is_name(line.text)) and _is_term(line.text)


def _is_described_next(lines: Sequence[Line], index: int, *, follows_heading: bool) -> bool:
    text, next_text = lines[index].text, lines[index + 1].text
    if is_compared_topic(next_text) or all(map(DATE_PATTERN.search, (text, next_text))):
        return False
    is_capitalized = regex.match(r"\p{Lu}\p{Ll}", text) is not None
    changes_case = next_text[0].islower() and lines[0].text[0].isupper()
    if is_capitalized and (changes_case or next_text.endswith(".")):
        return True
    if follows_heading and index > 1:
        return is_name(text) and bool(DEPENDENT_START_PATTERN.match(next_text))
    next_phrase = analyze_phrase(expand_shorthand(next_text[:MAX_ANALYZED_LENGTH]))
    next_shape = next_phrase.shape
    if next_shape is Shape.PREDICATE and next_phrase.verb:
        return get_verb_tags(next_phrase.verb.text) != {"VB"} or is_plural_phrase(text)
    if DEPENDENT_START_PATTERN.match(next_text):
        return True
    if count_words(text) > 2:
        return False
    is_attribute = DESCRIPTIVE_ADJECTIVES.starts_text(next_text) or regex.match(
        r"\d{1,3} ", next_text
    )
    is_short_attribute = is_attribute and (" " not in text or count_words(next_text) <= 2)
    if next_shape is Shape.ADJECTIVE or is_short_attribute:
        # Directly under "Types of rock", "igneous" is an item and not the subject of the next.
        return bool(is_attribute) or " " in text + next_text or is_name(text)
    ends_list = not follows_heading and is_title_like(lines[index - 1].text)
    return is_capitalized and next_shape is Shape.CLAUSE and not ends_list


def _starts_parallel_section(lines: Sequence[Line], index: int) -> bool:
    """Sections that compare things end their lines alike: "6300 died", "9000 died"."""
    before = lines[max(0, index - PARALLEL_LINE_COUNT) : index]
    after = lines[index + 1 : index + 1 + PARALLEL_LINE_COUNT // 2]
    endings_before, endings_after = (
        {line.text.lower().split()[-1] for line in side if 1 < count_words(line.text) <= 4}
        for side in (before, after)
    )
    if any(is_compared_topic(line.text) for line in after):
        return False
    first_word = lines[index].text.split()[0]
    is_short = count_words(lines[index].text) <= MAX_TERM_WORD_COUNT
    return is_short and is_name(first_word) and not endings_before.isdisjoint(endings_after)
