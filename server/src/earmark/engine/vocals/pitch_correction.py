"""Compensation for the pitch shift that a changing spectral envelope causes.

WORLD filters each pulse with the envelope's minimum-phase response. While formants move, the phase
of each harmonic moves too, which detunes a short vowel by tens of cents.
"""

from functools import cache

import numpy as np

from earmark.engine.vocals.intonation import PitchCurve, convert_curve_to_hz
from earmark.engine.vocals.speech_model import FRAME_SECONDS
from earmark.engine.vocals.timbre import FFT_SIZE, FREQUENCIES_HZ, Frames, Timbre

HARMONIC_NUMBERS = np.arange(1, 7)  # The resolved harmonics, which determine perceived pitch.
MAX_HARMONIC_HZ = 3000
MAX_CORRECTION_RATIO = 0.03


@cache
def build_phase_basis() -> Frames:
    """Return the matrix from a log power spectrum to its minimum phase below MAX_HARMONIC_HZ."""
    cepstra = np.fft.irfft(np.eye(len(FREQUENCIES_HZ)))
    phases = np.fft.rfft(cepstra[:, : FFT_SIZE // 2], FFT_SIZE).imag
    return phases[:, : FREQUENCIES_HZ.searchsorted(MAX_HARMONIC_HZ)].astype(np.float32)


def correct_pitch(pitch_curve: PitchCurve, timbre: Timbre) -> PitchCurve:
    """Return the pitch of the pulses whose filtered harmonics follow `pitch_curve`."""
    f0_hz = convert_curve_to_hz(pitch_curve)
    phases = np.log(timbre.envelope) @ build_phase_basis()
    shifts_hz = np.gradient(phases, FRAME_SECONDS, axis=0) / (2 * np.pi)
    bins = np.rint(np.outer(f0_hz, HARMONIC_NUMBERS) / FREQUENCIES_HZ[1]).astype(int)
    bins = bins.clip(max=phases.shape[1] - 1)
    amplitudes = np.sqrt(np.take_along_axis(timbre.envelope, bins, axis=1))
    weighted_shifts_hz = amplitudes * np.take_along_axis(shifts_hz, bins, axis=1)
    f0_shifts_hz = weighted_shifts_hz.sum(axis=1) / (amplitudes @ HARMONIC_NUMBERS)
    ratios = (timbre.sonority * f0_shifts_hz / f0_hz).clip(
        -MAX_CORRECTION_RATIO, MAX_CORRECTION_RATIO
    )
    corrected_curve: PitchCurve = pitch_curve + 12 * np.log2(1 - ratios)
    return corrected_curve
