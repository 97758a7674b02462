"""The eight stem files of a song and their ZIP archive. Only the FLAC files are stored."""

from dataclasses import dataclass
from pathlib import Path

import regex
from zipstream import ZipStream

from earmark.engine.output import StemKind
from earmark.media.schemas import StemFormat
from earmark.media.wav import compute_wav_size, stream_wav

ARCHIVE_FILE_NAME = "stems.zip"
ARCHIVE_MIME_TYPE = "application/zip"
MAX_TITLE_SIZE_BYTES = 200  # File systems allow 255 bytes in a name.
UNSAFE_CHARACTERS_PATTERN = regex.compile(r'[\p{Other}\s/\\:*?"<>|]+')


@dataclass(frozen=True)
class Stem:
    kind: StemKind
    format: StemFormat

    @property
    def file_name(self) -> str:
        return f"{self.kind}.{self.format}"

    @property
    def mime_type(self) -> str:
        return f"audio/{self.format}"

    def get_flac_path(self, song_directory: Path) -> Path:
        return song_directory / self.kind.file_name

    def compute_size(self, song_directory: Path) -> int:
        path = self.get_flac_path(song_directory)
        return compute_wav_size(path) if self.format is StemFormat.WAV else path.stat().st_size


STEMS = tuple(Stem(kind, stem_format) for kind in StemKind for stem_format in StemFormat)
STEMS_BY_FILE_NAME = {stem.file_name: stem for stem in STEMS}


def build_download_name(title: str, file_name: str) -> str:
    """Return a name such as "Cell structure - vocals.flac" that every file system accepts."""
    safe_title = UNSAFE_CHARACTERS_PATTERN.sub(" ", title)
    short_title = safe_title.encode()[:MAX_TITLE_SIZE_BYTES].decode(errors="ignore")
    return f"{short_title.strip(' .') or 'Song'} - {file_name}"


def build_archive(song_directory: Path, title: str) -> ZipStream:
    """Build an uncompressed archive that knows its size and reads each file as it is iterated."""
    archive = ZipStream(sized=True)
    for stem in STEMS:
        name = build_download_name(title, stem.file_name)
        flac_path = stem.get_flac_path(song_directory)
        if stem.format is StemFormat.WAV:
            archive.add(stream_wav(flac_path), name, size=stem.compute_size(song_directory))
        else:
            archive.add_path(flac_path, name)
    return archive
