"""Sentences that depend on the statement before them.

A dependent sentence gets its referent where there is only one candidate. Otherwise it is joined to
the previous statement, which keeps the student's meaning whatever it was, or it is left out.
"""

from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import (
    DESCRIPTIVE_ADJECTIVES,
    Phrase,
    Shape,
    analyze_phrase,
)
from earmark.engine.notes.english.references import (
    PERSON_PRONOUNS,
    PRONOUNS,
    find_candidate_referents,
    find_dangling_reference,
    has_personal_title,
    is_name,
)
from earmark.engine.notes.english.tokens import AUXILIARIES, Token, tag_text
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import REPORTING_WORDS
from earmark.engine.notes.statements.dependence import is_telegraphic_statement
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.phrasing import (
    agrees_with_subject,
    choose_copula,
    phrase_statement,
)
from earmark.engine.notes.statements.referents import (
    Position,
    is_same_entity,
    resolve_reference,
)
from earmark.engine.notes.statements.statement import Defect, Statement

MAX_JOINED_WORD_COUNT = 34
MIN_UNLABELLED_WORD_COUNT = 3
DESCRIBING_SHAPES = {Shape.PREDICATE, Shape.ADJECTIVE, Shape.ADVERBIAL}
LIST_ROLES = {Role.LEAD_IN, Role.ASPECT, Role.MODIFIER, Role.QUESTION, Role.STATEMENT}
CONTINUATION_OPENERS = WordList("continuation_openers", "example_openers")
DETACHABLE_OPENERS = WordList("consequence_openers", "detachable_openers")
CONDITION_WORDS = WordList("condition_words")
TOPIC_NOUNS = WordList("topic_nouns")
PROTECTED_GROUPS = WordList("protected_groups")
HOSTILE_WORDS = WordList("hostile_words")
STATEMENT_LENGTH_PATTERN = regex.compile(r"\S+ \S+ \S|\p{L}{3,} \S*\d")  # Or a name and value.
PAST_BELIEF_PATTERN = regex.compile(r"^(?:\S+ ){1,6}(?:believed|thought|claimed)\b")


@dataclass(frozen=True)
class Reading:
    statement: Statement
    replaces_previous: bool = False


def read_sentence(text: str, position: Position) -> Reading:
    phrase = analyze_phrase(text)
    if position.previous and _continues_sentence(phrase):
        return _read_continuation(phrase, position, position.previous)
    if report := _read_continued_report(phrase, position):
        return report
    has_own_subject = phrase.shape not in {Shape.PREDICATE, Shape.ADJECTIVE, Shape.INSTRUCTION}
    if has_own_subject and (reference := find_dangling_reference(phrase)):
        return _read_reference(phrase, reference, position)
    if _is_elliptical(phrase, position) and (joined := _join_to_previous(phrase, position)):
        return joined
    if phrase.shape in {Shape.CLAUSE, Shape.EQUATION, Shape.INSTRUCTION}:
        return Reading(phrase_statement(phrase, position.context))
    return _read_fragment(phrase, position)


def _continues_sentence(phrase: Phrase) -> bool:
    """A fronted clause ("Because it is dense, it sinks") is complete, and continues nothing."""
    if regex.match(r"(?:AND|OR)\b", phrase.text):
        return False
    is_fronted = phrase.shape is Shape.CLAUSE and regex.match(r"\S+ [^,]+, ", phrase.text)
    return DETACHABLE_OPENERS.starts_text(phrase.text) or (
        CONTINUATION_OPENERS.starts_text(phrase.text) and not (is_fronted and phrase.subject)
    )


def _is_elliptical(phrase: Phrase, position: Position) -> bool:
    """Detect a clause that borrows its ending: "Non-metals don't", "Meiosis makes 4"."""
    if not phrase.verb or not position.previous:
        return False
    if phrase.verb.text in AUXILIARIES:
        return regex.match(r"(?:not|too)?(?:,|$)", phrase.complement) is not None
    repeats_verb = f" {phrase.verb.text} " in position.previous.sentence
    return repeats_verb and phrase.complement.isdigit()


def _read_continuation(phrase: Phrase, position: Position, premise: Statement) -> Reading:
    if joined := _join_to_previous(phrase, position):
        return joined
    opener = DETACHABLE_OPENERS.pattern.match(phrase.text)
    rest = phrase.text[opener.end() :].lstrip(", ") if opener else ""
    is_conditional = CONDITION_WORDS.occurs_in(premise.text) or REPORTING_WORDS.occurs_in(
        premise.text
    )
    if premise.defect or is_conditional or analyze_phrase(rest).shape is not Shape.CLAUSE:
        return _leave_out(phrase, position)
    return read_sentence(rest, position)


def _read_continued_report(phrase: Phrase, position: Position) -> Reading | None:
    """After "X believed that ...", the next sentence may still be X's belief."""
    previous = position.previous
    if not previous or REPORTING_WORDS.occurs_in(phrase.text) or position.context.is_reported:
        return None
    is_doubtful = previous.defect is Defect.DOUBTFUL and not previous.is_denial
    is_hostile = PROTECTED_GROUPS.occurs_in(phrase.subject) and HOSTILE_WORDS.occurs_in(phrase.text)
    if is_hostile and (is_doubtful or REPORTING_WORDS.occurs_in(previous.sentence)):
        return _leave_out(phrase, position, Defect.DOUBTFUL)
    follows_belief = is_doubtful or PAST_BELIEF_PATTERN.search(previous.sentence)
    is_event = regex.search(r"\d| \p{Lu}", phrase.text) or find_dangling_reference(phrase)
    if position.continues_block and follows_belief and not is_event:
        return _join_to_previous(phrase, position) or _leave_out(phrase, position, Defect.DOUBTFUL)
    return None


