"""Assignment of a section's lines to time slots. A tick is a sixteenth note."""

import math
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

from earmark.engine.composition.prosody import estimate_spoken_intervals
from earmark.engine.composition.score import BEATS_PER_BAR
from earmark.engine.composition.styles import Delivery, GenreStyle
from earmark.engine.lyrics.types import LyricLine, LyricSection

TICKS_PER_BEAT = 4
TICKS_PER_BAR = TICKS_PER_BEAT * BEATS_PER_BAR
TICKS_PER_PHRASE = 2 * TICKS_PER_BAR


class Pacing(StrEnum):
    REGULAR = "regular"  # Sung lines keep to two-bar phrases.
    COMPACT = "compact"  # Verse and bridge lines follow each other after one breath.


@dataclass(frozen=True)
class DeliveryTiming:
    min_stretch_ratio: float  # Relative to speech.
    preferred_stretch_ratio: float
    min_interval_seconds: float
    last_note_seconds: float
    rest_seconds: float  # Includes the first consonants of the next line.


DELIVERY_TIMINGS = {
    Delivery.RAPPED: DeliveryTiming(0.92, 1.05, 0.13, 0.28, 0.2),
    Delivery.SUNG: DeliveryTiming(1.0, 1.3, 0.15, 0.36, 0.22),
    Delivery.SUSTAINED: DeliveryTiming(1.15, 1.45, 0.24, 0.62, 0.22),
}


@dataclass(frozen=True)
class LineSlot:
    """The ticks, from the start of its section, that a line and the rest after it occupy."""

    line: LyricLine
    start_tick: int
    tick_count: int


@dataclass(frozen=True)
class SectionLayout:
    slots: tuple[LineSlot, ...]
    bar_count: int


def get_tick_seconds(tempo_bpm: float) -> float:
    return 60 / tempo_bpm / TICKS_PER_BEAT


def round_up(value: float, multiple: int) -> int:
    return math.ceil(value / multiple) * multiple


def count_required_ticks(line: LyricLine, delivery: Delivery, tempo_bpm: float) -> int:
    timing = DELIVERY_TIMINGS[delivery]
    tick_seconds = get_tick_seconds(tempo_bpm)
    body_seconds = sum(
        max(interval * timing.min_stretch_ratio, timing.min_interval_seconds, tick_seconds)
        for interval in estimate_spoken_intervals(line)[:-1]
    )
    return math.ceil((body_seconds + timing.last_note_seconds + timing.rest_seconds) / tick_seconds)


def align_to_phrase(start_tick: int, tick_count: int) -> int:
    """Delay `start_tick` to the next phrase if the line would cross an avoidable boundary."""
    phrase_offset = start_tick % TICKS_PER_PHRASE
    if phrase_offset + tick_count <= round_up(tick_count, TICKS_PER_PHRASE):
        return start_tick
    return round_up(start_tick, TICKS_PER_PHRASE)


def get_line_start_tick(free_tick: int, tick_count: int, delivery: Delivery, pacing: Pacing) -> int:
    if delivery is Delivery.SUSTAINED:
        start_tick = round_up(free_tick, TICKS_PER_BAR)
    elif pacing is Pacing.COMPACT:
        start_tick = round_up(free_tick, TICKS_PER_BEAT)
    else:
        start_tick = round_up(free_tick, TICKS_PER_BAR // 2)
    if pacing is Pacing.COMPACT or delivery is Delivery.RAPPED:
        return start_tick
    # A rest of more than a bar sounds like a missing line, so the next bar line is used instead.
    aligned_tick = align_to_phrase(start_tick, tick_count)
    is_rest_too_long = aligned_tick - free_tick > TICKS_PER_BAR + TICKS_PER_BEAT
    return round_up(free_tick, TICKS_PER_BAR) if is_rest_too_long else aligned_tick


def lay_out_section(
    section: LyricSection, style: GenreStyle, tempo_bpm: float, pacing: Pacing
) -> SectionLayout:
    delivery = style.get_delivery(section.kind)
    start_ticks = []
    free_tick = 0
    for line in section.lines:
        tick_count = count_required_ticks(line, delivery, tempo_bpm)
        start_ticks.append(get_line_start_tick(free_tick, tick_count, delivery, pacing))
        free_tick = start_ticks[-1] + tick_count
    end_tick = round_up(free_tick, TICKS_PER_PHRASE if pacing is Pacing.REGULAR else TICKS_PER_BAR)
    boundaries = pairwise([*start_ticks, end_tick])
    slots = tuple(
        LineSlot(line, start, end - start)
        for line, (start, end) in zip(section.lines, boundaries, strict=True)
    )
    return SectionLayout(slots, end_tick // TICKS_PER_BAR)
