"""Brackets: silent in prose, and in mathematics read so that the grouping can be heard."""

import re

from earmark.engine.speech.context import (
    GREEK_LETTERS,
    LEFT_OPERAND,
    RELATIONS,
    SUBSCRIPTS,
    SUPERSCRIPTS,
    Context,
    Rule,
)
from earmark.engine.speech.rules.algebra import FUNCTION

FUNCTION_NAME = (
    rf"(?:(?<![A-Za-z])(?:[fghP]|fg|gf)['’′]*|{FUNCTION})[{SUPERSCRIPTS}{SUBSCRIPTS}]*(?:\^-1)?"
)
FACTOR = rf"{LEFT_OPERAND}|\]"
HYPHEN_AS_MINUS = r"(?:\b[A-Za-z]{1,2}|[0-9²³][a-z]{0,2}) ?[-–] ?(?:[0-9]|\w\w?\b)"
SUM_PATTERN = re.compile(rf"\S ?[+−±] ?\S|{HYPHEN_AS_MINUS}")
TERM_PATTERN = re.compile(rf"[-−]?(?:[0-9./]|[A-Za-z](?![a-z]{{2}})|[{GREEK_LETTERS}²³])+")
OPERATOR_BEFORE = r"[-+−±×÷*/·] ?"
TIGHT_OPERATOR_AFTER = rf"[\^!{SUPERSCRIPTS}]| ?[×÷*/·]| x "
SIDE_END = rf"$|[,;.)]| ?[{RELATIONS}]| [A-Za-z]{{2}}| \("
MAX_CONTENT_LENGTH = 120  # Keeps the time linear in the depth of nesting.
SILENT = ("", "")


def read_bracket(_: re.Match[str], context: Context) -> str | None:
    span = context.document.bracket_spans.get(context.start)
    if span is None:
        return None
    opening, closing = _read_group(Context(context.document, *span))
    return opening if context.start == span[0] else closing


def _read_group(group: Context) -> tuple[str, str]:
    """Return the words for the opening and the closing bracket of `group`."""
    content = group.document.text[group.start + 1 : group.end - 1][:MAX_CONTENT_LENGTH]
    is_sum = SUM_PATTERN.search(content) is not None
    if group.is_after("_"):
        return SILENT
    if group.document.text[group.start] == "[" and re.fullmatch(r"[A-Z]\w*[-+⁺⁻]?", content):
        is_noble_gas_core = group.is_before(" ?[1-7][spdf]")
        return ("" if is_noble_gas_core else "concentration of", "times" * group.is_before(r"\["))
    if group.is_after(r"[√∛∜^]|sqrt"):
        is_clear = group.is_before(SIDE_END) or not is_sum
        return SILENT if is_clear else ("open bracket", "close bracket")
    if group.is_after(FUNCTION_NAME):
        return ("of open bracket", "close bracket") if is_sum else ("of", "")
    is_term = TERM_PATTERN.fullmatch(content) is not None
    product = "times" if group.is_after(FACTOR) and (is_sum or is_term) else ""
    has_power = group.is_before(rf"[\^{SUPERSCRIPTS}]")
    if not is_sum and not (has_power and is_term and len(content) > 1 and not content.isdigit()):
        return product, ""
    if product or group.is_after(OPERATOR_BEFORE) or group.is_before(r"[(\w](?<![²³ⁿ⁴-⁹])"):
        return f"{product} open bracket", "close bracket"
    return ("", ", all") if group.is_before(TIGHT_OPERATOR_AFTER) else SILENT


def read_vertical_bar(_: re.Match[str], context: Context) -> str | None:
    if context.is_after(r"P\([^()|]+"):
        return "given"
    opens_modulus = context.is_before(r"[^\s|](?:[^|]{0,12}[^\s|])?\|") and not context.is_after(
        r"\w"
    )
    return "the modulus of" if opens_modulus else None


RULES = (Rule(r"[()\[\]]", read_bracket), Rule(r"\|", read_vertical_bar))
