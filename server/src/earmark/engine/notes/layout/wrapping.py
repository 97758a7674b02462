"""Rejoining of sentences that were broken across lines."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise, takewhile

import regex

from earmark.engine.notes.english.lexicon import get_zipf_frequency, is_dictionary_word
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line, split_paragraphs
from earmark.engine.notes.layout.source_text import SourceText
from earmark.engine.notes.layout.verse import is_stanza, join_verse_lines

MIN_WRAP_WIDTH = 30
MIN_UNPUNCTUATED_WRAP_WIDTH = 60
MAX_OVERLONG_LINE_RATIO = 0.1
MIN_WRAPPED_RATIO = 0.7
MIN_FULL_LINE_RATIO = 0.85  # Proportional fonts fit a varying number of characters on a line.
MIN_CONTINUED_LINE_RATIO = 0.75
MIN_UNHYPHENATED_ZIPF = 1.5
MAX_QUOTED_LINE_COUNT = 5
MAX_ITEM_ENDING_WORD_COUNT = 4

NON_FINAL_WORDS = WordList("non_final_words")
RARELY_FINAL_WORDS = WordList("prepositions", "auxiliaries", "subordinators")
SENTENCE_OPENERS = WordList("function_words")
SENTENCE_END_PATTERN = regex.compile(r"[.!?:][\"”’')]*$")
LOWER_CASE_START_PATTERN = regex.compile(r"\p{Ll}+\b(?! ?[=:])|\([^()]{1,40}\)[.,](?: |$)")
PROSE_PATTERN = regex.compile(r"[\w)”%]{2}[.?](?: \p{Lu}|$)")
ENCLOSED_PATTERN = regex.compile(r'\([^()]{0,400}\)|“[^“”]{0,400}”|(?<!\S)"[^"]{0,400}(?<=\S)"')
PAGE_NUMBER_PATTERN = regex.compile(r"\d{1,2}")
HYPHEN_END_PATTERN = regex.compile(r"\p{Ll}{2}-$")
WRAPPED_QUESTION_PATTERN = regex.compile(
    r"(?:How|Why|What) (?:did|do|does|is|are|was|were) [^\n.?:]{8,}\n(?!How|Wh)\S+(?: \S+){0,2}\?"
)
STRANDED_PATTERN = regex.compile(r"(?r)\b(?:rid|made|aware|scared|afraid|proud|think|care) of$")
CAPITALIZED_PATTERN = regex.compile(r"\P{L}*\p{Lu}(?!\p{Lu}+ \p{Ll})")
ENTRY_START_PATTERN = regex.compile(
    r"(?:[QA]\d*[:.]|[\p{Lu}\d][^.:=–]{0,30}:|\w[^.:=–]{0,30} [=–-]) "
)


def join_wrapped_lines(lines: Sequence[Line]) -> list[Line]:
    # A page number can fall in the middle of a wrapped sentence.
    lines = _close_page_gaps(_remove_page_numbers(lines))
    wrap_width = _measure_wrap_width(lines)
    has_narrow_wraps = _has_narrow_wraps(lines)
    joined_lines: list[Line] = []
    for paragraph in split_paragraphs(lines):
        if is_stanza(paragraph, follows_stanza=bool(joined_lines) and joined_lines[-1].is_verse):
            joined_lines.append(join_verse_lines(paragraph))
        else:
            groups = _group_wrapped_lines(paragraph, wrap_width, has_narrow_wraps=has_narrow_wraps)
            joined_lines += map(_join_lines, groups)
    return joined_lines


def _group_wrapped_lines(
    lines: Sequence[Line], wrap_width: int | None, *, has_narrow_wraps: bool
) -> list[list[Line]]:
    groups = [[lines[0]]]
    closing_index = 0
    for index, (line, next_line) in enumerate(pairwise(lines)):
        if index >= closing_index:
            closing_index = index + _count_enclosed_lines(
                lines[index : index + MAX_QUOTED_LINE_COUNT]
            )
        is_wrapped = _is_full(line, next_line, wrap_width) or _is_broken_sentence(
            line, next_line, is_continuation=len(groups[-1]) > 1
        )
        is_wrapped = is_wrapped or (has_narrow_wraps and _is_narrow_wrap(line, next_line))
        if index >= closing_index and not is_wrapped:
            groups.append([])
        groups[-1].append(next_line)
    return groups


def _remove_page_numbers(lines: Sequence[Line]) -> list[Line]:
    return [
        line
        for index, line in enumerate(lines)
        if not (line.is_plain and PAGE_NUMBER_PATTERN.fullmatch(line.text))
        or (index > 0 and lines[index - 1].text.endswith(("?", ":", "=")))
    ]


def _close_page_gaps(lines: Sequence[Line]) -> list[Line]:
    """Blank lines around a page break do not end a sentence that continues in lower case."""
    return [
        replace(line, follows_blank_line=False)
        if line.follows_blank_line and previous and _is_split_sentence(previous, line)
        else line
        for previous, line in pairwise([None, *lines])
        if line
    ]


def _is_split_sentence(line: Line, next_line: Line) -> bool:
    last_word = line.text.split()[-1]
    is_unfinished = last_word in NON_FINAL_WORDS or last_word in RARELY_FINAL_WORDS
    is_wrapped = len(line.text) >= MIN_WRAP_WIDTH and _starts_in_lower_case(line)
    is_prose = PROSE_PATTERN.search(next_line.text) and not SENTENCE_END_PATTERN.search(line.text)
    return (
        bool(is_prose)
        and (is_unfinished or (is_wrapped and "," in line.text))
        and _starts_in_lower_case(next_line)
    )


def _measure_wrap_width(lines: Sequence[Line]) -> int | None:
    """Return None unless most lines that start in lower case follow one that reaches the margin."""
    lengths = sorted((len(line.text) for line in lines if not line.table), reverse=True)
    width = lengths[int(MAX_OVERLONG_LINE_RATIO * len(lengths))] if lengths else 0
    if width < MIN_WRAP_WIDTH:
        return None
    continued_pairs = [
        pair
        for pair in pairwise(lines)
        if _starts_in_lower_case(pair[1]) or _is_broken_sentence(*pair)
    ]
    wrapped_count = sum(_is_full(*pair, width) for pair in continued_pairs)
    full_count = sum(_is_full(*pair, width) for pair in pairwise(lines))
    if wrapped_count < max(1, MIN_WRAPPED_RATIO * len(continued_pairs), full_count / 3):
        return None
    if any(line.text.endswith(".") for line in lines):
        return width
    capitalized_count = sum(line.text[0].isupper() for line in lines)
    is_wrapped = width >= MIN_UNPUNCTUATED_WRAP_WIDTH and 1 < wrapped_count <= capitalized_count
    return width if is_wrapped else None


def _has_narrow_wraps(lines: Sequence[Line]) -> bool:
    """On slides that capitalise every item, each lower-case line continues the one before it."""
    pairs = [pair for pair in pairwise(lines) if _starts_in_lower_case(pair[1])]
    is_narrow = all(len(line.text) <= MIN_UNPUNCTUATED_WRAP_WIDTH for line in lines)
    opening_count = sum(not line.text[0].islower() for line in lines)
    has_lower_case_item = any(line.marker and line.text[0].islower() for line in lines)
    is_capitalized = 1 < len(pairs) <= opening_count and not has_lower_case_item
    return is_narrow and is_capitalized and all(_is_narrow_wrap(*pair) for pair in pairs)


def _is_narrow_wrap(line: Line, next_line: Line) -> bool:
    is_full = len(line.text) + len(next_line.text.split()[0]) >= MIN_WRAP_WIDTH
    is_aligned = next_line.indent <= line.indent + len(line.marker) + 1
    return (
        is_full
        and is_aligned
        and _can_continue(line, next_line)
        and _starts_in_lower_case(next_line)
    )


def _starts_in_lower_case(line: Line) -> bool:
    return line.is_plain and LOWER_CASE_START_PATTERN.match(line.text) is not None


def _can_continue(line: Line, next_line: Line) -> bool:
    is_open = not (line.heading_level or line.table or SENTENCE_END_PATTERN.search(line.text))
    return (
        is_open
        and next_line.is_plain
        and not (next_line.follows_blank_line or next_line.is_decorated)
    )


def _is_full(line: Line, next_line: Line, wrap_width: int | None) -> bool:
    if wrap_width is None or not _can_continue(line, next_line):
        return False
    next_word = next_line.text.split()[0]
    starts_sentence = next_word.istitle() and next_word in SENTENCE_OPENERS
    has_open_sentence = regex.search(r"[.!?] \S+(?: \S+)?$", line.text)
    if starts_sentence or (ENTRY_START_PATTERN.match(next_line.text) and not has_open_sentence):
        return False
    ratio = MIN_CONTINUED_LINE_RATIO if _starts_in_lower_case(next_line) else MIN_FULL_LINE_RATIO
    return len(line.text) + 1 + len(next_word) > wrap_width * ratio


def _is_broken_sentence(line: Line, next_line: Line, *, is_continuation: bool = False) -> bool:
    if not _can_continue(line, next_line):
        return False
    text, next_text = line.text, next_line.text
    last_word = text.split()[-1]
    is_long = is_continuation or len(text) >= MIN_WRAP_WIDTH
    if HYPHEN_END_PATTERN.search(last_word) or WRAPPED_QUESTION_PATTERN.fullmatch(
        f"{text}\n{next_text}"
    ):
        return True
    if last_word.islower() and last_word in NON_FINAL_WORDS and "=" not in text:
        # In lower-case notes, "of" can end a line: "what it is made of".
        is_stranded = last_word == "of" and text[0].islower() and STRANDED_PATTERN.search(text)
        is_name = last_word == "a" and len(text.split()) == 2  # "vitamin a"
        return (is_long or next_text[0].islower()) and not (is_stranded or is_name)
    # Unpunctuated notes can end a line with a preposition: "energy is passed on".
    is_prose = PROSE_PATTERN.search(f"{text} {next_text}") is not None
    is_unfinished = text.endswith(",") or (last_word.islower() and last_word in RARELY_FINAL_WORDS)
    if not _starts_in_lower_case(next_line):
        is_item_end = bool(line.marker) and text[0].isupper() and _is_item_ending(next_line, line)
        return is_long and is_unfinished and (is_prose or is_item_end)
    if ENTRY_START_PATTERN.match(next_text) and not (is_prose and is_unfinished):
        return False
    offset = next_line.indent - line.indent
    # After a lower-case item, an unindented lower-case line is as likely to be the next heading.
    is_hanging = (
        bool(line.marker)
        and offset <= len(line.marker) + 1
        and (offset > 0 or is_unfinished or CAPITALIZED_PATTERN.match(text) is not None)
    )
    continues_capital = text[0].isupper() and is_unfinished and len(next_text.split()) > 2
    return is_long and (
        is_hanging
        or continues_capital
        or next_text.endswith(".")
        or (is_prose and (is_unfinished or is_continuation))
    )


def _is_item_ending(line: Line, item: Line) -> bool:
    """A slide wraps a bullet without indenting the rest, which may be a name or a date."""
    is_short = len(line.text.split()) <= MAX_ITEM_ENDING_WORD_COUNT
    return is_short and line.indent <= item.indent + len(item.marker) + 1


def _count_enclosed_lines(lines: Sequence[Line]) -> int:
    """Return how many lines continue a quotation or bracket that the first of `lines` opens."""
    following_lines = takewhile(lambda line: line.is_plain and not lines[0].table, lines[1:])
    text = "\n".join(line.text for line in (lines[0], *following_lines))
    return sum(
        match[0].count("\n")
        for match in ENCLOSED_PATTERN.finditer(text)
        if match.start() < len(lines[0].text)
    )


def _join_lines(lines: Sequence[Line]) -> Line:
    if len(lines) == 1:
        return lines[0]
    parts = [_end_line(line.content, next_line.text) for line, next_line in pairwise(lines)]
    return replace(lines[0], content=SourceText.from_parts([*parts, lines[-1].content]))


def _end_line(content: SourceText, next_text: str) -> SourceText:
    prefix = regex.search(r"(?r)(\p{L}{2,})-$", content.text)
    suffix = regex.match(r"\p{L}+", next_text)
    if not prefix or not suffix:
        return content.append_text(" ")
    is_one_word = get_zipf_frequency(prefix[1] + suffix[0]) >= MIN_UNHYPHENATED_ZIPF
    is_compound = not is_one_word and is_dictionary_word(suffix[0])
    return content if is_compound or suffix[0][0].isupper() else content[:-1]
