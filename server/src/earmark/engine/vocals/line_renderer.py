"""Rendering of one line: its lead take, doubles and harmony."""

from dataclasses import dataclass, replace
from itertools import accumulate

import numpy as np

from earmark.engine.composition.score import Voice
from earmark.engine.dsp.signals import (
    Audio,
    apply_fade_in,
    apply_fade_out,
    convert_db_to_gain,
    count_samples,
)
from earmark.engine.lyrics.types import LineRole, LyricLine
from earmark.engine.vocals.articulation import Articulation
from earmark.engine.vocals.intonation import (
    PitchCurve,
    build_rapped_curve,
    build_stepped_curve,
    build_sung_curve,
    create_drift,
)
from earmark.engine.vocals.pitch_correction import correct_pitch
from earmark.engine.vocals.speech_model import FRAME_SECONDS, predict_speech
from earmark.engine.vocals.timbre import Timbre, build_timbre
from earmark.engine.vocals.time_warp import build_time_warp
from earmark.engine.vocals.vocoder import synthesize_waveform

FORMANT_RATIOS = {Voice.LOWER: 1.05, Voice.HIGHER: 1.11}
SPEECH_STRETCH_RATIO = 1.25  # The voice model articulates slow speech more fully.
VERSE_ARTICULATION = Articulation(vowel_weight=1.0, max_consonant_stretch_ratio=1.8)
CHORUS_ARTICULATION = Articulation(
    vowel_weight=2.5, max_consonant_stretch_ratio=1.45, min_last_vowel_seconds=0.55
)
STACKED_ARTICULATION = replace(CHORUS_ARTICULATION, min_last_vowel_seconds=0.53)
STACKED_HOOK_ARTICULATION = replace(
    STACKED_ARTICULATION, vowel_weight=1.6, max_consonant_stretch_ratio=1.8
)
LEAD_DRIFT_CENTS = 2
ATTACK_SECONDS = 0.025
RELEASE_SECONDS = 0.06  # A line that stops at once seems to end on a plosive.


@dataclass(frozen=True)
class BackingStyle:
    double_gain_db: float
    harmony_gain_db: float
    detune_cents: float  # The left take is flat by this much, and the right take sharp.
    drift_cents: float


REGULAR_BACKING = BackingStyle(
    double_gain_db=-11, harmony_gain_db=-10, detune_cents=7, drift_cents=9
)
STACKED_BACKING = BackingStyle(
    double_gain_db=-6, harmony_gain_db=-7, detune_cents=14, drift_cents=14
)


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
    is_stacked: bool = False


def get_articulation(performance: Performance) -> Articulation:
    if performance.is_stacked:
        is_hook = performance.line.role is LineRole.HOOK
        return STACKED_HOOK_ARTICULATION if is_hook else STACKED_ARTICULATION
    return CHORUS_ARTICULATION if performance.is_chorus else VERSE_ARTICULATION


def count_word_phones(line: LyricLine) -> list[int]:
    return [
        sum(len(syllable.onset) + 1 + len(syllable.coda) for syllable in word.syllables)
        for word in line.words
    ]


class LineRenderer:
    """All takes share one time warp, so each word starts and ends together in every layer."""

    def __init__(self, performance: Performance, generator: np.random.Generator) -> None:
        self._performance = performance
        self._generator = generator
        self._backing = STACKED_BACKING if performance.is_stacked else REGULAR_BACKING
        words = [spoken for word in performance.line.words for spoken in word.spoken_words]
        self._speech = predict_speech(words, SPEECH_STRETCH_RATIO)
        self._warp = build_time_warp(
            self._speech,
            np.array(performance.note_boundaries_ms) / 1000,
            get_articulation(performance),
        )
        self._timbre = build_timbre(self._speech, self._warp, FORMANT_RATIOS[performance.voice])
        phone_indices = list(accumulate(count_word_phones(performance.line), initial=0))
        # Seconds from the first vowel onset. Every take spans the first to the last of them.
        self.word_boundaries: list[float] = self._warp.phone_boundaries[phone_indices].tolist()

    def render_lead(self) -> Audio:
        drift_cents = 0 if self._performance.is_hard_tuned else LEAD_DRIFT_CENTS
        pitch_curve = self._build_pitch_curve(self._performance.pitches, drift_cents)
        if not self._performance.is_rapped:
            pitch_curve = correct_pitch(pitch_curve, self._timbre)
        return self._render_take(pitch_curve, self._timbre, first_word_index=0)

    def render_doubles(self, first_word_index: int) -> Audio:
        takes = self._render_stereo_pair(self._performance.pitches, self._timbre, first_word_index)
        return takes * convert_db_to_gain(self._backing.double_gain_db)

    def render_harmony(self, pitches: tuple[int, ...]) -> Audio:
        timbre = build_timbre(self._speech, self._warp, FORMANT_RATIOS[Voice.HIGHER])
        takes = self._render_stereo_pair(pitches, timbre, first_word_index=0)
        return takes * convert_db_to_gain(self._backing.harmony_gain_db)

    def _render_stereo_pair(
        self, pitches: tuple[int, ...], timbre: Timbre, first_word_index: int
    ) -> Audio:
        curves = [
            self._build_pitch_curve(pitches, self._backing.drift_cents) + detune_cents / 100
            for detune_cents in (-self._backing.detune_cents, self._backing.detune_cents)
        ]
        return np.vstack([self._render_take(curve, timbre, first_word_index) for curve in curves])

    def _build_pitch_curve(self, pitches: tuple[int, ...], drift_cents: float) -> PitchCurve:
        if self._performance.is_rapped:
            curve = build_rapped_curve(self._speech, self._warp, pitches[0])
        elif self._performance.is_hard_tuned:
            curve = build_stepped_curve(self._warp, pitches)
        else:
            curve = build_sung_curve(self._warp, pitches, self._generator)
        return curve + create_drift(self._warp.frame_times, drift_cents, self._generator)

    def _render_take(self, pitch_curve: PitchCurve, timbre: Timbre, first_word_index: int) -> Audio:
        """Return one channel that is silent before the word at `first_word_index`."""
        line_start, line_end = self.word_boundaries[0], self.word_boundaries[-1]
        take_start = self.word_boundaries[first_word_index]
        first_frame = int((take_start - line_start) / FRAME_SECONDS)
        waveform = synthesize_waveform(
            pitch_curve, timbre, slice(first_frame, None), self._generator
        )
        first_index = count_samples(take_start - self._warp.frame_times[first_frame])
        take = waveform[
            np.newaxis, first_index : first_index + count_samples(line_end - take_start)
        ]
        apply_fade_in(take, ATTACK_SECONDS)
        apply_fade_out(take, RELEASE_SECONDS)
        return np.pad(take, ((0, 0), (count_samples(take_start - line_start), 0)))
