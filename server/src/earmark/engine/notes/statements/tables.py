"""One statement for each cell of a table, naming its row and its column."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import count_words, get_word_classes
from earmark.engine.notes.english.phrases import PREPOSITIONS, Shape, analyze_phrase
from earmark.engine.notes.english.sentences import split_sentences
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.tokens import PASSIVE_PARTICIPLES
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.characters import CROSS, TICK
from earmark.engine.notes.layout.lines import Table
from earmark.engine.notes.layout.source_text import SourceText
from earmark.engine.notes.statements.context import Context, enter_inline_label, release_lead_in
from earmark.engine.notes.statements.defects import MAX_LENGTH, find_defect
from earmark.engine.notes.statements.labels import Dependence, Label, Role, add_labels
from earmark.engine.notes.statements.phrasing import (
    choose_copula,
)
from earmark.engine.notes.statements.questions import enter_question
from earmark.engine.notes.statements.sentence_reader import SentenceReader
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.statements.table_columns import (
    find_name_column,
    find_name_columns,
    has_attribute_rows,
    has_event_column,
    remove_private_columns,
)
from earmark.engine.notes.types import FactKind

MAX_CAPTION_WORD_COUNT = 8
MAX_VALUE_WORD_COUNT = 10
CELL_WORDS = {TICK: "yes", CROSS: "no"}
EMPTY_CELL_PATTERN = regex.compile(r"(?i)[-–—/?]*|n/a")
DEFINITION_COLUMNS = WordList("definition_columns")
CLASSIFIED_NOUNS = WordList("topic_head_nouns", "scope_nouns")
DESCRIBING_COLUMNS = WordList("descriptive_aspects", "function_columns")
VAGUE_COLUMNS = WordList("vague_columns")
CELL_ITEM_PATTERN = regex.compile(r"; (?=\p{Lu})| ?• ?")
GREEK_LETTER_NAMES = {"alpha", "beta", "gamma"}


def read_table(reader: SentenceReader, table: Table, context: Context) -> None:
    labels = tuple(
        label
        for label in release_lead_in(context).labels
        if label.is_required or count_words(label.text) <= MAX_CAPTION_WORD_COUNT
    )
    context = replace(context, labels=labels)
    table = remove_private_columns(table)
    name_index = find_name_column(table)
    is_transposed = has_attribute_rows(table, name_index)
    name_columns = find_name_columns(table, name_index)
    for row in table.rows:
        for index, cell in enumerate(row):
            name_indexes = [1] if index > 1 and has_event_column(table) else name_columns
            if index in name_indexes:
                continue
            name_cells = [
                (_get_column_name(table, i), row[i])
                for i in name_indexes
                if i < len(row) and row[i]
            ]
            row_name, column_name = _name_row(name_cells), _get_column_name(table, index)
            is_identified = (row_name or name_index is None) and (column_name or len(row) == 2)
            heading_cells = [
                *(name_cell for _, name_cell in name_cells),
                *table.header[index : index + 1],
            ]
            cell_context = replace(
                context,
                heading_spans=context.heading_spans
                + tuple(item.span for item in heading_cells if item),
                is_doubtful=context.is_doubtful or not is_identified,
            )
            names = (column_name, row_name) if is_transposed else (row_name, column_name)
            _read_cell(reader, cell, *names, cell_context)
    reader.start_section()


def _get_column_name(table: Table, index: int) -> str:
    return _clean_cell(table.header[index]) if index < len(table.header) else ""


def _name_row(name_cells: Sequence[tuple[str, SourceText]]) -> str:
    """`name_cells` pairs each cell that identifies the row with the name of its column."""
    names = [(column_name, _clean_cell(cell)) for column_name, cell in name_cells]
    if len(names) == 1:
        return _complete_name(names[0][1], corner=names[0][0])
    is_truth_table = any(len(name) == 1 for _, name in names)
    return "" if is_truth_table else " and ".join(" ".join(pair) for pair in names)


def _clean_cell(cell: SourceText) -> str:
    first_item, *other_items = (
        expand_shorthand(cell.text[: 2 * MAX_LENGTH]).rstrip(".:").split("; ")
    )
    return CELL_WORDS.get(cell.text) or ", ".join(
        [first_item, *map(lowercase_initial, other_items)]
    )


def _complete_name(name: str, corner: str) -> str:
    if DATE_PATTERN.fullmatch(name):
        return name
    if len(corner) <= 1:
        return "" if name.isdigit() else name  # A number alone is a trial value.
    if era := regex.fullmatch(r"(?i)year \((AD|BCE?|CE)\)", corner):
        return f"{name} {era[1]}"
    is_modifier = "ADJ" in get_word_classes(name) and corner in CLASSIFIED_NOUNS
    if corner.lower() != "type" and (is_modifier or name.lower() in GREEK_LETTER_NAMES):
        return f"{name} {corner.split()[-1].lower()}"
    return (
        f"{corner} {name}"
        if regex.fullmatch(r"[^\p{L}]+|(?!U[KS])\p{Lu}{1,2}|[IVX]+", name)
        else name
    )


def _read_cell(
    reader: SentenceReader, cell: SourceText, entity: str, attribute: str, context: Context
) -> None:
    if EMPTY_CELL_PATTERN.fullmatch(cell.text):
        return
    reader.start_section()
    value = _clean_cell(cell)
    if item_context := _enter_cell(value, entity, attribute, context):
        for item in filter(None, cell.split_at(CELL_ITEM_PATTERN)):
            reader.read_sentences(split_sentences(item), item_context)
    elif defect := (Defect.DOUBTFUL if context.is_doubtful else find_defect(value)):
        reader.leave_out(value, cell.spans, context, defect)
    else:
        statement = _state_attribute(value, entity, attribute, context)
        reader.statements.append(replace(statement, source_spans=cell.spans))


def _enter_cell(value: str, entity: str, attribute: str, context: Context) -> Context | None:
    """Return the context of a cell that reads like list items, or None for a plain value."""
    if entity.endswith("?"):
        return enter_question(entity, context, context)
    entity_context = enter_inline_label(context, entity or attribute)
    if not entity or not attribute or attribute in DEFINITION_COLUMNS:
        return entity_context
    phrase = analyze_phrase(value)
    if attribute in DESCRIBING_COLUMNS and phrase.verb:
        return entity_context
    is_prose = count_words(value) > MAX_VALUE_WORD_COUNT or ": " in value
    return enter_inline_label(entity_context, attribute) if is_prose else None


def _state_attribute(value: str, entity: str, attribute: str, context: Context) -> Statement:
    attribute, value = _move_unit(attribute, value)
    sentence = _describe_attribute(entity, lowercase_initial(attribute), lowercase_initial(value))
    return Statement(
        add_labels(sentence, context.labels, Dependence.GENERIC),
        sentence,
        analyze_phrase(value),
        context.add_label(Label(entity, Role.TOPIC)).add_label(Label(attribute, Role.ASPECT)),
        kind=FactKind.QUOTATION if entity.startswith("“") else FactKind.STATEMENT,
        tested_term=entity if value.lower() in CELL_WORDS.values() else value,
    )


def _move_unit(attribute: str, value: str) -> tuple[str, str]:
    unit = regex.search(r" \((\S{1,8})\)$| / (?!\p{Lu}\p{Ll}{3})(\S{1,8})$", attribute)
    if unit and regex.fullmatch(r"[^\p{L}]*\p{N}", value):
        return attribute[: unit.start()], f"{value} {unit[1] or unit[2]}"
    return attribute, value


def _describe_attribute(entity: str, attribute: str, value: str) -> str:
    words = attribute.split()
    if entity.startswith("“") and not value[:1].isdigit():
        return f"{capitalize_initial(value)}: {entity}"
    if value.lower() in attribute.lower().rstrip("?").replace("/", " or ").split(" or "):
        return f"{entity}: {value}"
    if attribute.endswith("?"):
        return f"{entity}: {attribute} {capitalize_initial(value)}"
    if DATE_PATTERN.fullmatch(entity) and len(words) <= 2:
        return f"{attribute} in {entity}: {value}"
    if len(words) == 2 and words[0] in PASSIVE_PARTICIPLES and words[1] in PREPOSITIONS:
        return f"{entity} {choose_copula(entity)} {attribute} {value}"
    if (
        regex.fullmatch(r"[\p{L} ()-]{2,30}", entity)
        and _is_property(attribute)
        and _is_value(value)
    ):
        return f"The {attribute} of {lowercase_initial(entity)} is {value}"
    return f"{entity}, {attribute}: {value}"


def _is_property(attribute: str) -> bool:
    if not regex.fullmatch(r"(?:[\p{Ll}-]+ ?){1,3}+", attribute) or PREPOSITIONS.occurs_in(
        attribute
    ):
        return False
    return (
        attribute not in VAGUE_COLUMNS and analyze_phrase(f"the {attribute}").tokens[-1].tag == "NN"
    )


def _is_value(text: str) -> bool:
    """Return whether `text` can follow "is". A year would need the past tense."""
    if count_words(text) > 3 or regex.search(r"(?i)\d{4}|^(?:yes|no|none|present|absent)\b", text):
        return False
    return len(text) <= 2 or analyze_phrase(text).shape in {Shape.NOUN_PHRASE, Shape.ADJECTIVE}
