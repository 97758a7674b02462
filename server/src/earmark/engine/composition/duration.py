"""How long lyrics take to sing, for the lyric writer to fit a length option."""

from collections.abc import Sequence
from statistics import median_high

from earmark.engine.composition.layout import (
    DELIVERY_TIMINGS,
    TICKS_PER_PHRASE,
    Pacing,
    get_tick_seconds,
    lay_out_section,
)
from earmark.engine.composition.score import BEATS_PER_BAR
from earmark.engine.composition.styles import GenreStyle, load_genre_style
from earmark.engine.lyrics.types import LyricSection, SectionKind
from earmark.engine.options import Genre

INTRO_BAR_COUNT = 2
OUTRO_BAR_COUNT = 2
MEAN_SPOKEN_SYLLABLE_SECONDS = 0.245
MAX_LINE_SYLLABLE_COUNT = 16  # Longer lines are hard to read along with.


def list_tempos_bpm(style: GenreStyle) -> range:
    return range(style.tempo_range_bpm[0], style.tempo_range_bpm[1] + 1)


def compute_duration_seconds(
    sections: Sequence[LyricSection], style: GenreStyle, tempo_bpm: float, pacing: Pacing
) -> float:
    """Return the song's length with the shortest intro and outro."""
    bar_count = INTRO_BAR_COUNT + OUTRO_BAR_COUNT
    for section in sections:
        bar_count += lay_out_section(section, style, tempo_bpm, pacing).bar_count
    return bar_count * BEATS_PER_BAR * 60 / tempo_bpm


def estimate_duration_seconds(
    sections: Sequence[LyricSection], genre: Genre, pacing: Pacing = Pacing.REGULAR
) -> float:
    """Return the length at the genre's median tempo.

    If it is within a length option's limit at either `pacing`, so is the composed song.
    """
    style = load_genre_style(genre)
    return compute_duration_seconds(sections, style, median_high(list_tempos_bpm(style)), pacing)


def get_line_syllable_range(genre: Genre, kind: SectionKind) -> tuple[int, int]:
    """Return the syllable counts of a typical line that fills one two-bar phrase."""
    style = load_genre_style(genre)
    timing = DELIVERY_TIMINGS[style.get_delivery(kind)]
    phrase_seconds = TICKS_PER_PHRASE * get_tick_seconds(median_high(list_tempos_bpm(style)))
    body_seconds = phrase_seconds - timing.min_tail_seconds
    syllable_seconds = MEAN_SPOKEN_SYLLABLE_SECONDS * timing.min_stretch_ratio
    max_count = min(int(body_seconds / syllable_seconds), MAX_LINE_SYLLABLE_COUNT)
    return max_count * 3 // 5, max_count
