"""Integrated loudness after ITU-R BS.1770, approximated by K-weighting each FFT frame.

pyloudnorm, which the tests compare this with, imports scipy.signal and filters in float64.
"""

from functools import cache

import numpy as np

from earmark.engine.dsp.filters import FFT_NORM
from earmark.engine.dsp.signals import Audio, Curve, convert_db_to_gain, convert_power_to_db
from earmark.engine.output import SAMPLE_RATE_HZ

FRAME_SIZE = 8192
FRAMES_PER_GATING_BLOCK = 2
FRAMES_PER_BATCH = 16
ABSOLUTE_GATE_LUFS = -70.0
RELATIVE_GATE_POWER_RATIO = 0.1
# The standard's shelf and high-pass biquads, as numerator and denominator.
K_WEIGHTING_BIQUADS = (
    (
        (1.53512485958697, -2.69169618940638, 1.19839281085285),
        (1, -1.69065929318241, 0.73248077421585),
    ),
    ((1, -2, 1), (1, -1.99004745483398, 0.99007225036621)),
)
K_WEIGHTING_SAMPLE_RATE_HZ = 48_000
K_WEIGHTING_OFFSET_DB = -0.691


def measure_loudness_lufs(audio: Audio) -> float:
    """Return the gated loudness. Mono audio counts as played on both speakers."""
    window = np.full(FRAMES_PER_GATING_BLOCK, 1 / FRAMES_PER_GATING_BLOCK, dtype=np.float32)
    powers = np.convolve(_measure_frame_powers(audio), window).astype(np.float32)
    powers = powers[convert_power_to_db(powers) > ABSOLUTE_GATE_LUFS]
    if powers.size == 0:
        return ABSOLUTE_GATE_LUFS
    return float(10 * np.log10(powers[powers > RELATIVE_GATE_POWER_RATIO * powers.mean()].mean()))


def _measure_frame_powers(audio: Audio) -> Curve:
    batch_size = FRAME_SIZE * FRAMES_PER_BATCH
    weights = _compute_power_weights()
    powers = []
    for start_index in range(0, audio.shape[1], batch_size):
        batch = audio[:, start_index : start_index + batch_size]
        batch = np.pad(batch, ((0, 0), (0, -batch.shape[1] % FRAME_SIZE)))
        frames = np.ascontiguousarray(batch).reshape(len(audio), -1, FRAME_SIZE)
        spectra = np.fft.rfft(frames, norm=FFT_NORM)
        channel_powers = np.einsum("cfb,b->cf", np.square(spectra.view(np.float32)), weights)
        powers.append(2 * channel_powers.mean(axis=0))
    return np.concatenate(powers, dtype=np.float32)


@cache
def _compute_power_weights() -> Curve:
    """Return one weight for each real and each imaginary part of a frame's one-sided spectrum."""
    frequencies_hz = np.fft.rfftfreq(FRAME_SIZE, 1 / SAMPLE_RATE_HZ)
    z = np.exp(2j * np.pi * frequencies_hz / K_WEIGHTING_SAMPLE_RATE_HZ)
    gains = np.full(len(z), convert_db_to_gain(K_WEIGHTING_OFFSET_DB))
    for numerator, denominator in K_WEIGHTING_BIQUADS:
        gains *= np.abs(np.polyval(numerator, z) / np.polyval(denominator, z))
    return np.repeat(2 * gains**2 / FRAME_SIZE, 2).astype(np.float32)
