"""Loads the tab-separated tables in `data/`."""

from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(path: Path) -> list[list[str]]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if line and not line.startswith("# ")]


@cache
def load_table(name: str) -> dict[str, str]:
    """Map the first column of a two-column table to its second."""
    return {key: value for key, value in read_rows(DATA_DIRECTORY / f"{name}.tsv")}  # noqa: C416
