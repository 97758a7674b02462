"""Synthetic room responses for convolution reverb."""

from functools import lru_cache

import numpy as np
from msgspec import Struct

from earmark.engine.dsp.filters import Equalizer, add_convolution, equalize_audio
from earmark.engine.dsp.signals import (
    Audio,
    apply_fade_in,
    convert_db_to_gain,
    count_samples,
    create_noise,
    create_time_axis,
)

DIFFUSION_SECONDS = 0.012
DAMPING_HZ = 2500
TREBLE_DECAY_RATIO = 0.5
LOG_60_DB = np.float32(np.log(1000))


class Reverb(Struct, frozen=True, forbid_unknown_fields=True):
    decay_seconds: float  # Time for the midrange to fall by 60 dB.
    predelay_seconds: float = 0.02
    highpass_hz: float = 280
    lowpass_hz: float = 8000


def add_reverb(destination: Audio, send: Audio, reverb: Reverb, level_db: float = 0) -> None:
    """Add the stereo reverberation of `send`, with `level_db` relative to its midrange level."""
    gain = np.float32(convert_db_to_gain(level_db))
    add_convolution(destination, send, gain * _create_room_response(reverb))


@lru_cache(maxsize=4)
def _create_room_response(reverb: Reverb) -> Audio:
    sample_count = count_samples(reverb.decay_seconds)
    decay = -LOG_60_DB * create_time_axis(sample_count) / reverb.decay_seconds
    envelope = np.exp(decay)
    body = equalize_audio(create_noise(2, sample_count, seed=1), Equalizer(lowpass_hz=DAMPING_HZ))
    air = equalize_audio(create_noise(2, sample_count, seed=2), Equalizer(highpass_hz=DAMPING_HZ))
    tail = (body * envelope + air * np.exp(decay / TREBLE_DECAY_RATIO)) / np.linalg.norm(envelope)
    apply_fade_in(tail, DIFFUSION_SECONDS)
    tail = equalize_audio(tail, Equalizer(reverb.highpass_hz, reverb.lowpass_hz))
    return np.pad(tail, ((0, 0), (count_samples(reverb.predelay_seconds), 0)))
