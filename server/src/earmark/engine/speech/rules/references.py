"""Roman numerals, verses of scripture and numbered sections."""

import re

from earmark.engine.speech.context import WORD_END, Context, Rule
from earmark.engine.speech.numbers import spell_number, spell_ordinal
from earmark.engine.speech.tables import CUES, build_alternation, load_table

ROMAN_UNITS = ("", "I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX")
ROMAN_VALUES = {"X" * (value // 10) + ROMAN_UNITS[value % 10]: value for value in range(1, 40)}
ROMAN_NUMERAL = f"(?i:{build_alternation(ROMAN_VALUES)})"
NUMBERED_BOOKS = "Samuel|Kings|Chronicles|Cor(?:inthians)?|Thessalonians|Timothy|Peter|John"
FIRST_PERSON_VERBS = r"['’](?:m|ve|ll|d)\b| (?:am|think|have|know|feel|believe|need|want|do)\b"


def read_roman_numeral(match: re.Match[str], context: Context) -> str | None:
    numeral, possessive = match[1], match[2] or ""
    value = ROMAN_VALUES[numeral.upper()]
    name = context.previous_word if context.is_after(" ") else ""
    if numeral in "Ii" and context.is_before(FIRST_PERSON_VERBS):
        return None
    if _is_numbered_label(name, numeral, context):
        return spell_number(str(value)).title() + possessive
    is_unambiguous = len(numeral) > 1 and numeral.isupper() and numeral not in ("XX", "XXX")
    is_name = name.istitle() and name.lower() not in CUES["function_words"]
    if name.lower() in CUES["regnal_names"] or (is_unambiguous and is_name and numeral != "IV"):
        return f"the {spell_ordinal(value).title()}{possessive}"
    if is_unambiguous and numeral not in ("IV", "VI") and not context.expression.is_algebraic:
        return spell_number(str(value))
    return None


def _is_numbered_label(name: str, numeral: str, context: Context) -> bool:
    if name.lower() in CUES["numbered_terms"]:
        return numeral != "x"
    if name.lower() not in CUES["numbered_labels"]:
        return False
    if len(numeral) > 1 or name.lower() in ("act", "scene") or context.is_after("(?i:world war )"):
        return True
    # "after the war I left" and "volume V" have no numeral.
    return name.istitle() and numeral.isupper() and not context.expression.has_relation


def read_bracketed_numeral(match: re.Match[str], context: Context) -> str | None:
    """Read the oxidation state of "iron(III)" and the list marker "(ii)", but not "volts (V)"."""
    is_oxidation_state = context.is_after(r"(?i:copper|silver|gold|mercury|ium|ate|phosphorus) ?")
    if len(match[1]) > 1 or (is_oxidation_state and match[1] in "IV"):
        return spell_number(str(ROMAN_VALUES[match[1].upper()]))
    return None


def read_verse(match: re.Match[str], context: Context) -> str | None:
    if not context.is_after_cue("scriptures") or context.document.has_cue("ratio_cues"):
        return None
    chapter, first_verse = spell_number(match[1]), spell_number(match[2])
    if match[3]:
        return f"{chapter}, verses {first_verse} to {spell_number(match[3])}"
    return f"{chapter}, verse {first_verse}"


def read_book_number(match: re.Match[str], _: Context) -> str:
    return spell_ordinal(int(match[0])).title()


def read_section_number(match: re.Match[str], _: Context) -> str:
    return " point ".join(map(spell_number, match[0].split(".")))


def read_number_prefix(match: re.Match[str], context: Context) -> str | None:
    is_symbol = len(match[1]) == 1 and (match[1].isupper() or context.is_after(r"[0-9=+×] ?"))
    return None if is_symbol else load_table("number_prefixes")[match[1].lower()]


RULES = (
    Rule(rf"(?a:\b({ROMAN_NUMERAL}))(['’]s)?{WORD_END}(?!-[a-z])", read_roman_numeral),
    Rule(rf"(?a:\(({ROMAN_NUMERAL})\))", read_bracketed_numeral),
    Rule(r"([0-9]{1,3}): ?([0-9]{1,3})(?:[-–]([0-9]{1,3}))?\b", read_verse),
    Rule(rf"\b[123](?= (?:{NUMBERED_BOOKS}) [0-9])", read_book_number),
    Rule(r"[0-9]+(?:\.[0-9]+){2,}(?<![0-9]{4})\b", read_section_number),
    Rule(
        rf"(?<![\w.°/])(?ai:({build_alternation(load_table('number_prefixes'))}))\.(?= ?[0-9])",
        read_number_prefix,
    ),
    Rule(r"#(?= ?[0-9]| of\b)", lambda *_: "number"),
    Rule(r"\bc(?=1[0-9]{3}\b)", lambda *_: "circa"),
)
