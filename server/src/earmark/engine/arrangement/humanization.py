from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby
from random import Random

from earmark.engine.arrangement.types import NoteEvent, Track

VELOCITY_RATIO_RANGE = (0.88, 1.12)
STRUM_RATIO_RANGE = (0.6, 1.4)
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
    """Vary each stroke's timing and strum speed, and each note's velocity."""
    humanized = []
    for _, stroke in groupby(sorted(notes), lambda note: note.start_beat):
        jitter_seconds = generator.triangular(-1, 1) * timing_jitter_ms / 1000
        strum_ratio = generator.triangular(*STRUM_RATIO_RANGE)
        for note in stroke:
            delay_seconds = note.delay_seconds * strum_ratio + jitter_seconds
            velocity = min(note.velocity * generator.triangular(*VELOCITY_RATIO_RANGE), 1)
            humanized.append(note._replace(delay_seconds=delay_seconds, velocity=velocity))
    return tuple(humanized)


def _delay_first_strokes(notes: Sequence[NoteEvent]) -> tuple[NoteEvent, ...]:
    """Keep the song's first attack out of the 25 ms that the MP3 encoder's delay replaces."""
    return tuple(
        note._replace(delay_seconds=max(note.delay_seconds, 0) + FIRST_STROKE_DELAY_SECONDS)
        if note.start_beat == 0
        else note
        for note in notes
    )
