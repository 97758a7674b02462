"""Years, decades, dates and times of day."""

import re

from earmark.engine.notes.tagger import tag_words
from earmark.engine.speech.context import SUPERSCRIPTS, WORD_END, Context, Rule
from earmark.engine.speech.numbers import spell_characters, spell_number, spell_ordinal, spell_year
from earmark.engine.speech.rules.measures import UNIT
from earmark.engine.speech.rules.numerals import is_binary_number
from earmark.engine.speech.tables import CUES, build_alternation, load_table

MONTH = rf"(?ai:{build_alternation(load_table('months'))})\b"
DAY = r"(3[01]|[12][0-9]|0?[1-9])(?:st|nd|rd|th)?"
ERA = r" ?(?:BCE?|AD|CE|B\.C|A\.D)\b"
QUANTITY_NAME = build_alternation(CUES["measured_quantities"])
NUMBER_END = r"(?![0-9]|[.,][0-9])"
FIRST_FOUR_DIGIT_YEAR = 1000
LAST_YEAR = 2100
POWERS_OF_TWO = (1024, 2048)
MONTH_COUNT = 12


def is_year(value: int, context: Context) -> bool:
    """Tell "in 1500" from "1500 people"."""
    if context.is_before(ERA) or context.is_after(rf"\b(?:AD|{MONTH}\.?(?: {DAY})?,?) "):
        return value <= LAST_YEAR
    has_year_cue = context.is_after(r"\b(?i:in|since|until) (?:about|around|roughly) ") or (
        context.is_after_cue("year_cues") and not context.is_after(r"(?:[0-9]|one) in ")
    )
    if value > LAST_YEAR or _is_measured(context, has_year_cue):
        return False
    if value < FIRST_FOUR_DIGIT_YEAR:
        return has_year_cue and context.is_after("(?i:in) ") and not _counts_plural_noun(context)
    if has_year_cue or context.is_after(r"\b[Tt]he "):
        return True
    if value in POWERS_OF_TWO:
        return False
    is_round = value % 50 == 0
    if is_round and context.is_after(r"(?:[=≈<>~]|\b(?:is|are|were)) ?"):
        return False
    if context.is_after(r"\b(?:[Bb]y|[Ff]rom|of|to|and) ") and not is_round:
        return True
    return not context.is_after_cue("quantity_cues") and not _counts_plural_noun(context)


def _is_measured(context: Context, has_year_cue: bool) -> bool:
    has_unit = context.is_before(rf" ?(?:%|{UNIT}(?![A-Za-z'’.-])|{UNIT}\.?$|years\b|times\b)")
    is_operand = context.is_before(rf" ?[×÷+*^{SUPERSCRIPTS}]|/[0-9]| [x−/] ") or context.is_after(
        rf"[×÷+*^√−] ?|(?:\b[a-z]|\b[0-9]+|[{SUPERSCRIPTS}]) ?= ?| [x/] |\bx|[a-z)]/"
    )
    is_value = context.is_after(rf"\b(?ai:{QUANTITY_NAME})(?: of| is| was| =|:)? ")
    return is_operand or is_value or (has_unit and not (has_year_cue and context.is_before(" A ")))


def _counts_plural_noun(context: Context) -> bool:
    match = re.match(r"\+?((?: [A-Za-z-]+){1,3})", context.after)
    if not match:
        return False
    words = match[1].split()
    number = context.document.text[context.start : context.end]
    for word, tag in zip(words, tag_words([number, *words])[1:], strict=True):
        if tag in ("NNS", "NNPS") or word in ("dead", "died", "killed", "injured", "homeless"):
            return word.islower() or number.endswith("00")
        if not tag.startswith("JJ"):
            break
    return False


def read_century(match: re.Match[str], _: Context) -> str:
    return f"{spell_ordinal(int(match[1]))} century"


def read_year(match: re.Match[str], context: Context) -> str | None:
    if is_binary_number(match[0], context):
        return None
    return spell_year(int(match[0])) if is_year(int(match[0]), context) else None


def read_year_range(match: re.Match[str], context: Context) -> str | None:
    first, last = match[1], match[2]
    first_year, last_year = int(first), int(first[: -len(last)] + last)
    is_ordered = first_year < last_year <= LAST_YEAR
    if context.is_before(ERA) and not is_ordered:
        return f"{spell_year(first_year)} to {spell_year(int(last))}"
    is_before_quantity = (
        len(last) < len(first) and " " in match[0] and context.is_before("%| [a-z]")
    )
    if not is_ordered or is_before_quantity or context.is_before(" ?= ?[0-9]"):
        return None
    if not is_year(first_year, context):
        return None
    link = "and" if context.previous_word.lower() == "between" else "to"
    return f"{spell_year(first_year)} {link} {spell_year(last_year)}"


