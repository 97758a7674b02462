from dataclasses import dataclass
from enum import Enum, auto

from earmark.engine.notes.types import Span


class CandidateKind(Enum):
    ANSWER = auto()  # The answer to a question, or the value of a table cell.
    DEFINED_TERM = auto()
    LABEL = auto()  # The heading that a fact describes.
    FORMULA = auto()
    NUMBER = auto()
    QUOTED_WORDS = auto()
    NAME = auto()
    PHRASE = auto()
    CONTRAST = auto()  # One of two opposites, such as "increases".


@dataclass(frozen=True)
class Candidate:
    """A span of a fact. `score` says how examinable it is, before its context is considered."""

    start: int
    end: int
    kind: CandidateKind
    score: float

    def overlaps(self, start: int, end: int) -> bool:
        return self.start < end and start < self.end


@dataclass(frozen=True)
class KeyTerm:
    span: Span
    is_subject_term: bool  # False when no term of the fact makes a fair question.
