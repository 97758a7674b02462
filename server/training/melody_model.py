"""Train the melody model on the vocal parts of the OpenScore Lieder corpus.

The corpus (https://github.com/OpenScore/Lieder) holds public-domain songs whose encodings are
released under CC0 1.0. Usage, from server/: python -m training.melody_model CORPUS_DIRECTORY
"""

import json
import zipfile
from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise
from pathlib import Path
from xml.etree import ElementTree

import click
import numpy as np
from numpy.typing import NDArray

from earmark.engine.composition.melody_model import (
    MAX_INTERVAL_TICKS,
    MAX_STEP,
    METRE_PERIOD_TICKS,
    MODEL_PATH,
)

NOTE_LETTERS = "CDEFGAB"
MIN_PHRASE_NOTE_COUNT = 4
# Note values are halved: art songs are sung at about half the syllable rate of pop songs.
TICKS_PER_QUARTER_NOTE = 2
STEP_COUNT = 2 * MAX_STEP + 1


@dataclass(frozen=True)
class SungSyllable:
    degree: int  # Diatonic steps above C0.
    tick: Fraction | None  # Position in its bar; None outside 4/4 time.


def read_vocal_part(score_path: Path) -> ElementTree.Element | None:
    """Return the first part that has lyrics, without parsing the accompaniment after it."""
    with zipfile.ZipFile(score_path) as archive:
        name = next(
            name for name in archive.namelist() if name.endswith(".xml") and "/" not in name
        )
        for _, element in ElementTree.iterparse(archive.open(name)):
            if element.tag == "part" and element.find(".//lyric") is not None:
                return element
    return None


def get_degree(note: ElementTree.Element) -> int:
    octave = int(note.findtext("pitch/octave", "0"))
    return len(NOTE_LETTERS) * octave + NOTE_LETTERS.index(note.findtext("pitch/step", "C"))


def extract_phrases(part: ElementTree.Element) -> Iterator[list[SungSyllable]]:
    """Yield the first note of each syllable, split at rests."""
    phrase: list[SungSyllable] = []
    divisions, beat_count, beat_type = "1", "", ""
    for measure in part.iter("measure"):
        divisions = measure.findtext("attributes/divisions", divisions)
        beat_count = measure.findtext("attributes/time/beats", beat_count)
        beat_type = measure.findtext("attributes/time/beat-type", beat_type)
        is_common_time = beat_count == beat_type == "4"
        tick = Fraction(0)
        for note in measure.iterfind("note[voice='1'][duration]"):
            if note.find("chord") is not None:
                continue
            if note.find("pitch") is None:
                yield phrase
                phrase = []
            elif note.find("lyric") is not None:
                phrase.append(SungSyllable(get_degree(note), tick if is_common_time else None))
            tick += Fraction(
                int(note.findtext("duration", "0")) * TICKS_PER_QUARTER_NOTE, int(divisions)
            )
    yield phrase


def count_steps(phrases: list[list[SungSyllable]]) -> NDArray[np.float64]:
    counts = np.zeros((STEP_COUNT, STEP_COUNT))
    for phrase in phrases:
        steps = np.diff([syllable.degree for syllable in phrase]).clip(-MAX_STEP, MAX_STEP)
        np.add.at(counts, (steps[:-1] + MAX_STEP, steps[1:] + MAX_STEP), 1)
    return counts


def count_intervals(phrases: list[list[SungSyllable]]) -> NDArray[np.float64]:
    counts = np.zeros((METRE_PERIOD_TICKS, MAX_INTERVAL_TICKS))
    for phrase in phrases:
        for start, end in pairwise(syllable.tick for syllable in phrase):
            if start is None or end is None or start.denominator != 1 or end.denominator != 1:
                continue
            tick_count = int(end - start) % METRE_PERIOD_TICKS
            if 1 <= tick_count <= MAX_INTERVAL_TICKS:
                counts[int(start) % METRE_PERIOD_TICKS, tick_count - 1] += 1
    return counts


def convert_counts_to_costs(counts: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return each row's negative log probabilities, with add-one smoothing."""
    costs: NDArray[np.float64] = -np.log((counts + 1) / (counts + 1).sum(axis=1, keepdims=True))
    return costs.round(2)


@click.command()
@click.argument("corpus_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def train_melody_model(corpus_directory: Path) -> None:
    score_paths = sorted(corpus_directory.rglob("*.mxl"))
    phrases = [
        phrase
        for part in map(read_vocal_part, score_paths)
        if part is not None
        for phrase in extract_phrases(part)
        if len(phrase) >= MIN_PHRASE_NOTE_COUNT
    ]
    if not phrases:
        raise click.UsageError(f"corpus_directory has no .mxl vocal scores: {corpus_directory}")
    model = {
        "step_costs": convert_counts_to_costs(count_steps(phrases)).tolist(),
        "interval_costs": convert_counts_to_costs(count_intervals(phrases)).tolist(),
    }
    MODEL_PATH.write_text(json.dumps(model) + "\n", encoding="utf-8")
    note_count = sum(map(len, phrases))
    click.echo(f"{len(score_paths)} scores, {len(phrases)} phrases, {note_count} notes")


if __name__ == "__main__":
    train_melody_model()
