from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from earmark.engine.arrangement.styles import Part, Scene


class Slide(NamedTuple):
    offset_beats: float  # From the start of the note.
    semitones: int  # From the note's own pitch.


class NoteEvent(NamedTuple):
    """A note, or a General MIDI drum key, positioned from the start of its region."""

    start_beat: float
    duration_beats: float
    pitch: int
    velocity: float  # From 0 to 1.
    delay_seconds: float = 0  # Strum spread and timing jitter; can be negative.
    is_muted: bool = False
    slides: tuple[Slide, ...] = ()

    @property
    def end_beat(self) -> float:
        return self.start_beat + self.duration_beats


class Automation(Enum):
    NONE = auto()
    MUFFLED = auto()  # Low-pass filtered.
    OPENING = auto()  # From muffled to unfiltered.
    FADING = auto()


@dataclass(frozen=True)
class Phrase:
    """What a track plays in a few bars. Equal phrases are rendered once."""

    notes: tuple[NoteEvent, ...]
    automation: Automation = Automation.NONE
    sidechain_db: float = 0


@dataclass(frozen=True)
class Region:
    start_beat: float
    scene: Scene
    gain_db: float
    phrase: Phrase


@dataclass(frozen=True)
class Track:
    part: Part
    patch_name: str
    regions: tuple[Region, ...]
    is_second_take: bool = False

    @property
    def name(self) -> str:
        return f"{self.part.name} (double)" if self.is_second_take else self.part.name

    @property
    def pan(self) -> float:
        return -self.part.pan if self.is_second_take else self.part.pan

    def list_notes(self) -> list[NoteEvent]:
        """Return every note, positioned from the start of the song."""
        return [
            note._replace(start_beat=region.start_beat + note.start_beat)
            for region in self.regions
            for note in region.phrase.notes
        ]
