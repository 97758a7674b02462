"""Known signals, and measurements of what processing does to them."""

import numpy as np
import pyloudnorm
import soxr

from earmark.engine.output import SAMPLE_RATE_HZ


def create_tone(frequency_hz, duration_seconds=1.0, amplitude=0.1, phase=0.0):
    times = np.arange(round(duration_seconds * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    tone = amplitude * np.sin(2 * np.pi * frequency_hz * times + phase)
    return np.array([tone, tone], dtype=np.float32)


def slice_seconds(audio, start_seconds, end_seconds):
    return audio[..., round(start_seconds * SAMPLE_RATE_HZ) : round(end_seconds * SAMPLE_RATE_HZ)]


def measure_rms_db(audio):
    return 10 * np.log10(np.mean(np.square(audio, dtype=np.float64)) + 1e-20)


def measure_reference_lufs(audio):
    return pyloudnorm.Meter(SAMPLE_RATE_HZ).integrated_loudness(audio.T)


def measure_reference_true_peak_db(audio):
    return 20 * np.log10(np.abs(soxr.resample(audio.T, 1, 8, "VHQ")).max())


def compute_spectrum(audio):
    """Return the frequencies and the powers of the mono sum."""
    mono = audio.mean(axis=0)
    powers = np.abs(np.fft.rfft(mono * np.blackman(len(mono)), 8 * len(mono))) ** 2
    return np.fft.rfftfreq(8 * len(mono), 1 / SAMPLE_RATE_HZ), powers


def measure_band_db(audio, low_hz, high_hz):
    """Return the band's share of the total power."""
    frequencies_hz, powers = compute_spectrum(audio)
    is_in_band = (frequencies_hz >= low_hz) & (frequencies_hz < high_hz)
    return 10 * np.log10(powers[is_in_band].sum() / powers.sum())


def find_strongest_frequency_hz(audio, max_hz=SAMPLE_RATE_HZ):
    frequencies_hz, powers = compute_spectrum(audio)
    return frequencies_hz[powers[frequencies_hz < max_hz].argmax()]
