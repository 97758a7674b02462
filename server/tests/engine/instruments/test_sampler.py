from contextlib import closing

import numpy as np

from earmark.engine.instruments.sampler import Preset, Sampler, find_soundfont

STEEL_GUITAR = Preset(bank=0, program=25)


def test_note_has_no_trace_of_the_previous_note_on_its_key():
    with closing(Sampler(find_soundfont())) as sampler:
        first_note = sampler.render_note(STEEL_GUITAR, 50, 0.8, sample_count=20_000)
        second_note = sampler.render_note(STEEL_GUITAR, 50, 0.8, sample_count=20_000)

    np.testing.assert_allclose(second_note, first_note, atol=0.01)
