"""How well the ends of two lines rhyme."""

from collections.abc import Sequence
from typing import NamedTuple

from earmark.engine.lyrics.types import LyricLine

PERFECT_RHYME_SCORE = 1.25
ASSONANCE_SCORE = 1.0
UNEVEN_ASSONANCE_SCORE = 0.95  # The shared vowels are at different distances from the line ends.
UNSTRESSED_RHYME_SCORE = 0.2  # "reaction" and "solution".


class LineEnding(NamedTuple):
    word: str
    vowel: str  # The last vowel with primary or secondary stress.
    rime: tuple[str, ...]  # The phones after that vowel.
    trailing_syllable_count: int
    last_syllable_rime: tuple[str, ...]


def get_line_ending(line: LyricLine) -> LineEnding:
    word = line.words[-1].spoken_words[-1]
    stressed_index = max(
        (index for index, syllable in enumerate(word.syllables) if syllable.stress), default=0
    )
    stressed, *trailing = word.syllables[stressed_index:]
    rime = stressed.coda + tuple(
        phone
        for syllable in trailing
        for phone in (*syllable.onset, syllable.vowel, *syllable.coda)
    )
    last = word.syllables[-1]
    stem = word.text.lower().removesuffix("s")
    return LineEnding(stem, stressed.vowel, rime, len(trailing), (last.vowel, *last.coda))


def score_rhyme(first: LineEnding, second: LineEnding) -> float:
    """A word does not rhyme with itself or its plural."""
    if first.word == second.word:
        return 0.0
    if first.vowel != second.vowel:
        is_alike = first.last_syllable_rime == second.last_syllable_rime
        return UNSTRESSED_RHYME_SCORE if is_alike else 0.0
    if first.rime == second.rime:
        return PERFECT_RHYME_SCORE
    is_even = first.trailing_syllable_count == second.trailing_syllable_count
    return ASSONANCE_SCORE if is_even else UNEVEN_ASSONANCE_SCORE


def list_couplets(lines: Sequence[LyricLine]) -> list[tuple[LyricLine, LyricLine]]:
    return list(zip(lines[::2], lines[1::2], strict=False))


def score_couplets(lines: Sequence[LyricLine]) -> float:
    return sum(
        score_rhyme(get_line_ending(first), get_line_ending(second))
        for first, second in list_couplets(lines)
    )
