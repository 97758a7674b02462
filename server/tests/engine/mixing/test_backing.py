from dataclasses import replace

import numpy as np
import pytest

from earmark.engine.arrangement.arranger import arrange_score
from earmark.engine.composer import render_backing_stems
from earmark.engine.dsp.loudness import measure_loudness_lufs
from earmark.engine.instruments.sampler import find_soundfont
from earmark.engine.options import Genre
from tests.support.arrangements import build_score
from tests.support.signals import measure_band_db, measure_rms_db, slice_seconds

VERSE_SECONDS = (4, 12)
CHORUS_SECONDS = (20, 24)
ENDING_START_SECONDS = 34


def render_backing(score):
    stems = render_backing_stems(score, arrange_score(score), find_soundfont())
    return sum(frames.T.astype(np.float32) for frames in stems.values()) / 32_768


@pytest.fixture(scope="module", params=Genre)
def backing(request):
    return render_backing(build_score(request.param))


def test_band_is_louder_in_the_chorus_than_in_the_verse(backing):
    verse, chorus = slice_seconds(backing, *VERSE_SECONDS), slice_seconds(backing, *CHORUS_SECONDS)

    assert measure_loudness_lufs(chorus) > measure_loudness_lufs(verse) + 2


def test_band_never_falls_silent_for_a_second(backing):
    windows = [slice_seconds(backing, start, start + 1) for start in range(ENDING_START_SECONDS)]

    assert min(map(measure_rms_db, windows)) > measure_rms_db(backing) - 15


def test_band_loses_under_2_lu_on_a_mono_speaker(backing):
    mono = backing.mean(axis=0, keepdims=True)

    assert measure_loudness_lufs(mono) > measure_loudness_lufs(backing) - 2


def test_band_leaves_headroom_for_the_vocal(backing):
    assert np.abs(backing).max() < 0.7


def test_song_ends_in_silence(backing):
    assert measure_rms_db(backing[:, -2000:]) < -70


def test_music_gives_way_to_the_voice_in_the_formant_band():
    score = build_score(Genre.ROCK)

    under_line = slice_seconds(render_backing(score), 20.2, 21.8)
    instrumental = slice_seconds(render_backing(replace(score, vocal_lines=())), 20.2, 21.8)

    assert measure_band_db(under_line, 1500, 3000) < measure_band_db(instrumental, 1500, 3000) - 1
