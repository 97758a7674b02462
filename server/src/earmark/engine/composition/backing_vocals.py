"""The doubles and the harmony line that accompany the lead vocal."""

from collections.abc import Sequence

import numpy as np

from earmark.engine.composition.harmony import Key
from earmark.engine.composition.melody import compute_dissonance_costs
from earmark.engine.composition.score import Chord, Note
from earmark.engine.composition.styles import Delivery
from earmark.engine.lyrics.types import LyricLine

# Thirds are preferred; a fourth, fifth or sixth replaces one that would clash with the chord.
COST_BY_INTERVAL_SEMITONES = {3: 0.0, 4: 0.0, 5: 1.5, 6: 20.0, 7: 2.5, 8: 2.0, 9: 2.0}


def get_first_doubled_word_index(line: LyricLine, delivery: Delivery) -> int | None:
    """Double a whole chorus line, the last word of a rapped line, and nothing of other lines."""
    if delivery.is_chorus:
        return 0
    return len(line.words) - 1 if delivery is Delivery.RAPPED else None


def choose_harmony_pitches(
    notes: Sequence[Note], key: Key, chords: Sequence[Chord]
) -> tuple[int, ...]:
    melody = [note.pitch for note in notes]
    pitches = np.array(key.list_pitches(min(melody), max(melody) + max(COST_BY_INTERVAL_SEMITONES)))
    costs = compute_dissonance_costs(notes, chords, pitches)
    costs += [
        [COST_BY_INTERVAL_SEMITONES.get(pitch - melody_pitch, np.inf) for pitch in pitches]
        for melody_pitch in melody
    ]
    return tuple(pitches[costs.argmin(axis=1)].tolist())
