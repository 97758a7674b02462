"""Short repetitions of what a fact is about."""

import re
from itertools import takewhile

from earmark.engine.lyrics.rearrangements import split_definition
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.syntax import (
    count_finite_verbs,
    detach_phrase,
    extract_key_term,
    has_key_term,
    has_negation,
    has_word_in,
    is_noun_phrase,
    is_plain_word,
    is_proper_name,
    is_technical_phrase,
    is_verb,
    is_year,
)
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables, join_phrases
from earmark.engine.notes.types import FactKind

MAX_TERM_SYLLABLE_COUNT = 8
MAX_DOUBLED_SYLLABLE_COUNT = 8


def list_echoes(statement: Statement, metre: Metre) -> list[Phrase]:
    """Return the lines that may follow `statement`: its subject, or the key term that ends it.

    A term from the middle of the fact would be heard as another name for its last words.
    """
    if not statement.fact.is_repeatable:
        return []
    subject = () if _has_several_clauses(statement) else _find_subject(statement)
    key_term = _find_key_term(statement) if statement.phrase[-1].is_key_term else ()
    return _build_distinct_lines([key_term, subject], metre)


def list_calls(statement: Statement, metre: Metre) -> list[Phrase]:
    """Return the lines that may announce `statement` by naming what it is about."""
    if not statement.fact.is_repeatable or statement.fact.kind is FactKind.QUESTION_AND_ANSWER:
        return []
    if statement.label or statement.antecedent_index is not None:
        return []  # A label is already a call, and "this" would seem to refer to the call.
    return _build_distinct_lines([_find_key_term(statement), _find_subject(statement)], metre)


def double_short_phrase(phrase: Phrase, metre: Metre) -> Phrase:
    """Return "Osmosis, osmosis" when that fits a line, and otherwise `phrase` once."""
    max_count = min(MAX_DOUBLED_SYLLABLE_COUNT, metre.max_syllable_count)
    can_double = _is_wording(phrase) and not has_word_in(phrase, "unchanted_terms")
    if can_double and 2 * count_syllables(phrase) <= max_count:
        phrase = join_phrases(phrase, ",", phrase)
    return capitalize_phrase(phrase)


def _is_wording(phrase: Phrase) -> bool:
    """Whether `phrase` has no values or symbols, which would read as a list when repeated."""
    return all(
        is_plain_word(token) or token.tag == "DT" or re.fullmatch("[A-Z]{3,}s?", token.core)
        for token in phrase
    )


def _has_several_clauses(statement: Statement) -> bool:
    """After "cations are positive and anions are negative", "cations" would seem negative."""
    return count_finite_verbs(statement.phrase) > 1 and split_definition(statement) is None


def _build_distinct_lines(terms: list[Phrase], metre: Metre) -> list[Phrase]:
    """A surname alone is left out, because repeating it sounds like calling to the person."""
    distinct_terms = {
        term[-1].key: term for term in terms if term and (len(term) > 1 or not is_proper_name(term))
    }
    return [double_short_phrase(term, metre) for term in distinct_terms.values()]


def _find_key_term(statement: Statement) -> Phrase:
    """Return the key term if it names something and may be sung alone, or an empty phrase."""
    term = extract_key_term(statement.phrase)
    preceding = tuple(takewhile(lambda token: not token.is_key_term, statement.phrase))
    if not _is_asserted(preceding) or not _is_chantable(term):
        return ()
    if is_year(term[-1]):
        return term if sum(token.tag == "CD" for token in statement.phrase) == 1 else ()
    return term if len(term) > 1 or is_technical_phrase(term) else ()


def _is_asserted(preceding: Phrase) -> bool:
    """Repeating "energy" after "osmosis does not need energy" would teach the opposite."""
    is_compared = any(token.key in ("than", "unlike", "instead") for token in preceding)
    return not (is_compared or has_negation(preceding) or has_word_in(preceding, "reporting_words"))


def _find_subject(statement: Statement) -> Phrase:
    """Return the term that `statement` is about."""
    subject = statement.subject
    is_heading = len(statement.label) > 1
    is_term = has_key_term(subject) or (is_technical_phrase(subject) and not is_heading)
    subject = detach_phrase(subject)
    return subject if is_term and _is_chantable(subject) and not is_year(subject[-1]) else ()


def _is_chantable(term: Phrase) -> bool:
    if not term or count_syllables(term) > MAX_TERM_SYLLABLE_COUNT:
        return False
    has_excluded_word = any(
        has_word_in(term, name)
        for name in ("unchanted_terms", "pronouns", "quantifiers", "vague_nouns")
    )
    if has_excluded_word or any(token.key == "of" and not term[-1].is_name for token in term):
        return False
    is_name = is_noun_phrase(term) and _is_wording(term) and not is_verb(term[0])
    return is_name or (len(term) == 1 and is_year(term[0]))
