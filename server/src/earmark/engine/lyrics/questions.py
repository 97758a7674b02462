"""Turns a fact into a question and its answer, using only its own words and a question word."""

from collections.abc import Iterator
from itertools import pairwise
from typing import NamedTuple

from earmark.engine.lyrics.rearrangements import split_definition
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    find_noun_phrase_start,
    has_inner_punctuation,
    has_negation,
    has_word_in,
    is_noun,
    is_noun_phrase,
    is_simple_clause,
    is_year,
    split_label,
    split_subject,
)
from earmark.engine.lyrics.tokens import (
    RELATION_TAG,
    Phrase,
    Token,
    count_syllables,
    create_phrase,
    decapitalize_phrase,
    set_final_mark,
)
from earmark.engine.notes.english.lexicon import get_verb_tags, get_word_classes, is_usually_verb
from earmark.engine.notes.types import FactKind

LONGER_WORDING_COST = 0.6
IN_PLACE_QUESTION_COST = 0.8
# These exceed the reward for a rhyme, so such questions are a last resort.
COMPLEX_QUESTION_COST = 10.0
LABEL_QUESTION_COST = 9.0
LABELLED_QUESTION_COST = 1.5
MAX_IN_PLACE_SYLLABLE_COUNT = 24  # Any longer, and the question word comes as a surprise.
TERM_SUFFIXES = ("sis", "ion", "ism", "ase", "ity", "ogy", "ium", "ide", "ane", "ene", "ote")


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
    if has_word_in(statement.phrase, "reporting_words") or has_negation(label):
        return []
    exchanges = [
        Exchange(label + question, answer, cost + LABELLED_QUESTION_COST * bool(label))
        for ask_question in (_ask_for_subject, _ask_for_final_phrase, _ask_for_right_side)
        for question, answer, cost in ask_question(body)
    ]
    exchanges += _ask_for_meaning(statement, label, body)
    return [
        exchange._replace(question=set_final_mark(exchange.question, "?")) for exchange in exchanges
    ]


def _split_written_question(phrase: Phrase) -> Iterator[Exchange]:
    indexes = [index + 1 for index, token in enumerate(phrase[:-1]) if token.suffix.endswith("?")]
    if indexes:
        yield Exchange(phrase[: indexes[-1]], phrase[indexes[-1] :])


def _ask_for_subject(body: Phrase) -> Iterator[Exchange]:
    """Ask "What controls the cell?" of "The nucleus controls the cell"."""
    subject, predicate = split_subject(body)
    if not _is_specific(subject) or subject[-1].suffix or not _has_certain_verb(body):
        return
    relative_count = sum(token.key in ("that", "which", "where", "when") for token in predicate)
    if count_finite_verbs(predicate) > 1 + relative_count or has_inner_punctuation(predicate):
        return
    is_defining_clause = predicate[1].is_in("clause_openers")  # "What is where…?"
    question_word = _choose_subject_word(subject, predicate[0])
    is_too_general = predicate[0].is_in("copulas") and len(predicate) < 4  # "What is moderate?"
    if question_word and not (is_defining_clause or is_too_general or subject[0].tag == "CD"):
        yield Exchange(create_phrase(question_word) + predicate, subject)


def _has_certain_verb(clause: Phrase) -> bool:
    """In clipped notes, such as "heart pumps blood round body", the tagger picks the wrong verb."""
    subject, predicate = split_subject(clause)
    if not subject or len(predicate) < 2:
        return False
    if predicate[0].tag == "MD" or "NOUN" not in get_word_classes(predicate[0].key):
        return True
    has_rival_verb = any(is_noun(a) and "VBZ" in get_verb_tags(b.key) for a, b in pairwise(subject))
    return not has_rival_verb and (is_usually_verb(predicate[0].key) or predicate[1].tag == "DT")


def _choose_subject_word(subject: Phrase, verb: Token) -> str | None:
    """Return None where neither the verb nor the subject tells a person from a thing."""
    if _may_be_person(subject):
        return "who" if verb.is_in("personal_verbs") else None
    is_plural_agent = verb.tag in ("VBD", "MD") and subject[-1].tag == "NNS"
    if is_plural_agent or verb.is_in("personal_verbs"):
        return None
    return "which ones" if verb.tag == "VBP" and verb.key != "are" else "what"


def _ask_for_final_phrase(body: Phrase) -> Iterator[Exchange]:
    """Ask "Alpha is stopped by what?" or "The war ended when?"."""
    if len(body) < 3 or body[-1].suffix or has_negation(body):
        return
    is_too_long = count_syllables(body) > MAX_IN_PLACE_SYLLABLE_COUNT
    if is_too_long or not _has_certain_verb(body):
        return
    cost = IN_PLACE_QUESTION_COST if is_simple_clause(body) else COMPLEX_QUESTION_COST
    if body[-2].key == "in" and is_year(body[-1]):
        yield Exchange(body[:-2] + create_phrase("when"), body[-2:], cost)
        return
    index = find_noun_phrase_start(body, len(body))
    stem, answer = body[:index], body[index:]
    if not stem or not _is_specific(answer) or _may_be_person(answer):
        return
    is_object = stem[-1].tag in ("VB", "VBZ", "VBP", "VBD", "RP") or stem[-1].key == "called"
    if not stem[-1].suffix and (is_object or stem[-1].tag in PREPOSITION_TAGS):
        yield Exchange(stem + create_phrase("what"), answer, cost)


def _ask_for_right_side(body: Phrase) -> Iterator[Exchange]:
    """Ask "Area of a circle = what?"."""
    indexes = [index for index, token in enumerate(body) if token.tag == RELATION_TAG]
    if len(indexes) != 1 or not 0 < indexes[0] < len(body) - 1:
        return
    left_side, right_side = body[: indexes[0] + 1], body[indexes[0] + 1 :]
    is_whole_fact = not left_side[-1].depth and not any("," in token.suffix for token in body)
    if is_whole_fact and not has_word_in(body, "clause_openers"):
        yield Exchange(left_side + create_phrase("what"), right_side)


def _ask_for_meaning(statement: Statement, label: Phrase, body: Phrase) -> Iterator[Exchange]:
    """Ask "What is an enzyme?" or "What does osmosis mean?", or else "What about alpha?"."""
    definition = split_definition(statement)
    term, meaning = definition or (label, body)
    if not is_noun_phrase(term) or has_word_in(term, "pronouns"):
        return
    term = decapitalize_phrase(set_final_mark(term, ""))
    if definition is None or _may_be_person(term):
        yield Exchange(create_phrase("what about") + term, meaning, LABEL_QUESTION_COST)
        return
    if not label:
        yield Exchange(create_phrase(f"what {statement.phrase[len(term)].key}") + term, meaning)
    if label and term[0].tag != "DT" and term[-1].tag != "NNS":
        question = create_phrase("what does") + term + create_phrase("mean")
        yield Exchange(question, meaning, LONGER_WORDING_COST)
    yield Exchange(create_phrase("can you define") + term, meaning, 2 * LONGER_WORDING_COST)


def _may_be_person(phrase: Phrase) -> bool:
    head = phrase[-1]
    return head.is_name and not head.core.isupper() and not head.key.endswith(TERM_SUFFIXES)


def _is_specific(phrase: Phrase) -> bool:
    return (
        is_noun_phrase(phrase)
        and not phrase[0].prefix
        and not phrase[-1].is_in("vague_nouns")
        and not has_word_in(phrase, "pronouns")
        and not has_word_in(phrase, "quantifiers")
    )
