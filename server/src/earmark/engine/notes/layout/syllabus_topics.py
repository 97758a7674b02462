"""Terms that often head a section. Each line of syllabus_topics.txt is a group of siblings."""

import re
from collections import defaultdict
from functools import cache, lru_cache
from pathlib import Path

from earmark.engine.notes.english.lexicon import LINE_CACHE_SIZE

SYLLABUS_TOPICS_PATH = Path(__file__).with_name("syllabus_topics.txt")
IGNORED_PART_PATTERN = re.compile(r"'|\([^()]*\)|\b(?:\d{4}|[3-9]\d$|the|and|n)\b")
WORD_PATTERN = re.compile(r"\w+")


@lru_cache(maxsize=LINE_CACHE_SIZE)
def find_topic_groups(text: str) -> frozenset[int]:
    """Return the line numbers that list `text`, ignoring case, plurals, years and a head noun."""
    groups = _load_groups()
    key = _build_key(text)
    if key not in groups and has_topic_head_noun(text):
        key = key[:-1]
    return frozenset(groups.get(key, ()))


def has_topic_head_noun(text: str) -> bool:
    """Return whether `text` ends like a listed topic: "... theory", "... crisis"."""
    key = _build_key(text)
    return len(key) > 1 and key[-1] in _load_head_nouns()


def _build_key(text: str) -> tuple[str, ...]:
    words = WORD_PATTERN.findall(IGNORED_PART_PATTERN.sub("", text.lower()))
    return tuple(word.removesuffix("s") for word in words)


@cache
def _load_groups() -> dict[tuple[str, ...], list[int]]:
    groups = defaultdict(list)
    for index, line in enumerate(SYLLABUS_TOPICS_PATH.read_text(encoding="utf-8").splitlines()):
        for topic in line.split(", "):
            groups[_build_key(topic)].append(index)
    return dict(groups)


@cache
def _load_head_nouns() -> set[str]:
    return {key[-1] for key in _load_groups() if len(key) > 1}
