"""Songs from the text of notes, through the parser."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.lyrics.types import SectionKind
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.notes.types import UnusableNotesError, UnusableNotesReason
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.engine.screening.screener import TextScreener
from tests.engine.lyrics.builders import list_texts
from tests.engine.lyrics.sample_facts import FACTS, MANY_FACTS

NOTES_LINES = [fact.text for fact in FACTS]
OPTIONS = SongOptions("Hormones", Genre.POP, LengthOption.STANDARD, seed=0)


def test_seed_does_not_change_the_lyrics():
    notes = "\n".join(fact.text for fact in MANY_FACTS)
    first, second = (SongOptions("Metals", Genre.POP, LengthOption.SHORT, seed) for seed in (1, 2))

    writer = SongLyricWriter()

    assert writer.write_lyrics(notes, first) == writer.write_lyrics(notes, second)


@settings(derandomize=True, deadline=None, max_examples=15)
@given(
    st.sampled_from(["\n", "\r\n", "\n\n", "  \n"]),
    st.sampled_from(["", "- ", "* ", "• "]),
    st.sampled_from([" ", "  ", "\u00a0"]),
)
def test_line_endings_bullets_and_spacing_do_not_change_the_lyrics(line_ending, bullet, space):
    notes = line_ending.join(bullet + line.replace(" ", space) for line in NOTES_LINES)
    expected = SongLyricWriter().write_lyrics("\n".join(NOTES_LINES), OPTIONS)

    assert list_texts(SongLyricWriter().write_lyrics(notes, OPTIONS)) == list_texts(expected)


@settings(derandomize=True, deadline=None, max_examples=60)
@given(
    st.lists(st.sampled_from([*NOTES_LINES, *"\n:=?(“ "]) | st.text(max_size=8), max_size=10),
    st.text(max_size=20),
)
def test_any_text_gives_verses_and_a_chorus_or_a_named_refusal(parts, title):
    options = SongOptions(title, Genre.ROCK, LengthOption.SHORT, seed=0)

    try:
        lyrics = SongLyricWriter().write_lyrics("".join(parts), options)
    except UnusableNotesError as error:
        assert error.reason in UnusableNotesReason
    else:
        assert {s.kind for s in lyrics.sections} >= {SectionKind.VERSE, SectionKind.CHORUS}


@pytest.mark.parametrize("genre", Genre)
def test_lyrics_pass_screening_when_their_notes_do(genre):
    notes = "Gunpowder is made of charcoal and sulfur\nDynamite was patented in 1867\n"
    options = SongOptions("Explosives", genre, LengthOption.STANDARD, seed=0)

    texts = list_texts(SongLyricWriter().write_lyrics(notes, options))

    assert not TextScreener().screen_text(notes + "\n".join(texts)).is_blocked
