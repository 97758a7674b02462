"""Smoothing of per-frame control curves."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import ArrayLike, NDArray

from earmark.engine.vocals.speech_model import FRAME_SECONDS


def smooth_curve(curve: ArrayLike, window_seconds: float) -> NDArray[np.float64]:
    """Convolve the first axis with a centred Hann window, extending the first and last values."""
    values = np.asarray(curve, dtype=np.float64)
    radius = round(window_seconds / FRAME_SECONDS / 2)
    window = np.hanning(2 * radius + 3)[1:-1]
    window /= window.sum()
    padded = values.take(np.arange(-radius, len(values) + radius), axis=0, mode="clip")
    smoothed: NDArray[np.float64] = sliding_window_view(padded, len(window), axis=0) @ window
    return smoothed
