from itertools import pairwise

import pytest

from earmark.engine.arrangement.segments import split_score
from earmark.engine.arrangement.styles import Scene
from tests.support.arrangements import BAR_COUNTS, build_score


def test_scenes_follow_the_form():
    assert [segment.scene for segment in split_score(build_score())] == [
        Scene.INTRO,
        Scene.VERSE,
        Scene.FULL_VERSE,
        Scene.BUILD,
        Scene.CHORUS,
        Scene.BRIDGE,
        Scene.FINAL_CHORUS,
        Scene.OUTRO,
        Scene.ENDING,
    ]


@pytest.mark.parametrize("bar_count", [1, 3, 4, 5, 19])
def test_segments_tile_sections_of_any_length(bar_count):
    segments = split_score(build_score(bar_counts=[(part, bar_count) for part, _ in BAR_COUNTS]))

    assert all(first.end_beat == second.start_beat for first, second in pairwise(segments))
    assert sum(segment.duration_beats for segment in segments) == 4 * bar_count * len(BAR_COUNTS)
