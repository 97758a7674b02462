"""Keeps swear words and slurs out of lyrics without changing what a fact states."""

import re

from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.tagger import tag_words
from earmark.engine.screening.profanity import find_strong_language

INTENSIFIED_TAGS = frozenset({"JJ", "JJR", "JJS", "RB", "CD", "VB", "VBD", "VBN", "VBP", "VBZ"})
NOUN_MODIFIER_CONTEXT_TAGS = frozenset({"DT", "JJ", "PRP$", "CD"})


def remove_strong_language(text: str) -> str | None:
    """Delete the swear words that only add emphasis. Return None when any other remains."""
    for start, end in reversed(find_strong_language(text)):
        before, word, after = text[:start], text[start:end].lower(), text[end:]
        is_quoted = before.count("“") > before.count("”") or before.count('"') % 2 == 1
        if is_quoted:
            return None
        if word in WORD_CLASSES["expletives"]:
            text = before.rstrip(", ") + after if before else after.lstrip(",! ")
        elif word in ("fuck", "shit") and _ends_with_comparison(before):
            text = before.removesuffix(" as ") + after
        elif word in WORD_CLASSES["intensifiers"] and _is_intensifier(before, after):
            text = _join_with_article(before, after.lstrip("'’ "))
        else:
            return None
    return text


def _ends_with_comparison(before: str) -> bool:
    """Whether `before` ends like "reactive as", and not like "described as"."""
    words = before.split()
    return before.endswith(" as ") and len(words) > 1 and tag_words(words[:-1])[-1] in ("JJ", "RB")


def _is_intensifier(before: str, after: str) -> bool:
    """The same words are verbs when an object follows them."""
    if not re.match(r"['’]? \w", after):
        return False
    previous_words = before.split()
    tags = tag_words(previous_words + after.split())
    next_tag = tags[len(previous_words)]
    if not next_tag.startswith("NN"):
        return next_tag in INTENSIFIED_TAGS
    if not previous_words:
        return True
    previous_tag = tags[len(previous_words) - 1]
    is_after_main_verb = previous_tag in ("VBZ", "VBP") and (
        previous_words[-1] not in WORD_CLASSES["copulas"]
    )
    return (
        previous_tag in NOUN_MODIFIER_CONTEXT_TAGS
        or previous_words[-1] in ("of", "in", "to")
        or is_after_main_verb
    )


def _join_with_article(before: str, after: str) -> str:
    if re.match(r"[aeio]|u(?!ni|s)", after):
        before = re.sub(r"\b([Aa]) $", r"\1n ", before)
    return before + after
