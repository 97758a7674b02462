from earmark.engine.arrangement.accompaniment import write_accompaniment
from earmark.engine.arrangement.styles import ChordPart, Scene, Voicing
from earmark.engine.arrangement.types import Slide
from tests.support.arrangements import build_segment


def play_pattern(pattern, voicing=Voicing.ROOT, bar_count=1, **settings):
    """Play `pattern` over a bar of C major, then a bar of G major."""
    part = ChordPart(
        name="Part",
        patches=(),
        level_lu=0,
        voicing=voicing,
        lowest_pitch=36,
        patterns={},
        **settings,
    )
    return write_accompaniment(part, build_segment(Scene.VERSE, bar_count), pattern)


def list_pitches_in_time_order(notes):
    return [note.pitch for note in sorted(notes, key=lambda note: note.delay_seconds)]


def test_note_held_across_a_chord_change_moves_to_the_new_root():
    notes = play_pattern("1 - - - | - - . .", bar_count=2)

    assert [(note.start_beat, note.pitch) for note in notes] == [(0, 36), (4, 43)]


def test_approach_note_leads_by_step_to_the_next_root():
    notes = play_pattern(". . . a | 1 . . .", bar_count=2)

    assert [note.pitch for note in notes] == [41, 43]


def test_alternating_fifth_stays_in_the_lowest_octave():
    notes = play_pattern("1 . f .", bar_count=2)

    assert [note.pitch for note in notes] == [36, 43, 43, 38]


def test_neighbor_notes_follow_the_scale():
    assert [note.pitch for note in play_pattern("2 n l l")] == [40, 41, 40, 38]


def test_slide_targets_the_octave():
    assert play_pattern("1 ^ - -")[0].slides == (Slide(offset_beats=1, semitones=12),)


def test_downstroke_sounds_every_string_from_low_to_high():
    notes = play_pattern("x . . .", Voicing.GUITAR, strum_ms=8)

    assert list_pitches_in_time_order(notes) == [48, 52, 55, 60, 64]


def test_upstroke_sounds_the_top_strings_from_high_to_low():
    notes = play_pattern("u . . .", Voicing.GUITAR, strum_ms=8)

    assert list_pitches_in_time_order(notes) == [64, 60, 55, 52]


def test_ringing_note_lasts_until_it_is_struck_again_or_the_chord_ends():
    notes = play_pattern("1 2 1 .", is_ringing=True)

    assert [note.end_beat for note in notes] == [2, 4, 4]
