"""Oscillators for pads, leads, bells and 808s. The caller applies the amplitude envelope."""

from collections.abc import Sequence

import numpy as np

from earmark.engine.dsp.signals import (
    Audio,
    Curve,
    create_silence,
    create_time_axis,
    integrate_frequencies,
)
from earmark.engine.instruments.patches import FmSource, SubBassSource, SubtractiveSource
from earmark.engine.output import SAMPLE_RATE_HZ

WAVETABLE_BITS = 15
PHASE_BITS = 32
MAX_PARTIAL_HZ = 18_000
CENTS_PER_OCTAVE = 1200
PUNCH_SEMITONES = 14
PUNCH_DECAY_SECONDS = 0.012
PHASE_SKEW = 0.6  # Adds the even harmonics that carry the bass line on a phone speaker.
DRIVE_DECAY_SECONDS = 1.2


def render_subtractive_note(
    source: SubtractiveSource, frequency_hz: float, sample_count: int
) -> Audio:
    times = create_time_axis(sample_count)
    closed_table = _build_wavetable(source, frequency_hz, source.closed_cutoff_hz)
    sweep_table = _build_wavetable(source, frequency_hz, source.open_cutoff_hz) - closed_table
    openness = np.exp(-times / source.filter_decay_seconds)
    generator = np.random.default_rng(round(frequency_hz))
    sample_indexes = np.arange(sample_count, dtype=np.uint32)
    audio = create_silence(2, sample_count)
    for voice_index in range(source.voice_count):
        spread = (2 * voice_index + 1) / source.voice_count - 1
        voice_hz = frequency_hz * 2 ** (spread * source.detune_cents / CENTS_PER_OCTAVE)
        # Unsigned overflow wraps the phase at each cycle.
        phases = sample_indexes * np.uint32(voice_hz / SAMPLE_RATE_HZ * 2**PHASE_BITS)
        phases += generator.integers(2**PHASE_BITS, dtype=np.uint32)
        indexes = (phases >> (PHASE_BITS - WAVETABLE_BITS)).astype(np.intp)
        voice = closed_table.take(indexes) + openness * sweep_table.take(indexes)
        pan = spread if voice_index % 2 else -spread
        audio[0] += voice * (1 - pan)
        audio[1] += voice * (1 + pan)
    return audio


def render_fm_note(source: FmSource, frequency_hz: float, sample_count: int) -> Audio:
    times = create_time_axis(sample_count)
    # Sidebands reach about (index + 2) modulator frequencies above the carrier.
    sideband_count = (MAX_PARTIAL_HZ - frequency_hz) / (frequency_hz * source.frequency_ratio)
    peak_index = min(source.modulation_index, sideband_count / 4)
    indexes = peak_index * np.exp(-times / source.modulation_decay_seconds)
    detuning = 2 ** (np.array([[-1], [1]]) * source.detune_cents / CENTS_PER_OCTAVE)
    phases = np.float32(2 * np.pi * frequency_hz) * times
    # Only the modulators are detuned, so that the fundamental does not cancel in mono.
    modulators = np.sin(phases * (source.frequency_ratio * detuning).astype(np.float32))
    return np.asarray(np.sin(phases + indexes * modulators), dtype=np.float32)


def render_sub_bass_note(
    source: SubBassSource,
    frequency_hz: float,
    sample_count: int,
    slides: Sequence[tuple[float, int]],
) -> Audio:
    """`slides` holds each slide's start in seconds and its target in semitones from the note."""
    times = create_time_axis(sample_count)
    semitones = PUNCH_SEMITONES * np.exp(-times / PUNCH_DECAY_SECONDS)
    previous_target = 0
    for start_seconds, target in slides:
        progress = ((times - start_seconds) / source.slide_seconds).clip(0, 1)
        semitones += (target - previous_target) * progress
        previous_target = target
    drive = 1 + (source.drive - 1) * np.exp(-times / DRIVE_DECAY_SECONDS)
    phases = integrate_frequencies(frequency_hz * np.exp2(semitones / 12))
    fundamental = np.sin(phases)
    wave = fundamental + np.tanh(drive * np.sin(phases + PHASE_SKEW * fundamental))
    return np.asarray(wave[np.newaxis], dtype=np.float32)


def _build_wavetable(source: SubtractiveSource, frequency_hz: float, cutoff_hz: float) -> Curve:
    """Sum only the harmonics below the Nyquist frequency, so that the oscillator cannot alias."""
    harmonics = np.arange(1, MAX_PARTIAL_HZ // frequency_hz + 1)
    amplitudes = np.where(harmonics % 2, 1, source.even_harmonic_gain) / harmonics
    amplitudes /= np.sqrt(1 + (harmonics * frequency_hz / max(cutoff_hz, frequency_hz)) ** 6)
    spectrum = np.concatenate(([0], -1j * amplitudes), dtype=np.complex64)
    return np.fft.irfft(spectrum, 2**WAVETABLE_BITS, norm="forward").astype(np.float32)
