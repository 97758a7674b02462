"""The schema of styles/<genre>.toml, which holds one genre's arrangement and mix settings."""

from enum import StrEnum
from functools import cache
from pathlib import Path

import msgspec
from msgspec import Struct

from earmark.engine.dsp.reverb import Reverb
from earmark.engine.options import Genre
from earmark.engine.output import StemKind

STYLE_DIRECTORY = Path(__file__).with_name("styles")


class Scene(StrEnum):
    """A stage of the song's dynamics, for which each part names its patterns."""

    INTRO = "intro"
    VERSE = "verse"
    FULL_VERSE = "full_verse"
    BUILD = "build"
    CHORUS = "chorus"
    FINAL_CHORUS = "final_chorus"
    BRIDGE = "bridge"
    OUTRO = "outro"
    ENDING = "ending"


class Voicing(StrEnum):
    CLOSE = "close"
    SPREAD = "spread"
    ROOT = "root"
    POWER = "power"
    GUITAR = "guitar"


class MelodyRole(StrEnum):
    HOOK = "hook"  # The score's instrumental melody.
    ANSWER = "answer"  # A riff in each rest between vocal lines.
    DOUBLE = "double"  # The sung melody of the final chorus.


class Part(Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    name: str
    patches: tuple[str, ...]  # The seed chooses one.
    # Replaces `patches` for sensitive topics. An empty list omits the part.
    restrained_patches: tuple[str, ...] | None = None
    stem: StemKind = StemKind.MUSIC
    level_lu: float  # Loudness relative to the lead vocal of a verse.
    pan: float = 0
    reverb_db: float | None = None
    sidechain_db: float = 0  # Gain reduction on every beat.
    timing_jitter_ms: float = 0
    scene_gains_db: dict[Scene, float] = msgspec.field(default_factory=dict)
    is_double_tracked: bool = False  # Played twice, with the second take at the opposite `pan`.
    follows_groove: bool = False  # Takes the same pattern variant as the drums and the bass.


class ChordPart(Part, frozen=True, kw_only=True):
    voicing: Voicing
    lowest_pitch: int = 40  # Bottom of the octave that the voicing starts in.
    is_ringing: bool = False  # Notes sustain until they are struck again or the chord changes.
    strum_ms: float = 0  # Delay between the notes of a chord.
    muffled_scenes: tuple[Scene, ...] = ()
    patterns: dict[Scene, tuple[str, ...]]  # Alternatives for each scene; the seed chooses one.
    restrained_patterns: dict[Scene, tuple[str, ...]] | None = None


class MelodyPart(Part, frozen=True, kw_only=True):
    roles: tuple[MelodyRole, ...]
    center_pitch: int
    riffs: tuple[str, ...] = ()


DrumPattern = dict[str, str]  # One pattern for each drum name.


class DrumPart(Part, frozen=True, kw_only=True):
    name: str = "Drums"
    stem: StemKind = StemKind.DRUMS
    patterns: dict[Scene, tuple[DrumPattern, ...]]
    restrained_patterns: dict[Scene, tuple[DrumPattern, ...]]
    fills: tuple[DrumPattern, ...]  # Each replaces the last beats of a section.
    crash_interval_bars: int = 8


AnyPart = DrumPart | ChordPart | MelodyPart


class VocalEffects(Struct, frozen=True, forbid_unknown_fields=True):
    reverb: Reverb
    reverb_db: float
    echo_beats: float
    echo_db: float


class Style(Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    reverb: Reverb
    vocal_effects: VocalEffects
    drop_beats: float = 0  # The pitched parts rest for this long before a chorus.
    drums: DrumPart
    chord_parts: tuple[ChordPart, ...]
    melody_parts: tuple[MelodyPart, ...]

    @property
    def parts(self) -> tuple[AnyPart, ...]:
        return (self.drums, *self.chord_parts, *self.melody_parts)


@cache
def load_style(genre: Genre) -> Style:
    return msgspec.toml.decode((STYLE_DIRECTORY / f"{genre}.toml").read_bytes(), type=Style)
