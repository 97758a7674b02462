"""The mapping from sung time to spoken time that puts each vowel on its note."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.articulation import Articulation, Seconds, fit_phone_durations
from earmark.engine.vocals.phones import DIPHTHONGS, VOWELS
from earmark.engine.vocals.speech_model import FRAME_SECONDS, Speech

PADDING_SECONDS = 0.03
# The part of a phone that is held; a diphthong is held on its first target.
MONOPHTHONG_NUCLEUS = (0.4, 0.78)
DIPHTHONG_NUCLEUS = (0.2, 0.55)
SUSTAINED_MONOPHTHONG_NUCLEUS = (0.45, 0.55)
SUSTAINED_DIPHTHONG_NUCLEUS = (0.35, 0.45)
MIN_SUSTAINED_SECONDS = 0.35
TRANSITION_STRETCH_EXPONENT = 0.7


@dataclass(frozen=True)
class TimeWarp:
    """Sung times count from the first vowel onset. `phones` excludes the two silences."""

    phones: tuple[str, ...]
    phone_boundaries: Seconds
    frame_times: Seconds
    spoken_frames: NDArray[np.float64]  # The fractional speech frame for each sung frame.

    @property
    def frame_phone_indices(self) -> NDArray[np.intp]:
        return self.phone_boundaries[1:-1].searchsorted(self.frame_times, "right")

    @property
    def vowel_spans(self) -> tuple[Seconds, Seconds]:
        """The start times of the vowels, and their end times."""
        indices = np.flatnonzero(np.isin(self.phones, VOWELS))
        return self.phone_boundaries[indices], self.phone_boundaries[indices + 1]

    def mark_frames(self, phones: tuple[str, ...]) -> NDArray[np.bool_]:
        """Return whether each frame belongs to one of `phones`."""
        return np.isin(self.phones, phones)[self.frame_phone_indices]

    def warp_frames(self, frames: NDArray[np.float32]) -> NDArray[np.float32]:
        """Interpolate the rows of the two-dimensional `frames` at the sung frame times."""
        fractions, indices = np.modf(self.spoken_frames.clip(0, len(frames) - 2))
        before, after = frames[indices.astype(int)], frames[indices.astype(int) + 1]
        warped: NDArray[np.float32] = before + (after - before) * fractions[:, None].astype(
            np.float32
        )
        return warped


def get_nucleus(phone: str, is_sustained: bool) -> tuple[float, float]:
    if phone in DIPHTHONGS:
        return SUSTAINED_DIPHTHONG_NUCLEUS if is_sustained else DIPHTHONG_NUCLEUS
    return SUSTAINED_MONOPHTHONG_NUCLEUS if is_sustained else MONOPHTHONG_NUCLEUS


def split_at_nuclei(
    phones: tuple[str, ...], spoken_durations: Seconds, sung_durations: Seconds
) -> tuple[Seconds, Seconds]:
    """Return three spoken and three sung durations per phone: attack, nucleus and release.

    The nucleus stretches more than the formant transitions around it. A sustained vowel keeps them
    at their spoken rate, because a slow transition is heard as another syllable.
    """
    is_sustained = sung_durations > MIN_SUSTAINED_SECONDS
    nuclei = np.array(list(map(get_nucleus, phones, is_sustained)))
    spoken_parts = np.diff(nuclei, prepend=0, append=1) * spoken_durations[:, None]
    ratios = sung_durations / spoken_durations
    transition_ratios = np.where(is_sustained, 1, ratios**TRANSITION_STRETCH_EXPONENT)
    sung_parts = spoken_parts * np.minimum(ratios, transition_ratios)[:, None]
    sung_parts[:, 1] += sung_durations - sung_parts.sum(axis=1)
    return spoken_parts.ravel(), sung_parts.ravel()


def accumulate_padded(start_seconds: float, durations: Seconds) -> Seconds:
    return np.cumsum(
        [start_seconds - PADDING_SECONDS, PADDING_SECONDS, *durations, PADDING_SECONDS]
    )


def build_time_warp(
    speech: Speech, note_boundaries: Seconds, articulation: Articulation
) -> TimeWarp:
    phones = speech.phones[1:-1]
    spoken_durations = np.diff(speech.phone_ends[:-1])
    sung_durations = fit_phone_durations(
        phones, spoken_durations / speech.stretch_ratio, np.diff(note_boundaries), articulation
    )
    start_seconds = -float(sung_durations[: np.isin(phones, VOWELS).argmax()].sum())
    spoken_parts, sung_parts = split_at_nuclei(phones, spoken_durations, sung_durations)
    sung_knots = accumulate_padded(start_seconds, sung_parts)
    spoken_knots = accumulate_padded(speech.phone_ends[0], spoken_parts)
    frame_times = np.arange(sung_knots[0], sung_knots[-1], FRAME_SECONDS)
    return TimeWarp(
        phones=phones,
        phone_boundaries=np.cumsum([start_seconds, *sung_durations]),
        frame_times=frame_times,
        spoken_frames=np.interp(frame_times, sung_knots, spoken_knots) / FRAME_SECONDS,
    )
