"""Groups ARPAbet phones into syllables by the maximal onset principle."""

import re
from itertools import pairwise

from earmark.engine.speech.types import Syllable

ONSET_CLUSTER_PATTERN = re.compile(
    "[pbkgf] [lry]|[tdkg] w|(?:t|d|th|sh) r|(?:v|m|n|hh) y|s [lwmnfptk]|s p [lry]|s t r|s k [rwy]"
)


def split_syllables(arpabet: str) -> tuple[Syllable, ...]:
    """`arpabet` is space-separated phones whose vowels end in a stress digit, as in CMUdict."""
    phones = tuple(arpabet.lower().split())
    if not any(phone[-1].isdigit() for phone in phones):
        phones = (*phones, "ah0")  # "hmm" and "shh" need a vowel to carry a note.
    vowel_indexes = [index for index, phone in enumerate(phones) if phone[-1].isdigit()]
    inner_boundaries = [
        following - _count_onset_phones(phones[previous + 1 : following])
        for previous, following in pairwise(vowel_indexes)
    ]
    bounds = pairwise([0, *inner_boundaries, len(phones)])
    return tuple(
        Syllable(
            onset=phones[start:index],
            vowel="ax" if phones[index] == "ah0" else phones[index][:-1],
            coda=phones[index + 1 : end],
            stress=int(phones[index][-1]),
        )
        for index, (start, end) in zip(vowel_indexes, bounds, strict=False)
    )


def _count_onset_phones(consonants: tuple[str, ...]) -> int:
    for length in (3, 2):
        cluster = " ".join(consonants[-length:])
        if len(consonants) >= length and ONSET_CLUSTER_PATTERN.fullmatch(cluster):
            return length
    return 1 if consonants and consonants[-1] != "ng" else 0
