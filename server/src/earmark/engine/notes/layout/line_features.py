"""The features from which the line classifier predicts a role. A change here needs retraining."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import pairwise

from earmark.engine.notes.english.dates import DATE_PATTERN, is_numbered_part
from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    LINE_CACHE_SIZE,
    get_content_lemmas,
    get_word_classes,
    get_zipf_frequency,
)
from earmark.engine.notes.english.phrases import Phrase, analyze_phrase, reports_quantity
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import INDENT_TOLERANCE, Line
from earmark.engine.notes.layout.plain_titles import (
    ASPECTS,
    MAX_ANALYZED_LENGTH,
    can_be_heading,
    is_aspect_name,
)
from earmark.engine.notes.layout.syllabus_topics import find_topic_groups, has_topic_head_noun

WINDOW_RADIUS = 10
MAX_TERM_WORD_COUNT = 4
MAX_GLOSSARY_TERM_WORD_COUNT = 3
MIN_PROSE_WORD_COUNT = 13
# Regularisation would otherwise shrink these rare but reliable cues too far.
STRONG_FEATURES = {
    *("aspect", "distant_sibling", "unlike_heading", "numbered_part"),
    *("-1:aspect", "-1:distant_sibling", "-1:heading", "heading_count=3", "alternating_term"),
}
STRONG_FEATURE_VALUE = 3.0
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
SEPARATOR_PATTERN = re.compile(r"=|: | [-–—] |→|,|“|\+")
PRONOUN_PATTERN = re.compile(r"(?i)\b(?:it|its|they|them|their|he|his|she|her|this)\b")
WH_WORD_PATTERN = re.compile(r"(?i)(?:why|how|what|when|where|who|if)\b")
TIME_WORD_PATTERN = re.compile(r"(?i)\b(?:start|beginning|middle|end|before|during|after|now)\b")
YEAR_END_PATTERN = re.compile(
    r"(?i)\b(?:(?:1\d|20)\d\d(?:[-–]\d+)?"
    r"|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w* \d\d)\)?$"
)
DIGIT_PATTERN = re.compile(r"\d")


@dataclass(frozen=True)
class LineSummary:
    kind: str  # A coarse class, for the features that combine neighbouring lines.
    shared_features: tuple[str, ...] = ()  # These also describe the line to its neighbours.
    own_features: tuple[str, ...] = ()
    words: tuple[str, ...] = ()  # Empty unless the wording was analysed.
    lemmas: frozenset[str] = frozenset()
    topic_groups: frozenset[int] = frozenset()

    @property
    def is_term(self) -> bool:
        return 0 < len(self.words) <= MAX_TERM_WORD_COUNT


def build_features(
    lines: Sequence[Line], find_groups: Callable[[str], frozenset[int]] = find_topic_groups
) -> list[dict[str, float]]:
    """Training replaces `find_groups`, to imitate notes on topics that are not listed."""
    summaries = [_summarize_line(line, find_groups) for line in lines]
    summaries = [_add_sibling_feature(summaries, index) for index in range(len(lines))]
    heading_count = sum(bool(line.heading_level) and line.text[-1] != "?" for line in lines[1:])
    has_blank_lines = any(line.follows_blank_line for line in lines[2:])
    feature_lists = [
        [
            f"heading_count={min(heading_count, 3)}",
            f"has_headings={heading_count > 1},{summaries[index].kind}",
            f"blank={line.follows_blank_line},{has_blank_lines}",
            *(f"next_blank={other.follows_blank_line}" for other in lines[index + 1 : index + 2]),
            *summaries[index].shared_features,
            *summaries[index].own_features,
            *_list_neighbor_features(summaries, index),
            *_list_repetition_features(summaries, index),
        ]
        if is_unmarked(line)
        else [*summaries[index].shared_features]
        for index, line in enumerate(lines)
    ]
    return [
        {name: STRONG_FEATURE_VALUE if name in STRONG_FEATURES else 1.0 for name in names}
        for names in feature_lists
    ]


def is_unmarked(line: Line) -> bool:
    """Return whether only the wording of `line` can tell its role."""
    return line.is_plain and line.indent <= INDENT_TOLERANCE


def _summarize_line(line: Line, find_groups: Callable[[str], frozenset[int]]) -> LineSummary:
    if not is_unmarked(line):
        kind = "heading" if line.heading_level else "item"
        return LineSummary(kind, (kind,))
    summary = _summarize_text(line.text)
    if not (summary.is_term and (groups := find_groups(line.text))):
        return summary
    kind = "adjectival_topic" if summary.kind.startswith("ADJECTIVE") else "topic"
    features = (*summary.shared_features, kind)
    return replace(summary, kind=kind, shared_features=features, topic_groups=groups)


@lru_cache(maxsize=LINE_CACHE_SIZE)
def _summarize_text(text: str) -> LineSummary:
    words = tuple(text.lower().split())
    if len(text) > MAX_ANALYZED_LENGTH or (len(words) >= MIN_PROSE_WORD_COUNT and text[-1] == "."):
        return LineSummary("prose", ("prose", "end=.", "unlike_heading", "word_count=9"))
    phrase = analyze_phrase(expand_shorthand(text.rstrip(".") or text))
    size = "short" if len(words) <= 2 else "medium" if len(words) <= 4 else "long"
    separator = SEPARATOR_PATTERN.search(phrase.text)
    flags = {
        "aspect": is_aspect_name(text),
        f"has_aspect,{size}": ASPECTS.occurs_in(text),
        f"has_head_noun,{size}": has_topic_head_noun(text),
        f"has_pronoun,{size}": PRONOUN_PATTERN.search(text),
        f"has_time,{size}": TIME_WORD_PATTERN.search(text),
        f"wh_word,{size}": WH_WORD_PATTERN.match(text),
        f"has_digit,{size}": DIGIT_PATTERN.search(text),
        "dated_name": len(words) > 1 and YEAR_END_PATTERN.search(text) and not phrase.verb,
        "date": DATE_PATTERN.fullmatch(text),
        "numbered_part": is_numbered_part(text),
        "descriptive": DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text),
        f"end={text[-1]}": text[-1] in ".?!",
        "unlike_heading": not can_be_heading(text),
        "reports_quantity": reports_quantity(phrase),
        "upper_case": text.isupper(),
        "title_case": len(words) > 1 and text.istitle(),
    }
    kind = "aspect" if flags["aspect"] else f"{phrase.shape.name},{size}"
    shared_features = (
        *(name for name, value in flags.items() if value),
        f"word_count={min(len(words), 6) if len(words) < 9 else 9}",
        f"shape={phrase.shape.name}",
        f"kind={kind},{bool(separator)}",
        f"separator={separator[0].strip() if separator else ''}",
        *_list_opening_features(phrase, size),
    )
    own_features = tuple(_list_word_features(phrase, size))
    lemmas = frozenset(get_content_lemmas(phrase.text))
    return LineSummary(kind, shared_features, own_features, words, lemmas)


def _list_opening_features(phrase: Phrase, size: str) -> Iterator[str]:
    for token in phrase.tokens[:1]:
        yield f"first_tag={token.tag}"
        yield f"first_classes={sorted(get_word_classes(token.text))}"
        yield f"first_zipf={int(get_zipf_frequency(token.text.lower()))},{size}"


def _list_word_features(phrase: Phrase, size: str) -> Iterator[str]:
    words = [token.text.lower() for token in phrase.tokens]
    if not words:
        return
    frequencies = [int(get_zipf_frequency(word)) for word in words if word.isalpha()] or [0]
    yield from (f"first={words[0]}", f"first_suffix={words[0][-2:]}")
    yield from (f"last={words[-1]}", f"last_suffix={words[-1][-3:]}")
    yield f"last_tag={phrase.tokens[-1].tag}"
    yield f"last_classes={sorted(get_word_classes(words[-1]))},{size}"
    yield f"tags={[token.tag for token in phrase.tokens[:3]]}"
    yield from (f"min_zipf={min(frequencies)},{size}", f"max_zipf={max(frequencies)},{size}")
    yield from (f"word={word}" for word in words if word in FUNCTION_WORDS)


def _get_distant_summaries(summaries: Sequence[LineSummary], index: int) -> list[LineSummary]:
    """Return the window around `index`, without that line and the two beside it."""
    before = summaries[max(0, index - WINDOW_RADIUS) : max(0, index - 1)]
    return [*before, *summaries[index + 2 : index + 1 + WINDOW_RADIUS]]


def _get_adjacent_summaries(summaries: Sequence[LineSummary], index: int) -> list[LineSummary]:
    """The title is left out, because it often names one of the topics below it."""
    return [*summaries[max(1, index - 1) : index], *summaries[index + 1 : index + 2]]


def _add_sibling_feature(summaries: Sequence[LineSummary], index: int) -> LineSummary:
    """Sibling topics are a list when they are adjacent, and headings when they are apart."""
    summary = summaries[index]
    if not summary.topic_groups:
        return summary
    for kind, others in (
        ("adjacent_sibling", _get_adjacent_summaries(summaries, index)),
        ("distant_sibling", _get_distant_summaries(summaries, index)),
    ):
        if any(summary.topic_groups & other.topic_groups for other in others):
            return replace(summary, kind=kind, shared_features=(*summary.shared_features, kind))
    return summary


def _list_neighbor_features(summaries: Sequence[LineSummary], index: int) -> Iterator[str]:
    summary = summaries[index]
    for offset in (-2, -1, 1, 2):
        if not 0 <= index + offset < len(summaries):
            yield f"{offset}:edge"
            continue
        other = summaries[index + offset]
        if abs(offset) > 1:
            yield f"{offset}:{other.kind}"
            continue
        yield from (f"{offset}:{feature}" for feature in other.shared_features)
        yield f"{offset}:kinds={summary.kind},{other.kind}"
        if summary.words and other.words:
            yield f"{offset}:length={max(-3, min(3, len(other.words) - len(summary.words)))}"
        if summary.lemmas & other.lemmas:
            yield f"{offset}:shares_lemma,{summary.is_term}"


def _list_repetition_features(summaries: Sequence[LineSummary], index: int) -> Iterator[str]:
    """Sibling headings repeat each other's words: "small stars", "big stars"."""
    summary = summaries[index]
    if not summary.words:
        return
    distant = _get_distant_summaries(summaries, index)
    adjacent = _get_adjacent_summaries(summaries, index)
    for name, others in (("distant", distant), ("adjacent", adjacent)):
        wordings = [
            other.words for other in others if other.words and other.is_term == summary.is_term
        ]
        if summary.words in wordings:
            yield f"{name}:same_words,{summary.is_term}"
        elif any(words[-1] == summary.words[-1] for words in wordings):
            yield f"{name}:same_last_word,{summary.is_term}"
        elif any(words[0] == summary.words[0] for words in wordings):
            yield f"{name}:same_first_word,{summary.is_term}"
    lengths = [
        len(other.words) or MIN_PROSE_WORD_COUNT
        for other in summaries[max(0, index - 4) : index + 6]
    ]
    is_term = [length <= MAX_GLOSSARY_TERM_WORD_COUNT for length in lengths]
    if len(is_term) >= 6 and all(first != second for first, second in pairwise(is_term)):
        yield (
            "alternating_term"
            if len(summary.words) <= MAX_GLOSSARY_TERM_WORD_COUNT
            else "alternating_definition"
        )
    if index and summary.lemmas & summaries[0].lemmas:
        yield f"shares_title_lemma,{summary.is_term}"
    short_count = sum(0 < len(other.words) <= 2 for other in distant)
    yield f"short_ratio={5 * short_count // (len(distant) + 1)},{min(len(summary.words), 4)}"
