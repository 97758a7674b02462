"""Classes of flite's phones."""

from functools import cache
from pathlib import Path

import msgspec

PHONE_CLASSES_PATH = Path(__file__).with_name("phone_classes.toml")
DIPHTHONGS = ("aw", "ay", "ey", "ow", "oy")
VOWELS = ("aa", "ae", "ah", "ao", "ax", "eh", "er", "ih", "iy", "uh", "uw", *DIPHTHONGS)
SONORANTS = ("l", "m", "n", "ng", "r", "w", "y", *VOWELS)
BAND_FREQUENCIES_HZ = (300, 700, 2000, 3000, 4500)


class PhoneClass(msgspec.Struct, frozen=True, forbid_unknown_fields=True):
    phones: tuple[str, ...]
    duration_ratio: float = 1.0
    gains_db: tuple[float, float, float, float, float] = (0, 0, 0, 0, 0)


@cache
def get_phone_class(phone: str) -> PhoneClass:
    matches = (candidate for candidate in load_phone_classes() if phone in candidate.phones)
    return next(matches, PhoneClass((phone,)))


@cache
def load_phone_classes() -> tuple[PhoneClass, ...]:
    classes = msgspec.toml.decode(PHONE_CLASSES_PATH.read_bytes(), type=dict[str, PhoneClass])
    return tuple(classes.values())
