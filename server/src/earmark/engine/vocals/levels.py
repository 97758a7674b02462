"""Per-frame gains that even out vowels and limit sibilance."""

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.smoothing import smooth_curve
from earmark.engine.vocals.timbre import FREQUENCIES_HZ, Frames, Timbre

VOWEL_LEVEL_DB = -20.0
LEVEL_CORRECTION_RATIO = 0.6
MAX_LEVEL_CORRECTION_DB = 12.0
GAIN_SMOOTHING_SECONDS = 0.04
SIBILANCE_CUTOFF_HZ = 4000
MAX_SIBILANCE_DB = VOWEL_LEVEL_DB - 15
HARMONIC_NUMBERS = np.arange(1, 25)


def measure_harmonic_levels_db(envelope: Frames, f0_hz: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return each frame's level when voiced: a formant between two harmonics adds no power."""
    bins = np.rint(np.outer(f0_hz, HARMONIC_NUMBERS) / FREQUENCIES_HZ[1]).astype(int)
    powers = np.take_along_axis(envelope, bins.clip(max=len(FREQUENCIES_HZ) - 1), axis=1)
    levels_db: NDArray[np.float64] = 10 * np.log10(powers.sum(axis=1) * f0_hz / FREQUENCIES_HZ[-1])
    return levels_db


def compute_gains_db(timbre: Timbre, f0_hz: NDArray[np.float64]) -> NDArray[np.float64]:
    levels_db = measure_harmonic_levels_db(timbre.envelope, f0_hz)
    median_db = np.median(levels_db[timbre.is_vowel])
    corrections_db = np.minimum(
        LEVEL_CORRECTION_RATIO * (median_db - levels_db), MAX_LEVEL_CORRECTION_DB
    )
    gains_db = smooth_curve(corrections_db * timbre.is_vowel, GAIN_SMOOTHING_SECONDS)
    gains_db += VOWEL_LEVEL_DB - median_db
    sibilant_band = timbre.envelope[:, FREQUENCIES_HZ.searchsorted(SIBILANCE_CUTOFF_HZ) :]
    sibilance_db = 10 * np.log10(sibilant_band.sum(axis=1) / len(FREQUENCIES_HZ))
    return gains_db.clip(max=MAX_SIBILANCE_DB - sibilance_db)
