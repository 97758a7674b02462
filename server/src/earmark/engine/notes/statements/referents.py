"""The choice of what a pronoun or demonstrative refers to, where the choice is safe."""

from dataclasses import dataclass

import regex

from earmark.engine.notes.english.lexicon import get_content_lemmas, is_common_word
from earmark.engine.notes.english.phrases import Phrase, get_head_noun
from earmark.engine.notes.english.references import (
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
        referent = _choose_referent(reference, position, ignores_rivals=ignores_rivals)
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


def _choose_referent(pronoun: Token, position: Position, *, ignores_rivals: bool) -> str | None:
    topic, previous = position.context.subject, position.previous
    is_personal = pronoun.text.lower() in PERSON_PRONOUNS
    if previous is None or (previous.subject == topic and not previous.phrase.subject):
        # A heading that is a name may be a work or a place, with "he" as its author or ruler.
        is_certain = not is_personal or has_personal_title(topic)
        return topic if is_certain and can_refer_to(pronoun, topic) else None
    if not can_refer_to(pronoun, previous.subject):
        return None
    if not is_same_entity(previous.subject, topic) and can_refer_to(pronoun, topic):
        starts_item = not position.continues_block and not previous.tested_term
        if starts_item or (is_personal and is_name(topic)):
            return None
    is_described = previous.kind is FactKind.DEFINITION or _is_description(previous.phrase)
    if ignores_rivals or (is_described and not is_personal):
        return previous.subject
    return None if _has_rival(pronoun, previous) else previous.subject


def _is_description(phrase: Phrase) -> bool:
    """A sentence that says what its subject is like keeps that subject in focus."""
    if not phrase.verb or phrase.verb.text not in {"is", "are", "was", "were"}:
        return False
    tags = [token.tag for token in phrase.tokens if token.start >= phrase.verb.end]
    return not any(tag.startswith("VB") for tag in tags)


def _has_rival(pronoun: Token, previous: Statement) -> bool:
    tokens = [token for token in previous.phrase.tokens if not token.is_enclosed]
    rivals = [
        noun
        for noun in find_candidate_referents(pronoun, tokens)
        if noun.text not in previous.subject
    ]
    if pronoun.text.lower() not in PERSON_PRONOUNS:
        return bool(rivals)
    return any(
        noun.text in PERSON_NOUNS
        or not (
            is_common_word(noun.text)
            or PLACE_OR_THING_PATTERN.search(previous.phrase.text[: noun.start])
        )
        for noun in rivals
    )
