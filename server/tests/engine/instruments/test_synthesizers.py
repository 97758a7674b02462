import pytest

from earmark.engine.instruments.patches import FmSource, SubBassSource, SubtractiveSource
from earmark.engine.instruments.synthesizers import (
    render_fm_note,
    render_sub_bass_note,
    render_subtractive_note,
)
from earmark.engine.output import SAMPLE_RATE_HZ
from tests.support.signals import find_strongest_frequency_hz, measure_band_db, slice_seconds


def test_subtractive_note_is_in_tune():
    audio = render_subtractive_note(SubtractiveSource(), 440, SAMPLE_RATE_HZ)

    assert find_strongest_frequency_hz(audio) == pytest.approx(440, abs=0.3)


def test_high_sawtooth_has_no_aliases_below_its_fundamental():
    source = SubtractiveSource(open_cutoff_hz=20_000, closed_cutoff_hz=20_000)

    audio = render_subtractive_note(source, 2093, SAMPLE_RATE_HZ)

    assert measure_band_db(audio, 0, 2000) < -65


def test_filter_closes_during_a_note():
    audio = render_subtractive_note(SubtractiveSource(closed_cutoff_hz=500), 220, SAMPLE_RATE_HZ)

    attack, tail = slice_seconds(audio, 0, 0.1), slice_seconds(audio, 0.9, 1)
    assert measure_band_db(tail, 2000, 8000) < measure_band_db(attack, 2000, 8000) - 20


def test_high_bell_has_no_aliases_below_its_fundamental():
    source = FmSource(frequency_ratio=3.5, modulation_index=3, modulation_decay_seconds=10)

    audio = render_fm_note(source, 1760, SAMPLE_RATE_HZ)

    assert measure_band_db(audio, 0, 1700) < -65


def test_808_slides_up_an_octave():
    audio = render_sub_bass_note(SubBassSource(drive=4), 50, 2 * SAMPLE_RATE_HZ, [(1, 12)])

    assert find_strongest_frequency_hz(slice_seconds(audio, 0.1, 1)) == pytest.approx(50, abs=0.3)
    assert find_strongest_frequency_hz(slice_seconds(audio, 1.1, 2)) == pytest.approx(100, abs=0.3)
