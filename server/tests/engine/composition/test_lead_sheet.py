from itertools import pairwise
from statistics import fmean

import pytest

from earmark.engine.composition.harmony import find_chord
from earmark.engine.composition.score import BEATS_PER_BAR, Voice
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.options import Genre
from tests.support.lead_sheets import (
    BRIDGE,
    FIRST_CHORUS,
    FIRST_VERSE,
    LAST_CHORUS,
    SECOND_CHORUS,
    SECOND_VERSE,
    build_example_lyrics,
    build_lyric_section,
    build_lyrics,
    compose_example,
    compose_lyrics,
    get_section_lines,
    list_pitches,
)

RAPPED_GENRES = (Genre.DRILL, Genre.RAP, Genre.TRAP)
SUNG_GENRES = [genre for genre in Genre if genre not in RAPPED_GENRES]


@pytest.fixture(params=Genre)
def score(request):
    return compose_example(request.param)


def list_chords(score):
    return [chord for section in score.sections for chord in section.chords]


def list_rhythm(line):
    return [round(note.duration_beats, 3) for note in line.notes[:-1]]


def test_same_seed_gives_same_score():
    assert compose_lyrics(build_example_lyrics()) == compose_lyrics(build_example_lyrics())


def test_seeds_give_different_chorus_melodies():
    scores = [compose_example(Genre.POP, seed) for seed in range(6)]

    melodies = [list_pitches(*get_section_lines(score, FIRST_CHORUS)) for score in scores]

    assert len({tuple(pitch - melody[0] for pitch in melody) for melody in melodies}) == 6


def test_chords_cover_the_song_without_gaps(score):
    chords = list_chords(score)
    beat_count = BEATS_PER_BAR * sum(section.bar_count for section in score.sections)

    end_beats = [chord.start_beat + chord.duration_beats for chord in chords]

    assert [0, *end_beats] == [*(chord.start_beat for chord in chords), beat_count]


def test_first_vocal_starts_within_ten_seconds(score):
    assert score.convert_beat_to_seconds(score.vocal_lines[0].notes[0].start_beat) < 10


def test_strong_beats_mostly_have_chord_tones(score):
    notes = [note for line in score.vocal_lines if not line.is_rapped for note in line.notes]

    chord_tone_share = fmean(
        note.pitch % 12 in find_chord(list_chords(score), note.start_beat).pitch_classes
        for note in notes
        if note.start_beat % 2 == 0
    )

    assert chord_tone_share >= 0.8


def test_chorus_has_the_same_melody_each_time(score):
    expected_pitches = list_pitches(*get_section_lines(score, FIRST_CHORUS))

    assert list_pitches(*get_section_lines(score, SECOND_CHORUS)) == expected_pitches


def test_repeated_hook_has_the_same_tune(score):
    hook, _, repeat, _ = get_section_lines(score, FIRST_CHORUS)

    assert (list_pitches(repeat), list_rhythm(repeat)) == (list_pitches(hook), list_rhythm(hook))


def test_chorus_ends_on_the_tonic(score):
    last_pitch = list_pitches(*get_section_lines(score, FIRST_CHORUS))[-1]

    assert last_pitch % 12 == score.sections[0].scale[0]


def test_chorus_lines_end_on_held_notes(score):
    last_notes = [line.notes[-1] for line in get_section_lines(score, FIRST_CHORUS)]

    assert min(note.duration_beats for note in last_notes) * 60 / score.tempo_bpm >= 0.5


def test_melody_changes_pitch_on_most_syllables(score):
    pitches = list_pitches(*(line for line in score.vocal_lines if not line.is_rapped))

    assert fmean(pitch != next_pitch for pitch, next_pitch in pairwise(pitches)) > 0.6


def test_intro_plays_the_hook(score):
    hook_pitches = list_pitches(get_section_lines(score, FIRST_CHORUS)[0])

    intro_pitches = [note.pitch for note in score.sections[0].instrumental_melody]

    assert intro_pitches[: len(hook_pitches)] == hook_pitches


