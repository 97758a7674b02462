"""Sections that no bullet, indent or markup shows.

A wrong heading makes a false fact. A line therefore keeps a heading only while that heading is
probable and no line since may be another one. Otherwise it is independent, or else ambiguous.
"""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.phrases import Phrase, Shape, analyze_phrase, reports_quantity
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.heading_cues import adjust_heading_probability
from earmark.engine.notes.layout.line_features import is_unmarked
from earmark.engine.notes.layout.line_roles import RoleProbabilities, predict_roles
from earmark.engine.notes.layout.lines import InferredLevel, Line
from earmark.engine.notes.layout.plain_titles import (
    MAX_ANALYZED_LENGTH,
    choose_heading_level,
    is_aspect_name,
)

MIN_HEADING_PROBABILITY = 0.58
MIN_POSSIBLE_HEADING_PROBABILITY = 0.28
NEGLIGIBLE_PROBABILITY = 0.1
MIN_SECTION_CONFIDENCE = 0.5
MIN_SENTENCE_WORD_COUNT = 10
MAX_ITEM_INDEPENDENCE = 0.65
# Without its heading, a belief or a disadvantage would be sung as a plain fact.
MIN_QUALIFIED_INDEPENDENCE = 0.8
MIN_SENTENCE_INDEPENDENCE = 0.12
MIN_STATEMENT_INDEPENDENCE = 0.4
MIN_FRAGMENT_INDEPENDENCE = 0.7
UNSUNG_HEADINGS = WordList("skipped_headings", "doubtful_headings", "working_headings")
QUALIFYING_WORDS = WordList("reporting_words", "stances", "condition_words", "belief_holders")
LABEL_PATTERN = regex.compile(r"(.{1,40}?)(?::| [-–—=]) ")


