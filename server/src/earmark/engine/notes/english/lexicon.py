"""What a dictionary and a frequency list say about a word out of context."""

import gzip
from functools import cache, lru_cache
from pathlib import Path

import regex
import wordfreq

from earmark.engine.notes.english.word_lists import WordList

DICTIONARY_PATH = Path(__file__).with_name("dictionary.tsv.gz")
LINE_CACHE_SIZE = 8192  # Several passes analyse every line, so a cache must hold them all.
WORD_CACHE_SIZE = 4096
MAX_TECHNICAL_ZIPF = 3.7
WORD_CLASSES = {"NOUN", "VERB", "ADJ", "ADV", "AUX"}
FUNCTION_WORDS = WordList("function_words", "prepositions", "auxiliaries", "subordinators")
IRREGULAR_PLURALS = WordList("irregular_plurals")
SINGULAR_NOUNS = WordList("singular_nouns")
AMBIGUOUS_NAMES = WordList("ambiguous_names", "male_titles", "female_titles", "belief_holders")
SCIENTIFIC_WORD_PATTERN = regex.compile(
    r"(?i)\p{L}{3,}(?:ide|ase|(?<!belg)ium|ity|tion|sis|oid|ance|plast|some|cyte|ene|ane)s?|alpha|beta|gamma"
)
WORD_PATTERN = regex.compile(r"[\p{L}\p{N}]+(?:'\p{L}+)?")


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_zipf_frequency(word: str) -> float:
    """Return log10 of the occurrences in a billion words: 3 is rare, 6 is very common."""
    return wordfreq.zipf_frequency(word, "en")


def is_technical_word(word: str) -> bool:
    return get_zipf_frequency(word) < MAX_TECHNICAL_ZIPF


def is_unknown_word(word: str) -> bool:
    """Such a word is more often a misspelling than a term."""
    return word.isalpha() and not get_word_classes(word) and get_zipf_frequency(word) == 0


def get_word_classes(word: str) -> set[str]:
    """Return which of WORD_CLASSES `word` can be."""
    return WORD_CLASSES.intersection(_get_entry(word))


def get_verb_tags(word: str) -> set[str]:
    """Return the Penn tags that `word` can have as a verb."""
    return {field for field in _get_entry(word) if field.startswith("VB")}


def is_only_verb(word: str) -> bool:
    return get_word_classes(word) == {"VERB"}


def is_usually_verb(word: str) -> bool:
    return "USUALLY_VERB" in _get_entry(word)


def is_dictionary_word(word: str) -> bool:
    return bool(get_word_classes(word)) or word in FUNCTION_WORDS or word in IRREGULAR_PLURALS


def is_common_word(word: str) -> bool:
    """Return whether `word` is written in lower case in the middle of a sentence."""
    is_known = is_dictionary_word(word) or SCIENTIFIC_WORD_PATTERN.fullmatch(word) is not None
    return is_known and word not in AMBIGUOUS_NAMES


def is_plural_noun(word: str) -> bool:
    lower_word = word.lower()
    if lower_word in IRREGULAR_PLURALS:
        return True
    if lower_word.endswith(("ss", "us", "sis")) or word.isupper() or word in SINGULAR_NOUNS:
        return False
    entry = _get_entry(word)
    return "PLURAL" in entry if "NOUN" in entry else lower_word.endswith("s")


def get_content_lemmas(text: str) -> set[str]:
    """Return the lemmas of the content words, under which "enzyme" equals "Enzymes"."""
    return set(map(_get_content_lemma, WORD_PATTERN.findall(text.lower()))) - {""}


def count_words(text: str) -> int:
    return len(text.split())


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _get_content_lemma(word: str) -> str:
    word = word.removesuffix("'s")
    return "" if word in FUNCTION_WORDS else next(iter(_get_entry(word)), word.removesuffix("s"))


def _get_entry(word: str) -> list[str]:
    """Return the lemma of `word` followed by its word classes, verb tags and flags."""
    return _load_dictionary().get(word.lower(), "").split()


@cache
def _load_dictionary() -> dict[str, str]:
    lines = gzip.decompress(DICTIONARY_PATH.read_bytes()).decode().splitlines()
    return dict(line.split("\t") for line in lines)
