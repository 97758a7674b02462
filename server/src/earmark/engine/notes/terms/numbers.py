"""Dates, quantities with their units, and counts as candidates."""

from collections.abc import Iterator

import regex

from earmark.engine.notes.english.dates import SCOPE_NOUNS
from earmark.engine.notes.english.lexicon import FUNCTION_WORDS
from earmark.engine.notes.terms.glossary import load_word_list, normalize_term
from earmark.engine.notes.terms.types import Candidate, CandidateKind

DATE_SCORE = 5.6
QUANTITY_SCORE = 5.8
COUNT_SCORE = 5.2
SMALL_COUNT_SCORE = 4.3
BARE_NUMBER_SCORE = 2.5
INCIDENTAL_COUNT_SCORE = 1.5

MONTH = (
    r"(?i:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
DAY = r"\d{1,2}(?:st|nd|rd|th)?(?:[-–]\d{1,2}(?:st|nd|rd|th)?)?"
YEAR = r"(?:(?:1\d|20)\d\d(?:'?s)?(?: ?[-–] ?\d{1,4})?|\d{1,4} ?(?:BCE?|AD|CE))"
DATE_PATTERN = regex.compile(
    rf"(?<![\w.,£$€])(?:(?:{DAY} (?:of )?{MONTH}|{MONTH} {DAY})(?:,? {YEAR})?|{MONTH},? {YEAR}"
    rf"|(?<=[Bb]etween ){YEAR} and {YEAR}|{YEAR}(?: to {YEAR})?|\d\d?(?:st|nd|rd|th)[ -][Cc]entury)"
    r"(?![\w%]|[.,]\d)"
)
NUMBER = r"[£$€+−-]?\d(?:[\d,./:]*\d)?(?: ?[×x] ?10(?:[⁻⁰¹²³⁴-⁹]+|\^\S*\d\)?))?"
UNIT_SYMBOL = (
    r"(?:[kMGTcdmμµnpf]?(?:mol|Hz|Pa|eV|Wh|[gmsJNVWLlΩB])|[AKCTu]|°[CFNSEW]?|%|atm|amu|mph|ppm|bpm|dB"
    r"|bn|k)[⁻¹²³\d]*"
)
QUANTITY_PATTERN = regex.compile(
    rf"(?<![^\s(<>~≈])(?:(?P<number>(?<=[Bb]etween ){NUMBER}(?:{UNIT_SYMBOL})? and {NUMBER}"
    rf"|{NUMBER}(?:(?:[-–]| to | ± | [-–] ){NUMBER})?)"
    rf"(?P<symbol> ?{UNIT_SYMBOL}(?:[/. ]{UNIT_SYMBOL})*|[x×vwjn])?"
    r"|(?P<number>(?i:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|twenty|half)"
    r"(?:[ -](?:third|quarter|fifth|tenth|twelfth)s?)?))(?![^\s,.;:)?!”]|[.,:]\d)"
)
NEXT_WORD_PATTERN = regex.compile(r" (per cent|\p{L}+)")
# The items that follow can be counted: "two types of wave: transverse and longitudinal".
ENUMERATED_COUNT_PATTERN = regex.compile(
    r"(?: [^\s.:]+){1,5}(?::|, \S+ and |(?:, \S+(?: \S+)?){2,}, and )"
)
SMALL_COUNT_PATTERN = regex.compile(r"\d|\p{L}+")
# A chapter and verse, a time of day or an operand.
REFERENCE_PATTERN = regex.compile(r"\d+:\d\d\b|(?<=[+−×÷*] )|\S+ [+−×÷*] ")


def find_number_candidates(text: str) -> Iterator[Candidate]:
    dates = [
        Candidate(*date.span(), CandidateKind.NUMBER, DATE_SCORE)
        for date in DATE_PATTERN.finditer(text)
    ]
    yield from dates
    for match in QUANTITY_PATTERN.finditer(text):
        end = _skip_unit_words(text, match.end())
        has_unit = bool(match["symbol"]) or end > match.end() or match[0][0] in "£$€"
        is_date_part = any(date.overlaps(*match.span()) for date in dates)
        is_measurement = has_unit and match["symbol"] != "x"
        if is_measurement or not (is_date_part or _is_identifier(text, match)):
            score = _rate_quantity(text, match, has_unit=has_unit)
            yield Candidate(match.start(), end, CandidateKind.NUMBER, score)


def _skip_unit_words(text: str, end: int) -> int:
    while (word := NEXT_WORD_PATTERN.match(text, end)) and (
        normalize_term(word[1]) in load_word_list("units")
    ):
        end = word.end()
    return end


def _is_identifier(text: str, match: regex.Match[str]) -> bool:
    """Detect a number that counts nothing: "Act 3", "type 2", "Exodus 20:13"."""
    preceding_words = text[: match.start()].split()
    previous_word = preceding_words[-1] if preceding_words else ""
    follows_name = len(preceding_words) > 1 and previous_word.istitle() and previous_word.isalpha()
    is_reference = REFERENCE_PATTERN.match(text, match.start()) is not None
    return follows_name or is_reference or previous_word in SCOPE_NOUNS


def _rate_quantity(text: str, match: regex.Match[str], *, has_unit: bool) -> float:
    number = match["number"].lower()
    if number == "one" or (number == "1" and not has_unit):
        return SMALL_COUNT_SCORE if text.endswith("only ", 0, match.start()) else 0
    if has_unit:
        return QUANTITY_SCORE
    if not SMALL_COUNT_PATTERN.fullmatch(number):
        return COUNT_SCORE
    if match.start() == 0 or text.endswith(
        ("the ", "The ", "these ", "between "), 0, match.start()
    ):
        return INCIDENTAL_COUNT_SCORE
    if ENUMERATED_COUNT_PATTERN.match(text, match.end()):
        return BARE_NUMBER_SCORE
    next_word = NEXT_WORD_PATTERN.match(text, match.end())
    is_count = next_word is not None and next_word[1] not in FUNCTION_WORDS
    return SMALL_COUNT_SCORE if is_count else BARE_NUMBER_SCORE
