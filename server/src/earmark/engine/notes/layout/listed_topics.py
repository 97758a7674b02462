"""Headings that were typed with the same bullet as their items."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from earmark.engine.notes.layout.lines import Line, MarkerStyle
from earmark.engine.notes.layout.syllabus_topics import find_topic_groups

MIN_RUN_LINE_COUNT = 4
MAX_TOPIC_WORD_COUNT = 4


def unlist_topics(lines: Sequence[Line]) -> list[Line]:
    """Remove the bullets of "- veins" and "- arteries" where each has its own items below it."""
    unlisted_lines: list[Line] = []
    for (style, _), group in groupby(lines, lambda line: (line.marker_style, line.indent)):
        run = list(group)
        is_list = style is MarkerStyle.BULLET and len(run) >= MIN_RUN_LINE_COUNT
        for index in _find_topic_indexes(run) if is_list else []:
            run[index] = replace(run[index], marker="", marker_style=MarkerStyle.NONE)
        unlisted_lines += run
    return unlisted_lines


def _find_topic_indexes(run: Sequence[Line]) -> list[int]:
    """The first line must be one of the topics, and no other listed term may follow one."""
    first_groups = _find_groups(run[0])
    if not first_groups or run[0].indent:
        return []
    indexes = [index for index, line in enumerate(run) if _find_groups(line) & first_groups]
    have_items = all(
        end - start > 1 and not _find_groups(run[start + 1])
        for start, end in pairwise([*indexes, len(run)])
    )
    return indexes if have_items and len(indexes) > 1 else []


def _find_groups(line: Line) -> frozenset[int]:
    is_short = len(line.text.split()) <= MAX_TOPIC_WORD_COUNT
    return find_topic_groups(line.text) if is_short else frozenset()
