"""How likely a word or phrase is to be a term of the notes' subject, from 0 to about 5."""

from dataclasses import dataclass

from earmark.engine.notes.english.lexicon import (
    SCIENTIFIC_WORD_PATTERN,
    get_word_classes,
    get_zipf_frequency,
    is_common_word,
)
from earmark.engine.notes.terms.glossary import load_glossary, load_word_list
from earmark.engine.notes.terms.words import Word

COMPOUND_TERM_SCORE = 5.0
SUBJECT_TERM_SCORE = 3.6
TECHNICAL_WORD_SCORE = 3.9
NAME_SCORE = 4.0
PEOPLE_SCORE = 2.0  # "Germans" is seldom the point of a sentence.
OTHER_SUBJECT_TERM_SCORE = 1.5
GENERIC_TERM_SCORE = 2.4  # "Element" and "function" are terms, but more often filler.
EVERYDAY_WORD_SCORE = 0.7
MIN_TERM_SCORE = 3.3

COMMON_ZIPF, RARE_ZIPF = 5.0, 3.0
MAX_TECHNICAL_ZIPF = 3.4
MIN_REAL_WORD_ZIPF = 1.2
MIN_TECHNICAL_WORD_LENGTH = 5  # Shorter words outside the dictionary are usually shorthand.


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
            return 0.0
        if word.key in load_word_list("peoples"):
            return PEOPLE_SCORE
        rarity = rate_rarity(word.text)
        if word.key in load_word_list("generic_nouns"):
            return GENERIC_TERM_SCORE
        if word.key in self.subject_terms or word.key in self.own_terms:
            return SUBJECT_TERM_SCORE + 1.2 * rarity
        if is_name(word):
            return NAME_SCORE - 0.7 + rarity
        if _is_technical(word):
            return TECHNICAL_WORD_SCORE
        base_score = OTHER_SUBJECT_TERM_SCORE if word.key in self else EVERYDAY_WORD_SCORE
        return base_score + 1.9 * rarity


def rate_rarity(word: str) -> float:
    """Return 0 for a common word and 1 for a rare one."""
    ratio = (COMMON_ZIPF - get_zipf_frequency(word)) / (COMMON_ZIPF - RARE_ZIPF)
    return min(1.0, max(0.0, ratio))


def is_name(word: Word) -> bool:
    """Acronyms count as names. A capital on a dictionary word is often only emphasis."""
    bare_word = word.text.removesuffix("'s").removesuffix("’s")
    is_misspelled = word.is_initial and get_zipf_frequency(bare_word) < MIN_REAL_WORD_ZIPF
    has_capital = not bare_word.islower() and not is_misspelled
    return has_capital and word.is_content_word and not is_common_word(bare_word.split("-")[-1])


def _is_technical(word: Word) -> bool:
    """The dictionary has general English, so a real word outside it is technical or a name."""
    text = word.text
    if len(text) < MIN_TECHNICAL_WORD_LENGTH or not text.isalpha() or text.endswith("ly"):
        return False
    zipf_frequency = get_zipf_frequency(text)
    if not get_word_classes(text) and not text.endswith(("ed", "ing")):
        return (
            zipf_frequency >= MIN_REAL_WORD_ZIPF
            or SCIENTIFIC_WORD_PATTERN.fullmatch(text) is not None
        )
    return zipf_frequency < MAX_TECHNICAL_ZIPF and bool(SCIENTIFIC_WORD_PATTERN.fullmatch(text))
