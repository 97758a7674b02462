import numpy as np
import pytest

from earmark.engine.dsp.filters import Equalizer, equalize_audio
from earmark.engine.dsp.reverb import Reverb, add_reverb
from earmark.engine.dsp.signals import count_samples, create_noise, create_silence
from tests.support.signals import measure_rms_db, slice_seconds

MIDRANGE = Equalizer(highpass_hz=500, lowpass_hz=1500, order=4)


def render_room_response():
    response = create_silence(2, count_samples(2))
    add_reverb(response, np.ones((1, 1), dtype=np.float32), Reverb(decay_seconds=2))
    return equalize_audio(response, MIDRANGE)


def test_reverb_falls_30_db_in_half_its_decay_time():
    response = render_room_response()

    early, late = slice_seconds(response, 0.1, 0.4), slice_seconds(response, 1.1, 1.4)
    assert measure_rms_db(late) - measure_rms_db(early) == pytest.approx(-30, abs=1.5)


def test_reverb_channels_are_uncorrelated():
    assert abs(np.corrcoef(render_room_response())[0, 1]) < 0.2


def test_reverb_level_is_relative_to_the_send():
    send = equalize_audio(create_noise(1, count_samples(5), seed=5), MIDRANGE)
    wet = create_silence(2, send.shape[1])

    add_reverb(wet, send, Reverb(decay_seconds=1), level_db=-20)

    assert measure_rms_db(wet) - measure_rms_db(send) == pytest.approx(-20, abs=1.5)
