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
    find_noun_phrase_start,
    has_negation,
    has_word_in,
    is_noun_phrase,
    is_plain_word,
    is_proper_name,
    is_year,
    split_label,
    split_subject,
)
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables, join_phrases
from earmark.engine.notes.english.lexicon import get_zipf_frequency
from earmark.engine.notes.types import FactKind

MAX_TERM_SYLLABLE_COUNT = 8
MAX_DOUBLED_SYLLABLE_COUNT = 8
MAX_ZIPF_FREQUENCY = 4.2


def _find_repeatable_term(statement: Statement) -> Phrase:
    """Return the key term if it names something and may be sung alone, or an empty phrase."""
    term = extract_key_term(statement.phrase)
    preceding = tuple(takewhile(lambda token: not token.is_key_term, statement.phrase))
    is_repeatable = statement.fact.is_repeatable and _is_asserted(preceding)
    return term if is_repeatable and _is_chantable(term) else ()


def list_echoes(statement: Statement, metre: Metre) -> list[Phrase]:
    """Return the lines that may follow `statement`: its key term, subject and last words."""
    if not statement.fact.is_repeatable:
        return []
    terms = [] if _has_several_clauses(statement) else _list_main_terms(statement)
    return _build_distinct_lines([_find_final_term(statement), *terms], metre)


def list_calls(statement: Statement, metre: Metre) -> list[Phrase]:
    """Return the lines that may announce `statement` by naming what it is about."""
    if not statement.fact.is_repeatable or statement.fact.kind is FactKind.QUESTION_AND_ANSWER:
        return []
    return _build_distinct_lines(_list_main_terms(statement), metre)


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


def _list_main_terms(statement: Statement) -> list[Phrase]:
    key_term = _find_repeatable_term(statement)
    subject = _find_subject(statement.phrase)
    return [key_term, subject] if key_term and _is_memorable(key_term, statement) else [subject]


def _find_final_term(statement: Statement) -> Phrase:
    phrase = statement.phrase
    term = detach_phrase(phrase[find_noun_phrase_start(phrase, len(phrase)) :])
    is_usable = _is_asserted(phrase) and _is_chantable(term) and _is_memorable(term, statement)
    return term if is_usable else ()


def _is_asserted(preceding: Phrase) -> bool:
    """Repeating "energy" after "osmosis does not need energy" would teach the opposite."""
    return not has_negation(preceding) and not has_word_in(preceding, "reporting_words")


def _is_memorable(term: Phrase, statement: Statement) -> bool:
    """Whether `term` is what the fact defines, its only number, or technical vocabulary."""
    if is_year(term[-1]):
        return sum(token.tag == "CD" for token in statement.phrase) == 1
    is_technical = min(get_zipf_frequency(token.key) for token in term) < MAX_ZIPF_FREQUENCY
    is_defined = term[-1].is_key_term and (len(term) > 1 or statement.phrase[0].is_key_term)
    return is_technical or is_defined


def _find_subject(phrase: Phrase) -> Phrase:
    _, body = split_label(phrase)
    subject = split_subject(body)[0]
    return detach_phrase(subject) if _is_chantable(subject) else ()


def _is_chantable(term: Phrase) -> bool:
    if not term or count_syllables(term) > MAX_TERM_SYLLABLE_COUNT:
        return False
    has_excluded_word = any(
        has_word_in(term, name)
        for name in ("unchanted_terms", "pronouns", "quantifiers", "vague_nouns")
    )
    if has_excluded_word or any(token.key == "of" and not term[-1].is_name for token in term):
        return False
    return is_year(term[-1]) or (is_noun_phrase(term) and _is_wording(term))
