"""Choice of a line's pitches by Viterbi search under the melody model and musical constraints."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from earmark.engine.composition.harmony import (
    SEMITONES_PER_OCTAVE,
    TRITONE_SEMITONES,
    Key,
    find_chord,
)
from earmark.engine.composition.melody_model import MAX_STEP, load_melody_model
from earmark.engine.composition.rhythm import Costs, get_metric_strength
from earmark.engine.composition.score import Chord, Note

Pitches = NDArray[np.int64]

RANGE_BELOW_CENTRE_SEMITONES = 7
RANGE_ABOVE_CENTRE_SEMITONES = 5
CANDIDATE_COUNT = 16
NOISE_SCALE = 0.55

# The preferred shape of one line.
MIN_PITCH_COUNT = 4
MIN_RANGE_SEMITONES = 5
MAX_RANGE_SEMITONES = 9
MAX_REPEAT_SHARE = 0.4
MAX_SKIP_SEMITONES = 4  # A larger interval is a leap.
MAX_LEAP_COUNT = 1

NON_CHORD_COST_BY_STRENGTH = (0.1, 0.2, 1.0, 8.0, 8.0)
NON_CHORD_COST_PER_BEAT = 0.8
HELD_NON_CHORD_COST = 8.0
NON_PENTATONIC_COST = 0.6
TARGET_WEIGHT = 0.25
ACCENT_LIFT_SEMITONES = 0.9
MOTIF_PITCH_COST = 4.0
MOTIF_STEP_COST = 1.8
WRONG_CADENCE_COST = 1000.0
EARLY_TONIC_COST = 1.5
MODEL_WEIGHT = 0.7
THIRD_REPEAT_COST = 1.1
LEAP_COST_PER_STEP = 0.12
CADENCE_LEAP_COST_PER_STEP = 3.0
UNRESOLVED_DISSONANCE_COST = 1.5
TRITONE_COST = 6.0
RISE_TO_WEAK_SYLLABLE_COST = 0.25
SHAPE_FAULT_COST = 1.8


@dataclass(frozen=True)
class MelodyRequest:
    notes: Sequence[Note]  # Their pitches are ignored.
    accents: Sequence[float]
    key: Key
    chords: Sequence[Chord]
    centre_pitch: int
    target_offsets: Sequence[float]  # Semitones from `centre_pitch`, one for each note.
    ends_on_tonic: bool
    motif_pitches: Sequence[int | None]  # The pitch that each note imitates, if any.
    is_motif_transposable: bool


def mark_non_chord_tones(chord: Chord, pitches: Pitches) -> NDArray[np.bool_]:
    triad = chord.pitch_classes[:3]
    return np.array([pitch % SEMITONES_PER_OCTAVE not in triad for pitch in pitches.tolist()])


def compute_dissonance_costs(
    notes: Sequence[Note], chords: Sequence[Chord], pitches: Pitches
) -> Costs:
    """Return costs by [note, pitch], from the chords at each note's onset and midpoint."""
    rows = []
    for note in notes:
        onset_cost = NON_CHORD_COST_BY_STRENGTH[get_metric_strength(note.start_beat)]
        is_held = note.duration_beats > 1 or note is notes[-1]
        sustain_cost = (
            HELD_NON_CHORD_COST if is_held else NON_CHORD_COST_PER_BEAT * note.duration_beats
        )
        onset_chord = find_chord(chords, note.start_beat)
        sustain_chord = find_chord(chords, note.start_beat + note.duration_beats / 2)
        rows.append(
            onset_cost * mark_non_chord_tones(onset_chord, pitches)
            + sustain_cost * mark_non_chord_tones(sustain_chord, pitches)
        )
    return np.array(rows)


def compute_note_costs(request: MelodyRequest, pitches: Pitches) -> Costs:
    """Return costs by [note, pitch]."""
    targets = request.centre_pitch + np.array(request.target_offsets)
    targets += ACCENT_LIFT_SEMITONES * np.array(request.accents)
    costs: Costs = TARGET_WEIGHT * (pitches - targets[:, None]) ** 2
    costs += compute_dissonance_costs(request.notes, request.chords, pitches)
    # A diatonic scale without the two notes of its tritone is pentatonic.
    tritone_classes = (pitches + TRITONE_SEMITONES) % SEMITONES_PER_OCTAVE
    costs += NON_PENTATONIC_COST * np.isin(tritone_classes, request.key.scale)
    is_tonic = pitches % SEMITONES_PER_OCTAVE == request.key.scale[0]
    costs[-1] += (
        WRONG_CADENCE_COST * ~is_tonic if request.ends_on_tonic else EARLY_TONIC_COST * is_tonic
    )
    if not request.is_motif_transposable:
        for note_index, motif_pitch in enumerate(request.motif_pitches):
            costs[note_index] += MOTIF_PITCH_COST * (pitches != motif_pitch)
    return costs


