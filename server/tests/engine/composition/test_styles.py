import pytest

from earmark.engine.composition.harmony import Key
from earmark.engine.composition.styles import load_genre_style
from earmark.engine.options import Genre


@pytest.fixture(params=Genre)
def style(request):
    return load_genre_style(request.param)


def test_every_mode_has_four_bar_progressions_and_a_cadence(style):
    for mode in style.modes:
        lengths = {
            (name, len(choice.split()))
            for name, choices in style.progressions[mode].items()
            for choice in choices
        }

        assert lengths == {("verse", 4), ("chorus", 4), ("bridge", 4), ("cadence", 2)}


def test_every_chord_has_a_perfect_fifth(style):
    chords = [
        Key(48, mode).build_chord(symbol, 0, 4)
        for mode, progressions in style.progressions.items()
        for choices in progressions.values()
        for symbol in " ".join(choices).split()
    ]

    assert {(chord.pitch_classes[2] - chord.pitch_classes[0]) % 12 for chord in chords} == {7}


def test_triplet_rhythms_are_only_rapped_and_never_swung(style):
    allows_triplets = style.has_rapped_verses and set(style.swing_ratios) == {0.5}

    assert set(map(len, style.verse_rhythms)) <= ({12, 16} if allows_triplets else {16})
    assert set(map(len, style.chorus_rhythms)) == {16}
