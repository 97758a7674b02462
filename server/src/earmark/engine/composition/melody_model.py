"""Pitch and rhythm statistics of sung melodies, trained by training/melody_model.py."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

MODEL_PATH = Path(__file__).with_name("melody_model.json")
MAX_STEP = 7  # An octave, in scale steps.
MAX_INTERVAL_TICKS = 8
METRE_PERIOD_TICKS = 8


@dataclass(frozen=True)
class MelodyModel:
    """Costs are negative natural logarithms of conditional probabilities."""

    step_costs: NDArray[np.float64]  # [previous step + MAX_STEP, step + MAX_STEP]
    interval_costs: NDArray[np.float64]  # [onset % METRE_PERIOD_TICKS, ticks to the next onset - 1]


@cache
def load_melody_model() -> MelodyModel:
    tables = json.loads(MODEL_PATH.read_text(encoding="utf-8"))
    return MelodyModel(**{name: np.array(table) for name, table in tables.items()})
