"""Sings a label such as "Uses of glucose:" once for consecutive facts that share it."""

from enum import Enum, auto
from typing import NamedTuple

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    has_certain_verb,
    has_negation,
    has_word_in,
    is_verb,
    split_label,
    split_subject,
)
from earmark.engine.lyrics.tokens import Phrase


class SharedLabel(NamedTuple):
    """The leading tokens of a fact that stay unsung, and the word that is sung in their place."""

    token_count: int
    connective: str


class _Shape(Enum):
    CLAUSE = auto()
    VERB_PHRASE = auto()
    MODIFIER = auto()
    NOUN_PHRASE = auto()


def find_shared_label(previous: Statement, statement: Statement) -> SharedLabel | None:
    """Return None when `statement` would be misheard after `previous` without its whole label."""
    shared = _find_common_parts(previous.label, statement.label)
    if not shared or has_negation(shared) or not statement.fact.is_repeatable:
        return None
    if split_label(previous.body)[0] or split_label(statement.body)[0]:
        return None  # The listener could not tell which label a fact belongs to.
    if len(shared) < len(statement.label):
        return SharedLabel(len(shared), "and")
    if len(shared) < len(previous.label):
        return None  # After "Tests, hydrogen: pops", "also oxygen relights" is about hydrogen.
    if statement.fact.sequence_index is not None:
        is_next_step = statement.fact.sequence_index == previous.fact.sequence_index
        return SharedLabel(len(shared), "") if is_next_step else None
    if not _can_continue(previous.body, statement.body):
        return None
    return SharedLabel(len(shared), _choose_connective(previous.body, statement.body))


def _find_common_parts(first: Phrase, second: Phrase) -> Phrase:
    """Return the comma-separated parts that both labels start with, up to any key term."""
    shared: Phrase = ()
    for index, tokens in enumerate(zip(first, second, strict=False)):
        if tokens[0].core != tokens[1].core or tokens[1].is_key_term:
            break
        if all(token.suffix.endswith((",", ":")) and not token.depth for token in tokens):
            shared = second[: index + 1]
    return shared


def _can_continue(previous_body: Phrase, body: Phrase) -> bool:
    """Whether `body` can only be heard as a further item of the label, not of `previous_body`."""
    if has_word_in(previous_body, "reporting_words") or has_word_in(previous_body, "scope_openers"):
        return False
    if body[0].is_in("pronouns") or any("." in token.suffix for token in previous_body[:-1]):
        return False
    shape = _classify_shape(body)
    if shape is _Shape.CLAUSE:
        return has_certain_verb(body)
    has_inner_clause = count_finite_verbs(previous_body[1:]) > 0
    return shape is _classify_shape(previous_body) and not has_inner_clause


def _classify_shape(body: Phrase) -> _Shape:
    if body[0].tag in PREPOSITION_TAGS or body[0].is_in("clause_openers"):
        return _Shape.MODIFIER
    if split_subject(body)[0]:
        return _Shape.CLAUSE
    return _Shape.VERB_PHRASE if is_verb(body[0]) else _Shape.NOUN_PHRASE


def _choose_connective(previous_body: Phrase, body: Phrase) -> str:
    """After "loss of habitat", "and noise" would have two readings, and "also noise" has one."""
    if body[0].is_in("connectives"):
        return ""
    has_preposition = any(token.tag in PREPOSITION_TAGS for token in previous_body[1:])
    is_open_ended = has_preposition and _classify_shape(body) is not _Shape.CLAUSE
    is_complex = has_word_in(previous_body, "clause_openers") or has_negation(previous_body)
    return "also" if is_open_ended or is_complex else "and"