def guess_sections(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with each unmarked one a heading, an item, independent or ambiguous."""
    if len(lines) < 2 or not any(map(is_unmarked, lines)):
        return list(lines)
    guesser = SectionGuesser()
    for index, (line, roles) in enumerate(zip(lines, predict_roles(lines), strict=True)):
        has_children = any(
            not (other.heading_level or is_unmarked(other))
            for other in lines[index + 1 : index + 2]
        )
        if is_unmarked(line) and not has_children:
            guesser.add_unmarked_line(
                line, roles, adjust_heading_probability(lines, index, roles.heading)
            )
        else:
            guesser.add_marked_line(line)
    return guesser.lines


def has_open_end(heading: Line) -> bool:
    """Return whether an independent line ends the section of `heading`."""
    is_inferred = isinstance(heading.heading_level, InferredLevel)
    return heading.is_guessed_heading or (is_inferred and heading.text.endswith(":"))


class SectionGuesser:
    def __init__(self) -> None:
        self.lines: list[Line] = []
        self._heading: Line | None = None  # The latest line that is or may be a heading.
        self._confidence = 0.0  # That the section of `_heading` reaches the current line.
        self._topic: Line | None = None  # The heading that a new aspect would belong to.
        self._has_aspects = False
        self._has_flat_topic = False  # An earlier topic had items and no aspects.
        self._is_topic_closed = False

    def add_marked_line(self, line: Line) -> None:
        if line.heading_level:
            self._open_section(line, confidence=1.0)
        else:
            self.lines.append(line)

    def add_unmarked_line(self, line: Line, roles: RoleProbabilities, probability: float) -> None:
        if probability >= MIN_HEADING_PROBABILITY:
            self._add_heading(line, roles, probability)
        elif probability >= MIN_POSSIBLE_HEADING_PROBABILITY:
            self._add_possible_heading(line, roles)
        else:
            if (
                probability > NEGLIGIBLE_PROBABILITY
                and self._heading
                and has_open_end(self._heading)
            ):
                self._confidence *= 1 - probability
            self._add_statement(line, roles)

    def _add_heading(self, line: Line, roles: RoleProbabilities, probability: float) -> None:
        level = choose_heading_level(line.text)
        if level < InferredLevel.ASPECT and roles.aspect > roles.topic:
            level = InferredLevel.ASPECT
        if level >= InferredLevel.ASPECT and self._heading:
            if not self._topic or not self._accepts_aspect():
                self._add_possible_heading(line, roles)
                return
            if self._is_topic_closed:
                self.lines.append(self._topic)
                self._is_topic_closed = False
        heading = replace(line, heading_level=level, is_guessed_heading=True)
        self._open_section(heading, probability)

    def _accepts_aspect(self) -> bool:
        """After the last of several characters, "context" is not that character's."""
        return self._has_aspects or not self._has_flat_topic or self.lines[-1] is self._topic

    def _open_section(self, heading: Line, confidence: float) -> None:
        if int(heading.heading_level or 0) >= InferredLevel.ASPECT:
            self._has_aspects = True
            self._topic = self._topic or (None if self._heading else heading)
        else:
            had_items = self._topic is not None and self.lines[-1] is not self._topic
            self._has_flat_topic |= had_items and not (self._has_aspects or self._is_topic_closed)
            self._topic, self._has_aspects, self._is_topic_closed = heading, False, False
        self._heading, self._confidence = heading, confidence
        self.lines.append(heading)

    def _add_possible_heading(self, line: Line, roles: RoleProbabilities) -> None:
        if roles.topic > roles.aspect and not is_aspect_name(line.text):
            self._topic = None
        self._heading, self._confidence = line, 0.0
        self.lines.append(replace(line, is_ambiguous=True))

    def _add_statement(self, line: Line, roles: RoleProbabilities) -> None:
        independence = roles.independent / (roles.independent + roles.item + roles.detail)
        if self._confidence >= MIN_SECTION_CONFIDENCE and self._is_item(line, independence):
            self.lines.append(line)
            return
        self._confidence = 0.0
        if self._is_independent(line, roles, independence):
            self.lines.append(replace(line, is_independent=True))
            self._close_topic()
        else:
            self.lines.append(replace(line, is_ambiguous=True))

    def _is_item(self, line: Line, independence: float) -> bool:
        assert self._heading is not None  # The confidence is zero until the first heading.
        if not has_open_end(self._heading) or self._heading.text.rstrip(":") in UNSUNG_HEADINGS:
            return True
        label = LABEL_PATTERN.match(line.text)
        needs_heading = (label and is_aspect_name(label[1])) or reports_quantity(
            _analyze_line(line)
        )
        return independence <= MAX_ITEM_INDEPENDENCE or bool(needs_heading)

    def _is_independent(self, line: Line, roles: RoleProbabilities, independence: float) -> bool:
        if self._heading is None:
            return True
        if self.lines[-1].is_independent:
            independence += roles.detail
        elif (
            QUALIFYING_WORDS.occurs_in(self._heading.text)
            and _analyze_line(line).shape is not Shape.EQUATION
        ):
            return independence >= MIN_QUALIFIED_INDEPENDENCE
        if line.text.endswith(".") or len(line.text.split()) >= MIN_SENTENCE_WORD_COUNT:
            return independence >= MIN_SENTENCE_INDEPENDENCE
        is_complete = _analyze_line(line).shape in {
            Shape.CLAUSE,
            Shape.EQUATION,
        } or LABEL_PATTERN.match(line.text)
        return independence >= (
            MIN_STATEMENT_INDEPENDENCE if is_complete else MIN_FRAGMENT_INDEPENDENCE
        )

    def _close_topic(self) -> None:
        """Only the notes' title can still own an aspect after an independent line."""
        if self._topic and has_open_end(self._topic):
            self._is_topic_closed = True
            self._topic = self._topic if self._topic is self.lines[0] else None


def _analyze_line(line: Line) -> Phrase:
    return analyze_phrase(expand_shorthand(line.text[:MAX_ANALYZED_LENGTH]))
