"""Audio buffers and unit conversions."""

import math
from functools import lru_cache

import numpy as np
from numpy.typing import NDArray

from earmark.engine.output import SAMPLE_RATE_HZ

Audio = NDArray[np.float32]  # Shape (channel_count, sample_count), with one or two channels.
Curve = NDArray[np.float32]  # One dimension: a waveform, an envelope or a frequency response.

SILENCE_POWER = 1e-12
CHUNK_SIZE = 65_536  # Bounds temporary arrays, whatever the song's length.


def convert_db_to_gain(level_db: float) -> float:
    return math.pow(10, level_db / 20)


def convert_power_to_db(power: Curve) -> Curve:
    return 10 * np.log10(np.maximum(power, SILENCE_POWER), dtype=np.float32)


def convert_pitch_to_hz(pitch: float) -> float:
    return 440 * math.pow(2, (pitch - 69) / 12)


def count_samples(duration_seconds: float) -> int:
    return round(duration_seconds * SAMPLE_RATE_HZ)


def split_chunks(sample_count: int) -> list[slice]:
    return [slice(index, index + CHUNK_SIZE) for index in range(0, sample_count, CHUNK_SIZE)]


def create_silence(channel_count: int, sample_count: int) -> Audio:
    return np.zeros((channel_count, sample_count), dtype=np.float32)


def create_noise(channel_count: int, sample_count: int, seed: int) -> Audio:
    generator = np.random.default_rng(seed)
    return generator.standard_normal((channel_count, sample_count), dtype=np.float32)


def create_time_axis(sample_count: int) -> Curve:
    return np.arange(sample_count, dtype=np.float32) / np.float32(SAMPLE_RATE_HZ)


def integrate_frequencies(frequencies_hz: Curve) -> Curve:
    """Return the phase in radians of an oscillator with one frequency per sample."""
    # A float32 running sum drifts audibly out of tune within a second.
    cycles = np.cumsum(frequencies_hz, dtype=np.float64) / SAMPLE_RATE_HZ
    return np.multiply(cycles - np.floor(cycles), 2 * np.pi, dtype=np.float32)


def interpolate_samples(audio: Audio, positions: NDArray[np.floating]) -> Audio:
    """Read `audio` at fractional sample `positions`, as a tape running at varying speed does."""
    indexes = np.arange(audio.shape[1])
    return np.array([np.interp(positions, indexes, channel) for channel in audio], np.float32)


def measure_peak(audio: Audio) -> float:
    return max(float(audio.max()), -float(audio.min()), SILENCE_POWER)


def add_clip(destination: Audio, clip: Audio, start_index: int) -> None:
    """Add `clip` in place, dropping the samples that fall outside `destination`."""
    first_index = max(start_index, 0)
    end_index = min(start_index + clip.shape[1], destination.shape[1])
    if first_index < end_index:
        overlap = clip[:, first_index - start_index : end_index - start_index]
        destination[:, first_index:end_index] += overlap


def apply_fade_in(audio: Audio, duration_seconds: float) -> None:
    sample_count = min(count_samples(duration_seconds), audio.shape[1])
    audio[:, :sample_count] *= _create_fade_curve(sample_count)


def apply_fade_out(audio: Audio, duration_seconds: float) -> None:
    apply_fade_in(audio[:, ::-1], duration_seconds)


def mix_to_mono(audio: Audio) -> Audio:
    return audio if len(audio) == 1 else (audio[:1] + audio[1:]) * np.float32(0.5)


def compute_pan_gains(pan: float) -> Audio:
    """Return constant-power channel gains for `pan` from -1 (left) to 1; unity at the centre."""
    angle = (pan + 1) * math.pi / 4
    return np.array([[math.cos(angle)], [math.sin(angle)]], dtype=np.float32) * np.float32(2**0.5)


@lru_cache(maxsize=64)
def _create_fade_curve(sample_count: int) -> Curve:
    return np.square(np.linspace(0, 1, sample_count, dtype=np.float32))
