from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

from earmark.engine.notes.types import Passage, Span
from earmark.engine.speech.types import SpokenWord, Syllable


class SectionKind(StrEnum):
    VERSE = "verse"
    CHORUS = "chorus"
    BRIDGE = "bridge"


class LineRole(StrEnum):
    STATEMENT = "statement"
    HOOK = "hook"
    ECHO = "echo"
    QUESTION = "question"
    ANSWER = "answer"


@dataclass(frozen=True)
class LyricWord:
    """A displayed word. `spoken_words` is never empty."""

    text: str
    spoken_words: tuple[SpokenWord, ...]
    is_key_term: bool

    @cached_property
    def syllables(self) -> tuple[Syllable, ...]:
        return tuple(syllable for word in self.spoken_words for syllable in word.syllables)


@dataclass(frozen=True)
class LyricLine:
    """Consecutive STATEMENT lines with the same `fact_index` state that fact once, in full.

    `context_words` are the fact's label, left unsung because the previous fact has sung it.
    """

    words: tuple[LyricWord, ...]
    role: LineRole
    fact_index: int | None
    source_spans: tuple[Span, ...]
    context_words: tuple[LyricWord, ...] = ()

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def spoken_text(self) -> str:
        return " ".join(spoken.text for word in self.words for spoken in word.spoken_words)

    @cached_property
    def syllables(self) -> tuple[Syllable, ...]:
        return tuple(syllable for word in self.words for syllable in word.syllables)


@dataclass(frozen=True)
class LyricSection:
    kind: SectionKind
    lines: tuple[LyricLine, ...]


@dataclass(frozen=True)
class Lyrics:
    """`sections` are in sung order, with the chorus present once for each time it is sung."""

    sections: tuple[LyricSection, ...]
    covered_fact_count: int
    omitted_passages: tuple[Passage, ...]  # Facts that did not fit, and unreadable passages.
    is_sensitive: bool

    @property
    def fact_count(self) -> int:
        return self.covered_fact_count + len(self.omitted_passages)
