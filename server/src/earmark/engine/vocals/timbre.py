"""Conversion of flite's speech parameters to WORLD's spectral envelope and aperiodicity."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.phones import SONORANTS, VOWELS
from earmark.engine.vocals.smoothing import smooth_curve
from earmark.engine.vocals.speech_model import Speech
from earmark.engine.vocals.time_warp import TimeWarp

Frames = NDArray[np.float32]

SYNTHESIS_RATE_HZ = 32_000
FFT_SIZE = 1024
FREQUENCIES_HZ = np.fft.rfftfreq(FFT_SIZE, 1 / SYNTHESIS_RATE_HZ)
LOG_POWER_PER_DB = np.log(10) / 10

# Properties of the rms voice.
SPEECH_NYQUIST_HZ = 8000
MEL_WARP_ALPHA = 0.42
CEPSTRUM_SIZE = 25

FORMANT_EMPHASIS_RATIO = 1.4  # Restores the peaks that the statistical model averages away.
EXTENSION_BAND_HZ = (5500, 7000)  # Its mean level is continued above the speech bandwidth.
EXTENSION_SLOPE_DB_PER_KHZ = -2.0
SONORANT_EXTRA_SLOPE_DB_PER_KHZ = -1.0
SONORITY_SMOOTHING_SECONDS = 0.015
VOICING_THRESHOLDS = (0.72, 0.86)  # Low-band voicing of unvoiced and of fully voiced frames.
# Frequencies in hertz, then aperiodicity in decibels.
SONORANT_APERIODICITY = ((0, 2000, 4000, 7000, 11000), (-50, -32, -20, -8, 0))
OBSTRUENT_APERIODICITY = ((0, 1000, 3000), (-30, -10, 0))


@dataclass(frozen=True)
class Timbre:
    """Arrays are indexed by frame, then by frequency bin."""

    envelope: Frames
    aperiodicity: Frames
    is_vowel: NDArray[np.bool_]


def build_cosine_basis(frequencies_hz: NDArray[np.floating]) -> NDArray[np.float64]:
    angles = np.pi * frequencies_hz / SPEECH_NYQUIST_HZ
    mel_angles = angles + 2 * np.arctan2(
        MEL_WARP_ALPHA * np.sin(angles), 1 - MEL_WARP_ALPHA * np.cos(angles)
    )
    basis: NDArray[np.float64] = np.cos(np.outer(np.arange(CEPSTRUM_SIZE), mel_angles))
    return basis


@cache
def build_envelope_basis(formant_ratio: float) -> Frames:
    """Return the matrix from (mel cepstrum, 1, sonority) to a log power spectrum."""
    source_hz = FREQUENCIES_HZ / formant_ratio
    band_mean = build_cosine_basis(np.linspace(*EXTENSION_BAND_HZ)).mean(axis=1, keepdims=True)
    extension_weights = np.interp(
        source_hz, (EXTENSION_BAND_HZ[1] - 500, EXTENSION_BAND_HZ[1]), (0, 1)
    )
    basis = 2 * (
        build_cosine_basis(source_hz) * (1 - extension_weights) + band_mean * extension_weights
    )
    extension_khz = (source_hz - EXTENSION_BAND_HZ[1]).clip(min=0) / 1000
    slopes = np.outer((EXTENSION_SLOPE_DB_PER_KHZ, SONORANT_EXTRA_SLOPE_DB_PER_KHZ), extension_khz)
    return np.vstack([basis, LOG_POWER_PER_DB * slopes]).astype(np.float32)


def build_envelope(
    mel_cepstra: Frames, sonority: NDArray[np.float64], formant_ratio: float
) -> Frames:
    """Emphasise the formants while keeping each frame's power."""
    basis = build_envelope_basis(formant_ratio)
    features = np.column_stack([mel_cepstra, np.ones_like(sonority), sonority]).astype(np.float32)
    powers = np.exp(features @ basis).sum(axis=1, keepdims=True)
    features[:, 2:CEPSTRUM_SIZE] *= FORMANT_EMPHASIS_RATIO
    envelope: Frames = np.exp(features @ basis)
    envelope *= powers / envelope.sum(axis=1, keepdims=True)
    return envelope


def build_aperiodicity(band_voicing: Frames, sonority: NDArray[np.float64]) -> Frames:
    """Voice all sonorants cleanly, and obstruents as far as the speech model does."""
    obstruent_voicing = (1 - sonority) * np.interp(band_voicing[:, 0], VOICING_THRESHOLDS, (0, 1))
    curves_db = np.array(
        [
            np.interp(FREQUENCIES_HZ, *curve)
            for curve in (SONORANT_APERIODICITY, OBSTRUENT_APERIODICITY)
        ]
    )
    weights = np.column_stack([sonority, obstruent_voicing]).astype(np.float32)
    aperiodicity: Frames = np.exp(weights @ (LOG_POWER_PER_DB / 2 * curves_db).astype(np.float32))
    return aperiodicity


def build_timbre(speech: Speech, warp: TimeWarp, formant_ratio: float) -> Timbre:
    frame_phones = warp.frame_phones
    sonority = smooth_curve(np.isin(frame_phones, SONORANTS), SONORITY_SMOOTHING_SECONDS)
    return Timbre(
        envelope=build_envelope(warp.warp_frames(speech.mel_cepstra), sonority, formant_ratio),
        aperiodicity=build_aperiodicity(warp.warp_frames(speech.band_voicing), sonority),
        is_vowel=np.isin(frame_phones, VOWELS),
    )
