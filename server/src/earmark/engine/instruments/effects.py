"""Insert effects: guitar amplifier, saturation, chorus, echo and side-chain ducking."""

import numpy as np
import soxr

from earmark.engine.dsp.dynamics import (
    BLOCK_RATE_HZ,
    apply_gains_db,
    create_block_curve,
    smooth_curve,
)
from earmark.engine.dsp.filters import Bell, Equalizer, equalize_audio
from earmark.engine.dsp.signals import (
    Audio,
    add_clip,
    compute_pan_gains,
    convert_db_to_gain,
    count_samples,
    create_silence,
    create_time_axis,
    interpolate_samples,
    measure_peak,
    mix_to_mono,
)
from earmark.engine.instruments.patches import Echo, Patch
from earmark.engine.output import SAMPLE_RATE_HZ

AMPLIFIER_OVERSAMPLING = 4
AMPLIFIER_BIAS = 0.25
POWER_STAGE_DRIVE = 1.8
# Distorting the samples' bass blurs chords, and distorting their peak at 2.5 kHz makes noise.
PREAMPLIFIER = Equalizer(highpass_hz=130, lowpass_hz=6000, order=1, bells=(Bell(2500, -8, 1.6),))
CABINET = Equalizer(
    highpass_hz=85,
    lowpass_hz=5400,
    order=4,
    bells=(Bell(120, 2, 1), Bell(480, -4, 1.6), Bell(3300, 4, 1.4)),
)
VIBRATO_HZ = 5.5
VIBRATO_ONSET_SECONDS = 0.4
CHORUS_DELAYS_SECONDS = (0.013, 0.019)
CHORUS_RATES_HZ = (0.63, 0.47)
CHORUS_SWEEP_SECONDS = 0.0016
ECHO_PANS = (-0.7, 0.7, -0.4)
ECHO_FEEDBACK_DB = -7
SIDECHAIN_RECOVERY_BEATS = 0.6
SIDECHAIN_SMOOTHING_SECONDS = 0.02


def apply_patch_effects(audio: Audio, patch: Patch, beat_seconds: float) -> Audio:
    if patch.amplifier_gain_db is not None:
        audio = amplify_guitar(audio, patch.amplifier_gain_db)
    if patch.saturation:
        audio = saturate_audio(audio, patch.saturation)
    if patch.equalizer:
        audio = equalize_audio(audio, patch.equalizer)
    if patch.chorus_depth:
        audio = add_chorus(audio, patch.chorus_depth)
    if patch.echo:
        audio = add_echo(audio, patch.echo, beat_seconds)
    return audio


def saturate_audio(audio: Audio, drive: float) -> Audio:
    """Soft-clip with the peak driven to `drive`. Quiet samples keep their level."""
    input_gain = np.float32(drive / measure_peak(audio))
    return np.asarray(np.tanh(audio * input_gain) / input_gain, dtype=np.float32)


def amplify_guitar(audio: Audio, gain_db: float) -> Audio:
    """Distort the summed strings in two oversampled stages, then apply a speaker cabinet."""
    signal = equalize_audio(mix_to_mono(audio), PREAMPLIFIER)
    signal *= convert_db_to_gain(gain_db) / measure_peak(signal)
    oversampled = soxr.resample(signal[0], 1, AMPLIFIER_OVERSAMPLING, "LQ")
    preamplified = np.tanh(oversampled + AMPLIFIER_BIAS) - np.tanh(np.float32(AMPLIFIER_BIAS))
    output = np.tanh(POWER_STAGE_DRIVE * preamplified)
    output = soxr.resample(output, AMPLIFIER_OVERSAMPLING, 1, "LQ")
    return equalize_audio(output[np.newaxis], CABINET)


def add_vibrato(note: Audio, cents: float) -> Audio:
    """Start the vibrato gradually, so that only held notes have it."""
    times = create_time_axis(note.shape[1])
    depth_samples = SAMPLE_RATE_HZ * (2 ** (cents / 1200) - 1) / (2 * np.pi * VIBRATO_HZ)
    onset = (times / VIBRATO_ONSET_SECONDS).clip(max=1) ** 2
    offsets = depth_samples * onset * np.sin(2 * np.pi * VIBRATO_HZ * times)
    return interpolate_samples(note, np.arange(note.shape[1]) + offsets)


def add_chorus(audio: Audio, depth: float) -> Audio:
    """Add a differently modulated copy to each side."""
    mono = mix_to_mono(audio)
    times = create_time_axis(audio.shape[1])
    indexes = np.arange(audio.shape[1])
    output = create_silence(2, audio.shape[1])
    output += audio
    for channel, delay_seconds, rate_hz in zip(
        output, CHORUS_DELAYS_SECONDS, CHORUS_RATES_HZ, strict=True
    ):
        delays = delay_seconds + CHORUS_SWEEP_SECONDS * np.sin(2 * np.pi * rate_hz * times)
        channel += depth * interpolate_samples(mono, indexes - delays * SAMPLE_RATE_HZ)[0]
    return output


def add_echo(audio: Audio, echo: Echo, beat_seconds: float) -> Audio:
    """Add repeats that alternate between the speakers, lengthening `audio` to hold them."""
    delay = count_samples(echo.delay_beats * beat_seconds)
    output = create_silence(2, audio.shape[1] + delay * len(ECHO_PANS))
    add_clip(output, audio, 0)
    mono = mix_to_mono(audio)
    for repeat_index, pan in enumerate(ECHO_PANS):
        gain = np.float32(convert_db_to_gain(echo.level_db + repeat_index * ECHO_FEEDBACK_DB))
        add_clip(output, mono * (gain * compute_pan_gains(pan)), (repeat_index + 1) * delay)
    return output


def apply_sidechain(
    audio: Audio, depth_db: float, beat_seconds: float, first_beat_seconds: float
) -> None:
    """Duck `audio` on every beat, as a compressor keyed by a four-on-the-floor kick does."""
    times = np.arange(len(create_block_curve(audio.shape[1]))) / BLOCK_RATE_HZ
    beat_fractions = (times - first_beat_seconds) / beat_seconds % 1
    remaining = (1 - beat_fractions / SIDECHAIN_RECOVERY_BEATS).clip(min=0)
    gains_db = (-depth_db * np.sin(remaining * np.pi / 2) ** 2).astype(np.float32)
    apply_gains_db(audio, smooth_curve(gains_db, SIDECHAIN_SMOOTHING_SECONDS))
