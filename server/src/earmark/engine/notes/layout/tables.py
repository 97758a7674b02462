"""Recognition of Markdown, spreadsheet and flashcard tables among the lines."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

import regex

from earmark.engine.notes.english.comparisons import are_compared_topics
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Line, Table, split_paragraphs
from earmark.engine.notes.layout.source_text import SourceText

Row = tuple[SourceText, ...]

MAX_HEADER_WORD_COUNT = 5
COLUMN_NAMES = WordList("column_names", "aspects", "definition_columns", "stances")

# The first branch of each CSV pattern skips over a quoted cell.
SEPARATOR_PATTERNS = {
    "|": regex.compile(r"(?<!\\)\|"),
    "\t": regex.compile(r"\t"),
    ";": regex.compile(r'"[^"]{0,500}"(*SKIP)(*FAIL)|;(?! |$)'),
    ",": regex.compile(r'"[^"]{0,500}"(*SKIP)(*FAIL)|,(?! |$|(?<=\b\d{1,3},)\d{3}\b)'),
}
ALIGNMENT_ROW_PATTERN = regex.compile(r"[|:+ \t-]+")
DIVIDER_PATTERN = regex.compile(r"(?<=\p{L}{3}\W{0,2})\.? \| (?=\W?\p{L}+ )(?![^(]*\))")
PAIR_PATTERN = regex.compile(r"[^\t:=?–]*\w ?\t++ ?[\w\"“][^\t]*")
TAB_RUN_PATTERN = regex.compile(r" ?\t[ \t]*")


def group_tables(lines: Sequence[Line]) -> list[Line]:
    """Replace each run of table rows with one line that holds the table."""
    grouped_lines: list[Line] = []
    has_pipe_table = any(
        "|" in line.text and ALIGNMENT_ROW_PATTERN.fullmatch(line.text) for line in lines
    )
    for separator, run in groupby(
        lines, lambda line: _find_separator(line, has_pipe_table=has_pipe_table)
    ):
        for row_lines in _split_tables(list(run), separator):
            table = _build_table(row_lines, separator) if separator else None
            if table:
                indent = min(line.indent for line in row_lines)
                first_line = row_lines[0]
                grouped_lines.append(replace(first_line, indent=indent, table=table))
            else:
                grouped_lines += [_replace_separators(line) for line in row_lines]
    return grouped_lines


def _split_tables(lines: Sequence[Line], separator: str | None) -> list[list[Line]]:
    """A blank line is an empty row, unless a header or a different width follows it."""
    groups: list[list[Line]] = []
    for paragraph in split_paragraphs(lines):
        if separator and groups and _continues_table(groups[-1][0], paragraph, separator):
            groups[-1] += paragraph
        else:
            groups.append(paragraph)
    return groups


def _continues_table(first_line: Line, lines: Sequence[Line], separator: str) -> bool:
    header, row = (_split_cells(line.content, separator) for line in (first_line, lines[0]))
    has_value = len(lines) == 1 or any(regex.search(r"\d|^\p{Ll}", cell.text) for cell in row)
    has_alignment_row = any(ALIGNMENT_ROW_PATTERN.fullmatch(line.text) for line in lines)
    is_header = has_alignment_row or any(cell.text in COLUMN_NAMES for cell in row[:1])
    return len(row) == len(header) and has_value and not is_header


def _find_separator(line: Line, *, has_pipe_table: bool) -> str | None:
    if line.heading_level:
        return None
    is_enclosed = line.text.startswith("|") and line.text.endswith("|")
    if is_enclosed or ("|" if has_pipe_table else " | ") in line.text:
        return "|"
    separators = "\t" if line.marker else "\t;,"
    return next((key for key in separators if SEPARATOR_PATTERNS[key].search(line.text)), None)


def _replace_separators(line: Line) -> Line:
    """Outside a table, a line's only tab follows a term, and a bar divides two entries."""
    if "\t" not in line.text and "|" not in line.text:
        return line
    is_pair = PAIR_PATTERN.fullmatch(line.text)
    content = line.content.replace_matches(TAB_RUN_PATTERN, ": " if is_pair else " ")
    return replace(line, content=content.replace_matches(DIVIDER_PATTERN, ". "))


def _build_table(lines: Sequence[Line], separator: str) -> Table | None:
    row_lines = [line for line in lines if not ALIGNMENT_ROW_PATTERN.fullmatch(line.text)]
    rows = [_split_cells(line.content, separator) for line in row_lines]
    if len(rows) < 2 or (separator in ";," and len({len(row) for row in rows}) > 1):
        return None
    if separator == "\t":
        rows = _align_tabbed_rows(rows, row_lines)
    if not any(row[:1] and row[0] for row in rows):
        rows = [row[1:] for row in rows]
    if (
        len(rows[0]) == 3
        and all(rows[0][::2])
        and not rows[0][1]
        and all(len(row) == 3 for row in rows)
    ):
        rows = [(name, left, right) for left, name, right in rows]  # The row names are central.
    if len(row_lines) < len(lines) or _is_header(rows[0], rows[1:]):
        return Table(rows[0] if any(rows[0]) else (), _fill_merged_cells(rows[1:]))
    return Table((), tuple(rows))


def _fill_merged_cells(rows: Sequence[Row]) -> tuple[Row, ...]:
    """A row name that is merged over several rows is pasted in the first of them only."""
    filled_rows: list[Row] = []
    for row in rows:
        is_merged = filled_rows and len(row) > 2 and not row[0] and all(row[1:3])
        filled_rows.append((*filled_rows[-1][:1], *row[1:]) if is_merged else row)
    return tuple(filled_rows)


def _split_cells(content: SourceText, separator: str) -> Row:
    cells = [cell.strip_characters() for cell in content.split_at(SEPARATOR_PATTERNS[separator])]
    if separator == "|":
        start = 1 if content.text.startswith("|") else 0
        return tuple(cells[start : -1 if content.text.endswith("|") else None])
    is_quoted = separator in ";," or all(cell.text.startswith('"') for cell in cells)
    return tuple(cell.strip_characters('"') if is_quoted else cell for cell in cells)


def _align_tabbed_rows(rows: Sequence[Row], lines: Sequence[Line]) -> list[Row]:
    """A leading tab is an empty first cell; repeated tabs may only line the columns up."""
    filled_rows = [tuple(cell for cell in row if cell) for row in rows]
    if len({len(row) for row in filled_rows}) == 1:
        return filled_rows
    # Trimming the notes removes the tab of an empty corner cell.
    if {len(row) for row in rows[1:]} == {len(rows[0]) + 1}:
        return [(SourceText(), *rows[0]), *rows[1:]]
    margin = min(line.indent for line in lines)
    return [
        (SourceText(), *row) if line.indent > margin else row
        for row, line in zip(rows, lines, strict=True)
    ]


def _is_header(first_row: Row, other_rows: Sequence[Row]) -> bool:
    texts = [cell.text for cell in first_row]
    if any(len(text.split()) > MAX_HEADER_WORD_COUNT for text in texts):
        return False
    if all(COLUMN_NAMES.occurs_in(text) for text in texts if text) or are_compared_topics(*texts):
        return True
    if any(text[:1].isdigit() for text in texts):
        return not texts[0] or texts[0] in COLUMN_NAMES
    has_numeric_data = all(regex.match(r"\W?\d", row[-1].text) for row in other_rows if row)
    shared_words = set.intersection(*(set(text.lower().split()[-1:]) for text in texts))
    return len(texts) > 2 or has_numeric_data or texts[0] in COLUMN_NAMES or bool(shared_words)
