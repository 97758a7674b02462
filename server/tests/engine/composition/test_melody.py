from itertools import product

import numpy as np

from earmark.engine.composition.melody import decode_pitch_indices
from earmark.engine.composition.melody_model import MAX_STEP, load_melody_model


def test_viterbi_search_matches_exhaustive_search():
    generator = np.random.default_rng(0)
    note_costs, step_costs, model_costs = map(generator.random, [(5, 3), (4, 3, 3), (3, 3, 3)])

    def compute_cost(path):
        return (
            note_costs[range(5), path].sum()
            + step_costs[range(4), path[:-1], path[1:]].sum()
            + model_costs[(path[0], *path[:-2]), path[:-1], path[1:]].sum()
        )

    (path,) = decode_pitch_indices(note_costs[:, None], step_costs, model_costs)

    assert tuple(path) == min(product(range(3), repeat=5), key=compute_cost)


def test_model_expects_a_step_down_after_an_upward_leap():
    costs_after_fourth = load_melody_model().step_costs[MAX_STEP + 3]

    assert costs_after_fourth.argmin() - MAX_STEP == -1
