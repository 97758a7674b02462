import pytest

from earmark.engine.arrangement.notation import Step, loop_pattern, parse_pattern, select_pattern
from earmark.engine.arrangement.styles import Scene


def test_hold_extends_a_step_across_beats():
    assert parse_pattern("..x- --..") == (Step(0.5, 1, "x"),)


def test_three_symbols_in_a_beat_are_a_triplet():
    assert [step.start_beat for step in parse_pattern("xxx")] == pytest.approx([0, 1 / 3, 2 / 3])


def test_slide_bends_the_held_step():
    assert parse_pattern("1-^- _---") == (Step(0, 2, "1", slides=((0.5, 3), (1, 0))),)


def test_pattern_loops_until_the_duration_ends():
    assert [step.start_beat for step in loop_pattern("x. .. | .x", 7)] == [0, 2.5, 3, 5.5, 6]


def test_scene_without_patterns_uses_its_fallback():
    assert select_pattern({Scene.VERSE: ["x"]}, [Scene.BUILD, Scene.VERSE], 0) == "x"


def test_empty_pattern_list_rests_despite_a_fallback():
    patterns = {Scene.VERSE: ["x"], Scene.BUILD: []}

    assert select_pattern(patterns, [Scene.BUILD, Scene.VERSE], 0) is None
