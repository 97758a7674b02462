"""Words for ↑ and ↓, which students use as adjectives and as verbs."""

import regex

from earmark.engine.notes.english.lexicon import FUNCTION_WORDS, is_plural_noun
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK

ADJECTIVES = {"↑": "higher", "↓": "lower"}
PARTICLES = {"↑": "up", "↓": "down"}
TRANSITIVE_VERBS = {"↑": "increase", "↓": "decrease"}
ARROW_PATTERN = regex.compile(r"(?<=(?P<before>[\w']{0,30})) ?(?P<arrow>[↑↓])+ ?(?=(?P<after>\w*))")
NEXT_TREND_PATTERN = regex.compile(r"[\w ]{1,40}[↑↓](?! ?\w)|\w+(?: \w+)? ?[↑↓]")


def expand_trend_arrows(text: str) -> str:
    return ARROW_PATTERN.sub(_expand_arrow, text) if "↑" in text or "↓" in text else text


def _expand_arrow(match: regex.Match[str]) -> str:
    if "↑" in match[0] and "↓" in match[0]:
        return UNREADABLE_MARK  # A pair of electrons, or a change in either direction.
    before, arrow, after = match["before"], match["arrow"], match["after"]
    has_subject = before and before not in FUNCTION_WORDS and before not in {"causes", "means"}
    has_object = after[:1].isalpha() and after not in FUNCTION_WORDS
    if not has_subject:
        return f" {ADJECTIVES[arrow] if has_object else TRANSITIVE_VERBS[arrow]} "
    is_plural = is_plural_noun(before)
    if has_object and not NEXT_TREND_PATTERN.match(match.string, match.end()):
        return f" {TRANSITIVE_VERBS[arrow]}{'' if is_plural else 's'} "
    return f" {'go' if is_plural else 'goes'} {PARTICLES[arrow]}{',' if has_object else ''} "
