"""Turns display text into the words that a teacher would say."""

import re
from typing import NamedTuple

from num2words import num2words

SYMBOLS = {"=": "equals", "+": "plus", "%": "per cent", "&": "and", "²": "squared", "π": "pi"}


class Reading(NamedTuple):
    start: int
    end: int
    spoken_text: str


def read_text(text: str) -> list[Reading]:
    readings = []
    for match in re.finditer(r"[A-Za-zÀ-ÖØ-öø-ž]+(?:['’][a-z]+)*|[0-9]{1,9}|[=+%&²π]", text):
        token = match[0]
        spoken_text = num2words(token) if token.isdecimal() else SYMBOLS.get(token, token)
        readings.append(Reading(*match.span(), "a" if token == "A" else spoken_text))
    return readings


def normalize_text(text: str) -> str:
    return " ".join(reading.spoken_text for reading in read_text(text))
