"""Turns lyrics into a finished song."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from pathlib import Path

from earmark.engine.arrangement.arranger import arrange_score
from earmark.engine.arrangement.types import Track
from earmark.engine.composition.lead_sheet import compose_score
from earmark.engine.composition.score import Score
from earmark.engine.dsp.signals import Audio, apply_fade_out, count_samples, create_silence
from earmark.engine.instruments.midi import write_midi_file
from earmark.engine.instruments.sampler import Sampler, find_soundfont
from earmark.engine.lyrics.types import Lyrics
from earmark.engine.mixing.audio_files import compute_mp3_duration_ms, write_mp3, write_stem
from earmark.engine.mixing.backing import mix_backing_stem
from earmark.engine.mixing.mastering import master_mix
from earmark.engine.mixing.vocal_chain import mix_vocal_stem
from earmark.engine.options import SongOptions
from earmark.engine.output import MIX_FILE_NAME, SCORE_FILE_NAME, ComposedSong, StemKind
from earmark.engine.vocals.renderer import render_vocals

BACKING_STEMS = (StemKind.MUSIC, StemKind.DRUMS, StemKind.BASS)
FINAL_FADE_SECONDS = 1.0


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
        with ThreadPoolExecutor(max_workers=1) as executor:
            backing = executor.submit(
                _write_backing_stems, score, tracks, soundfont_path, output_directory
            )
            vocals = render_vocals(score)
            lines, vocal_stem = vocals.lines, mix_vocal_stem(vocals, score)
            del vocals
            apply_fade_out(vocal_stem, FINAL_FADE_SECONDS)
            mix = backing.result()
            mix += vocal_stem
            master = executor.submit(_write_master, mix, output_directory)
            write_stem(vocal_stem, output_directory / StemKind.VOCALS.file_name)
            write_midi_file(score, tracks, output_directory / SCORE_FILE_NAME)
            master.result()
        return ComposedSong(compute_mp3_duration_ms(mix.shape[1]), lines)


def _write_backing_stems(
    score: Score, tracks: Sequence[Track], soundfont_path: Path, output_directory: Path
) -> Audio:
    """Write the stems one at a time, to bound memory, and return their sum."""
    backing = create_silence(2, count_samples(score.duration_seconds))
    with closing(Sampler(soundfont_path)) as sampler:
        for stem in BACKING_STEMS:
            audio = mix_backing_stem(stem, tracks, score, sampler)
            apply_fade_out(audio, FINAL_FADE_SECONDS)
            write_stem(audio, output_directory / stem.file_name)
            backing += audio
            del audio
    return backing


def _write_master(mix: Audio, output_directory: Path) -> None:
    master_mix(mix)
    write_mp3(mix, output_directory / MIX_FILE_NAME)
