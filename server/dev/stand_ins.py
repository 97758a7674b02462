"""Wrappers that run the real engine unless a title or the notes hold a marker.

[block] or [block:<category>] flags the text. [fail] raises and [slow] waits: in the composer when
the marker is in the title, and in the lyric writer when it is in the notes.
"""

import re
import time
from dataclasses import dataclass, field
from pathlib import Path

import click

from earmark.engine.interfaces import Composer, LyricWriter, Screener
from earmark.engine.lyrics.types import Lyrics
from earmark.engine.options import SongOptions
from earmark.engine.output import ComposedSong
from earmark.engine.screening.types import HarmCategory, ScreeningResult

BLOCK_MARKER_PATTERN = re.compile(rf"\[block(?::({'|'.join(HarmCategory)}))?\]")
SLOW_DELAY_SECONDS = 20


def apply_markers(text: str) -> None:
    if "[slow]" in text:
        time.sleep(SLOW_DELAY_SECONDS)
    if "[fail]" in text:
        raise RuntimeError("text contains the [fail] marker")


@dataclass(frozen=True)
class MarkerScreener:
    screener: Screener

    def screen_text(self, text: str) -> ScreeningResult:
        if marker := BLOCK_MARKER_PATTERN.search(text):
            return ScreeningResult(HarmCategory(marker[1] or HarmCategory.VIOLENCE), harm_score=1)
        return self.screener.screen_text(text)


@dataclass(frozen=True)
class MarkerLyricWriter:
    lyric_writer: LyricWriter

    def write_lyrics(self, notes: str, options: SongOptions) -> Lyrics:
        apply_markers(notes)
        return self.lyric_writer.write_lyrics(notes, options)


@dataclass(frozen=True)
class MarkerComposer:
    composer: Composer

    def compose_song(
        self, lyrics: Lyrics, options: SongOptions, output_directory: Path
    ) -> ComposedSong:
        apply_markers(options.title)
        return self.composer.compose_song(lyrics, options, output_directory)


@dataclass(frozen=True)
class ConsoleMailer:
    codes_by_email: dict[str, str] = field(default_factory=dict)

    async def send_sign_in_code(self, email: str, code: str) -> None:
        self.codes_by_email[email] = code
        click.echo(f"Sign-in code for {email}: {code}")
