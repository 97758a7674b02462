"""The line of the chorus that names the topic."""

import re
from collections.abc import Sequence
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
    subtopic_line: LyricLine | None = None  # Lists the parts of the topic.


def build_hook(topic: Phrase, subtopics: Phrase, notes: str, style: LyricStyle) -> Hook:
    """`subtopics` is a list such as "alpha, beta, gamma". Either phrase may be empty."""
    if not topic:
        return Hook((), _build_hook_line(create_phrase(FALLBACK_HOOK), ()))
    phrase = topic
    if not style.is_restrained:
        phrase = double_short_phrase(topic, style.metres[SectionKind.CHORUS])
        if count_syllables(topic) == 1 and not topic[0].core.isupper():
            phrase = join_phrases(phrase, ",", topic)  # Two syllables are too few for a tune.
    line = _build_hook_line(phrase, _find_spans(topic, notes))
    topic_stems, subtopic_stems = (
        {token.stem for token in item if token.key != "and"} for item in (topic, subtopics)
    )
    if subtopic_stems <= topic_stems or topic_stems <= subtopic_stems:
        return Hook(topic, line)
    return Hook(topic, line, _build_hook_line(subtopics, _find_spans(subtopics, notes)))


def _build_hook_line(phrase: Phrase, source_spans: tuple[Span, ...]) -> LyricLine:
    words = tuple(token.word for token in capitalize_phrase(phrase))
    return LyricLine(words, LineRole.HOOK, None, source_spans)


def _find_spans(phrase: Phrase, notes: str) -> tuple[Span, ...]:
    """Find `phrase` whole, or else word by word. One that only the title has gets no spans."""
    words = ["(?:and|&)" if token.key == "and" else re.escape(token.core) for token in phrase]
    if match := _search_words(words, notes):
        return (match.span(),)
    matches = [_search_words([re.escape(t.core)], notes) for t in phrase if t.key != "and"]
    return tuple(sorted(match.span() for match in matches if match)) if all(matches) else ()


def _search_words(patterns: Sequence[str], notes: str) -> re.Match[str] | None:
    return re.search(r"(?<!\w)" + r"\W{1,8}".join(patterns), notes, re.IGNORECASE)
