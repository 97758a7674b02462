"""The uses of → that do not mean "leads to": a direction, and a pause inside a sentence."""

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    get_verb_tags,
    is_common_word,
    is_only_verb,
    is_usually_verb,
)
from earmark.engine.notes.english.word_lists import WordList

AUXILIARIES = WordList("auxiliaries")
CONDITION_WORDS = WordList("condition_words")
OPPOSITE_ENDS = WordList("opposite_ends")
CONTINUING_WORDS = WordList("auxiliaries", "prepositions", "subordinators", "consequence_openers")
ARROW_BETWEEN_WORDS_PATTERN = regex.compile(r"(\bfrom (?:\S+ ){0,3})?\b(\w+) → (?=(\w+))")
PAUSE_ARROW_PATTERN = regex.compile(
    r"(?<=(?P<left>\b\w+)\W?) → "
    r"(?=(?:also |later |then )?(?P<word>\p{Ll}[\p{Ll}']+) (?P<next_word>\w+))"
)


def reword_arrows(text: str) -> str:
    if "→" not in text:
        return text
    text = ARROW_BETWEEN_WORDS_PATTERN.sub(_expand_direction_arrow, text)
    text = PAUSE_ARROW_PATTERN.sub(_replace_pause_arrow, text)
    opening, arrow, rest = text.partition(" → ")
    if arrow and DATE_PATTERN.fullmatch(opening) and not DATE_PATTERN.match(rest):
        return f"{opening} – {rest}"
    is_condition = (
        arrow and CONDITION_WORDS.starts_text(opening) and not regex.search(r"[,+:]|\b\w$", opening)
    )
    return f"{opening}, {rest}" if is_condition and "," not in rest else text


def _expand_direction_arrow(match: regex.Match[str]) -> str:
    following_words = match.string[match.end() :].split()[:2]
    starts_clause = any(word in AUXILIARIES or is_only_verb(word) for word in following_words)
    is_direction = (match[1] and not starts_clause) or (
        match[2] in OPPOSITE_ENDS and match[3] in OPPOSITE_ENDS
    )
    return match[0].replace("→", "to") if is_direction and " to " not in match[0] else match[0]


def _replace_pause_arrow(match: regex.Match[str]) -> str:
    """Replace both arrows of "Japan → invaded China → in 1937", but not "fog → reduced light"."""
    word, verb_tags = match["word"], get_verb_tags(match["word"])
    is_present_verb = "VBZ" in verb_tags and (is_only_verb(word) or is_usually_verb(word))
    is_adjective = match["next_word"] not in FUNCTION_WORDS and all(
        map(is_common_word, match.group("left", "next_word"))
    )
    is_past_verb = "VB" not in verb_tags and bool(verb_tags & {"VBD", "VBN"}) and not is_adjective
    return " – " if word in CONTINUING_WORDS or is_present_verb or is_past_verb else match[0]
