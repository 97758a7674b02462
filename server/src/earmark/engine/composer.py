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
from earmark.engine.dsp.signals import create_silence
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
        render_stems = partial(render_backing_stems, score, tracks, soundfont_path)
        # Threads suffice: NumPy, FluidSynth, the vocoder and the encoders release the GIL.
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            vocals = executor.submit(_render_vocal_stem, score)
            music = executor.submit(render_stems, [StemKind.MUSIC])
            # Starts on whichever thread finishes first.
            rhythm = executor.submit(render_stems, [StemKind.DRUMS, StemKind.BASS])
            stems = music.result() | rhythm.result()
            stems[StemKind.VOCALS], lines = vocals.result()
            sample_count = len(stems[StemKind.VOCALS])
            mix_path = output_directory / MIX_FILE_NAME
            mix = create_silence(2, sample_count)
            master = executor.submit(write_master, mix, stems.values(), mix_path)
            stem_paths = [output_directory / stem.file_name for stem in stems]
            list(executor.map(write_stem, stems.values(), stem_paths))
            write_midi_file(score, tracks, output_directory / SCORE_FILE_NAME)
            master.result()
        return ComposedSong(compute_mp3_duration_ms(sample_count), lines)


def render_backing_stems(
    score: Score,
    tracks: Sequence[Track],
    soundfont_path: Path,
    stems: Sequence[StemKind] = BACKING_STEMS,
) -> dict[StemKind, Pcm]:
    """Only one stem at a time is held as floats, which take twice the memory of the result."""
    with closing(Sampler(soundfont_path)) as sampler:
        return {stem: finish_stem(mix_backing_stem(stem, tracks, score, sampler)) for stem in stems}


def _render_vocal_stem(score: Score) -> tuple[Pcm, tuple[TimedLine, ...]]:
    vocals = render_vocals(score)
    return finish_stem(mix_vocal_stem(vocals, score)), vocals.lines
