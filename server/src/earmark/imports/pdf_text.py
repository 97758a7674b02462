"""Headings, paragraphs, lists and tables of a text PDF as Markdown."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from io import BytesIO

import pdfplumber
from pdfminer.pdfdocument import PDFEncryptionError
from pdfplumber.utils.exceptions import PdfminerException

from earmark.errors import ApiError, ErrorCode
from earmark.imports.limits import MAX_PAGE_COUNT
from earmark.imports.markdown import format_heading, format_list_item
from earmark.imports.pdf_lines import PdfLine
from earmark.imports.pdf_pages import Column, read_page

MIN_HEADING_SIZE_RATIO = 1.12
MAX_LINE_SPACING = 1.9  # In units of the font size.
INDENT_TOLERANCE_POINTS = 8
MARKER_PATTERN = re.compile(
    r"(?:[•◦○●▪■‣·\ue000-\uf8ff]|[-–o\ufffd](?=\s)|(\d{1,2}[.)]|[a-h]\))\s)\s*"
)
PAGE_NUMBER_SUFFIX_PATTERN = re.compile(r"(?i)(?:^|\t|\bpage )\d{1,3}(?: ?(?:of|/) ?\d+)?$")


def extract_pdf_text(content: bytes) -> str:
    try:
        columns = _read_columns(content)
    except PdfminerException as error:
        (cause,) = error.args
        if isinstance(cause, PDFEncryptionError):
            raise ApiError(ErrorCode.IMPORT_ENCRYPTED, "PDF is password-protected") from None
        raise cause from None
    columns = list(_remove_running_text(columns))
    heading_sizes = _find_heading_sizes([line for column in columns for line in column.lines])
    indents: list[float] = []
    text = "".join("".join(_format_column(column, heading_sizes, indents)) for column in columns)
    return re.sub(r"\n{3,}", "\n\n", text)


def _read_columns(content: bytes) -> list[Column]:
    with pdfplumber.open(BytesIO(content)) as pdf:
        if len(pdf.pages) > MAX_PAGE_COUNT:
            raise ApiError(
                ErrorCode.IMPORT_TOO_MANY_PAGES,
                f"page count must be at most {MAX_PAGE_COUNT}, got {len(pdf.pages)}",
            )
        return [column for page in pdf.pages for column in read_page(page)]


def _remove_running_text(columns: Sequence[Column]) -> Iterator[Column]:
    """Remove page numbers, and every repeat of a header or footer after its first occurrence."""
    seen_texts: set[str] = set()
    for column in columns:
        lines = []
        for line in column.lines:
            if column.is_in_margin(line):
                text = PAGE_NUMBER_SUFFIX_PATTERN.sub("", line.text)
                if not text or text in seen_texts:
                    continue
                seen_texts.add(text)
            lines.append(line)
        yield replace(column, lines=lines)


def _find_heading_sizes(lines: Sequence[PdfLine]) -> list[int]:
    """Return the rounded font sizes that are larger than the body text's, largest first."""
    character_counts: Counter[int] = Counter()
    for line in lines:
        if line.font_size:
            character_counts[round(line.font_size)] += len(line.text)
    body_size = max(character_counts, key=lambda size: character_counts[size], default=0)
    sizes = (size for size in character_counts if size >= body_size * MIN_HEADING_SIZE_RATIO)
    return sorted(sizes, reverse=True)


def _format_column(
    column: Column, heading_sizes: Sequence[int], indents: list[float]
) -> Iterator[str]:
    """`indents` holds the left edge of each open list level, and carries over to the next page."""
    for previous, line in zip([None, *column.lines], column.lines, strict=False):
        is_adjacent = previous and line.top - previous.top < previous.font_size * MAX_LINE_SPACING
        if previous and is_adjacent and _is_wrapped(previous, line, column.right_margin):
            yield " " + line.text
            continue
        indent = line.left - column.left_offset
        indents[:] = [outer for outer in indents if outer < indent - INDENT_TOLERANCE_POINTS]
        separator = "\n\n" if previous and not is_adjacent else "\n"
        yield separator + _format_line(line, len(indents), heading_sizes)
        indents.append(indent)


def _is_wrapped(previous: PdfLine, line: PdfLine, right_margin: float) -> bool:
    """A line wrapped when the next word did not fit. The notes parser rejoins hyphenated words."""
    if MARKER_PATTERN.match(line.text) or round(line.font_size) != round(previous.font_size):
        return False
    if previous.text.endswith("-") or line.last_cell_left:
        return False
    if previous.last_cell_left:
        return abs(line.left - previous.last_cell_left) < INDENT_TOLERANCE_POINTS
    word_width = (line.right - line.left) * (len(line.text.split()[0]) + 2) / len(line.text)
    return previous.right + word_width > right_margin


def _format_line(line: PdfLine, depth: int, heading_sizes: Sequence[int]) -> str:
    if not line.font_size:
        return line.text
    if round(line.font_size) in heading_sizes:
        return format_heading(line.text, heading_sizes.index(round(line.font_size)) + 1)
    if marker := MARKER_PATTERN.match(line.text):
        return format_list_item(line.text[marker.end() :], depth, marker[1] or "-")
    return "  " * depth + line.text
