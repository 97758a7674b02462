"""Abbreviations, acronyms and ordinary words."""

import re
import unicodedata

from anyascii import anyascii

from earmark.engine.speech.context import LETTER, WORD_END, Context, Rule
from earmark.engine.speech.numbers import spell_characters
from earmark.engine.speech.pronunciation import is_dictionary_word
from earmark.engine.speech.tables import CUES, build_alternation, load_table

MAX_WORD_LENGTH = 45
MIN_UNLISTED_ACRONYM_LENGTH = 5
CASE_RUN_PATTERN = re.compile(r"[A-Z]{2,}s(?![a-z])|[A-Z]+(?![a-z]{2})|[A-Z]?[a-z]+")


def read_unambiguous_word(match: re.Match[str], _: Context) -> str | None:
    key = match[0].lower()
    return (
        None if key in load_table("abbreviations") or key in load_table("functions") else match[0]
    )


def read_abbreviation(match: re.Match[str], context: Context) -> str | None:
    written = match[0].removesuffix(".")
    key = written.lower()
    if key == "mr" and not context.is_before(r"\.? (?!of\b|is\b|and [a-z]|x )[A-Za-z]"):
        return "M R"  # Relative formula mass.
    if key == "bc" and context.is_after("[0-9] ?") and not context.is_before(" [a-z]"):
        return "B C"
    is_initialism = written in ("BC", "EG", "IE", "MT", "ESP", "CF", "DR", "SQ", "B/C", "N/A")
    is_product = len(key.replace("/", "")) == 2 and key != "ph" and context.expression.is_algebraic
    return None if is_initialism or is_product else load_table("abbreviations")[key]


def read_saint_or_street(_: re.Match[str], context: Context) -> str:
    return "Saint" if context.is_before(r"\.? [A-Z]") else "Street"


def read_versus(_: re.Match[str], context: Context) -> str | None:
    is_between_names = context.is_after(r"[A-Z][A-Za-z]+ ") and context.is_before(r" [A-Z][A-Za-z]")
    return "versus" if is_between_names else None


def read_dotted_initials(match: re.Match[str], _: Context) -> str:
    return spell_characters(match[0].upper())


def read_word(match: re.Match[str], context: Context) -> str:
    stem, clitic = match[1], match[2]
    if not stem.isascii():
        ascii_stem = anyascii(stem)
        word = unicodedata.normalize("NFC", match[0])
        return spell_characters(ascii_stem) if re.search("[0-9]", ascii_stem) else word
    if stem.islower() or stem.istitle() or (not stem[:-1].isupper() and _is_name(stem)):
        return _read_plain_word(stem) + clitic
    runs = CASE_RUN_PATTERN.findall(stem)
    if len(runs) == 1:
        return _read_capitals(stem, context) + clitic
    return " ".join(_read_case_run(run, context) for run in runs) + clitic


def _is_name(stem: str) -> bool:
    """Whether a word with an inner capital is like "McCarthy", and not like "mRNA"."""
    return len(stem) > len("mRNA") and (stem.startswith(("Mc", "Mac")) or is_dictionary_word(stem))


def _read_plain_word(word: str) -> str:
    if word.upper() in CUES["initialisms"] and len(word) > 2 and not is_dictionary_word(word):
        return spell_characters(word.upper())
    has_vowel = re.search("[aeiouy]", word, re.IGNORECASE) is not None
    return word if has_vowel or is_dictionary_word(word) else spell_characters(word)


def _read_case_run(run: str, context: Context) -> str:
    if len(run) <= 2:
        return spell_characters(run)
    return _read_capitals(run, context) if run[:2].isupper() else _read_plain_word(run)


def _read_capitals(word: str, context: Context) -> str:
    """Capitals are an initialism, an acronym or an emphasised word."""
    letters = word.removesuffix("s")
    spelled = spell_characters(letters) + ("'s" if word.endswith("s") else "")
    if letters in CUES["initialisms"]:
        is_emphasised = letters in ("US", "IT", "WHO", "AM", "LED", "SAT") and (
            context.is_after(r"\b[A-Z]{2,} ") or context.is_before(r" (?:IS|WAS|TO|[A-Z]{4,})\b")
        )
        return word.lower() if is_emphasised and not context.is_after("(?i:the) ") else spelled
    is_pronounceable = len(letters) >= MIN_UNLISTED_ACRONYM_LENGTH and not re.search(
        r"^(?!S[CPT]|[CPT]H)[^AEIOUY]{3}|[^AEIOUY]{5}|^[^AEIOUY]*$", letters
    )
    is_word = letters.lower() in CUES["function_words"] or (
        len(letters) > 2 and is_dictionary_word(letters)
    )
    return word.lower() if letters in CUES["acronyms"] or is_word or is_pronounceable else spelled


# Most words need none of the other rules, so trying this one first halves the time.
UNAMBIGUOUS_WORD_RULE = Rule(
    rf"\b(?:[Tt]he|and|[A-WYZa-wyz][a-z]{{4,{MAX_WORD_LENGTH}}})(?=[ ,.:;]|$)",
    read_unambiguous_word,
)
ABBREVIATION_RULES = (
    Rule(
        rf"(?<![\w/])(?ai:{build_alternation(load_table('abbreviations'))})(?:(?<=w/)|{WORD_END}\.?)",
        read_abbreviation,
    ),
    Rule(r"\badj(?= ?[/÷])|(?:(?<=[/÷])|(?<=[/÷] ))adj\b", lambda *_: "adjacent"),
    Rule(r"\bSt\b", read_saint_or_street),
    Rule(r"\bv\b\.?", read_versus),
    Rule(r"\b[A-Za-z](?:\.[A-Za-z]\b)+", read_dotted_initials),
)
RULES = (
    Rule(
        rf"({LETTER}(?:{LETTER}|[\u0300-\u036f](?<!\b.[\u0302\u0304\u0305\u0307]))"
        rf"{{0,{MAX_WORD_LENGTH}}})((?:['’][A-Za-z]{{1,12}}){{0,2}})",
        read_word,
    ),
)
