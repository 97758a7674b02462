"""Chooses the questions and answers of the bridge."""

from collections.abc import Iterator, Sequence
from itertools import combinations

from earmark.engine.lyrics.echoes import double_short_phrase
from earmark.engine.lyrics.line_breaking import divide_phrase
from earmark.engine.lyrics.phrasings import Phrasing
from earmark.engine.lyrics.questions import Exchange, list_exchanges
from earmark.engine.lyrics.rhyme import score_couplets
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.tokens import capitalize_phrase, count_syllables
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

EXCHANGE_VALUE = 5.0
PRIORITY_WEIGHT = 2.0
KEY_TERM_ANSWER_BONUS = 1.0
LINE_COST = 0.6
SHORTLIST_LENGTH = 8


class BridgeSearch:
    """Holds each statement's exchanges, which the many searches of one song share."""

    def __init__(self, style: LyricStyle) -> None:
        self._style = style
        self._phrasings: dict[Statement, list[Phrasing]] = {}

    def write_bridge(
        self, statements: Sequence[Statement], max_line_count: int
    ) -> tuple[LyricLine, ...]:
        """Ask about some of `statements`. The result is empty when none makes a question."""
        phrasings = [
            phrasing
            for statement in statements
            if (phrasing := self._find_best_phrasing(statement, max_line_count))
        ]
        shortlist = sorted(phrasings, key=self._score_bridge, reverse=True)[:SHORTLIST_LENGTH]
        shortlist.sort(key=lambda phrasing: phrasing.lines[0].fact_index or 0)
        bridges = [
            Phrasing(
                tuple(line for phrasing in group for line in phrasing.lines),
                sum(phrasing.cost for phrasing in group),
            )
            for exchange_count in range(1, max_line_count // 2 + 1)
            for group in combinations(shortlist, exchange_count)
            if sum(len(phrasing.lines) for phrasing in group) <= max_line_count
            and _are_distinct(group)
        ]
        return max(bridges, key=self._score_bridge).lines if bridges else ()

    def _find_best_phrasing(self, statement: Statement, max_line_count: int) -> Phrasing | None:
        if statement not in self._phrasings:
            phrasings = [
                phrasing
                for exchange in list_exchanges(statement)
                for phrasing in self._phrase_exchange(statement, exchange)
            ]
            self._phrasings[statement] = sorted(phrasings, key=self._score_bridge, reverse=True)
        fitting = (item for item in self._phrasings[statement] if len(item.lines) <= max_line_count)
        return next(fitting, None)

    def _phrase_exchange(self, statement: Statement, exchange: Exchange) -> Iterator[Phrasing]:
        metre = self._style.metres[SectionKind.BRIDGE]
        answer = capitalize_phrase(exchange.answer)
        if not self._style.is_restrained:
            answer = double_short_phrase(exchange.answer, metre)
        answer_cost, answer_lines = divide_phrase(answer, metre)[0]
        if count_syllables(answer) <= metre.max_syllable_count:
            answer_cost, answer_lines = 0.0, (answer,)  # A short answer is not a fragment.
        value = EXCHANGE_VALUE + PRIORITY_WEIGHT * statement.priority
        value += KEY_TERM_ANSWER_BONUS * answer[-1].is_key_term
        for division in divide_phrase(capitalize_phrase(exchange.question), metre):
            lines = (
                *(statement.build_line(line, LineRole.QUESTION) for line in division.lines),
                *(statement.build_line(line, LineRole.ANSWER) for line in answer_lines),
            )
            cost = exchange.cost + division.cost + answer_cost + LINE_COST * len(lines)
            yield Phrasing(lines, cost - value)

    def _score_bridge(self, phrasing: Phrasing) -> float:
        return self._style.rhyme_weight * score_couplets(phrasing.lines) - phrasing.cost


def _are_distinct(exchanges: Sequence[Phrasing]) -> bool:
    """One question with two answers would contradict itself."""
    texts = [line.text for exchange in exchanges for line in exchange.lines]
    return len(set(texts)) == len(texts)
