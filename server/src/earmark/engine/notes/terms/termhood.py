"""How likely a word or phrase is to be a term of the notes' subject, from 0 to about 5."""

from dataclasses import dataclass
from functools import lru_cache

from earmark.engine.notes.english.lexicon import (
    SCIENTIFIC_WORD_PATTERN,
    get_content_lemmas,
    get_word_classes,
    get_zipf_frequency,
)
from earmark.engine.notes.terms.glossary import load_glossary, load_word_list, normalize_term
from earmark.engine.notes.terms.names import MIN_REAL_WORD_ZIPF, is_name
from earmark.engine.notes.terms.words import Word

# The scores of a common word and of a rare word of each kind.
SUBJECT_TERM_SCORES = (3.2, 4.9)
INFLECTED_TERM_SCORES = (3.2, 4.2)
NAME_SCORES = (3.3, 4.3)
OTHER_SUBJECT_TERM_SCORES = (1.5, 3.4)
EVERYDAY_WORD_SCORES = (0.5, 2.4)

COMPOUND_TERM_SCORE = 5.0
TECHNICAL_WORD_SCORE = 3.9
INCIDENTAL_NAME_SCORE = 2.0  # "Germans" is seldom the point of a sentence.
GENERIC_TERM_SCORE = 2.4  # "Element" and "function" are terms, but more often filler.
GENERIC_NOUN_SCORE = -0.5
MIN_TERM_SCORE = 3.1

COMMON_ZIPF, RARE_ZIPF = 5.0, 3.0
MIN_INFLECTED_TERM_RARITY = 0.7  # "Vetoed" is a form of a term, but "forced" is not.
MAX_TECHNICAL_ZIPF = 3.3
MAX_MISSPELLING_ZIPF = 1.6
MIN_TECHNICAL_WORD_LENGTH = 5  # Shorter words outside the dictionary are usually shorthand.
TECHNICAL_SUFFIXES = ("ism", "ist", "ology", "cracy", "archy", "graph", "sphere", "itis", "emia")
INFLECTIONAL_SUFFIXES = ("ed", "ing", "ly")


@dataclass(frozen=True)
class Vocabulary:
    """The keys of the terms of one set of notes."""

    subject_terms: frozenset[str]
    own_terms: frozenset[str]  # What the student defined or emphasised.

    def __contains__(self, key: str) -> bool:
        return key in self.own_terms or key in load_glossary()

    def is_generic(self, key: str) -> bool:
        return key in load_word_list("generic_nouns") and key not in self.subject_terms

    def rate_word(self, word: Word) -> float:
        if self.is_generic(word.key):
            return GENERIC_NOUN_SCORE
        if word.key in load_word_list("incidental_names"):
            return INCIDENTAL_NAME_SCORE
        if word.key in load_word_list("generic_nouns"):
            return GENERIC_TERM_SCORE
        rarity = rate_rarity(word.text)
        if word.key in self.subject_terms or word.key in self.own_terms:
            common_score, rare_score = SUBJECT_TERM_SCORES
        elif word.is_verb and rarity > MIN_INFLECTED_TERM_RARITY and self._has_lemma(word):
            common_score, rare_score = INFLECTED_TERM_SCORES
        elif is_name(word):
            common_score, rare_score = NAME_SCORES
        elif _is_technical(word):
            return TECHNICAL_WORD_SCORE
        elif word.key in self:
            common_score, rare_score = OTHER_SUBJECT_TERM_SCORES
        else:
            common_score, rare_score = EVERYDAY_WORD_SCORES
        return common_score + rarity * (rare_score - common_score)

    def _has_lemma(self, word: Word) -> bool:
        lemmas = get_content_lemmas(word.text)
        return any(normalize_term(lemma) in self.subject_terms for lemma in lemmas)


@lru_cache(maxsize=4096)
def rate_rarity(word: str) -> float:
    """Return 0 for a common word and 1 for a rare one."""
    ratio = (COMMON_ZIPF - get_zipf_frequency(word)) / (COMMON_ZIPF - RARE_ZIPF)
    return min(1.0, max(0.0, ratio))


def _is_technical(word: Word) -> bool:
    """The dictionary has general English, so a real word outside it is technical or a name."""
    text = word.text
    if len(text) < MIN_TECHNICAL_WORD_LENGTH or not text.isalpha():
        return False
    zipf_frequency = get_zipf_frequency(text)
    if SCIENTIFIC_WORD_PATTERN.fullmatch(text) or word.key.endswith(TECHNICAL_SUFFIXES):
        return zipf_frequency < MAX_TECHNICAL_ZIPF or not get_word_classes(text)
    is_listed = bool(get_word_classes(text)) or text.endswith(INFLECTIONAL_SUFFIXES)
    return not is_listed and zipf_frequency >= MIN_REAL_WORD_ZIPF


def is_misspelt(word: Word) -> bool:
    """Detect a word that is in no dictionary and is hardly ever written: "togather"."""
    text = word.text.lower()
    if len(text) < MIN_TECHNICAL_WORD_LENGTH or not text.isalpha() or word.key in load_glossary():
        return False
    is_rare = not get_word_classes(text) and get_zipf_frequency(text) < MAX_MISSPELLING_ZIPF
    return is_rare and not SCIENTIFIC_WORD_PATTERN.fullmatch(text) and word.text.islower()
