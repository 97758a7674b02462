"""Divides the sung facts into verses and orders the sections of a song."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate

from earmark.engine.lyrics.types import LyricLine, LyricSection, SectionKind
from earmark.engine.lyrics.verse_search import SungFact
from earmark.engine.options import LengthOption

MIN_VERSE_LINE_COUNT = 3
TYPICAL_VERSE_LINE_COUNT = 10
SPLIT_COUPLET_COST = 2.5
SAME_HEADING_COST = 1.0

Lines = tuple[LyricLine, ...]


@dataclass(frozen=True)
class Form:
    chorus_count: int
    max_verse_count: int
    max_bridge_line_count: int


FORMS = {
    LengthOption.SHORT: Form(chorus_count=2, max_verse_count=2, max_bridge_line_count=3),
    LengthOption.STANDARD: Form(chorus_count=3, max_verse_count=3, max_bridge_line_count=4),
    LengthOption.LONG: Form(chorus_count=3, max_verse_count=4, max_bridge_line_count=6),
}


def arrange_sections(
    verses: Sequence[Lines],
    chorus_lines: Lines,
    bridge_lines: Lines,
    form: Form,
    opens_with_chorus: bool,
) -> tuple[LyricSection, ...]:
    """Alternate verses and choruses, with the bridge before the last chorus."""
    chorus = LyricSection(SectionKind.CHORUS, chorus_lines)
    bridge = [LyricSection(SectionKind.BRIDGE, bridge_lines)] if bridge_lines else []
    sections = [
        section for lines in verses for section in (LyricSection(SectionKind.VERSE, lines), chorus)
    ]
    missing_count = form.chorus_count - len(verses)
    if missing_count > 1 or (missing_count == 1 and (opens_with_chorus or not bridge)):
        sections.insert(0, chorus)
        missing_count -= 1
    if missing_count <= 0:
        sections.pop()
    return (*sections, *bridge, chorus)


def join_lines(sung_facts: Sequence[SungFact]) -> Lines:
    return tuple(line for fact in sung_facts for line in fact.lines)


def split_verses(sung_facts: Sequence[SungFact], max_verse_count: int) -> list[Sequence[SungFact]]:
    """Make verses of similar length that end with a couplet, at a heading where possible."""
    line_count = len(join_lines(sung_facts))
    preferred_count = max(2, round(line_count / TYPICAL_VERSE_LINE_COUNT))
    verse_count = min(preferred_count, max_verse_count, line_count // MIN_VERSE_LINE_COUNT)
    groups: list[Sequence[SungFact]] = []
    remaining = sung_facts
    while len(groups) < verse_count - 1 and len(remaining) > 1:
        index = _find_verse_end(remaining, verse_count - len(groups))
        groups.append(remaining[:index])
        remaining = remaining[index:]
    is_repeatable = all(fact.statement.fact.is_repeatable for fact in sung_facts)
    if not groups and is_repeatable and line_count < TYPICAL_VERSE_LINE_COUNT:
        return [sung_facts, sung_facts]  # Very short notes make a song by repetition.
    return [*groups, remaining]


def _find_verse_end(sung_facts: Sequence[SungFact], verse_count: int) -> int:
    offsets = [0, *accumulate(len(fact.lines) for fact in sung_facts)]
    headings = [fact.statement.fact.passage.heading_spans for fact in sung_facts]

    def compute_cost(index: int) -> float:
        return (
            abs(offsets[index] - offsets[-1] / verse_count)
            + SPLIT_COUPLET_COST * (offsets[index] % 2)
            + SAME_HEADING_COST * (headings[index - 1] == headings[index])
        )

    return min(range(1, len(sung_facts)), key=compute_cost)
