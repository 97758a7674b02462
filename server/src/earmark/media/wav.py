"""Converts a FLAC file to WAV one block at a time, keeping every sample."""

import io
import wave
from collections.abc import Iterator
from pathlib import Path

import soundfile

HEADER_SIZE_BYTES = 44
BLOCK_FRAME_COUNT = 65_536
SAMPLE_WIDTH_BYTES = {"PCM_16": 2, "PCM_24": 3}
SAMPLE_TYPES = {"PCM_16": "int16", "PCM_24": "int32"}


def compute_wav_size(flac_path: Path) -> int:
    with soundfile.SoundFile(flac_path) as flac:
        sample_count: int = flac.frames * flac.channels
        return HEADER_SIZE_BYTES + sample_count * SAMPLE_WIDTH_BYTES[flac.subtype]


def stream_wav(flac_path: Path) -> Iterator[bytes]:
    buffer = io.BytesIO()
    with soundfile.SoundFile(flac_path) as flac, wave.open(buffer, "wb") as wav:
        width = SAMPLE_WIDTH_BYTES[flac.subtype]
        # With the frame count known, the header is final before the first block is sent.
        wav.setparams((flac.channels, width, flac.samplerate, flac.frames, "NONE", ""))
        for block in flac.blocks(BLOCK_FRAME_COUNT, dtype=SAMPLE_TYPES[flac.subtype]):
            # libsndfile puts a 24-bit sample in the high bytes of an int32.
            wav.writeframesraw(
                block.view("uint8").reshape(-1, block.itemsize)[:, -width:].tobytes()
            )
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
