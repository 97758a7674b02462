"""Noise that continues the 16 kHz voice's spectrum up to the output bandwidth."""

from functools import cache

import numpy as np
from numpy.typing import NDArray

from earmark.engine.dsp.signals import Curve, create_noise
from earmark.engine.output import SAMPLE_RATE_HZ
from earmark.engine.vocals.speech_model import FRAME_SECONDS
from earmark.engine.vocals.timbre import FREQUENCIES_HZ, SPEECH_RATE_HZ, TOP_BAND_HZ

SOURCE_BINS = slice(*FREQUENCIES_HZ.searchsorted(TOP_BAND_HZ))  # Their mean level is continued.
# Frequencies in hertz, then gains in decibels.
NOISE_RESPONSE = ((7000, 7550, 16_000, 18_000), (-60, 0, -17, -60))
SONORANT_GAIN_DB = -5
NOISE_SAMPLE_COUNT = 2**17
BLOCK_SIZE = 32


@cache
def create_noise_loop() -> Curve:
    """Return noise with the spectral density of unit white noise at SPEECH_RATE_HZ."""
    frequencies_hz = np.fft.rfftfreq(NOISE_SAMPLE_COUNT, 1 / SAMPLE_RATE_HZ)
    gains = 10 ** (np.interp(frequencies_hz, *NOISE_RESPONSE) / 20)
    noise = create_noise(1, NOISE_SAMPLE_COUNT, seed=0)[0]
    noise *= np.sqrt(SAMPLE_RATE_HZ / SPEECH_RATE_HZ) / noise.std()
    return np.fft.irfft(np.fft.rfft(noise) * gains).astype(np.float32)


def add_high_band(
    samples: Curve,
    envelope: NDArray[np.float64],
    sonority: NDArray[np.float64],
    generator: np.random.Generator,
) -> None:
    amplitudes = np.sqrt(envelope[:, SOURCE_BINS].mean(axis=1))
    amplitudes *= 10 ** (SONORANT_GAIN_DB * sonority / 20)
    # Whole blocks share one amplitude, which is far cheaper than interpolating every sample.
    block_times = np.arange(0, len(samples), BLOCK_SIZE) / SAMPLE_RATE_HZ
    gains = np.interp(block_times / FRAME_SECONDS, np.arange(len(amplitudes)), amplitudes)
    noise = np.resize(
        create_noise_loop()[generator.integers(NOISE_SAMPLE_COUNT // 2) :], len(samples)
    )
    samples += noise * gains.astype(np.float32).repeat(BLOCK_SIZE)[: len(samples)]
