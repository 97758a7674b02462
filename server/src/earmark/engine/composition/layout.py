"""Assignment of a section's lines to time slots. A tick is a sixteenth note."""

import math
from dataclasses import dataclass, replace
from enum import StrEnum

from earmark.engine.composition.prosody import compute_accents, estimate_spoken_intervals
from earmark.engine.composition.score import BEATS_PER_BAR
from earmark.engine.composition.styles import Delivery, GenreStyle
from earmark.engine.lyrics.types import LineRole, LyricLine, LyricSection

TICKS_PER_BEAT = 4
TICKS_PER_BAR = TICKS_PER_BEAT * BEATS_PER_BAR
TICKS_PER_PHRASE = 2 * TICKS_PER_BAR
PICKUP_TICKS = 2
MIN_HOOK_SYLLABLE_TICKS = 2
MAX_ALIGNMENT_REST_TICKS = 20  # A longer rest sounds like a missing line.


class Pacing(StrEnum):
    """How closely lines are packed, from the most regular phrasing to the shortest song."""

    REGULAR = "regular"  # Sung lines keep to two-bar phrases.
    MODERATE = "moderate"  # Verse and bridge lines start on any half bar.
    COMPACT = "compact"  # They start on any beat, and a section may have an odd bar count.


@dataclass(frozen=True)
class DeliveryTiming:
    min_stretch_ratio: float  # Relative to speech.
    preferred_stretch_ratio: float
    min_interval_seconds: float
    min_last_note_seconds: float
    last_vowel_seconds: float
    rest_seconds: float  # Includes the first consonants of the next line.
    long_ending_ratio: float = 1  # Lengthens the last vowel of a hook or of a whole chorus.

    @property
    def min_tail_seconds(self) -> float:
        return self.min_last_note_seconds + self.rest_seconds


DELIVERY_TIMINGS = {
    Delivery.RAPPED: DeliveryTiming(
        min_stretch_ratio=0.92,
        preferred_stretch_ratio=1.12,
        min_interval_seconds=0.16,
        min_last_note_seconds=0.28,
        last_vowel_seconds=0.15,
        rest_seconds=0.2,
    ),
    Delivery.SUNG: DeliveryTiming(
        min_stretch_ratio=1.0,
        preferred_stretch_ratio=1.2,
        min_interval_seconds=0.15,
        min_last_note_seconds=0.36,
        last_vowel_seconds=0.26,
        rest_seconds=0.22,
    ),
    Delivery.SUSTAINED: DeliveryTiming(
        min_stretch_ratio=1.1,
        preferred_stretch_ratio=1.5,
        min_interval_seconds=0.23,
        min_last_note_seconds=0.75,
        last_vowel_seconds=0.56,
        rest_seconds=0.22,
        long_ending_ratio=1.25,
    ),
}
DELIVERY_TIMINGS[Delivery.STACKED] = replace(
    DELIVERY_TIMINGS[Delivery.SUSTAINED], last_vowel_seconds=0.53, long_ending_ratio=1
)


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
    min_ticks = MIN_HOOK_SYLLABLE_TICKS if line.role is LineRole.HOOK else 1
    min_seconds = max(timing.min_interval_seconds, min_ticks * tick_seconds)
    body_seconds = sum(
        max(interval * timing.min_stretch_ratio, min_seconds)
        for interval in estimate_spoken_intervals(line)[:-1]
    )
    return math.ceil((body_seconds + timing.min_tail_seconds) / tick_seconds)


def get_line_start_tick(free_tick: int, tick_count: int, delivery: Delivery, pacing: Pacing) -> int:
    is_chorus = delivery.is_chorus
    if pacing is Pacing.COMPACT:
        return round_up(free_tick, TICKS_PER_BAR if is_chorus else TICKS_PER_BEAT)
    start_tick = round_up(free_tick, TICKS_PER_BAR if is_chorus else TICKS_PER_BAR // 2)
    is_phrased = is_chorus or (pacing is Pacing.REGULAR and delivery is Delivery.SUNG)
    end_offset = start_tick % TICKS_PER_PHRASE + tick_count
    if not is_phrased or end_offset <= round_up(tick_count, TICKS_PER_PHRASE):
        return start_tick
    next_phrase_tick = round_up(free_tick, TICKS_PER_PHRASE)
    is_rest_too_long = next_phrase_tick - free_tick > MAX_ALIGNMENT_REST_TICKS
    return round_up(free_tick, TICKS_PER_BAR) if is_rest_too_long else next_phrase_tick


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
        reserved_ticks = pickup_ticks if delivery.is_chorus else 0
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