def read_decade(match: re.Match[str], context: Context) -> str | None:
    is_decade = context.is_after_cue("decade_cues") or context.is_after(r"['’‘]|0s(?: and | to |.)")
    is_age_group = context.is_after("(?i:over|under)-|the (?:over|under) ")
    if len(match[1]) < len("1900") and not (is_age_group or (is_decade and match[1][-1] == "0")):
        return None  # "30s" is thirty seconds.
    words = spell_year(int(match[1])).removeprefix("one ")
    return f"{words[:-1]}ies" if words.endswith("y") else f"{words}s"


def read_day_and_month(match: re.Match[str], context: Context) -> str | None:
    if _is_verb(match[3], context):
        return None
    days = " to the ".join(spell_ordinal(int(day)) for day in match.group(1, 2) if day)
    article = "" if context.previous_word.lower() == "the" else "the "
    return f"{article}{days} of {load_table('months')[match[3].lower()]}"


def read_day_after_month(match: re.Match[str], context: Context) -> str | None:
    if not context.is_after(rf"\b{MONTH}\.? ") or _is_verb(context.previous_word, context):
        return None
    if (
        match[0].isdigit()
        and context.is_after(rf"(?i:in) {MONTH} ")
        and _counts_plural_noun(context)
    ):
        return None
    return "the " + " to the ".join(spell_ordinal(int(day)) for day in match.groups() if day)


def _is_verb(month: str, context: Context) -> bool:
    return month in ("may", "march", "mar") and not context.is_before(",? [0-9]{4}")


def read_month(match: re.Match[str], _: Context) -> str:
    return load_table("months")[match[1].lower()]


def read_numeric_date(match: re.Match[str], _: Context) -> str:
    """A date whose day and month could be swapped is read as numbers, in the written order."""
    first, second, year = int(match["first"]), int(match["second"]), int(match["year"])
    month, day = (
        (first, second) if match.start("year") == match.start() else sorted((first, second))
    )
    is_ambiguous = match.start("year") > match.start() and month != day and day <= MONTH_COUNT
    if is_ambiguous or not 1 <= month <= MONTH_COUNT:
        return f"{spell_number(str(first))}, {spell_number(str(second))}, {spell_year(year)}"
    month_name = list(load_table("months").values())[month - 1]
    return f"the {spell_ordinal(day)} of {month_name} {spell_year(year)}"


def read_time(match: re.Match[str], context: Context) -> str | None:
    hour, separator, minutes, meridiem = match.groups()
    has_time_cue = context.is_after(r"\b(?i:at|by|until|from|after|before) ") or hour[0] == "0"
    is_time = separator == ":" and has_time_cue and not context.document.has_cue("ratio_cues")
    if not (is_time or meridiem) or context.expression.is_algebraic:
        return None
    words = [spell_number(str(int(hour)))]
    if minutes and int(minutes):
        words.append(spell_number(minutes).replace("zero", "oh"))
    elif not meridiem:
        words.append("o'clock" if int(hour) <= 12 else "hundred")
    return " ".join([*words, spell_characters((meridiem or "").upper())])


def read_september_eleventh(_: re.Match[str], context: Context) -> str | None:
    return None if context.document.has_equation or context.is_before(" of ") else "nine eleven"


RULES = (
    Rule(
        r"(?P<first>[0-9]{1,2})([/.-])(?P<second>[0-9]{1,2})\2(?P<year>[12][0-9]{3})\b",
        read_numeric_date,
    ),
    Rule(
        r"(?P<year>[12][0-9]{3})-(?P<first>[01][0-9])-(?P<second>[0-3][0-9])\b", read_numeric_date
    ),
    Rule(r"\bC([12][0-9])(?:th|st)\b(?! century)", read_century),
    Rule(r"9/11\b(?!/)", read_september_eleventh),
    Rule(rf"{DAY}(?: ?[-–] ?{DAY})? (?:of )?({MONTH})", read_day_and_month),
    Rule(rf"{DAY}(?:[-–]{DAY})?{WORD_END}{NUMBER_END}(?!%)", read_day_after_month),
    Rule(rf"\b({MONTH})\.?(?= [0-9])", read_month),
    Rule(rf"([012]?[0-9])(?:([:.])([0-5][0-9]))?(?: ?([ap]\.?m|[AP]M))?{WORD_END}", read_time),
    Rule(rf"([12][0-9]{{2}}0|[1-9]00|[1-9][0-9])['’]?s{WORD_END}", read_decade),
    Rule(rf"([1-9][0-9]{{2,3}})(?: ?[-–—] ?|/)([0-9]{{1,4}}){NUMBER_END}(?!s)", read_year_range),
    Rule(rf"[1-9][0-9]{{2,3}}{NUMBER_END}(?! 000|st|nd|rd|th)", read_year),
)
