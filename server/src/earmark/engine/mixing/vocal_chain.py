"""Turns the dry vocal layers into the vocal stem."""

import math
from collections.abc import Iterator, Sequence
from itertools import groupby, pairwise

import numpy as np

from earmark.engine.arrangement.styles import load_style
from earmark.engine.composition.score import Score
from earmark.engine.dsp.dynamics import (
    BLOCK_SIZE,
    Compressor,
    apply_compressor,
    apply_gains_db,
    count_blocks,
    create_block_curve,
    smooth_curve,
)
from earmark.engine.dsp.filters import (
    Bell,
    Equalizer,
    Shelf,
    add_convolution,
    design_difference_filter,
    design_filter,
    equalize_audio,
)
from earmark.engine.dsp.loudness import measure_loudness_lufs
from earmark.engine.dsp.reverb import Reverb, add_reverb
from earmark.engine.dsp.signals import (
    Audio,
    add_clip,
    apply_fade_in,
    apply_fade_out,
    compute_pan_gains,
    convert_db_to_gain,
    count_samples,
    mix_to_mono,
)
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.mixing.levels import LEAD_VOCAL_LUFS
from earmark.engine.output import TimedLine, TimedWord
from earmark.engine.vocals.renderer import RenderedVocals

# The source voice has a heavy fundamental, little between 0.8 and 2.5 kHz, and a peak at 4 kHz.
VOICE_CORRECTION = (Bell(170, -3, 1.3), Bell(1000, 3, 1.2), Bell(2100, 6.5, 1), Bell(4000, -2, 0.5))
LEAD_EQUALIZER = Equalizer(highpass_hz=95, bells=VOICE_CORRECTION, high_shelf=Shelf(2000, 6))
BACKING_EQUALIZER = Equalizer(highpass_hz=180, bells=VOICE_CORRECTION, high_shelf=Shelf(2000, 5))
COMPRESSOR = Compressor(threshold_db=-2, ratio=2.5, window_seconds=0.04, release_db_per_second=80)
CHORUS_GAIN_DB = 2.1
ECHO_EQUALIZER = Equalizer(highpass_hz=350, lowpass_hz=3500)
ECHO_PANS = (-0.6, 0.6)
ECHO_FEEDBACK_DB = -6
ECHO_FADE_SECONDS = 0.02
MIN_ECHO_INTERVAL_RATIO = 0.8  # Share of a word that has passed when its echo starts.
REVERB_DUCKING_DB = 6
REVERB_DUCKING_SECONDS = 0.1


def mix_vocal_stem(vocals: RenderedVocals, score: Score) -> Audio:
    """Return the stem, which overwrites `vocals.backing` to save a song-length buffer."""
    effects = load_style(score.genre).vocal_effects
    stem = vocals.backing
    add_convolution(stem, stem, design_difference_filter(BACKING_EQUALIZER))
    add_convolution(stem, vocals.lead[np.newaxis], design_filter(LEAD_EQUALIZER))
    apply_compressor(stem, COMPRESSOR)
    _level_sections(stem, vocals.lines)
    echo_delay = count_samples(effects.echo_beats * 60 / score.tempo_bpm)
    for line, (_, rest_end_index) in _divide_stem(stem, vocals.lines):
        _add_echoes(stem[:, :rest_end_index], line.words[-1], echo_delay, effects.echo_db)
    add_ducked_reverb(stem, vocals.lines, effects.reverb, effects.reverb_db)
    return stem


def _convert_ms_to_index(time_ms: int) -> int:
    return count_samples(time_ms / 1000)


def _divide_stem(
    stem: Audio, lines: Sequence[TimedLine]
) -> Iterator[tuple[TimedLine, tuple[int, int]]]:
    """Pair each of `lines` with the sample indexes from its start to the start of the next."""
    boundaries = [*(_convert_ms_to_index(line.start_ms) for line in lines), stem.shape[1]]
    return zip(lines, pairwise(boundaries), strict=True)


def _level_sections(stem: Audio, lines: Sequence[TimedLine]) -> None:
    """Set each section's loudness, whichever voice and delivery it has."""
    first_lines = [next(group) for _, group in groupby(lines, lambda line: line.section_index)]
    gains_db = create_block_curve(stem.shape[1])
    for line, (start_index, end_index) in _divide_stem(stem, first_lines):
        target_lufs = LEAD_VOCAL_LUFS + CHORUS_GAIN_DB * (line.section is SectionKind.CHORUS)
        loudness_lufs = measure_loudness_lufs(stem[:, start_index:end_index])
        gains_db[start_index // BLOCK_SIZE :] = target_lufs - loudness_lufs
    apply_gains_db(stem, gains_db)


def add_ducked_reverb(
    stem: Audio, lines: Sequence[TimedLine], reverb: Reverb, level_db: float
) -> None:
    """Add reverberation at `level_db` in the rests, and REVERB_DUCKING_DB lower during `lines`.

    Raising the lines before the reverb and lowering them after it leaves the dry signal unchanged
    and ducks the wet signal, without a second song-length buffer.
    """
    gains_db = create_block_curve(stem.shape[1])
    for line in lines:
        start_block = count_blocks(line.start_ms / 1000)
        gains_db[start_block : count_blocks(line.end_ms / 1000)] = REVERB_DUCKING_DB
    gains_db = smooth_curve(gains_db, REVERB_DUCKING_SECONDS)
    apply_gains_db(stem, gains_db)
    add_reverb(stem, stem, reverb, level_db - REVERB_DUCKING_DB)
    apply_gains_db(stem, -gains_db)


def _add_echoes(stem: Audio, word: TimedWord, delay_samples: int, level_db: float) -> None:
    """Repeat `word` in time with the beat, if the repeats end before `stem` does.

    An echo under the next line would mask its words, and would give away a gap's key term.
    """
    start_index = _convert_ms_to_index(word.start_ms)
    dry_word = mix_to_mono(stem[:, start_index : _convert_ms_to_index(word.end_ms)])
    echo = equalize_audio(dry_word, ECHO_EQUALIZER)
    apply_fade_in(echo, ECHO_FADE_SECONDS)
    apply_fade_out(echo, ECHO_FADE_SECONDS)
    interval = delay_samples * math.ceil(MIN_ECHO_INTERVAL_RATIO * echo.shape[1] / delay_samples)
    for repeat_index, pan in enumerate(ECHO_PANS):
        start_index += interval
        if start_index + echo.shape[1] <= stem.shape[1]:
            gain = np.float32(convert_db_to_gain(level_db + repeat_index * ECHO_FEEDBACK_DB))
            add_clip(stem, echo * (gain * compute_pan_gains(pan)), start_index)
