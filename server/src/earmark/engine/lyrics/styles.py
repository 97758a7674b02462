"""How a genre, and the tone of the notes, shape the lyrics."""

import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from earmark.engine.composition.duration import get_line_syllable_range
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.options import Genre

STYLES_PATH = Path(__file__).parent / "data" / "styles.toml"
RESTRAINED_RHYME_WEIGHT = 0.5


@dataclass(frozen=True)
class Metre:
    target_syllable_count: float
    max_syllable_count: int


@dataclass(frozen=True)
class LyricStyle:
    """A restrained style has no echoes, doubled words or rearrangements."""

    metres: dict[SectionKind, Metre]
    echo_cost: float
    rhyme_weight: float
    opens_with_chorus: bool
    is_restrained: bool


@cache
def load_lyric_style(genre: Genre, is_restrained: bool) -> LyricStyle:
    settings = tomllib.loads(STYLES_PATH.read_text(encoding="utf-8"))[genre]
    max_counts = {kind: get_line_syllable_range(genre, kind)[1] for kind in SectionKind}
    return LyricStyle(
        metres={
            kind: Metre(max_count * settings["line_fill_ratio"], max_count)
            for kind, max_count in max_counts.items()
        },
        echo_cost=settings["echo_cost"],
        rhyme_weight=RESTRAINED_RHYME_WEIGHT if is_restrained else settings["rhyme_weight"],
        opens_with_chorus=settings["opens_with_chorus"] and not is_restrained,
        is_restrained=is_restrained,
    )
