"""Sentences that depend on the statement before them.

A dependent sentence gets its referent where there is only one candidate. Otherwise it is joined to
the previous statement, which keeps the student's meaning whatever it was, or it is left out.
"""

from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Phrase, Shape, analyze_phrase, get_head_noun
from earmark.engine.notes.english.references import (
    PERSON_PRONOUNS,
    PRONOUNS,
    can_refer_to,
    find_candidate_referents,
    find_dangling_reference,
    has_personal_title,
    is_name,
    replace_demonstrative,
    replace_pronoun,
)
from earmark.engine.notes.english.tokens import Token
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import REPORTING_WORDS, Context
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.phrasing import (
    agrees_with_subject,
    choose_copula,
    phrase_statement,
)
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.types import FactKind

MAX_JOINED_WORD_COUNT = 32
MIN_UNLABELLED_WORD_COUNT = 3
EXAMPLE_OPENERS = WordList("example_openers")
CONTINUATION_OPENERS = WordList("continuation_openers")
DETACHABLE_OPENERS = WordList("consequence_openers", "detachable_openers")
TOPIC_NOUNS = WordList("topic_nouns")
PROTECTED_GROUPS = WordList("protected_groups")
CONDITION_PATTERN = regex.compile(r"(?i)\b(?:if|when|unless|suppose|imagine|without)\b")


@dataclass(frozen=True)
class Position:
    context: Context
    previous: Statement | None  # The statement before, in the same section.
    continues_block: bool  # The sentence is in the same paragraph or item as `previous`.


@dataclass(frozen=True)
class Reading:
    statement: Statement
    replaces_previous: bool = False


def read_sentence(text: str, position: Position) -> Reading:
    phrase = analyze_phrase(text)
    if position.previous and (DETACHABLE_OPENERS.starts_text(text) or _continues_sentence(phrase)):
        return _read_continuation(phrase, position)
    reference = find_dangling_reference(phrase) if phrase.shape is Shape.CLAUSE else None
    if reference:
        return _read_reference(phrase, reference, position)
    if phrase.shape is Shape.CLAUSE and _continues_report(phrase, position):
        return _join_to_previous(phrase, position) or _leave_out(phrase, position, Defect.DOUBTFUL)
    if phrase.shape in {Shape.CLAUSE, Shape.EQUATION}:
        return Reading(phrase_statement(phrase, position.context))
    return _read_fragment(phrase, position)


def _continues_sentence(phrase: Phrase) -> bool:
    """A fronted clause ("Because it is dense, it sinks") is complete, and continues nothing."""
    has_opener = CONTINUATION_OPENERS.starts_text(phrase.text) or EXAMPLE_OPENERS.starts_text(
        phrase.text
    )
    is_fronted = phrase.shape is Shape.CLAUSE and regex.match(r"\S+ [^,]+, ", phrase.text)
    return has_opener and not (is_fronted and phrase.subject)


def _continues_report(phrase: Phrase, position: Position) -> bool:
    """After "X believed that ...", a sentence about a group may still be X's belief."""
    previous = position.previous
    if not previous or not position.continues_block or REPORTING_WORDS.occurs_in(phrase.text):
        return False
    return REPORTING_WORDS.occurs_in(previous.text) and PROTECTED_GROUPS.occurs_in(phrase.subject)


def _read_continuation(phrase: Phrase, position: Position) -> Reading:
    if joined := _join_to_previous(phrase, position):
        return joined
    opener = DETACHABLE_OPENERS.pattern.match(phrase.text)
    rest = phrase.text[opener.end() :].lstrip(", ") if opener else ""
    premise = position.previous.text if position.previous else ""
    is_conditional = CONDITION_PATTERN.search(premise) or REPORTING_WORDS.occurs_in(premise)
    if rest and not is_conditional and analyze_phrase(rest).shape is Shape.CLAUSE:
        return read_sentence(rest, position)
    return _leave_out(phrase, position)


def _read_reference(phrase: Phrase, reference: Token, position: Position) -> Reading:
    context, previous = position.context, position.previous
    if resolved_text := _resolve_reference(phrase, reference, position):
        resolved_phrase = analyze_phrase(resolved_text)
        if not find_dangling_reference(resolved_phrase):
            # The tagger may miss the verb after a noun that it found after the pronoun.
            return Reading(phrase_statement(replace(resolved_phrase, shape=Shape.CLAUSE), context))
    is_pronoun = reference.text.lower() in PRONOUNS
    refers_to_previous = previous is not None and (
        not is_pronoun or bool(find_candidate_referents(reference, _get_focus(previous, reference)))
    )
    if refers_to_previous and (joined := _join_to_previous(phrase, position)):
        return joined
    names_topic = not is_pronoun and TOPIC_NOUNS.starts_text(phrase.text[reference.end + 1 :])
    if context.labels and (names_topic or not refers_to_previous):
        return Reading(phrase_statement(phrase, context, needs_label=True))
    return _join_to_previous(phrase, position) or _leave_out(phrase, position)


