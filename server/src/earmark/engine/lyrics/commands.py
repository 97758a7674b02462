import json
from pathlib import Path

import click

from earmark.engine.lyrics.serialization import serialize_lyrics
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.notes.types import UnusableNotesError
from earmark.engine.options import Genre, LengthOption, SongOptions


@click.command("write-lyrics")
@click.option("--genre", required=True, type=click.Choice([genre.value for genre in Genre]))
@click.option("--length", required=True, type=click.Choice([item.value for item in LengthOption]))
@click.option("--title", default="", help="The song's title. By default the notes give the topic.")
@click.argument("file_paths", metavar="NOTES_FILE...", nargs=-1, required=True)
def write_lyrics(genre: str, length: str, title: str, file_paths: tuple[str, ...]) -> None:
    """Print one JSON line of lyrics, or of the error, for each UTF-8 NOTES_FILE."""
    options = SongOptions(title, Genre(genre), LengthOption(length), seed=0)
    for file_path in file_paths:
        result = _write_file_lyrics(Path(file_path), options)
        click.echo(json.dumps({"file_path": file_path, **result}))


def _write_file_lyrics(path: Path, options: SongOptions) -> dict[str, object]:
    try:
        # Text mode would translate line endings and shift the source spans.
        notes = path.read_bytes().decode("utf-8")
    except OSError as error:
        return {"error": f"cannot read the file: {error.strerror}"}
    except UnicodeDecodeError as error:
        return {"error": f"the file is not UTF-8: invalid byte at offset {error.start}"}
    try:
        return serialize_lyrics(SongLyricWriter().write_lyrics(notes, options))
    except UnusableNotesError as error:
        return {"error": error.reason.value}
