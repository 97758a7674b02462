import numpy as np
import pytest

from earmark.engine.dsp.loudness import ABSOLUTE_GATE_LUFS, measure_loudness_lufs
from earmark.engine.dsp.signals import create_silence
from tests.support.signals import create_tone, measure_reference_lufs


@pytest.mark.parametrize("frequency_hz", [45, 200, 1000, 2000, 8000])
def test_loudness_matches_pyloudnorm(frequency_hz):
    tone = create_tone(frequency_hz, duration_seconds=10)

    assert measure_loudness_lufs(tone) == pytest.approx(measure_reference_lufs(tone), abs=0.3)


def test_quiet_passage_is_gated_out():
    tone = create_tone(1000, duration_seconds=10)
    audio = np.hstack([tone, tone / 30])

    assert measure_loudness_lufs(audio) == pytest.approx(measure_loudness_lufs(tone), abs=0.1)


def test_mono_audio_is_as_loud_as_the_same_audio_on_both_channels():
    tone = create_tone(1000)

    assert measure_loudness_lufs(tone[:1]) == pytest.approx(measure_loudness_lufs(tone))


def test_silence_has_a_finite_loudness():
    assert measure_loudness_lufs(create_silence(2, 1000)) == ABSOLUTE_GATE_LUFS
