"""Keys, chords and their placement under a section's lines."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from earmark.engine.composition.score import Chord

SEMITONES_PER_OCTAVE = 12
DEGREES_PER_OCTAVE = 7
TRITONE_SEMITONES = 6
MODE_SEMITONES = {
    "major": (0, 2, 4, 5, 7, 9, 11),
    "mixolydian": (0, 2, 4, 5, 7, 9, 10),
    "dorian": (0, 2, 3, 5, 7, 9, 10),
    "minor": (0, 2, 3, 5, 7, 8, 10),
    "phrygian": (0, 1, 3, 5, 7, 8, 10),
}
ROMAN_NUMERALS = ("i", "ii", "iii", "iv", "v", "vi", "vii")
CHORD_STEPS_BY_EXTENSION = {"": (0, 2, 4), "7": (0, 2, 4, 6), "9": (0, 2, 4, 8)}


@dataclass(frozen=True)
class Key:
    tonic_pitch: int  # MIDI note number of degree 0.
    mode: str

    def get_pitch(self, degree: int) -> int:
        octave, step = divmod(degree, DEGREES_PER_OCTAVE)
        return self.tonic_pitch + octave * SEMITONES_PER_OCTAVE + MODE_SEMITONES[self.mode][step]

    def get_pitch_class(self, degree: int) -> int:
        return self.get_pitch(degree) % SEMITONES_PER_OCTAVE

    @property
    def scale(self) -> tuple[int, ...]:
        return tuple(map(self.get_pitch_class, range(DEGREES_PER_OCTAVE)))

    def list_pitches(self, lowest_pitch: int, highest_pitch: int) -> list[int]:
        pitches = range(lowest_pitch, highest_pitch + 1)
        return [pitch for pitch in pitches if pitch % SEMITONES_PER_OCTAVE in self.scale]

    def build_chord(self, symbol: str, start_beat: float, duration_beats: float) -> Chord:
        numeral = re.sub(r"\d", "", symbol)
        root_degree = ROMAN_NUMERALS.index(numeral.lower())
        steps = CHORD_STEPS_BY_EXTENSION[symbol.removeprefix(numeral)]
        pitch_classes = tuple(self.get_pitch_class(root_degree + step) for step in steps)
        return Chord(start_beat, duration_beats, pitch_classes)


def find_chord(chords: Sequence[Chord], beat: float) -> Chord:
    """Return the chord sounding at `beat`; a pickup before the first chord belongs to it."""
    return next((chord for chord in reversed(chords) if chord.start_beat <= beat), chords[0])
