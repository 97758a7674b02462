"""Divides the sung facts into verses and orders the sections of a song."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate

from earmark.engine.lyrics.types import LyricLine, LyricSection, SectionKind
from earmark.engine.lyrics.verse_candidates import SungFact
from earmark.engine.options import LengthOption

MIN_VERSE_LINE_COUNT = 3
TYPICAL_VERSE_LINE_COUNT = 10
SHORT_VERSE_COST = 4.0
SPLIT_COUPLET_COST = 2.5
SAME_HEADING_COST = 2.0
SHARED_LABEL_COST = 1.5
MAX_UNBROKEN_LINE_COUNT = 18  # A longer list of steps may have a chorus inside it.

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
    while len(groups) < verse_count - 1:
        index = _find_verse_end(remaining, verse_count - len(groups))
        if index is None:
            break
        groups.append(remaining[:index])
        remaining = remaining[index:]
    is_repeatable = all(fact.statement.fact.is_repeatable for fact in sung_facts)
    if not groups and is_repeatable and line_count < TYPICAL_VERSE_LINE_COUNT:
        return [sung_facts, sung_facts]  # Very short notes make a song by repetition.
    return [*groups, remaining]


def _find_verse_end(sung_facts: Sequence[SungFact], verse_count: int) -> int | None:
    """Return None when `sung_facts` must stay in one verse."""
    offsets = [0, *accumulate(len(fact.lines) for fact in sung_facts)]
    headings = [fact.statement.fact.passage.heading_spans for fact in sung_facts]
    bound_indexes = _collect_bound_indexes(sung_facts, offsets)

    def compute_cost(index: int) -> float:
        return (
            abs(offsets[index] - offsets[-1] / verse_count)
            + SHORT_VERSE_COST
            * (min(offsets[index], offsets[-1] - offsets[index]) < MIN_VERSE_LINE_COUNT)
            + SPLIT_COUPLET_COST * (offsets[index] % 2)
            + SAME_HEADING_COST * (headings[index - 1] == headings[index])
            + SHARED_LABEL_COST * bool(sung_facts[index].lines[0].context_words)
        )

    indexes = [
        index
        for index in range(1, len(sung_facts))
        if index not in bound_indexes and 1 < offsets[index] < offsets[-1] - 1
    ]
    return min(indexes, key=compute_cost, default=None)


def _collect_bound_indexes(sung_facts: Sequence[SungFact], offsets: Sequence[int]) -> set[int]:
    """Return the indexes of the facts that no chorus may separate from the fact before them."""
    bound_indexes = set()
    step_indexes: defaultdict[int, list[int]] = defaultdict(list)
    for index, (statement, _) in enumerate(sung_facts):
        if statement.antecedent_index is not None:
            bound_indexes.add(index)
        if statement.fact.sequence_index is not None:
            step_indexes[statement.fact.sequence_index].append(index)
    for indexes in step_indexes.values():
        if offsets[indexes[-1] + 1] - offsets[indexes[0]] <= MAX_UNBROKEN_LINE_COUNT:
            bound_indexes.update(range(indexes[0] + 1, indexes[-1] + 1))
    return bound_indexes
