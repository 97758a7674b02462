import json
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict
from pathlib import Path

import click

from earmark.engine.interfaces import Screener
from earmark.engine.lyrics.serialization import serialize_line, serialize_lyrics
from earmark.engine.lyrics.types import Lyrics
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.notes.types import UnusableNotesError, UnusableNotesReason
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.engine.output import ComposedSong

LYRICS_FILE_NAME = "lyrics.json"
UNUSABLE_NOTES_MESSAGES = {
    UnusableNotesReason.ONLY_LINKS_OR_IMAGES: "the notes hold only links or images",
    UnusableNotesReason.NOT_ENGLISH: "the notes are not in English",
    UnusableNotesReason.NO_FACTS: "the notes hold no facts to sing",
}


@click.command("generate-song")
@click.argument("notes_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--title", required=True)
@click.option("--genre", required=True, type=click.Choice([genre.value for genre in Genre]))
@click.option("--length", required=True, type=click.Choice([item.value for item in LengthOption]))
@click.option("--seed", type=int, default=0, show_default=True)
@click.option("--output-directory", required=True, type=click.Path(file_okay=False, path_type=Path))
def generate_song(
    notes_file: Path, title: str, genre: str, length: str, seed: int, output_directory: Path
) -> None:
    """Write a song's mix, stems, MIDI score and timed lyrics for the UTF-8 NOTES_FILE."""
    options = SongOptions(title, Genre(genre), LengthOption(length), seed)
    try:
        # Text mode would translate line endings and shift the source spans.
        _write_song(notes_file.read_bytes().decode("utf-8"), options, output_directory)
    except UnusableNotesError as error:
        message = f"{UNUSABLE_NOTES_MESSAGES[error.reason]} ({error.reason})"
        raise click.ClickException(message) from error
    except UnicodeDecodeError as error:
        message = f"NOTES_FILE is not UTF-8: invalid byte at offset {error.start}"
        raise click.ClickException(message) from error
    except OSError as error:
        raise click.ClickException(str(error)) from error


def _write_song(notes: str, options: SongOptions, output_directory: Path) -> None:
    """Screen the same three texts as a generation job, then compose.

    A subprocess writes the lyrics while this one imports and runs the screener. Its dictionaries
    are freed when it exits, before the audio buffers are allocated.
    """
    with ProcessPoolExecutor(max_workers=1) as executor:
        pending_lyrics = executor.submit(SongLyricWriter().write_lyrics, notes, options)
        # These imports take 0.3 s, and NumPy starts threads, which must follow the fork.
        from earmark.engine.composer import SongComposer
        from earmark.engine.screening.screener import TextScreener

        screener = TextScreener()
        _reject_harmful_text(screener, notes, "notes")
        _reject_harmful_text(screener, options.title, "title")
        lyrics = pending_lyrics.result()
    lines = [line.text for section in lyrics.sections for line in section.lines]
    _reject_harmful_text(screener, "\n".join([notes, *lines]), "lyrics")
    song = SongComposer().compose_song(lyrics, options, output_directory)
    _write_lyrics_file(lyrics, song, output_directory / LYRICS_FILE_NAME)


def _reject_harmful_text(screener: Screener, text: str, label: str) -> None:
    result = screener.screen_text(text)
    if result.is_blocked:
        raise click.ClickException(f"screening blocked the {label} ({result.category})")


def _write_lyrics_file(lyrics: Lyrics, song: ComposedSong, path: Path) -> None:
    lines = [
        serialize_line(timed_line.line, timed_line.section)
        | {
            "start_ms": timed_line.start_ms,
            "end_ms": timed_line.end_ms,
            "words": [asdict(word) for word in timed_line.words],
        }
        for timed_line in song.lines
    ]
    document = serialize_lyrics(lyrics) | {"lines": lines}
    path.write_text(json.dumps(document, ensure_ascii=False, indent=2) + "\n", encoding="utf-8")
