"""The choices that, with the notes, determine a song."""

from dataclasses import dataclass
from enum import StrEnum


class Genre(StrEnum):
    DRILL = "drill"
    INDIE_POP = "indie_pop"
    MUSICAL_THEATRE = "musical_theatre"
    TRAP = "trap"
    POP = "pop"
    ROCK = "rock"
    RAP = "rap"
    ACOUSTIC = "acoustic"


class LengthOption(StrEnum):
    SHORT = "short"
    STANDARD = "standard"
    LONG = "long"


MAX_DURATION_SECONDS = {LengthOption.SHORT: 90, LengthOption.STANDARD: 150, LengthOption.LONG: 240}


@dataclass(frozen=True)
class SongOptions:
    title: str
    genre: Genre
    length: LengthOption
    seed: int
