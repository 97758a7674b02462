"""Write a 30 s MP3 excerpt of each genre to docs/excerpts/, from the app's example notes."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

import click

from earmark.engine.composer import SongComposer
from earmark.engine.dsp.signals import apply_fade_in, apply_fade_out, count_samples, create_silence
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.mixing.audio_files import add_pcm, read_stem, write_mp3
from earmark.engine.mixing.mastering import master_mix
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.engine.output import ComposedSong, StemKind

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
EXAMPLE_NOTES_PATH = REPOSITORY_DIRECTORY / "src/features/newSong/exampleNotes.json"
SEED = 1
EXCERPT_SECONDS = 30
SECONDS_BEFORE_CHORUS = 16
FADE_IN_SECONDS = 0.3
FADE_OUT_SECONDS = 1.5


def write_excerpt(song: ComposedSong, stem_directory: Path, path: Path) -> None:
    """Write the end of the first verse and the start of the chorus that follows it."""
    verse_ms = next(line.start_ms for line in song.lines if line.section is SectionKind.VERSE)
    chorus_ms = next(
        line.start_ms
        for line in song.lines
        if line.section is SectionKind.CHORUS and line.start_ms > verse_ms
    )
    start_index = count_samples(max(chorus_ms / 1000 - SECONDS_BEFORE_CHORUS, 0))
    span = slice(start_index, start_index + count_samples(EXCERPT_SECONDS))
    stems = [read_stem(stem_directory / stem.file_name)[span] for stem in StemKind]
    excerpt = create_silence(2, len(stems[0]))
    for frames in stems:
        add_pcm(excerpt, frames)
    master_mix(excerpt)
    if start_index > 0:
        apply_fade_in(excerpt, FADE_IN_SECONDS)
    apply_fade_out(excerpt, FADE_OUT_SECONDS)
    write_mp3(excerpt, path)


@click.command(help=__doc__)
@click.option(
    "--output-directory",
    default=REPOSITORY_DIRECTORY / "docs/excerpts",
    type=click.Path(file_okay=False, path_type=Path),
)
def write_excerpts(output_directory: Path) -> None:
    example = json.loads(EXAMPLE_NOTES_PATH.read_text(encoding="utf-8"))
    output_directory.mkdir(parents=True, exist_ok=True)
    for genre in Genre:
        options = SongOptions(example["title"], genre, LengthOption.SHORT, SEED)
        lyrics = SongLyricWriter().write_lyrics(example["notes"], options)
        path = output_directory / f"{genre}.mp3"
        with TemporaryDirectory() as directory_name:
            song = SongComposer().compose_song(lyrics, options, Path(directory_name))
            write_excerpt(song, Path(directory_name), path)
        click.echo(path)


if __name__ == "__main__":
    write_excerpts()
