"""A trigram model over function words, part-of-speech tags and pauses."""

import json
import math
from collections.abc import Sequence
from functools import cache, lru_cache
from pathlib import Path

from earmark.engine.lyrics.tokens import PAUSE_MARKS, Phrase, Token

MODEL_PATH = Path(__file__).parent / "data" / "fluency_model.json"
PAUSE = "|"
FUNCTION_WORD_TAGS = frozenset({"IN", "TO", "DT", "CC", "WDT", "WP", "WRB", "RP"})
BACKOFF_RATIO = 0.4  # The constant of "stupid backoff".


def list_symbols(phrase: Phrase) -> list[str]:
    symbols = [PAUSE]
    for token in phrase:
        symbols.append(get_symbol(token))
        if token is phrase[-1] or any(mark in PAUSE_MARKS for mark in token.suffix):
            symbols.append(PAUSE)
    return symbols


def get_symbol(token: Token) -> str:
    is_function_word = token.tag in FUNCTION_WORD_TAGS or token.is_in("copulas")
    return token.key if is_function_word else token.tag


def score_fluency(phrase: Phrase) -> float:
    """Return the mean log probability of the symbols of `phrase`."""
    symbols = list_symbols(phrase)
    return _sum_log_probabilities(symbols) / (len(symbols) - 1)


def score_pause(phrase: Phrase, index: int) -> float:
    """Return the log odds of a pause before `phrase[index]`."""
    before = [get_symbol(token) for token in phrase[max(0, index - 2) : index]]
    after = [get_symbol(token) for token in phrase[index : index + 2]]
    return _sum_log_probabilities([*before, PAUSE, *after]) - _sum_log_probabilities(before + after)


def _sum_log_probabilities(symbols: Sequence[str]) -> float:
    return sum(
        math.log(_estimate_probability(tuple(symbols[max(0, index - 2) : index + 1])))
        for index in range(1, len(symbols))
    )


@lru_cache(maxsize=16384)
def _estimate_probability(ngram: tuple[str, ...]) -> float:
    counts = _load_counts()
    count = counts.get(" ".join(ngram))
    if count is None and len(ngram) > 1:
        return BACKOFF_RATIO * _estimate_probability(ngram[1:])
    return (count or 1) / counts[" ".join(ngram[:-1])]


@cache
def _load_counts() -> dict[str, int]:
    """Keys are n-grams joined by spaces. The empty key holds the number of unigrams."""
    counts: dict[str, int] = json.loads(MODEL_PATH.read_text(encoding="utf-8"))
    return counts
