from datetime import datetime
from enum import StrEnum

from earmark.engine.output import StemKind
from earmark.schemas import ApiModel


class AudioMix(StrEnum):
    FULL = "full"
    GAPS = "gaps"


class StemFormat(StrEnum):
    FLAC = "flac"
    WAV = "wav"


class SongAudio(ApiModel):
    """`url` serves an MP3 with HEAD and Range support, and needs no Authorization header."""

    url: str
    size_bytes: int
    expires_at: datetime


class DownloadFile(ApiModel):
    url: str
    file_name: str
    mime_type: str
    size_bytes: int


class StemFile(DownloadFile):
    kind: StemKind
    format: StemFormat


class SongStems(ApiModel):
    """`archive` is a ZIP of the eight `files`."""

    files: list[StemFile]
    archive: DownloadFile
    expires_at: datetime
