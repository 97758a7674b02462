"""Beam search over which facts the verses sing, in the notes' order, and how each is phrased."""

import heapq
from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from earmark.engine.lyrics.phrasings import Phrasing, list_verse_phrasings
from earmark.engine.lyrics.rhyme import LineEnding, get_line_ending, score_rhyme
from earmark.engine.lyrics.shared_labels import find_shared_label, list_continuations
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

BEAM_WIDTH = 8
MIN_LINES_PER_ECHO = 4
UNEVEN_COUPLET_COST_PER_SYLLABLE = 0.08
OPEN_COUPLET_COST = 0.35  # A fact ends on the first line of a couplet.
UNPAIRED_LAST_LINE_COST = 1.0
# Sizes are in musical phrases. An echo mostly fills the rest at the end of one.
ECHO_SIZE = 0.25
MIN_LINE_SIZE = 0.4
OVERFLOW_SIZE = 0.4


class SungFact(NamedTuple):
    statement: Statement
    lines: tuple[LyricLine, ...]

    @property
    def is_call_and_response(self) -> bool:
        return any(
            line.words[-1].text.endswith("?") or "that’s" in line.text for line in self.lines
        )


class _LineShape(NamedTuple):
    ending: LineEnding
    syllable_count: int


class _Candidate(NamedTuple):
    sung_fact: SungFact
    first_line: _LineShape
    last_line: _LineShape
    scores: tuple[float, float]  # When it starts on the first and on the second line of a couplet.
    size: float
    has_echo: bool


class _Path(NamedTuple):
    score: float
    sung_facts: tuple[SungFact, ...]
    open_line: _LineShape | None  # The first line of an unfinished couplet.
    echo_allowance: int  # Lines so far, less MIN_LINES_PER_ECHO for each echo.


class VerseSearch:
    """Holds each statement's candidates, which the many searches of one song share."""

    def __init__(self, style: LyricStyle) -> None:
        self._style = style
        self._candidates: dict[tuple[Statement, int], list[_Candidate]] = {}

    def phrase_all(self, statements: Sequence[Statement], line_cost: float) -> tuple[SungFact, ...]:
        """Sing every statement. A higher `line_cost` gives fewer, fuller lines."""
        paths = [_Path(0.0, (), None, 0)]
        for statement in statements:
            paths = _prune_paths(list(self._extend_paths(paths, statement, 0.0, line_cost)))
        return _choose_best_path(paths).sung_facts

    def select_facts(
        self, values: Mapping[Statement, float], line_cost: float
    ) -> tuple[SungFact, ...]:
        """Sing the statements whose value, with the rhymes they make, exceeds their lines' cost."""
        paths = [_Path(0.0, (), None, 0)]
        last_steps: dict[int | None, Statement] = {}
        for statement, value in values.items():
            sequence_index = statement.fact.sequence_index
            previous_step = None if sequence_index is None else last_steps.get(sequence_index)
            last_steps[sequence_index] = statement
            eligible = [path for path in paths if _has_sung(path, previous_step)]
            extended = self._extend_paths(eligible, statement, value, line_cost)
            paths = _prune_paths([*paths, *extended])
        return _choose_best_path(paths).sung_facts

    def _extend_paths(
        self, paths: Sequence[_Path], statement: Statement, value: float, line_cost: float
    ) -> Iterator[_Path]:
        for path in paths:
            previous = path.sung_facts[-1].statement if path.sung_facts else None
            parity = int(path.open_line is not None)
            for candidate in self._list_candidates(previous, statement):
                lines = candidate.sung_fact.lines
                allowance = (
                    path.echo_allowance + len(lines) - MIN_LINES_PER_ECHO * candidate.has_echo
                )
                # A call that closed a couplet would sound like an echo of the previous fact.
                if allowance < 0 or (parity and lines[0].role is LineRole.ECHO):
                    continue
                score = path.score + value - line_cost * candidate.size + candidate.scores[parity]
                if path.open_line is not None:
                    score += self._score_couplet(path.open_line, candidate.first_line)
                open_line = candidate.last_line if (parity + len(lines)) % 2 else None
                yield _Path(score, (*path.sung_facts, candidate.sung_fact), open_line, allowance)

    def _list_candidates(
        self, previous: Statement | None, statement: Statement
    ) -> list[_Candidate]:
        label = find_shared_label(previous, statement) if previous else ()
        key = (statement, len(label))
        if key not in self._candidates:
            phrasings = (
                list_continuations(statement, label, self._style.metres[SectionKind.VERSE])
                if label
                else list_verse_phrasings(statement, self._style)
            )
            self._candidates[key] = [self._build_candidate(statement, item) for item in phrasings]
        return self._candidates[key]

    def _build_candidate(self, statement: Statement, phrasing: Phrasing) -> _Candidate:
        shapes = [_LineShape(get_line_ending(line), len(line.syllables)) for line in phrasing.lines]
        max_count = self._style.metres[SectionKind.VERSE].max_syllable_count
        return _Candidate(
            sung_fact=SungFact(statement, phrasing.lines),
            first_line=shapes[0],
            last_line=shapes[-1],
            scores=(
                self._score_lines(shapes) - phrasing.cost,
                self._score_lines(shapes[1:]) - phrasing.cost,
            ),
            size=sum(_estimate_line_size(line, max_count) for line in phrasing.lines),
            has_echo=any(line.role is LineRole.ECHO for line in phrasing.lines),
        )

    def _score_lines(self, shapes: Sequence[_LineShape]) -> float:
        couplet_score = sum(map(self._score_couplet, shapes[::2], shapes[1::2]))
        return couplet_score - OPEN_COUPLET_COST * (len(shapes) % 2)

    def _score_couplet(self, first: _LineShape, second: _LineShape) -> float:
        rhyme_score = self._style.rhyme_weight * score_rhyme(first.ending, second.ending)
        length_difference = abs(first.syllable_count - second.syllable_count)
        return rhyme_score - UNEVEN_COUPLET_COST_PER_SYLLABLE * length_difference


def _estimate_line_size(line: LyricLine, max_syllable_count: int) -> float:
    if line.role is LineRole.ECHO:
        return ECHO_SIZE
    fill_ratio = len(line.syllables) / max_syllable_count
    return MIN_LINE_SIZE + (1 - MIN_LINE_SIZE) * fill_ratio + OVERFLOW_SIZE * (fill_ratio > 1)


def _has_sung(path: _Path, statement: Statement | None) -> bool:
    return statement is None or any(fact.statement is statement for fact in path.sung_facts)


def _prune_paths(paths: Sequence[_Path]) -> list[_Path]:
    """Keep the best path for each state that affects what can follow."""
    best_paths: dict[tuple[str | None, bool, Statement | None], _Path] = {}
    for path in paths:
        last = path.sung_facts[-1].statement if path.sung_facts else None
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
