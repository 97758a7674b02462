"""Pasted lines that are not notes: page headers, website menus, chatbot greetings."""

import tomllib
from collections import Counter
from collections.abc import Iterator, Sequence
from functools import cache
from itertools import pairwise, takewhile
from pathlib import Path

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.layout.characters import TICK
from earmark.engine.notes.layout.source_text import SourceText

BOILERPLATE_PATH = Path(__file__).with_name("boilerplate.toml")
MAX_BOILERPLATE_LENGTH = 250
MAX_LINK_WORD_COUNT = 8
MAX_HEADER_LINE_COUNT = 6
MAX_CONTENTS_LINE_COUNT = 20
MAX_TRAILER_LINE_COUNT = 10
MAX_TERM_WORD_COUNT = 2
MAX_PROMPT_LINE_COUNT = 6
DECORATION_PATTERN = regex.compile(r"^(?:#{1,6} |[\p{So} ])+|[\p{So} ]+$|\*+")
TAG_LINE_PATTERN = regex.compile(r"(?:#(?:[a-z]|[A-Z][a-z]+[A-Z]|\w+/)[\w/:-]* ?)++")
TIME_PATTERN = regex.compile(r"(?i)\d\d?:\d\d(?: ?[ap]m)?")
BYLINE_PATTERN = regex.compile(r"By \p{Lu}.{1,30}\n.{1,20} 20[12]\d")
INTRODUCED_TOPIC_PATTERN = regex.compile(
    r"(?i)\b(?:here(?:'s| is| are) [^.]{1,70}? (?:on|about|(?<=(?:summary|overview|breakdown) )of)"
    r"|let's (?:go through|go over|break down|review))"
    r" \**(?P<topic>(?!it |this )[\w' -]{3,50}?)\**(?: for [^.:]{1,30}| step by step)?\W*$"
)
NUMBER_PATTERN = regex.compile(r"\d{1,3}")
FOOTER_PATTERN = regex.compile(r"(?P<name>\S+ .*\S) (?P<page>\d{1,3})")
CHECK_BOX_PATTERN = regex.compile(r"\s*(?:☐|[-*] \[[ xX]\])")
BULLET_PATTERN = regex.compile(r"[^\w\"“‘'(]")


def remove_boilerplate(lines: Sequence[SourceText]) -> list[SourceText]:
    lines = [*map(_extract_topic, lines[:MAX_HEADER_LINE_COUNT]), *lines[MAX_HEADER_LINE_COUNT:]]
    texts = [DECORATION_PATTERN.sub("", " ".join(line.text.split())) for line in lines]
    indexes = [index for index, text in enumerate(texts) if text]
    filled_texts = [texts[index] for index in indexes]
    has_bullets = [bool(BULLET_PATTERN.match(lines[index].text.lstrip())) for index in indexes]
    page_breaks = {*_find_page_numbers(filled_texts), *_find_footers(filled_texts)}
    removed_positions = {
        *page_breaks,
        *_find_running_headers(filled_texts, has_bullets, page_breaks),
        *_find_listed_lines(filled_texts),
        *_find_objectives(filled_texts),
        *_find_contents(filled_texts),
        *_find_trailer(filled_texts),
        *_find_tasks([lines[index].text for index in indexes]),
        *_find_timestamps(filled_texts),
        *_find_byline(filled_texts),
        *_find_prompts(filled_texts),
    }
    removed_indexes = {indexes[position] for position in removed_positions}
    return [line for index, line in enumerate(lines) if index not in removed_indexes]


def _extract_topic(line: SourceText) -> SourceText:
    """A chatbot's "Here is a summary of titration:" is often the only title."""
    match = len(line) <= MAX_BOILERPLATE_LENGTH and INTRODUCED_TOPIC_PATTERN.search(line.text)
    return line[slice(*match.span("topic"))].prepend_text("# ") if match else line


@cache
def _load_pattern(*group_names: str) -> regex.Pattern[str]:
    groups = tomllib.loads(BOILERPLATE_PATH.read_text(encoding="utf-8"))
    patterns = (pattern for name in group_names for pattern in groups[name])
    return regex.compile("|".join(patterns), regex.IGNORECASE)


def _find_listed_lines(texts: Sequence[str]) -> Iterator[int]:
    pattern = _load_pattern(
        "documents", "lessons", "websites", "website_endings", "chatbots", "chatbot_endings"
    )
    link_list_pattern = _load_pattern("link_lists")
    link_list_end = 0
    for index, text in enumerate(texts):
        if index < link_list_end or len(text) > MAX_BOILERPLATE_LENGTH:
            continue
        if pattern.fullmatch(text) or TAG_LINE_PATTERN.fullmatch(text):
            yield index
        elif link_list_pattern.fullmatch(text):
            links = takewhile(_is_link_text, texts[index + 1 :])
            link_list_end = index + 1 + len(list(links))
            yield from range(index, link_list_end)


def _is_link_text(text: str) -> bool:
    return len(text.split()) <= MAX_LINK_WORD_COUNT and not text.endswith(".")


