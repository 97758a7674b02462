import numpy as np
import pytest

from earmark.engine.composition.prosody import sum_phone_seconds
from earmark.engine.vocals.articulation import Articulation, fit_phone_durations

SUSTAINED = Articulation(vowel_weight=1, max_consonant_stretch_ratio=2, min_last_vowel_seconds=0.55)


def fit_syllable(arpabet, note_seconds):
    phones = tuple(arpabet.split())
    spoken_durations = np.array([sum_phone_seconds([phone]) for phone in phones])
    return fit_phone_durations(phones, spoken_durations, np.array([note_seconds]), SUSTAINED)


def test_vowel_and_coda_fill_the_note():
    assert fit_syllable("b eh n d z", 0.6)[1:].sum() == pytest.approx(0.6)


def test_last_coda_is_shortened_for_the_held_vowel():
    assert fit_syllable("b eh n d z", 0.8)[1] == pytest.approx(0.55)


def test_last_coda_stays_audible_on_a_short_note():
    assert fit_syllable("b eh n d z", 0.5)[2:].min() > 0.03
