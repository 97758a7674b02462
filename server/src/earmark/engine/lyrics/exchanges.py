"""A question or prompt with its answer."""

from typing import NamedTuple

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    has_word_in,
)
from earmark.engine.lyrics.tokens import (
    Phrase,
)

LONGER_WORDING_COST = 0.6


class Exchange(NamedTuple):
    question: Phrase
    answer: Phrase
    cost: float = 0.0
    opening: Phrase = ()  # The start of the fact, when the answer is whatever follows it.


def can_ask_about(statement: Statement) -> bool:
    """An answer is sung by itself, so it must not be somebody's view or need another fact."""
    return (
        statement.fact.is_repeatable
        and statement.antecedent_index is None
        and not has_word_in(statement.phrase, "reporting_words")
    )
