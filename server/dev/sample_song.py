"""Adds songs at once and without quota. Ready ones share one render by the real engine."""

import asyncio
import shutil
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from earmark.engine.composer import SongComposer
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.generation.results import GeneratedSong, write_lyrics_and_remainder
from earmark.generation.transitions import store_generated_song
from earmark.media.storage import COMPOSED_FILE_NAMES, MediaStorage
from earmark.songs.models import Song
from earmark.subprocesses import run_in_subprocess

SAMPLE_NOTES = Path(__file__).with_name("sample_notes.md").read_text(encoding="utf-8").strip()
SAMPLE_OPTIONS = SongOptions("Cell structure", Genre.INDIE_POP, LengthOption.SHORT, seed=1)


def render_sample(output_directory: Path) -> GeneratedSong:
    # Writing over an earlier render would change the songs that are linked to its files.
    shutil.rmtree(output_directory, ignore_errors=True)
    output_directory.mkdir(parents=True)
    lyrics, remainder = write_lyrics_and_remainder(SongLyricWriter(), SAMPLE_NOTES, SAMPLE_OPTIONS)
    composed_song = SongComposer().compose_song(lyrics, SAMPLE_OPTIONS, output_directory)
    return GeneratedSong(lyrics, remainder, composed_song)


@dataclass
class SampleSong:
    generated_song: GeneratedSong | None = None
    render_lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    async def make_song_ready(
        self, session: AsyncSession, storage: MediaStorage, song: Song
    ) -> None:
        sample_directory = storage.root_directory / "sample"
        async with self.render_lock:
            sample = self.generated_song or await run_in_subprocess(render_sample, sample_directory)
            self.generated_song = sample
        song_directory = await storage.create_song_directory(song.id)
        for file_name in COMPOSED_FILE_NAMES:
            (song_directory / file_name).hardlink_to(sample_directory / file_name)
        await store_generated_song(session, song, sample)
