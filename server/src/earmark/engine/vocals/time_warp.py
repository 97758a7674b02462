"""The mapping from sung time to spoken time that puts each vowel on its note."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from earmark.engine.vocals.phones import DIPHTHONGS, SONORANTS, VOWELS
from earmark.engine.vocals.speech_model import FRAME_SECONDS, Speech

Seconds = NDArray[np.float64]

MAX_LEADING_CONSONANT_SECONDS = 0.17  # Fits in the shortest rest between lines.
SONORANT_STRETCH_RATIO = 1.25  # Relative to other consonants: a sonorant carries the pitch.
MIN_VOWEL_SHARE = 0.25
PADDING_SECONDS = 0.03
# The part of a vowel that is held; a diphthong is held on its first target.
MONOPHTHONG_NUCLEUS = (0.3, 0.7)
DIPHTHONG_NUCLEUS = (0.2, 0.55)


@dataclass(frozen=True)
class Articulation:
    vowel_weight: float  # Above 1, a vowel takes a larger share of its note than in speech.
    max_consonant_stretch_ratio: float  # Large ratios smear plosive bursts.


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

    @property
    def vowel_spans(self) -> tuple[Seconds, Seconds]:
        """The start times of the vowels, and their end times."""
        indices = np.flatnonzero(np.isin(self.phones, VOWELS))
        return self.phone_boundaries[indices], self.phone_boundaries[indices + 1]

    def warp_frames(self, frames: NDArray[np.float32]) -> NDArray[np.float32]:
        """Interpolate the rows of the two-dimensional `frames` at the sung frame times."""
        fractions, indices = np.modf(self.spoken_frames.clip(0, len(frames) - 2))
        before, after = frames[indices.astype(int)], frames[indices.astype(int) + 1]
        warped: NDArray[np.float32] = before + (after - before) * fractions[:, None].astype(
            np.float32
        )
        return warped


def limit_total(durations: Seconds, max_seconds: float) -> None:
    durations *= max_seconds / max(durations.sum(), max_seconds)


def fit_phone_durations(
    phones: tuple[str, ...],
    spoken_durations: Seconds,
    note_durations: Seconds,
    articulation: Articulation,
) -> Seconds:
    """Give each note its vowel and the consonants up to the next vowel."""
    durations = spoken_durations.copy()
    vowel_indices = np.flatnonzero(np.isin(phones, VOWELS))
    max_ratios = articulation.max_consonant_stretch_ratio * np.where(
        np.isin(phones, SONORANTS), SONORANT_STRETCH_RATIO, 1
    )
    durations[vowel_indices] *= articulation.vowel_weight
    limit_total(durations[: vowel_indices[0]], MAX_LEADING_CONSONANT_SECONDS)
    note_spans = pairwise([*vowel_indices, len(phones)])
    for (vowel_index, end_index), note_seconds in zip(note_spans, note_durations, strict=True):
        consonants = slice(vowel_index + 1, end_index)
        ratio = note_seconds / durations[vowel_index:end_index].sum()
        durations[consonants] *= np.minimum(ratio, max_ratios[consonants])
        limit_total(durations[consonants], note_seconds * (1 - MIN_VOWEL_SHARE))
        durations[vowel_index] = note_seconds - durations[consonants].sum()
    return durations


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
    speech: Speech, note_boundaries: Seconds, articulation: Articulation
) -> TimeWarp:
    phones = speech.phones[1:-1]
    spoken_durations = np.diff(speech.phone_ends[:-1])
    sung_durations = fit_phone_durations(
        phones, spoken_durations, np.diff(note_boundaries), articulation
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
