"""Conversion of flite's speech parameters to WORLD's spectral envelope and aperiodicity."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.phones import BAND_FREQUENCIES_HZ, SONORANTS, VOWELS, get_phone_class
from earmark.engine.vocals.smoothing import smooth_curve
from earmark.engine.vocals.speech_model import Speech
from earmark.engine.vocals.time_warp import TimeWarp

Frames = NDArray[np.float32]

SPEECH_RATE_HZ = 16_000
FFT_SIZE = 512
FREQUENCIES_HZ = np.fft.rfftfreq(FFT_SIZE, 1 / SPEECH_RATE_HZ)
NEPERS_PER_DB = np.log(10) / 20

# Properties of the rms voice.
MEL_WARP_ALPHA = 0.42
CEPSTRUM_SIZE = 25
TOP_BAND_HZ = (5500, 7000)  # Its level replaces the model's constant resonance above it.

CEPSTRUM_SMOOTHING_SECONDS = 0.04  # Removes the steps between the model's states.
FORMANT_EMPHASIS_RATIO = 1.45  # Restores the peaks that the statistical model averages away.
TILT_RANGE_RATIO = 0.82  # Singing keeps its vocal effort steadier than speech does.
# Frequencies in hertz, then ratios to the voice's formant ratio. The first formant rises less.
FORMANT_RATIO_PROFILE = ((700, 1600), (0.965, 1))
BAND_GAIN_SMOOTHING_SECONDS = 0.015
SONORITY_SMOOTHING_SECONDS = 0.015
VOICING_THRESHOLDS = (0.74, 0.88)  # Low-band voicing of unvoiced and of fully voiced frames.
# Frequencies in hertz, then aperiodicity in decibels.
SONORANT_APERIODICITY = ((0, 2000, 4000, 8000), (-50, -32, -20, -4))
OBSTRUENT_APERIODICITY = ((0, 1000, 3000), (-30, -10, 0))


@dataclass(frozen=True)
class Timbre:
    """Arrays are indexed by frame, then by frequency bin."""

    envelope: Frames
    aperiodicity: Frames
    sonority: NDArray[np.float64]  # From 0 in obstruents to 1 in sonorants.
    is_vowel: NDArray[np.bool_]


@cache
def build_envelope_basis(formant_ratio: float) -> Frames:
    """Return the matrix from a mel cepstrum to a log power spectrum with scaled formants."""
    source_hz = FREQUENCIES_HZ / formant_ratio / np.interp(FREQUENCIES_HZ, *FORMANT_RATIO_PROFILE)
    angles = 2 * np.pi * source_hz / SPEECH_RATE_HZ
    warps = np.arctan2(MEL_WARP_ALPHA * np.sin(angles), 1 - MEL_WARP_ALPHA * np.cos(angles))
    basis: Frames = 2 * np.cos(np.outer(range(CEPSTRUM_SIZE), angles + 2 * warps), dtype=np.float32)
    top_band_mean = basis[:, slice(*source_hz.searchsorted(TOP_BAND_HZ))].mean(axis=1)
    basis += (top_band_mean[:, None] - basis) * np.interp(source_hz, TOP_BAND_HZ, (0, 1))
    return basis


def build_envelope(
    mel_cepstra: Frames, sonority: NDArray[np.float64], formant_ratio: float
) -> Frames:
    """Emphasise the formants and even out the spectral tilt, keeping each frame's power."""
    basis = build_envelope_basis(formant_ratio)
    mean_tilt = np.average(mel_cepstra[:, 1], weights=sonority)
    emphasized_cepstra = mel_cepstra.copy()
    emphasized_cepstra[:, 1] = mean_tilt + TILT_RANGE_RATIO * (mel_cepstra[:, 1] - mean_tilt)
    emphasized_cepstra[:, 2:] *= FORMANT_EMPHASIS_RATIO
    envelope: Frames = np.exp(emphasized_cepstra @ basis)
    envelope *= (np.exp(mel_cepstra @ basis).sum(axis=1) / envelope.sum(axis=1))[:, None]
    return envelope


def build_phone_gains(warp: TimeWarp) -> Frames:
    """Return the power gain of each frame and frequency bin, from the class of its phone."""
    gains_db = np.array([get_phone_class(phone).gains_db for phone in warp.phones])
    frame_gains_db = smooth_curve(gains_db[warp.frame_phone_indices], BAND_GAIN_SMOOTHING_SECONDS)
    band_weights = [
        np.interp(FREQUENCIES_HZ, BAND_FREQUENCIES_HZ, band)
        for band in np.eye(len(BAND_FREQUENCIES_HZ))
    ]
    gains: Frames = np.matmul(10 ** (frame_gains_db / 10), band_weights, dtype=np.float32)
    return gains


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
    aperiodicity: Frames = np.exp(weights @ (NEPERS_PER_DB * curves_db).astype(np.float32))
    return aperiodicity


def build_timbre(speech: Speech, warp: TimeWarp, formant_ratio: float) -> Timbre:
    sonority = smooth_curve(warp.mark_frames(SONORANTS), SONORITY_SMOOTHING_SECONDS)
    mel_cepstra = smooth_curve(speech.mel_cepstra, CEPSTRUM_SMOOTHING_SECONDS).astype(np.float32)
    envelope = build_envelope(warp.warp_frames(mel_cepstra), sonority, formant_ratio)
    return Timbre(
        envelope=envelope * build_phone_gains(warp),
        aperiodicity=build_aperiodicity(warp.warp_frames(speech.band_voicing), sonority),
        sonority=sonority,
        is_vowel=warp.mark_frames(VOWELS),
    )
