"""Scores the phrasings of each fact for the verse search."""

from collections.abc import Iterable
from typing import NamedTuple

from earmark.engine.lyrics.phrasings import Phrasing, list_continuations, list_verse_phrasings
from earmark.engine.lyrics.question_bank import QuestionBank
from earmark.engine.lyrics.rhyme import LineEnding, get_line_ending, score_rhyme
from earmark.engine.lyrics.shared_labels import SharedLabel, find_shared_label
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.tokens import count_syllables
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

UNEVEN_COUPLET_COST_PER_SQUARED_SYLLABLE = 0.03
OPEN_COUPLET_COST = 0.35  # A fact ends on the first line of a couplet.
STRANDED_OPENING_COST = 2.0  # A label or "In 1922," closes the previous fact's couplet.
MAX_REPEATED_LABEL_SYLLABLE_COUNT = 3  # Repeating a label this short aids recall.
MAX_OPENING_WORD_COUNT = 4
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


class LineShape(NamedTuple):
    ending: LineEnding
    syllable_count: int


class Candidate(NamedTuple):
    sung_fact: SungFact
    first_line: LineShape
    open_line: LineShape | None  # The last line, when that starts a couplet.
    score: float
    size: float
    line_count: int
    has_echo: bool
    is_continuation: bool
    is_call_and_response: bool


class CandidateIndex:
    """Caches each statement's candidates, which the many searches of one song share."""

    def __init__(self, style: LyricStyle, question_bank: QuestionBank) -> None:
        self._style = style
        self._question_bank = question_bank
        self._shared_labels: dict[tuple[Statement, Statement], SharedLabel | None] = {}
        self._phrasings: dict[tuple[Statement, SharedLabel | None], list[Phrasing]] = {}
        self._candidates: dict[tuple[Statement, SharedLabel | None, int], list[Candidate]] = {}

    def list_candidates(
        self, previous: Statement | None, statement: Statement, parity: int
    ) -> list[Candidate]:
        """`parity` is 1 when `statement` starts on the second line of a couplet, otherwise 0."""
        shared_label = None
        if previous and previous.label and statement.label:
            if (previous, statement) not in self._shared_labels:
                self._shared_labels[previous, statement] = find_shared_label(previous, statement)
            shared_label = self._shared_labels[previous, statement]
        key = (statement, shared_label, parity)
        if key not in self._candidates:
            self._candidates[key] = _keep_best_of_each_shape(
                self._build_candidate(statement, phrasing, parity)
                for phrasing in self._list_phrasings(statement, shared_label)
                # A call that closed a couplet would sound like an echo of the previous fact.
                if not (parity and phrasing.lines[0].role is LineRole.ECHO)
            )
        return self._candidates[key]

    def score_couplet(self, first: LineShape, second: LineShape) -> float:
        rhyme_score = self._style.rhyme_weight * score_rhyme(first.ending, second.ending)
        length_difference = first.syllable_count - second.syllable_count
        return rhyme_score - UNEVEN_COUPLET_COST_PER_SQUARED_SYLLABLE * length_difference**2

    def _list_phrasings(
        self, statement: Statement, shared_label: SharedLabel | None
    ) -> list[Phrasing]:
        key = (statement, shared_label)
        if key in self._phrasings:
            return self._phrasings[key]
        if shared_label is None:
            questions = self._question_bank.list_questions(statement)
            phrasings = list_verse_phrasings(statement, questions, self._style)
        else:
            phrasings = list_continuations(statement, shared_label, self._style)
            label = statement.phrase[: shared_label.token_count]
            if count_syllables(label) <= MAX_REPEATED_LABEL_SYLLABLE_COUNT:
                phrasings += self._list_phrasings(statement, None)
        self._phrasings[key] = phrasings
        return phrasings

    def _build_candidate(self, statement: Statement, phrasing: Phrasing, parity: int) -> Candidate:
        lines = phrasing.lines
        shapes = [LineShape(get_line_ending(line), len(line.syllables)) for line in lines]
        is_open = (parity + len(lines)) % 2 == 1
        score = sum(map(self.score_couplet, shapes[parity::2], shapes[parity + 1 :: 2]))
        score -= phrasing.cost + OPEN_COUPLET_COST * is_open
        score -= STRANDED_OPENING_COST * (parity == 1 and _is_opening(lines[0]))
        max_count = self._style.metres[SectionKind.VERSE].max_syllable_count
        sung_fact = SungFact(statement, lines)
        return Candidate(
            sung_fact=sung_fact,
            first_line=shapes[0],
            open_line=shapes[-1] if is_open else None,
            score=score,
            size=sum(_estimate_line_size(line, max_count) for line in lines),
            line_count=len(lines),
            has_echo=any(line.role is LineRole.ECHO for line in lines),
            is_continuation=bool(lines[0].context_words),
            is_call_and_response=sung_fact.is_call_and_response,
        )


def _keep_best_of_each_shape(candidates: Iterable[Candidate]) -> list[Candidate]:
    """Candidates that differ only in their inner lines lead to the same couplets."""
    best_candidates = {
        (item.first_line, item.open_line, item.line_count, item.has_echo): item
        for item in sorted(candidates, key=lambda candidate: candidate.score)
    }
    return list(best_candidates.values())


def _is_opening(line: LyricLine) -> bool:
    last_text = line.words[-1].text
    is_short = len(line.words) <= MAX_OPENING_WORD_COUNT
    return last_text.endswith(":") or (is_short and last_text.endswith(","))


def _estimate_line_size(line: LyricLine, max_syllable_count: int) -> float:
    if line.role is LineRole.ECHO:
        return ECHO_SIZE
    fill_ratio = len(line.syllables) / max_syllable_count
    return MIN_LINE_SIZE + (1 - MIN_LINE_SIZE) * fill_ratio + OVERFLOW_SIZE * (fill_ratio > 1)
