"""The files and timings that composing a song produces."""

from dataclasses import dataclass
from enum import StrEnum

from earmark.engine.lyrics.types import LyricLine, SectionKind

SAMPLE_RATE_HZ = 44_100
MIX_FILE_NAME = "mix.mp3"
SCORE_FILE_NAME = "score.mid"


class StemKind(StrEnum):
    VOCALS = "vocals"
    DRUMS = "drums"
    BASS = "bass"
    MUSIC = "music"

    @property
    def file_name(self) -> str:
        return f"{self.value}.flac"


BACKING_STEMS = (StemKind.MUSIC, StemKind.DRUMS, StemKind.BASS)


@dataclass(frozen=True)
class TimedWord:
    text: str
    start_ms: int
    end_ms: int
    is_key_term: bool


@dataclass(frozen=True)
class TimedLine:
    """`words` has one entry for each of `line.words`."""

    line: LyricLine
    section: SectionKind
    section_index: int
    start_ms: int
    end_ms: int
    words: tuple[TimedWord, ...]


@dataclass(frozen=True)
class ComposedSong:
    duration_ms: int
    lines: tuple[TimedLine, ...]
