"""The candidate ways to sing one fact: word order, line breaks and an optional echo."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple

from earmark.engine.lyrics.echoes import list_calls, list_echoes
from earmark.engine.lyrics.exchanges import LONGER_WORDING_COST, Exchange
from earmark.engine.lyrics.fluency import score_fluency
from earmark.engine.lyrics.line_breaking import divide_phrase
from earmark.engine.lyrics.rearrangements import list_rearrangements
from earmark.engine.lyrics.rhyme import UNSTRESSED_RHYME_SCORE, get_line_ending, score_couplets
from earmark.engine.lyrics.shared_labels import SharedLabel
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle, Metre
from earmark.engine.lyrics.tokens import (
    Phrase,
    capitalize_phrase,
    count_syllables,
    create_phrase,
    decapitalize_phrase,
    set_final_mark,
)
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

REARRANGEMENT_COST = 1.1  # The student's own order wins unless another reads or rhymes better.
CALL_AND_RESPONSE_COST = 1.2
CALL_AND_RESPONSE_ECHO_WEIGHT = 1.5  # A genre with few echoes also asks few questions.
FLUENCY_WEIGHT = 1.0


@dataclass(frozen=True)
class Phrasing:
    lines: tuple[LyricLine, ...]
    cost: float


class _Wording(NamedTuple):
    phrase: Phrase
    cost: float


def list_chorus_phrasings(statement: Statement, style: LyricStyle) -> list[Phrasing]:
    wordings = _list_declarative_wordings(statement, style)
    return _divide_wordings(statement, wordings, style.metres[SectionKind.CHORUS])


def list_verse_phrasings(
    statement: Statement, questions: Sequence[Exchange], style: LyricStyle
) -> list[Phrasing]:
    metre = style.metres[SectionKind.VERSE]
    phrasings = _divide_wordings(statement, _list_declarative_wordings(statement, style), metre)
    if style.is_restrained:
        return phrasings
    return [
        *phrasings,
        *_add_echoes(statement, phrasings, style),
        *_divide_wordings(statement, _list_call_and_response_wordings(questions, style), metre),
    ]


def list_continuations(
    statement: Statement, shared_label: SharedLabel, style: LyricStyle
) -> list[Phrasing]:
    """Phrase `statement` without the part of its label that the previous fact has sung."""
    label = statement.phrase[: shared_label.token_count]
    opening_keys = [token.key for token in statement.phrase[: len(label) + 1]]
    wordings = [
        _Wording(_open_continuation(phrase[len(label) :], shared_label.connective), cost)
        for phrase, cost in _list_declarative_wordings(statement, style)
        # A reordered opening, as in "and because…", would attach to the previous fact.
        if [token.key for token in phrase[: len(label) + 1]] == opening_keys
    ]
    context_words = tuple(token.word for token in label)
    return [
        Phrasing(
            tuple(replace(line, context_words=context_words) for line in item.lines), item.cost
        )
        for item in _divide_wordings(statement, wordings, style.metres[SectionKind.VERSE])
    ]


def _open_continuation(phrase: Phrase, connective: str) -> Phrase:
    if not connective:
        return capitalize_phrase(phrase)
    return create_phrase(connective) + decapitalize_phrase(phrase)


def _add_echoes(
    statement: Statement, phrasings: list[Phrasing], style: LyricStyle
) -> Iterator[Phrasing]:
    """A term may follow the fact, or come before a first line that holds it and rhymes with it."""
    metre = style.metres[SectionKind.VERSE]
    for phrase in list_echoes(statement, metre):
        line = statement.build_line(phrase, LineRole.ECHO)
        for phrasing in phrasings:
            last_line = phrasing.lines[-1]
            is_same_line = len(last_line.words) <= len(phrase) + 1 and (
                get_line_ending(last_line) == get_line_ending(line)
            )
            if not is_same_line:
                yield Phrasing((*phrasing.lines, line), phrasing.cost + style.echo_cost)
    for phrase in list_calls(statement, metre):
        line = statement.build_line(set_final_mark(phrase, "…"), LineRole.ECHO)
        for phrasing in phrasings:
            is_rhymed = score_couplets((line, phrasing.lines[0])) > UNSTRESSED_RHYME_SCORE
            if is_rhymed and phrase[-1].key in phrasing.lines[0].text.lower():
                yield Phrasing((line, *phrasing.lines), phrasing.cost + style.echo_cost)


def _list_declarative_wordings(statement: Statement, style: LyricStyle) -> list[_Wording]:
    wordings = [_Wording(statement.phrase, 0.0)]
    for phrase in [] if style.is_restrained else list_rearrangements(statement):
        fluency_loss = max(0.0, score_fluency(statement.phrase) - score_fluency(phrase))
        wordings.append(_Wording(phrase, REARRANGEMENT_COST + FLUENCY_WEIGHT * fluency_loss))
    return wordings


def _list_call_and_response_wordings(
    questions: Sequence[Exchange], style: LyricStyle
) -> list[_Wording]:
    """Only a natural question may replace the statement of a fact."""
    metre = style.metres[SectionKind.VERSE]
    cost = CALL_AND_RESPONSE_COST + CALL_AND_RESPONSE_ECHO_WEIGHT * style.echo_cost
    return [
        _Wording(
            capitalize_phrase(exchange.question) + capitalize_phrase(exchange.answer),
            cost + exchange.cost,
        )
        for exchange in questions
        if exchange.cost <= LONGER_WORDING_COST
        and count_syllables(exchange.question) <= 2 * metre.max_syllable_count
    ]


def _divide_wordings(
    statement: Statement, wordings: list[_Wording], metre: Metre
) -> list[Phrasing]:
    return [
        Phrasing(
            tuple(statement.build_line(line, LineRole.STATEMENT) for line in division.lines),
            wording.cost + division.cost,
        )
        for wording in wordings
        for division in divide_phrase(wording.phrase, metre)
    ]
