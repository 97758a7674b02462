"""The choice of what a pronoun or demonstrative refers to, where the choice is safe."""

from dataclasses import dataclass

import regex

from earmark.engine.notes.english.lexicon import get_content_lemmas, is_common_word
from earmark.engine.notes.english.phrases import Phrase, Shape, analyze_phrase, get_head_noun
from earmark.engine.notes.english.references import (
    FEMALE_PRONOUNS,
    MALE_PRONOUNS,
    PERSON_NOUNS,
    PERSON_PRONOUNS,
    PRONOUNS,
    can_refer_to,
    find_candidate_referents,
    has_personal_title,
    is_name,
    replace_demonstrative,
    replace_pronoun,
)
from earmark.engine.notes.english.tokens import Token
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.types import FactKind

PLACE_OR_THING_PATTERN = regex.compile(r"(?r)\b(?:[Tt]he|[Ii]n|at|into|across) (?:\p{Lu}\S* )*$")


@dataclass(frozen=True)
class Position:
    context: Context
    previous: Statement | None  # The statement before, in the same section.
    continues_block: bool  # The sentence is in the same paragraph or item as `previous`.


def resolve_reference(
    phrase: Phrase, reference: Token, position: Position, *, ignores_rivals: bool = False
) -> str | None:
    """Return the text of `phrase` with `reference` replaced by its referent."""
    if reference.text.lower() in PRONOUNS:
        choose_referent = (
            _choose_person if reference.text.lower() in PERSON_PRONOUNS else _choose_thing
        )
        referent = choose_referent(reference, position, ignores_rivals=ignores_rivals)
        return replace_pronoun(phrase, reference, referent) if referent else None
    previous_subject = position.previous.subject if position.previous else ""
    return replace_demonstrative(phrase, reference, previous_subject) or replace_demonstrative(
        phrase, reference, position.context.subject
    )


def is_same_entity(subject: str, topic: str) -> bool:
    head_lemmas = get_content_lemmas(get_head_noun(topic))
    if has_personal_title(topic) and subject != topic:
        return False  # Macbeth is not Lady Macbeth.
    return bool(head_lemmas) and head_lemmas <= get_content_lemmas(subject) <= get_content_lemmas(
        topic
    )


def is_heading_topic(subject: str, context: Context) -> bool:
    lemmas = get_content_lemmas(subject)
    if has_personal_title(context.subject):
        return subject == context.subject
    return bool(lemmas) and any(
        lemmas <= get_content_lemmas(label.text) for label in context.labels
    )


def find_person(statement: Statement, previous: Statement | None) -> str:
    """Return the person whom a following "he" or "she" most likely means."""
    phrase = statement.phrase
    if is_name(statement.subject) or get_head_noun(statement.subject) in PERSON_NOUNS:
        return statement.subject if phrase.verb else ""
    subject_end = phrase.verb.start if phrase.verb else 0
    person = previous.person if previous else ""
    names = [token.text for token in phrase.tokens if token.is_name and token.end <= subject_end]
    return person if not names or names[-1] in person else ""


def _choose_person(pronoun: Token, position: Position, *, ignores_rivals: bool) -> str | None:
    topic, previous = position.context.subject, position.previous
    # A heading that is a name may be a work or a place, with "he" as its author or ruler.
    person = (previous and previous.person) or (topic if has_personal_title(topic) else "")
    if not can_refer_to(pronoun, person):
        return None
    if previous is None:
        return person
    if is_name(topic) and can_refer_to(pronoun, topic) and not is_same_entity(person, topic):
        return None
    pronouns = {token.text.lower() for token in previous.phrase.tokens} & PERSON_PRONOUNS
    same_gender = MALE_PRONOUNS if pronoun.text.lower() in MALE_PRONOUNS else FEMALE_PRONOUNS
    if not pronouns <= same_gender:
        return None
    is_continued = ignores_rivals and bool(pronouns) and is_heading_topic(person, position.context)
    return person if is_continued or not _has_rival(pronoun, previous.phrase, person) else None


def _choose_thing(pronoun: Token, position: Position, *, ignores_rivals: bool) -> str | None:
    topic, previous = position.context.subject, position.previous
    if previous is None or (previous.subject == topic and not previous.phrase.subject):
        # A name may be a person's, and an adjective is no referent.
        is_thing = not is_name(topic) and analyze_phrase(topic).shape is not Shape.ADJECTIVE
        return topic if is_thing and can_refer_to(pronoun, topic) else None
    subject = previous.subject
    if not can_refer_to(pronoun, subject):
        return None
    if previous.phrase.subject != subject and can_refer_to(pronoun, previous.phrase.subject):
        return None  # "Solids: particles are close together" has two subjects.
    starts_item = not position.continues_block and not previous.tested_term
    if starts_item and can_refer_to(pronoun, topic) and not is_same_entity(subject, topic):
        return None
    is_in_focus = previous.kind is FactKind.DEFINITION or (
        ignores_rivals and is_heading_topic(subject, position.context)
    )
    return subject if is_in_focus or not _has_rival(pronoun, previous.phrase, subject) else None


def _is_description(phrase: Phrase) -> bool:
    """A sentence that says what its subject is like keeps that subject in focus."""
    if not phrase.verb or phrase.verb.text not in {"is", "are", "was", "were"}:
        return False
    tags = [token.tag for token in phrase.tokens if token.start >= phrase.verb.end]
    return not any(tag.startswith("VB") for tag in tags) and " as well as " not in phrase.text


def _has_rival(pronoun: Token, phrase: Phrase, referent: str) -> bool:
    tokens = [token for token in phrase.tokens if not token.is_enclosed]
    rivals = [
        noun for noun in find_candidate_referents(pronoun, tokens) if noun.text not in referent
    ]
    is_described = phrase.subject == referent and _is_description(phrase)
    if pronoun.text.lower() not in PERSON_PRONOUNS:
        return bool(rivals) and not is_described
    return any(
        not is_described
        if noun.text in PERSON_NOUNS
        else not (
            is_common_word(noun.text)
            or regex.search(r"(?:ish|ese|ian)$", noun.text)
            or PLACE_OR_THING_PATTERN.search(phrase.text[: noun.start])
        )
        for noun in rivals
    )
