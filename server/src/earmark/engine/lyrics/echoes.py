"""Short repetitions of what a fact is about."""

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.syntax import (
    count_finite_verbs,
    extract_key_term,
    has_negation,
    has_word_in,
    is_noun_phrase,
    is_plain_word,
    is_year,
)
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables, join_phrases

MAX_TERM_SYLLABLE_COUNT = 8
MAX_DOUBLED_SYLLABLE_COUNT = 8


def find_repeatable_term(statement: Statement) -> Phrase:
    """Return the key term if it names something and may be sung alone, or an empty phrase."""
    term = extract_key_term(statement.phrase)
    if not term or not statement.fact.is_repeatable:
        return ()
    is_vague = len(term) == 1 and (term[0].is_in("vague_nouns") or len(term[0].core) < 3)
    is_name = is_noun_phrase(term) and all(is_plain_word(t) or t.core.isupper() for t in term)
    if is_vague or not (is_name or is_year(term[-1])) or has_word_in(term, "unchanted_terms"):
        return ()
    if count_syllables(term) > MAX_TERM_SYLLABLE_COUNT:
        return ()
    term_index = next(i for i, token in enumerate(statement.phrase) if token.is_key_term)
    preceding = statement.phrase[:term_index]
    # Repeating "energy" after "osmosis does not need energy" would teach the opposite.
    return () if has_negation(preceding) or has_word_in(preceding, "reporting_words") else term


def build_echo(statement: Statement, metre: Metre) -> Phrase:
    """Return the line that may follow `statement`, or an empty phrase."""
    term = find_repeatable_term(statement)
    if not term or (_has_several_clauses(statement) and not statement.phrase[-1].is_key_term):
        return ()
    return double_short_phrase(term, metre)


def double_short_phrase(phrase: Phrase, metre: Metre) -> Phrase:
    """Return "Osmosis, osmosis" when that fits a line, and otherwise `phrase` once."""
    max_count = min(MAX_DOUBLED_SYLLABLE_COUNT, metre.max_syllable_count)
    # "6, 6" and "x, x" would read as a list of values.
    is_wording = all(len(token.core) > 1 or token.tag == "DT" for token in phrase) and (
        phrase[-1].core.replace("-", "").isalpha()
    )
    is_wording = is_wording and not has_word_in(phrase, "unchanted_terms")
    if is_wording and 2 * count_syllables(phrase) <= max_count:
        phrase = join_phrases(phrase, ",", phrase)
    return capitalize_phrase(phrase)


def _has_several_clauses(statement: Statement) -> bool:
    """After "cations are positive and anions are negative", "cations" would seem negative."""
    relative_count = sum(token.key in ("that", "where", "when") for token in statement.phrase)
    return count_finite_verbs(statement.phrase) - relative_count > 1
