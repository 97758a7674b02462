"""The natural length and prominence of a line's syllables."""

import tomllib
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from earmark.engine.lyrics.types import LyricLine
from earmark.engine.speech.types import SpokenWord, Syllable

PHONE_DURATIONS_PATH = Path(__file__).with_name("phone_durations.toml")
FUNCTION_WORDS_PATH = Path(__file__).with_name("function_words.txt")
LAX_VOWELS = ("ah", "ax", "eh", "ih", "uh")
ACCENT_BY_STRESS = {0: -1.0, 1: 1.0, 2: 0.1}
CONTENT_MONOSYLLABLE_ACCENT = 0.6
FUNCTION_MONOSYLLABLE_ACCENT = -0.7
KEY_TERM_ACCENT_RATIO = 1.4


@cache
def load_phone_durations_ms() -> dict[str, int]:
    return tomllib.loads(PHONE_DURATIONS_PATH.read_text(encoding="utf-8"))


@cache
def load_function_words() -> frozenset[str]:
    return frozenset(FUNCTION_WORDS_PATH.read_text(encoding="utf-8").split())


def sum_phone_seconds(phones: Iterable[str]) -> float:
    durations_ms = load_phone_durations_ms()
    return sum(durations_ms[phone] for phone in phones) / 1000


def estimate_spoken_intervals(line: LyricLine) -> list[float]:
    """Return the seconds from each vowel onset to the next; the last ends with the line."""
    syllables = line.syllables
    next_onsets = [syllable.onset for syllable in syllables[1:]] + [()]
    return [
        sum_phone_seconds((syllable.vowel, *syllable.coda, *next_onset))
        for syllable, next_onset in zip(syllables, next_onsets, strict=True)
    ]


def get_syllable_accent(syllable: Syllable, word: SpokenWord, is_key_term: bool) -> float:
    if len(word.syllables) > 1:
        accent = ACCENT_BY_STRESS[syllable.stress]
    elif word.text.lower() in load_function_words():
        accent = FUNCTION_MONOSYLLABLE_ACCENT
    else:
        accent = CONTENT_MONOSYLLABLE_ACCENT
    return accent * KEY_TERM_ACCENT_RATIO if is_key_term and accent > 0 else accent


def compute_accents(line: LyricLine) -> list[float]:
    """Return each syllable's prominence: positive for stressed ones, negative for weak ones."""
    return [
        get_syllable_accent(syllable, spoken_word, word.is_key_term)
        for word in line.words
        for spoken_word in word.spoken_words
        for syllable in spoken_word.syllables
    ]


def mark_word_stresses(line: LyricLine) -> list[bool]:
    """Return whether each syllable has the primary stress of a word of several syllables."""
    return [
        len(spoken_word.syllables) > 1 and syllable.stress == 1
        for word in line.words
        for spoken_word in word.spoken_words
        for syllable in spoken_word.syllables
    ]


def mark_short_vowels(line: LyricLine) -> list[bool]:
    """Return whether each vowel is lax or unstressed: held, it is heard as another vowel."""
    return [
        syllable.vowel in LAX_VOWELS or accent < 0
        for syllable, accent in zip(line.syllables, compute_accents(line), strict=True)
    ]
