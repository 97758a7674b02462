"""The Markdown forms that keep a document's structure in plain text."""

from collections.abc import Sequence


def format_heading(text: str, level: int) -> str:
    return f"\n{'#' * min(level, 6)} {text}"


def format_list_item(text: str, depth: int, marker: str = "-") -> str:
    return f"{'  ' * depth}{marker} {text}"


def format_table(rows: Sequence[Sequence[str]], *, has_bold_header: bool) -> str:
    """Without an alignment row, the notes parser decides whether the first row is a header."""
    escaped_rows = [[" ".join(cell.split()).replace("|", r"\|") for cell in row] for row in rows]
    if has_bold_header:
        escaped_rows.insert(1, ["---"] * len(rows[0]))
    return "".join(f"\n| {' | '.join(row)} |" for row in escaped_rows if any(row)) + "\n"
