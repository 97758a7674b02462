"""Sentences that depend on the statement before them.

A dependent sentence gets its referent where there is only one candidate. Otherwise it is joined to
the previous statement, which keeps the student's meaning whatever it was, or it is left out.
"""

from dataclasses import replace

import regex

from earmark.engine.notes.english.phrases import (
    Phrase,
    Shape,
    analyze_phrase,
)
from earmark.engine.notes.english.references import (
    PERSON_NOUNS,
    PERSON_PRONOUNS,
    PRONOUNS,
    find_candidate_referents,
    find_dangling_reference,
    is_name,
)
from earmark.engine.notes.english.tokens import AUXILIARIES, Token, tag_text
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import REPORTING_WORDS
from earmark.engine.notes.statements.fragments import read_fragment
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.phrasing import (
    phrase_statement,
)
from earmark.engine.notes.statements.readings import (
    DETACHABLE_OPENERS,
    Reading,
    continues_sentence,
    join_to_previous,
    leave_out,
)
from earmark.engine.notes.statements.referents import (
    Position,
    resolve_reference,
)
from earmark.engine.notes.statements.statement import Defect, Statement

CONDITION_WORDS = WordList("condition_words")
TOPIC_NOUNS = WordList("topic_nouns")
PROTECTED_GROUPS = WordList("protected_groups")
HOSTILE_WORDS = WordList("hostile_words")
PAST_BELIEF_PATTERN = regex.compile(r"^(?:\S+ ){1,6}(?:believed|thought|claimed)\b")
NUMBER_OR_NAME_PATTERN = regex.compile(r"\d| \p{Lu}")


def read_sentence(text: str, position: Position) -> Reading:
    phrase = analyze_phrase(text)
    if position.previous and continues_sentence(phrase):
        return _read_continuation(phrase, position, position.previous)
    if _continues_answer(position):
        return join_to_previous(phrase, position) or leave_out(phrase, position)
    if report := _read_continued_report(phrase, position):
        return report
    has_own_subject = phrase.shape not in {Shape.PREDICATE, Shape.ADJECTIVE, Shape.INSTRUCTION}
    if has_own_subject and (reference := find_dangling_reference(phrase)):
        return _read_reference(phrase, reference, position)
    is_parallel = (
        position.context.is_parallel
        and phrase.shape is Shape.CLAUSE
        and not position.context.labels
    )
    needs_previous = is_parallel or _is_elliptical(phrase, position)
    if needs_previous and (joined := join_to_previous(phrase, position)):
        return joined
    if (
        phrase.verb
        and phrase.verb.text.endswith("n't")
        and not phrase.complement
        and not position.context.labels
    ):
        return leave_out(phrase, position)
    if phrase.shape in {Shape.CLAUSE, Shape.EQUATION, Shape.INSTRUCTION}:
        return Reading(phrase_statement(phrase, position.context))
    return read_fragment(phrase, position)


def _continues_answer(position: Position) -> bool:
    """The second sentence of an answer does not answer the question by itself."""
    context = position.context
    is_answer = context.role is Role.QUESTION and context.labels[-1].is_required
    return is_answer and position.continues_block and position.previous is not None


def _is_elliptical(phrase: Phrase, position: Position) -> bool:
    """Detect a clause that borrows its ending: "Non-metals don't", "Meiosis makes 4"."""
    if not phrase.verb or not position.previous:
        return False
    if phrase.verb.text in AUXILIARIES:
        # A positive auxiliary answers a negative one. Otherwise it leads in to a list.
        is_contrast = regex.search(
            r"n't\b|\b(?:not|too)\b", f"{position.previous.sentence} {phrase.text}"
        )
        return bool(is_contrast and regex.match(r"(?:not|too)?(?:,|$)", phrase.complement))
    repeats_verb = f" {phrase.verb.text} " in position.previous.sentence
    return repeats_verb and phrase.complement.isdigit()