def compute_step_costs(request: MelodyRequest, pitches: Pitches) -> Costs:
    """Return costs by [note, its pitch, the next note's pitch]."""
    indices = np.arange(len(pitches))
    steps = indices - indices[:, None]
    semitones = pitches - pitches[:, None]
    leap_sizes = (np.abs(steps) - 1).clip(min=0)
    costs = np.zeros((len(request.notes) - 1, *steps.shape))
    costs += TRITONE_COST * (np.abs(semitones) == TRITONE_SEMITONES)
    costs[-1:] += CADENCE_LEAP_COST_PER_STEP * request.ends_on_tonic * leap_sizes
    for index, note in enumerate(request.notes[:-1]):
        is_dissonant = mark_non_chord_tones(find_chord(request.chords, note.start_beat), pitches)
        accent_drop = max(request.accents[index] - request.accents[index + 1], 0)
        costs[index] += LEAP_COST_PER_STEP * leap_sizes / min(note.duration_beats, 1)
        costs[index] += UNRESOLVED_DISSONANCE_COST * (
            is_dissonant[:, None] & (np.abs(semitones) > 3)
        )
        costs[index] += RISE_TO_WEAK_SYLLABLE_COST * accent_drop * steps.clip(min=0)
        motif_pitch, next_motif_pitch = request.motif_pitches[index : index + 2]
        if motif_pitch is not None and next_motif_pitch is not None:
            motif_semitones = next_motif_pitch - motif_pitch
            is_same_direction = np.sign(semitones) == np.sign(motif_semitones)
            is_same_step = is_same_direction & (np.abs(semitones - motif_semitones) <= 1)
            costs[index] += MOTIF_STEP_COST * ~is_same_step
    return costs


def build_model_costs(pitch_count: int) -> Costs:
    """Return the trained model's costs by three consecutive pitch indices."""
    indices = np.arange(pitch_count)
    step_indices = (indices - indices[:, None]).clip(-MAX_STEP, MAX_STEP) + MAX_STEP
    step_costs = load_melody_model().step_costs
    costs: Costs = MODEL_WEIGHT * step_costs[step_indices[:, :, None], step_indices]
    # The most probable melody under the model alone stays on one pitch.
    costs[indices, indices, indices] += THIRD_REPEAT_COST
    return costs


def decode_pitch_indices(note_costs: Costs, step_costs: Costs, model_costs: Costs) -> Pitches:
    """Run second-order Viterbi on `note_costs` by [note, candidate, pitch].

    Return pitch indices by [candidate, note]. The first note is treated as following its own pitch.
    """
    _, candidate_count, pitch_count = note_costs.shape
    totals = np.where(np.eye(pitch_count, dtype=bool), note_costs[0, :, None], np.inf)
    backpointers = []
    for next_note_costs, costs in zip(note_costs[1:], step_costs, strict=True):
        arrivals = totals[..., None] + model_costs
        backpointers.append(arrivals.argmin(axis=1))
        totals = arrivals.min(axis=1) + costs + next_note_costs[:, None]
    previous_indices, last_indices = divmod(
        totals.reshape(candidate_count, -1).argmin(axis=1), pitch_count
    )
    columns = [last_indices, previous_indices]
    for earlier_indices in reversed(backpointers):
        columns.append(earlier_indices[range(candidate_count), columns[-1], columns[-2]])
    return np.column_stack(columns[-2::-1])


def compute_shape_costs(melodies: Pitches) -> Costs:
    """Return each candidate's cost for whole-line faults that note-by-note search cannot see."""
    note_count = melodies.shape[1]
    intervals = np.abs(np.diff(melodies))
    ranges = np.ptp(melodies, axis=1)
    pitch_counts = 1 + np.count_nonzero(np.diff(np.sort(melodies)), axis=1)
    fault_sizes = [
        min(MIN_PITCH_COUNT, (note_count + 3) // 2) - pitch_counts,
        min(MIN_RANGE_SEMITONES, note_count + 1) - ranges,
        ranges - MAX_RANGE_SEMITONES,
        np.sum(intervals == 0, axis=1) - MAX_REPEAT_SHARE * (note_count - 1),
        np.sum(intervals > MAX_SKIP_SEMITONES, axis=1) - MAX_LEAP_COUNT,
    ]
    costs: Costs = SHAPE_FAULT_COST * np.maximum(fault_sizes, 0).sum(axis=0)
    return costs


def search_pitches(request: MelodyRequest, generator: np.random.Generator) -> tuple[int, ...]:
    """Decode under CANDIDATE_COUNT random perturbations and return the best-shaped result."""
    pitches = np.array(
        request.key.list_pitches(
            request.centre_pitch - RANGE_BELOW_CENTRE_SEMITONES,
            request.centre_pitch + RANGE_ABOVE_CENTRE_SEMITONES,
        )
    )
    note_costs = compute_note_costs(request, pitches)
    step_costs = compute_step_costs(request, pitches)
    model_costs = build_model_costs(len(pitches))
    noises = generator.gumbel(0, NOISE_SCALE, (len(note_costs), CANDIDATE_COUNT, len(pitches)))
    paths = decode_pitch_indices(note_costs[:, None] - noises, step_costs, model_costs)
    note_indices = np.arange(len(note_costs))
    total_costs = (
        note_costs[note_indices, paths].sum(axis=1)
        + step_costs[note_indices[:-1], paths[:, :-1], paths[:, 1:]].sum(axis=1)
        + model_costs[paths[:, :-2], paths[:, 1:-1], paths[:, 2:]].sum(axis=1)
        + compute_shape_costs(pitches[paths])
    )
    return tuple(pitches[paths[total_costs.argmin()]].tolist())
