"""The choice of the column that names a table's rows."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.comparisons import are_compared_topics
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import analyze_phrase
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Table
from earmark.engine.notes.layout.plain_titles import MAX_ANALYZED_LENGTH

MAX_ROW_NAME_WORD_COUNT = 5
MAX_PHRASE_RATIO = 0.2
MAX_ATTRIBUTE_COUNT = 7
ATTRIBUTE_COLUMNS = WordList("attribute_columns")
LIST_COLUMNS = WordList("stances", "false_labels", "doubtful_headings", "aspect_modifiers")
KNOWN_COLUMNS = WordList("column_names", "aspects", "definition_columns", "classifying_aspects")
DESCRIBING_COLUMNS = WordList("descriptive_aspects", "function_columns")
ATTRIBUTE_NAMES = WordList("aspects", "classifying_aspects", "stances", "quantity_nouns")
PROGRESS_COLUMNS = WordList("progress_columns")
TIMELINE_HEADER_PATTERN = regex.compile(r"(?i)(?:date|year|when)s?\|events?\|")
SYMBOL_HEADER_PATTERN = regex.compile(
    r"(?i)(?:symbol|letter|variable)s?\|(?:quantity|meaning|name)\|"
)
SERIAL_HEADER_PATTERN = regex.compile(r"(?i)#?|(?:s[lr]?\.? ?)?no\.?")


def remove_private_columns(table: Table) -> Table:
    """Remove the columns that number the rows or track the student's progress."""
    removed_indexes = {
        index
        for index, name in enumerate(table.header)
        if name.text.rstrip("?") in PROGRESS_COLUMNS or (index == 0 and _has_serial_column(table))
    }
    header, *rows = (
        tuple(cell for index, cell in enumerate(row) if index not in removed_indexes)
        for row in (table.header, *table.rows)
    )
    return Table(header, tuple(rows))


def _has_serial_column(table: Table) -> bool:
    return (
        len(table.header) > 2
        and SERIAL_HEADER_PATTERN.fullmatch(table.header[0].text) is not None
        and all(text.rstrip(".").isdigit() for text in _get_column(table, 0))
    )


def has_event_column(table: Table) -> bool:
    """In a timeline, the columns after the event describe the event and not its date."""
    return TIMELINE_HEADER_PATTERN.match("|".join(cell.text for cell in table.header)) is not None


def find_name_column(table: Table) -> int | None:
    """Return None for lists side by side, such as advantages and disadvantages."""
    header = [cell.text.rstrip(".:") for cell in table.header]
    if not header or not header[0]:
        return 0
    if len(header) == 3 and not header[1]:
        return 1  # The attributes stand between the two things compared.
    if len(header) == 1 or LIST_COLUMNS.starts_text(header[0]) or header[0].lower() == "for":
        return None
    if are_compared_topics(*header[:2]) or header[1].lower() == "both":
        return None
    if SYMBOL_HEADER_PATTERN.match("|".join(header)):
        return 1
    if any(map(KNOWN_COLUMNS.occurs_in, header)):
        is_misplaced = _describes_rows(table, 0) and not _describes_rows(table, 1)
        return 1 if is_misplaced and _has_mostly_names(table, 1) else 0
    last_words = {name.lower().rpartition(" ")[2] for name in header}
    is_comparison = len(last_words) == 1
    return 0 if not is_comparison and (len(header) > 2 or _has_mostly_names(table, 0)) else None


def find_name_columns(table: Table, name_index: int | None) -> list[int]:
    """Two columns name a row together when each has repeated values: the signs of ΔH and ΔS."""
    if name_index is None:
        return []
    is_paired = len(table.header) > 2 and all(_has_repeats(table, index) for index in (0, 1))
    is_truth_table = _has_repeats(table, 0) and all(
        len(text) == 1 for text in _get_column(table, 0)
    )
    pairs = [tuple(cell.text for cell in row[:2]) for row in table.rows]
    return (
        [0, 1] if is_truth_table or (is_paired and len(set(pairs)) == len(pairs)) else [name_index]
    )


def _has_repeats(table: Table, index: int) -> bool:
    cells = _get_column(table, index)
    return len(set(cells)) < len(cells)


def has_attribute_rows(table: Table, name_index: int | None) -> bool:
    """Return whether the columns name the things compared, and the rows their attributes."""
    header = [cell.text.rstrip(".:") for cell in table.header]
    if len(header) <= 2 or name_index is None:
        return False
    if name_index == 1:
        return not header[1]
    if not header[0]:
        return _rate_attributes(_get_column(table, 0)) >= _rate_attributes(header[1:])
    is_wide = len(header) > MAX_ATTRIBUTE_COUNT and not any(
        map(KNOWN_COLUMNS.occurs_in, header[1:])
    )
    return header[0] in ATTRIBUTE_COLUMNS or is_wide


def _rate_attributes(names: Sequence[str]) -> float:
    """Return the ratio of `names` that are kinds of information, such as "Size" or "Uses"."""
    return sum(map(ATTRIBUTE_NAMES.occurs_in, names)) / max(1, len(names))


def _describes_rows(table: Table, index: int) -> bool:
    """A column of definitions, or of categories that repeat, does not identify a row."""
    name = table.header[index].text
    return name in DESCRIBING_COLUMNS or name.lower() == "definition" or _has_repeats(table, index)


def _has_mostly_names(table: Table, index: int) -> bool:
    cells = _get_column(table, index)
    phrase_count = sum(
        count_words(text) > MAX_ROW_NAME_WORD_COUNT
        or (
            " " in text
            and not text.istitle()
            and bool(analyze_phrase(text[:MAX_ANALYZED_LENGTH]).verb)
        )
        for text in cells
    )
    return phrase_count <= MAX_PHRASE_RATIO * len(cells)


def _get_column(table: Table, index: int) -> list[str]:
    return [row[index].text for row in table.rows if index < len(row) and row[index]]
