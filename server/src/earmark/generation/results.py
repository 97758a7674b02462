"""What the stages of a job produce."""

from dataclasses import dataclass

from earmark.engine.interfaces import LyricWriter
from earmark.engine.lyrics.types import Lyrics
from earmark.engine.notes.remainder import build_remaining_notes
from earmark.engine.options import SongOptions
from earmark.engine.output import ComposedSong


@dataclass(frozen=True)
class GeneratedSong:
    lyrics: Lyrics
    remaining_notes: str | None
    composed_song: ComposedSong


def write_lyrics_and_remainder(
    lyric_writer: LyricWriter, notes: str, options: SongOptions
) -> tuple[Lyrics, str | None]:
    """The remainder takes another parse, which is too slow to do when the notes are viewed."""
    lyrics = lyric_writer.write_lyrics(notes, options)
    return lyrics, build_remaining_notes(notes, lyrics.omitted_passages) or None
