"""Reads and writes the stems and the MP3."""

from pathlib import Path

import lameenc
import numpy as np
import soundfile
from numpy.typing import NDArray

from earmark.engine.dsp.signals import Audio, split_chunks
from earmark.engine.output import SAMPLE_RATE_HZ

Pcm = NDArray[np.int16]  # Shape (sample_count, 2).

PCM_FULL_SCALE = 32_768
MP3_BIT_RATE_KBPS = 192
MP3_FRAME_SIZE = 1152
LAME_QUALITY = 7  # Half the time of quality 5, and 5 dB less coding noise than that at 160 kbit/s.
LAME_DELAY_SAMPLES = 1105  # 576 in the encoder and 529 in the decoder.
LAME_INPUT_GAIN = 0.97  # LAME attenuates its input by this factor at MP3_BIT_RATE_KBPS.


def convert_to_pcm(audio: Audio) -> Pcm:
    frames = np.empty(audio.shape[::-1], dtype=np.int16)
    for channel, pcm_channel in zip(audio, frames.T, strict=True):
        for chunk in split_chunks(len(channel)):
            samples = np.rint(channel[chunk] * PCM_FULL_SCALE)
            pcm_channel[chunk] = samples.clip(-PCM_FULL_SCALE, PCM_FULL_SCALE - 1)
    return frames


def add_pcm(destination: Audio, frames: Pcm) -> None:
    for channel, pcm_channel in zip(destination, frames.T, strict=True):
        for chunk in split_chunks(len(channel)):
            channel[chunk] += pcm_channel[chunk] * np.float32(1 / PCM_FULL_SCALE)


def write_stem(frames: Pcm, path: Path) -> None:
    soundfile.write(path, frames, SAMPLE_RATE_HZ, "PCM_16")


def read_stem(path: Path) -> Pcm:
    frames: Pcm = soundfile.read(path, dtype="int16")[0]
    return frames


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
        for chunk in split_chunks(input_sample_count):
            frames = convert_to_pcm(aligned_audio[:, chunk] / np.float32(LAME_INPUT_GAIN))
            mp3_file.write(encoder.encode(frames.tobytes()))
        mp3_file.write(encoder.flush())
