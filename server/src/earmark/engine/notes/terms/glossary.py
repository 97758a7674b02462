"""The glossary of school subjects and the word lists: text files of comma-separated entries."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import cache, lru_cache
from pathlib import Path

GLOSSARY_DIRECTORY = Path(__file__).with_name("glossary")
WORD_LIST_DIRECTORY = Path(__file__).with_name("word_lists")
MIN_SUBJECT_MATCH_RATIO = 0.6  # Of the matches of the best subject.

# Applied in order. They merge plurals, possessives, hyphenation and American spellings.
SPELLING_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"['’]s?(?!\w)", ""),
        (r"ies\b", "y"),
        (r"es\b(?:(?<=[cs]hes)|(?<=sses)|(?<=xes)|(?<=\w{3}oes))", ""),
        (r"s\b(?<=\w\w[^\Ws]s)", ""),
        (r"z(?<=[iy]z)", "s"),
        (r"our(?<=\w{3}our)", "or"),
        (r"er\b(?:(?<=[fml][ie][bt]er)|(?<=center))", "re"),
        (r"ae(?=[mcs])|oe(?=strogen|soph|tus)", "e"),
        (r"sulph", "sulf"),
    )
]


@lru_cache(maxsize=8192)
def normalize_term(text: str) -> str:
    """Return the key under which "Red-blood cells" equals "red blood cell"."""
    return _apply_spelling_rules(text)


@cache
def load_word_list(name: str) -> frozenset[str]:
    return _read_keys(WORD_LIST_DIRECTORY / f"{name}.txt")


@cache
def load_glossary() -> frozenset[str]:
    """Return the keys of the terms of every subject."""
    return frozenset().union(*_load_subjects())


def find_subject_terms(keys: Iterable[str]) -> frozenset[str]:
    """Return the glossaries of the subjects that `keys` are about: "current" is not a term in
    history notes."""
    distinct_keys = set(keys)
    counts = Counter({terms: len(terms & distinct_keys) for terms in _load_subjects()})
    min_count = MIN_SUBJECT_MATCH_RATIO * max(counts.values())
    return frozenset().union(*(terms for terms, count in counts.items() if count >= min_count))


@cache
def _load_subjects() -> list[frozenset[str]]:
    return [_read_keys(path) for path in sorted(GLOSSARY_DIRECTORY.glob("*.txt"))]


def _read_keys(path: Path) -> frozenset[str]:
    text = _apply_spelling_rules(path.read_text(encoding="utf-8"))
    return frozenset(text.strip().replace(",\n", "\n").replace(", ", "\n").split("\n")) - {""}


def _apply_spelling_rules(text: str) -> str:
    text = text.lower().replace("-", " ")
    for pattern, replacement in SPELLING_RULES:
        text = pattern.sub(replacement, text)
    return text
