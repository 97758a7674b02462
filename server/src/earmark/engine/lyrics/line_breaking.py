"""Finds the best ways to divide a phrase into lines."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import accumulate, pairwise
from typing import NamedTuple

from earmark.engine.lyrics.boundaries import (
    CLAUSE_COST,
    PHRASE_COST,
    PUNCTUATION_COST,
    SENTENCE_COST,
    compute_break_costs,
)
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.tokens import VERSE_LINE_MARK, Phrase

DIVISION_COUNT = 14
# These bound how much sense, and how much sense and metre together, a rhyme can cost.
MAX_SENSE_COST_ABOVE_BEST = 1.9
MAX_COST_ABOVE_BEST = 5.0
MAX_OVERFLOW_SYLLABLE_COUNT = 10
LENGTH_DEVIATION_WEIGHT = 5.0
OVERFLOW_COST_PER_SYLLABLE = 1.0
MIN_SYLLABLE_COUNT = 4
FRAGMENT_COST = 2.0
LONE_WORD_COST = 4.0
PUNCTUATION_STRADDLE_COST = 1.2
STUB_COST = 2.5  # A line ends just after a comma or label, as in "Clock speed: number".
MAX_STUB_WORD_COUNT = 2
WEAK_STRADDLE_COST = 0.7
CLAUSE_STRADDLE_COST = 3.0
INLINE_ANSWER_COST = 6.0  # An answer needs its own line, so that there is time to recall it.


class Division(NamedTuple):
    cost: float
    lines: tuple[Phrase, ...]


class _Path(NamedTuple):
    cost: float
    sense_cost: float
    break_indexes: tuple[int, ...]


def divide_phrase(phrase: Phrase, metre: Metre) -> list[Division]:
    """Return the cheapest divisions, best first."""
    paths = _find_cheapest_paths(phrase, metre)
    return [
        Division(
            path.cost,
            tuple(_cut_line(phrase, start, end) for start, end in pairwise(path.break_indexes)),
        )
        for path in paths
        if path.sense_cost <= paths[0].sense_cost + MAX_SENSE_COST_ABOVE_BEST
    ]


def compute_length_cost(syllable_count: int, metre: Metre) -> float:
    deviation = syllable_count / metre.target_syllable_count - 1
    overflow_count = max(0, syllable_count - metre.max_syllable_count)
    return (
        LENGTH_DEVIATION_WEIGHT * min(deviation**2, 1)
        + OVERFLOW_COST_PER_SYLLABLE * overflow_count
        + (FRAGMENT_COST if syllable_count < MIN_SYLLABLE_COUNT else 0.0)
    )


def _find_cheapest_paths(phrase: Phrase, metre: Metre) -> list[_Path]:
    """K-best dynamic programming over the index at which a line ends."""
    break_costs = compute_break_costs(phrase)
    offsets = [0, *accumulate(token.syllable_count for token in phrase)]
    answer_indexes = [index + 1 for index, token in enumerate(phrase) if "?" in token.suffix]
    paths_by_end = [[_Path(0.0, 0.0, (0,))]]
    for end in range(1, len(phrase) + 1):
        line_costs = {}
        for start in reversed(range(end)):
            overflow_count = offsets[end] - offsets[start] - metre.max_syllable_count
            if overflow_count > MAX_OVERFLOW_SYLLABLE_COUNT and start < end - 1:
                break
            sense_cost = break_costs[end] + _compute_coherence_cost(break_costs[start : end + 1])
            sense_cost += INLINE_ANSWER_COST * any(start < index < end for index in answer_indexes)
            cost = sense_cost
            if start not in answer_indexes or end < len(phrase) or overflow_count > 0:
                cost += compute_length_cost(offsets[end] - offsets[start], metre)
            line_costs[start] = (cost, sense_cost)
        paths_by_end.append(_extend_paths(paths_by_end, line_costs))
    return paths_by_end[-1]


def _extend_paths(
    paths_by_end: Sequence[list[_Path]], line_costs: dict[int, tuple[float, float]]
) -> list[_Path]:
    """`line_costs` maps the start of each possible next line to its total cost and sense cost."""
    end = len(paths_by_end)
    best_cost = min(paths_by_end[start][0].cost + cost for start, (cost, _) in line_costs.items())
    paths = [
        _Path(path.cost + cost, path.sense_cost + sense_cost, (*path.break_indexes, end))
        for start, (cost, sense_cost) in line_costs.items()
        for path in paths_by_end[start]
        if path.cost + cost <= best_cost + MAX_COST_ABOVE_BEST
    ]
    return sorted(paths)[:DIVISION_COUNT]


def _compute_coherence_cost(break_costs: Sequence[float]) -> float:
    """Penalise a lone word, and a line that crosses a stronger boundary than those at its ends.

    "cations are reduced, and at the anode," joins the halves of two clauses into a false one.
    """
    first_cost, *inner_costs, last_cost = break_costs
    if not inner_costs:
        return LONE_WORD_COST * (last_cost > PUNCTUATION_COST)
    inner_cost = min(inner_costs)
    if inner_cost == SENTENCE_COST:
        return CLAUSE_STRADDLE_COST * ((first_cost > inner_cost) + (last_cost > inner_cost))
    if inner_cost <= PUNCTUATION_COST:
        is_open_start, is_open_end = first_cost >= PHRASE_COST, last_cost >= PHRASE_COST
        has_stub = is_open_end and min(inner_costs[-MAX_STUB_WORD_COUNT:]) <= PUNCTUATION_COST
        return PUNCTUATION_STRADDLE_COST * (is_open_start + is_open_end) + STUB_COST * has_stub
    if inner_cost <= CLAUSE_COST:
        return WEAK_STRADDLE_COST * ((first_cost > PHRASE_COST) + (last_cost > PHRASE_COST))
    return 0.0


def _cut_line(phrase: Phrase, start: int, end: int) -> Phrase:
    last = phrase[end - 1]
    if last.depth and last.suffix.endswith(VERSE_LINE_MARK):
        last = replace(last, suffix=last.suffix.removesuffix(VERSE_LINE_MARK))
    return (*phrase[start : end - 1], last)
