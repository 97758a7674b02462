"""Smoothing of per-frame control curves."""

import numpy as np
from numpy.typing import ArrayLike, NDArray

from earmark.engine.vocals.speech_model import FRAME_SECONDS


def smooth_curve(curve: ArrayLike, window_seconds: float) -> NDArray[np.float64]:
    """Convolve with a centred Hann window, extending the first and last values."""
    radius = round(window_seconds / FRAME_SECONDS / 2)
    window = np.hanning(2 * radius + 3)[1:-1]
    smoothed = np.convolve(np.pad(curve, radius, mode="edge"), window / window.sum(), mode="valid")
    return smoothed.astype(np.float64)
