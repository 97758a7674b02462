"""Ranks facts by what they teach for the time that they take to sing."""

import math
from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    collect_stems,
    count_finite_verbs,
    has_mathematics,
    split_label,
)
from earmark.engine.lyrics.tokens import Phrase, count_syllables
from earmark.engine.notes.types import Fact, FactKind

MIN_WORDS_PER_SECOND, MAX_WORDS_PER_SECOND = 0.5, 3.5
SHORT_NOTES_WORDS_PER_SECOND = 1.0  # About 800 characters for a Standard song.
MAX_CLEAR_WEAKNESS = 0.2
NO_TERM_WEAKNESS = 0.15
OPENING_FACT_COUNT = 5
MAX_COUNTED_FACT_WORD_COUNT = 40  # A fact too long to sing must not use up the allowance.

TOPIC_DEFINITION_BONUS = 0.4
TOPIC_MENTION_BONUS = 0.1
EARLY_FACT_BONUS = 0.12  # Notes give the fundamentals before the details.
LABEL_PENALTY = 0.3  # For a fact that is all label.
MAX_FREE_LABEL_SYLLABLE_COUNT = 4
FRAGMENT_PENALTY = 0.08
PRONOUN_SUBJECT_PENALTY = 0.1
MIN_PRIORITY = 0.05

BASE_VALUE = 1.0
PRIORITY_WEIGHT = 14.0
TYPICAL_FACT_SYLLABLE_COUNT = 22
LENGTH_EXPONENT = 0.7  # A fact of twice the length teaches less than twice as much.


def preselect_facts(facts: Sequence[Fact], max_seconds: int) -> dict[int, Fact]:
    """Map indexes to the facts worth analysing: up to about three songs' worth of clear ones.

    Weak facts are added, least weak first, only up to half a song. Short notes keep all of theirs.
    """
    weaknesses = [fact.doubt + NO_TERM_WEAKNESS * (not fact.has_subject_term) for fact in facts]
    is_short = sum(map(_count_fact_words, facts)) <= SHORT_NOTES_WORDS_PER_SECOND * max_seconds
    min_word_count = math.inf if is_short else MIN_WORDS_PER_SECOND * max_seconds
    clear_indexes = sorted(
        (index for index, weakness in enumerate(weaknesses) if weakness <= MAX_CLEAR_WEAKNESS),
        key=lambda index: (index >= OPENING_FACT_COUNT, -facts[index].importance),
    )
    indexes_by_weakness = sorted(range(len(facts)), key=weaknesses.__getitem__)
    selected: dict[int, Fact] = {}
    _extend_selection(selected, facts, clear_indexes, MAX_WORDS_PER_SECOND * max_seconds)
    _extend_selection(selected, facts, indexes_by_weakness, min_word_count)
    return dict(sorted(selected.items()))


def _extend_selection(
    selected: dict[int, Fact], facts: Sequence[Fact], indexes: Sequence[int], word_count: float
) -> None:
    """Add `indexes` until `selected` has `word_count` words. A step adds its sequence in order."""
    remaining_count = word_count - sum(map(_count_fact_words, selected.values()))
    for index in indexes:
        if remaining_count <= 0:
            return
        for member_index in _list_sequence_indexes(facts, index):
            if remaining_count > 0 and member_index not in selected:
                selected[member_index] = facts[member_index]
                remaining_count -= _count_fact_words(facts[member_index])


def _list_sequence_indexes(facts: Sequence[Fact], index: int) -> list[int]:
    sequence_index = facts[index].sequence_index
    if sequence_index is None:
        return [index]
    return [other for other, fact in enumerate(facts) if fact.sequence_index == sequence_index]


def _count_fact_words(fact: Fact) -> int:
    return min(len(fact.text.split()), MAX_COUNTED_FACT_WORD_COUNT)


def prioritize_statements(statements: Sequence[Statement], topic: Phrase) -> list[Statement]:
    """Favour facts that are about the topic, come early and read as sentences."""
    return [
        replace(
            statement,
            priority=max(
                MIN_PRIORITY,
                statement.fact.importance
                + EARLY_FACT_BONUS * (1 - index / len(statements))
                + _compute_topic_bonus(statement, collect_stems(topic))
                - _compute_wording_penalty(statement),
            ),
        )
        for index, statement in enumerate(statements)
    ]


def _compute_topic_bonus(statement: Statement, topic_stems: set[str]) -> float:
    if not topic_stems:
        return 0.0
    key_stems = collect_stems(tuple(token for token in statement.phrase if token.is_key_term))
    is_defined = statement.fact.kind is FactKind.DEFINITION and set() < key_stems <= topic_stems
    mention_ratio = len(topic_stems & collect_stems(statement.phrase)) / len(topic_stems)
    return TOPIC_DEFINITION_BONUS * is_defined + TOPIC_MENTION_BONUS * mention_ratio


def _compute_wording_penalty(statement: Statement) -> float:
    label, body = split_label(statement.phrase)
    context = tuple(token for token in label if not token.is_key_term)
    excess_count = max(0, count_syllables(context) - MAX_FREE_LABEL_SYLLABLE_COUNT)
    is_fragment = bool(context) and not count_finite_verbs(body) and not has_mathematics(body)
    return (
        LABEL_PENALTY * excess_count / statement.syllable_count
        + FRAGMENT_PENALTY * (is_fragment + sum("," in token.suffix for token in label))
        + PRONOUN_SUBJECT_PENALTY * body[0].is_in("pronouns")
    )


def compute_value(statement: Statement) -> float:
    length_ratio = statement.syllable_count / TYPICAL_FACT_SYLLABLE_COUNT
    value = BASE_VALUE + PRIORITY_WEIGHT * statement.priority
    return value * float(length_ratio**LENGTH_EXPONENT)


def rank_statements(statements: Sequence[Statement]) -> list[Statement]:
    return sorted(statements, key=lambda item: -compute_value(item) / max(item.syllable_count, 10))


def list_earlier_steps(statement: Statement, statements: Sequence[Statement]) -> list[Statement]:
    sequence_index = statement.fact.sequence_index
    if sequence_index is None:
        return []
    return [
        other
        for other in statements
        if other.fact.sequence_index == sequence_index and other.fact_index < statement.fact_index
    ]


def shortlist_statements(statements: Sequence[Statement], syllable_count: float) -> list[Statement]:
    """Return the best statements, about `syllable_count` in all, in the notes' order.

    A step brings the earlier steps of its sequence with it.
    """
    shortlist: set[Statement] = set()
    ranked_syllable_count = 0
    for statement in rank_statements(statements):
        if ranked_syllable_count >= syllable_count:
            break
        group = [*list_earlier_steps(statement, statements), statement]
        if sum(item.syllable_count for item in group) <= syllable_count:
            shortlist.update(group)
            ranked_syllable_count += statement.syllable_count
    return [statement for statement in statements if statement in shortlist]
