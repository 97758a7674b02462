"""Facts prepared for singing: free of strong language, transcribed and tagged."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property

from earmark.engine.lyrics.strong_language import remove_strong_language
from earmark.engine.lyrics.syntax import has_certain_verb, split_label, split_subject
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables, tag_tokens
from earmark.engine.lyrics.types import LineRole, LyricLine
from earmark.engine.notes.types import Fact, Span
from earmark.engine.speech.transcription import transcribe_texts

MAX_FACT_SYLLABLE_COUNT = 130  # About a whole verse.
WORD_START_PATTERN = re.compile(r"(?<!\w)\S")


@dataclass(frozen=True, eq=False)
class Statement:
    fact_index: int
    fact: Fact
    phrase: Phrase
    priority: float  # The importance of the fact, adjusted for how well it suits this song.
    antecedent_index: int | None = None  # The fact that must be sung straight before this one.

    @cached_property
    def label(self) -> Phrase:
        return split_label(self.phrase)[0]

    @cached_property
    def body(self) -> Phrase:
        return self.phrase[len(self.label) :]

    @cached_property
    def subject(self) -> Phrase:
        """The label, or else the grammatical subject. It is empty when neither is certain."""
        if self.label or not has_certain_verb(self.body):
            return self.label
        return split_subject(self.body)[0]

    @cached_property
    def syllable_count(self) -> int:
        return count_syllables(self.phrase)

    def build_line(self, phrase: Phrase, role: LineRole) -> LyricLine:
        words = tuple(token.word for token in phrase)
        return LyricLine(words, role, self.fact_index, self.fact.passage.source_spans)


def prepare_statements(facts: Mapping[int, Fact]) -> list[Statement]:
    """Return a statement for each fact that can be sung. The keys of `facts` are fact indexes."""
    texts = [remove_strong_language(fact.text) or "" for fact in facts.values()]
    transcriptions = transcribe_texts(texts)
    statements = []
    for (index, fact), text, tokens in zip(facts.items(), texts, transcriptions, strict=True):
        phrase = tag_tokens(tokens, _find_key_term_spans(fact, text))
        if 0 < count_syllables(phrase) <= MAX_FACT_SYLLABLE_COUNT:
            statements.append(Statement(index, fact, capitalize_phrase(phrase), fact.importance))
    return statements


def _find_key_term_spans(fact: Fact, text: str) -> list[Span]:
    """Every occurrence is marked, so that blanking the term does not leave the answer in view."""
    if fact.key_term_span is None:
        return []
    term = fact.text[slice(*fact.key_term_span)]
    spans = [fact.key_term_span] if text == fact.text else []
    if len(term) > 2:
        spans += [
            (start, end)
            for start, end in _list_word_aligned_spans(text, len(term))
            if text[start:end].lower() == term.lower()
        ]
    return spans


def _list_word_aligned_spans(text: str, length: int) -> list[Span]:
    starts = (match.start() for match in WORD_START_PATTERN.finditer(text))
    return [(start, start + length) for start in starts if not text[start + length :][:1].isalnum()]
