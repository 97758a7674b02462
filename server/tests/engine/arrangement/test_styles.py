"""Consistency of the style files with the notation, the patches and the drum kits."""

import pytest

from earmark.engine.arrangement.notation import count_pattern_beats
from earmark.engine.arrangement.styles import Scene, load_style
from earmark.engine.arrangement.tables import load_tables
from earmark.engine.instruments.drum_sounds import load_drum_sounds
from earmark.engine.instruments.instrument import find_kit_piece
from earmark.engine.instruments.patches import KitSource, load_patches
from earmark.engine.options import Genre


def list_patch_names(part):
    return [*part.patches, *(part.restrained_patches or ())]


def list_looped_patterns(part):
    scenes = part.patterns.keys() - {Scene.ENDING}
    pattern_lists = [part.patterns[scene] for scene in scenes]
    pattern_lists += (part.restrained_patterns or {}).values()
    return [pattern for patterns in pattern_lists for pattern in patterns]


@pytest.mark.parametrize("genre", Genre)
def test_every_bar_has_four_beats(genre):
    style = load_style(genre)
    patterns = [pattern for part in style.chord_parts for pattern in list_looped_patterns(part)]
    patterns += [steps for groove in list_looped_patterns(style.drums) for steps in groove.values()]

    bars = [bar for pattern in patterns for bar in pattern.split("|")]

    assert [bar for bar in bars if count_pattern_beats(bar) != 4] == []


@pytest.mark.parametrize("genre", Genre)
def test_every_kit_has_a_sound_for_every_drum_that_its_style_plays(genre):
    drums = load_style(genre).drums
    grooves = [*drums.fills, *drums.patterns[Scene.ENDING], *list_looped_patterns(drums)]
    drum_keys = {load_tables().drum_keys[name] for groove in grooves for name in groove}
    kits = [load_patches()[name].source for name in list_patch_names(drums)]

    sound_names = {find_kit_piece(kit, key).sound_name for kit in kits for key in drum_keys}

    assert sound_names <= load_drum_sounds().keys()


def test_styles_name_exactly_the_defined_patches():
    styles = [load_style(genre) for genre in Genre]

    names = {name for style in styles for part in style.parts for name in list_patch_names(part)}

    assert names == load_patches().keys()


def test_kits_name_exactly_the_defined_drum_sounds():
    sources = [patch.source for patch in load_patches().values()]
    kits = [source for source in sources if isinstance(source, KitSource)]

    names = {piece.sound_name for kit in kits for piece in kit.pieces.values()}

    assert names == load_drum_sounds().keys()
