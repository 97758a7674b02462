"""Builds lyric lines from display text."""

from collections.abc import Sequence

from earmark.engine.lyrics.types import LineRole, LyricLine, LyricWord
from earmark.engine.notes.types import Span
from earmark.engine.speech.transcription import transcribe_text
from earmark.engine.speech.types import SpokenToken


def build_line(
    text: str,
    role: LineRole = LineRole.STATEMENT,
    *,
    key_term_span: Span | None = None,
    fact_index: int | None = None,
    source_spans: tuple[Span, ...] = (),
) -> LyricLine:
    """`key_term_span` is an offset range into `text`."""
    words = build_words(transcribe_text(text), key_term_span)
    return LyricLine(words, role, fact_index, source_spans)


def build_words(tokens: Sequence[SpokenToken], key_term_span: Span | None) -> tuple[LyricWord, ...]:
    start, end = key_term_span or (0, 0)
    return tuple(
        LyricWord(token.text, token.spoken_words, token.start < end and start < token.end)
        for token in tokens
    )
