"""Labels that place a statement in time or in a sequence."""

import regex

from earmark.engine.notes.english.word_lists import WordList

SCOPE_NOUNS = WordList("scope_nouns")
DAY = r"\d{1,2}(?:st|nd|rd|th)?"
MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\p{L}*\.?"
YEAR = r"(?:[12]\d{3}s?(?: ?[-–] ?\d{1,4})?|\d{1,4} ?(?:BCE?|AD|CE))"
DATE_PATTERN = regex.compile(rf"(?i)(?:c\. ?)?(?:(?:{DAY} )?{MONTH} (?:{DAY},? )?)?{YEAR}")


def is_numbered_part(name: str) -> bool:
    """Return whether `name` is a date or a label such as "Stage 2" or "Act III"."""
    first_word, _, rest = name.partition(" ")
    is_numbered = first_word in SCOPE_NOUNS and regex.match(
        r"(?:\d+|[IVX]+)(?:$|,? (?i:scene) | \()", rest
    )
    return bool(is_numbered or DATE_PATTERN.fullmatch(name))
