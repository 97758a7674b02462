import numpy as np
import pytest
import soundfile

from earmark.engine.mixing.audio_files import convert_to_pcm, write_stem
from earmark.engine.mixing.gaps import list_key_term_gaps, mute_gaps, write_gap_mix
from earmark.engine.output import BACKING_STEMS, StemKind, TimedWord
from tests.support.signals import create_tone, measure_band_db, slice_seconds

VOCAL_HZ = 1000
BAND_HZ = 200


@pytest.fixture
def gap_mix(tmp_path):
    """Three seconds of a vocal tone over a band tone, with a gap in the middle second."""
    write_stem(convert_to_pcm(create_tone(VOCAL_HZ, 3)), tmp_path / StemKind.VOCALS.file_name)
    for stem in BACKING_STEMS:
        write_stem(convert_to_pcm(create_tone(BAND_HZ, 3) / 3), tmp_path / stem.file_name)
    write_gap_mix(tmp_path, [(1000, 2000)], tmp_path / "gaps.mp3")
    return soundfile.read(tmp_path / "gaps.mp3")[0].T


def measure_vocal_share_db(audio):
    return measure_band_db(audio, VOCAL_HZ - 100, VOCAL_HZ + 100)


def test_only_the_band_plays_inside_a_gap(gap_mix):
    assert measure_vocal_share_db(slice_seconds(gap_mix, 1, 2)) < -60


def test_vocal_keeps_its_balance_outside_a_gap(gap_mix):
    assert measure_vocal_share_db(slice_seconds(gap_mix, 2.02, 2.2)) == pytest.approx(-3, abs=0.2)


def test_gap_is_silent_from_its_first_sample_to_its_last():
    vocals = create_tone(VOCAL_HZ)

    mute_gaps(vocals, [(333, 667)])

    assert np.abs(slice_seconds(vocals, 0.333, 0.667)).max() < 1e-4


def test_gap_edges_do_not_click():
    vocals = create_tone(BAND_HZ, phase=np.pi / 2)

    mute_gaps(vocals, [(400, 600)])

    assert measure_band_db(vocals, 1000, 20_000) < -60


def test_gaps_may_overlap_and_pass_the_ends_of_the_song():
    vocals = create_tone(VOCAL_HZ)

    mute_gaps(vocals, [(0, 600), (500, 5000)])

    assert np.abs(vocals).max() < 1e-4


def test_gap_covers_the_rest_after_a_key_term():
    words = [TimedWord("nucleus", 1000, 1500, True), TimedWord("Then", 3000, 3200, False)]

    assert list_key_term_gaps(words, duration_ms=9000) == [(1000, 3000)]


def test_gap_of_the_last_word_runs_to_the_end_of_the_song():
    assert list_key_term_gaps([TimedWord("nucleus", 1000, 1500, True)], 9000) == [(1000, 9000)]
