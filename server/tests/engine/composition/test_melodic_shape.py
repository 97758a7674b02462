from random import Random

from earmark.engine.composition.melodic_shape import choose_chorus_shape
from earmark.engine.composition.phrasing import PhraseRole


def test_each_seed_gives_a_distinct_chorus_contour():
    shapes = [choose_chorus_shape(Random(seed)) for seed in range(100)]

    assert len({tuple(shape.contours[PhraseRole.OPENING]) for shape in shapes}) == 100
