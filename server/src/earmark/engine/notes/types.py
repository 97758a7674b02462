from dataclasses import dataclass
from enum import StrEnum

# Start (inclusive) and end (exclusive) offsets in code points.
Span = tuple[int, int]


class UnusableNotesReason(StrEnum):
    ONLY_LINKS_OR_IMAGES = "only_links_or_images"
    NOT_ENGLISH = "not_english"
    NO_FACTS = "no_facts"


class UnusableNotesError(ValueError):
    def __init__(self, reason: UnusableNotesReason) -> None:
        super().__init__(reason)
        self.reason = reason


class FactKind(StrEnum):
    STATEMENT = "statement"
    DEFINITION = "definition"
    EQUATION = "equation"
    QUOTATION = "quotation"
    QUESTION_AND_ANSWER = "question_and_answer"
    STEP = "step"


@dataclass(frozen=True)
class Passage:
    """Where a piece of the notes is, and where its headings are, outermost first."""

    source_spans: tuple[Span, ...]
    heading_spans: tuple[Span, ...]


@dataclass(frozen=True)
class Fact:
    """A statement in plain display text that is true to the notes when read alone."""

    text: str
    kind: FactKind
    passage: Passage
    key_term_span: Span | None  # Offsets into `text`.
    importance: float
    is_repeatable: bool  # False when it must not become a chorus, hook or echo.
    sequence_index: int | None = None  # Equal for the steps of one ordered list.
    has_subject_term: bool = True  # False when its key term would make a poor question.
    doubt: float = 0.0  # The probability that it makes no sense alone.


@dataclass(frozen=True)
class ParsedNotes:
    facts: tuple[Fact, ...]
    unreadable_passages: tuple[Passage, ...]
    is_sensitive: bool
    topic: str | None = None  # The heading that covers nearly all of the facts.
