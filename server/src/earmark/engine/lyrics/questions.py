"""Turns a fact into a question and its answer, using only its own words and a question word."""

from collections.abc import Iterator
from itertools import takewhile

from earmark.engine.lyrics.exchanges import LONGER_WORDING_COST, Exchange, can_ask_about
from earmark.engine.lyrics.rearrangements import split_attribute
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    has_certain_verb,
    has_inner_punctuation,
    has_key_term,
    has_negation,
    has_word_in,
    is_noun,
    is_noun_phrase,
    is_simple_clause,
    is_specific_noun_phrase,
    is_technical_phrase,
    is_verb,
    is_year,
    may_be_person,
    split_subject,
)
from earmark.engine.lyrics.term_questions import list_term_questions
from earmark.engine.lyrics.tokens import (
    RELATION_TAG,
    Phrase,
    Token,
    create_phrase,
    decapitalize_phrase,
    set_final_mark,
)
from earmark.engine.notes.english.lexicon import get_verb_tags
from earmark.engine.notes.types import FactKind

LABELLED_QUESTION_COST = 1.5
IN_PLACE_QUESTION_COST = 2.5
MIN_DEFINITE_TOKEN_COUNT = 4
MIN_CLASS_TOKEN_COUNT = 7  # A shorter "is a…" seldom describes only one thing.


def list_questions(statement: Statement) -> list[Exchange]:
    if statement.fact.kind is FactKind.QUESTION_AND_ANSWER and statement.fact.is_repeatable:
        return list(_split_written_question(statement.phrase))
    label, body = statement.label, statement.body
    if not can_ask_about(statement) or has_negation(label):
        return []
    if any(has_word_in(statement.phrase, name) for name in ("unasked_terms", "unchanted_terms")):
        return []  # "What is heroin made from?" reads as a request, to the screener too.
    if statement.fact.kind in (FactKind.QUOTATION, FactKind.STEP) or body[0].prefix:
        return []
    lacks_subject = bool(label) and "VBZ" in get_verb_tags(body[0].key)  # "Ammonia: turns…".
    builders = [] if lacks_subject else [_ask_for_subject, _ask_for_attribute, _ask_for_complement]
    exchanges = [
        Exchange(label + question, answer, cost + LABELLED_QUESTION_COST * bool(label))
        for build in (*builders, _ask_for_right_side)
        for question, answer, cost, _ in build(body)
    ]
    exchanges += list_term_questions(statement)
    return [item._replace(question=set_final_mark(item.question, "?")) for item in exchanges]


def _split_written_question(phrase: Phrase) -> Iterator[Exchange]:
    indexes = [index + 1 for index, token in enumerate(phrase[:-1]) if token.suffix.endswith("?")]
    if indexes:
        yield Exchange(phrase[: indexes[-1]], phrase[indexes[-1] :], opening=phrase[: indexes[-1]])


def _ask_for_subject(body: Phrase) -> Iterator[Exchange]:
    """Ask "What controls the cell?" of "The nucleus controls the cell"."""
    subject, predicate = split_subject(body)
    if not _is_worth_asking(subject) or subject[-1].suffix or not has_certain_verb(body):
        return
    relative_count = sum(token.key in ("that", "which", "where", "when") for token in predicate)
    if count_finite_verbs(predicate) > 1 + relative_count or has_inner_punctuation(predicate):
        return
    question_word = _choose_subject_word(subject, predicate[0])
    if question_word and _identifies_subject(predicate) and subject[0].tag != "CD":
        cost = LONGER_WORDING_COST * (predicate[0].tag == "VBP")
        yield Exchange(create_phrase(question_word) + predicate, subject, cost)


def _identifies_subject(predicate: Phrase) -> bool:
    """Many things are "low", "do not need energy", "are made in the liver" or "are a fungus"."""
    if has_negation(predicate) or not any(map(is_noun, predicate)):
        return False
    if predicate[1].is_in("clause_openers") or predicate[1].key in ("also", "both", "all", "each"):
        return False
    is_location = predicate[1].is_in("locative_verbs") and sum(map(is_noun, predicate)) == 1
    if is_location or predicate[1].key in ("to", "of") or predicate[0].key in ("may", "might"):
        return False
    is_class = predicate[0].is_in("copulas") and not is_verb(predicate[1])
    return not is_class or len(predicate) >= (
        MIN_DEFINITE_TOKEN_COUNT if predicate[1].key == "the" else MIN_CLASS_TOKEN_COUNT
    )


