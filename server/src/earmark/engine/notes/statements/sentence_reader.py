"""Statements from the sentences of one paragraph or list item."""

from dataclasses import replace
from functools import lru_cache

import regex

from earmark.engine.notes.english.asides import remove_opener, remove_side_notes
from earmark.engine.notes.english.lexicon import LINE_CACHE_SIZE
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.sentences import NAMED_EQUATION_PATTERN
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.layout.source_text import SourceText
from earmark.engine.notes.statements.context import (
    Context,
    relax_labels,
    release_lead_in,
)
from earmark.engine.notes.statements.defects import MAX_LENGTH, find_defect
from earmark.engine.notes.statements.discourse import read_sentence
from earmark.engine.notes.statements.inline_labels import split_inline_label
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.questions import (
    enter_question,
    is_prompt,
    is_rhetorical_question,
    is_self_contained_answer,
    release_questions,
)
from earmark.engine.notes.statements.referents import Position, find_person
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.statements.verdicts import Verdict, apply_verdict, find_verdict
from earmark.engine.notes.types import Span

QUESTION_PREFIX_PATTERN = regex.compile(r"(?i)(?:q|question) ?\d*[:.)] ?")
ANSWER_PREFIX_PATTERN = regex.compile(r"(?i)^(?:(?:a|ans|answer) ?\d*: ?|[-–—→] |(?-i:A)\d*\. )")
FINAL_PUNCTUATION_PATTERN = regex.compile(
    r"(?:[.,;:… ]|(?<![\dn)])!|(?<=\p{L}{2})!|(?<=[: ])[-–])+$|[.,](?=”$)"
)
CORRECTION_LABEL_PATTERN = regex.compile(r"(?i)(?:fact|reality|truth|correction)\b")
BRACKETED_SENTENCE_PATTERN = regex.compile(r"^\(([^()]{6,})\)$")


@lru_cache(maxsize=LINE_CACHE_SIZE)
def clean_sentence(text: str) -> str:
    if len(text) > MAX_LENGTH:
        return text
    text = FINAL_PUNCTUATION_PATTERN.sub("", expand_shorthand(text))
    if prefix := QUESTION_PREFIX_PATTERN.match(text):
        question = text[prefix.end() :].rstrip("?")
        return question if is_prompt(question) else f"{question}?"
    text = remove_opener(remove_side_notes(ANSWER_PREFIX_PATTERN.sub("", text)))
    return FINAL_PUNCTUATION_PATTERN.sub("", BRACKETED_SENTENCE_PATTERN.sub(r"\1", text))


class SentenceReader:
    """Appends to `statements`, and revises the last one when a sentence depends on it."""

    def __init__(self) -> None:
        self.statements: list[Statement] = []
        self._section_start = 0

    def start_section(self) -> None:
        """Stop later sentences from referring to the statements read so far."""
        self._section_start = len(self.statements)

    def read_sentences(self, sentences: list[SourceText], context: Context) -> Context:
        """Return the context for what follows `sentences` and belongs to them."""
        block_context = context
        for index, sentence in enumerate(sentences):
            text = clean_sentence(sentence.text)
            if is_rhetorical_question(text):
                self.leave_out(text, sentence.spans, block_context, Defect.ASIDE)
                continue
            if text.endswith("?") or is_prompt(text):
                self.start_section()
                block_context = enter_question(text, block_context, context).add_heading_span(
                    sentence.span
                )
                continue
            if _starts_new_entry(text[:MAX_LENGTH], block_context, context):
                block_context = context
            inner_context = self._read_text(text, sentence.spans, block_context, index > 0)
            if index == 0 or inner_context.role is not Role.ASPECT:
                block_context = _carry_label(inner_context, block_context, context)
        return block_context

    def leave_out(
        self, text: str, spans: tuple[Span, ...], context: Context, defect: Defect
    ) -> None:
        phrase = analyze_phrase(text[:MAX_LENGTH])
        self.statements.append(Statement(text, text, phrase, context, spans, defect=defect))

    @property
    def _previous(self) -> Statement | None:
        return self.statements[-1] if len(self.statements) > self._section_start else None

    def _read_text(
        self, text: str, spans: tuple[Span, ...], context: Context, continues_block: bool
    ) -> Context:
        verdict = find_verdict(text, is_expected=context.is_doubtful or text.startswith("("))
        if verdict and (self._previous or verdict.introduces_claim):
            self._read_verdict(verdict, spans, replace(context, is_doubtful=False))
            return context
        defect = find_defect(text)
        body, inner_context = (text, context) if defect else split_inline_label(text, context)
        if defect := defect or find_defect(body):
            self.leave_out(text, spans, context, defect)
            return context
        if CORRECTION_LABEL_PATTERN.match(text) and body != text:
            inner_context = replace(inner_context, is_doubtful=False)
        has_own_topic = inner_context.subject != context.subject
        previous = (
            None if has_own_topic or inner_context.labels != context.labels else self._previous
        )
        is_released = is_self_contained_answer(body, inner_context)
        body_context = release_questions(inner_context) if is_released else inner_context
        self._append_reading(body, spans, Position(body_context, previous, continues_block))
        return inner_context

    def _append_reading(self, text: str, spans: tuple[Span, ...], position: Position) -> None:
        reading = read_sentence(text, position)
        if reading.replaces_previous:
            spans = tuple(dict.fromkeys(self.statements.pop().source_spans + spans))
        defect = Defect.DOUBTFUL if position.context.is_doubtful else reading.statement.defect
        person = find_person(reading.statement, position.previous)
        self.statements.append(
            replace(reading.statement, source_spans=spans, defect=defect, person=person)
        )

    def _read_verdict(self, verdict: Verdict, spans: tuple[Span, ...], context: Context) -> None:
        if verdict.introduces_claim:
            self._append_reading(
                verdict.remainder,
                spans,
                Position(context, self._previous if verdict.is_true else None, False),
            )
        claim = apply_verdict(self.statements.pop(), verdict)
        self.statements.append(claim)
        if verdict.remainder and not verdict.introduces_claim:
            context = replace(claim.context, is_doubtful=False)
            self._append_reading(verdict.remainder, spans, Position(context, claim, True))


def _starts_new_entry(text: str, context: Context, outer_context: Context) -> bool:
    """In "live = brown, neutral = blue", the first label does not cover the second part."""
    if set(context.labels) <= set(outer_context.labels) or context.role is Role.QUESTION:
        return False
    labelled_context = split_inline_label(text, outer_context)[1]
    if labelled_context.labels != outer_context.labels:
        return labelled_context.role in {Role.TOPIC, Role.SCOPE}
    phrase = analyze_phrase(text)
    has_subject = phrase.subject and not phrase.subject.lower().startswith("the ")
    is_named_equation = phrase.shape is Shape.EQUATION and NAMED_EQUATION_PATTERN.match(text)
    is_independent = (has_subject or is_named_equation) and not regex.search(
        r"\b(?:it|them|here|there|this)\b", text
    )
    return bool(is_independent) and not context.labels[-1].is_required


def _carry_label(inner_context: Context, block_context: Context, outer_context: Context) -> Context:
    """A sentence's label covers the rest of its block, until another label replaces it."""
    new_labels = inner_context.labels[len(block_context.labels) :]
    if new_labels:
        inner_context = replace(inner_context, labels=outer_context.labels + new_labels)
    return release_lead_in(relax_labels(inner_context, outer_context))
