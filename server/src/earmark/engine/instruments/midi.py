"""Writes the vocal melody and the arrangement as a Standard MIDI File."""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

from mido import Message, MetaMessage, MidiFile, MidiTrack, bpm2tempo

from earmark.engine.arrangement.styles import DrumPart
from earmark.engine.arrangement.types import NoteEvent, Track
from earmark.engine.composition.score import Score
from earmark.engine.instruments.patches import load_patches

TICKS_PER_BEAT = 480
PERCUSSION_CHANNEL = 9
MELODIC_CHANNELS = [channel for channel in range(16) if channel != PERCUSSION_CHANNEL]
VOCAL_PROGRAM = 53
VOCAL_VELOCITY = 0.8


class MidiEvent(NamedTuple):
    tick: int
    velocity: int  # 0 ends the note, and sorts before a note that starts on the same tick.
    pitch: int


def write_midi_file(score: Score, tracks: Sequence[Track], path: Path) -> None:
    channels = iter(MELODIC_CHANNELS)
    vocal_notes = [
        NoteEvent(note.start_beat, note.duration_beats, note.pitch, VOCAL_VELOCITY)
        for line in score.vocal_lines
        for note in line.notes
    ]
    midi_tracks = [
        MidiTrack([MetaMessage("set_tempo", tempo=bpm2tempo(score.tempo_bpm))]),
        _build_track("Vocals", next(channels), VOCAL_PROGRAM, _list_events(vocal_notes, score)),
    ]
    for track in tracks:
        channel = PERCUSSION_CHANNEL if isinstance(track.part, DrumPart) else next(channels)
        program = load_patches()[track.patch_name].program
        events = _list_events(track.list_notes(), score)
        midi_tracks.append(_build_track(track.name, channel, program, events))
    MidiFile(ticks_per_beat=TICKS_PER_BEAT, tracks=midi_tracks).save(path)


def _list_events(notes: Sequence[NoteEvent], score: Score) -> Iterator[MidiEvent]:
    """Notes keep their swing but not their timing jitter, so they edit well in a sequencer."""
    ticks_per_second = TICKS_PER_BEAT * score.tempo_bpm / 60
    for note in notes:
        for beat, velocity in ((note.start_beat, round(127 * note.velocity)), (note.end_beat, 0)):
            tick = round(score.convert_beat_to_seconds(beat) * ticks_per_second)
            yield MidiEvent(tick, velocity, note.pitch)


def _build_track(name: str, channel: int, program: int, events: Iterator[MidiEvent]) -> MidiTrack:
    track = MidiTrack(
        [
            MetaMessage("track_name", name=name),
            Message("program_change", channel=channel, program=program),
        ]
    )
    previous_tick = 0
    for tick, velocity, pitch in sorted(events):
        values = {"note": pitch, "velocity": velocity, "time": tick - previous_tick}
        track.append(Message("note_on", skip_checks=True, channel=channel, **values))
        previous_tick = tick
    return track
