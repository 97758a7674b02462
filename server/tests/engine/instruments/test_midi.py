from dataclasses import replace

import pytest
from mido import MidiFile

from earmark.engine.arrangement.arranger import arrange_score
from earmark.engine.instruments.midi import write_midi_file
from earmark.engine.options import Genre
from tests.support.arrangements import build_score


def export_score(score, directory):
    write_midi_file(score, arrange_score(score), directory / "score.mid")
    return MidiFile(directory / "score.mid")


def list_note_starts(midi_file, track_name):
    track = next(track for track in midi_file.tracks if track.name == track_name)
    return [message for message in track if message.type == "note_on" and message.velocity]


@pytest.mark.parametrize("genre", Genre)
def test_midi_file_lasts_as_long_as_the_song(genre, tmp_path):
    score = replace(build_score(genre), tempo_bpm=100)

    assert export_score(score, tmp_path).length == pytest.approx(score.duration_seconds, abs=0.5)


def test_vocal_track_holds_the_melody(tmp_path):
    score = build_score()

    messages = list_note_starts(export_score(score, tmp_path), "Vocals")

    expected_pitches = [note.pitch for line in score.vocal_lines for note in line.notes]
    assert [message.note for message in messages] == expected_pitches


def test_drums_use_the_percussion_channel(tmp_path):
    messages = list_note_starts(export_score(build_score(), tmp_path), "Drums")

    assert {message.channel for message in messages} == {9}
