"""Reasons that a sentence cannot be sung, whatever its context supplies."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.language import is_other_language
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK
from earmark.engine.notes.statements.statement import Defect, Statement

MAX_WORD_COUNT = 48
MAX_LENGTH = 400
WORKING_HEADINGS = WordList("working_headings")
CONNECTIVES = WordList("example_openers", "consequence_openers")
FIGURE_REFERENCES = WordList("figure_references")
DEBRIS_PATTERN = regex.compile(
    rf"[{UNREADABLE_MARK}\\{{}}`*✓✗←]|\^\^|\^(?![\w(−-])|[²³⁰-⁹]\^|(?<!\w)_|_(?![\w(])|__|\||==|#(?!\d)(?<!C#)"
    r"|</?\p{L}+>|\w\(\)|\p{L}{35}|(\p{L})\1{4}"
)
MODULUS_PATTERN = regex.compile(r"\|[^\s|](?:[^|]{0,12}[^\s|])?\|")
# A line of working that continues, or concludes, one particular calculation.
WORKING_PATTERN = regex.compile(
    r"^[=≈→+×÷] | [=→+×÷]$"
    r"|^(?i:solve )?(?:[\d ()+−/-]*(?<!\d )[xy]){1,2}[\d ()+−/-]* = [\d ()+−./-]+$"
)
# One answer to several questions, a comparison with nothing, or a reference to what is not there.
INCOMPLETE_PATTERN = regex.compile(
    r"^[^“]*\? [^“]*\? |^(?:\w+ ){1,3}(?:is|are) (?:the same|opposite|different)$"
    r"|^[^.,:]* do that$|\bthe following\b(?! (?:day|week|month|year))[^:?]*$"
)
NARRATION_PATTERN = regex.compile(r"(?i)\b(?:we|you) .*(?<![\w'])[b-z]\b")
WORDLESS_PATTERN = regex.compile(r"(?i)[\P{L}xy]*")
SINGABLE_CHARACTER_PATTERN = regex.compile(r"[\p{L}\p{N}\ufffd]")


def find_defect(text: str) -> Defect | None:
    if is_too_long(text):
        return Defect.TOO_LONG
    if (
        is_aside(text)
        or text in CONNECTIVES
        or text == "etc"
        or not SINGABLE_CHARACTER_PATTERN.search(text)
    ):
        return Defect.ASIDE
    if has_debris(text) or is_other_language(text):
        return Defect.NOT_TEXT
    if FIGURE_REFERENCES.occurs_in(text) or WORKING_PATTERN.search(text):
        return Defect.NEEDS_CONTEXT
    return None


def is_too_long(text: str) -> bool:
    return len(text) > MAX_LENGTH or count_words(text) > MAX_WORD_COUNT


def has_debris(text: str) -> bool:
    return DEBRIS_PATTERN.search(MODULUS_PATTERN.sub("x", text)) is not None


def mark_final_defects(statements: Sequence[Statement]) -> list[Statement]:
    """A line of numbers in the same section as a calculation is part of that calculation."""
    calculations = {
        statement.context.heading_spans
        for statement in statements
        if WORKING_PATTERN.search(statement.phrase.text)
    }
    return [
        replace(statement, defect=statement.defect or Defect.NEEDS_CONTEXT)
        if statement.context.heading_spans in calculations
        and not statement.tested_term
        and WORDLESS_PATTERN.fullmatch(statement.phrase.text)
        else check_final_text(statement)
        for statement in statements
    ]


def check_final_text(statement: Statement) -> Statement:
    """Labels can add length or debris to a sentence that had neither."""
    if statement.defect in {None, Defect.NEEDS_CONTEXT, Defect.TOO_LONG} and has_debris(
        statement.text
    ):
        return replace(statement, defect=Defect.NOT_TEXT)
    if not statement.defect and is_too_long(statement.text):
        return replace(statement, defect=Defect.TOO_LONG)
    if not statement.defect and (
        INCOMPLETE_PATTERN.search(statement.text) or _is_working(statement)
    ):
        return replace(statement, defect=Defect.NEEDS_CONTEXT)
    return statement


def _is_working(statement: Statement) -> bool:
    """Detect a step of a derivation, or talk of nothing but variables: "now you have x, get y"."""
    if any(label.text in WORKING_HEADINGS for label in statement.context.labels):
        return True
    has_noun = any(token.is_noun and len(token.text) > 1 for token in statement.phrase.tokens)
    is_narration = NARRATION_PATTERN.search(statement.phrase.text) is not None
    return is_narration and not (has_noun or statement.tested_term)
