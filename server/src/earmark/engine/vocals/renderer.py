"""Rendering of a Score's vocal lines into dry audio layers with word timings."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from random import Random

import numpy as np
from threadpoolctl import threadpool_limits

from earmark.engine.composition.score import Score, VocalLine
from earmark.engine.dsp.signals import Audio, Curve, add_clip, count_samples
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.output import TimedLine, TimedWord
from earmark.engine.vocals.line_renderer import LineRenderer, Performance

THREAD_COUNT = 2


@dataclass(frozen=True)
class RenderedVocals:
    """Dry layers that last the whole song. Lead vowels are near -20 dBFS RMS."""

    lead: Curve  # Shape (sample count,).
    backing: Audio  # Shape (2, sample count), at its level relative to `lead`.
    lines: tuple[TimedLine, ...]


def describe_performance(score: Score, vocal_line: VocalLine) -> Performance:
    notes = vocal_line.notes
    beats = [*(note.start_beat for note in notes), notes[-1].start_beat + notes[-1].duration_beats]
    seconds = [score.convert_beat_to_seconds(beat) for beat in beats]
    return Performance(
        line=vocal_line.line,
        note_boundaries_ms=tuple(round(1000 * (time - seconds[0])) for time in seconds),
        pitches=tuple(note.pitch for note in notes),
        voice=vocal_line.voice,
        is_chorus=vocal_line.section is SectionKind.CHORUS,
        is_rapped=vocal_line.is_rapped,
        is_hard_tuned=vocal_line.is_hard_tuned,
        is_stacked=vocal_line.is_stacked,
    )


def build_timed_line(vocal_line: VocalLine, word_boundaries: Sequence[float]) -> TimedLine:
    boundaries_ms = [round(1000 * seconds) for seconds in word_boundaries]
    words = tuple(
        TimedWord(word.text, start_ms, end_ms, word.is_key_term)
        for word, (start_ms, end_ms) in zip(
            vocal_line.line.words, pairwise(boundaries_ms), strict=True
        )
    )
    return TimedLine(
        line=vocal_line.line,
        section=vocal_line.section,
        section_index=vocal_line.section_index,
        start_ms=boundaries_ms[0],
        end_ms=boundaries_ms[-1],
        words=words,
    )


def render_repeats(
    score: Score,
    performance: Performance,
    repeats: Sequence[VocalLine],
    lead: Curve,
    backing: Audio,
) -> list[TimedLine]:
    """Synthesise each layer once and write it at every repeat.

    Lines never overlap, so concurrent calls write to disjoint parts of `lead` and `backing`.
    """
    seed = Random(f"{score.seed}:{performance.line.text}").getrandbits(64)
    renderer = LineRenderer(performance, np.random.default_rng(seed))
    lead_take = renderer.render_lead()
    render_doubles, render_harmony = cache(renderer.render_doubles), cache(renderer.render_harmony)
    timed_lines = []
    for vocal_line in repeats:
        onset_seconds = score.convert_beat_to_seconds(vocal_line.notes[0].start_beat)
        word_boundaries = [onset_seconds + seconds for seconds in renderer.word_boundaries]
        start_index = count_samples(word_boundaries[0])
        add_clip(lead[np.newaxis], lead_take, start_index)
        if vocal_line.first_doubled_word_index is not None:
            add_clip(backing, render_doubles(vocal_line.first_doubled_word_index), start_index)
        if vocal_line.harmony_pitches:
            add_clip(backing, render_harmony(vocal_line.harmony_pitches), start_index)
        timed_lines.append(build_timed_line(vocal_line, word_boundaries))
    return timed_lines


def render_vocals(score: Score) -> RenderedVocals:
    sample_count = count_samples(score.duration_seconds)
    lead = np.zeros(sample_count, dtype=np.float32)
    backing = np.zeros((2, sample_count), dtype=np.float32)
    repeats_by_performance: dict[Performance, list[VocalLine]] = defaultdict(list)
    for vocal_line in score.vocal_lines:
        repeats_by_performance[describe_performance(score, vocal_line)].append(vocal_line)
    # Idle BLAS threads spin between matrix products, which takes CPU time from these threads.
    with threadpool_limits(1), ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [
            executor.submit(render_repeats, score, performance, repeats, lead, backing)
            for performance, repeats in repeats_by_performance.items()
        ]
    timed_lines = [timed_line for future in futures for timed_line in future.result()]
    return RenderedVocals(lead, backing, tuple(sorted(timed_lines, key=lambda line: line.start_ms)))
