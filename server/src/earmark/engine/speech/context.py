"""What surrounds a token, which decides between its possible readings."""

import re
from bisect import bisect_right
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from earmark.engine.speech.tables import CUES

WINDOW_LENGTH = 48
SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿⁱᵃᵇᶜᵈᵉᶠᵍʰʲᵏˡᵐᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴴᴺᴼᴿᵀ"
SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑₒₓₕₖₗₘₙₚₛₜᵢⱼᵣᵤᵥ"
GREEK_LETTERS = "Α-ΡΣ-Ωα-ωϕϵϑ"
FRACTIONS = "¼-¾⅐-⅞"
RELATIONS = "=<>≤≥≠≈∝≡"
LETTER = rf"[^\W\d_{SUPERSCRIPTS}{SUBSCRIPTS}{GREEK_LETTERS}{FRACTIONS}]"
WORD_END = rf"(?!{LETTER}|[0-9])"
_OPERAND_END = rf"[0-9{GREEK_LETTERS}{FRACTIONS}{SUPERSCRIPTS}{SUBSCRIPTS})!°]"
LEFT_OPERAND = rf"(?:{_OPERAND_END}|(?<![A-Za-z'’])[A-Za-z]{{1,2}})"

_OPERATOR = rf"[{RELATIONS}+−×÷±*/·⋅^]"
_JOINING_SPACE = (
    rf"(?: [-–x] (?=\S)|(?<={_OPERATOR}) | (?={_OPERATOR})"
    rf"|(?<=[{FRACTIONS}]) (?!(?:of|to|is|in|as|an|or|by|on)\b)|(?<=sin|cos|tan|log) )"
)
EXPRESSION_PATTERN = re.compile(rf"\S+(?:{_JOINING_SPACE}\S+)*")
VARIABLE_PATTERN = re.compile(
    rf"(?<![A-Za-z'’.])[A-Za-z](?![A-Za-z'’.]|-[a-z]{{3}})|[{GREEK_LETTERS}√{FRACTIONS}]"
    rf"|[a-z][{SUPERSCRIPTS}{SUBSCRIPTS}^]"
)


class Expression(NamedTuple):
    """Words joined by operators. A word of ordinary prose is an expression on its own."""

    text: str

    @property
    def has_relation(self) -> bool:
        return re.search(rf"(?<![-=])[{RELATIONS}](?!>)", self.text) is not None

    @property
    def is_algebraic(self) -> bool:
        has_operator = re.search(rf"[+−×÷±*^√{FRACTIONS}]|[0-9][a-z]\b ?-", self.text) is not None
        if VARIABLE_PATTERN.search(self.text):
            return self.has_relation or has_operator
        return self.has_relation and not re.search("[A-Za-z]{4}", self.text)


class Document:
    """Properties of the whole text, each computed at most once."""

    def __init__(self, text: str) -> None:
        self.text = text

    @cached_property
    def words(self) -> frozenset[str]:
        return frozenset(re.findall("[a-z]+", self.text.lower()))

    @cached_property
    def has_equation(self) -> bool:
        return re.search("[=≈∝](?!>)", self.text) is not None

    @cached_property
    def has_reaction(self) -> bool:
        has_arrow = re.search("[→⟶⇌]|[-=]>", self.text) is not None
        species_pattern = r" \+ |(?<!W)[A-VX-Z][a-z]?[2-9₂-₉]|[⁺⁻]|\((?:aq|[slg])\)"
        return has_arrow and re.search(species_pattern, self.text) is not None

    @cached_property
    def has_genotype(self) -> bool:
        pairs = re.findall(r"\b[A-Z][a-z]\b", self.text)
        return self.has_cue("genetics_cues") or any(a.lower() == b for a, b in pairs)

    @cached_property
    def bracket_spans(self) -> dict[int, tuple[int, int]]:
        """Map the offset of each matched bracket to the span of its group."""
        spans = {}
        open_offsets = []
        for match in re.finditer(r"[()\[\]]", self.text):
            if match[0] in "([":
                open_offsets.append(match.start())
            elif open_offsets:
                start = open_offsets.pop()
                spans[start] = spans[match.start()] = (start, match.end())
        return spans

    def has_cue(self, name: str) -> bool:
        return not self.words.isdisjoint(CUES[name])

    def find_expression(self, offset: int) -> Expression:
        index = bisect_right(self._expression_spans, (offset, len(self.text))) - 1
        start, end = self._expression_spans[index]
        margin = 2 * WINDOW_LENGTH  # Keeps the time linear in the length of an expression.
        return Expression(self.text[max(start, offset - margin) : min(end, offset + margin)])

    @cached_property
    def _expression_spans(self) -> list[tuple[int, int]]:
        return [match.span() for match in EXPRESSION_PATTERN.finditer(self.text)]


@dataclass(frozen=True)
class Context:
    """The surroundings of `document.text[start:end]`."""

    document: Document
    start: int
    end: int

    @property
    def before(self) -> str:
        return self.document.text[max(0, self.start - WINDOW_LENGTH) : self.start]

    @property
    def after(self) -> str:
        return self.document.text[self.end : self.end + WINDOW_LENGTH]

    @property
    def previous_word(self) -> str:
        match = re.search(r"([A-Za-z][A-Za-z'’]*)\.?[ -]?\Z", self.before)
        return match[1].replace("’", "'") if match else ""

    @property
    def next_word(self) -> str:
        match = re.match(r"[ -]([A-Za-z]+)", self.after)
        return match[1] if match else ""

    @property
    def expression(self) -> Expression:
        return self.document.find_expression(self.start)

    def is_after(self, pattern: str) -> bool:
        return re.search(rf"(?:{pattern})\Z", self.before) is not None

    def is_before(self, pattern: str) -> bool:
        return re.match(pattern, self.after) is not None

    def is_after_cue(self, name: str) -> bool:
        return self.previous_word.lower() in CUES[name]


class Rule(NamedTuple):
    """`read_match` returns the spoken words, "" for silence, or None to pass to the next rule."""

    pattern: str
    read_match: Callable[[re.Match[str], Context], str | None]