def _choose_subject_word(subject: Phrase, verb: Token) -> str | None:
    """Return None where neither the verb nor the subject tells a person from a thing."""
    if may_be_person(subject):
        return "who" if verb.is_in("personal_verbs") else None
    is_plural_agent = verb.tag in ("VBD", "MD") and subject[-1].tag == "NNS"
    if is_plural_agent or verb.is_in("personal_verbs"):
        return None
    return "which ones" if verb.tag == "VBP" and verb.key != "are" else "what"


def _ask_for_attribute(body: Phrase) -> Iterator[Exchange]:
    """Ask "What is the charge of a proton?"."""
    if (parts := split_attribute(body)) and not may_be_person(parts.value):
        question = (*create_phrase("what"), parts.copula, *decapitalize_phrase(parts.attribute))
        yield Exchange(question, parts.value)


def _ask_for_complement(body: Phrase) -> Iterator[Exchange]:
    """Ask "What is alpha stopped by?", "Where is bile made?" or "The war ended when?"."""
    subject, predicate = split_subject(body)
    if not (is_simple_clause(body) and has_certain_verb(body) and is_specific_noun_phrase(subject)):
        return
    verbs = _take_verb_group(predicate)
    rest = predicate[len(verbs) :]
    is_vague = verbs[-1].is_in("auxiliaries") or verbs[-1].key in ("has", "have", "had")
    if not rest or body[-1].suffix or is_vague or verbs[-1].tag == "VBG":
        return
    if len(rest) > 1 and rest[-2].key == "in" and is_year(rest[-1]):
        if len(rest) == 2 or is_noun_phrase(rest[:-2]):
            yield _build_question("when", subject, verbs + rest[:-2], rest[-2:])
        return
    preposition = rest[:1] if rest[0].tag in PREPOSITION_TAGS else ()
    answer = rest[len(preposition) :]
    if not _is_worth_asking(answer) or may_be_person(answer):
        return
    if rest[0].is_in("locative_prepositions") and verbs[-1].is_in("locative_verbs"):
        yield _build_question("where", subject, verbs, rest)
    elif not preposition or rest[0].is_in("strandable_prepositions") or verbs[-1].key == "measured":
        yield _build_question("what", subject, verbs + preposition, answer)


def _take_verb_group(predicate: Phrase) -> Phrase:
    """Return auxiliaries, their verb and its particle: "can be broken down"."""
    count = len(tuple(takewhile(lambda token: token.is_in("auxiliaries"), predicate)))
    if count < len(predicate) and is_verb(predicate[count]):
        count += 1
    return predicate[: count + (count < len(predicate) and predicate[count].tag == "RP")]


def _build_question(word: str, subject: Phrase, predicate: Phrase, answer: Phrase) -> Exchange:
    """The question word stays in place where moving it would change the form of the verb."""
    moved_subject = decapitalize_phrase(subject)
    if predicate[0].is_in("auxiliaries"):
        return Exchange(create_phrase(word) + predicate[:1] + moved_subject + predicate[1:], answer)
    if predicate[0].tag == "VBP" and subject[-1].tag == "NNS":
        return Exchange(create_phrase(f"{word} do") + moved_subject + predicate, answer)
    return Exchange(subject + predicate + create_phrase(word), answer, IN_PLACE_QUESTION_COST)


def _ask_for_right_side(body: Phrase) -> Iterator[Exchange]:
    """Ask "Area of a circle = what?"."""
    indexes = [index for index, token in enumerate(body) if token.tag == RELATION_TAG]
    if len(indexes) != 1 or not 0 < indexes[0] < len(body) - 1 or body[-1].core == "0":
        return
    left_side, right_side = body[: indexes[0] + 1], body[indexes[0] + 1 :]
    has_pause = any(mark in token.suffix for token in body for mark in ",.:;")
    is_prose = count_finite_verbs(left_side) > 0 or has_word_in(body, "clause_openers")
    if left_side[-1].core == "→" and not any(token.core == "+" for token in body):
        return  # Outside a reaction, an arrow may mean anything from "causes" to "is".
    if not (has_pause or is_prose or left_side[-1].depth):
        yield Exchange(left_side + create_phrase("what"), right_side, LONGER_WORDING_COST)


def _is_worth_asking(answer: Phrase) -> bool:
    """Whether `answer` is something to learn, unlike "the play" or "plates"."""
    return is_specific_noun_phrase(answer) and (
        has_key_term(answer)
        or any(token.tag == "CD" for token in answer)
        or is_technical_phrase(answer)
    )
