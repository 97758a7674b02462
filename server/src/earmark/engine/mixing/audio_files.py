"""Reads and writes the stems and the MP3, a chunk at a time."""

from collections.abc import Iterator
from pathlib import Path

import lameenc
import numpy as np
import soundfile
from numpy.typing import NDArray

from earmark.engine.dsp.dynamics import CHUNK_SIZE
from earmark.engine.dsp.signals import Audio, add_clip
from earmark.engine.output import SAMPLE_RATE_HZ

PCM_FULL_SCALE = 32_768
MP3_BIT_RATE_KBPS = 160
MP3_FRAME_SIZE = 1152
LAME_QUALITY = 5
LAME_DELAY_SAMPLES = 1105  # 576 in the encoder and 529 in the decoder.
LAME_INPUT_GAIN = 0.95  # LAME attenuates its input by this factor at MP3_BIT_RATE_KBPS.


def write_stem(audio: Audio, path: Path) -> None:
    with soundfile.SoundFile(path, "w", SAMPLE_RATE_HZ, 2, "PCM_16") as stem_file:
        for frames in _convert_to_pcm(audio, gain=1):
            stem_file.write(frames)


def count_stem_samples(path: Path) -> int:
    return int(soundfile.info(path).frames)


def add_stem(destination: Audio, path: Path) -> None:
    for chunk_index, frames in enumerate(soundfile.blocks(path, CHUNK_SIZE, dtype="float32")):
        add_clip(destination, frames.T, chunk_index * CHUNK_SIZE)


def compute_mp3_duration_ms(sample_count: int) -> int:
    return 1000 * (sample_count - sample_count % MP3_FRAME_SIZE) // SAMPLE_RATE_HZ


def write_mp3(audio: Audio, path: Path) -> None:
    """Write an MP3 whose decoded samples have the same indexes as in `audio`.

    A constant bit rate lets players compute exact seek offsets. The codec's delay is cut from the
    input and not declared in a gapless header, because only some decoders honour that header.
    The last partial frame is dropped, so the file is never longer than `audio`.
    """
    encoder = lameenc.Encoder()
    encoder.set_in_sample_rate(SAMPLE_RATE_HZ)
    encoder.set_channels(2)
    encoder.set_bit_rate(MP3_BIT_RATE_KBPS)
    encoder.set_quality(LAME_QUALITY)
    # Flushing adds one frame.
    input_sample_count = (audio.shape[1] // MP3_FRAME_SIZE - 1) * MP3_FRAME_SIZE
    aligned_audio = audio[:, LAME_DELAY_SAMPLES : LAME_DELAY_SAMPLES + input_sample_count]
    with path.open("wb") as mp3_file:
        for frames in _convert_to_pcm(aligned_audio, gain=1 / LAME_INPUT_GAIN):
            mp3_file.write(encoder.encode(frames.tobytes()))
        mp3_file.write(encoder.flush())


def _convert_to_pcm(audio: Audio, gain: float) -> Iterator[NDArray[np.int16]]:
    """Yield interleaved frames."""
    for start_index in range(0, audio.shape[1], CHUNK_SIZE):
        chunk = np.rint(audio[:, start_index : start_index + CHUNK_SIZE] * (gain * PCM_FULL_SCALE))
        channels = chunk.clip(-PCM_FULL_SCALE, PCM_FULL_SCALE - 1).astype(np.int16)
        yield np.stack(tuple(channels), axis=1)
