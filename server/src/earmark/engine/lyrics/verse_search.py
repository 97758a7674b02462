"""Beam search over which facts the verses sing, in the notes' order, and how each is phrased."""

import heapq
from collections.abc import Iterable, Iterator, Mapping, Sequence
from typing import NamedTuple

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.verse_candidates import (
    CandidateIndex,
    LineShape,
    SungFact,
)

BEAM_WIDTH = 8
MIN_LINES_PER_ECHO = 4
MAX_LINES_AFTER_LABEL = 6  # A listener has forgotten the label after this many lines.
UNPAIRED_LAST_LINE_COST = 1.0


class _Path(NamedTuple):
    score: float
    sung_facts: tuple[SungFact, ...]
    open_line: LineShape | None  # The first line of an unfinished couplet.
    echo_allowance: int  # Lines so far, less MIN_LINES_PER_ECHO for each echo.
    label_distance: int  # Lines since a label opened a statement.

    @property
    def last_statement(self) -> Statement | None:
        return self.sung_facts[-1].statement if self.sung_facts else None


EMPTY_PATH = _Path(0.0, (), None, 0, 0)


class VerseSearch:
    def __init__(self, candidates: CandidateIndex) -> None:
        self._candidates = candidates

    def phrase_all(self, statements: Sequence[Statement], line_cost: float) -> tuple[SungFact, ...]:
        """Sing every statement. A higher `line_cost` gives fewer, fuller lines."""
        paths = [EMPTY_PATH]
        for statement in statements:
            paths = _prune_paths(self._extend_paths(paths, statement, 0.0, line_cost))
        return _choose_best_path(paths).sung_facts

    def select_facts(
        self, values: Mapping[Statement, float], line_cost: float
    ) -> tuple[SungFact, ...]:
        """Sing the statements whose value, with the rhymes they make, exceeds their lines' cost."""
        paths = [EMPTY_PATH]
        last_steps: dict[int | None, Statement] = {}
        for statement, value in values.items():
            sequence_index = statement.fact.sequence_index
            previous_step = None if sequence_index is None else last_steps.get(sequence_index)
            last_steps[sequence_index] = statement
            eligible = [
                path
                for path in paths
                if _has_sung(path, previous_step) and _ends_with_antecedent(path, statement)
            ]
            extended = self._extend_paths(eligible, statement, value, line_cost)
            paths = _prune_paths([*paths, *extended])
        return _choose_best_path(paths).sung_facts

    def _extend_paths(
        self, paths: Sequence[_Path], statement: Statement, value: float, line_cost: float
    ) -> Iterator[_Path]:
        for path in paths:
            previous = path.last_statement if path.label_distance < MAX_LINES_AFTER_LABEL else None
            parity = int(path.open_line is not None)
            for candidate in self._candidates.list_candidates(previous, statement, parity):
                allowance = (
                    path.echo_allowance
                    + candidate.line_count
                    - MIN_LINES_PER_ECHO * candidate.has_echo
                )
                if allowance < 0:
                    continue
                score = path.score + value + candidate.score - line_cost * candidate.size
                if path.open_line is not None:
                    score += self._candidates.score_couplet(path.open_line, candidate.first_line)
                label_distance = path.label_distance * candidate.is_continuation
                label_distance += MAX_LINES_AFTER_LABEL * candidate.is_call_and_response
                yield _Path(
                    score,
                    (*path.sung_facts, candidate.sung_fact),
                    candidate.open_line,
                    allowance,
                    label_distance + candidate.line_count,
                )


def _has_sung(path: _Path, statement: Statement | None) -> bool:
    return statement is None or any(fact.statement is statement for fact in path.sung_facts)


def _ends_with_antecedent(path: _Path, statement: Statement) -> bool:
    if statement.antecedent_index is None:
        return True
    last = path.last_statement
    return last is not None and last.fact_index == statement.antecedent_index


def _prune_paths(paths: Iterable[_Path]) -> list[_Path]:
    """Keep the best path for each state that affects what can follow."""
    best_paths: dict[tuple[str | None, bool, Statement | None], _Path] = {}
    for path in paths:
        last = path.last_statement
        state = (
            path.open_line.ending.vowel if path.open_line else None,
            path.echo_allowance >= MIN_LINES_PER_ECHO // 2,
            last if last and last.fact.sequence_index is not None else None,
        )
        if state not in best_paths or path.score > best_paths[state].score:
            best_paths[state] = path
    return heapq.nlargest(BEAM_WIDTH, best_paths.values(), key=lambda path: path.score)


def _choose_best_path(paths: Sequence[_Path]) -> _Path:
    return max(paths, key=lambda path: path.score - UNPAIRED_LAST_LINE_COST * bool(path.open_line))
