"""Turns a part's step pattern and a segment's chords into notes."""

from collections.abc import Iterable, Iterator, Sequence

from earmark.engine.arrangement.notation import Step, loop_pattern
from earmark.engine.arrangement.segments import Segment
from earmark.engine.arrangement.styles import ChordPart, Scene, Voicing
from earmark.engine.arrangement.types import NoteEvent, Slide
from earmark.engine.arrangement.voicings import (
    OCTAVE,
    get_voicing_pitch,
    raise_to_pitch_class,
    voice_chord,
)
from earmark.engine.composition.score import Chord

STROKE_VELOCITIES = {"X": 0.95, "x": 0.78, "o": 0.6, "U": 0.8, "u": 0.62, "M": 0.9, "m": 0.72}
ON_BEAT_VELOCITY = 0.84
OFF_BEAT_VELOCITY = 0.74
UPSTROKE_STRING_COUNT = 4
MUTED_STRING_COUNT = 2
GUITAR_STRING_COUNT = 6
GUITAR_BASS_STRING_COUNT = 2
ENDING_HOLD_RATIO = 0.85  # The rest of the ending is left to the release and the reverb.


def write_accompaniment(part: ChordPart, segment: Segment, pattern: str) -> list[NoteEvent]:
    if segment.scene is Scene.ENDING:
        return _write_final_chord(part, segment)
    steps = loop_pattern(pattern, segment.duration_beats)
    chords = segment.chords
    notes = []
    for chord, next_chord in zip(chords, [*chords[1:], chords[0]], strict=True):
        chord_notes = _play_chord(part, _cut_steps(steps, chord), chord, next_chord, segment)
        end_beat = chord.start_beat + chord.duration_beats
        notes += _sustain_notes(chord_notes, end_beat) if part.is_ringing else chord_notes
    return notes


def resolve_single_pitch(
    symbol: str, pitches: tuple[int, ...], previous_pitch: int, scale: tuple[int, ...]
) -> int:
    """Resolve a voicing index, or the scale step above ("n") or below ("l") the previous note."""
    if symbol.isdigit():
        return get_voicing_pitch(pitches, int(symbol) - 1)
    return _find_scale_neighbor(previous_pitch, {"n": 1, "l": -1}[symbol], scale)


def get_step_velocity(step: Step) -> float:
    metric_velocity = ON_BEAT_VELOCITY if step.start_beat % 1 == 0 else OFF_BEAT_VELOCITY
    return STROKE_VELOCITIES.get(step.symbol, metric_velocity)


def cut_notes(notes: Sequence[NoteEvent], end_beat: float) -> list[NoteEvent]:
    return [
        note._replace(duration_beats=min(note.duration_beats, end_beat - note.start_beat))
        for note in notes
        if note.start_beat < end_beat
    ]


def _write_final_chord(part: ChordPart, segment: Segment) -> list[NoteEvent]:
    symbol = "1" if part.voicing is Voicing.ROOT else "X"
    step = Step(0, segment.duration_beats * ENDING_HOLD_RATIO, symbol)
    chord = segment.chords[-1]
    return _play_chord(part, [step], chord, chord, segment)


def _cut_steps(steps: Sequence[Step], chord: Chord) -> Iterator[Step]:
    """Yield the steps within `chord`. One held across a chord change is struck again."""
    for step in steps:
        start_beat = max(step.start_beat, chord.start_beat)
        end_beat = min(
            step.start_beat + step.duration_beats, chord.start_beat + chord.duration_beats
        )
        duration_beats = round(end_beat - start_beat, 6)
        if duration_beats > 0:
            shift = start_beat - step.start_beat
            slides = tuple(
                (offset - shift, index)
                for offset, index in step.slides
                if 0 < offset - shift < duration_beats
            )
            yield Step(start_beat, duration_beats, step.symbol, slides)


def _play_chord(
    part: ChordPart, steps: Iterable[Step], chord: Chord, next_chord: Chord, segment: Segment
) -> list[NoteEvent]:
    scale = segment.section.scale
    voicing = voice_chord(chord.pitch_classes, part.voicing, part.lowest_pitch, scale)
    next_root = voice_chord(next_chord.pitch_classes, part.voicing, part.lowest_pitch, scale)[0]
    notes: list[NoteEvent] = []
    for step in steps:
        if step.symbol in STROKE_VELOCITIES:
            pitches = _select_stroke_pitches(step.symbol, voicing)
        elif step.symbol == "a":
            pitches = (_find_approach_pitch(voicing, next_root, scale),)
        elif step.symbol == "f":
            pitches = (raise_to_pitch_class(part.lowest_pitch, chord.pitch_classes[2]),)
        elif step.symbol.isdigit() and part.voicing is Voicing.GUITAR:
            pitches = (_select_string_pitch(int(step.symbol), voicing),)
        else:
            previous_pitch = notes[-1].pitch if notes else voicing[0]
            pitches = (resolve_single_pitch(step.symbol, voicing, previous_pitch, scale),)
        notes += _strike_pitches(step, pitches, voicing, part.strum_ms)
    return notes


def _strike_pitches(
    step: Step, pitches: tuple[int, ...], voicing: tuple[int, ...], strum_ms: float
) -> Iterator[NoteEvent]:
    for strum_index, pitch in enumerate(pitches):
        yield NoteEvent(
            step.start_beat,
            step.duration_beats,
            pitch,
            get_step_velocity(step),
            # A strum starts early, so that its centre is near the beat.
            delay_seconds=(strum_index - (len(pitches) - 1) / 3) * strum_ms / 1000,
            is_muted=step.symbol in "Mm",
            slides=tuple(
                Slide(offset, get_voicing_pitch(voicing, index) - pitch)
                for offset, index in step.slides
            ),
        )


def _select_stroke_pitches(symbol: str, voicing: tuple[int, ...]) -> tuple[int, ...]:
    if symbol in "Uu":
        return voicing[::-1][:UPSTROKE_STRING_COUNT]
    return voicing[:MUTED_STRING_COUNT] if symbol in "Mm" else voicing


def _select_string_pitch(string_number: int, voicing: tuple[int, ...]) -> int:
    """Strings 1 and 2 are the shape's lowest; 3 to 6 are its top four, whatever its size."""
    if string_number <= GUITAR_BASS_STRING_COUNT:
        return voicing[string_number - 1]
    return voicing[string_number - GUITAR_STRING_COUNT - 1]


def _find_approach_pitch(voicing: tuple[int, ...], next_root: int, scale: tuple[int, ...]) -> int:
    """Return the scale step that leads to `next_root`, or the fifth when the root stays."""
    if next_root == voicing[0]:
        return voicing[2]
    return _find_scale_neighbor(next_root, 1 if next_root < voicing[0] else -1, scale)


def _find_scale_neighbor(pitch: int, direction: int, scale: tuple[int, ...]) -> int:
    pitch += direction
    while pitch % OCTAVE not in scale:
        pitch += direction
    return pitch


def _sustain_notes(notes: Sequence[NoteEvent], end_beat: float) -> list[NoteEvent]:
    """Hold each note until its pitch is struck again, or until `end_beat`."""
    next_start_beats: dict[int, float] = {}
    sustained = []
    for note in reversed(notes):
        release_beat = next_start_beats.get(note.pitch, end_beat)
        sustained.append(note._replace(duration_beats=release_beat - note.start_beat))
        next_start_beats[note.pitch] = note.start_beat
    return sustained[::-1]
