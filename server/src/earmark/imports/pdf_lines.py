"""Lines of text in reading order, rebuilt from the positioned glyphs of a PDF page."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby, pairwise
from statistics import median
from typing import Any

from pdfplumber.utils.clustering import cluster_objects

from earmark.engine.notes.layout.latex import format_script
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK

Glyph = dict[str, Any]

# Distances are in units of the font size.
WORD_GAP = 0.15
CELL_GAP = 1.6
SCRIPT_OFFSET = 0.08
MAX_SCRIPT_SIZE = 0.9
LINE_TOLERANCE = 0.55
TYPICAL_DESCENT = 0.22

GUTTER_POSITIONS = (0.5, 0.48, 0.52, 0.46, 0.54)  # Fractions of the text width.
MIN_COLUMN_LINE_COUNT = 4
MIN_COLUMN_FILL_RATIO = 0.55  # The first column of a table is mostly empty; one of prose is not.
MAX_SPANNING_LINE_RATIO = 0.2


@dataclass(frozen=True)
class PdfLine:
    text: str
    left: float
    right: float
    top: float
    font_size: float
    last_cell_left: float | None = None  # Set on a row of a borderless table.


def split_columns(glyphs: Sequence[Glyph]) -> list[list[Glyph]]:
    """Return the title and each column of a two-column page, or the whole of any other page."""
    rows = _group_rows(glyphs)
    left = min((glyph["x0"] for row in rows for glyph in row), default=0)
    right = max((glyph["x1"] for row in rows for glyph in row), default=0)
    for position in GUTTER_POSITIONS:
        gutter = left + (right - left) * position
        spanning_indexes = [index for index, row in enumerate(rows) if _crosses_gutter(row, gutter)]
        title_row_count = max(spanning_indexes, default=-1) + 1
        body = [glyph for row in rows[title_row_count:] for glyph in row]
        columns = [
            [glyph for glyph in body if glyph["x0"] < gutter],
            [glyph for glyph in body if glyph["x0"] >= gutter],
        ]
        if title_row_count <= len(rows) * MAX_SPANNING_LINE_RATIO and all(
            _is_prose_column(column, (right - left) / 2) for column in columns
        ):
            return [[glyph for row in rows[:title_row_count] for glyph in row], *columns]
    return [list(glyphs)]


def build_lines(glyphs: Sequence[Glyph]) -> list[PdfLine]:
    return [_build_line(row) for row in _group_rows(glyphs)]


def _group_rows(glyphs: Sequence[Glyph]) -> list[list[Glyph]]:
    visible_glyphs = [glyph for glyph in glyphs if glyph["text"].strip()]
    if not visible_glyphs:
        return []
    tolerance = LINE_TOLERANCE * median(glyph["size"] for glyph in visible_glyphs)
    rows = cluster_objects(visible_glyphs, lambda glyph: -_get_baseline(glyph), tolerance)
    return [sorted(row, key=lambda glyph: glyph["x0"]) for row in rows]


def _get_baseline(glyph: Glyph) -> float:
    """The text matrix omits a superscript's rise, so this is estimated from the glyph's box."""
    return float(glyph["y0"] + TYPICAL_DESCENT * glyph["size"])


def _crosses_gutter(row: Sequence[Glyph], x: float) -> bool:
    return any(abs((glyph["x0"] + glyph["x1"]) / 2 - x) < glyph["size"] * 0.6 for glyph in row)


def _is_prose_column(glyphs: Sequence[Glyph], width: float) -> bool:
    widths = [sum(glyph["width"] for glyph in row) for row in _group_rows(glyphs)]
    return len(widths) >= MIN_COLUMN_LINE_COUNT and median(widths) > width * MIN_COLUMN_FILL_RATIO


def _build_line(row: Sequence[Glyph]) -> PdfLine:
    reference = max(row, key=lambda glyph: (glyph["text"].isalnum(), glyph["size"]))
    font_size = reference["size"]
    gaps = [0, *((glyph["x0"] - previous["x1"]) / font_size for previous, glyph in pairwise(row))]
    text = ""
    for operator, run in groupby(
        zip(row, gaps, strict=True), key=lambda pair: _get_script_operator(pair[0], reference)
    ):
        run_text = "".join(_format_gap(gap) + glyph["text"] for glyph, gap in run)
        text += format_script(operator, run_text) if operator else run_text
    # pdfminer writes a glyph that has no Unicode mapping as "(cid:N)".
    text = re.sub(r"\(cid:\d+\)|\x00", UNREADABLE_MARK, text)
    cell_lefts = (glyph["x0"] for glyph, gap in zip(row, gaps, strict=True) if gap > CELL_GAP)
    return PdfLine(
        text,
        row[0]["x0"],
        row[-1]["x1"],
        reference["top"],
        font_size,
        max(cell_lefts, default=None),
    )


def _format_gap(gap: float) -> str:
    return "\t" if gap > CELL_GAP else " " if gap > WORD_GAP else ""


def _get_script_operator(glyph: Glyph, reference: Glyph) -> str:
    offset = (_get_baseline(glyph) - _get_baseline(reference)) / reference["size"]
    if glyph["size"] > reference["size"] * MAX_SCRIPT_SIZE or abs(offset) < SCRIPT_OFFSET:
        return ""
    return "^" if offset > 0 else "_"
