"""Brings the sum of the stems to streaming loudness."""

from collections.abc import Iterable
from pathlib import Path

from earmark.engine.dsp.dynamics import (
    apply_gains_db,
    compute_limiter_reduction_db,
    measure_true_peaks_db,
)
from earmark.engine.dsp.loudness import measure_loudness_lufs
from earmark.engine.dsp.signals import Audio, apply_fade_in, apply_fade_out
from earmark.engine.mixing.audio_files import (
    LAME_DELAY_SAMPLES,
    Pcm,
    add_pcm,
    convert_to_pcm,
    write_mp3,
)

FADE_IN_SECONDS = 0.005
FADE_OUT_SECONDS = 1.0
TARGET_LUFS = -14.0
# MP3 coding noise raises drum peaks by about 1 dB, and the decoded limit is -1 dBTP.
CEILING_DBTP = -2.5


def finish_stem(audio: Audio) -> Pcm:
    """Fade both ends of `audio` in place, so that the MP3 neither starts nor stops mid-note."""
    audio[:, :LAME_DELAY_SAMPLES] = 0
    apply_fade_in(audio[:, LAME_DELAY_SAMPLES:], FADE_IN_SECONDS)
    apply_fade_out(audio, FADE_OUT_SECONDS)
    return convert_to_pcm(audio)


def write_master(mix: Audio, stems: Iterable[Pcm], path: Path) -> None:
    """Add `stems` to `mix` in place, then master it and write the MP3."""
    for frames in stems:
        add_pcm(mix, frames)
    master_mix(mix)
    write_mp3(mix, path)


def master_mix(mix: Audio) -> None:
    """Normalise and limit `mix` in place."""
    gain_db = TARGET_LUFS - measure_loudness_lufs(mix)
    reduction_db = compute_limiter_reduction_db(measure_true_peaks_db(mix), CEILING_DBTP - gain_db)
    apply_gains_db(mix, gain_db - reduction_db)
