"""Ranks facts by what they teach for the time that they take to sing."""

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

PRESELECTED_WORDS_PER_SECOND = 3.5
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
DOUBTFUL_IMPORTANCE = 0.15  # The parser gives at most this to a fact that may not make sense alone.

BASE_VALUE = 1.0
PRIORITY_WEIGHT = 14.0
TYPICAL_FACT_SYLLABLE_COUNT = 22
LENGTH_EXPONENT = 0.7  # A fact of twice the length teaches less than twice as much.


def preselect_facts(facts: Sequence[Fact], max_seconds: int) -> dict[int, Fact]:
    """Map indexes to the facts worth analysing: about three songs' worth, and every step."""
    indexes = {index for index, fact in enumerate(facts) if fact.sequence_index is not None}
    word_count = 0
    for index in sorted(
        range(len(facts)), key=lambda index: (index >= OPENING_FACT_COUNT, -facts[index].importance)
    ):
        if word_count < PRESELECTED_WORDS_PER_SECOND * max_seconds:
            indexes.add(index)
            word_count += min(len(facts[index].text.split()), MAX_COUNTED_FACT_WORD_COUNT)
    return {index: facts[index] for index in sorted(indexes)}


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
    clear_statements = [item for item in statements if item.fact.importance > DOUBTFUL_IMPORTANCE]
    for statement in rank_statements(clear_statements or statements):
        if ranked_syllable_count >= syllable_count:
            break
        group = [*list_earlier_steps(statement, statements), statement]
        if sum(item.syllable_count for item in group) <= syllable_count:
            shortlist.update(group)
            ranked_syllable_count += statement.syllable_count
    return [statement for statement in statements if statement in shortlist]
