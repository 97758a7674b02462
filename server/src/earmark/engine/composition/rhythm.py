"""Placement of a line's syllables on the beat grid, by dynamic programming."""

import math
from dataclasses import dataclass
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from earmark.engine.composition.layout import DELIVERY_TIMINGS, TICKS_PER_BEAT, LineSlot
from earmark.engine.composition.melody_model import (
    MAX_INTERVAL_TICKS,
    METRE_PERIOD_TICKS,
    load_melody_model,
)
from earmark.engine.composition.motif import Motif
from earmark.engine.composition.prosody import (
    compute_accents,
    estimate_spoken_intervals,
    mark_short_vowels,
    mark_word_stresses,
    sum_phone_seconds,
)
from earmark.engine.composition.score import BEATS_PER_BAR
from earmark.engine.composition.styles import Delivery

Costs = NDArray[np.float64]

METRIC_PERIODS_BEATS = (0.5, 1, 2, 4)
SYNCOPATION_STRENGTH = 3
STEP_COUNTS = np.arange(1, MAX_INTERVAL_TICKS + 1)
MIN_CLEAR_STRETCH_RATIO = 0.78  # Faster syllables lose their consonants.
MAX_CLEAR_STRETCH_RATIO = 1.35  # Slower ones split a word, most of all on a short vowel.
FINAL_LENGTHENING_RATIO = 1.5
SPEECH_CONTRAST_EXPONENT = 0.8  # Singing evens out the syllable lengths of speech.

DURATION_WEIGHT = 5.0
COMPRESSION_WEIGHT = 60.0
ELONGATION_WEIGHT = 65.0
SHORT_VOWEL_ELONGATION_RATIO = 4.0
MODEL_WEIGHT = 0.3
MAX_ON_PATTERN_MODEL_COST = 1.0
ACCENT_WEIGHT = 0.3
MISPLACED_STRESS_COST = 2.8
OFF_PATTERN_COST = 1.0
OFF_FLOW_COST = 1.4
OFF_MOTIF_COST = 0.3
MOTIF_ONSET_BONUS = 0.7
REFRAIN_ONSET_BONUS = 20.0
MOTIF_ENDING_BONUS = 1.5
WEAK_ENDING_COST = 0.5
LATE_ENTRY_COST_PER_BEAT = 0.8
SHORT_ENDING_COST_PER_SECOND = 2.0


@dataclass(frozen=True)
class RhythmRequest:
    slot: LineSlot
    delivery: Delivery
    tempo_bpm: float
    pattern: str  # One bar of grid steps, with "x" at preferred onsets.
    motif: Motif
    has_long_ending: bool = False

    @property
    def steps_per_beat(self) -> int:
        return len(self.pattern) // BEATS_PER_BAR

    @property
    def step_seconds(self) -> float:
        return 60 / self.tempo_bpm / self.steps_per_beat


def get_metric_strength(beat: float) -> int:
    """Return 4 for a downbeat, 3 for mid-bar, 2 for a beat, 1 for an eighth and otherwise 0."""
    return sum(beat % period == 0 for period in METRIC_PERIODS_BEATS)


def list_onset_steps(request: RhythmRequest) -> NDArray[np.int64]:
    """Return the grid steps on which a vowel may start, leaving room for the last note."""
    steps_per_tick = request.steps_per_beat / TICKS_PER_BEAT
    tail_steps = DELIVERY_TIMINGS[request.delivery].min_tail_seconds / request.step_seconds
    first_step = math.ceil(request.slot.earliest_tick * steps_per_tick)
    last_step = math.floor(request.slot.end_tick * steps_per_tick - tail_steps)
    return np.arange(first_step, max(last_step + 1, first_step + len(request.slot.line.syllables)))


