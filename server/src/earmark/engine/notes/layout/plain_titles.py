"""Wording that a heading can have."""

from functools import lru_cache

import regex

from earmark.engine.notes.english.lexicon import LINE_CACHE_SIZE, count_words
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import InferredLevel

MAX_HEADING_WORD_COUNT = 8
MAX_HEADING_COMMA_COUNT = 3
MAX_ANALYZED_LENGTH = 200
ASPECTS = WordList("aspects", "classifying_aspects", "descriptive_aspects", "stances")
ASPECT_MODIFIERS = WordList("aspect_modifiers")
STANCES = WordList("stances")
VERDICTS = WordList("true_labels", "false_labels")

NON_TITLE_PATTERN = regex.compile(r'[=→⇌≈∝"“<>?↑↓\ufffd]|[.,;]$')
WORD_PATTERN = regex.compile(r"[\p{L}\d]{2}")
DEPENDENT_START_PATTERN = regex.compile(
    r"(?:[Ee]\.?g\.?|[Ss]o|[Bb]ut|bc|[Bb]ecause|[Ii]ts?|[Tt]hey"
    r"|(?i:(?:is|are|does|did|ca|wo)n'?t)) "
)
LABEL_PATTERN = regex.compile(r"(.{1,40}?)(?::| [-–—=]) ")
# A stage of a plot, or an assessment objective.
ASPECT_PATTERN = regex.compile(
    r"(?i)(?:(?:at|in|by) (?:the )?)?(?:start|beginning|middle|end) of (?:the )?"
    r"(?:play|book|novel|novella|story|poem)|ao[1-5]|eval"
)
BELIEF_HEADING_PATTERN = regex.compile(
    r"(?i)(?:what|things) (?:\w+ ){1,3}(?:believed?|thought|think|claimed|blamed)\b.*"
    r"|(?:\w+ )?(?:beliefs|superstitions|myths|ideas) (?:about|abt|on) .*"
)
SEPARATOR_PATTERN = regex.compile(r": | [-–—] |, ")


def can_be_heading(text: str) -> bool:
    """Return whether the length and punctuation of `text` allow it, whatever its grammar."""
    if count_words(text) > MAX_HEADING_WORD_COUNT or NON_TITLE_PATTERN.search(text):
        return False
    if DEPENDENT_START_PATTERN.match(text) or text.count(",") > MAX_HEADING_COMMA_COUNT:
        return False
    return text not in VERDICTS and WORD_PATTERN.search(text) is not None


@lru_cache(maxsize=LINE_CACHE_SIZE)
def is_title_like(text: str) -> bool:
    if not can_be_heading(text):
        return False
    content_words = regex.findall(r"\b\p{L}{4,}", text)
    if len(content_words) > 1 and all(word[0].isupper() for word in content_words):
        return not regex.search(r"(?i)\b(?:is|are|was|were)\b", text)
    return count_words(text) <= 2 or analyze_phrase(text.rstrip(":")).shape is not Shape.CLAUSE


def is_aspect_name(text: str) -> bool:
    """Return whether `text` names a part of any topic: "Causes", "Primary effects", "For"."""
    return ASPECT_MODIFIERS.remove_occurrences(text) in ASPECTS or text.lower() in {
        "for",
        "against",
    }


def has_aspect_label(text: str) -> bool:
    """Detect "Advantages: cheap", which is about the heading above it."""
    label = LABEL_PATTERN.match(text)
    return label is not None and is_aspect_name(label[1])


def choose_heading_level(name: str) -> InferredLevel:
    if name in ASPECT_MODIFIERS:
        return InferredLevel.MODIFIER
    if is_aspect_name(name.partition(" (")[0]) or ASPECT_PATTERN.fullmatch(name):
        return InferredLevel.ASPECT
    if name.partition(":")[0] in STANCES:
        return InferredLevel.ASPECT
    if BELIEF_HEADING_PATTERN.fullmatch(name):
        return InferredLevel.ASPECT  # The next aspect ends it, even when it is the first line.
    return InferredLevel.TITLE if name.isupper() and len(name) > 5 else InferredLevel.TOPIC
