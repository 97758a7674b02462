"""Renders the drum hits of drum_sounds.toml, each a stack of tones, noises and samples."""

from functools import cache
from pathlib import Path

import msgspec
import numpy as np
from msgspec import Struct

from earmark.engine.dsp.filters import Bell, Equalizer, equalize_audio
from earmark.engine.dsp.signals import (
    Audio,
    apply_fade_out,
    convert_db_to_gain,
    count_samples,
    create_noise,
    create_silence,
    create_time_axis,
    integrate_frequencies,
    interpolate_samples,
    measure_peak,
    mix_to_mono,
)
from earmark.engine.instruments.effects import saturate_audio
from earmark.engine.instruments.sampler import PERCUSSION_BANK, Preset, Sampler

BURST_INTERVAL_SECONDS = 0.009
BURST_DECAY_SECONDS = 0.003
CRACKLE_THRESHOLD = 3.6  # Gaussian noise exceeds this about seven times a second.
HISS_GAIN = 0.012
SWELL_START_HZ = 1500
SCRATCH_VOWEL = Equalizer(400, 3000, bells=(Bell(750, 14, 0.25), Bell(1250, 14, 0.2)))
FADE_OUT_RATIO = 0.3
HELD_FADE_OUT_SECONDS = 0.02


class Layer(Struct, frozen=True, kw_only=True, forbid_unknown_fields=True):
    level_db: float = 0  # Of the layer's peak.
    equalizer: Equalizer | None = None
    is_stereo: bool = False


class ToneLayer(Layer, frozen=True, tag="tone"):
    start_hz: float
    end_hz: float
    sweep_seconds: float
    decay_seconds: float


class NoiseLayer(Layer, frozen=True, tag="noise"):
    decay_seconds: float
    attack_seconds: float = 0.0003
    burst_count: int = 0  # Short bursts before the decay make a handclap.


class SampleLayer(Layer, frozen=True, tag="sample"):
    program: int
    key: float  # A fraction retunes the sample.


class SwellLayer(Layer, frozen=True, tag="swell"):
    """Noise that grows louder and brighter until the note ends."""


class CrackleLayer(Layer, frozen=True, tag="crackle"):
    """The surface noise of a record."""


class ScratchLayer(Layer, frozen=True, tag="scratch"):
    """A breathy vowel on a record that is pushed forward and pulled back during the note."""


AnyLayer = ToneLayer | NoiseLayer | SampleLayer | SwellLayer | CrackleLayer | ScratchLayer


class DrumSound(Struct, frozen=True, forbid_unknown_fields=True):
    layers: tuple[AnyLayer, ...]
    duration_seconds: float | None = None  # None lasts as long as the note.
    saturation: float = 0


@cache
def load_drum_sounds() -> dict[str, DrumSound]:
    path = Path(__file__).with_suffix(".toml")
    return msgspec.toml.decode(path.read_bytes(), type=dict[str, DrumSound])


def render_drum_hit(
    sound: DrumSound, velocity: float, note_seconds: float, sampler: Sampler
) -> Audio:
    """Return a stereo hit that peaks at 1. `velocity` varies its timbre only."""
    audio = create_silence(2, count_samples(sound.duration_seconds or note_seconds))
    for layer in sound.layers:
        layer_audio = _render_layer(layer, velocity, audio.shape[1], sampler)
        if not layer.is_stereo:
            layer_audio = mix_to_mono(layer_audio)
        if layer.equalizer:
            layer_audio = equalize_audio(layer_audio, layer.equalizer)
        audio += layer_audio * (convert_db_to_gain(layer.level_db) / measure_peak(layer_audio))
    if sound.saturation:
        audio = saturate_audio(audio, sound.saturation)
    apply_fade_out(audio, (sound.duration_seconds or 0) * FADE_OUT_RATIO or HELD_FADE_OUT_SECONDS)
    audio /= measure_peak(audio)
    return audio


def _render_layer(layer: AnyLayer, velocity: float, sample_count: int, sampler: Sampler) -> Audio:
    if isinstance(layer, SampleLayer):
        preset = Preset(PERCUSSION_BANK, layer.program)
        return sampler.render_note(preset, layer.key, velocity, sample_count)
    if isinstance(layer, ToneLayer):
        return _render_tone(layer, sample_count)
    noise = create_noise(2, sample_count, seed=round(velocity * 100))
    if isinstance(layer, NoiseLayer):
        return _shape_noise(noise, layer)
    if isinstance(layer, SwellLayer):
        return _shape_swell(noise)
    if isinstance(layer, ScratchLayer):
        return _shape_scratch(noise)
    return np.asarray((noise - CRACKLE_THRESHOLD).clip(min=0) + HISS_GAIN * noise, np.float32)


def _render_tone(layer: ToneLayer, sample_count: int) -> Audio:
    times = create_time_axis(sample_count)
    sweep_hz = (layer.start_hz - layer.end_hz) * np.exp(-times / layer.sweep_seconds)
    tone = np.sin(integrate_frequencies(layer.end_hz + sweep_hz))
    tone *= np.exp(-times / layer.decay_seconds)
    return tone[np.newaxis]


def _shape_noise(noise: Audio, layer: NoiseLayer) -> Audio:
    times = create_time_axis(noise.shape[1])
    decay_times = (times - layer.burst_count * BURST_INTERVAL_SECONDS).clip(min=0)
    bursts = np.exp(-(times % BURST_INTERVAL_SECONDS) / BURST_DECAY_SECONDS)
    envelope = np.where(decay_times > 0, np.exp(-decay_times / layer.decay_seconds), bursts)
    return np.asarray(noise * envelope * (times / layer.attack_seconds).clip(max=1), np.float32)


def _shape_swell(noise: Audio) -> Audio:
    progress = np.linspace(0, 1, noise.shape[1], dtype=np.float32)
    dark_noise = equalize_audio(noise, Equalizer(lowpass_hz=SWELL_START_HZ))
    return np.asarray(progress**2 * (2 * dark_noise + progress**2 * noise), np.float32)


def _shape_scratch(noise: Audio) -> Audio:
    angles = np.linspace(0, 2 * np.pi, noise.shape[1])
    positions = (1 - np.cos(angles)) * noise.shape[1] / 4
    record = equalize_audio(noise, SCRATCH_VOWEL)
    return np.asarray(interpolate_samples(record, positions) * np.sin(angles), np.float32)
