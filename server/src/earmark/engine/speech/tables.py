"""Loads the tables and word lists in `data/`."""

import re
import tomllib
from collections.abc import Iterable
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_table(name: str, column_index: int = 1) -> dict[str, str]:
    """Map the first column of a tab-separated table to another of its columns."""
    lines = (DATA_DIRECTORY / f"{name}.tsv").read_text(encoding="utf-8").splitlines()
    rows = [line.split("\t") for line in lines if line and not line.startswith("# ")]
    return {row[0]: row[column_index] for row in rows}


@cache
def load_word_lists(path: Path) -> dict[str, frozenset[str]]:
    """Read a TOML file whose values are words separated by white space."""
    texts = tomllib.loads(path.read_text(encoding="utf-8"))
    return {name: frozenset(text.split()) for name, text in texts.items()}


def build_alternation(options: Iterable[str]) -> str:
    """Return a pattern that matches the longest of `options`."""
    ordered = sorted(options, key=lambda option: (-len(option), option))
    return f"(?:{'|'.join(map(re.escape, ordered))})"


CUES = load_word_lists(DATA_DIRECTORY / "cues.toml")
