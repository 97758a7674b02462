"""Turns lyrics into a finished song."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import partial
from pathlib import Path

from earmark.engine.arrangement.arranger import arrange_score
from earmark.engine.arrangement.types import Track
from earmark.engine.composition.lead_sheet import compose_score
from earmark.engine.composition.score import Score
from earmark.engine.dsp.signals import Audio
from earmark.engine.instruments.midi import write_midi_file
from earmark.engine.instruments.sampler import Sampler, find_soundfont
from earmark.engine.lyrics.types import Lyrics
from earmark.engine.mixing.audio_files import Pcm, compute_mp3_duration_ms, write_stem
from earmark.engine.mixing.backing import mix_backing_stem
from earmark.engine.mixing.mastering import finish_stem, write_master
from earmark.engine.mixing.vocal_chain import mix_vocal_stem
from earmark.engine.options import SongOptions
from earmark.engine.output import (
    BACKING_STEMS,
    MIX_FILE_NAME,
    SCORE_FILE_NAME,
    ComposedSong,
    StemKind,
    TimedLine,
)
from earmark.engine.vocals.renderer import render_vocals

THREAD_COUNT = 2  # Each thread holds a stem as floats, so this bounds the memory of a long song.


class SongComposer:
    def compose_song(
        self, lyrics: Lyrics, options: SongOptions, output_directory: Path
    ) -> ComposedSong:
        """Write the mix, the four stems and the MIDI score into `output_directory`."""
        soundfont_path = find_soundfont()
        score = compose_score(lyrics, options)
        tracks = arrange_score(score)
        output_directory.mkdir(parents=True, exist_ok=True)
        # Threads suffice: NumPy, FluidSynth, the vocoder and the encoders release the GIL.
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            vocals = executor.submit(_render_vocal_stem, score)
            render_stem = partial(render_backing_stem, score, tracks, soundfont_path)
            backing_stems = list(executor.map(render_stem, BACKING_STEMS))
            vocal_stem, lines = vocals.result()
            stems = dict(zip(BACKING_STEMS, backing_stems, strict=True))
            stems[StemKind.VOCALS] = finish_stem(vocal_stem)
            mix_path = output_directory / MIX_FILE_NAME
            master = executor.submit(write_master, vocal_stem, backing_stems, mix_path)
            stem_paths = [output_directory / stem.file_name for stem in stems]
            list(executor.map(write_stem, stems.values(), stem_paths))
            write_midi_file(score, tracks, output_directory / SCORE_FILE_NAME)
            master.result()
        return ComposedSong(compute_mp3_duration_ms(vocal_stem.shape[1]), lines)


def render_backing_stem(
    score: Score, tracks: Sequence[Track], soundfont_path: Path, stem: StemKind
) -> Pcm:
    """Return 16-bit samples, which take half the memory of floats until the stems are summed."""
    with closing(Sampler(soundfont_path)) as sampler:
        return finish_stem(mix_backing_stem(stem, tracks, score, sampler))


def _render_vocal_stem(score: Score) -> tuple[Audio, tuple[TimedLine, ...]]:
    vocals = render_vocals(score)
    return mix_vocal_stem(vocals, score), vocals.lines
