"""Pitch curves, in fractional MIDI note numbers, for sung and rapped lines."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import ArrayLike, NDArray

from earmark.engine.dsp.signals import convert_pitch_to_hz
from earmark.engine.vocals.articulation import Seconds
from earmark.engine.vocals.smoothing import smooth_curve
from earmark.engine.vocals.speech_model import Speech
from earmark.engine.vocals.time_warp import TimeWarp

PitchCurve = NDArray[np.float64]

MAX_ANTICIPATION_SECONDS = 0.05
GLIDE_SECONDS = 0.04
SCOOP_SEMITONES = 1.2
SCOOP_SPAN_SECONDS = (-0.09, 0.005)
VIBRATO_RATE_RANGE_HZ = (5.2, 5.9)
VIBRATO_DEPTH_SEMITONES = 0.3
VIBRATO_RAMP_SECONDS = (0.2, 0.5)
DRIFT_INTERVAL_SECONDS = 0.09
# flite converts log F0 syllable by syllable, and can skip or repeat the frame on a boundary.
SPOKEN_F0_RANGE_HZ = (40, 300)
RAP_SMOOTHING_SECONDS = 0.06
RAP_DECLINATION_REMOVAL = 0.5  # Rappers keep their pitch up to the end of a line.


def convert_curve_to_hz(pitch_curve: PitchCurve) -> NDArray[np.float64]:
    return convert_pitch_to_hz(0) * 2 ** (pitch_curve / 12)


def create_drift(
    frame_times: Seconds, deviation_cents: float, generator: np.random.Generator
) -> PitchCurve:
    knot_times = np.arange(frame_times[0], frame_times[-1], DRIFT_INTERVAL_SECONDS)
    return np.interp(
        frame_times, knot_times, generator.normal(0, deviation_cents / 100, len(knot_times))
    )


def build_stepped_curve(warp: TimeWarp, values: ArrayLike) -> PitchCurve:
    """Return each frame's entry of `values`, changing in the consonant before each vowel."""
    vowel_starts, vowel_ends = warp.vowel_spans
    change_times = np.maximum(
        vowel_starts[1:] - MAX_ANTICIPATION_SECONDS, (vowel_ends[:-1] + vowel_starts[1:]) / 2
    )
    return np.array(values, dtype=np.float64)[change_times.searchsorted(warp.frame_times)]


def build_sung_curve(
    warp: TimeWarp, pitches: Sequence[int], generator: np.random.Generator
) -> PitchCurve:
    """Scoop into the first note, glide between notes, and add vibrato to long ones."""
    curve = smooth_curve(build_stepped_curve(warp, pitches), GLIDE_SECONDS)
    curve -= SCOOP_SEMITONES * np.interp(warp.frame_times, SCOOP_SPAN_SECONDS, (1, 0))
    note_ages = warp.frame_times - build_stepped_curve(warp, warp.vowel_spans[0])
    depths = np.interp(note_ages, VIBRATO_RAMP_SECONDS, (0, VIBRATO_DEPTH_SEMITONES))
    phases = 2 * np.pi * generator.uniform(*VIBRATO_RATE_RANGE_HZ) * warp.frame_times
    return curve + smooth_curve(depths, GLIDE_SECONDS) * np.sin(phases)


def build_rapped_curve(speech: Speech, warp: TimeWarp, median_pitch: int) -> PitchCurve:
    """Move the spoken intonation to `median_pitch`."""
    min_hz, max_hz = SPOKEN_F0_RANGE_HZ
    voiced_frames = np.flatnonzero((speech.f0_hz > min_hz) & (speech.f0_hz < max_hz))
    semitones = 12 * np.log2(speech.f0_hz[voiced_frames].astype(np.float64))
    semitones -= (
        RAP_DECLINATION_REMOVAL * np.polyfit(voiced_frames, semitones, 1)[0] * voiced_frames
    )
    curve = np.interp(warp.spoken_frames, voiced_frames, semitones - np.median(semitones))
    return median_pitch + smooth_curve(curve, RAP_SMOOTHING_SECONDS)
