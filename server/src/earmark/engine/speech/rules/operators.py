"""Operators, arrows and other symbols, several of which are also punctuation."""

import re
import unicodedata

from earmark.engine.speech.context import (
    FRACTIONS,
    GREEK_LETTERS,
    LEFT_OPERAND,
    RELATIONS,
    Context,
    Rule,
)
from earmark.engine.speech.numbers import NUMBER
from earmark.engine.speech.rules.algebra import FUNCTION
from earmark.engine.speech.rules.measures import UNIT
from earmark.engine.speech.tables import CUES, build_alternation, load_table

SHORT_NAME = "[A-Za-z]{1,2}(?![A-Za-z'’])"
RIGHT_OPERAND = rf"(?:[0-9{GREEK_LETTERS}{FRACTIONS}(√∞]|{SHORT_NAME}|{FUNCTION}\b)"
RANGE_START = rf"({NUMBER})(?:st|nd|rd|th|s|%|[ap]m| ?BCE?| ?AD| ?{UNIT})? ?"
MULTIPLIED_WORDS = r" (?:more|less|as|[a-z]{3,}er|magnification|lens|objective)\b"
YEAR = r"(?:1[0-9]|20)[0-9]{2}\b"


def read_arrow(_: re.Match[str], context: Context) -> str:
    if context.is_after(r"\b[a-z] ?") and context.is_before(r" ?(?:[-−]?∞|0\b)"):
        return "tends to"
    if context.document.has_reaction or context.is_before(r" ?\w{1,3} ="):
        return "gives"
    if context.is_after(RANGE_START) and context.is_before(" ?[£$]?[0-9]"):
        return "to"
    return "" if context.is_before(r" ?(?:so|therefore|leads?|led|causes?)\b") else "leads to"


def read_comparison(match: re.Match[str], context: Context) -> str:
    """Add "is" only where the comparison is the verb: "pH < 7", but not "a pH of < 7"."""
    word = context.previous_word
    has_subject = context.is_after(r"[^\s(:,;=] ?") and (
        len(word) == 1 or word not in CUES["function_words"] or context.is_after(r"[+−] \w+ ")
    )
    return f"{'is ' if has_subject else ''}{load_table('comparisons')[match[0]]}"


def read_dash(match: re.Match[str], context: Context) -> str:
    """A dash is a sign, a subtraction, a range, a hyphen or a pause."""
    if _is_sign(match[0], context):
        return "minus"
    first = re.search(rf"(?<![A-Za-z0-9^]){RANGE_START}\Z", context.before)
    last = re.match(rf" ?({NUMBER})", context.after)
    if first and last:
        is_ascending = _parse_number(first[1]) < _parse_number(last[1])
        return _read_dash_between_numbers(context, is_ascending)
    return "minus" if _is_subtraction(context) else ""


def _is_sign(dash: str, context: Context) -> bool:
    if not context.is_before(rf"[£$.]?{RIGHT_OPERAND}"):
        return False
    if context.is_after(rf"[{RELATIONS}×÷*/^+] ?"):
        return True
    if not context.is_after(r"^|[\s(\[,:]") or context.is_after("[0-9] "):
        return False
    is_date = context.is_before(rf"{YEAR}(?! ?{UNIT}\b)") and context.is_after("[A-Za-z] ")
    is_suffix = context.is_before("[A-Za-z]{2}") or (dash != "-" and context.is_before("[aI] "))
    return not is_date and (not is_suffix or context.expression.is_algebraic)


def _read_dash_between_numbers(context: Context, is_ascending: bool) -> str:
    expression = context.expression
    has_numeric_result = context.is_before(rf" ?{NUMBER}\S* ?= ?[-−]?{NUMBER}(?! ?[A-Za-z]{{3}})")
    has_variable = context.is_before(rf" ?{NUMBER}[a-fi-kn-ru-z(]{{1,2}}(?![a-z])(?<!nd|rd)")
    is_calculation = expression.has_relation and (
        not is_ascending
        or re.search("[+×÷*]", expression.text) is not None
        or (expression.is_algebraic and context.is_after(" "))
    )
    if has_numeric_result or has_variable or is_calculation:
        return "minus"
    if context.is_after(rf"(?i:between) [£$]?{RANGE_START}"):
        return "and"
    is_pause = context.is_after(" ") and not is_ascending and not context.is_after("BCE? ")
    return "" if is_pause or context.is_after(rf"{YEAR} ") else "to"


def _is_subtraction(context: Context) -> bool:
    if context.is_after(rf"{LEFT_OPERAND} ?") and context.is_before(rf" ?{RIGHT_OPERAND}"):
        is_before_prose = context.next_word in CUES["function_words"] and context.is_before(
            r" [A-Za-z]+ [A-Za-z]"
        )
        has_algebraic_operand = (
            context.is_after(r"(?:[0-9][a-z]|\b[xyn]|[a-z][²³]|\([a-z0-9]+|\([a-z]\)) ?")
            and not context.is_after(rf"[0-9]{UNIT} ?")
        ) or context.is_before(r" ?[xyθ](?![\w-])")
        return not is_before_prose and (context.expression.is_algebraic or has_algebraic_operand)
    is_on_right_side = context.is_after("=[^,;:]* ") and context.is_before(" ")
    return is_on_right_side and all(_find_quantities(context))


