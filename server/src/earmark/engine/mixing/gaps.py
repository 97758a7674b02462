"""The "Fill the gaps" mix, in which the singer drops out while the band plays on."""

from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path

from earmark.engine.dsp.dynamics import apply_gains
from earmark.engine.dsp.signals import Audio, create_silence
from earmark.engine.mixing.audio_files import add_pcm, read_stem
from earmark.engine.mixing.levels import build_span_curve
from earmark.engine.mixing.mastering import write_master
from earmark.engine.output import BACKING_STEMS, StemKind, TimedWord

FADE_SECONDS = 0.016
MARGIN_SECONDS = FADE_SECONDS / 2 + 0.004  # Gain changes only once per 1.5 ms block.


def list_key_term_gaps(words: Sequence[TimedWord], duration_ms: int) -> list[tuple[int, int]]:
    """Return a gap for each key term among all the `words` of a song.

    A gap lasts until the next word starts, because the rest after a line holds the echo and the
    reverb of its last word.
    """
    boundaries_ms = [*(word.start_ms for word in words), duration_ms]
    spans_ms = zip(words, pairwise(boundaries_ms), strict=True)
    return [span_ms for word, span_ms in spans_ms if word.is_key_term]


def write_gap_mix(
    stem_directory: Path, gaps_ms: Sequence[tuple[int, int]], output_path: Path
) -> None:
    """Write the mix as an MP3 with the whole vocal stem silent within each of `gaps_ms`."""
    vocals = read_stem(stem_directory / StemKind.VOCALS.file_name)
    mix = create_silence(2, len(vocals))
    add_pcm(mix, vocals)
    mute_gaps(mix, gaps_ms)
    backing_stems = (read_stem(stem_directory / stem.file_name) for stem in BACKING_STEMS)
    write_master(mix, backing_stems, output_path)


def mute_gaps(vocals: Audio, gaps_ms: Sequence[tuple[int, int]]) -> None:
    """Silence each gap in place, with the fades just outside it."""
    spans_seconds = [
        (start_ms / 1000 - MARGIN_SECONDS, end_ms / 1000 + MARGIN_SECONDS)
        for start_ms, end_ms in gaps_ms
    ]
    apply_gains(vocals, 1 - build_span_curve(spans_seconds, vocals.shape[1], FADE_SECONDS))
