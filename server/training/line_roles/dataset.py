"""Reads the model-written, model-labelled notes in examples/.

A blank line separates notes. A line's prefix is its role, and an independent line has none.
"""

from dataclasses import dataclass
from pathlib import Path

from earmark.engine.notes.layout.line_roles import LineRole

EXAMPLES_DIRECTORY = Path(__file__).with_name("examples")
PREFIX_ROLES = {
    "#": LineRole.TOPIC,
    "##": LineRole.ASPECT,
    "-": LineRole.ITEM,
    "+": LineRole.DETAIL,
}
HEADING_ROLES = {LineRole.TITLE, LineRole.TOPIC, LineRole.ASPECT}


@dataclass(frozen=True)
class Example:
    texts: tuple[str, ...]
    roles: tuple[LineRole, ...]


def load_examples(directory: Path = EXAMPLES_DIRECTORY) -> list[Example]:
    return [
        _parse_example(notes)
        for path in sorted(directory.glob("*.txt"))
        for notes in path.read_text(encoding="utf-8").strip().split("\n\n")
    ]


def _parse_example(notes: str) -> Example:
    texts: list[str] = []
    roles: list[LineRole] = []
    for line in notes.splitlines():
        prefix, _, text = line.partition(" ")
        role = PREFIX_ROLES.get(prefix, LineRole.INDEPENDENT)
        previous_role = roles[-1] if roles else None
        if role is LineRole.ITEM and previous_role in HEADING_ROLES:
            role = LineRole.FIRST_ITEM
        if previous_role is LineRole.TOPIC and role in {LineRole.TOPIC, LineRole.INDEPENDENT}:
            roles[-1] = LineRole.TITLE
        texts.append(text if prefix in PREFIX_ROLES else line)
        roles.append(role)
    return Example(tuple(texts), tuple(roles))
