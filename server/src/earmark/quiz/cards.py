"""Builds one quiz card for each sung fact that has a key term."""

from collections.abc import Iterator, Sequence
from itertools import groupby
from uuid import UUID

import regex

from earmark.engine.lyrics.types import LineRole, LyricWord
from earmark.engine.output import TimedLine
from earmark.quiz.models import Card
from earmark.quiz.schemas import QuizCardWord
from earmark.songs.search import normalize_search_text

CONNECTIVES = {"also", "and"}
TOKEN_PATTERN = regex.compile(r"\d+\.\d+|[\p{Letter}\p{Number}]+")
# Reduces a singular and its plural to one stem: virus and viruses, antibody and antibodies.
PLURAL_SUFFIX_PATTERN = regex.compile(r"(?<=\p{Letter}{3})(?:ies|y|[es]+)$")


def find_statements(lines: Sequence[TimedLine]) -> Iterator[list[int]]:
    """Yield the line indexes of the first full statement of each fact."""

    def get_statement_key(index: int) -> tuple[int | None, LineRole, int]:
        return lines[index].line.fact_index, lines[index].line.role, lines[index].section_index

    seen_fact_indexes: set[int | None] = {None}
    for (fact_index, role, _), indexes in groupby(range(len(lines)), get_statement_key):
        if role is LineRole.STATEMENT and fact_index not in seen_fact_indexes:
            seen_fact_indexes.add(fact_index)
            yield list(indexes)


def split_into_stems(text: str) -> list[str]:
    """Make "Enzymes," and the first half of "enzyme-substrate" compare equal."""
    tokens = TOKEN_PATTERN.findall(normalize_search_text(text))
    return [PLURAL_SUFFIX_PATTERN.sub("", token) for token in tokens]


def mark_every_occurrence(words: Sequence[LyricWord]) -> list[QuizCardWord]:
    """Also mark repetitions of the key term, which would give the answer away."""
    indexed_stems = [
        (index, stem) for index, word in enumerate(words) for stem in split_into_stems(word.text)
    ]
    marked_indexes = {index for index, word in enumerate(words) if word.is_key_term}
    terms = [
        [stem for word in run for stem in split_into_stems(word.text)]
        for is_key_term, run in groupby(words, lambda word: word.is_key_term)
        if is_key_term
    ]
    for term in terms:
        for start in range(len(indexed_stems)):
            window = indexed_stems[start : start + len(term)]
            if [stem for _, stem in window] == term:
                marked_indexes.update(index for index, _ in window)
    return [
        QuizCardWord(text=word.text, is_key_term=index in marked_indexes)
        for index, word in enumerate(words)
    ]


def join_label(label: Sequence[LyricWord], sung_words: Sequence[LyricWord]) -> list[LyricWord]:
    """Drop the "also" that links a fact to the one before it, which the card does not show."""
    has_connective = bool(label) and sung_words[0].text.lower() in CONNECTIVES
    return [*label, *sung_words[has_connective:]]


def build_cards(song_id: UUID, lines: Sequence[TimedLine]) -> list[Card]:
    cards = []
    for indexes in find_statements(lines):
        first_line = lines[indexes[0]]
        sung_words = [word for index in indexes for word in lines[index].line.words]
        words = mark_every_occurrence(join_label(first_line.line.context_words, sung_words))
        blank_count = sum(word.is_key_term for word in words)
        if 0 < blank_count < len(words):
            cards.append(
                Card(
                    song_id=song_id,
                    line_index=indexes[0],
                    words=[word.model_dump() for word in words],
                    start_ms=first_line.start_ms,
                    end_ms=lines[indexes[-1]].end_ms,
                )
            )
    return cards
