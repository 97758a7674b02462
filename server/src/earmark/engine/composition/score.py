"""The lead sheet that the vocals and the arrangement are both rendered from.

Positions are quarter-note beats from the start of the song, before swing.
"""

from dataclasses import dataclass
from enum import StrEnum

from earmark.engine.lyrics.types import LyricLine, SectionKind
from earmark.engine.options import Genre

BEATS_PER_BAR = 4


class FormPart(StrEnum):
    INTRO = "intro"
    VERSE = "verse"
    CHORUS = "chorus"
    BRIDGE = "bridge"
    OUTRO = "outro"


class Voice(StrEnum):
    LOWER = "lower"
    HIGHER = "higher"


@dataclass(frozen=True)
class Note:
    start_beat: float
    duration_beats: float
    pitch: int  # MIDI note number; in a rapped line, the median of the spoken intonation.

    @property
    def end_beat(self) -> float:
        return self.start_beat + self.duration_beats


@dataclass(frozen=True)
class Chord:
    start_beat: float
    duration_beats: float
    pitch_classes: tuple[int, ...]  # Root, third, fifth, then any extensions.


@dataclass(frozen=True)
class ScoreSection:
    part: FormPart
    start_beat: int
    bar_count: int
    scale: tuple[int, ...]  # Seven pitch classes, tonic first.
    chords: tuple[Chord, ...]
    instrumental_melody: tuple[Note, ...]  # The hook, in the intro and the outro.


@dataclass(frozen=True)
class VocalLine:
    """`notes` has one entry for each of `line.syllables`, starting at its vowel."""

    line: LyricLine
    section: SectionKind
    section_index: int  # Index into `Lyrics.sections`.
    notes: tuple[Note, ...]
    voice: Voice
    is_rapped: bool
    is_hard_tuned: bool = False
    is_stacked: bool = False  # The doubles and the harmony are close to the lead in level.
    first_doubled_word_index: int | None = None  # Doubles run from this word to the line's end.
    harmony_pitches: tuple[int, ...] = ()  # Empty, or one MIDI note number for each of `notes`.


@dataclass(frozen=True)
class Score:
    genre: Genre
    seed: int
    tempo_bpm: float
    swing_ratio: float  # Share of an eighth note taken by its first sixteenth; 0.5 is straight.
    is_restrained: bool
    sections: tuple[ScoreSection, ...]
    vocal_lines: tuple[VocalLine, ...]

    def convert_beat_to_seconds(self, beat: float) -> float:
        eighth_index, fraction = divmod(beat * 2, 1)
        delay = (2 * self.swing_ratio - 1) * min(fraction, 1 - fraction)
        return (eighth_index + fraction + delay) * 30 / self.tempo_bpm

    @property
    def duration_seconds(self) -> float:
        """The length of the audio: the last chord decays within the outro."""
        bar_count = sum(section.bar_count for section in self.sections)
        return self.convert_beat_to_seconds(bar_count * BEATS_PER_BAR)
