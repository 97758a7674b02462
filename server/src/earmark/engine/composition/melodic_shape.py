"""The pitch targets of a section: a short repeated cell on top of each phrase's contour."""

import math
import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cache
from itertools import product
from pathlib import Path
from random import Random
from typing import Any

import numpy as np

from earmark.engine.composition.melody_model import MAX_STEP, load_melody_model
from earmark.engine.composition.phrasing import PhraseRole
from earmark.engine.lyrics.types import SectionKind

SHAPES_PATH = Path(__file__).with_name("melodic_shapes.toml")
CELL_NOTE_COUNT = 4
CELL_SPANS = (2, 3)  # In scale steps.
SEMITONES_PER_STEP = 12 / 7
CHORUS_CONTOUR_JITTER_SEMITONES = 2.5


@dataclass(frozen=True)
class MelodicShape:
    cell: Sequence[int]  # Scale steps.
    cell_note_beats: float
    contours: Mapping[PhraseRole, Sequence[float]]

    def compute_offsets(self, role: PhraseRole, onset_beats: Sequence[float]) -> list[float]:
        """Return each note's target in semitones from the centre pitch.

        The cell is locked to the bar, so lines of any length repeat it on the same beats.
        """
        contour = self.contours[role]
        contour_beats = np.linspace(onset_beats[0], onset_beats[-1], len(contour))
        offsets = np.interp(onset_beats, contour_beats, contour)
        cell_semitones = SEMITONES_PER_STEP * (np.array(self.cell) - np.mean(self.cell))
        # A note one sixteenth early anticipates the next note of the cell.
        cell_indices = (np.array(onset_beats[:-1]) + 0.25) // self.cell_note_beats
        offsets[:-1] += cell_semitones.take(cell_indices.astype(int), mode="wrap")
        return list(offsets)


@cache
def load_shape_choices() -> dict[str, dict[str, list[Any]]]:
    return tomllib.loads(SHAPES_PATH.read_text(encoding="utf-8"))


@cache
def compute_cell_probabilities() -> dict[tuple[int, ...], float]:
    """Weight every cell by the melody model's probability of it as a loop."""
    probabilities = {}
    for cell in product(range(max(CELL_SPANS) + 1), repeat=CELL_NOTE_COUNT):
        steps = np.diff(cell, append=cell[0])
        if min(cell) == 0 and max(cell) in CELL_SPANS and np.count_nonzero(steps == 0) <= 1:
            costs = load_melody_model().step_costs[np.roll(steps, 1) + MAX_STEP, steps + MAX_STEP]
            probabilities[cell] = math.exp(-costs.sum())
    return probabilities


def choose_melodic_shape(kind: SectionKind, random: Random) -> MelodicShape:
    choices = load_shape_choices()[kind]
    probabilities = compute_cell_probabilities()
    return MelodicShape(
        cell=random.choices(list(probabilities), list(probabilities.values()))[0],
        cell_note_beats=random.choice(choices["cell_note_beats"]),
        contours={role: random.choice(choices[role]) for role in PhraseRole if role in choices},
    )


def choose_chorus_shape(random: Random) -> MelodicShape:
    """Return a chorus shape with a random offset added to each contour point.

    With only the listed contours, the best-of-many chorus search converges on the same few
    melodies for different seeds.
    """
    shape = choose_melodic_shape(SectionKind.CHORUS, random)
    jitter = CHORUS_CONTOUR_JITTER_SEMITONES
    contours = {
        role: [semitones + random.uniform(-jitter, jitter) for semitones in contour]
        for role, contour in shape.contours.items()
    }
    return replace(shape, contours=contours)
