"""Loads tables.toml, the arrangement data that all genres share."""

from functools import cache
from pathlib import Path

import msgspec

from earmark.engine.arrangement.styles import Scene


class Tables(msgspec.Struct, frozen=True, forbid_unknown_fields=True):
    guitar_tuning: tuple[int, ...]
    open_chord_shapes: dict[str, str]
    drum_keys: dict[str, int]
    drum_velocities: dict[str, float]
    scene_gains_db: dict[Scene, float]


@cache
def load_tables() -> Tables:
    return msgspec.toml.decode(Path(__file__).with_suffix(".toml").read_bytes(), type=Tables)
