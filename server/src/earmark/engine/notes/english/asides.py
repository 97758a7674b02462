"""Text that students write to themselves, as opposed to about the subject."""

import regex

from earmark.engine.notes.english.word_lists import WordList

REMINDER_OPENERS = WordList("reminder_openers")
SCHOOL_WORDS = WordList("school_words")
REMOVABLE_OPENERS = WordList("removable_openers")

QUOTED_PATTERN = regex.compile(r"“[^“”]*”")
# The lookbehind excludes the numeral in "Charles I".
FIRST_PERSON = (
    r"(?<!\p{Lu}\p{Ll}+ (?<!^(?:What|But|So|And|Now|Here) ))\b[Ii](?:'m|'ll|'ve|'d|m| (?:am|think"
    r"|believe|need|aim|found|don't|do|will|have|must|should|keep|can't|can|always|never|hate|love|forgot"
    r"|got|want|guess|hope|mean|missed|still|really))\b"
)
DEADLINE = (
    r"(?i:\b(?:test|exam|quiz|mock|due|essay)\b.{0,20}"
    r"\b(?:(?:mon|tues|wednes|thurs|fri)day|mon|tues|weds?|thurs|fri|tomorrow|tmrw?)\b)"
)
APPOINTMENT = (
    r"(?i:\b(?:tmrw|\d+ marker|(?:sir|miss) (?:says|said)|in the mock|mock is)\b|^insert .* here$"
    r"|\b(?:tues|weds|thurs|fri|(?:to|on|by) (?:sat|mon))(?: p\d| \d+[ap]m)?$)"
)
PAGE_REFERENCE = (
    r"(?i:^(?:\w+ ){0,3}(?:pages?|pp?g?)\.? ?\d+(?: ?[-–] ?\d+)?$|\bon (?:page|pg?\.?) ?\d)"
)
SYLLABUS_POINT = (
    r"(?i:^(?:we|you) (?:\w+ |don't )?(?:need|have) to"
    r" (?:be able to|know (?:how|about|this|all)\b))"
)
PERSONAL_PATTERN = regex.compile(
    f"{FIRST_PERSON}|{DEADLINE}|{APPOINTMENT}|{PAGE_REFERENCE}|{SYLLABUS_POINT}"
)
SIDE_NOTE_PATTERN = regex.compile(
    r"(?| ?\(([^()]{1,120})\)|(?: [-–—←]| <-+) ([^,()–—-]{1,80})$|, ((?:\w+ ){0,3}\w+)$)"
)


def is_aside(text: str) -> bool:
    unquoted_text = QUOTED_PATTERN.sub("“”", text)
    return (
        REMINDER_OPENERS.starts_text(unquoted_text)
        or SCHOOL_WORDS.occurs_in(unquoted_text)
        or PERSONAL_PATTERN.search(unquoted_text) is not None
    )


def remove_side_notes(text: str) -> str:
    """Remove an aside in brackets or at the end of `text`: "(see page 4)", "- learn this"."""
    return SIDE_NOTE_PATTERN.sub(lambda match: "" if is_aside(match[1]) else match[0], text)


def remove_opener(text: str) -> str:
    """Remove a discourse marker that adds nothing to the fact: "However,", "Note that"."""
    opener = REMOVABLE_OPENERS.pattern.match(text)
    if not opener:
        return text
    needs_separator = opener[0].lower() not in {
        "however",
        "also",
        "basically",
        "so basically",
        "recall also",
        "nb",
        "n.b.",
    }
    separator = regex.match(
        r",? that |[,:!] | [-–] " + ("" if needs_separator else "| "), text[opener.end() :]
    )
    return text[opener.end() + separator.end() :] if separator else text
