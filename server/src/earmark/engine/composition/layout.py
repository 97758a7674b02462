"""Assignment of a section's lines to time slots. A tick is a sixteenth note."""

import math
from dataclasses import dataclass
from enum import StrEnum

from earmark.engine.composition.prosody import compute_accents, estimate_spoken_intervals
from earmark.engine.composition.score import BEATS_PER_BAR
from earmark.engine.composition.styles import Delivery, GenreStyle
from earmark.engine.lyrics.types import LyricLine, LyricSection

TICKS_PER_BEAT = 4
TICKS_PER_BAR = TICKS_PER_BEAT * BEATS_PER_BAR
TICKS_PER_PHRASE = 2 * TICKS_PER_BAR
PICKUP_TICKS = 2


class Pacing(StrEnum):
    REGULAR = "regular"  # Sung lines keep to two-bar phrases.
    COMPACT = "compact"  # Verse and bridge lines follow each other after one breath.


@dataclass(frozen=True)
class DeliveryTiming:
    min_stretch_ratio: float  # Relative to speech.
    preferred_stretch_ratio: float
    min_interval_seconds: float
    min_last_note_seconds: float
    last_vowel_seconds: float
    rest_seconds: float  # Includes the first consonants of the next line.

    @property
    def min_tail_seconds(self) -> float:
        return self.min_last_note_seconds + self.rest_seconds


DELIVERY_TIMINGS = {
    Delivery.RAPPED: DeliveryTiming(0.92, 1.05, 0.16, 0.28, 0.2, 0.2),
    Delivery.SUNG: DeliveryTiming(1.0, 1.3, 0.15, 0.36, 0.33, 0.22),
    Delivery.SUSTAINED: DeliveryTiming(1.1, 1.4, 0.23, 0.7, 0.58, 0.22),
}


@dataclass(frozen=True)
class LineSlot:
    """The ticks, from the start of its section, that a line and the rest after it occupy."""

    line: LyricLine
    earliest_tick: int  # Before `start_tick` when there is room for a pickup.
    start_tick: int
    end_tick: int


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
    return math.ceil((body_seconds + timing.min_tail_seconds) / tick_seconds)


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
    start_ticks, earliest_ticks = [], []
    free_tick = -PICKUP_TICKS  # Every section leaves room for the pickup of the next.
    for line in section.lines:
        tick_count = count_required_ticks(line, delivery, tempo_bpm)
        pickup_ticks = PICKUP_TICKS if compute_accents(line)[0] < 0 else 0
        # A hook always gets its pickup, so that it has the same rhythm each time.
        reserved_ticks = pickup_ticks if delivery is Delivery.SUSTAINED else 0
        start_tick = get_line_start_tick(
            free_tick + reserved_ticks, tick_count - pickup_ticks, delivery, pacing
        )
        start_ticks.append(start_tick)
        earliest_ticks.append(max(free_tick, start_tick - pickup_ticks))
        free_tick = earliest_ticks[-1] + tick_count
    length_multiple = TICKS_PER_PHRASE if pacing is Pacing.REGULAR else TICKS_PER_BAR
    section_ticks = round_up(free_tick + PICKUP_TICKS, length_multiple)
    end_ticks = [*earliest_ticks[1:], section_ticks - PICKUP_TICKS]
    slots = tuple(map(LineSlot, section.lines, earliest_ticks, start_ticks, end_ticks))
    return SectionLayout(slots, section_ticks // TICKS_PER_BAR)
