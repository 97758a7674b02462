"""The mapping from sung time to spoken time that puts each vowel on its note."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.phones import DIPHTHONGS, VOWELS
from earmark.engine.vocals.speech_model import FRAME_SECONDS, Speech

Seconds = NDArray[np.float64]

MAX_LEADING_CONSONANT_SECONDS = 0.17  # Fits in the shortest rest between lines.
MAX_FINAL_CONSONANT_SECONDS = 0.24
MIN_VOWEL_SHARE = 0.3
PADDING_SECONDS = 0.03
# The part of a vowel that is held; a diphthong is held on its first target.
MONOPHTHONG_NUCLEUS = (0.3, 0.7)
DIPHTHONG_NUCLEUS = (0.2, 0.55)


@dataclass(frozen=True)
class TimeWarp:
    """Sung times count from the first vowel onset. `phones` excludes the two silences."""

    phones: tuple[str, ...]
    phone_boundaries: Seconds
    frame_times: Seconds
    spoken_frames: NDArray[np.float64]  # The fractional speech frame for each sung frame.

    @property
    def frame_phones(self) -> NDArray[np.str_]:
        return np.array(self.phones)[
            self.phone_boundaries[1:-1].searchsorted(self.frame_times, "right")
        ]

    def warp_frames(self, frames: NDArray[np.float32]) -> NDArray[np.float32]:
        """Interpolate the rows of the two-dimensional `frames` at the sung frame times."""
        fractions, indices = np.modf(self.spoken_frames.clip(0, len(frames) - 2))
        before, after = frames[indices.astype(int)], frames[indices.astype(int) + 1]
        warped: NDArray[np.float32] = before + (after - before) * fractions[:, None].astype(
            np.float32
        )
        return warped


def fit_phone_durations(
    spoken_durations: Seconds,
    vowel_indices: list[int],
    note_durations: Seconds,
    max_consonant_stretch_ratio: float,
) -> Seconds:
    """Give each note its vowel and the consonants up to the next vowel."""
    leading, *groups = np.split(spoken_durations.copy(), vowel_indices)
    leading *= MAX_LEADING_CONSONANT_SECONDS / max(leading.sum(), MAX_LEADING_CONSONANT_SECONDS)
    for group, note_seconds in zip(groups, note_durations, strict=True):
        consonants = group[1:]
        consonants *= min(note_seconds / group.sum(), max_consonant_stretch_ratio)
        max_seconds = note_seconds * (1 - MIN_VOWEL_SHARE)
        if group is groups[-1]:
            max_seconds = min(max_seconds, MAX_FINAL_CONSONANT_SECONDS)
        consonants *= max_seconds / max(consonants.sum(), max_seconds)
        group[0] = note_seconds - consonants.sum()
    return np.concatenate([leading, *groups])


def split_at_nuclei(
    phones: tuple[str, ...], spoken_durations: Seconds, sung_durations: Seconds
) -> tuple[Seconds, Seconds]:
    """Return three spoken and three sung durations per phone: attack, nucleus and release.

    A long note stretches its nucleus, so that formant transitions stay close to their spoken rate.
    """
    nuclei = np.array(
        [DIPHTHONG_NUCLEUS if phone in DIPHTHONGS else MONOPHTHONG_NUCLEUS for phone in phones]
    )
    spoken_parts = np.diff(nuclei, prepend=0, append=1) * spoken_durations[:, None]
    ratios = sung_durations / spoken_durations
    sung_parts = spoken_parts * np.minimum(ratios, np.sqrt(ratios))[:, None]
    sung_parts[:, 1] += sung_durations - sung_parts.sum(axis=1)
    return spoken_parts.ravel(), sung_parts.ravel()


def accumulate_padded(start_seconds: float, durations: Seconds) -> Seconds:
    return np.cumsum(
        [start_seconds - PADDING_SECONDS, PADDING_SECONDS, *durations, PADDING_SECONDS]
    )


def build_time_warp(
    speech: Speech, note_boundaries: Seconds, max_consonant_stretch_ratio: float
) -> TimeWarp:
    phones = speech.phones[1:-1]
    vowel_indices = [index for index, phone in enumerate(phones) if phone in VOWELS]
    spoken_durations = np.diff(speech.phone_ends[:-1])
    sung_durations = fit_phone_durations(
        spoken_durations, vowel_indices, np.diff(note_boundaries), max_consonant_stretch_ratio
    )
    start_seconds = -float(sung_durations[: vowel_indices[0]].sum())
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
