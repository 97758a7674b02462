"""Money and units of measurement."""

import re
import unicodedata

from earmark.engine.speech.context import FRACTIONS, LETTER, SUBSCRIPTS, WORD_END, Context, Rule
from earmark.engine.speech.numbers import NUMBER, spell_number
from earmark.engine.speech.tables import CUES, build_alternation, load_table

UNIT = build_alternation(load_table("units"))
CURRENCY = build_alternation(load_table("currencies"))
SCALE = rf"(?: ?(?=[a-z]{{2}})|)({build_alternation(load_table('scales'))}){WORD_END}"
NEGATIVE_POWER = r"(?:⁻[¹²³]|\^?[-−][123](?![0-9])|\^\([-−][123]\))"
POWER = rf"(?:{NEGATIVE_POWER}|[²³]|\^?[23](?![0-9]))"
UNIT_END = rf"(?!{LETTER}|[0-9{SUBSCRIPTS}_]|['’][a-z]|\.[A-Za-z])"
COMPOUND_UNIT = (
    rf"{UNIT}{POWER}?"
    rf"(?:[/·⋅]{UNIT}{POWER}?| ?{UNIT}{NEGATIVE_POWER}"
    r"| ?m(?=[/ ]?s\b)|(?<=g) ?(?:°C|K)){0,3}"  # As in "kg m/s" and "J/kg°C".
)
FACTOR_PATTERN = re.compile(rf"(/?)({UNIT})({POWER})?")
POWER_NAMES = {"1": "", "2": " squared", "3": " cubed"}
AMOUNT = rf"(?:[0-9⁰¹²³⁴-⁹π{FRACTIONS}]|[0-9]\)|\b(?:hundred|thousand|[mb]illion|sq|square|cubic))"
COUNTED_NOUNS = (
    r" (?:people|men|women|children|soldiers|troops|workers|deaths|dead|died|killed|unemployed"
    r"|homeless|refugees|tourists|visitors|members|votes|jobs|homes|years|tonnes|tons|marks"
    r"|pounds|dollars|[A-Z][a-z]+s)\b"
)


def read_money(match: re.Match[str], context: Context) -> str:
    symbol, first, first_scale, last, last_scale = match.groups()
    scales = load_table("scales")
    is_singular = (match[0] == f"{symbol}1") or _is_attributive(context, "")
    currency = load_table("currencies", 1 if is_singular else 2)[symbol]
    whole, _, decimals = first.partition(".")
    if len(decimals) == 2 and whole != "0" and not (first_scale or last):
        currency = load_table("currencies")[symbol] if whole == "1" else currency
        hundredths = spell_number(str(int(decimals))) if int(decimals) else ""
        return f"{spell_number(whole)} {currency} {hundredths}"
    amounts = [
        f"{spell_number(number)} {scales.get(scale, '')}"
        for number, scale in ((first, first_scale), (last, last_scale))
        if number
    ]
    return f"{' to '.join(amounts)} {currency}"


def read_scale(match: re.Match[str], context: Context) -> str | None:
    """Read the suffix of "6m people" and "20k", which elsewhere is a unit or a variable."""
    is_scale = (
        len(match[0]) > 1
        or context.is_before(COUNTED_NOUNS)
        or (match[0] == "m" and context.is_after(r"(?i:population|unemployment)\D*[0-9.]+"))
        or (match[0] == "k" and not context.expression.is_algebraic)
    )
    return load_table("scales")[match[0]] if is_scale else None


def read_pence(_: re.Match[str], context: Context) -> str | None:
    return None if context.expression.is_algebraic else "pence"


def read_unit(match: re.Match[str], context: Context) -> str | None:
    has_amount = context.is_after(rf"{AMOUNT}[ -]?") and not context.is_after(
        r"[A-Za-z][0-9²³]+ ?(?<!x10)"
    )
    is_unit = _is_unit_after_amount if has_amount else _is_unit_without_amount
    if not is_unit(match[0], context):
        return None
    is_singular = (
        context.is_after(r"(?<![0-9.,^/⁻−–-])1 ?|[0-9]-|\bper (?:square |cubic )?|/")
        or context.is_after(rf"(?<![0-9])[{FRACTIONS}] ?")
        or _is_attributive(context, rf"{NUMBER} ?")
    )
    return _spell_unit(match[0], is_singular)


