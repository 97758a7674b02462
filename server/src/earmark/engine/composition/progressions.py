"""Placement of the song's chord progressions under a section's phrases."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import cycle, islice, pairwise

from earmark.engine.composition.layout import TICKS_PER_BEAT
from earmark.engine.composition.phrasing import Phrase, PhraseRole
from earmark.engine.composition.score import BEATS_PER_BAR, Chord
from earmark.engine.composition.song_plan import SongPlan
from earmark.engine.lyrics.types import SectionKind

BUILD_BAR_COUNT = 2
HALF_BAR_BEATS = BEATS_PER_BAR // 2
MAX_ANTICIPATION_BEATS = 0.5


def truncate_chords(chords: Sequence[Chord], end_beat: float) -> list[Chord]:
    return [
        replace(chord, duration_beats=min(chord.duration_beats, end_beat - chord.start_beat))
        for chord in chords
        if chord.start_beat < end_beat
    ]


def loop_progression(kind: SectionKind, bar_count: int, plan: SongPlan) -> list[Chord]:
    """A sung section longer than its loop ends on the bridge's last chords, as a build."""
    symbols = list(islice(cycle(plan.progressions[kind]), bar_count))
    if bar_count > len(plan.progressions[kind]) and not plan.style.has_rapped_verses:
        symbols[-BUILD_BAR_COUNT:] = plan.progressions[SectionKind.BRIDGE][-BUILD_BAR_COUNT:]
    return [
        plan.key.build_chord(symbol, bar_index * BEATS_PER_BAR, BEATS_PER_BAR)
        for bar_index, symbol in enumerate(symbols)
    ]


def place_chorus_chords(phrases: Sequence[Phrase], end_beat: int, plan: SongPlan) -> list[Chord]:
    """Give each line the two chords of its role, whatever the line's length."""
    symbols = plan.progressions[SectionKind.CHORUS]
    start_beats = [phrase.slot.start_tick // TICKS_PER_BEAT for phrase in phrases]
    chords = []
    for phrase, (start, end) in zip(phrases, pairwise([*start_beats, end_beat]), strict=True):
        first, second = symbols[:2] if phrase.role is PhraseRole.OPENING else symbols[2:]
        first_beats = (end - start) // (2 * BEATS_PER_BAR) * BEATS_PER_BAR or HALF_BAR_BEATS
        chords.append(plan.key.build_chord(first, start, first_beats))
        chords.append(plan.key.build_chord(second, start + first_beats, end - start - first_beats))
    return chords


def add_cadence(chords: Sequence[Chord], last_onset_beat: float, plan: SongPlan) -> list[Chord]:
    """Rewrite the end of `chords` so that the tonic arrives with the last sung note."""
    end_beat = chords[-1].start_beat + chords[-1].duration_beats
    tonic_beat = (last_onset_beat + MAX_ANTICIPATION_BEATS) // HALF_BAR_BEATS * HALF_BAR_BEATS
    approach_beat = max(tonic_beat - HALF_BAR_BEATS, 0)
    approach_symbol, tonic_symbol = plan.progressions["cadence"]
    approach = plan.key.build_chord(approach_symbol, approach_beat, HALF_BAR_BEATS)
    return [
        *truncate_chords([*truncate_chords(chords, approach_beat), approach], tonic_beat),
        plan.key.build_chord(tonic_symbol, tonic_beat, end_beat - tonic_beat),
    ]


def harmonize_section(phrases: Sequence[Phrase], bar_count: int, plan: SongPlan) -> list[Chord]:
    kind = phrases[0].kind
    if kind is not SectionKind.CHORUS:
        return loop_progression(kind, bar_count, plan)
    chords = place_chorus_chords(phrases, bar_count * BEATS_PER_BAR, plan)
    return add_cadence(chords, phrases[-1].notes[-1].start_beat, plan)
