"""Numbers in British English words."""

import re

from num2words import num2words

NUMBER = r"(?:[0-9]{1,3}(?:,[0-9]{3})+(?![0-9])|[0-9]{1,3}(?: 000)+(?![0-9])|[0-9]+)(?:\.[0-9]+)?"
MAX_CARDINAL_DIGIT_COUNT = 15
DENOMINATOR_NAMES = {2: ("half", "halves"), 4: ("quarter", "quarters")}


def spell_number(number: str) -> str:
    """`number` matches NUMBER. Codes such as "007" are read digit by digit."""
    whole, _, decimals = re.sub("[, ]", "", number).partition(".")
    is_code = len(whole) > MAX_CARDINAL_DIGIT_COUNT or (len(whole) > 1 and whole[0] == "0")
    words = spell_digits(whole) if is_code else _convert_integer(int(whole), "cardinal")
    return f"{words} point {spell_digits(decimals)}" if decimals else words


def spell_digits(digits: str) -> str:
    return " ".join(_convert_integer(int(digit), "cardinal") for digit in digits)


def spell_ordinal(value: int) -> str:
    return _convert_integer(value, "ordinal")


def spell_year(value: int) -> str:
    return _convert_integer(value, "year")


def spell_fraction(numerator: int, denominator: int) -> str:
    ordinal = spell_ordinal(denominator).removeprefix("one ")
    singular, plural = DENOMINATOR_NAMES.get(denominator, (ordinal, f"{ordinal}s"))
    return f"{spell_number(str(numerator))} {singular if numerator == 1 else plural}"


def spell_characters(text: str) -> str:
    """Name each letter and read each run of digits. "A" is the letter, as "a" is the article."""
    return " ".join(
        spell_number(part) if part.isdigit() else part.replace("a", "A")
        for part in re.findall("[0-9]+|[A-Za-z]", text)
    )


def _convert_integer(value: int, form: str) -> str:
    return " ".join(re.findall("[a-z]+", num2words(value, to=form)))