def _find_trailer(texts: Sequence[str]) -> range:
    """After a website's or a chatbot's closing line, the short lines that remain are its menu."""
    pattern = _load_pattern("website_endings", "chatbot_endings")
    tail = list(
        takewhile(lambda text: _is_link_text(text) or pattern.fullmatch(text), reversed(texts))
    )
    indexes = range(max(1, len(texts) - min(len(tail), MAX_TRAILER_LINE_COUNT)), len(texts))
    start = next((index for index in indexes if pattern.fullmatch(texts[index])), len(texts))
    return range(start, len(texts))


def _find_objectives(texts: Sequence[str]) -> Iterator[int]:
    """Without objectives below it, "Objectives" may head the aims of a business or a treaty."""
    is_in_list = False
    for index, (text, next_text) in enumerate(pairwise([*texts, ""])):
        if _load_pattern("objective_lists").fullmatch(text):
            is_in_list = bool(_load_pattern("objective_lists", "objectives").fullmatch(next_text))
        elif is_in_list:
            is_in_list = bool(_load_pattern("objectives").fullmatch(text))
        if is_in_list:
            yield index


def _find_contents(texts: Sequence[str]) -> Iterator[int]:
    for index, text in enumerate(texts):
        if _load_pattern("contents").fullmatch(text):
            entries = texts[index + 1 : index + 1 + MAX_CONTENTS_LINE_COUNT]
            entries = list(takewhile(_is_link_text, entries))
            if entries and entries[0] in entries[1:]:
                yield from range(index, index + 1 + entries.index(entries[0], 1))


def _find_page_numbers(texts: Sequence[str]) -> Iterator[int]:
    """A number alone is a page number only above a repeated first line."""
    pattern = _load_pattern("page_numbers")
    for index, (text, next_text) in enumerate(pairwise([*texts, ""])):
        if index and texts[index - 1].endswith(("?", "=")) and text[0].isdigit():
            continue  # "3 / 4" is an answer.
        if pattern.fullmatch(text) or (NUMBER_PATTERN.fullmatch(text) and next_text == texts[0]):
            yield index


def _find_footers(texts: Sequence[str]) -> Iterator[int]:
    """The last line is a footer if earlier lines repeat it with lower page numbers."""
    footer = FOOTER_PATTERN.fullmatch(texts[-1]) if texts else None
    if not footer:
        return
    page = int(footer["page"])
    page_texts = {f"{footer['name']} {number}" for number in range(page + 1)}
    if f"{footer['name']} {page - 1}" in texts[:-2]:
        yield from (index for index, text in enumerate(texts) if text in page_texts)


def _find_running_headers(
    texts: Sequence[str], has_bullets: Sequence[bool], page_breaks: set[int]
) -> Iterator[int]:
    """A line that repeats beside page breaks. Above bullets it is their heading, and stays."""
    edges = {0, *(index + offset for index in page_breaks for offset in (-1, 1))}
    if texts and len(texts[0].split()) > MAX_TERM_WORD_COUNT and texts[0].isupper():
        edges |= {index for index, text in enumerate(texts) if text == texts[0]}
    edge_counts = Counter(text for index, text in enumerate(texts) if index in edges)
    for index, text in enumerate(texts):
        heads_bullets = any(has_bullets[index + 1 : index + 2])
        if index in edges and edge_counts[text] > 1 and not heads_bullets:
            yield index


def _find_tasks(raw_texts: Sequence[str]) -> set[int]:
    """A few check boxes are a to-do list. Where most lines have one, it is their bullet."""
    indexes = {index for index, text in enumerate(raw_texts) if CHECK_BOX_PATTERN.match(text)}
    ticked_indexes = {
        index
        for index, text in enumerate(raw_texts)
        if text.lstrip().startswith(TICK) and not indexes.isdisjoint((index - 1, index + 1))
    }
    return indexes | ticked_indexes if len(indexes) * 3 <= len(raw_texts) else set()


def _find_timestamps(texts: Sequence[str]) -> Iterator[int]:
    """OneNote writes the date and the time on two lines below a page's title."""
    for index, text in enumerate(texts):
        if TIME_PATTERN.fullmatch(text):
            yield index
            if index and DATE_PATTERN.fullmatch(texts[index - 1]):
                yield index - 1


def _find_byline(texts: Sequence[str]) -> Iterator[int]:
    """Without a recent date below it, "By William Blake" names the author of a set text."""
    for index, pair in enumerate(pairwise(texts[:MAX_HEADER_LINE_COUNT])):
        if BYLINE_PATTERN.fullmatch("\n".join(pair)):
            yield from (index, index + 1)


def _find_prompts(texts: Sequence[str]) -> Iterator[int]:
    """Find what the student typed to a chatbot."""
    for index, text in enumerate(texts):
        if text.lower() == "you said:":
            following = texts[index + 1 : index + 1 + MAX_PROMPT_LINE_COUNT]
            prompt = list(takewhile(lambda other: not other.endswith(" said:"), following))
            if len(prompt) < len(following):
                yield from range(index, index + 1 + len(prompt))
