import numpy as np
from scipy import signal

from earmark.engine.dsp.signals import count_samples
from earmark.engine.instruments.effects import (
    add_chorus,
    add_echo,
    add_vibrato,
    amplify_guitar,
    apply_sidechain,
)
from earmark.engine.instruments.patches import Echo
from tests.support.signals import create_tone, measure_band_db, measure_rms_db, slice_seconds


def test_amplifier_adds_harmonics():
    assert measure_band_db(amplify_guitar(create_tone(220), gain_db=30), 400, 6000) > -12


def test_amplifier_adds_no_aliases_below_the_note():
    assert measure_band_db(amplify_guitar(create_tone(1319), gain_db=30), 100, 1200) < -55


def test_vibrato_reaches_its_depth_only_on_a_held_note():
    audio = add_vibrato(create_tone(1000, duration_seconds=2), cents=30)

    phase_steps = np.diff(np.unwrap(np.angle(signal.hilbert(audio[0].astype(float)))))
    cents = np.abs(1200 * np.log2(np.abs(phase_steps) / np.median(phase_steps)))
    assert slice_seconds(cents, 0.03, 0.12).max() < 5
    assert 28 < slice_seconds(cents, 0.6, 1.4).max() < 33


def test_chorus_makes_mono_audio_stereo():
    left, right = add_chorus(create_tone(440)[:1], depth=0.5)

    assert measure_rms_db(left - right) > measure_rms_db(left) - 12


def test_echoes_repeat_in_time_with_the_beat():
    impulse = np.ones((1, 1), dtype=np.float32)

    audio = add_echo(impulse, Echo(delay_beats=0.5, level_db=-6), beat_seconds=1)

    assert list(np.flatnonzero(audio[0])) == [count_samples(time) for time in (0, 0.5, 1, 1.5)]


def test_sidechain_ducks_on_the_beat_and_recovers_before_the_next():
    audio = create_tone(1000)

    apply_sidechain(audio, depth_db=12, beat_seconds=0.5, first_beat_seconds=0)

    on_beat, before_beat = slice_seconds(audio, 0.51, 0.54), slice_seconds(audio, 0.4, 0.48)
    assert measure_rms_db(on_beat) < measure_rms_db(before_beat) - 11
