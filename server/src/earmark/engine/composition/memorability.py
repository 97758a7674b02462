"""A score for how easy a whole chorus is to remember and hum."""

import math
from collections import Counter
from collections.abc import Hashable, Sequence
from itertools import pairwise
from statistics import fmean

import numpy as np

from earmark.engine.composition.melody import (
    MAX_SKIP_SEMITONES,
    MIN_PITCH_COUNT,
    MIN_RANGE_SEMITONES,
)
from earmark.engine.composition.phrasing import Phrase
from earmark.engine.composition.score import Note

MAX_STEP_SEMITONES = 2
PREFERRED_STEP_SHARE = 0.55
MAX_LEAP_SHARE = 0.12
MIN_CHORUS_RANGE_SEMITONES = 7
PREFERRED_SYNCOPATED_SHARE = 0.12


def list_figures(notes: Sequence[Note]) -> list[Hashable]:
    """Describe each run of three notes by its rhythm and its rough steps, in any key."""
    moves = [
        (note.duration_beats, np.sign(step), abs(step) > MAX_STEP_SEMITONES)
        for note, step in zip(notes, np.diff([note.pitch for note in notes]), strict=False)
    ]
    return list(pairwise(moves))


def compute_motif_share(phrases: Sequence[Phrase]) -> float:
    """Return the share of figures that recur, counting lines with the same words once."""
    notes_by_text = {phrase.slot.line.spoken_text: phrase.notes for phrase in reversed(phrases)}
    counts = Counter(figure for notes in notes_by_text.values() for figure in list_figures(notes))
    return sum(count for count in counts.values() if count > 1) / max(counts.total(), 1)


def compute_refrain_share(phrases: Sequence[Phrase]) -> float:
    """Return the share of notes that match the first line of the same role."""
    first_phrases = {phrase.role: phrase for phrase in reversed(phrases)}
    return fmean(
        note.pitch == first_note.pitch
        for phrase in phrases
        for note, first_note in zip(phrase.notes, first_phrases[phrase.role].notes, strict=False)
    )


def is_syncopated(note: Note) -> bool:
    return note.start_beat < math.ceil(note.start_beat) < note.end_beat


def score_hook(hook: Phrase, highest_pitch: int) -> float:
    """Prefer a first line that enters promptly, moves, and reaches the top of the tune."""
    pitches = {note.pitch for note in hook.notes}
    durations = {note.duration_beats for note in hook.notes[:-1]}
    return fmean(
        [
            hook.notes[0].start_beat <= 1,
            min(len(pitches) / MIN_PITCH_COUNT, 1),
            max(pitches) - min(pitches) >= MIN_RANGE_SEMITONES,
            max(pitches) >= highest_pitch - MAX_STEP_SEMITONES,
            len(durations) > 1,
        ]
    )


def score_memorability(phrases: Sequence[Phrase]) -> float:
    notes = [note for phrase in phrases for note in phrase.notes]
    pitches = [note.pitch for note in notes]
    intervals = np.abs(np.diff(pitches, prepend=pitches[0]))
    is_step = (intervals > 0) & (intervals <= MAX_STEP_SEMITONES)
    return float(
        3.0 * compute_motif_share(phrases)
        + 3.0 * compute_refrain_share(phrases)
        + 3.0 * score_hook(phrases[0], max(pitches))
        + 1.5 * min(is_step.mean() / PREFERRED_STEP_SHARE, 1)
        + 1.5 * min(np.ptp(pitches) / MIN_CHORUS_RANGE_SEMITONES, 1)
        + 0.5 * min(fmean(map(is_syncopated, notes)) / PREFERRED_SYNCOPATED_SHARE, 1)
        + 0.5 * is_step[-1]
        - 6.0 * max((intervals > MAX_SKIP_SEMITONES).mean() - MAX_LEAP_SHARE, 0)
    )
