"""The closed classes of words that the songwriting rules consult."""

import tomllib
from functools import cache
from pathlib import Path

WORD_CLASSES_PATH = Path(__file__).parent / "data" / "word_classes.toml"


@cache
def load_word_class(name: str) -> frozenset[str]:
    return frozenset(_load_word_classes()[name].split())


@cache
def _load_word_classes() -> dict[str, str]:
    return tomllib.loads(WORD_CLASSES_PATH.read_text(encoding="utf-8"))
