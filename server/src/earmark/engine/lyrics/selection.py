"""Ranks facts by what they teach for the time that they take to sing."""

from collections.abc import Sequence

from earmark.engine.lyrics.statements import Statement

BASE_VALUE = 3.0
IMPORTANCE_WEIGHT = 14.0
TYPICAL_FACT_SYLLABLE_COUNT = 22
LENGTH_EXPONENT = 0.6  # A fact of twice the length teaches less than twice as much.


def compute_value(statement: Statement) -> float:
    length_ratio = statement.syllable_count / TYPICAL_FACT_SYLLABLE_COUNT
    value = BASE_VALUE + IMPORTANCE_WEIGHT * statement.fact.importance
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
