"""Groups ARPAbet phones into syllables by the maximal onset principle."""

from itertools import pairwise

from earmark.engine.speech.types import Syllable

ONSET_CLUSTERS = frozenset(
    tuple(cluster.split("-"))
    for cluster in (
        "p-l p-r p-y b-l b-r b-y t-r t-w d-r d-w k-l k-r k-w k-y g-l g-r g-w g-y f-l f-r f-y v-y "
        "th-r sh-r m-y n-y hh-y s-l s-w s-m s-n s-f s-p s-t s-k s-p-l s-p-r s-p-y s-t-r s-k-r "
        "s-k-w s-k-y"
    ).split()
)


def split_syllables(arpabet: str) -> tuple[Syllable, ...]:
    """`arpabet` is space-separated phones whose vowels end in a stress digit, as in CMUdict."""
    phones = tuple(arpabet.lower().split())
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
        if len(consonants) >= length and consonants[-length:] in ONSET_CLUSTERS:
            return length
    return 1 if consonants and consonants[-1] != "ng" else 0