def test_song_ends_on_two_bars_of_the_tonic_chord(score):
    outro = score.sections[-1]

    assert (outro.chords[-1].pitch_classes[0], outro.chords[-1].duration_beats) == (
        outro.scale[0],
        8,
    )


def test_harmony_is_a_consonant_interval_above_the_melody(score):
    intervals = {
        harmony_pitch - note.pitch
        for line in get_section_lines(score, LAST_CHORUS)
        for note, harmony_pitch in zip(line.notes, line.harmony_pitches, strict=True)
    }

    assert intervals <= {3, 4, 5, 7, 8, 9}


def test_answers_and_echoes_use_the_other_voice(score):
    question, answer, echo = get_section_lines(score, BRIDGE)

    assert question.voice != answer.voice == echo.voice


@pytest.mark.parametrize("genre", SUNG_GENRES)
def test_chorus_is_higher_than_the_verse(genre):
    score = compose_example(genre)

    verse_pitch = fmean(list_pitches(*get_section_lines(score, FIRST_VERSE)))

    assert fmean(list_pitches(*get_section_lines(score, FIRST_CHORUS))) > verse_pitch + 1


@pytest.mark.parametrize("genre", SUNG_GENRES)
def test_verses_share_a_melody(genre):
    score = compose_example(genre)
    first_pitches = list_pitches(*get_section_lines(score, FIRST_VERSE))
    second_pitches = list_pitches(*get_section_lines(score, SECOND_VERSE))

    matches = [first == second for first, second in zip(first_pitches, second_pitches, strict=True)]

    assert fmean(matches) > 0.8


@pytest.mark.parametrize("genre", RAPPED_GENRES)
def test_rapped_genre_sings_only_the_chorus(genre):
    lines = compose_example(genre).vocal_lines

    assert {line.section for line in lines if not line.is_rapped} == {SectionKind.CHORUS}


@pytest.mark.parametrize("genre", RAPPED_GENRES)
def test_rap_flow_changes_between_verses(genre):
    lines = build_example_lyrics().sections[SECOND_VERSE].lines
    verses = [build_lyric_section(SectionKind.VERSE, *lines, ending) for ending in ("One", "Two")]

    score = compose_lyrics(build_lyrics(*verses), genre)

    rhythms = [list(map(list_rhythm, get_section_lines(score, index))) for index in (0, 1)]
    assert rhythms[0] != rhythms[1]


def test_trap_chorus_is_hard_tuned():
    lines = compose_example(Genre.TRAP).vocal_lines

    assert {line.section for line in lines if line.is_hard_tuned} == {SectionKind.CHORUS}


@pytest.mark.parametrize("genre", Genre)
def test_only_choruses_of_rapped_genres_are_stacked(genre):
    lines = compose_example(genre).vocal_lines

    expected = {SectionKind.CHORUS} if genre in RAPPED_GENRES else set()
    assert {line.section for line in lines if line.is_stacked} == expected


def test_musical_theatre_verse_is_a_duet():
    lines = get_section_lines(compose_example(Genre.MUSICAL_THEATRE), FIRST_VERSE)

    assert {line.voice for line in lines} == set(Voice)


@pytest.mark.parametrize(("is_sensitive", "expected_shifts"), [(False, ({1}, {2})), (True, ({0},))])
def test_musical_theatre_raises_the_last_chorus_unless_sensitive(is_sensitive, expected_shifts):
    score = compose_example(Genre.MUSICAL_THEATRE, is_sensitive=is_sensitive)
    first_pitches = list_pitches(*get_section_lines(score, FIRST_CHORUS))
    last_pitches = list_pitches(*get_section_lines(score, LAST_CHORUS))

    shifts = {last - first for first, last in zip(first_pitches, last_pitches, strict=True)}

    assert shifts in expected_shifts


def test_lyrics_without_lines_are_refused():
    with pytest.raises(ValueError, match="at least one line"):
        compose_lyrics(build_lyrics(build_lyric_section(SectionKind.VERSE)))
