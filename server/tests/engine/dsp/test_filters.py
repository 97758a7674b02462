import numpy as np
import pytest
from scipy import signal

from earmark.engine.dsp.filters import Bell, Equalizer, Shelf, add_convolution, equalize_audio
from earmark.engine.dsp.signals import create_noise, create_silence
from tests.support.signals import create_tone, measure_rms_db, slice_seconds


@pytest.mark.parametrize(
    ("equalizer", "frequency_hz", "expected_gain_db"),
    [
        (Equalizer(highpass_hz=100), 100, -3),
        (Equalizer(highpass_hz=100), 25, -24),
        (Equalizer(lowpass_hz=1000, order=4), 2000, -24),
        (Equalizer(bells=(Bell(1000, 6, 2),)), 1000, 6),
        (Equalizer(bells=(Bell(1000, 6, 2),)), 2000, 3),
        (Equalizer(high_shelf=Shelf(2000, 8)), 12_000, 8),
    ],
)
def test_equalizer_has_its_stated_gain(equalizer, frequency_hz, expected_gain_db):
    tone = create_tone(frequency_hz)

    output = slice_seconds(equalize_audio(tone, equalizer), 0.2, 1)

    assert measure_rms_db(output) - measure_rms_db(tone) == pytest.approx(expected_gain_db, abs=0.3)


def test_equalizer_does_not_delay_an_impulse():
    impulse = create_silence(1, 10_000)
    impulse[0, 5000] = 1

    assert equalize_audio(impulse, Equalizer(highpass_hz=200)).argmax() == 5000


def test_in_place_convolution_matches_scipy_across_batches():
    audio = create_noise(2, 150_000, seed=1)
    impulse_response = create_noise(1, 3000, seed=2) / 50
    expected = audio + signal.fftconvolve(audio, impulse_response)[:, :150_000]

    add_convolution(audio, audio, impulse_response)

    np.testing.assert_allclose(audio, expected, atol=1e-4)
