"""Facts that several of the writer's test modules share."""

from itertools import product

from earmark.engine.notes.types import FactKind
from tests.engine.lyrics.builders import build_fact

FACTS = [
    build_fact("A {hormone} is a chemical messenger in the blood", FactKind.DEFINITION),
    build_fact("The pancreas makes {insulin}"),
    build_fact("{Insulin} lowers the level of glucose in the blood"),
    build_fact("{Adrenaline} prepares the body for fight or flight"),
    build_fact("The thyroid gland produces {thyroxine}"),
    build_fact("The {pituitary} gland controls many other glands"),
    build_fact("Body temperature is kept at {37°C}"),
    build_fact("{Glucagon} turns glycogen into glucose when the level is too low"),
]
MANY_FACTS = [
    build_fact(f"Sample {number} contains a small amount of {{{metal}}} in the water")
    for number, metal in product(range(1, 16), ["copper", "zinc", "silver", "iron", "tin"])
]
