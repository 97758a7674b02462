"""The probability that an unmarked line is a heading, from a conditional random field.

`python -m training.line_roles` trains the model.
"""

import threading
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

import pycrfsuite

from earmark.engine.notes.layout.line_features import build_features
from earmark.engine.notes.layout.lines import Line

MODEL_PATH = Path(__file__).with_name("line_roles.crf")

# A crfsuite tagger holds the sequence being tagged, and the API parses notes in threads.
_tagger_lock = threading.Lock()


class LineRole(StrEnum):
    TITLE = "title"  # A heading with no items of its own.
    TOPIC = "topic"
    ASPECT = "aspect"  # A heading that needs the topic above it: "why it failed".
    FIRST_ITEM = "first_item"
    ITEM = "item"
    DETAIL = "detail"  # It describes the line before it, which is not a heading.
    INDEPENDENT = "independent"  # It is about no heading.


@dataclass(frozen=True)
class RoleProbabilities:
    topic: float
    aspect: float
    item: float
    detail: float
    independent: float

    @property
    def heading(self) -> float:
        return self.topic + self.aspect

    @property
    def independence(self) -> float:
        """The probability that the line is independent, given that it is not a heading."""
        return self.independent / (self.independent + self.item + self.detail)


def predict_roles(lines: Sequence[Line]) -> list[RoleProbabilities]:
    features = build_features(lines)
    with _tagger_lock:
        return compute_probabilities(_load_tagger(), features)


def compute_probabilities(
    tagger: pycrfsuite.Tagger, features: Sequence[dict[str, float]]
) -> list[RoleProbabilities]:
    tagger.set(features)

    def sum_marginals(index: int, *roles: LineRole) -> float:
        return float(sum(tagger.marginal(role.value, index) for role in roles))

    return [
        RoleProbabilities(
            topic=sum_marginals(index, LineRole.TITLE, LineRole.TOPIC),
            aspect=sum_marginals(index, LineRole.ASPECT),
            item=sum_marginals(index, LineRole.FIRST_ITEM, LineRole.ITEM),
            detail=sum_marginals(index, LineRole.DETAIL),
            independent=sum_marginals(index, LineRole.INDEPENDENT),
        )
        for index in range(len(features))
    ]


@cache
def _load_tagger() -> pycrfsuite.Tagger:
    tagger = pycrfsuite.Tagger()
    tagger.open(str(MODEL_PATH))
    return tagger
