from earmark.engine.arrangement.styles import Voicing
from earmark.engine.arrangement.voicings import get_voicing_pitch, voice_chord
from tests.support.arrangements import A_MINOR, C_MAJOR, C_MAJOR_SCALE, F_MAJOR

A_FLAT_MAJOR_SCALE = (8, 10, 0, 1, 3, 5, 7)


def test_guitar_plays_c_major_as_the_open_shape():
    assert voice_chord(C_MAJOR, Voicing.GUITAR, 40, C_MAJOR_SCALE) == (48, 52, 55, 60, 64)


def test_guitar_plays_f_major_as_a_barre_chord():
    assert voice_chord(F_MAJOR, Voicing.GUITAR, 40, C_MAJOR_SCALE) == (41, 48, 53, 57, 60, 65)


def test_guitar_plays_a_flat_major_as_a_g_shape_with_a_capo():
    assert voice_chord((8, 0, 3), Voicing.GUITAR, 40, A_FLAT_MAJOR_SCALE) == (44, 51, 56, 60, 68)


def test_guitar_plays_c_major_seventh_with_the_open_b_string():
    assert voice_chord((*C_MAJOR, 11), Voicing.GUITAR, 40, C_MAJOR_SCALE) == (48, 52, 55, 59, 64)


def test_power_chord_has_no_third():
    assert voice_chord(A_MINOR, Voicing.POWER, 40, C_MAJOR_SCALE) == (45, 52, 57)


def test_close_voicing_holds_common_tones():
    first = voice_chord(C_MAJOR, Voicing.CLOSE, 60, C_MAJOR_SCALE)
    second = voice_chord(A_MINOR, Voicing.CLOSE, 60, C_MAJOR_SCALE)

    assert (first, second) == ((60, 64, 67), (60, 64, 69))


def test_close_major_seventh_omits_the_root():
    assert voice_chord((*C_MAJOR, 11), Voicing.CLOSE, 57, C_MAJOR_SCALE) == (59, 64, 67)


def test_close_minor_chord_omits_the_ninth():
    assert voice_chord((*A_MINOR, 11), Voicing.CLOSE, 57, C_MAJOR_SCALE) == (57, 60, 64)


def test_index_past_the_voicing_continues_in_the_next_octave():
    assert get_voicing_pitch((60, 64, 67), 4) == 76
