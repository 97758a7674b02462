from itertools import count, takewhile

import pytest

from earmark.engine.composition.duration import estimate_duration_seconds
from earmark.engine.composition.layout import Pacing
from earmark.engine.lyrics.types import LyricSection, SectionKind
from earmark.engine.options import MAX_DURATION_SECONDS, Genre, LengthOption
from tests.support.lead_sheets import build_example_lyrics, build_lyrics, compose_lyrics

SHORT_SECONDS = MAX_DURATION_SECONDS[LengthOption.SHORT]


def build_longest_short_lyrics(genre, pacing):
    verse, chorus, *_ = build_example_lyrics().sections
    candidates = (
        (LyricSection(SectionKind.VERSE, verse.lines[:1] * line_count), chorus)
        for line_count in count(1)
    )
    *_, sections = takewhile(
        lambda sections: estimate_duration_seconds(sections, genre, pacing) <= SHORT_SECONDS,
        candidates,
    )
    return build_lyrics(*sections)


@pytest.mark.parametrize("pacing", [Pacing.REGULAR, Pacing.COMPACT])
@pytest.mark.parametrize("genre", Genre)
def test_lyrics_estimated_to_fit_give_a_song_within_the_limit(genre, pacing):
    lyrics = build_longest_short_lyrics(genre, pacing)

    score = compose_lyrics(lyrics, genre, length=LengthOption.SHORT)

    assert score.duration_seconds <= SHORT_SECONDS


def test_compact_pacing_is_shorter_than_regular_pacing():
    sections = build_example_lyrics().sections

    compact_seconds = estimate_duration_seconds(sections, Genre.POP, Pacing.COMPACT)

    assert compact_seconds < estimate_duration_seconds(sections, Genre.POP, Pacing.REGULAR)


def test_lyrics_that_cannot_fit_are_refused():
    lyrics = build_lyrics(*build_example_lyrics().sections * 3)

    with pytest.raises(ValueError, match="max_duration_seconds=90"):
        compose_lyrics(lyrics, length=LengthOption.SHORT)