def _is_attributive(context: Context, amount_pattern: str) -> bool:
    """Whether the measure describes the next noun, as in "a ten metre cliff"."""
    has_noun = bool(context.next_word) and context.next_word not in CUES["function_words"]
    return has_noun and context.is_after(rf"\b(?:[Aa]n?|[Tt]he|[Ee]ach) {amount_pattern}")


def _is_unit_after_amount(symbol: str, context: Context) -> bool:
    if not re.fullmatch(r"[A-Za-z](?:\^?[23²³])?|m[gslA]", symbol):
        return True
    label = re.search(r"([A-Za-z]+)\.? [0-9]+ ?\Z", context.before)
    if label and label[1].lower() in CUES["numbered_labels"] - {"volume", "period"}:
        return False
    if symbol == "A" and (context.is_after("[0-9]{4} ") or context.is_before(r"[ -][Ll]evel")):
        return False
    if symbol == "C" and context.document.words.isdisjoint({"charge", "q", "coulombs"}):
        return False
    if context.is_after(" "):
        return True
    is_term = (
        context.is_before(
            rf" ?[+−=] ?(?:{NUMBER})?(?:[a-fi-kn-ru-z]\b|(?<=[0-9])(?:$|[,;]| [+−=]))"
        )
        or context.is_before(rf" - {NUMBER} =")
        or context.is_after(rf"(?:\b[a-z]|[²³]|\b[0-9]+[a-fi-kn-ru-z]?) ?[+−] ?{NUMBER}")
        or context.is_after(f"[π{FRACTIONS}]")
    )
    return not is_term and not re.fullmatch(r"[^m]\^?[23²³]", symbol)


def _is_unit_without_amount(symbol: str, context: Context) -> bool:
    if symbol.startswith(("°", "℃")):
        return True
    if context.is_after(r"\w"):
        return False
    if context.is_after(r"\b(?:in|per) |\(|[a-z]{3}/") and len(symbol) > 1:
        return symbol not in ("min", "sec", "ha", "um") or not context.is_after(r"\(")
    if re.match("kg|km|cm|dm|kJ|mol|Hz|kWh|mph", symbol):
        return True
    is_compound = len(FACTOR_PATTERN.findall(symbol)) > 1 and symbol not in ("A/C", "A/T", "m/V")
    return is_compound and not context.expression.is_algebraic


def _spell_unit(symbol: str, is_singular: bool) -> str:
    # In school notation "ms⁻¹" is metres per second, never a reciprocal millisecond.
    symbol = re.sub(rf"ms(?={NEGATIVE_POWER})", "m s", symbol)
    factors = [
        (name, unicodedata.normalize("NFKC", power), bool(slash))
        for slash, name, power in FACTOR_PATTERN.findall(symbol)
    ]
    are_divisors = [has_slash or bool(re.search("[-−]", power)) for _, power, has_slash in factors]
    head_index = [*are_divisors, True].index(True) - 1
    words = []
    for index, (name, power, _) in enumerate(factors):
        noun = load_table("units", 2 if index == head_index and not is_singular else 1)[name]
        prefix = "per " if index > head_index else ""
        words.append(prefix + noun + POWER_NAMES[power.strip("^()-−") or "1"])
    return " ".join(words)


MONEY_RULES = (
    Rule(
        rf"({CURRENCY})({NUMBER})(?:{SCALE})?(?:[-–]{CURRENCY}?({NUMBER})(?:{SCALE})?)?", read_money
    ),
    Rule(rf"(?:(?<=[0-9])[kKmM]|(?<=[0-9 ])(?:bn|tn)){WORD_END}", read_scale),
    Rule(rf"(?<=[0-9]{{2}})p{WORD_END}", read_pence),
)
UNIT_RULES = (Rule(COMPOUND_UNIT + UNIT_END, read_unit),)
