import subprocess
import sys
from dataclasses import replace

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.composition.prosody import load_phone_durations_ms
from earmark.engine.dsp.signals import count_samples
from earmark.engine.lyrics.types import LineRole, LyricLine, LyricSection, LyricWord, SectionKind
from earmark.engine.options import Genre
from earmark.engine.speech.types import SpokenWord, Syllable
from earmark.engine.vocals.phones import VOWELS
from earmark.engine.vocals.renderer import render_vocals
from tests.support.lead_sheets import (
    build_lyric_section,
    build_lyrics,
    compose_example,
    compose_lyrics,
)
from tests.support.signals import measure_rms_db, slice_seconds


def build_tuples(elements, min_size, max_size):
    return st.lists(elements, min_size=min_size, max_size=max_size).map(tuple)


CONSONANTS = sorted(load_phone_durations_ms().keys() - VOWELS)
CLUSTERS = build_tuples(st.sampled_from(CONSONANTS), 0, 3)
SYLLABLES = st.builds(Syllable, CLUSTERS, st.sampled_from(VOWELS), CLUSTERS, st.integers(0, 2))
SPOKEN_WORDS = st.builds(
    SpokenWord, st.sampled_from(["the", "café"]), build_tuples(SYLLABLES, 1, 3)
)
WORDS = st.builds(LyricWord, st.just("word"), build_tuples(SPOKEN_WORDS, 1, 2), st.booleans())
LINES = st.builds(
    LyricLine, build_tuples(WORDS, 1, 3), st.sampled_from(LineRole), st.none(), st.just(())
)
SECTIONS = st.builds(LyricSection, st.sampled_from(SectionKind), build_tuples(LINES, 1, 3))


@pytest.fixture(scope="module")
def score():
    example = compose_example(Genre.RAP)
    return replace(example, vocal_lines=example.vocal_lines[:7])


@pytest.fixture(scope="module")
def vocals(score):
    return render_vocals(score)


def list_words(vocals):
    return [word for line in vocals.lines for word in line.words]


def measure_quietest_word_db(vocals):
    return min(
        measure_rms_db(slice_seconds(vocals.lead, word.start_ms / 1000, word.end_ms / 1000))
        for word in list_words(vocals)
    )


def test_layers_last_the_whole_song(score, vocals):
    sample_count = count_samples(score.duration_seconds)

    assert (vocals.lead.shape, vocals.backing.shape) == ((sample_count,), (2, sample_count))


def test_same_score_gives_identical_audio(score, vocals):
    repeat = render_vocals(score)

    assert np.array_equal(repeat.lead, vocals.lead)
    assert np.array_equal(repeat.backing, vocals.backing)


def test_every_displayed_word_is_timed_in_order(score, vocals):
    expected_texts = [word.text for line in score.vocal_lines for word in line.line.words]

    assert [word.text for word in list_words(vocals)] == expected_texts


def test_every_layer_is_silent_outside_the_word_timings(vocals):
    layers = np.vstack([vocals.lead, vocals.backing])

    for word in list_words(vocals):
        slice_seconds(layers, (word.start_ms - 1) / 1000, (word.end_ms + 1) / 1000)[:] = 0

    assert not layers.any()


@pytest.mark.parametrize("genre", [Genre.ROCK, Genre.TRAP])
@pytest.mark.parametrize("kind", [SectionKind.VERSE, SectionKind.CHORUS])
@pytest.mark.parametrize("text", ["A", "precipitation " * 8], ids=["1 syllable", "40 syllables"])
def test_line_of_any_length_is_sung_whole(text, kind, genre):
    score = compose_lyrics(build_lyrics(build_lyric_section(kind, text)), genre)

    assert measure_quietest_word_db(render_vocals(score)) > -30


@settings(derandomize=True, max_examples=20, deadline=None)
@given(build_tuples(SECTIONS, 1, 2), st.sampled_from(Genre), st.integers())
def test_any_syllables_give_separate_audible_words(sections, genre, seed):
    vocals = render_vocals(compose_lyrics(build_lyrics(*sections), genre, seed))

    times_ms = [time for word in list_words(vocals) for time in (word.start_ms, word.end_ms)]

    assert times_ms == sorted(times_ms)
    assert measure_quietest_word_db(vocals) > -40


def test_import_prints_no_warning():
    command = [sys.executable, "-c", "import earmark.engine.vocals.renderer"]

    assert subprocess.run(command, capture_output=True, check=True).stderr == b""