def _get_focus(previous: Statement, pronoun: Token) -> tuple[Token, ...]:
    """A run of sentences that open with the same pronoun is about the same thing."""
    earlier_pronoun = find_dangling_reference(previous.phrase)
    is_parallel = earlier_pronoun and earlier_pronoun.text.lower() == pronoun.text.lower()
    is_about_heading = previous.phrase.shape is not Shape.CLAUSE and not previous.tested_term
    return (
        () if (is_parallel or is_about_heading) and not previous.defect else previous.phrase.tokens
    )


def _resolve_reference(phrase: Phrase, reference: Token, position: Position) -> str | None:
    if reference.text.lower() in PRONOUNS:
        referent = _choose_referent(reference, position)
        return replace_pronoun(phrase, reference, referent) if referent else None
    previous_subject = position.previous.subject if position.previous else ""
    is_definite = position.previous and position.previous.kind is FactKind.DEFINITION
    return replace_demonstrative(
        phrase, reference, previous_subject if is_definite else position.context.subject
    )


def _choose_referent(pronoun: Token, position: Position) -> str | None:
    topic, previous = position.context.subject, position.previous
    if previous is None or _is_same_entity(previous.subject, topic):
        # A heading that is a name may be a work or a place, with "he" as its author or ruler.
        is_person = has_personal_title(topic) or bool(previous and previous.phrase.subject)
        is_uncertain = pronoun.text.lower() in PERSON_PRONOUNS and not is_person
        return topic if can_refer_to(pronoun, topic) and not is_uncertain else None
    if not can_refer_to(pronoun, previous.subject) or previous.defect is Defect.ASIDE:
        return None
    if can_refer_to(pronoun, topic) and not position.continues_block and not previous.tested_term:
        return None
    is_person_pronoun = pronoun.text.lower() in PERSON_PRONOUNS
    if is_person_pronoun and is_name(topic):
        return None
    rivals = [
        noun
        for noun in find_candidate_referents(pronoun, previous.phrase.tokens)
        if noun.text not in previous.subject
    ]
    is_defined = previous.kind is FactKind.DEFINITION and not is_person_pronoun
    return previous.subject if is_defined or not rivals else None


def _is_same_entity(subject: str, topic: str) -> bool:
    head_lemmas = get_content_lemmas(get_head_noun(topic))
    return bool(head_lemmas) and head_lemmas <= get_content_lemmas(subject) <= get_content_lemmas(
        topic
    )


def _read_fragment(phrase: Phrase, position: Position) -> Reading:
    context, previous = position.context, position.previous
    describes_subject = phrase.shape in {Shape.PREDICATE, Shape.ADJECTIVE, Shape.ADVERBIAL}
    is_listed = context.role in {Role.LEAD_IN, Role.ASPECT, Role.MODIFIER, Role.QUESTION}
    if (
        previous
        and previous.defect is not Defect.ASIDE
        and (position.continues_block or not is_listed)
    ):
        has_other_subject = not _is_same_entity(previous.subject, context.subject)
        if describes_subject and has_other_subject and not context.labels:
            if clause := _join_to_previous_subject(phrase, previous):
                return Reading(replace(phrase_statement(clause, context), subject=previous.subject))
        follows_term = previous.tested_term and not has_personal_title(context.subject)
        is_dependent = position.continues_block or (
            describes_subject and (follows_term or not context.labels)
        )
        if has_other_subject and is_dependent and phrase.shape is not Shape.INSTRUCTION:
            if joined := _join_to_previous(phrase, position):
                return joined
            if describes_subject:
                return _leave_out(phrase, position)
    is_too_short = count_words(phrase.text) < MIN_UNLABELLED_WORD_COUNT
    if not context.labels and is_too_short:
        return _leave_out(phrase, position)
    return Reading(phrase_statement(phrase, context))


def _join_to_previous_subject(phrase: Phrase, previous: Statement) -> Phrase | None:
    subject, body = previous.subject, lowercase_initial(phrase.text)
    if agrees_with_subject(phrase, subject):
        return analyze_phrase(f"{subject} {body}")
    if phrase.shape is Shape.ADJECTIVE and previous.tested_term:
        return analyze_phrase(f"{subject} {choose_copula(subject)} {body}")
    return None


def _join_to_previous(phrase: Phrase, position: Position) -> Reading | None:
    previous = position.previous
    if not previous or previous.defect:
        return None
    if count_words(previous.text) + count_words(phrase.text) > MAX_JOINED_WORD_COUNT:
        return None
    if DETACHABLE_OPENERS.starts_text(phrase.text) or _continues_sentence(phrase):
        text = f"{previous.text}, {lowercase_initial(phrase.text)}"
    else:
        text = f"{previous.text}. {capitalize_initial(phrase.text)}"
    # With two sentences in the statement, no single subject is the referent of the next pronoun.
    joined = replace(previous, text=text, phrase=analyze_phrase(text), subject="")
    return Reading(joined, replaces_previous=True)


def _leave_out(
    phrase: Phrase, position: Position, defect: Defect = Defect.NEEDS_CONTEXT
) -> Reading:
    return Reading(replace(phrase_statement(phrase, position.context), defect=defect))
