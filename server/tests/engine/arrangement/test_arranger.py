from itertools import pairwise

import pytest

from earmark.engine.arrangement.arranger import arrange_score
from earmark.engine.arrangement.segments import split_score
from earmark.engine.arrangement.styles import DrumPart, Scene
from earmark.engine.arrangement.tables import load_tables
from earmark.engine.composition.score import FormPart
from earmark.engine.options import Genre
from earmark.engine.output import BACKING_STEMS, StemKind
from tests.support.arrangements import BAR_COUNTS, C_MAJOR_SCALE, HOOK_PITCHES, build_score

SEEDS = range(12)


def arrange_track(score, name):
    return next(track for track in arrange_score(score) if track.name == name)


def list_scene_notes(track, scene):
    regions = [region for region in track.regions if region.scene is scene]
    return [note for region in regions for note in region.phrase.notes]


def list_drum_beats(score, scene, drum_name):
    notes = list_scene_notes(arrange_track(score, "Drums"), scene)
    return [note.start_beat for note in notes if note.pitch == load_tables().drum_keys[drum_name]]


def count_playing_tracks(tracks, scene):
    return sum(bool(list_scene_notes(track, scene)) for track in tracks)


def test_same_seed_gives_the_same_arrangement():
    assert arrange_score(build_score(seed=7)) == arrange_score(build_score(seed=7))


@pytest.mark.parametrize("genre", Genre)
def test_seed_varies_the_instruments(genre):
    arrangements = [arrange_score(build_score(genre, seed)) for seed in SEEDS]

    assert len({tuple(track.patch_name for track in tracks) for tracks in arrangements}) >= 6


@pytest.mark.parametrize("genre", Genre)
def test_seed_varies_the_groove(genre):
    scores = [build_score(genre, seed) for seed in SEEDS]

    assert len({tuple(list_drum_beats(score, Scene.CHORUS, "kick")) for score in scores}) >= 2


@pytest.mark.parametrize("genre", Genre)
def test_pitched_notes_are_in_the_key(genre):
    tracks = [track for seed in SEEDS for track in arrange_score(build_score(genre, seed))]
    pitched_tracks = [track for track in tracks if not isinstance(track.part, DrumPart)]

    pitch_classes = {note.pitch % 12 for track in pitched_tracks for note in track.list_notes()}

    assert pitch_classes <= set(C_MAJOR_SCALE)


@pytest.mark.parametrize("genre", Genre)
@pytest.mark.parametrize("bar_count", [1, 5])
def test_notes_stay_within_a_song_of_odd_section_lengths(genre, bar_count):
    score = build_score(genre, bar_counts=[(part, bar_count) for part, _ in BAR_COUNTS])
    end_beat = 4 * bar_count * len(BAR_COUNTS)

    notes = [note for track in arrange_score(score) for note in track.list_notes()]

    assert all(0 <= note.start_beat < note.end_beat <= end_beat for note in notes)


@pytest.mark.parametrize("genre", Genre)
def test_chorus_has_more_instruments_than_the_opening_verse(genre):
    tracks = arrange_score(build_score(genre))

    assert count_playing_tracks(tracks, Scene.CHORUS) > count_playing_tracks(tracks, Scene.VERSE)


@pytest.mark.parametrize("genre", Genre)
@pytest.mark.parametrize("is_restrained", [False, True])
def test_music_plays_in_every_segment(genre, is_restrained):
    score = build_score(genre, is_restrained=is_restrained)
    tracks = [track for track in arrange_score(score) if track.part.stem is StemKind.MUSIC]

    start_beats = {region.start_beat for track in tracks for region in track.regions}

    assert start_beats == {segment.start_beat for segment in split_score(score)}


@pytest.mark.parametrize("genre", Genre)
def test_pitched_parts_end_on_one_held_chord(genre):
    tracks = arrange_score(build_score(genre))
    pitched_tracks = [track for track in tracks if not isinstance(track.part, DrumPart)]

    notes = [note for track in pitched_tracks for note in list_scene_notes(track, Scene.ENDING)]

    assert {note.start_beat for note in notes} == {0}


@pytest.mark.parametrize("genre", Genre)
def test_restrained_arrangement_keeps_every_stem(genre):
    tracks = arrange_score(build_score(genre, is_restrained=True))

    assert {track.part.stem for track in tracks} == set(BACKING_STEMS)


@pytest.mark.parametrize("genre", Genre)
def test_restrained_drums_have_no_crashes_or_risers(genre):
    notes = arrange_track(build_score(genre, is_restrained=True), "Drums").list_notes()

    effect_keys = {load_tables().drum_keys[name] for name in ("crash", "riser", "impact")}
    assert effect_keys.isdisjoint(note.pitch for note in notes)


def test_restrained_pop_has_no_four_on_the_floor_kick():
    beats = list_drum_beats(build_score(Genre.POP, is_restrained=True), Scene.CHORUS, "kick")

    assert {beat % 4 for beat in beats} == {0, 1.5}


def test_drill_hi_hats_are_grouped_three_three_two():
    beats = list_drum_beats(build_score(Genre.DRILL), Scene.VERSE, "hat")

    assert beats[:4] == [0, 0.75, 1.5, 2]


def test_drill_808_slides_in_a_two_bar_intro():
    notes = list_scene_notes(arrange_track(build_score(Genre.DRILL), "808"), Scene.INTRO)

    assert any(note.slides for note in notes)


def test_trap_claps_in_half_time():
    assert list_drum_beats(build_score(Genre.TRAP), Scene.VERSE, "clap") == [2, 6, 10, 14]


def test_trap_hi_hats_roll_faster_than_sixteenths():
    beats = list_drum_beats(build_score(Genre.TRAP), Scene.VERSE, "hat")

    assert min(second - first for first, second in pairwise(beats)) < 0.25


def test_fill_replaces_the_groove_at_the_end_of_a_section():
    assert max(list_drum_beats(build_score(Genre.ROCK), Scene.INTRO, "open_hat")) < 7


def test_band_drops_out_for_the_beat_before_a_pop_chorus():
    notes = list_scene_notes(arrange_track(build_score(Genre.POP), "Bass"), Scene.BUILD)

    assert max(note.end_beat for note in notes) == 7


def test_double_tracked_guitars_are_different_performances_on_opposite_sides():
    first = arrange_track(build_score(Genre.ROCK), "Rhythm guitar")
    second = arrange_track(build_score(Genre.ROCK), "Rhythm guitar (double)")

    assert first.pan == -second.pan != 0
    assert first.regions != second.regions


def test_intro_plays_the_hook_in_the_register_of_the_lead():
    notes = list_scene_notes(arrange_track(build_score(Genre.POP), "Lead"), Scene.INTRO)

    assert [note.pitch - 24 for note in notes[:4]] == list(HOOK_PITCHES)


def test_answers_fall_in_the_rests_between_lines():
    notes = list_scene_notes(arrange_track(build_score(Genre.POP), "Lead"), Scene.VERSE)

    assert {note.start_beat // 4 for note in notes} == {1, 3}


def test_repeated_chorus_has_equal_phrases():
    form = [(FormPart.INTRO, 2), *[(FormPart.CHORUS, 4)] * 3, (FormPart.OUTRO, 2)]
    track = arrange_track(build_score(Genre.ROCK, bar_counts=form), "Bass")

    first, second = (region.phrase for region in track.regions if region.scene is Scene.CHORUS)

    assert first == second