def compute_duration_costs(request: RhythmRequest, available_seconds: float) -> Costs:
    """Return the cost of giving each syllable but the last each of STEP_COUNTS."""
    timing = DELIVERY_TIMINGS[request.delivery]
    spoken_seconds = np.array(estimate_spoken_intervals(request.slot.line)[:-1])[:, None]
    body_seconds = min(spoken_seconds.sum() * timing.preferred_stretch_ratio, available_seconds)
    shares = spoken_seconds**SPEECH_CONTRAST_EXPONENT
    preferred_seconds = shares / shares.sum() * body_seconds
    min_seconds = MIN_CLEAR_STRETCH_RATIO * spoken_seconds.clip(min=timing.min_interval_seconds)
    seconds = STEP_COUNTS * request.step_seconds
    excess_seconds = (seconds - MAX_CLEAR_STRETCH_RATIO * spoken_seconds).clip(min=0)
    is_short = np.array(mark_short_vowels(request.slot.line)[:-1])[:, None]
    costs: Costs = (
        DURATION_WEIGHT * np.log(seconds / preferred_seconds) ** 2
        + COMPRESSION_WEIGHT * np.log(seconds / min_seconds).clip(max=0) ** 2
        + ELONGATION_WEIGHT
        * np.where(is_short, SHORT_VOWEL_ELONGATION_RATIO, 1)
        * excess_seconds**2
    )
    return costs


def mark_pattern_onsets(pattern: str, steps: NDArray[np.int64]) -> NDArray[np.bool_]:
    return np.array([symbol == "x" for symbol in pattern]).take(steps, mode="wrap")


def mark_motif_onsets(request: RhythmRequest, steps: NDArray[np.int64]) -> NDArray[np.bool_]:
    return np.isin(steps, np.rint(np.array(request.motif.onset_beats) * request.steps_per_beat))


def compute_pattern_costs(request: RhythmRequest, steps: NDArray[np.int64]) -> Costs:
    """Return the cost of an onset at each step: the motif overrides the pattern."""
    motif = request.motif
    off_pattern_cost = OFF_FLOW_COST if request.delivery is Delivery.RAPPED else OFF_PATTERN_COST
    costs: Costs = np.where(mark_pattern_onsets(request.pattern, steps), 0, off_pattern_cost)
    if motif.onset_beats:
        costs[steps <= motif.onset_beats[-1] * request.steps_per_beat] += OFF_MOTIF_COST
        bonus = REFRAIN_ONSET_BONUS if motif.has_same_words else MOTIF_ONSET_BONUS
        costs[mark_motif_onsets(request, steps)] = -bonus
    return costs


def compute_accent_costs(
    request: RhythmRequest, steps: NDArray[np.int64], strengths: NDArray[np.int64]
) -> Costs:
    """Return costs by [syllable, step]. An onset tied over a beat takes that beat's accent."""
    next_beat_steps = steps + -steps % request.steps_per_beat
    is_syncopated = (
        mark_pattern_onsets(request.pattern, steps)
        & ~mark_pattern_onsets(request.pattern, steps + 1)
        & ~mark_pattern_onsets(request.pattern, next_beat_steps)
    )
    felt_strengths = np.where(is_syncopated, SYNCOPATION_STRENGTH, strengths.clip(min=1))
    costs: Costs = -ACCENT_WEIGHT * np.outer(compute_accents(request.slot.line), felt_strengths)
    return costs


def compute_model_costs(request: RhythmRequest, steps: NDArray[np.int64]) -> Costs:
    """Return costs by [step, length]; the corpus has none of the pattern's syncopations."""
    costs = load_melody_model().interval_costs[steps % METRE_PERIOD_TICKS]
    starts_on_pattern, ends_on_pattern = (
        mark_pattern_onsets(request.pattern, onsets) | mark_motif_onsets(request, onsets)
        for onsets in (steps[:, None], steps[:, None] + STEP_COUNTS)
    )
    max_costs = np.where(starts_on_pattern & ends_on_pattern, MAX_ON_PATTERN_MODEL_COST, np.inf)
    weighted_costs: Costs = MODEL_WEIGHT * np.minimum(costs, max_costs)
    return weighted_costs


def get_last_note_seconds(request: RhythmRequest) -> float:
    """Return the preferred length of the last vowel and the consonants after it."""
    line = request.slot.line
    timing = DELIVERY_TIMINGS[request.delivery]
    vowel_seconds = timing.last_vowel_seconds
    # A weak syllable that is held for longer is heard as a word of its own.
    if request.has_long_ending and compute_accents(line)[-1] > 0:
        vowel_seconds *= timing.long_ending_ratio
    return vowel_seconds + FINAL_LENGTHENING_RATIO * sum_phone_seconds(line.syllables[-1].coda)


