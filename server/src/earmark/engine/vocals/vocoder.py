"""Waveform synthesis with the WORLD vocoder."""

import warnings

import numpy as np
import soxr

from earmark.engine.dsp.signals import Curve
from earmark.engine.output import SAMPLE_RATE_HZ
from earmark.engine.vocals.high_band import add_high_band
from earmark.engine.vocals.intonation import PitchCurve, convert_curve_to_hz
from earmark.engine.vocals.levels import compute_gains_db
from earmark.engine.vocals.speech_model import FRAME_SECONDS
from earmark.engine.vocals.timbre import SPEECH_RATE_HZ, Timbre

with warnings.catch_warnings():
    # pyworld 0.3.5 reads its own version through pkg_resources.
    warnings.filterwarnings("ignore", message=".*pkg_resources")
    import pyworld


def synthesize_waveform(
    pitch_curve: PitchCurve, timbre: Timbre, frames: slice, generator: np.random.Generator
) -> Curve:
    """Return `frames` at SAMPLE_RATE_HZ. WORLD and soxr both release the GIL."""
    f0_hz = convert_curve_to_hz(pitch_curve)
    power_gains = 10 ** (compute_gains_db(timbre, f0_hz) / 10)
    envelope = timbre.envelope[frames] * power_gains[frames, None]
    aperiodicity = timbre.aperiodicity[frames].astype(np.float64)
    low_band = pyworld.synthesize(
        f0_hz[frames], envelope, aperiodicity, SPEECH_RATE_HZ, FRAME_SECONDS * 1000
    )
    samples: Curve = soxr.resample(low_band.astype(np.float32), SPEECH_RATE_HZ, SAMPLE_RATE_HZ)
    add_high_band(samples, envelope, timbre.sonority[frames], generator)
    return samples
