"""Long runs of one-word lines, which are a word list and contain no headings."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

from earmark.engine.notes.layout.lines import Line, MarkerStyle
from earmark.engine.notes.layout.source_text import SourceText

MIN_RUN_LINE_COUNT = 40
MERGED_LINE_WORD_COUNT = 8


def merge_word_runs(lines: Sequence[Line]) -> list[Line]:
    """Replace each long run of one-word lines with lines of comma-separated words."""
    merged_lines: list[Line] = []
    for layout, group in groupby(lines, _get_word_layout):
        run = list(group)
        if layout is None or len(run) < MIN_RUN_LINE_COUNT:
            merged_lines += run
        else:
            starts = range(0, len(run), MERGED_LINE_WORD_COUNT)
            merged_lines += (_merge_lines(run[i : i + MERGED_LINE_WORD_COUNT]) for i in starts)
    return merged_lines


def _get_word_layout(line: Line) -> tuple[int, MarkerStyle] | None:
    is_word = len(line.text.split()) == 1 and line.text[-1].isalnum()
    is_item = is_word and not (line.heading_level or line.table or line.follows_blank_line)
    return (line.indent, line.marker_style) if is_item else None


def _merge_lines(lines: Sequence[Line]) -> Line:
    parts = [*(line.content.append_text(", ") for line in lines[:-1]), lines[-1].content]
    return replace(lines[0], content=SourceText.from_parts(parts))
