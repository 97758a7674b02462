"""The line of the chorus that names the topic."""

import re
from dataclasses import dataclass

from earmark.engine.lyrics.echoes import double_short_phrase
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.tokens import (
    Phrase,
    capitalize_phrase,
    count_syllables,
    create_phrase,
    join_phrases,
)
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind
from earmark.engine.notes.types import Span

FALLBACK_HOOK = "Here is what to know"


@dataclass(frozen=True)
class Hook:
    topic: Phrase
    line: LyricLine


def build_hook(topic: Phrase, notes: str, style: LyricStyle) -> Hook:
    if not topic:
        return Hook((), _build_hook_line(create_phrase(FALLBACK_HOOK), ()))
    phrase = topic
    if not style.is_restrained:
        phrase = double_short_phrase(topic, style.metres[SectionKind.CHORUS])
        if count_syllables(topic) == 1 and not topic[0].core.isupper():
            phrase = join_phrases(phrase, ",", topic)  # Two syllables are too few for a tune.
    return Hook(topic, _build_hook_line(phrase, _find_topic_spans(topic, notes)))


def _build_hook_line(phrase: Phrase, source_spans: tuple[Span, ...]) -> LyricLine:
    words = tuple(token.word for token in capitalize_phrase(phrase))
    return LyricLine(words, LineRole.HOOK, None, source_spans)


def _find_topic_spans(topic: Phrase, notes: str) -> tuple[Span, ...]:
    """A topic that only the title names has no source."""
    words = ("(?:and|&)" if token.key == "and" else re.escape(token.core) for token in topic)
    match = re.search(r"(?<!\w)" + r"\W{1,8}".join(words), notes, re.IGNORECASE)
    return (match.span(),) if match else ()
