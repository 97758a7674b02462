"""Writes a segment's drum notes: the groove, a crash at its start and a fill at its end."""

from earmark.engine.arrangement.notation import count_pattern_beats, loop_pattern, select_pattern
from earmark.engine.arrangement.segments import Segment
from earmark.engine.arrangement.styles import DrumPart, DrumPattern, Scene
from earmark.engine.arrangement.tables import load_tables
from earmark.engine.arrangement.types import NoteEvent
from earmark.engine.composition.score import BEATS_PER_BAR

FILL_INTERVAL_BEATS = 8 * BEATS_PER_BAR
MAX_FILL_RATIO = 0.25
CRASH_DURATION_BEATS = 4


def write_drums(part: DrumPart, segment: Segment, variant_index: int) -> list[NoteEvent]:
    groove = select_pattern(part.patterns, segment.scenes, variant_index) or {}
    if segment.scene is Scene.ENDING:
        return _play_pattern(groove, 0, _count_drum_pattern_beats(groove))
    notes = _play_pattern(groove, 0, segment.duration_beats)
    if fill := _select_fill(part, segment, variant_index):
        fill_beat = segment.duration_beats - _count_drum_pattern_beats(fill)
        notes = [note for note in notes if note.start_beat < fill_beat]
        notes += _play_pattern(fill, fill_beat, segment.duration_beats)
    if _has_crash(part, segment):
        velocity = 1.0 if Scene.CHORUS in segment.scenes else 0.7
        notes.append(NoteEvent(0, CRASH_DURATION_BEATS, load_tables().drum_keys["crash"], velocity))
    return notes


def write_restrained_drums(part: DrumPart, segment: Segment, variant_index: int) -> list[NoteEvent]:
    """Play a plain groove, without fills or crashes, and leave the last chord to the band."""
    if segment.scene is Scene.ENDING:
        return []
    groove = select_pattern(part.restrained_patterns, segment.scenes, variant_index) or {}
    return _play_pattern(groove, 0, segment.duration_beats)


def _count_drum_pattern_beats(pattern: DrumPattern) -> int:
    return max(map(count_pattern_beats, pattern.values()), default=0)


def _play_pattern(pattern: DrumPattern, start_beat: float, end_beat: float) -> list[NoteEvent]:
    tables = load_tables()
    return [
        NoteEvent(
            start_beat + step.start_beat,
            step.duration_beats,
            tables.drum_keys[drum_name],
            tables.drum_velocities[step.symbol],
        )
        for drum_name, steps in pattern.items()
        for step in loop_pattern(steps, end_beat - start_beat)
    ]


def _select_fill(part: DrumPart, segment: Segment, variant_index: int) -> DrumPattern | None:
    """A section ends on any fill that fits; every eighth bar within it, on the shortest."""
    max_beats = segment.duration_beats * MAX_FILL_RATIO
    fills = [fill for fill in part.fills if _count_drum_pattern_beats(fill) <= max_beats]
    if not fills:
        return None
    if segment.is_section_end:
        return fills[(variant_index + list(Scene).index(segment.scene)) % len(fills)]
    if (segment.section_offset_beats + segment.duration_beats) % FILL_INTERVAL_BEATS == 0:
        return min(fills, key=_count_drum_pattern_beats)
    return None


def _has_crash(part: DrumPart, segment: Segment) -> bool:
    if Scene.CHORUS in segment.scenes:
        return segment.section_offset_beats % (part.crash_interval_bars * BEATS_PER_BAR) == 0
    return segment.section_offset_beats == 0 and segment.scene is not Scene.INTRO
