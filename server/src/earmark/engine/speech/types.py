from dataclasses import dataclass


@dataclass(frozen=True)
class Syllable:
    """Phones are lower-case ARPAbet as flite names them, with "ax" for schwa."""

    onset: tuple[str, ...]
    vowel: str
    coda: tuple[str, ...]
    stress: int  # 0 unstressed, 1 primary, 2 secondary.


@dataclass(frozen=True)
class SpokenWord:
    text: str
    syllables: tuple[Syllable, ...]


@dataclass(frozen=True)
class SpokenToken:
    """A displayed token and its reading: "m/s²" and "metres per second squared".

    `start` and `end` are offsets into the transcribed text. A token spans several displayed
    words when they are read in another order, as in "£6.6 billion".
    """

    text: str
    start: int
    end: int
    spoken_words: tuple[SpokenWord, ...]
