"""Lyrics and composed scores for composition and vocal tests."""

from functools import cache

from earmark.engine.composition.lead_sheet import compose_score
from earmark.engine.lyrics.lines import build_line
from earmark.engine.lyrics.types import LineRole, Lyrics, LyricSection, SectionKind
from earmark.engine.options import Genre, LengthOption, SongOptions

FIRST_VERSE, FIRST_CHORUS, SECOND_VERSE, SECOND_CHORUS, BRIDGE, LAST_CHORUS = range(6)


def build_lyric_section(kind, *lines):
    return LyricSection(
        kind, tuple(build_line(line) if isinstance(line, str) else line for line in lines)
    )


def build_lyrics(*sections, is_sensitive=False):
    return Lyrics(sections, len(sections), (), is_sensitive)


def compose_lyrics(lyrics, genre=Genre.POP, seed=1, length=LengthOption.LONG):
    return compose_score(lyrics, SongOptions("Rivers", genre, length, seed))


@cache
def build_example_lyrics(is_sensitive=False):
    hook = build_line("Follow the river", LineRole.HOOK)
    chorus = build_lyric_section(
        SectionKind.CHORUS,
        hook,
        "It rises high up in the hills",
        hook,
        "It widens as it meets the sea",
    )
    first_verse = build_lyric_section(
        SectionKind.VERSE,
        "Water wears the rock away beneath the falls",
        "Pebbles knock together and become more round",
        "Heavy boulders roll along the river bed",
    )
    second_verse = build_lyric_section(
        SectionKind.VERSE,
        "Faster currents cut the outside of a bend",
        "Slower water drops its load of sand and silt",
        "Deltas form wherever tides are very weak",
    )
    bridge = build_lyric_section(
        SectionKind.BRIDGE,
        build_line("What rolls along the bed?", LineRole.QUESTION),
        build_line("Heavy boulders", LineRole.ANSWER),
        build_line("Boulders", LineRole.ECHO),
    )
    return build_lyrics(
        first_verse, chorus, second_verse, chorus, bridge, chorus, is_sensitive=is_sensitive
    )


@cache
def compose_example(genre=Genre.POP, seed=1, is_sensitive=False):
    return compose_lyrics(build_example_lyrics(is_sensitive), genre, seed)


def get_section_lines(score, section_index):
    return [line for line in score.vocal_lines if line.section_index == section_index]


def list_pitches(*lines):
    return [note.pitch for line in lines for note in line.notes]
