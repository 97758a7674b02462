"""Asks for the meaning of a term, or for the term that a description fits."""

from collections.abc import Iterator
from itertools import takewhile

from earmark.engine.lyrics.exchanges import LONGER_WORDING_COST, Exchange
from earmark.engine.lyrics.rearrangements import split_definition
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    detach_phrase,
    has_key_term,
    has_mathematics,
    has_negation,
    has_word_in,
    is_acronym_of,
    is_plural,
    is_specific_noun_phrase,
    is_technical_phrase,
    may_be_person,
    split_subject,
)
from earmark.engine.lyrics.tokens import (
    Phrase,
    create_phrase,
    decapitalize_phrase,
)
from earmark.engine.notes.types import FactKind

MAX_LABEL_TOKEN_COUNT = 3
MAX_DESCRIPTION_TOKEN_COUNT = 10
PREDICATE_TAGS = ("VBD", "VBN", "VBZ", "MD")
MASS_NOUN_SUFFIXES = ("tion", "sion", "sis", "ism", "ing", "ity", "ance", "ogy", "energy")


def list_term_questions(statement: Statement) -> list[Exchange]:
    """The expansion of an acronym would give the acronym away, so only the reverse is asked."""
    label, body = statement.label, statement.body
    if is_acronym_of(label, body):
        question = create_phrase("what does") + detach_phrase(label) + create_phrase("mean")
        return [Exchange(question, body, LONGER_WORDING_COST, opening=label)]
    return [*_ask_for_meaning(statement), *_ask_for_label(statement)]


def _ask_for_meaning(statement: Statement) -> Iterator[Exchange]:
    """Ask "What is an enzyme?", "What are lianas?" or "What does osmosis mean?"."""
    definition = split_definition(statement)
    if definition is None or may_be_person(definition[0]):
        return
    term, meaning = decapitalize_phrase(definition[0]), definition[1]
    if statement.label and meaning[0].tag in PREDICATE_TAGS:
        return  # "TVA: built dams" says what the term did, and not what it means.
    opening = statement.phrase[: -len(meaning)]
    copula = _choose_copula(term, meaning) if statement.label else opening[-1].key
    if copula in ("is", "are"):
        yield Exchange(create_phrase(f"what {copula}") + term, meaning, opening=opening)
    if (statement.label or copula == "means") and term[0].tag != "DT" and not is_plural(term):
        question = create_phrase("what does") + term + create_phrase("mean")
        yield Exchange(question, meaning, LONGER_WORDING_COST, opening)


def _ask_for_label(statement: Statement) -> Iterator[Exchange]:
    """Ask "Hollow tubes?" of "Xylem: hollow tubes", and answer "That's xylem"."""
    term, body = detach_phrase(statement.label), statement.body
    is_term = (
        0 < len(term) <= MAX_LABEL_TOKEN_COUNT
        and is_specific_noun_phrase(term)
        and not has_word_in(term, "vague_nouns")
        and (has_key_term(term) or is_technical_phrase(term))
        and (statement.fact.kind is FactKind.DEFINITION or not is_plural(term))  # Not "incentives".
    )
    is_description = (
        1 < len(body) <= MAX_DESCRIPTION_TOKEN_COUNT
        and not (split_subject(body)[0] or has_negation(body) or has_mathematics(body))
        and not any(mark in token.suffix for token in body for mark in ".:;?")
        and body[0].tag not in ("CC", "VB", *PREPOSITION_TAGS)
        and not any(has_word_in(body, name) for name in ("pronouns", "scope_openers"))
        and not body[0].is_in("clause_openers")
    )
    if is_term and is_description:
        answer = create_phrase("That’s") + decapitalize_phrase(term)
        yield Exchange(body, answer, LONGER_WORDING_COST)


def _choose_copula(term: Phrase, meaning: Phrase) -> str | None:
    """Return None where "what is…?" would need an article, or `meaning` would not answer it."""
    opening = tuple(takewhile(lambda token: not token.is_in("clause_openers"), meaning))
    if count_finite_verbs(opening):
        return None
    if is_plural(term):
        return "are"
    return "is" if term[0].tag == "DT" or term[-1].key.endswith(MASS_NOUN_SUFFIXES) else None
