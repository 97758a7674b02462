"""Finds the facts that make sense only straight after the fact before them."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise, takewhile

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.english.tokens import FINITE_VERB_TAGS
from earmark.engine.notes.types import FactKind, Passage

MAX_SUBJECT_TOKEN_COUNT = 6
MAX_ANAPHOR_INDEX = 2  # As in "all of these".


def link_antecedents(
    statements: Sequence[Statement], unreadable_passages: Sequence[Passage]
) -> list[Statement]:
    """Set `antecedent_index` on each dependent statement, and drop those with no antecedent.

    When that would leave nothing to sing, `statements` are returned as they are.
    """
    unreadable_offsets = [_get_offset(passage) for passage in unreadable_passages]
    linked: list[Statement] = []
    for statement in statements:
        if not needs_antecedent(statement):
            linked.append(statement)
        elif linked and _is_adjacent(linked[-1], statement, unreadable_offsets):
            linked.append(replace(statement, antecedent_index=linked[-1].fact_index))
    return linked or list(statements)


def needs_antecedent(statement: Statement) -> bool:
    """Whether `statement` opens with a word that refers back, such as "so", "these" or "they"."""
    label, body = statement.label, statement.body
    if statement.fact.kind in (FactKind.QUOTATION, FactKind.QUESTION_AND_ANSWER, FactKind.STEP):
        return False
    if body[0].prefix or body[0].is_key_term:
        return False
    subject = takewhile(lambda token: token.tag not in FINITE_VERB_TAGS, body)
    keys = [token.key for token in subject][:MAX_SUBJECT_TOKEN_COUNT]
    pairs = ["_".join(pair) for pair in pairwise(keys)]
    if label:  # A pronoun, a reason or an example refers to the label.
        return body[0].is_in("consequence_openers")
    openers = WORD_CLASSES["consequence_openers"] | WORD_CLASSES["dependent_openers"]
    has_opener = not openers.isdisjoint([*keys[:1], *pairs[:1]])
    has_anaphor = not WORD_CLASSES["anaphors"].isdisjoint([*keys[: MAX_ANAPHOR_INDEX + 1], *pairs])
    return has_opener or has_anaphor


def _is_adjacent(first: Statement, second: Statement, unreadable_offsets: Sequence[int]) -> bool:
    """Whether no heading, fact or unreadable passage comes between the two in the notes."""
    start, end = _get_offset(first.fact.passage), _get_offset(second.fact.passage)
    return (
        first.fact_index + 1 == second.fact_index
        and first.fact.passage.heading_spans == second.fact.passage.heading_spans
        and not any(start < offset < end for offset in unreadable_offsets)
    )


def _get_offset(passage: Passage) -> int:
    return max(passage.source_spans, default=(0, 0))[0]
