"""The last resort for English that gives no facts: the student's words, in their order."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.casing import capitalize_initial
from earmark.engine.notes.english.language import has_english_word
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import analyze_phrase
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.layout.headings import is_section_heading
from earmark.engine.notes.layout.lines import Line
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.defects import has_debris, is_too_long
from earmark.engine.notes.statements.phrasing import format_operators
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.types import FactKind

# Up to 24 words, ending at punctuation or before a conjunction where there is one.
CHUNK_PATTERN = regex.compile(
    r"(?:\S++\s){0,23}\S++$|(?:\S++\s){5,23}\S++(?:(?<=[.,;?!])|(?=\s(?:and|but|so|then)\s))"
    r"|(?:\S++\s){0,15}\S++"
)


def read_verbatim(lines: Sequence[Line]) -> list[Statement]:
    """The chunks form one sequence, so that a song never skips from one to a later one."""
    if _is_table_of_contents(lines):
        return []
    statements = []
    for line in lines:
        for chunk in CHUNK_PATTERN.finditer(line.text):
            text = "" if is_too_long(chunk[0]) else expand_shorthand(chunk[0]).rstrip(".,;:! ")
            is_readable = has_english_word(text) and not has_debris(text)
            phrase = analyze_phrase(text)
            statements.append(
                Statement(
                    capitalize_initial(format_operators(phrase)),
                    text,
                    phrase,
                    Context(),
                    line.content[chunk.start() : chunk.end()].spans,
                    kind=FactKind.STEP,
                    defect=None if is_readable else Defect.NOT_TEXT,
                    sequence_index=0,
                )
            )
    return statements


def _is_table_of_contents(lines: Sequence[Line]) -> bool:
    heading_word_count = sum(count_words(line.text) for line in lines if is_section_heading(line))
    word_count = sum(count_words(line.text) for line in lines)
    return len(lines) > 1 and 2 * heading_word_count > word_count
