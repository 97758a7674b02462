"""Chooses the questions and answers of the bridge."""

from collections.abc import Iterator, Mapping, Sequence
from itertools import combinations
from typing import NamedTuple

from earmark.engine.lyrics.echoes import double_short_phrase
from earmark.engine.lyrics.exchanges import Exchange
from earmark.engine.lyrics.line_breaking import Division, divide_phrase
from earmark.engine.lyrics.question_bank import QuestionBank
from earmark.engine.lyrics.rhyme import score_couplets
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle, Metre
from earmark.engine.lyrics.syntax import has_negation
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

EXCHANGE_VALUE = 6.0
PRIORITY_WEIGHT = 2.0
DOUBT_WEIGHT = 12.0
KEY_TERM_ANSWER_BONUS = 1.0
LINE_COST = 0.6
SHORTLIST_LENGTH = 8
MAX_EXCHANGE_COUNT = 3  # For each fact.


class _SungExchange(NamedTuple):
    lines: tuple[LyricLine, ...]
    score: float


class BridgeSearch:
    """Holds each statement's exchanges, which the many searches of one song share."""

    def __init__(self, style: LyricStyle, question_bank: QuestionBank) -> None:
        self._style = style
        self._question_bank = question_bank
        self._exchanges: dict[Statement, list[_SungExchange]] = {}

    def write_bridge(
        self,
        statements: Sequence[Statement],
        repetition_costs: Mapping[Statement, float],
        max_line_count: int,
    ) -> tuple[LyricLine, ...]:
        """Ask about some of `statements`, preferably not those with a repetition cost.

        The result is empty when none makes a question of at most `max_line_count` lines.
        """
        exchanges = [
            exchange._replace(score=exchange.score - repetition_costs.get(statement, 0.0))
            for statement in statements
            if (exchange := self._find_best_exchange(statement, max_line_count))
        ]
        shortlist = sorted(exchanges, key=_get_score, reverse=True)[:SHORTLIST_LENGTH]
        shortlist.sort(key=lambda exchange: exchange.lines[0].fact_index or 0)
        bridges = [
            group
            for exchange_count in range(1, max_line_count // 2 + 1)
            for group in combinations(shortlist, exchange_count)
            if sum(len(exchange.lines) for exchange in group) <= max_line_count
            and _can_follow_each_other(group)
        ]
        best = max(bridges, key=lambda group: sum(map(_get_score, group)), default=())
        return tuple(line for exchange in best for line in exchange.lines)

    def _find_best_exchange(
        self, statement: Statement, max_line_count: int
    ) -> _SungExchange | None:
        if statement not in self._exchanges:
            bank = self._question_bank
            candidates = bank.list_questions(statement) + bank.list_prompts(statement)
            exchanges = [
                sung_exchange
                for exchange in sorted(candidates, key=lambda item: item.cost)[:MAX_EXCHANGE_COUNT]
                for sung_exchange in self._phrase_exchange(statement, exchange)
            ]
            self._exchanges[statement] = sorted(exchanges, key=_get_score, reverse=True)
        fitting = (item for item in self._exchanges[statement] if len(item.lines) <= max_line_count)
        return next(fitting, None)

    def _phrase_exchange(self, statement: Statement, exchange: Exchange) -> Iterator[_SungExchange]:
        metre = self._style.metres[SectionKind.BRIDGE]
        answer = self._build_answer(exchange, metre)
        answer_cost, answer_lines = _divide_long_phrase(answer, metre)[0]
        value = EXCHANGE_VALUE + PRIORITY_WEIGHT * statement.priority
        value -= DOUBT_WEIGHT * statement.fact.doubt
        value += KEY_TERM_ANSWER_BONUS * answer[-1].is_key_term
        for division in _divide_long_phrase(capitalize_phrase(exchange.question), metre):
            lines = (
                *(statement.build_line(line, LineRole.QUESTION) for line in division.lines),
                *(statement.build_line(line, LineRole.ANSWER) for line in answer_lines),
            )
            cost = exchange.cost + division.cost + answer_cost + LINE_COST * len(lines)
            rhyme_score = self._style.rhyme_weight * min(score_couplets(lines), 1.0)
            yield _SungExchange(lines, value + rhyme_score - cost)

    def _build_answer(self, exchange: Exchange, metre: Metre) -> Phrase:
        """A completion continues its sentence, and a short key term is sung twice."""
        answer = exchange.answer
        if not exchange.question[-1].suffix.endswith("?"):
            return answer
        is_key_term = all(token.is_key_term or token.tag == "DT" for token in answer)
        if is_key_term and not (self._style.is_restrained or has_negation(exchange.question)):
            return double_short_phrase(answer, metre)
        return capitalize_phrase(answer)


def _divide_long_phrase(phrase: Phrase, metre: Metre) -> list[Division]:
    """A short question or answer is a whole line, not a fragment."""
    if count_syllables(phrase) <= metre.max_syllable_count:
        return [Division(0.0, (phrase,))]
    return divide_phrase(phrase, metre)


def _get_score(exchange: _SungExchange) -> float:
    return exchange.score


def _can_follow_each_other(exchanges: Sequence[_SungExchange]) -> bool:
    """Each exchange starts a couplet, and no line is sung twice."""
    texts = [line.text for exchange in exchanges for line in exchange.lines]
    has_split_couplet = any(len(exchange.lines) % 2 for exchange in exchanges[:-1])
    return len(set(texts)) == len(texts) and not has_split_couplet
