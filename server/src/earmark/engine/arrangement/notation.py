"""Step notation for patterns, as documented in docs/production.md.

Spaces separate beats, and the characters of a beat divide it evenly: "x.x." is two eighth notes
and "xxx" is a triplet. "-" holds the previous step, "." is a rest, and "|" marks a bar line.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import NamedTuple, TypeVar

from earmark.engine.arrangement.styles import Scene

HOLD = "-"
REST = "."
BAR_LINE = "|"
# A slide holds the note and bends it to this index of the chord's voicing.
SLIDE_VOICING_INDEXES = {"_": 0, "~": 2, "^": 3}

PatternType = TypeVar("PatternType")


class Step(NamedTuple):
    start_beat: float
    duration_beats: float
    symbol: str
    slides: tuple[tuple[float, int], ...] = ()  # Offset in beats and voicing index.


def count_pattern_beats(pattern: str) -> int:
    return len(_split_beats(pattern))


@cache
def parse_pattern(pattern: str) -> tuple[Step, ...]:
    steps = [Step(0, 0, REST)]
    for beat_index, symbols in enumerate(_split_beats(pattern)):
        for symbol_index, symbol in enumerate(symbols):
            start_beat = beat_index + symbol_index / len(symbols)
            end_beat = beat_index + (symbol_index + 1) / len(symbols)
            if symbol in SLIDE_VOICING_INDEXES:
                slide = (start_beat - steps[-1].start_beat, SLIDE_VOICING_INDEXES[symbol])
                steps[-1] = steps[-1]._replace(slides=(*steps[-1].slides, slide))
            elif symbol != HOLD:
                steps.append(Step(start_beat, 0, symbol))
            steps[-1] = steps[-1]._replace(duration_beats=end_beat - steps[-1].start_beat)
    return tuple(step for step in steps if step.symbol != REST)


def loop_pattern(pattern: str, duration_beats: float) -> list[Step]:
    """Return the steps of `pattern`, repeated, that start within `duration_beats`."""
    return [
        step._replace(start_beat=offset + step.start_beat)
        for offset in range(0, int(duration_beats) + 1, count_pattern_beats(pattern))
        for step in parse_pattern(pattern)
        if offset + step.start_beat < duration_beats
    ]


def select_pattern(
    patterns: Mapping[Scene, Sequence[PatternType]], scenes: Sequence[Scene], variant_index: int
) -> PatternType | None:
    """Return a pattern of the first of `scenes` that is named; None means that the part rests."""
    alternatives = next((patterns[scene] for scene in scenes if scene in patterns), ())
    return alternatives[variant_index % len(alternatives)] if alternatives else None


def _split_beats(pattern: str) -> list[str]:
    return pattern.replace(BAR_LINE, " ").split()
