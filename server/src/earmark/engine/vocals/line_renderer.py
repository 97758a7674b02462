"""Rendering of one line: its lead take, doubles and harmony."""

from dataclasses import dataclass
from itertools import accumulate

import numpy as np

from earmark.engine.composition.score import Voice
from earmark.engine.lyrics.types import LyricLine
from earmark.engine.output import SAMPLE_RATE_HZ
from earmark.engine.vocals.intonation import (
    PitchCurve,
    build_rapped_curve,
    build_stepped_curve,
    build_sung_curve,
    create_drift,
)
from earmark.engine.vocals.speech_model import FRAME_SECONDS, Speech
from earmark.engine.vocals.timbre import build_timbre
from earmark.engine.vocals.time_warp import build_time_warp
from earmark.engine.vocals.vocoder import Samples, synthesize_waveform

FORMANT_RATIOS = {Voice.LOWER: 1.02, Voice.HIGHER: 1.14}
MAX_CONSONANT_STRETCH_RATIO = 1.3  # Larger ratios smear plosive bursts.
MAX_CHORUS_CONSONANT_STRETCH_RATIO = 1.0  # Leaves more of each note to its vowel.
LEAD_DRIFT_CENTS = 4
BACKING_DRIFT_CENTS = 9
BACKING_DETUNES_CENTS = (-7, 7)  # Left and right.
FADE_SECONDS = 0.012


@dataclass(frozen=True)
class Performance:
    """What determines a line's audio, wherever it is in the song."""

    line: LyricLine
    note_boundaries_ms: tuple[int, ...]  # Each vowel onset from the first, then the line's end.
    pitches: tuple[int, ...]
    voice: Voice
    is_chorus: bool
    is_rapped: bool
    is_hard_tuned: bool


def count_word_phones(line: LyricLine) -> list[int]:
    return [
        sum(len(syllable.onset) + 1 + len(syllable.coda) for syllable in word.syllables)
        for word in line.words
    ]


class LineRenderer:
    """All takes share one time warp, so each word starts and ends together in every layer."""

    def __init__(
        self, performance: Performance, speech: Speech, generator: np.random.Generator
    ) -> None:
        self._performance = performance
        self._speech = speech
        self._generator = generator
        note_boundaries = np.array(performance.note_boundaries_ms) / 1000
        self._note_starts = note_boundaries[:-1]
        self._warp = build_time_warp(
            speech,
            note_boundaries,
            MAX_CHORUS_CONSONANT_STRETCH_RATIO
            if performance.is_chorus
            else MAX_CONSONANT_STRETCH_RATIO,
        )
        self._timbre = build_timbre(speech, self._warp, FORMANT_RATIOS[performance.voice])
        phone_indices = list(accumulate(count_word_phones(performance.line), initial=0))
        # Seconds from the first vowel onset. Every take spans the first to the last of them.
        self.word_boundaries: list[float] = self._warp.phone_boundaries[phone_indices].tolist()

    def render_lead(self) -> Samples:
        drift_cents = 0 if self._performance.is_hard_tuned else LEAD_DRIFT_CENTS
        return self._render_take(self._build_pitch_curve(self._performance.pitches, drift_cents), 0)

    def render_backing(self, pitches: tuple[int, ...], first_word_index: int) -> Samples:
        """Return two detuned takes as left and right, silent before `first_word_index`."""
        curves = [
            self._build_pitch_curve(pitches, BACKING_DRIFT_CENTS) + detune_cents / 100
            for detune_cents in BACKING_DETUNES_CENTS
        ]
        return np.stack([self._render_take(curve, first_word_index) for curve in curves])

    def _build_pitch_curve(self, pitches: tuple[int, ...], drift_cents: float) -> PitchCurve:
        frame_times = self._warp.frame_times
        if self._performance.is_rapped:
            curve = build_rapped_curve(self._speech, self._warp, pitches[0])
        elif self._performance.is_hard_tuned:
            curve = build_stepped_curve(frame_times, self._note_starts, pitches)
        else:
            curve = build_sung_curve(frame_times, self._note_starts, pitches, self._generator)
        return curve + create_drift(frame_times, drift_cents, self._generator)

    def _render_take(self, pitch_curve: PitchCurve, first_word_index: int) -> Samples:
        frame_times = self._warp.frame_times
        start_seconds, end_seconds = (
            self.word_boundaries[first_word_index],
            self.word_boundaries[-1],
        )
        first_frame = int((start_seconds - self.word_boundaries[0]) / FRAME_SECONDS)
        samples = synthesize_waveform(pitch_curve, self._timbre, slice(first_frame, None))
        samples = samples[count_samples(start_seconds - frame_times[first_frame]) :]
        samples = samples[: count_samples(end_seconds - start_seconds)]
        fade = np.linspace(0, 1, count_samples(FADE_SECONDS), dtype=np.float32)
        samples[: len(fade)] *= fade
        samples[-len(fade) :] *= fade[::-1]
        return np.pad(
            samples, (count_samples(end_seconds - self.word_boundaries[0]) - len(samples), 0)
        )


def count_samples(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE_HZ)
