from collections.abc import Sequence
from dataclasses import replace
from random import Random

from earmark.engine.arrangement.types import NoteEvent, Track

VELOCITY_JITTER_RATIO = 0.1
FIRST_STROKE_DELAY_SECONDS = 0.03


def humanize_takes(track: Track, seed: int) -> list[Track]:
    """Return one performance of `track`, or two different ones when it is double-tracked."""
    takes = [track]
    if track.part.is_double_tracked:
        takes.append(replace(track, is_second_take=True))
    return [_humanize_track(take, seed) for take in takes]


def _humanize_track(track: Track, seed: int) -> Track:
    regions = []
    for region in track.regions:
        # Every region restarts the generator, so that repeated bars stay equal and render once.
        generator = Random(f"{track.name} {seed}")
        notes = _humanize_notes(region.phrase.notes, track.part.timing_jitter_ms, generator)
        if region.start_beat == 0:
            notes = _delay_first_strokes(notes)
        regions.append(replace(region, phrase=replace(region.phrase, notes=notes)))
    return replace(track, regions=tuple(regions))


def _humanize_notes(
    notes: Sequence[NoteEvent], timing_jitter_ms: float, generator: Random
) -> tuple[NoteEvent, ...]:
    """Vary velocities, and move each stroke as a whole by at most `timing_jitter_ms`."""
    delays_seconds = {
        start_beat: generator.triangular(-1, 1) * timing_jitter_ms / 1000
        for start_beat in sorted({note.start_beat for note in notes})
    }
    return tuple(
        note._replace(
            delay_seconds=note.delay_seconds + delays_seconds[note.start_beat],
            velocity=min(
                note.velocity * (1 + generator.triangular(-1, 1) * VELOCITY_JITTER_RATIO), 1
            ),
        )
        for note in notes
    )


def _delay_first_strokes(notes: Sequence[NoteEvent]) -> tuple[NoteEvent, ...]:
    """Keep the song's first attack out of the 25 ms that the MP3 encoder's delay replaces."""
    return tuple(
        note._replace(delay_seconds=max(note.delay_seconds, 0) + FIRST_STROKE_DELAY_SECONDS)
        if note.start_beat == 0
        else note
        for note in notes
    )
