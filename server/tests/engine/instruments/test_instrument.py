from contextlib import closing

import numpy as np
import pytest

from earmark.engine.dsp.signals import count_samples
from earmark.engine.instruments.effects import apply_patch_effects
from earmark.engine.instruments.instrument import Articulation, Instrument
from earmark.engine.instruments.patches import KitSource, SubBassSource, load_patches
from earmark.engine.instruments.sampler import Preset, Sampler, find_soundfont
from tests.support.signals import find_strongest_frequency_hz, measure_band_db, measure_rms_db

SOURCES = {name: patch.source for name, patch in load_patches().items()}
PITCHED_PATCHES = [name for name, source in SOURCES.items() if not isinstance(source, KitSource)]
SUB_BASS_PATCHES = [name for name, source in SOURCES.items() if isinstance(source, SubBassSource)]


@pytest.fixture
def sampler():
    with closing(Sampler(find_soundfont())) as sampler:
        yield sampler


def play_note(sampler, patch_name, pitch, duration_seconds=0.5, is_second_take=False):
    instrument = Instrument(load_patches()[patch_name], sampler, is_second_take)
    return instrument.render_note(Articulation(pitch, velocity=0.8), duration_seconds)


def test_every_pitched_note_starts_and_ends_at_zero(sampler):
    notes = {name: play_note(sampler, name, 55, duration_seconds=0.1) for name in PITCHED_PATCHES}

    assert [name for name, audio in notes.items() if audio[:, [0, -1]].any()] == []


@pytest.mark.parametrize("patch_name", SUB_BASS_PATCHES)
def test_808_has_harmonics_that_a_phone_speaker_can_play(sampler, patch_name):
    note = play_note(sampler, patch_name, 33)

    audio = apply_patch_effects(note, load_patches()[patch_name], beat_seconds=0.5)

    assert measure_band_db(audio, 300, 2000) > -18


def test_piano_keys_are_equally_loud_on_a_mono_speaker(sampler):
    notes = [play_note(sampler, "grand_piano", pitch) for pitch in range(48, 84, 3)]

    assert np.ptp([measure_rms_db(audio.mean(axis=0)) for audio in notes]) < 2


@pytest.mark.parametrize(
    ("patch_name", "pitch"), [("picked_bass", 34), ("fingered_bass", 38), ("crunch_guitar", 40)]
)
def test_plucked_sample_sounds_within_10_ms(sampler, patch_name, pitch):
    audio = play_note(sampler, patch_name, pitch)

    assert np.abs(audio[:, : count_samples(0.01)]).max() > 0.2 * np.abs(audio).max()


def test_second_take_is_within_ten_cents_of_the_written_pitch(sampler):
    audio = play_note(sampler, "steel_guitar", 57, duration_seconds=1, is_second_take=True)

    assert abs(1200 * np.log2(find_strongest_frequency_hz(audio, max_hz=300) / 220)) < 10


def test_long_note_is_not_cut_to_the_length_of_an_earlier_short_one(sampler):
    instrument = Instrument(load_patches()["supersaw"], sampler)
    instrument.render_note(Articulation(60, velocity=0.8), duration_seconds=0.1)

    audio = instrument.render_note(Articulation(60, velocity=0.8), duration_seconds=0.5)

    np.testing.assert_array_equal(audio, play_note(sampler, "supersaw", 60))


def test_missing_preset_is_named(sampler):
    with pytest.raises(ValueError, match="bank=77, program=3"):
        sampler.render_note(Preset(77, 3), pitch=60, velocity=0.8, sample_count=100)


def test_missing_soundfont_names_the_setting(monkeypatch, tmp_path):
    monkeypatch.setenv("SOUNDFONT_PATH", str(tmp_path / "missing.sf2"))

    with pytest.raises(FileNotFoundError, match=r"SOUNDFONT_PATH.*missing\.sf2"):
        find_soundfont()
