"""Whether text is English, judged by its vocabulary."""

import regex

from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    get_zipf_frequency,
    is_dictionary_word,
)
from earmark.engine.notes.english.word_lists import WordList

MIN_JUDGED_WORD_COUNT = 4
MIN_ENGLISH_WORD_RATIO = 0.35
MIN_ENGLISH_ZIPF = 2.0
MAX_FOREIGN_FUNCTION_WORD_RATIO = 0.2
FOREIGN_FUNCTION_WORDS = WordList("foreign_function_words")
# Scripts without spaces count one word for each character.
WORD_PATTERN = regex.compile(
    r"[\p{Han}\p{Hiragana}\p{Katakana}\p{Hangul}\p{Thai}]|[\p{L}\p{M}]{2,}"
)


def is_other_language(text: str) -> bool:
    """Formulae and short labels have too few words to judge, and count as English."""
    words = [word for word in WORD_PATTERN.findall(text) if word[1:] == word[1:].lower()]
    if len(words) < MIN_JUDGED_WORD_COUNT:
        return False
    foreign_count = sum(word.islower() and word in FOREIGN_FUNCTION_WORDS for word in words)
    function_count = sum(word in FUNCTION_WORDS for word in words)
    if foreign_count > max(1, 2 * function_count, MAX_FOREIGN_FUNCTION_WORD_RATIO * len(words)):
        return True
    return sum(map(_is_english_word, words)) < MIN_ENGLISH_WORD_RATIO * len(words)


def has_english_word(text: str) -> bool:
    return any(map(_is_english_word, WORD_PATTERN.findall(text)))


def _is_english_word(word: str) -> bool:
    return is_dictionary_word(word) or (
        word.isascii() and get_zipf_frequency(word) >= MIN_ENGLISH_ZIPF
    )
