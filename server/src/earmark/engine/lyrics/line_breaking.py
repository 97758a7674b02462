"""Finds the best ways to divide a phrase into lines."""

import heapq
from itertools import accumulate, pairwise
from typing import NamedTuple

from earmark.engine.lyrics.boundaries import PHRASE_COST, PUNCTUATION_COST, compute_break_costs
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.tokens import Phrase

DIVISION_COUNT = 8
MAX_COST_ABOVE_BEST = 2.5  # Bounds how much sense a rhyme can cost.
MAX_OVERFLOW_SYLLABLE_COUNT = 10
LENGTH_DEVIATION_WEIGHT = 5.0
OVERFLOW_COST_PER_SYLLABLE = 0.8
MIN_SYLLABLE_COUNT = 4
FRAGMENT_COST = 2.0
STRADDLE_COST = 1.2
INLINE_ANSWER_COST = 6.0  # An answer needs its own line, so that there is time to recall it.


class Division(NamedTuple):
    cost: float
    lines: tuple[Phrase, ...]


def divide_phrase(phrase: Phrase, metre: Metre) -> list[Division]:
    """Return the cheapest divisions, best first, by k-best dynamic programming."""
    break_costs = compute_break_costs(phrase)
    offsets = [0, *accumulate(token.syllable_count for token in phrase)]
    max_count = metre.max_syllable_count + MAX_OVERFLOW_SYLLABLE_COUNT
    answer_indexes = [index + 1 for index, token in enumerate(phrase) if "?" in token.suffix]
    paths_by_end: list[list[tuple[float, tuple[int, ...]]]] = [[(0.0, (0,))]]
    for end in range(1, len(phrase) + 1):
        paths = []
        for start in reversed(range(end)):
            syllable_count = offsets[end] - offsets[start]
            if syllable_count > max_count and start < end - 1:
                break
            is_answer = (
                start in answer_indexes
                and end == len(phrase)
                and syllable_count <= metre.max_syllable_count
            )
            line_cost = (
                (0.0 if is_answer else compute_length_cost(syllable_count, metre))
                + INLINE_ANSWER_COST * any(start < index < end for index in answer_indexes)
                + _compute_straddle_cost(break_costs[start : end + 1])
                + break_costs[end]
            )
            paths += [(cost + line_cost, (*breaks, end)) for cost, breaks in paths_by_end[start]]
        paths_by_end.append(heapq.nsmallest(DIVISION_COUNT, paths))
    best_cost = paths_by_end[-1][0][0]
    return [
        Division(cost, tuple(phrase[start:end] for start, end in pairwise(breaks)))
        for cost, breaks in paths_by_end[-1]
        if cost <= best_cost + MAX_COST_ABOVE_BEST
    ]


def compute_length_cost(syllable_count: int, metre: Metre) -> float:
    deviation = syllable_count / metre.target_syllable_count - 1
    overflow_count = max(0, syllable_count - metre.max_syllable_count)
    return (
        LENGTH_DEVIATION_WEIGHT * min(deviation**2, 1)
        + OVERFLOW_COST_PER_SYLLABLE * overflow_count
        + (FRAGMENT_COST if syllable_count < MIN_SYLLABLE_COUNT else 0.0)
    )


def _compute_straddle_cost(break_costs: list[float]) -> float:
    """Penalise a line that runs across punctuation but starts or ends inside a clause."""
    first_cost, *inner_costs, last_cost = break_costs
    if not inner_costs or min(inner_costs) > PUNCTUATION_COST:
        return 0.0
    return STRADDLE_COST * ((first_cost >= PHRASE_COST) + (last_cost >= PHRASE_COST) / 2)
