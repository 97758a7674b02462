"""Restores words written with homoglyphs, digits, repeated letters or letter spacing."""

import itertools
import math
import unicodedata
from functools import cache

import regex
import wordfreq

from earmark.engine.screening.data_files import load_table

MAX_WORD_LENGTH = 20
MAX_CANDIDATE_COUNT = 32
# Rarer entries of the word list are mostly abbreviations, which formulae would decode to.
MIN_WORD_FREQUENCY = 1e-7
IGNORED_CHARACTER_PATTERN = regex.compile(r"[\p{M}\p{Cf}'’‘ʼ`]")
CHARACTER_RUN_PATTERN = regex.compile(r"([a-z])\1{2,}|.")
OBFUSCATION_PATTERN = regex.compile(r"[\d@$!|*]|([a-z])\1\1")
QUANTITY_PATTERN = regex.compile(r"[^a-z]+|\$?\d+(?:st|nd|rd|th|[a-z])")
SHORT_WORD_PATTERN = regex.compile(r"[57]o|0[fnr]|1[fnt]|4[nt]")


@cache
def load_homoglyph_table() -> dict[int, str]:
    homoglyphs = load_table("obfuscation.toml")["homoglyphs"]
    return {ord(glyph): letter for letter, glyphs in homoglyphs.items() for glyph in glyphs}


def get_word_frequency(word: str) -> float:
    # wordfreq caches by argument list. Naming the default list shares zipf_frequency's dictionary.
    return float(wordfreq.get_frequency_dict("en", "best").get(word, 0.0))


def fold_characters(raw_word: str) -> str:
    """Return `raw_word` in lower case without accents, apostrophes or invisible characters."""
    if raw_word.isascii() and raw_word.isalnum():
        return raw_word.lower()
    decomposed = unicodedata.normalize("NFKD", raw_word).casefold()
    return IGNORED_CHARACTER_PATTERN.sub("", decomposed).translate(load_homoglyph_table())


def list_replacements(character_run: str) -> list[str]:
    if len(character_run) > 1:
        return [character_run[0], character_run[:2]]
    return list(load_table("obfuscation.toml")["substitutions"].get(character_run, character_run))


def decode_word(word: str) -> str:
    """Return the most frequent English word that the folded `word` can encode, or `word`."""
    is_quantity = QUANTITY_PATTERN.fullmatch(word) and not SHORT_WORD_PATTERN.fullmatch(word)
    if is_quantity or not OBFUSCATION_PATTERN.search(word):
        return word
    replacements = [list_replacements(run[0]) for run in CHARACTER_RUN_PATTERN.finditer(word)]
    if len(replacements) > MAX_WORD_LENGTH:
        return word
    candidates = itertools.islice(itertools.product(*replacements), MAX_CANDIDATE_COUNT)
    best_candidate = max(map("".join, candidates), key=get_word_frequency)
    return best_candidate if get_word_frequency(best_candidate) >= MIN_WORD_FREQUENCY else word


def split_spaced_letters(characters: list[str]) -> list[str]:
    """Return the most probable words that `characters` spell, one letter for each character."""
    letters = "".join(list_replacements(character[:1] or "x")[0] for character in characters)
    # best_splits[end] is the log probability of letters[:end] and the start of its last word.
    best_splits = [(0.0, 0)]
    for end in range(1, len(letters) + 1):
        splits = [(best_splits[end - 1][0] + 2 * math.log(MIN_WORD_FREQUENCY), end - 1)]
        for start in range(max(0, end - MAX_WORD_LENGTH), end):
            if frequency := get_word_frequency(letters[start:end]):
                splits.append((best_splits[start][0] + math.log(frequency), start))
        best_splits.append(max(splits))
    words = []
    end = len(letters)
    while end > 0:
        start = best_splits[end][1]
        words.append(letters[start:end])
        end = start
    return words[::-1]
