"""Waveform synthesis with the WORLD vocoder."""

import warnings

import numpy as np
import soxr
from numpy.typing import NDArray

from earmark.engine.output import SAMPLE_RATE_HZ
from earmark.engine.vocals.intonation import PitchCurve
from earmark.engine.vocals.levels import compute_gains_db
from earmark.engine.vocals.speech_model import FRAME_SECONDS
from earmark.engine.vocals.timbre import SYNTHESIS_RATE_HZ, Timbre

with warnings.catch_warnings():
    # pyworld 0.3.5 reads its own version through pkg_resources.
    warnings.filterwarnings("ignore", message=".*pkg_resources")
    import pyworld

Samples = NDArray[np.float32]

A4_PITCH = 69
A4_FREQUENCY_HZ = 440


def synthesize_waveform(pitch_curve: PitchCurve, timbre: Timbre, frames: slice) -> Samples:
    """Return `frames` at SAMPLE_RATE_HZ. WORLD and soxr both release the GIL."""
    f0_hz = A4_FREQUENCY_HZ * 2 ** ((pitch_curve - A4_PITCH) / 12)
    power_gains = 10 ** (compute_gains_db(timbre, f0_hz) / 10)
    samples = pyworld.synthesize(
        f0_hz[frames],
        timbre.envelope[frames] * power_gains[frames, None],
        timbre.aperiodicity[frames].astype(np.float64),
        SYNTHESIS_RATE_HZ,
        FRAME_SECONDS * 1000,
    )
    resampled: Samples = soxr.resample(
        samples.astype(np.float32), SYNTHESIS_RATE_HZ, SAMPLE_RATE_HZ
    )
    return resampled
