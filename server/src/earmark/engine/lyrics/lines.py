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
    words = build_words(transcribe_text(text), [key_term_span] if key_term_span else [])
    return LyricLine(words, role, fact_index, source_spans)


def build_words(
    tokens: Sequence[SpokenToken], key_term_spans: Sequence[Span]
) -> tuple[LyricWord, ...]:
    return tuple(
        LyricWord(
            token.text,
            token.spoken_words,
            is_key_term=any(
                token.start < end and start < token.end for start, end in key_term_spans
            ),
        )
        for token in tokens
    )
