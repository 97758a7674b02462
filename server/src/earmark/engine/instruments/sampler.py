"""Plays single notes from a General MIDI SoundFont."""

import os
from pathlib import Path
from typing import NamedTuple

import fluidsynth
import numpy as np

from earmark.engine.dsp.signals import Audio, mix_to_mono
from earmark.engine.output import SAMPLE_RATE_HZ

DEFAULT_SOUNDFONT_PATH = "/usr/share/sounds/sf2/FluidR3_GM.sf2"
PERCUSSION_BANK = 128
MAX_MIDI_VELOCITY = 127
PITCH_BEND_UNITS_PER_CENT = 8192 / 200
FLUIDSYNTH_BLOCK_SIZE = 64
CHANNEL_COUNT = 32
ANALYSIS_SAMPLE_COUNT = 16_384
ONSET_PEAK_RATIO = 0.25


class Preset(NamedTuple):
    bank: int
    program: int


def find_soundfont() -> Path:
    path = Path(os.environ.get("SOUNDFONT_PATH") or DEFAULT_SOUNDFONT_PATH).expanduser()
    if not path.is_file():
        raise FileNotFoundError(f"SOUNDFONT_PATH must be the path of FluidR3_GM.sf2, got {path}")
    return path


class Sampler:
    def __init__(self, soundfont_path: Path) -> None:
        settings = {
            "synth.dynamic-sample-loading": 1,  # Loads a few megabytes of the 148.
            "synth.lock-memory": 0,
            "synth.reverb.active": 0,
            "synth.chorus.active": 0,
        }
        self._synth = fluidsynth.Synth(1.0, SAMPLE_RATE_HZ, CHANNEL_COUNT, **settings)
        self._soundfont_id = self._synth.sfload(str(soundfont_path))
        self._channels: dict[Preset, int] = {}

    def close(self) -> None:
        self._synth.delete()

    def render_note(
        self, preset: Preset, pitch: float, velocity: float, sample_count: int, key_offset: int = 0
    ) -> Audio:
        """Return a held stereo note. `velocity` sets only its timbre.

        `key_offset` plays a neighbouring key's sample, retuned to `pitch`.
        """
        channel = self._select_preset(preset)
        key = round(pitch) + key_offset
        self._synth.pitch_bend(channel, round((pitch - key) * 100 * PITCH_BEND_UNITS_PER_CENT))
        self._synth.noteon(channel, key, round(velocity * MAX_MIDI_VELOCITY))
        length = max(sample_count, ANALYSIS_SAMPLE_COUNT)
        # A partly consumed block would leak into the start of the next note.
        samples = self._synth.get_samples(length + -length % FLUIDSYNTH_BLOCK_SIZE)
        self._synth.all_sounds_off(channel)
        # Voices stop in the next block. A note on the same key before then would revive them.
        self._synth.get_samples(FLUIDSYNTH_BLOCK_SIZE)
        audio = np.ascontiguousarray(samples.reshape(-1, 2).T, dtype=np.float32)
        _normalize_note(audio)
        return audio[:, :sample_count]

    def _select_preset(self, preset: Preset) -> int:
        """Give each preset its own channel, because deselecting one unloads its samples."""
        if preset not in self._channels:
            channel = len(self._channels)
            status = self._synth.program_select(channel, self._soundfont_id, *preset)
            if status != fluidsynth.FLUID_OK:
                raise ValueError(f"the SoundFont at SOUNDFONT_PATH lacks {preset}")
            self._channels[preset] = channel
        return self._channels[preset]


def find_onset_index(audio: Audio) -> int:
    """Return the first sample that reaches ONSET_PEAK_RATIO of the attack's peak."""
    magnitudes = np.abs(mix_to_mono(audio[:, :ANALYSIS_SAMPLE_COUNT])[0])
    return int(np.argmax(magnitudes >= ONSET_PEAK_RATIO * magnitudes.max()))


def _normalize_note(audio: Audio) -> None:
    """Give every note an RMS level of 1 on a mono speaker.

    The bank's levels differ from key to key, and the channels of some piano, harp and string
    samples are in opposite phase.
    """
    attack = audio[:, :ANALYSIS_SAMPLE_COUNT]
    if np.sum(attack[0] * attack[1]) < 0:
        audio[1] *= -1
    audio /= np.sqrt(np.mean(mix_to_mono(attack) ** 2))