def _read_continuation(phrase: Phrase, position: Position, premise: Statement) -> Reading:
    if joined := join_to_previous(phrase, position):
        return joined
    opener = DETACHABLE_OPENERS.pattern.match(phrase.text)
    rest = phrase.text[opener.end() :].lstrip(", ") if opener else ""
    is_conditional = CONDITION_WORDS.occurs_in(premise.text) or REPORTING_WORDS.occurs_in(
        premise.text
    )
    if premise.defect or is_conditional or analyze_phrase(rest).shape is not Shape.CLAUSE:
        return leave_out(phrase, position)
    return read_sentence(rest, position)


def _read_continued_report(phrase: Phrase, position: Position) -> Reading | None:
    """After "X believed that ...", the next sentence may still be X's belief."""
    previous = position.previous
    if not previous or REPORTING_WORDS.occurs_in(phrase.text) or position.context.is_reported:
        return None
    is_doubtful = previous.defect is Defect.DOUBTFUL and not previous.is_denial
    is_hostile = PROTECTED_GROUPS.occurs_in(phrase.subject) and HOSTILE_WORDS.occurs_in(phrase.text)
    if is_hostile and (is_doubtful or REPORTING_WORDS.occurs_in(previous.sentence)):
        return leave_out(phrase, position, Defect.DOUBTFUL)
    follows_belief = is_doubtful or PAST_BELIEF_PATTERN.search(previous.sentence)
    is_event = NUMBER_OR_NAME_PATTERN.search(phrase.text) or find_dangling_reference(phrase)
    if position.continues_block and follows_belief and not is_event:
        return join_to_previous(phrase, position) or leave_out(phrase, position, Defect.DOUBTFUL)
    return None


def _read_reference(phrase: Phrase, reference: Token, position: Position) -> Reading:
    return (
        _read_resolved(resolve_reference(phrase, reference, position), position)
        or _read_under_heading(phrase, reference, position)
        or join_to_previous(phrase, position)
        or _read_resolved(
            resolve_reference(phrase, reference, position, ignores_rivals=True), position
        )
        or leave_out(phrase, position)
    )


def _read_under_heading(phrase: Phrase, reference: Token, position: Position) -> Reading | None:
    """Put the heading in front of the reference, as it is in the notes: "Banquo: he is loyal"."""
    context = position.context
    if not context.labels or _may_refer_to_previous(phrase, reference, position):
        return None
    labels = context.labels
    if reference.text.lower() in PERSON_PRONOUNS:
        labels = tuple(
            replace(label, is_fragment=not _names_person(label.text, reference)) for label in labels
        )
        if all(label.is_fragment for label in labels):
            return None
    statement = phrase_statement(phrase, replace(context, labels=labels), needs_label=True)
    return Reading(replace(statement, subject=context.subject))


def _names_person(heading: str, pronoun: Token) -> bool:
    """The tagger takes any word of a heading in title case for a name."""
    return any(
        noun.text in PERSON_NOUNS or is_name(noun.text)
        for noun in find_candidate_referents(pronoun, tag_text(heading))
    )


def _read_resolved(text: str | None, position: Position) -> Reading | None:
    if not text or find_dangling_reference(phrase := analyze_phrase(text)):
        return None
    # The tagger may miss after a noun the verb that it found after the pronoun.
    return Reading(phrase_statement(replace(phrase, shape=Shape.CLAUSE), position.context))


def _may_refer_to_previous(phrase: Phrase, reference: Token, position: Position) -> bool:
    previous = position.previous
    if previous is None:
        return False
    if reference.text.lower() not in PRONOUNS:
        return not TOPIC_NOUNS.starts_text(phrase.text[reference.end + 1 :])
    is_about_heading = previous.subject == position.context.subject and not previous.phrase.subject
    if is_about_heading and not previous.defect and previous.text != previous.sentence:
        return False
    return bool(previous.defect or find_candidate_referents(reference, previous.phrase.tokens))
