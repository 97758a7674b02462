import numpy as np
import pytest

from earmark.engine.vocals.time_warp import split_at_nuclei


@pytest.mark.parametrize("vowel", ["eh", "ay"])
def test_sustained_vowel_keeps_its_transitions_at_the_spoken_rate(vowel):
    spoken_parts, sung_parts = split_at_nuclei((vowel,), np.array([0.15]), np.array([0.7]))

    assert sung_parts[[0, 2]] == pytest.approx(spoken_parts[[0, 2]])
