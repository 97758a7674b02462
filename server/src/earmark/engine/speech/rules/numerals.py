"""Cardinals, ordinals, fractions and ratios."""

import re
import unicodedata

from earmark.engine.speech.context import (
    FRACTIONS,
    SUBSCRIPTS,
    SUPERSCRIPTS,
    WORD_END,
    Context,
    Rule,
)
from earmark.engine.speech.numbers import (
    NUMBER,
    spell_digits,
    spell_fraction,
    spell_number,
    spell_ordinal,
)
from earmark.engine.speech.tables import CUES

NAMED_DENOMINATORS = frozenset({*range(2, 13), 16, 20, 100, 1000})


def read_ordinal(match: re.Match[str], _: Context) -> str:
    return spell_ordinal(int(match[1]))


def read_fraction(match: re.Match[str], context: Context) -> str | None:
    digits = re.findall("[0-9]+", unicodedata.normalize("NFKC", match[0]))
    numerator, denominator = map(int, digits)
    if not 0 < numerator < denominator or denominator not in NAMED_DENOMINATORS:
        return None
    if context.is_after("[√^/]") and len(match[0]) > 1:
        return None  # The operator binds to the numerator, as in "√3/4".
    words = spell_fraction(numerator, denominator)
    if context.is_after(r"(?<![0-9.,])[0-9]{1,2} ?"):
        return "and " + re.sub("^one (?!e)", "a ", words)
    return words


def read_ratio_colon(_: re.Match[str], context: Context) -> str | None:
    is_spaced_evenly = context.is_after(" ") == context.is_before(" ")
    is_numeric = context.is_after("[0-9] ?") and context.is_before(" ?[0-9]")
    is_algebraic = context.is_after(r"\b[a-z] ?") and context.is_before(r" ?[a-z]\b")
    is_named = context.document.has_cue("ratio_cues") and context.is_before(r" ?\w")
    return "to" if is_spaced_evenly and (is_numeric or is_algebraic or is_named) else None


def is_binary_number(number: str, context: Context) -> bool:
    has_cue = "binary" in context.document.words or context.is_before("₂")
    counts_noun = (
        context.is_before(" [a-z]{2,}s\\b") and context.next_word not in CUES["function_words"]
    )
    return has_cue and not counts_noun and re.fullmatch("[01]{3,}", number) is not None


def read_number(match: re.Match[str], context: Context) -> str:
    return (spell_digits if is_binary_number(match[0], context) else spell_number)(match[0])


def read_recurring_decimal(match: re.Match[str], _: Context) -> str:
    return f"{spell_number(re.sub('[^0-9.]', '', match[0]))} recurring"


def read_bare_decimal(match: re.Match[str], _: Context) -> str:
    return f"point {spell_digits(match[1])}"


def read_unicode_numeral(match: re.Match[str], _: Context) -> str | None:
    """Read a circled or styled digit, or a digit of another script."""
    value = unicodedata.digit(match[0], None)
    return None if value is None else spell_number(str(value))


RULES = (
    Rule(rf"[{FRACTIONS}]", read_fraction),
    Rule(
        rf"[0-9]{{1,3}}/[0-9]{{1,4}}(?:(?:rd|th)s?)?(?![0-9^{SUPERSCRIPTS}]|[.,/][0-9])",
        read_fraction,
    ),
    Rule(rf"([0-9]{{1,9}})(?:st|nd|rd|th|ST|ND|RD|TH|ˢᵗ|ⁿᵈ|ʳᵈ|ᵗʰ){WORD_END}", read_ordinal),
    Rule(
        r"[0-9]+\.[0-9]+[\u0304\u0305\u0307](?:[0-9]+[\u0304\u0305\u0307])*", read_recurring_decimal
    ),
    Rule(NUMBER, read_number),
    Rule(r"(?<![^\s(=<>−-])\.([0-9]+)", read_bare_decimal),
    Rule(":", read_ratio_colon),
    Rule(rf"[^\x00-\x7f{SUPERSCRIPTS}{SUBSCRIPTS}]", read_unicode_numeral),
)