def _read_reference(phrase: Phrase, reference: Token, position: Position) -> Reading:
    return (
        _read_resolved(resolve_reference(phrase, reference, position), position)
        or _read_under_heading(phrase, reference, position)
        or _join_to_previous(phrase, position)
        or _read_resolved(
            resolve_reference(phrase, reference, position, ignores_rivals=True), position
        )
        or _leave_out(phrase, position)
    )


def _read_under_heading(phrase: Phrase, reference: Token, position: Position) -> Reading | None:
    """Put the heading in front of the reference, as it is in the notes: "Banquo: he is loyal"."""
    context = position.context
    if not context.labels or _may_refer_to_previous(phrase, reference, position):
        return None
    labels = context.labels
    if reference.text.lower() in PERSON_PRONOUNS:
        labels = tuple(
            replace(
                label, is_fragment=not find_candidate_referents(reference, tag_text(label.text))
            )
            for label in labels
        )
        if all(label.is_fragment for label in labels):
            return None
    statement = phrase_statement(phrase, replace(context, labels=labels), needs_label=True)
    return Reading(replace(statement, subject=context.subject))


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


def _read_fragment(phrase: Phrase, position: Position) -> Reading:
    context, previous = position.context, position.previous
    if previous and _describes_previous(phrase, position, previous):
        if _has_ambiguous_subject(phrase, position, previous):
            return _leave_out(phrase, position)
        clause = _join_to_previous_subject(phrase, previous)
        if clause and (position.continues_block or context.is_flat or not context.labels):
            statement = phrase_statement(replace(clause, shape=Shape.CLAUSE), context)
            return Reading(replace(statement, subject=previous.subject, follows_term=True))
        if joined := _join_to_previous(phrase, position):
            return joined
        if phrase.shape in DESCRIBING_SHAPES:
            return _leave_out(phrase, position)
    is_subjectless = phrase.shape is Shape.ADJECTIVE or (
        phrase.verb and phrase.verb.text in AUXILIARIES
    )
    if not context.labels and (is_subjectless or not STATEMENT_LENGTH_PATTERN.match(phrase.text)):
        return _leave_out(phrase, position)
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
        or is_name(position.context.subject)
    )


def _describes_previous(phrase: Phrase, position: Position, previous: Statement) -> bool:
    """The alternative is that the fragment describes the heading."""
    context = position.context
    is_labelled_fragment = previous.text != previous.sentence and not previous.phrase.subject
    is_about_heading = is_same_entity(previous.subject, context.subject) or (
        is_labelled_fragment and previous.context.labels == context.labels
    )
    if previous.defect is Defect.ASIDE or is_about_heading:
        return False
    if position.continues_block:
        return previous.phrase.shape is Shape.CLAUSE or not context.labels
    is_attribute = (
        not context.labels
        and count_words(phrase.text) < MIN_UNLABELLED_WORD_COUNT
        and (DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text) or phrase.text[0].isdigit())
    )
    if not (is_attribute or phrase.shape in DESCRIBING_SHAPES) or context.role in LIST_ROLES:
        return False
    introduces_term = bool(previous.tested_term) or previous.follows_term
    return (
        context.is_flat
        or not context.labels
        or (introduces_term and not has_personal_title(context.subject))
    )


def _join_to_previous_subject(phrase: Phrase, previous: Statement) -> Phrase | None:
    subject, body = previous.subject, phrase.text[0].lower() + phrase.text[1:]
    if not (previous.tested_term or previous.follows_term):
        return None
    if agrees_with_subject(phrase, subject):
        return analyze_phrase(f"{subject} {body}")
    if phrase.shape is Shape.ADJECTIVE and subject and " " in body:
        return analyze_phrase(f"{subject} {choose_copula(subject)} {body}")
    return None


def _join_to_previous(phrase: Phrase, position: Position) -> Reading | None:
    previous = position.previous
    if not previous or previous.defect:
        return None
    if count_words(previous.text) + count_words(phrase.text) > MAX_JOINED_WORD_COUNT:
        return None
    is_example_clause = (
        phrase.text.lower().startswith("for example") and phrase.shape is Shape.CLAUSE
    )
    if _continues_sentence(phrase) and not is_example_clause:
        suffix = ", " + regex.sub(r"^so,", "so", lowercase_initial(phrase.text))
    else:
        suffix = f". {capitalize_initial(phrase.text)}"
    sentence = previous.sentence + suffix
    # With two sentences in the statement, no single subject is the referent of the next pronoun.
    joined = replace(previous, text=previous.text + suffix, sentence=sentence, subject="")
    return Reading(replace(joined, phrase=analyze_phrase(sentence)), replaces_previous=True)


def _leave_out(
    phrase: Phrase, position: Position, defect: Defect = Defect.NEEDS_CONTEXT
) -> Reading:
    statement = phrase_statement(phrase, position.context)
    return Reading(replace(statement, defect=defect, subject=phrase.subject))
