"""Whole terms, names and noun phrases as candidates."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from earmark.engine.notes.english.lexicon import get_word_classes, is_plural_noun, is_usually_verb
from earmark.engine.notes.english.tokens import NOTE_VERBS
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.names import find_name_lengths, is_name
from earmark.engine.notes.terms.termhood import (
    COMPOUND_TERM_SCORE,
    MIN_TERM_SCORE,
    Vocabulary,
)
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import MAX_TERM_WORD_COUNT, Word

MAX_COMPOUND_WORD_COUNT = 4
MIN_FULL_NAME_SCORE = 4.0
MIN_MODIFIER_SCORE = 2.3
MIN_HEAD_SCORE = 0.9
COMPOUND_BONUS = 0.4
PART_PENALTY = 1.8
POSSESSIVE_PENALTY = 1.5
NON_NOUN_TERM_PENALTY = 0.5
NON_NOUN_PENALTY = 1.2
NOUN_AS_VERB_PENALTY = 1.5
MODIFIER_PENALTY = 2.0
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
CLASSIFYING_SUFFIXES = ("al", "ic", "ar", "ary", "ory", "an")


@dataclass(frozen=True)
class Unit:
    """Words that a blank must not split: a glossary entry, a name or a single word."""

    words: Sequence[Word]
    score: float
    is_name: bool = False


def find_phrase_candidates(words: Sequence[Word], vocabulary: Vocabulary) -> Iterator[Candidate]:
    compound: list[Unit] = []
    for unit in _split_units(words, vocabulary):
        if compound and not _continues_compound(compound, unit, vocabulary):
            yield from _build_candidates(compound, unit, vocabulary)
            compound = []
        if unit.words[0].is_content_word or len(unit.words) > 1:
            compound.append(unit)
    if compound:
        yield from _build_candidates(compound, None, vocabulary)


def _split_units(words: Sequence[Word], vocabulary: Vocabulary) -> Iterator[Unit]:
    name_lengths = find_name_lengths(words)
    index = 0
    while index < len(words):
        term_length = _match_term(words[index : index + MAX_TERM_WORD_COUNT], vocabulary)
        if name_lengths.get(index, 0) > term_length:
            name = words[index : index + name_lengths[index]]
            has_article = index > 0 and words[index - 1].key == "the"
            unit = Unit(name, _rate_name(name, vocabulary, has_article=has_article), is_name=True)
        elif term_length > 1:
            unit = Unit(words[index : index + term_length], COMPOUND_TERM_SCORE)
        else:
            word = words[index]
            score = vocabulary.rate_word(word) if word.is_content_word else 0
            unit = Unit([word], score, is_name(word) and word.key not in vocabulary.subject_terms)
        yield unit
        index += len(unit.words)


def _match_term(words: Sequence[Word], vocabulary: Vocabulary) -> int:
    """Return the word count of the longest glossary entry that starts `words`, or 1."""
    if not words[0].text[0].isalnum():
        return 1
    keys = [word.key for word in words]
    lengths = range(len(keys), 1, -1)
    return next((length for length in lengths if " ".join(keys[:length]) in vocabulary), 1)


def _rate_name(words: Sequence[Word], vocabulary: Vocabulary, *, has_article: bool) -> float:
    """Without an article, capitalised common words are more often a title than a name."""
    best_score = max(vocabulary.rate_word(word) for word in words if word.is_content_word)
    if has_article or any(map(is_name, words)):
        return max(MIN_FULL_NAME_SCORE, best_score + COMPOUND_BONUS)
    return max(MIN_MODIFIER_SCORE, best_score)


def _continues_compound(compound: Sequence[Unit], unit: Unit, vocabulary: Vocabulary) -> bool:
    previous, word = compound[-1].words[-1], unit.words[0]
    word_count = sum(len(item.words) for item in (*compound, unit))
    if word_count > MAX_COMPOUND_WORD_COUNT or not word.is_content_word:
        return False
    if unit.is_name and not compound[-1].is_name and unit.words[0].key not in vocabulary:
        return False
    if previous.is_possessive:
        return previous.text[0].isupper() and word.key in load_word_list("eponymous_nouns")
    if not _is_modifier(compound[-1], vocabulary):
        return False
    return _is_head(unit, vocabulary) or (not previous.is_noun and _is_modifier(unit, vocabulary))


def _is_modifier(unit: Unit, vocabulary: Vocabulary) -> bool:
    """Detect what can be the first part of a term: "kinetic energy", but not "useful energy"."""
    word = unit.words[-1]
    if len(unit.words) > 1:
        return not is_plural_noun(word.text)
    if word.text in DESCRIPTIVE_ADJECTIVES or word.key in load_word_list("descriptive_words"):
        return False
    if word.is_noun:
        return not is_plural_noun(word.text) and not vocabulary.is_generic(word.key)
    if word.key in load_word_list("classifying_adjectives"):
        return True
    if word.is_verb:
        return word.tag == "VBN" and unit.score >= MIN_TERM_SCORE
    is_classifying = unit.score >= MIN_MODIFIER_SCORE or word.text.endswith(CLASSIFYING_SUFFIXES)
    return word.tag.startswith(("JJ", "NN")) and is_classifying


def _is_head(unit: Unit, vocabulary: Vocabulary) -> bool:
    word = unit.words[-1]
    is_verb_form = (
        is_usually_verb(word.text) or word.text in NOTE_VERBS or word.text.endswith("ing")
    )
    is_likely_verb = is_verb_form and word.key not in vocabulary
    return len(unit.words) > 1 or (word.is_noun and not is_likely_verb)


def _build_candidates(
    compound: Sequence[Unit], next_unit: Unit | None, vocabulary: Vocabulary
) -> Iterator[Candidate]:
    head = compound[-1]
    last_word = head.words[-1]
    score = max(unit.score for unit in compound) - POSSESSIVE_PENALTY * last_word.is_possessive
    if len(head.words) == 1 and not last_word.is_noun and not head.is_name:
        score -= _rate_non_noun_penalty(last_word, next_unit, vocabulary)
    if len(compound) == 1:
        yield _build_candidate(compound, score)
        return
    # "Nitrate ions" is a better term than "nitrate supplies".
    min_head_score = MIN_TERM_SCORE if compound[0].is_name else MIN_HEAD_SCORE
    has_term_head = head.score >= min_head_score or compound[0].words[-1].is_possessive
    yield _build_candidate(compound, score + (COMPOUND_BONUS if has_term_head else -COMPOUND_BONUS))
    # A part wins only if the rest of the compound is given away, or recurs in the notes.
    for unit in compound:
        yield _build_candidate([unit], unit.score - PART_PENALTY)


def _build_candidate(units: Sequence[Unit], score: float) -> Candidate:
    kind = CandidateKind.NAME if units[-1].is_name else CandidateKind.PHRASE
    return Candidate(units[0].words[0].start, units[-1].words[-1].end, kind, score)


def _rate_non_noun_penalty(word: Word, next_unit: Unit | None, vocabulary: Vocabulary) -> float:
    modifies_next_word = next_unit is not None and next_unit.words[0].is_content_word
    if word.key in vocabulary:
        is_noun_as_verb = word.is_verb and "NOUN" in get_word_classes(word.text)
        return (
            NOUN_AS_VERB_PENALTY
            if is_noun_as_verb and modifies_next_word
            else NON_NOUN_TERM_PENALTY
        )
    return MODIFIER_PENALTY if modifies_next_word or word.tag == "RB" else NON_NOUN_PENALTY
