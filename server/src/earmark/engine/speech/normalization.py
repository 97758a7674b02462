"""Turns display text into the words that a teacher would say."""

import re
from functools import cache
from typing import NamedTuple

from earmark.engine.notes.layout.markup import replace_latex
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK
from earmark.engine.speech.context import Context, Document, Rule
from earmark.engine.speech.rules import (
    algebra,
    brackets,
    chemistry,
    dates,
    measures,
    numerals,
    operators,
    references,
    words,
)

# At each offset, the first rule that matches and returns a reading wins.
RULES = (
    words.UNAMBIGUOUS_WORD_RULE,
    *words.ABBREVIATION_RULES,
    *references.RULES,
    *dates.RULES,
    *measures.MONEY_RULES,
    *chemistry.RULES,
    algebra.FLAT_EXPONENT_RULE,
    *numerals.RULES,
    *measures.UNIT_RULES,
    *algebra.RULES,
    *brackets.RULES,
    *operators.RULES,
    *words.RULES,
)

# Look-alike characters. Each maps to one character, so offsets are unchanged.
EQUIVALENT_CHARACTERS = str.maketrans(
    "\u00b5\u2126\u00ba\u02da\u2010\u2011\u2012\u2044\u2215\u2715\u00a0\u2009\u202f\t",
    "\u03bc\u03a9°°--–//×    ",
)


class Reading(NamedTuple):
    start: int
    end: int
    spoken_text: str


def normalize_text(text: str) -> str:
    """Return the spoken form of `text`, which may contain LaTeX. Pauses keep their marks."""
    plain_text = replace_latex(text)
    text = text if UNREADABLE_MARK in plain_text else plain_text
    parts = []
    end = 0
    for reading in read_text(text):
        parts += [*re.findall(r"[,;:.?!]", text[end : reading.start])[:1], " ", reading.spoken_text]
        end = reading.end
    parts += re.findall(r"[.?!]", text[end:])[:1]
    spoken_text = " ".join("".join(parts).split())
    return re.sub(r"[ ,]+(?=[,;:.?!])", "", spoken_text).lstrip(",;:.?! ")


def read_text(text: str) -> list[Reading]:
    """Return a reading for everything in `text` except spaces, punctuation and pictographs."""
    document = Document(text.translate(EQUIVALENT_CHARACTERS))
    readings = []
    offset = 0
    while offset < len(text):
        reading = _read_token(document, offset)
        if reading.spoken_text:
            readings.append(reading)
        offset = reading.end
    return readings


def _read_token(document: Document, offset: int) -> Reading:
    if not document.text[offset].isspace():
        for pattern, rule in _compile_rules():
            if match := pattern.match(document.text, offset):
                spoken_text = rule.read_match(match, Context(document, *match.span()))
                if spoken_text is not None:
                    return Reading(*match.span(), spoken_text)
    return Reading(offset, offset + 1, "")


@cache
def _compile_rules() -> list[tuple[re.Pattern[str], Rule]]:
    return [(re.compile(rule.pattern), rule) for rule in RULES]
