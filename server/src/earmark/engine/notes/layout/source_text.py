"""Text that keeps each character's position in the original notes through every edit."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import chain

from regex import Match, Pattern

from earmark.engine.notes.types import Span

# Substituted for content with no plain-text form, so that its sentence is left out whole.
UNREADABLE_MARK = "\ufffd"
ELISION_MARK = "[…]"  # Opens a passage whose context has been removed.
MAX_SPAN_GAP_LENGTH = 2  # Emphasis marks and line endings do not split a span.


@dataclass(frozen=True)
class SourceText:
    text: str = ""
    character_spans: tuple[Span, ...] = ()

    @classmethod
    def from_notes(cls, notes: str) -> "SourceText":
        return cls(notes, tuple((index, index + 1) for index in range(len(notes))))

    @classmethod
    def from_parts(cls, parts: Iterable["SourceText"]) -> "SourceText":
        part_list = list(parts)
        spans = chain.from_iterable(part.character_spans for part in part_list)
        return cls("".join(part.text for part in part_list), tuple(spans))

    def __len__(self) -> int:
        return len(self.text)

    def __getitem__(self, bounds: slice) -> "SourceText":
        return SourceText(self.text[bounds], self.character_spans[bounds])

    @property
    def span(self) -> Span:
        return self.character_spans[0][0], self.character_spans[-1][1]

    @property
    def spans(self) -> tuple[Span, ...]:
        """The runs of the notes that remain in `text`, without removed links and bullets."""
        runs: list[Span] = []
        for start, end in self.character_spans:
            if runs and start - runs[-1][1] <= MAX_SPAN_GAP_LENGTH:
                runs[-1] = (runs[-1][0], max(end, runs[-1][1]))
            else:
                runs.append((start, end))
        return tuple(runs)

    def append_text(self, suffix: str) -> "SourceText":
        spans = self.character_spans + self.character_spans[-1:] * len(suffix)
        return SourceText(self.text + suffix, spans) if self else self

    def prepend_text(self, prefix: str) -> "SourceText":
        spans = self.character_spans[:1] * len(prefix) + self.character_spans
        return SourceText(prefix + self.text, spans) if self else self

    def strip_characters(self, characters: str = " \t\n") -> "SourceText":
        start = len(self.text) - len(self.text.lstrip(characters))
        end = len(self.text.rstrip(characters))
        return self if end - start == len(self.text) else self[start:end]

    def split_at(self, separator: Pattern[str]) -> list["SourceText"]:
        parts, start = [], 0
        for match in separator.finditer(self.text):
            parts.append(self[start : match.start()])
            start = match.end()
        return [*parts, self[start:]]

    def replace_matches(
        self, pattern: Pattern[str], replacement: str | Callable[[Match[str]], str]
    ) -> "SourceText":
        """Each new character maps to the whole match, so `pattern` must not match empty text."""

        def build_replacement(match: Match[str]) -> SourceText:
            text = replacement if isinstance(replacement, str) else replacement(match)
            original = self[match.start() : match.end()]
            return original if text == match[0] else SourceText(text, (original.span,) * len(text))

        return self._edit_matches(pattern, build_replacement)

    def unwrap_matches(self, pattern: Pattern[str]) -> "SourceText":
        """Replace each match of `pattern` with its group named `content`."""
        return self._edit_matches(pattern, lambda match: self[slice(*match.span("content"))])

    def _edit_matches(
        self, pattern: Pattern[str], edit_match: Callable[[Match[str]], "SourceText"]
    ) -> "SourceText":
        parts, start = [], 0
        for match in pattern.finditer(self.text):
            parts += [self[start : match.start()], edit_match(match)]
            start = match.end()
        return SourceText.from_parts([*parts, self[start:]]) if parts else self
