import numpy as np
import pytest
import soundfile
from scipy import signal

from earmark.engine.dsp.signals import create_noise, create_silence
from earmark.engine.mixing.audio_files import compute_mp3_duration_ms, convert_to_pcm, write_mp3
from earmark.engine.output import SAMPLE_RATE_HZ
from tests.support.signals import create_tone, measure_rms_db


def encode_and_decode(audio, directory):
    write_mp3(audio, directory / "mix.mp3")
    return soundfile.read(directory / "mix.mp3")[0].T


def test_decoded_mp3_is_aligned_with_its_input(tmp_path):
    audio = create_noise(2, 50_000, seed=1) / 10

    decoded = encode_and_decode(audio, tmp_path)

    lags = signal.correlation_lags(decoded.shape[1], audio.shape[1])
    assert lags[signal.correlate(decoded[0], audio[0]).argmax()] == 0


def test_decoded_mp3_keeps_the_input_level(tmp_path):
    audio = create_tone(1000, duration_seconds=5)

    decoded = encode_and_decode(audio, tmp_path)

    assert measure_rms_db(decoded) == pytest.approx(measure_rms_db(audio), abs=0.1)


@pytest.mark.parametrize("sample_count", [46_079, 46_080, 46_081])
def test_mp3_has_the_reported_duration_and_is_no_longer_than_its_input(sample_count, tmp_path):
    decoded_count = encode_and_decode(create_silence(2, sample_count), tmp_path).shape[1]

    assert 1000 * decoded_count // SAMPLE_RATE_HZ == compute_mp3_duration_ms(sample_count)
    assert decoded_count <= sample_count


def test_mp3_bit_rate_does_not_depend_on_the_audio(tmp_path):
    write_mp3(create_silence(2, 50_000), tmp_path / "silence.mp3")
    write_mp3(create_noise(2, 50_000, seed=1) / 10, tmp_path / "noise.mp3")

    assert (tmp_path / "silence.mp3").stat().st_size == (tmp_path / "noise.mp3").stat().st_size


def test_samples_beyond_full_scale_are_clipped_and_do_not_wrap():
    audio = np.array([[1.5], [-1.5]], dtype=np.float32)

    assert convert_to_pcm(audio).tolist() == [[32_767, -32_768]]
