"""Turns a fact into a question and its answer, using only its own words and a question word."""

from collections.abc import Iterator
from typing import NamedTuple

from earmark.engine.lyrics.rearrangements import split_definition
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    FINITE_VERB_TAGS,
    PREPOSITION_TAGS,
    count_finite_verbs,
    find_noun_phrase_start,
    has_inner_punctuation,
    has_negation,
    has_word_in,
    is_noun_phrase,
    is_simple_clause,
    is_year,
    split_label,
)
from earmark.engine.lyrics.tokens import (
    RELATION_TAG,
    Phrase,
    create_phrase,
    decapitalize_phrase,
    set_final_mark,
)
from earmark.engine.notes.types import FactKind

IN_PLACE_QUESTION_COST = 0.8
LABEL_QUESTION_COST = 1.5


class Exchange(NamedTuple):
    question: Phrase
    answer: Phrase
    cost: float = 0.0


def list_exchanges(statement: Statement) -> list[Exchange]:
    if not statement.fact.is_repeatable or statement.fact.kind is FactKind.QUOTATION:
        return []
    if statement.fact.kind is FactKind.QUESTION_AND_ANSWER:
        return list(_split_written_question(statement.phrase))
    label, body = split_label(statement.phrase)
    if has_word_in(label, "reporting_words") or has_negation(label):
        return []
    exchanges = [
        *_ask_for_subject(label, body),
        *_ask_for_final_phrase(label, body),
        *_ask_for_right_side(label, body),
        *_ask_for_meaning(statement, label, body),
    ]
    return [
        exchange._replace(question=set_final_mark(exchange.question, "?")) for exchange in exchanges
    ]


def _split_written_question(phrase: Phrase) -> Iterator[Exchange]:
    indexes = [index + 1 for index, token in enumerate(phrase[:-1]) if token.suffix.endswith("?")]
    if indexes:
        yield Exchange(phrase[: indexes[-1]], phrase[indexes[-1] :])


def _ask_for_subject(label: Phrase, body: Phrase) -> Iterator[Exchange]:
    """Ask "What controls the cell?" of "The nucleus controls the cell"."""
    index = next((i for i, token in enumerate(body) if token.tag in FINITE_VERB_TAGS), 0)
    subject, predicate = body[:index], body[index:]
    if not _is_specific(subject) or subject[-1].suffix or len(predicate) < 2:
        return
    relative_count = sum(token.key in ("that", "which", "where", "when") for token in predicate)
    if count_finite_verbs(predicate) > 1 + relative_count or has_inner_punctuation(predicate):
        return
    is_defining_clause = predicate[1].is_in("clause_openers")  # "What is where…?"
    question_word = _choose_subject_word(subject, predicate)
    if question_word and not is_defining_clause:
        yield Exchange(label + create_phrase(question_word) + predicate, subject)


def _choose_subject_word(subject: Phrase, predicate: Phrase) -> str | None:
    verb, head = predicate[0], subject[-1]
    if head.is_name and head.tag.startswith("NNP") and not head.core.isupper():
        # Nothing but the verb tells a person from a place or an event.
        return "who" if verb.is_in("personal_verbs") or verb.is_in("reporting_words") else None
    if verb.is_in("reporting_words"):
        return "who"
    if verb.tag in ("VBD", "MD") and head.tag == "NNS":
        return None  # "Peasants could sell…" needs "who", and "Houses collapsed…" needs "what".
    return "which ones" if verb.tag == "VBP" else "what"


def _ask_for_final_phrase(label: Phrase, body: Phrase) -> Iterator[Exchange]:
    """Ask "Alpha is stopped by what?" or "The war ended when?"."""
    if not is_simple_clause(body) or len(body) < 3 or body[-1].suffix:
        return
    if body[-2].key == "in" and is_year(body[-1]):
        yield Exchange(label + body[:-2] + create_phrase("when"), body[-2:])
        return
    index = find_noun_phrase_start(body, len(body))
    stem, answer = body[:index], body[index:]
    if not stem or not _is_specific(answer) or answer[-1].is_name:
        return
    is_object = stem[-1].tag in ("VB", "VBZ", "VBP", "VBD", "RP") or stem[-1].key == "called"
    follows_verb = len(stem) > 1 and stem[-2].tag.startswith("VB")
    if is_object or (stem[-1].tag in PREPOSITION_TAGS and (follows_verb or answer[-1].is_key_term)):
        yield Exchange(label + stem + create_phrase("what"), answer, IN_PLACE_QUESTION_COST)


def _ask_for_right_side(label: Phrase, body: Phrase) -> Iterator[Exchange]:
    """Ask "Area of a circle = what?"."""
    indexes = [index for index, token in enumerate(body) if token.tag == RELATION_TAG]
    if len(indexes) != 1 or not 0 < indexes[0] < len(body) - 1:
        return
    left_side, right_side = body[: indexes[0] + 1], body[indexes[0] + 1 :]
    is_whole_fact = not left_side[-1].depth and not any("," in token.suffix for token in body)
    if is_whole_fact and not has_word_in(body, "clause_openers"):
        yield Exchange(label + left_side + create_phrase("what"), right_side)


def _ask_for_meaning(statement: Statement, label: Phrase, body: Phrase) -> Iterator[Exchange]:
    """Ask "What is an enzyme?" of a definition, and "What about alpha?" of a labelled fact."""
    if definition := split_definition(statement):
        term, meaning = definition
        copula = statement.phrase[len(term)].key
        is_plural = copula == "are" or (bool(label) and term[-1].tag == "NNS")
        opening = create_phrase("what are" if is_plural else "what is")
        yield Exchange(opening + decapitalize_phrase(term), meaning)
    elif _is_specific(label):
        question = create_phrase("what about") + decapitalize_phrase(label)
        yield Exchange(question, body, LABEL_QUESTION_COST)


def _is_specific(phrase: Phrase) -> bool:
    return (
        is_noun_phrase(phrase)
        and not phrase[0].prefix
        and not phrase[-1].is_in("vague_nouns")
        and not has_word_in(phrase, "pronouns")
        and not has_word_in(phrase, "quantifiers")
    )
