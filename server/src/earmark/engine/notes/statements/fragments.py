"""Fragments, which may describe either their heading or the statement before them."""

from dataclasses import replace

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import (
    DESCRIPTIVE_ADJECTIVES,
    Phrase,
    Shape,
    analyze_phrase,
)
from earmark.engine.notes.english.references import (
    has_personal_title,
    is_name,
)
from earmark.engine.notes.english.tokens import AUXILIARIES
from earmark.engine.notes.statements.dependence import is_telegraphic_statement
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.phrasing import (
    agrees_with_subject,
    choose_copula,
    is_noun_subject,
    phrase_statement,
)
from earmark.engine.notes.statements.readings import Reading, join_to_previous, leave_out
from earmark.engine.notes.statements.referents import (
    Position,
    is_same_entity,
)
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.types import FactKind

MIN_UNLABELLED_WORD_COUNT = 3
DESCRIBING_SHAPES = {Shape.PREDICATE, Shape.ADJECTIVE, Shape.ADVERBIAL}
LIST_ROLES = {Role.LEAD_IN, Role.ASPECT, Role.MODIFIER, Role.QUESTION, Role.STATEMENT}
STATEMENT_LENGTH_PATTERN = regex.compile(r"\S+ \S+ \S|\p{L}{3,} \S*\d")  # Or a name and value.


def read_fragment(phrase: Phrase, position: Position) -> Reading:
    context, previous = position.context, position.previous
    if previous and _describes_previous(phrase, position, previous):
        if _has_ambiguous_subject(phrase, position, previous):
            return leave_out(phrase, position)
        clause = _join_to_previous_subject(phrase, previous)
        if clause and (position.continues_block or context.is_flat or not context.labels):
            statement = phrase_statement(replace(clause, shape=Shape.CLAUSE), context)
            return Reading(replace(statement, subject=previous.subject, follows_term=True))
        if joined := join_to_previous(phrase, position):
            return joined
        if phrase.shape in DESCRIBING_SHAPES:
            return leave_out(phrase, position)
    is_subjectless = phrase.shape is Shape.ADJECTIVE or (
        phrase.verb and phrase.verb.text in AUXILIARIES
    )
    if not context.labels and (is_subjectless or not STATEMENT_LENGTH_PATTERN.match(phrase.text)):
        return leave_out(phrase, position)
    statement = phrase_statement(phrase, context)
    has_own_subject = (
        context.is_flat
        and not statement.tested_term
        and statement.text == statement.sentence
        and is_telegraphic_statement(phrase)
    )
    return Reading(replace(statement, subject="") if has_own_subject else statement)


def _has_ambiguous_subject(phrase: Phrase, position: Position, previous: Statement) -> bool:
    """Under "Hitler", "became Führer" may follow a line about Hindenburg."""
    if position.continues_block or phrase.shape is not Shape.PREDICATE:
        return False
    names_previous_subject = bool(previous.subject) and previous.subject in phrase.text
    is_later_event = all(DATE_PATTERN.search(text) for text in (phrase.text, previous.sentence))
    return (
        names_previous_subject
        or (is_later_event and not previous.subject)
        or has_personal_title(position.context.subject)
        or (is_name(position.context.subject) and not position.context.subject.isupper())
    )


def _describes_previous(phrase: Phrase, position: Position, previous: Statement) -> bool:
    """The alternative is that the fragment describes the heading."""
    context = position.context
    is_labelled_fragment = previous.text != previous.sentence and not previous.phrase.subject
    is_about_heading = (
        previous.kind is not FactKind.EQUATION and is_same_entity(previous.subject, context.subject)
    ) or (is_labelled_fragment and previous.context.labels == context.labels)
    if previous.defect is Defect.ASIDE or is_about_heading:
        return False
    if position.continues_block:
        return previous.phrase.shape is Shape.CLAUSE or not context.labels
    is_quality = DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text) and not regex.search(
        "[=→]", phrase.text
    )
    is_bare_number = (
        phrase.text[0].isdigit() and count_words(phrase.text) < MIN_UNLABELLED_WORD_COUNT
    )
    is_attribute = not context.labels and (is_bare_number or is_quality)
    if not (is_attribute or phrase.shape in DESCRIBING_SHAPES) or context.role in LIST_ROLES:
        return False
    introduces_term = (
        previous.kind in {FactKind.DEFINITION, FactKind.EQUATION} or previous.follows_term
    )
    return (
        context.is_flat
        or not context.labels
        or (introduces_term and not has_personal_title(context.subject))
    )


def _join_to_previous_subject(phrase: Phrase, previous: Statement) -> Phrase | None:
    subject, body = previous.subject, phrase.text[0].lower() + phrase.text[1:]
    if not (
        subject and (previous.tested_term or previous.follows_term) and is_noun_subject(subject)
    ):
        return None
    if agrees_with_subject(phrase, subject):
        return analyze_phrase(f"{subject} {body}")
    if phrase.shape is Shape.ADJECTIVE and subject and " " in body:
        return analyze_phrase(f"{subject} {choose_copula(subject)} {body}")
    return None