def _find_quantities(context: Context) -> list[bool]:
    """Return whether a quantity of a word equation precedes, and whether one follows."""
    sides = (
        re.findall("[a-z]+", context.before.lower().rpartition("=")[2])[-3:],
        re.findall("[a-z]+", context.after.lower().partition("=")[0])[:3],
    )
    quantities = CUES["quantities"] if context.document.has_equation else frozenset()
    return [any(quantities & {word, word.removesuffix("s")} for word in side) for side in sides]


def _parse_number(number: str) -> float:
    return float(re.sub("[, ]", "", number))


def read_slash(_: re.Match[str], context: Context) -> str:
    """A slash is a division, a rate, an alternative or a line break in quoted verse."""
    left = re.search(r"[A-Za-z]*(?= ?\Z)", context.before)
    right = re.match(r" ?([A-Za-z]*)", context.after)
    left_word, right_word = left[0] if left else "", right[1] if right else ""
    is_rate = right_word in CUES["rate_denominators"] or (
        len(left_word) > 2 and context.is_before(rf"(?:{UNIT}(?![A-Za-z])|1,?000)")
    )
    if is_rate and not context.expression.is_algebraic:
        return "per"
    is_one_name = f"{left_word}/{right_word}" in CUES["slashed_names"]
    if is_one_name or "or" in (left_word, right_word):
        return ""
    has_operands = context.is_after(rf"{LEFT_OPERAND} ?") and context.is_before(
        rf" ?[-−]?{RIGHT_OPERAND}"
    )
    are_words = len(left_word) > 1 and len(right_word) > 1
    is_verse_break = context.is_after("[A-Za-z]{2}[,;.]? ") and context.is_before(
        " [A-Za-z]+ [a-z]"
    )
    if context.expression.is_algebraic or any(_find_quantities(context)):
        return "over"
    if has_operands and not are_words and not is_verse_break:
        return "over"
    if context.is_after(" "):
        is_quoted = "“" in context.document.text
        is_alternative = context.is_before(r"(?: [a-z-]+){1,3}(?:$|[,.;:)]| (?:is|are|of)\b)")
        if context.expression.has_relation:
            return "over"
        return "or" if is_alternative and right_word != "and" and not is_quoted else ""
    return "or" if context.is_after(r"\S") and context.is_before(r"\w") else ""


def read_multiplication(match: re.Match[str], context: Context) -> str | None:
    """Read "x", "*" and "·" as "times" between two operands."""
    if context.is_after("[0-9]") and context.is_before("[0-9]"):
        return "times" if match[0] != "x" or not context.is_before("[23] ?[-+−]") else None
    if match[0] in "xX" and not (context.is_after(" ") and context.is_before(" ")):
        is_prefix = context.is_after("^| ") and context.is_before("[0-9]{2}")
        is_suffix = context.is_after("[0-9]") and context.is_before(MULTIPLIED_WORDS)
        return "times" if is_prefix or is_suffix else None
    has_operands = context.is_after(r"[\w)%°] ?") and context.is_before(r" ?[-−]?[\w(√£$]")
    if has_operands and match[0] not in "xX" and context.expression.is_algebraic:
        return "times"
    words = {context.previous_word.lower(), context.next_word} - {"a"}
    if not has_operands or not words.isdisjoint(CUES["function_words"] | {"sin", "cos", "tan"}):
        return None
    is_numeric = context.is_after(r"[0-9]\S* ") and context.is_before(" [-−]?[0-9]")
    if context.document.has_genotype and not is_numeric:
        return "crossed with"
    is_product = context.is_after("=[^,;:]*") or context.is_before(r"[\w ]{2,}=")
    return "times" if is_numeric or is_product else None


def read_plus_between_words(_: re.Match[str], context: Context) -> str | None:
    is_sum = context.document.has_equation or context.document.has_reaction
    return None if is_sum or context.expression.is_algebraic else "and"


def read_symbol(match: re.Match[str], _: Context) -> str:
    return load_table("symbols")[match[0]]


def read_unlisted_symbol(match: re.Match[str], _: Context) -> str | None:
    """Fall back on the Unicode name, so that no mathematical or currency sign is skipped."""
    if unicodedata.category(match[0]) not in ("Sm", "Sc"):
        return None
    return unicodedata.name(match[0]).lower().removesuffix(" sign")


RULES = (
    Rule(r"(?:[-–—]{1,8}|={1,2})>|[→⟶⇒⟹➔➜➡⇨]", read_arrow),
    Rule(r"(?<=[a-z]{3} )\+(?= [A-Za-z][a-z]{2})", read_plus_between_words),
    Rule(r"<(?=-[0-9])|=/=", read_comparison),
    Rule(r"(?<=\w)-(?=ve)|-(?=ve\w)", lambda *_: ""),
    Rule(build_alternation(load_table("symbols")) + r"(?!(?<=ve)[a-z])", read_symbol),
    Rule(build_alternation(load_table("comparisons")), read_comparison),
    Rule("[-–—]", read_dash),
    Rule("/", read_slash),
    Rule(r"(?<=\bA)\*(?![\w*(])", lambda *_: "star"),
    Rule("[xX*·]", read_multiplication),
    Rule(r"[~∼](?= ?[£$€]?[0-9])", lambda *_: "about"),
    Rule(r"[~∼](?= ?(?:[BN]|Po)\()", lambda *_: "is distributed as"),
    Rule(r"[^\w\x00-\x7f]", read_unlisted_symbol),
)
