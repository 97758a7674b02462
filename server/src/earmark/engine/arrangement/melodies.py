"""Instrumental melodies: the hook, answers between vocal lines, and doubling of the last chorus."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from statistics import fmean

from earmark.engine.arrangement.accompaniment import get_step_velocity, resolve_single_pitch
from earmark.engine.arrangement.notation import count_pattern_beats, parse_pattern
from earmark.engine.arrangement.segments import Segment
from earmark.engine.arrangement.styles import MelodyPart, MelodyRole, Scene, Voicing
from earmark.engine.arrangement.types import NoteEvent
from earmark.engine.arrangement.voicings import OCTAVE, voice_chord
from earmark.engine.composition.harmony import find_chord
from earmark.engine.composition.score import Note, Score
from earmark.engine.lyrics.types import SectionKind

MELODY_VELOCITY = 0.82


def write_melody(
    part: MelodyPart, segment: Segment, score: Score, variant_index: int
) -> list[NoteEvent]:
    if hook := segment.section.instrumental_melody:
        return _play_melody(hook, part, segment) if MelodyRole.HOOK in part.roles else []
    notes = []
    if MelodyRole.DOUBLE in part.roles and segment.scene is Scene.FINAL_CHORUS:
        notes += _play_melody(_collect_sung_chorus_notes(score), part, segment)
    if MelodyRole.ANSWER in part.roles and segment.scene is not Scene.BUILD:
        for rest_index, (start_beat, end_beat) in enumerate(_find_vocal_rests(score, segment)):
            notes += _write_answer(part, segment, start_beat, end_beat, variant_index + rest_index)
    return notes


def _collect_sung_chorus_notes(score: Score) -> list[Note]:
    return [
        note
        for line in score.vocal_lines
        if line.section is SectionKind.CHORUS and not line.is_rapped
        for note in line.notes
    ]


def _play_melody(melody: Sequence[Note], part: MelodyPart, segment: Segment) -> list[NoteEvent]:
    """Return the notes of `melody` that start in `segment`, moved to the part's register."""
    if not melody:
        return []
    octave_count = round((part.center_pitch - fmean(note.pitch for note in melody)) / OCTAVE)
    return [
        NoteEvent(
            note.start_beat - segment.start_beat,
            note.duration_beats,
            note.pitch + OCTAVE * octave_count,
            MELODY_VELOCITY,
        )
        for note in melody
        if segment.start_beat <= note.start_beat < segment.end_beat
    ]


def _find_vocal_rests(score: Score, segment: Segment) -> Iterator[tuple[float, int]]:
    """Yield each rest between lines, from the segment's start and ending on a whole beat."""
    for line, next_line in pairwise(score.vocal_lines):
        start_beat = line.notes[-1].start_beat + line.notes[-1].duration_beats
        end_beat = min(next_line.notes[0].start_beat, segment.end_beat)
        if segment.start_beat <= start_beat < end_beat:
            yield start_beat - segment.start_beat, int(end_beat - segment.start_beat)


def _measure_riff_beats(riff: str) -> float:
    return count_pattern_beats(riff) - parse_pattern(riff)[0].start_beat


def _write_answer(
    part: MelodyPart, segment: Segment, start_beat: float, end_beat: int, variant_index: int
) -> list[NoteEvent]:
    """End one of the two longest riffs that fit the rest on `end_beat`."""
    riffs = [riff for riff in part.riffs if _measure_riff_beats(riff) <= end_beat - start_beat]
    longest_riffs = sorted(riffs, key=_measure_riff_beats)[-2:]
    if not longest_riffs:
        return []
    riff = longest_riffs[variant_index % len(longest_riffs)]
    scale = segment.section.scale
    lowest_pitch = part.center_pitch - OCTAVE * 2 // 3
    notes = []
    pitch = part.center_pitch
    for step in parse_pattern(riff):
        beat = end_beat - count_pattern_beats(riff) + step.start_beat
        chord = find_chord(segment.chords, beat)
        voicing = voice_chord(chord.pitch_classes[:3], Voicing.CLOSE, lowest_pitch, scale)
        pitch = resolve_single_pitch(step.symbol, voicing, pitch, scale)
        notes.append(NoteEvent(beat, step.duration_beats, pitch, get_step_velocity(step)))
    return notes