def compute_ending_costs(request: RhythmRequest, beats: NDArray[np.float64]) -> Costs:
    timing = DELIVERY_TIMINGS[request.delivery]
    tail_seconds = (request.slot.end_tick / TICKS_PER_BEAT - beats) * 60 / request.tempo_bpm
    missing_seconds = get_last_note_seconds(request) + timing.rest_seconds - tail_seconds
    costs: Costs = SHORT_ENDING_COST_PER_SECOND * missing_seconds.clip(min=0)
    costs += WEAK_ENDING_COST * (beats % METRIC_PERIODS_BEATS[0] != 0)
    if request.motif.onset_beats:
        costs -= MOTIF_ENDING_BONUS * np.isclose(beats, request.motif.onset_beats[-1])
    return costs


def find_cheapest_path(onset_costs: Costs, interval_costs: Costs) -> list[int]:
    """Return rising step indices for costs by [syllable, step] and [syllable, step, length]."""
    step_indices = np.arange(onset_costs.shape[1])
    origins = step_indices[:, None] - STEP_COUNTS
    totals = onset_costs[0]
    backpointers = []
    for next_onset_costs, costs in zip(onset_costs[1:], interval_costs, strict=True):
        arrivals = (totals[:, None] + costs)[origins.clip(min=0), STEP_COUNTS - 1]
        arrivals[origins < 0] = np.inf
        backpointers.append(origins[step_indices, arrivals.argmin(axis=1)])
        totals = arrivals.min(axis=1) + next_onset_costs
    path = [int(totals.argmin())]
    for previous_indices in reversed(backpointers):
        path.append(int(previous_indices[path[-1]]))
    return path[::-1]


def compute_stress_costs(request: RhythmRequest, strengths: NDArray[np.int64]) -> Costs:
    """Return the cost, by [syllable, step, length], of a word stress not beating its neighbour."""
    is_stressed = np.array(mark_word_stresses(request.slot.line), dtype=int)
    expected_signs = np.diff(is_stressed)[:, None, None]
    next_strengths = strengths.take(np.arange(len(strengths))[:, None] + STEP_COUNTS, mode="clip")
    signs = np.sign(next_strengths - strengths[:, None])
    costs: Costs = MISPLACED_STRESS_COST * ((expected_signs != 0) & (signs != expected_signs))
    return costs


def search_onset_beats(request: RhythmRequest) -> tuple[float, ...]:
    """Return the beat, from the start of the section, on which each syllable's vowel starts."""
    steps = list_onset_steps(request)
    beats = steps / request.steps_per_beat
    strengths = np.array([get_metric_strength(beat) for beat in beats])

    onset_costs = compute_accent_costs(request, steps, strengths)
    onset_costs += compute_pattern_costs(request, steps)
    entry_beats = beats - request.slot.start_tick / TICKS_PER_BEAT
    onset_costs[0] += LATE_ENTRY_COST_PER_BEAT * entry_beats.clip(min=0)
    onset_costs[-1] += compute_ending_costs(request, beats)

    duration_costs = compute_duration_costs(request, (len(steps) - 1) * request.step_seconds)
    interval_costs = duration_costs[:, None, :] + compute_stress_costs(request, strengths)
    if request.delivery is not Delivery.RAPPED:
        interval_costs += compute_model_costs(request, steps)
    return tuple(beats[find_cheapest_path(onset_costs, interval_costs)].tolist())


def search_note_spans(request: RhythmRequest) -> list[tuple[float, float]]:
    """Return each note's start and end beat. The last is held for as long as its slot allows."""
    timing = DELIVERY_TIMINGS[request.delivery]
    beats_per_second = request.tempo_bpm / 60
    onset_beats = search_onset_beats(request)
    end_beat = min(
        onset_beats[-1] + get_last_note_seconds(request) * beats_per_second,
        request.slot.end_tick / TICKS_PER_BEAT - timing.rest_seconds * beats_per_second,
    )
    return list(pairwise([*onset_beats, end_beat]))
