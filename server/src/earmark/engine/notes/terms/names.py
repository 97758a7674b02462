"""Proper names, told apart from words that are capitalised for other reasons."""

import re
from collections.abc import Sequence
from itertools import pairwise

from earmark.engine.notes.english.lexicon import get_zipf_frequency, is_common_word, is_plural_noun
from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.words import Word

MIN_REAL_WORD_ZIPF = 1.2  # Rarer words are usually misspellings.
MAX_NAME_ZIPF = 5.4
MAX_NAME_WORD_COUNT = 6
PARTICLES = {"de", "da", "del", "von", "van", "bin", "’", "'"}
# One symbol for each word: N (capitalised), M (a name after "the"), I (an initial), o ("of"),
# t ("the") or p (a particle). An epithet is a common word: "Peter the Great".
NAME_PATTERN = re.compile(r"[NM](?:(?:o|t|p|I\.?)?N|ot[NM]|I(?!\.?N))+")


def is_name(word: Word) -> bool:
    """Acronyms count as names. A capital on a dictionary word is often only emphasis."""
    bare_word = word.text.removesuffix("'s").removesuffix("’s")
    if bare_word.islower() or not word.is_content_word or is_common_word(bare_word.split("-")[-1]):
        return False
    min_zipf = MIN_REAL_WORD_ZIPF if word.is_initial else 0
    return bare_word.isupper() or min_zipf <= get_zipf_frequency(bare_word) <= MAX_NAME_ZIPF


def find_name_lengths(words: Sequence[Word]) -> dict[int, int]:
    """Map the index of the first word of each name of several words to its word count."""
    symbols = "".join(_get_symbol(*pair) for pair in pairwise([*words[:1], *words]))
    return {
        match.start(): len(match[0])
        for match in NAME_PATTERN.finditer(symbols)
        if len(match[0]) <= MAX_NAME_WORD_COUNT
    }


def _get_symbol(previous_word: Word, word: Word) -> str:
    if word.key == "of":
        # "Treaty of Rome" and "Joan of Arc" are names, and "Wife of Tom" is not.
        is_head = previous_word.key in load_word_list("name_heads") or is_name(previous_word)
        return "o" if is_head else "x"
    if previous_word.text == "the" and is_name(word):
        return "M"
    if not word.text[0].isupper():
        return "p" if word.text in PARTICLES else {"the": "t", ".": "."}.get(word.text, "x")
    if len(word.text) == 1:
        return "x" if word.is_initial else "I"
    is_modifier = word.tag == "JJ" or (word.is_noun and not is_plural_noun(word.text))
    is_first = word.is_initial or previous_word.text == ":"
    return "N" if word.is_content_word and (not is_first or is_modifier or is_name(word)) else "x"
