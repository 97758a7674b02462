"""Aligns displayed words with their spoken words and syllables."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from earmark.engine.speech.heteronyms import pronounce_heteronyms
from earmark.engine.speech.normalization import read_text
from earmark.engine.speech.pronunciation import Pronunciations, pronounce_words
from earmark.engine.speech.types import SpokenToken, SpokenWord

SPOKEN_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’][^\W\d_]+)*")


@dataclass
class _Alignment:
    start: int
    end: int
    words: list[str]


def transcribe_text(text: str) -> tuple[SpokenToken, ...]:
    """Split `text` at spaces into tokens that each have at least one spoken word."""
    return transcribe_texts([text])[0]


def transcribe_texts(texts: Sequence[str]) -> list[tuple[SpokenToken, ...]]:
    """Transcribe several texts with one pronunciation lookup."""
    alignments_by_text = [_align_words(text) for text in texts]
    pronunciations = pronounce_words(
        word
        for alignments in alignments_by_text
        for alignment in alignments
        for word in alignment.words
    )
    return [
        _build_tokens(text, alignments, pronunciations)
        for text, alignments in zip(texts, alignments_by_text, strict=True)
    ]


def _align_words(text: str) -> list[_Alignment]:
    """Punctuation that stands alone between two tokens joins the first."""
    alignments: list[_Alignment] = []
    for reading in read_text(text):
        words = SPOKEN_WORD_PATTERN.findall(reading.spoken_text)
        if not words:
            continue
        if not alignments:
            alignments.append(_Alignment(len(text) - len(text.lstrip()), reading.end, words))
            continue
        previous = alignments[-1]
        if last_space := re.search(r"\s+(?=\S*\Z)", text[previous.end : reading.start]):
            alignments.append(_Alignment(previous.end + last_space.end(), reading.end, words))
            previous.end += last_space.start()
        else:
            previous.end = reading.end
            previous.words += words
    if alignments:
        alignments[-1].end = len(text.rstrip())
    return alignments


def _build_tokens(
    text: str, alignments: list[_Alignment], pronunciations: Pronunciations
) -> tuple[SpokenToken, ...]:
    words = [word for alignment in alignments for word in alignment.words]
    heteronyms = pronounce_heteronyms(words)
    spoken_words = (
        SpokenWord(word, heteronyms.get(index) or pronunciations[word])
        for index, word in enumerate(words)
    )
    return tuple(
        SpokenToken(
            text=text[alignment.start : alignment.end],
            start=alignment.start,
            end=alignment.end,
            spoken_words=tuple(islice(spoken_words, len(alignment.words))),
        )
        for alignment in alignments
    )
