"""`earmark generate-song`, with the real screener, lyric writer and composer."""

import json

import numpy as np
import pytest
import soundfile
from click.testing import CliRunner

from earmark.engine.commands import generate_song
from earmark.engine.mixing.gaps import list_key_term_gaps, write_gap_mix
from earmark.engine.output import StemKind, TimedWord
from tests.support.signals import (
    measure_reference_lufs,
    measure_reference_true_peak_db,
    measure_rms_db,
    slice_seconds,
)

NOTES = b"The nucleus controls the cell.\nRibosomes make protein.\nBacteria have no nucleus.\n"


def run_command(directory, notes):
    (directory / "notes.txt").write_bytes(notes)
    options = ["--title", "Cells", "--genre", "pop", "--length", "short", "--seed", "3"]
    paths = [str(directory / "notes.txt"), "--output-directory", str(directory / "song")]
    return CliRunner().invoke(generate_song, [*options, *paths], catch_exceptions=False)


def read_audio(path):
    return soundfile.read(path, dtype="float32")[0].T


def read_lyrics(directory):
    return json.loads((directory / "lyrics.json").read_text(encoding="utf-8"))


def read_words(directory):
    return [TimedWord(**word) for line in read_lyrics(directory)["lines"] for word in line["words"]]


@pytest.fixture(scope="module")
def song_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("generate-song")
    run_command(directory, NOTES)
    return directory / "song"


@pytest.fixture(scope="module")
def mix(song_directory):
    return read_audio(song_directory / "mix.mp3")


def test_command_writes_the_documented_files(song_directory):
    stem_names = {"vocals.flac", "drums.flac", "bass.flac", "music.flac"}

    names = {path.name for path in song_directory.iterdir()}

    assert names == {"mix.mp3", "score.mid", "lyrics.json", *stem_names}


def test_lyrics_file_has_the_documented_keys(song_directory):
    lyrics = read_lyrics(song_directory)

    line_keys = {"text", "spoken_text", "section", "source_spans", "start_ms", "end_ms", "words"}
    assert lyrics.keys() == {"lines", "fact_count", "covered_fact_count"}
    assert lyrics["lines"][0].keys() == line_keys
    assert lyrics["lines"][0]["words"][0].keys() == {"text", "start_ms", "end_ms", "is_key_term"}


def test_stems_are_stereo_44100_hz_and_equally_long(song_directory):
    infos = [soundfile.info(song_directory / stem.file_name) for stem in StemKind]

    formats = {(info.samplerate, info.channels, info.frames) for info in infos}

    assert formats == {(44_100, 2, infos[0].frames)}


def test_stems_sum_to_the_mix(song_directory, mix):
    stem_sum = sum(read_audio(song_directory / stem.file_name) for stem in StemKind)

    assert np.corrcoef(stem_sum[0, : mix.shape[1]], mix[0])[0, 1] > 0.98


def test_mix_has_streaming_loudness(mix):
    assert measure_reference_lufs(mix) == pytest.approx(-14, abs=0.5)


def test_decoded_true_peak_is_at_most_minus_1_dbtp(mix):
    assert measure_reference_true_peak_db(mix) <= -1


def test_vocal_stem_sounds_during_every_word(song_directory):
    vocals = read_audio(song_directory / "vocals.flac")

    levels_db = [
        measure_rms_db(slice_seconds(vocals, word.start_ms / 1000, word.end_ms / 1000))
        for word in read_words(song_directory)
    ]

    assert min(levels_db) > -40


def test_gap_mix_has_the_length_and_loudness_of_the_mix(song_directory, mix, tmp_path):
    gaps_ms = list_key_term_gaps(read_words(song_directory), duration_ms=90_000)

    write_gap_mix(song_directory, gaps_ms, tmp_path / "gaps.mp3")

    gap_mix = read_audio(tmp_path / "gaps.mp3")
    assert gap_mix.shape == mix.shape
    assert measure_reference_lufs(gap_mix) == pytest.approx(measure_reference_lufs(mix), abs=0.3)


def test_same_notes_and_seed_give_the_same_mix(song_directory, tmp_path):
    run_command(tmp_path, NOTES)

    assert (tmp_path / "song/mix.mp3").read_bytes() == (song_directory / "mix.mp3").read_bytes()


@pytest.mark.parametrize(
    ("notes", "expected_cause"),
    [
        (b"https://example.com/a\nhttps://example.com/b\n", "only links or images"),
        (NOTES + b"I am going to kill you after school tomorrow.\n", "blocked the notes"),
        (NOTES + b"\xff\xfe", "not UTF-8"),
    ],
)
def test_refused_notes_give_one_line_and_no_files(notes, expected_cause, tmp_path):
    result = run_command(tmp_path, notes)

    (message,) = result.output.splitlines()
    assert result.exit_code == 1
    assert expected_cause in message
    assert not (tmp_path / "song").exists()
