"""Compression and limiting. Levels and gains are computed once per block of samples."""

import numpy as np
import soxr
from msgspec import Struct

from earmark.engine.dsp.filters import Equalizer, add_convolution, design_difference_filter
from earmark.engine.dsp.signals import Audio, Curve, convert_power_to_db, split_chunks
from earmark.engine.output import SAMPLE_RATE_HZ

BLOCK_SIZE = 64
BLOCK_RATE_HZ = SAMPLE_RATE_HZ / BLOCK_SIZE
ACTIVE_RANGE_DB = 30  # Blocks further than this below the loudest one count as silence.
TRUE_PEAK_OVERSAMPLING = 4
LIMITER_ATTACK_DB_PER_SECOND = 700
LIMITER_RELEASE_DB_PER_SECOND = 60


class Compressor(Struct, frozen=True, forbid_unknown_fields=True):
    threshold_db: float  # Relative to the mean power of the input while it is active.
    ratio: float
    window_seconds: float
    release_db_per_second: float


def count_blocks(duration_seconds: float) -> int:
    return round(duration_seconds * BLOCK_RATE_HZ)


def create_block_curve(sample_count: int) -> Curve:
    return np.zeros(-(-sample_count // BLOCK_SIZE), dtype=np.float32)


def smooth_curve(curve: Curve, window_seconds: float) -> Curve:
    """Return the centred, Hann-weighted moving average of a per-block curve."""
    radius = count_blocks(window_seconds / 2)
    window = np.hanning(2 * radius + 3)[1:-1]
    padded = np.pad(curve, radius, mode="edge")
    return np.convolve(padded, window / window.sum(), mode="valid").astype(np.float32)


def measure_levels_db(audio: Audio, window_seconds: float) -> Curve:
    """Return the RMS level around each block."""
    powers = create_block_curve(audio.shape[1])
    whole_block_count = audio.shape[1] // BLOCK_SIZE
    for channel in audio:
        blocks = channel[: whole_block_count * BLOCK_SIZE].reshape(-1, BLOCK_SIZE)
        powers[:whole_block_count] += np.einsum("ij,ij->i", blocks, blocks)
    powers /= BLOCK_SIZE * len(audio)
    return convert_power_to_db(smooth_curve(powers, window_seconds))


def apply_gains(audio: Audio, gains: Curve) -> None:
    """Multiply `audio` in place by per-block `gains`, interpolated between blocks."""
    ramp = np.arange(BLOCK_SIZE, dtype=np.float32) / BLOCK_SIZE
    slopes = np.diff(gains, append=gains[-1:])
    for chunk in split_chunks(audio.shape[1]):
        samples = audio[:, chunk]
        blocks = _get_chunk_blocks(chunk)
        sample_gains = gains[blocks, np.newaxis] + slopes[blocks, np.newaxis] * ramp
        samples *= sample_gains.ravel()[: samples.shape[1]]


def apply_gains_db(audio: Audio, gains_db: Curve) -> None:
    apply_gains(audio, np.power(10, gains_db / 20, dtype=np.float32))


def apply_compressor(audio: Audio, compressor: Compressor) -> None:
    levels_db = measure_levels_db(audio, compressor.window_seconds)
    active_levels_db = levels_db[levels_db > levels_db.max() - ACTIVE_RANGE_DB]
    mean_level_db = 10 * np.log10(np.mean(10 ** (active_levels_db / 10)))
    excess_db = (levels_db - mean_level_db - compressor.threshold_db).clip(min=0)
    reduction_db = excess_db * (1 - 1 / compressor.ratio)
    apply_gains_db(audio, -_limit_decay_rate(reduction_db, compressor.release_db_per_second))


def apply_dynamic_equalizer(audio: Audio, equalizer: Equalizer, amounts: Curve) -> None:
    """Blend `audio` in place from flat, where a block's amount is 0, to `equalizer` at 1."""
    difference_filter = design_difference_filter(equalizer)
    # In reverse order, each chunk is read before the previous chunk's filter tail reaches it.
    for chunk in reversed(split_chunks(audio.shape[1])):
        samples = audio[:, chunk].copy()
        apply_gains(samples, amounts[_get_chunk_blocks(chunk)])
        add_convolution(audio[:, chunk.start :], samples, difference_filter)


def measure_true_peaks_db(audio: Audio) -> Curve:
    """Return the inter-sample peak of each block."""
    peaks = create_block_curve(audio.shape[1])
    for chunk in split_chunks(audio.shape[1]):
        channel_peaks = [_measure_chunk_peaks(channel, chunk) for channel in audio]
        peaks[_get_chunk_blocks(chunk)] = np.max(channel_peaks, axis=0)
    return convert_power_to_db(peaks * peaks)


def compute_limiter_reduction_db(peaks_db: Curve, ceiling_db: float) -> Curve:
    """Return the look-ahead gain reduction that keeps every block at or below `ceiling_db`."""
    excess_db = (peaks_db - ceiling_db).clip(min=0)
    # Gain is interpolated towards the next block's, so that block needs the reduction too.
    excess_db[1:] = np.maximum(excess_db[1:], excess_db[:-1])
    released_db = _limit_decay_rate(excess_db, LIMITER_RELEASE_DB_PER_SECOND)
    return _limit_decay_rate(released_db[::-1], LIMITER_ATTACK_DB_PER_SECOND)[::-1]


def _get_chunk_blocks(chunk: slice) -> slice:
    return slice(chunk.start // BLOCK_SIZE, chunk.stop // BLOCK_SIZE)


def _measure_chunk_peaks(channel: Curve, chunk: slice) -> Curve:
    # One block of context on each side keeps the resampler's edge ringing out of the result.
    context_size = min(chunk.start, BLOCK_SIZE)
    samples = channel[chunk.start - context_size : chunk.stop + BLOCK_SIZE]
    magnitudes = np.abs(soxr.resample(samples, 1, TRUE_PEAK_OVERSAMPLING))
    end_index = context_size + len(channel[chunk])
    block_indexes = np.arange(context_size, end_index, BLOCK_SIZE) * TRUE_PEAK_OVERSAMPLING
    return np.maximum.reduceat(magnitudes[: end_index * TRUE_PEAK_OVERSAMPLING], block_indexes)


def _limit_decay_rate(curve_db: Curve, db_per_second: float) -> Curve:
    """Return the lowest curve above `curve_db` that falls no faster than `db_per_second`."""
    slope_db = np.arange(len(curve_db)) * (db_per_second / BLOCK_RATE_HZ)
    return np.asarray(np.maximum.accumulate(curve_db + slope_db) - slope_db, dtype=np.float32)
