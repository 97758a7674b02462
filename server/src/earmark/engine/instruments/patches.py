"""The schema of patches/*.toml: each instrument's sound source and insert effects."""

from functools import cache
from pathlib import Path

import msgspec
from msgspec import Struct

from earmark.engine.dsp.filters import Equalizer


class Source(Struct, frozen=True, forbid_unknown_fields=True):
    pass


class SampledSource(Source, frozen=True, tag="sampled"):
    """The SoundFont's preset for the patch's `program`."""

    bank: int = 0
    muted_program: int | None = None


class SubtractiveSource(Source, frozen=True, tag="subtractive"):
    """Detuned oscillators through a low-pass filter that closes during the note."""

    even_harmonic_gain: float = 1  # 1 is a sawtooth and 0 is a square wave.
    voice_count: int = 1
    detune_cents: float = 0
    open_cutoff_hz: float = 8000
    closed_cutoff_hz: float = 2000
    filter_decay_seconds: float = 0.2


class FmSource(Source, frozen=True, tag="fm"):
    """One sine wave that modulates another: bells and electric pianos."""

    frequency_ratio: float
    modulation_index: float
    modulation_decay_seconds: float
    detune_cents: float = 4


class SubBassSource(Source, frozen=True, tag="sub_bass"):
    """An 808: a saturated sine wave that starts sharp and can slide."""

    drive: float
    slide_seconds: float = 0.09


class KitPiece(Struct, frozen=True, array_like=True):
    sound_name: str
    level_db: float
    pan: float = 0


class KitSource(Source, frozen=True, tag="kit"):
    pieces: dict[str, KitPiece]  # By drum name.
    base_kit: str | None = None  # The patch that supplies the pieces not named here.


class Echo(Struct, frozen=True, array_like=True):
    delay_beats: float
    level_db: float


class Patch(Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    program: int  # General MIDI program, counted from 0.
    source: SampledSource | SubtractiveSource | FmSource | SubBassSource | KitSource = (
        SampledSource()
    )
    latency_seconds: float = 0  # A slow attack is played this early, so that it lands on the beat.
    attack_seconds: float = 0.001
    decay_seconds: float | None = None  # Time constant; None leaves the source's own decay.
    release_seconds: float = 0.08
    damping_seconds: float = 0  # A note ends this early, as a pick stops a string before a stroke.
    vibrato_cents: float = 0
    is_mono: bool = False
    amplifier_gain_db: float | None = None
    saturation: float = 0
    equalizer: Equalizer | None = None
    chorus_depth: float = 0
    echo: Echo | None = None


@cache
def load_patches() -> dict[str, Patch]:
    return {
        name: patch
        for path in sorted(Path(__file__).with_suffix("").glob("*.toml"))
        for name, patch in msgspec.toml.decode(path.read_bytes(), type=dict[str, Patch]).items()
    }
