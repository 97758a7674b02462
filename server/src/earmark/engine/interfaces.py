"""The three stages that a generation job depends on."""

from pathlib import Path
from typing import Protocol

from earmark.engine.lyrics.types import Lyrics
from earmark.engine.options import SongOptions
from earmark.engine.output import ComposedSong
from earmark.engine.screening.types import ScreeningResult


class Screener(Protocol):
    def screen_text(self, text: str) -> ScreeningResult: ...


class LyricWriter(Protocol):
    def write_lyrics(self, notes: str, options: SongOptions) -> Lyrics:
        """Raise UnusableNotesError when `notes` contain nothing to sing."""
        ...


class Composer(Protocol):
    def compose_song(
        self, lyrics: Lyrics, options: SongOptions, output_directory: Path
    ) -> ComposedSong:
        """Write the mix and one FLAC file per stem into `output_directory`."""
        ...
