from dataclasses import dataclass
from enum import Enum, auto

from earmark.engine.notes.english.phrases import Phrase
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.types import FactKind, Passage, Span


class Defect(Enum):
    NEEDS_CONTEXT = auto()  # It refers to something that could not be identified.
    TOO_LONG = auto()
    ASIDE = auto()
    DOUBTFUL = auto()  # It may be a myth, a mistake or a wrong option.
    NOT_TEXT = auto()  # It has code, unknown markup or another language.


@dataclass(frozen=True)
class Statement:
    """A passage of the notes in stand-alone form. Without a `defect` it becomes a fact."""

    text: str
    sentence: str  # `text` without its labels.
    phrase: Phrase  # The passage's own words.
    context: Context
    source_spans: tuple[Span, ...] = ()
    kind: FactKind = FactKind.STATEMENT
    subject: str = ""
    tested_term: str = ""  # The term that the layout singles out: a defined term, an answer.
    person: str = ""  # The person who was most recently a subject in this section.
    follows_term: bool = False  # It says more about the term of the statement before it.
    unjoined: "Statement | None" = None  # The statement before a later sentence was joined to it.
    defect: Defect | None = None
    doubt: float = 0.0  # The probability that it makes no sense alone.
    is_denial: bool = False
    sequence_index: int | None = None

    @property
    def passage(self) -> Passage:
        return Passage(self.source_spans, self.context.heading_spans)
