"""Reasons that a sentence cannot be sung, whatever its context supplies."""

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.language import is_other_language
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK
from earmark.engine.notes.statements.statement import Defect

MAX_WORD_COUNT = 48
MAX_LENGTH = 400
ELISION_MARK = "[…]"  # Opens a passage whose context has been removed.
FIGURE_REFERENCES = WordList("figure_references")
DEBRIS_PATTERN = regex.compile(
    rf"[{UNREADABLE_MARK}\\{{}}`*✓✗←]|\^\^|\^(?![\w(−-])|[²³⁰-⁹]\^|(?<!\w)_|_(?![\w(])|__|\||==|#(?!\d)(?<!C#)"
    r"|</?\p{L}+>|\w\(\)|\p{L}{35}|(\p{L})\1{4}"
)
# A line of working that continues, or concludes, one particular calculation.
WORKING_PATTERN = regex.compile(
    r"^[=≈→+×÷] | [=→+×÷]$|^(?i:solve )?[\d ()+−-]*[xy][\d ()+−-]* = [-−]?[\d./]+$"
)


def find_defect(text: str) -> Defect | None:
    if is_too_long(text):
        return Defect.TOO_LONG
    if is_aside(text) or not regex.search(r"[\p{L}\p{N}\ufffd]", text):
        return Defect.ASIDE
    if has_debris(text) or is_other_language(text):
        return Defect.NOT_TEXT
    if FIGURE_REFERENCES.occurs_in(text) or WORKING_PATTERN.search(text):
        return Defect.NEEDS_CONTEXT
    return None


def is_too_long(text: str) -> bool:
    return len(text) > MAX_LENGTH or count_words(text) > MAX_WORD_COUNT


def has_debris(text: str) -> bool:
    return DEBRIS_PATTERN.search(text) is not None
