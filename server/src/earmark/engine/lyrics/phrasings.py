"""The candidate ways to sing one fact: word order, line breaks and an optional echo."""

from dataclasses import dataclass

from earmark.engine.lyrics.echoes import build_echo
from earmark.engine.lyrics.fluency import score_fluency
from earmark.engine.lyrics.line_breaking import divide_phrase
from earmark.engine.lyrics.rearrangements import list_rearrangements
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind

REARRANGEMENT_COST = 1.1  # The student's own order wins unless another reads or rhymes better.
FLUENCY_WEIGHT = 1.0


@dataclass(frozen=True)
class Phrasing:
    lines: tuple[LyricLine, ...]
    cost: float


def list_phrasings(statement: Statement, style: LyricStyle, kind: SectionKind) -> list[Phrasing]:
    """Return the ways to state the whole fact in a section of `kind`, cheapest first."""
    orders = [(statement.phrase, 0.0)]
    for phrase in [] if style.is_restrained else list_rearrangements(statement):
        fluency_loss = max(0.0, score_fluency(statement.phrase) - score_fluency(phrase))
        orders.append((phrase, REARRANGEMENT_COST + FLUENCY_WEIGHT * fluency_loss))
    phrasings = [
        Phrasing(
            tuple(statement.build_line(line, LineRole.STATEMENT) for line in division.lines),
            order_cost + division.cost,
        )
        for phrase, order_cost in orders
        for division in divide_phrase(phrase, style.metres[kind])
    ]
    return sorted(phrasings, key=lambda phrasing: phrasing.cost)


def list_verse_phrasings(statement: Statement, style: LyricStyle) -> list[Phrasing]:
    phrasings = list_phrasings(statement, style, SectionKind.VERSE)
    echo = () if style.is_restrained else build_echo(statement, style.metres[SectionKind.VERSE])
    if not echo:
        return phrasings
    echo_line = statement.build_line(echo, LineRole.ECHO)
    return phrasings + [
        Phrasing((*phrasing.lines, echo_line), phrasing.cost + style.echo_cost)
        for phrasing in phrasings
    ]
