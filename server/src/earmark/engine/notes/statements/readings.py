"""The outcomes of reading a sentence: a new statement, a longer previous one, or an omission."""

from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import (
    Phrase,
    Shape,
    analyze_phrase,
)
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.phrasing import (
    phrase_statement,
)
from earmark.engine.notes.statements.referents import (
    Position,
)
from earmark.engine.notes.statements.statement import Defect, Statement

MAX_JOINED_WORD_COUNT = 34
CONTINUATION_OPENERS = WordList("continuation_openers", "example_openers")
DETACHABLE_OPENERS = WordList("consequence_openers", "detachable_openers")
CAPITALIZED_CONJUNCTION_PATTERN = regex.compile(r"(?:AND|OR)\b")
FRONTED_PRONOUN_PATTERN = regex.compile(r"(?:Because|Although|Unless) [^,]+, (?:he|she|it|they) ")
FRONTED_PHRASE_PATTERN = regex.compile(r"\S+ [^,]+, ")


@dataclass(frozen=True)
class Reading:
    statement: Statement
    replaces_previous: bool = False


def continues_sentence(phrase: Phrase) -> bool:
    """A fronted clause ("Because it is dense, it sinks") is complete, and continues nothing."""
    if CAPITALIZED_CONJUNCTION_PATTERN.match(phrase.text):
        return False
    if phrase.shape is Shape.CLAUSE and phrase.text.lower().startswith("like "):
        return False  # "Like poles repel".
    is_fronted = phrase.shape is Shape.CLAUSE and FRONTED_PHRASE_PATTERN.match(phrase.text)
    has_subject = phrase.subject or FRONTED_PRONOUN_PATTERN.match(phrase.text)
    return DETACHABLE_OPENERS.starts_text(phrase.text) or (
        CONTINUATION_OPENERS.starts_text(phrase.text) and not (is_fronted and has_subject)
    )


def join_to_previous(phrase: Phrase, position: Position) -> Reading | None:
    previous = position.previous
    if not previous or previous.defect:
        return None
    if count_words(previous.text) + count_words(phrase.text) > MAX_JOINED_WORD_COUNT:
        return None
    is_example_clause = (
        phrase.text.lower().startswith("for example") and phrase.shape is Shape.CLAUSE
    )
    if continues_sentence(phrase) and not is_example_clause:
        suffix = ", " + regex.sub(r"^so,", "so", lowercase_initial(phrase.text))
    else:
        suffix = f". {capitalize_initial(phrase.text)}"
    sentence = previous.sentence + suffix
    # With two sentences in the statement, no single subject is the referent of the next pronoun.
    joined = replace(
        previous,
        text=previous.text + suffix,
        sentence=sentence,
        subject="",
        unjoined=previous if suffix.startswith(".") else None,
    )
    return Reading(replace(joined, phrase=analyze_phrase(sentence)), replaces_previous=True)


def leave_out(phrase: Phrase, position: Position, defect: Defect = Defect.NEEDS_CONTEXT) -> Reading:
    statement = phrase_statement(phrase, position.context)
    return Reading(replace(statement, defect=defect, subject=phrase.subject))
