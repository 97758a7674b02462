"""Topics that syllabuses contrast. Each line of compared_topics.txt is one group of them."""

from functools import cache
from pathlib import Path

import regex

from earmark.engine.notes.english.word_lists import WordList

COMPARED_TOPICS_PATH = Path(__file__).with_name("compared_topics.txt")
BELIEF_HOLDERS = WordList("belief_holders")
TOPIC_HEAD_NOUNS = WordList("topic_head_nouns")
NUMBERED_KIND_PATTERN = regex.compile(r"(type|group|class) \d \p{L}+")


def find_comparison_group(text: str) -> str | None:
    """Return a key that is equal for "ionic" and "Covalent bonds", or None for any other text."""
    name = text.lower().removeprefix("the ")
    modifier, _, head_noun = name.rpartition(" ")
    for topic in (name, modifier) if head_noun in TOPIC_HEAD_NOUNS else (name,):
        if group := "belief_holders" if topic in BELIEF_HOLDERS else _load_groups().get(topic):
            return group
    numbered_kind = NUMBERED_KIND_PATTERN.fullmatch(name)
    return numbered_kind[1] if numbered_kind else None


def is_compared_topic(text: str) -> bool:
    return find_comparison_group(text) is not None


def are_compared_topics(*texts: str) -> bool:
    groups = set(map(find_comparison_group, texts))
    return len(groups) == 1 and None not in groups and len(set(texts)) == len(texts)


@cache
def _load_groups() -> dict[str, str]:
    lines = COMPARED_TOPICS_PATH.read_text(encoding="utf-8").splitlines()
    return {
        topic.replace("(s)", suffix): line
        for line in lines
        for topic in line.split(", ")
        for suffix in ("", "s")
    }
