"""The columns of a PDF page, with its ruled tables and drawn bullets."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from pdfplumber.page import Page
from pdfplumber.table import Table

from earmark.imports.markdown import format_table
from earmark.imports.pdf_lines import Glyph, PdfLine, build_lines, split_columns

BoundingBox = tuple[float, float, float, float]

PAGE_MARGIN_RATIO = 0.08
DRAWN_BULLET_SIZE_POINTS = (2, 7)


@dataclass(frozen=True)
class Column:
    """A table is one entry of `lines`, with a font size of zero."""

    lines: list[PdfLine]
    page_height: float
    left_offset: float  # From the left edge of the page's first column.
    right_margin: float

    def is_in_margin(self, line: PdfLine) -> bool:
        return not PAGE_MARGIN_RATIO < line.top / self.page_height < 1 - PAGE_MARGIN_RATIO


def read_page(page: Page) -> list[Column]:
    tables = [table for table in page.find_tables() if min(len(table.rows), len(table.columns)) > 1]
    glyphs = [
        glyph
        for glyph in page.chars
        if glyph["size"] > 0 and not any(_is_inside(glyph, table.bbox) for table in tables)
    ]
    table_lines = [_read_table(table, page.chars) for table in tables]
    shapes = [shape for shape in page.curves + page.rects if _is_bullet_shape(shape)]
    groups = [glyphs] if tables else split_columns(glyphs)
    columns = []
    for column_glyphs in groups:
        lines = [_add_drawn_bullet(line, shapes) for line in build_lines(column_glyphs)]
        if lines or table_lines:
            columns.append(_build_column(lines + table_lines, page, is_split=len(groups) > 1))
    page.close()
    return columns


def _build_column(lines: list[PdfLine], page: Page, *, is_split: bool) -> Column:
    lines = sorted(lines, key=lambda line: line.top)
    left, right = min(line.left for line in lines), max(line.right for line in lines)
    if is_split:
        return Column(lines, page.height, left - min(glyph["x0"] for glyph in page.chars), right)
    # A page of short lines does not reach its right margin, which usually mirrors the left one.
    return Column(lines, page.height, 0, max(right, page.width - left))


def _is_inside(glyph: Glyph, box: BoundingBox) -> bool:
    x, y = (glyph["x0"] + glyph["x1"]) / 2, (glyph["top"] + glyph["bottom"]) / 2
    return bool(box[0] <= x < box[2] and box[1] <= y < box[3])


def _read_table(table: Table, glyphs: Sequence[Glyph]) -> PdfLine:
    """A merged cell is repeated in each row and column that it covers."""
    cell_texts = {}
    for cell in table.cells:
        lines = build_lines([glyph for glyph in glyphs if _is_inside(glyph, cell)])
        cell_texts[cell] = " ".join(line.text for line in lines)

    def get_text_at(x: float, y: float) -> str:
        cells = (cell for cell in table.cells if cell[0] <= x < cell[2] and cell[1] <= y < cell[3])
        return next((cell_texts[cell] for cell in cells), "")

    lefts, tops = (sorted({cell[axis] for cell in table.cells}) for axis in (0, 1))
    header_box = table.rows[0].bbox
    header_fonts = {
        glyph["fontname"]
        for glyph in glyphs
        if _is_inside(glyph, header_box) and glyph["text"].strip()
    }
    is_bold = bool(header_fonts) and all("Bold" in font for font in header_fonts)
    text = format_table([[get_text_at(x, y) for x in lefts] for y in tops], has_bold_header=is_bold)
    return PdfLine(text, table.bbox[0], table.bbox[2], table.bbox[1], font_size=0)


def _is_bullet_shape(shape: Glyph) -> bool:
    minimum, maximum = DRAWN_BULLET_SIZE_POINTS
    return all(minimum <= shape[dimension] <= maximum for dimension in ("width", "height"))


def _add_drawn_bullet(line: PdfLine, shapes: Sequence[Glyph]) -> PdfLine:
    """Browsers print a list's bullets as shapes, not as characters."""
    size = line.font_size
    box = (line.left - 2 * size, line.top, line.left, line.top + size)
    if not any(_is_inside(shape, box) for shape in shapes):
        return line
    return replace(line, text=f"• {line.text}", left=line.left - size)
