"""Equalisation by FFT convolution.

scipy.signal is not used because importing it takes longer than all the filtering of a song.
"""

from functools import lru_cache
from typing import Final

import numpy as np
from msgspec import Struct
from numpy.typing import NDArray

from earmark.engine.dsp.signals import Audio, Curve, add_clip, create_silence
from earmark.engine.output import SAMPLE_RATE_HZ

FILTER_TAP_COUNT = 2048
DESIGN_FFT_SIZE = 16_384
MIN_FFT_SIZE = 16_384
BLOCKS_PER_BATCH = 4  # NumPy computes four transforms at once with SIMD.
FFT_NORM: Final = "ortho"  # With the default norm, NumPy transforms float32 input in float64.
MIN_RESPONSE_DB = -80  # The cepstrum of a deeper stopband aliases.


class Bell(Struct, frozen=True, array_like=True):
    center_hz: float
    gain_db: float
    width_octaves: float  # Between the frequencies that get half of `gain_db`.


class Shelf(Struct, frozen=True, array_like=True):
    midpoint_hz: float
    gain_db: float


class Equalizer(Struct, frozen=True, forbid_unknown_fields=True):
    highpass_hz: float | None = None
    lowpass_hz: float | None = None
    order: int = 2  # Butterworth order of the high-pass and the low-pass.
    bells: tuple[Bell, ...] = ()
    high_shelf: Shelf | None = None


def compute_response_db(equalizer: Equalizer, fft_size: int) -> Curve:
    """Return the gain of `equalizer` at each bin of a real FFT."""
    frequencies_hz = np.fft.rfftfreq(fft_size, 1 / SAMPLE_RATE_HZ).clip(min=1)
    response_db = np.zeros_like(frequencies_hz)
    exponent = 2 * equalizer.order
    if equalizer.highpass_hz:
        response_db -= 10 * np.log10(1 + (equalizer.highpass_hz / frequencies_hz) ** exponent)
    if equalizer.lowpass_hz:
        response_db -= 10 * np.log10(1 + (frequencies_hz / equalizer.lowpass_hz) ** exponent)
    for bell in equalizer.bells:
        distance = 2 * np.log2(frequencies_hz / bell.center_hz) / bell.width_octaves
        response_db += bell.gain_db * np.exp2(-(distance**2))
    if shelf := equalizer.high_shelf:
        response_db += shelf.gain_db / (1 + (shelf.midpoint_hz / frequencies_hz) ** 3)
    return response_db.clip(min=MIN_RESPONSE_DB).astype(np.float32)


@lru_cache(maxsize=256)
def design_filter(equalizer: Equalizer) -> Audio:
    """Return a minimum-phase impulse response, which adds no latency and no pre-echo."""
    cepstrum = np.fft.irfft(compute_response_db(equalizer, DESIGN_FFT_SIZE) * np.log(10) / 20)
    cepstrum[1 : DESIGN_FFT_SIZE // 2] *= 2
    cepstrum[DESIGN_FFT_SIZE // 2 + 1 :] = 0
    impulse_response = np.fft.irfft(np.exp(np.fft.rfft(cepstrum)))
    return impulse_response[np.newaxis, :FILTER_TAP_COUNT].astype(np.float32)


def add_convolution(destination: Audio, source: Audio, impulse_response: Audio) -> None:
    """Add `source` convolved with `impulse_response` to `destination`, skipping silence.

    `destination` may be `source`: batches run backwards, so each is read before a tail reaches it.
    """
    tap_count = impulse_response.shape[1]
    fft_size = max(MIN_FFT_SIZE, 1 << (2 * tap_count).bit_length())
    block_size = fft_size - tap_count
    batch_size = block_size * BLOCKS_PER_BATCH
    response = np.fft.rfft(impulse_response, fft_size)
    for start_index in reversed(range(0, source.shape[1], batch_size)):
        batch = source[:, start_index : start_index + batch_size]
        if not batch.any():
            continue
        spectra = np.fft.rfft(_split_blocks(batch, block_size, fft_size), norm=FFT_NORM)
        blocks = np.fft.irfft(spectra * response, norm=FFT_NORM)
        for block_index, block in enumerate(blocks):
            add_clip(destination, block, start_index + block_index * block_size)


def design_difference_filter(equalizer: Equalizer) -> Audio:
    """Return the impulse response of what `equalizer` adds to its input."""
    return design_filter(equalizer) - np.eye(1, FILTER_TAP_COUNT, dtype=np.float32)


def equalize_audio(audio: Audio, equalizer: Equalizer) -> Audio:
    output = create_silence(*audio.shape)
    add_convolution(output, audio, design_filter(equalizer))
    return output


def _split_blocks(audio: Audio, block_size: int, fft_size: int) -> NDArray[np.float32]:
    """Return zero-padded blocks, with shape (block_count, channel_count, fft_size)."""
    start_indexes = range(0, audio.shape[1], block_size)
    blocks = np.zeros((len(start_indexes), len(audio), fft_size), dtype=np.float32)
    for block, start_index in zip(blocks, start_indexes, strict=True):
        samples = audio[:, start_index : start_index + block_size]
        block[:, : samples.shape[1]] = samples
    return blocks
