"""The harmony, tempo and vocal delivery of each genre, loaded from styles.toml."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from earmark.engine.lyrics.types import SectionKind
from earmark.engine.options import Genre

STYLES_PATH = Path(__file__).with_name("styles.toml")


class Delivery(StrEnum):
    RAPPED = "rapped"
    SUNG = "sung"
    SUSTAINED = "sustained"  # Sung with longer vowels and held phrase endings.
    STACKED = "stacked"  # As SUSTAINED, with shorter endings and louder backing takes.

    @property
    def is_chorus(self) -> bool:
        return self in (Delivery.SUSTAINED, Delivery.STACKED)


@dataclass(frozen=True)
class GenreStyle:
    tempo_range_bpm: Sequence[int]  # Minimum and maximum, both inclusive.
    modes: Sequence[str]  # A repeated entry is chosen more often.
    progressions: Mapping[str, Mapping[str, Sequence[str]]]  # By mode, then by section kind.
    verse_rhythms: Sequence[str]
    chorus_rhythms: Sequence[str]
    swing_ratios: Sequence[float] = (0.5,)
    has_rapped_verses: bool = False
    is_hard_tuned: bool = False
    is_duet: bool = False
    last_chorus_key_change_semitones: Sequence[int] = (0,)

    def get_delivery(self, kind: SectionKind) -> Delivery:
        if kind is SectionKind.CHORUS:
            return Delivery.STACKED if self.has_rapped_verses else Delivery.SUSTAINED
        return Delivery.RAPPED if self.has_rapped_verses else Delivery.SUNG


@cache
def load_genre_style(genre: Genre) -> GenreStyle:
    return GenreStyle(**tomllib.loads(STYLES_PATH.read_text(encoding="utf-8"))[genre])
