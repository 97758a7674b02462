"""The division of each note's duration between its vowel and the consonants after it."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from earmark.engine.composition.prosody import sum_phone_seconds
from earmark.engine.vocals.phones import SONORANTS, VOWELS, get_phone_class

Seconds = NDArray[np.float64]

MEDIAN_DURATION_WEIGHT = 0.35  # Damps the outliers among the speech model's phone durations.
MAX_LEADING_CONSONANT_SECONDS = 0.14  # Fits in the shortest rest between lines.
SONORANT_STRETCH_RATIO = 1.2  # Relative to other consonants: a sonorant carries the pitch.
MIN_VOWEL_SHARE = 0.2
MIN_LAST_CODA_STRETCH_RATIO = 0.8


@dataclass(frozen=True)
class Articulation:
    vowel_weight: float  # Above 1, a vowel takes a larger share of its note than in speech.
    max_consonant_stretch_ratio: float  # Relative to speech. Large ratios smear plosive bursts.
    min_last_vowel_seconds: float = 0  # The last consonants are shortened to leave this much.


def limit_total(durations: Seconds, max_seconds: float) -> None:
    if durations.sum() > max_seconds:
        durations *= max_seconds / durations.sum()


def estimate_clear_durations(phones: tuple[str, ...], spoken_durations: Seconds) -> Seconds:
    """Return the durations of clearly articulated `phones` at the natural speaking rate."""
    median_durations = np.array([sum_phone_seconds([phone]) for phone in phones])
    durations: Seconds = (
        spoken_durations * (median_durations / spoken_durations) ** MEDIAN_DURATION_WEIGHT
    )
    durations *= [get_phone_class(phone).duration_ratio for phone in phones]
    return durations


def fit_phone_durations(
    phones: tuple[str, ...],
    spoken_durations: Seconds,
    note_durations: Seconds,
    articulation: Articulation,
) -> Seconds:
    """Give each note its vowel and the consonants up to the next vowel."""
    durations = estimate_clear_durations(phones, spoken_durations)
    vowel_indices = np.flatnonzero(np.isin(phones, VOWELS))
    max_ratios = articulation.max_consonant_stretch_ratio * np.where(
        np.isin(phones, SONORANTS), SONORANT_STRETCH_RATIO, 1
    )
    max_consonant_totals = note_durations * (1 - MIN_VOWEL_SHARE)
    max_last_coda_seconds = max(
        note_durations[-1] - articulation.min_last_vowel_seconds,
        MIN_LAST_CODA_STRETCH_RATIO * durations[vowel_indices[-1] + 1 :].sum(),
    )
    max_consonant_totals[-1] = min(max_consonant_totals[-1], max_last_coda_seconds)
    durations[vowel_indices] *= articulation.vowel_weight
    limit_total(durations[: vowel_indices[0]], MAX_LEADING_CONSONANT_SECONDS)
    for note_index, (vowel_index, end_index) in enumerate(pairwise([*vowel_indices, len(phones)])):
        consonants = slice(vowel_index + 1, end_index)
        ratio = note_durations[note_index] / durations[vowel_index:end_index].sum()
        durations[consonants] *= np.minimum(ratio, max_ratios[consonants])
        limit_total(durations[consonants], max_consonant_totals[note_index])
        durations[vowel_index] = note_durations[note_index] - durations[consonants].sum()
    return durations
