"""What the signs of doubt know about one statement."""

from dataclasses import dataclass
from functools import cached_property

from earmark.engine.notes.english.asides import QUOTED_PATTERN
from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Phrase, Shape
from earmark.engine.notes.statements.labels import Label
from earmark.engine.notes.statements.statement import Statement


@dataclass(frozen=True)
class Evidence:
    statement: Statement
    section_index: int  # How many statements come before it under the same heading.
    topic_lemmas: frozenset[str]  # What a listener knows that the song is about.

    @property
    def text(self) -> str:
        return self.statement.text

    @property
    def phrase(self) -> Phrase:
        return self.statement.phrase

    @cached_property
    def unquoted_text(self) -> str:
        return QUOTED_PATTERN.sub("“”", self.text)

    @cached_property
    def lemmas(self) -> set[str]:
        return get_content_lemmas(self.text)

    @cached_property
    def word_count(self) -> int:
        """The length of the passage's own words, without labels."""
        return count_words(self.phrase.text)

    @cached_property
    def prefix(self) -> str:
        """The labels that are sung in front of the passage's own words."""
        return self.text[: max(0, len(self.text) - len(self.statement.sentence))].strip(" :")

    @cached_property
    def sung_labels(self) -> tuple[Label, ...]:
        prefix = self.prefix.lower()
        return tuple(
            label for label in self.statement.context.labels if label.text.lower() in prefix
        )

    @cached_property
    def is_clause(self) -> bool:
        """A predicate counts once it has been joined to its subject."""
        is_joined = len(self.statement.sentence) > len(self.phrase.text) + 1
        return self.phrase.shape is Shape.CLAUSE or is_joined

    @cached_property
    def is_fragment(self) -> bool:
        return not self.is_clause and self.phrase.shape not in {Shape.EQUATION, Shape.QUOTATION}
