"""Integrated loudness as ITU-R BS.1770 defines it, with the K-weighting applied per FFT frame.

pyloudnorm, which the tests compare this with, imports scipy.signal and filters in float64.
"""

import numpy as np

from earmark.engine.dsp.filters import FFT_NORM, Equalizer, Shelf, compute_response_db
from earmark.engine.dsp.signals import Audio, Curve, convert_power_to_db

FRAME_SIZE = 4096
FRAMES_PER_GATING_BLOCK = 4
FRAMES_PER_BATCH = 32
ABSOLUTE_GATE_LUFS = -70.0
RELATIVE_GATE_POWER_RATIO = 0.1
K_WEIGHTING_DB = (
    2 * compute_response_db(Equalizer(highpass_hz=38, order=1), FRAME_SIZE)
    + compute_response_db(Equalizer(high_shelf=Shelf(1550, 4)), FRAME_SIZE)
    - 0.691
)
# Parseval's theorem for a one-sided spectrum, with one weight per real and imaginary part.
POWER_WEIGHTS = np.repeat(10 ** (K_WEIGHTING_DB / 10) * 2 / FRAME_SIZE, 2)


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
    powers = []
    for start_index in range(0, audio.shape[1], batch_size):
        batch = audio[:, start_index : start_index + batch_size]
        batch = np.pad(batch, ((0, 0), (0, -batch.shape[1] % FRAME_SIZE)))
        frames = np.ascontiguousarray(batch).reshape(len(audio), -1, FRAME_SIZE)
        spectra = np.fft.rfft(frames, norm=FFT_NORM)
        channel_powers = np.einsum("cfb,b->cf", np.square(spectra.view(np.float32)), POWER_WEIGHTS)
        powers.append(2 * channel_powers.mean(axis=0))
    return np.concatenate(powers, dtype=np.float32)
