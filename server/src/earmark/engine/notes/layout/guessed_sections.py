"""Sections that no bullet, indent or markup shows.

A wrong heading makes a false fact. A line therefore keeps a heading only while that heading is
probable and no line since may be another one. Otherwise it is independent, or else ambiguous.
"""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.notes.english.lexicon import get_content_lemmas
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.heading_cues import adjust_heading_probability
from earmark.engine.notes.layout.line_features import is_unmarked
from earmark.engine.notes.layout.line_roles import RoleProbabilities, predict_roles
from earmark.engine.notes.layout.lines import INDENT_TOLERANCE, InferredLevel, Line
from earmark.engine.notes.layout.plain_titles import (
    can_be_heading,
    choose_heading_level,
    is_aspect_name,
)
from earmark.engine.notes.layout.section_items import Section, has_open_end, is_independent, is_item

MIN_EVIDENT_HEADING_PROBABILITY = 0.85
MIN_HEADING_PROBABILITY = 0.6
MIN_POSSIBLE_HEADING_PROBABILITY = 0.3
NEGLIGIBLE_PROBABILITY = 0.1
MIN_SECTION_CONFIDENCE = 0.5
# After compared sections, such a line is about all of them and not the last.
SHARED_PATTERN = re.compile(r"(?i)(?:they |in |before |after )?(?:both|neither|all (?:3|three))\b")
DOUBTFUL_HEADINGS = WordList("doubtful_headings")
REPORTING_WORDS = WordList("reporting_words")
QUALIFYING_WORDS = WordList(
    "reporting_words", "stances", "condition_words", "belief_holders", "doubtful_headings"
)


def guess_sections(lines: Sequence[Line]) -> list[Line]:
    """Return `lines` with each unmarked one a heading, an item, independent or ambiguous."""
    unmarked_lines = list(filter(is_unmarked, lines))
    may_have_sections = any(map(has_open_end, lines)) or any(
        can_be_heading(line.text) for line in unmarked_lines
    )
    needs_model = len(lines) > 1 and bool(unmarked_lines) and may_have_sections
    probabilities = predict_roles(lines) if needs_model else []
    guesser = SectionGuesser(Counter(_get_name(line) for line in lines))
    for index, line in enumerate(lines):
        next_line = lines[min(index + 1, len(lines) - 1)]
        has_children = not (is_unmarked(next_line) or next_line.heading_level)
        if needs_model and is_unmarked(line) and not (has_children or line.is_ambiguous):
            roles = probabilities[index]
            probability = adjust_heading_probability(lines, index, roles.heading)
            guesser.add_unmarked_line(line, roles, probability)
        else:
            guesser.add_marked_line(line)
    return guesser.lines


class SectionGuesser:
    """Appends each line to `lines`, in order, with what the lines before it imply."""

    def __init__(self, name_counts: Counter[str]) -> None:
        self.lines: list[Line] = []
        self._section: Section | None = None
        self._topic: Section | None = None  # What a new aspect would be an aspect of.
        self._has_earlier_topic = False
        self._name_counts = name_counts
        self._previous_item_count = 0

    def add_marked_line(self, line: Line) -> None:
        if line.follows_blank_line and not line.heading_level and self._is_shared(line):
            self._add_shared_line(line)
            return
        if not line.heading_level or line.indent > INDENT_TOLERANCE:
            self._add_item(line)
            return
        is_aspect = line.heading_level is InferredLevel.ASPECT and self._section is not None
        if is_aspect and not (self._topic and self._accepts_aspect(self._topic, line)):
            line = replace(line, heading_level=InferredLevel.TOPIC)
        self._open_section(line, confidence=1.0)

    def add_unmarked_line(self, line: Line, roles: RoleProbabilities, probability: float) -> None:
        section = self._section
        if section and probability < MIN_EVIDENT_HEADING_PROBABILITY:
            if section.confidence and not section.item_count and _is_aspect(section.heading):
                probability = 0.0  # An aspect has at least one item.
            elif section.confidence and DOUBTFUL_HEADINGS.occurs_in(section.heading.text):
                probability = 0.0  # A false heading would turn the next myth into a fact.
            elif REPORTING_WORDS.occurs_in(section.heading.text):
                probability = min(probability, MIN_POSSIBLE_HEADING_PROBABILITY)
        if probability >= MIN_HEADING_PROBABILITY:
            self._add_heading(line, roles, probability)
        elif probability >= MIN_POSSIBLE_HEADING_PROBABILITY:
            self._add_possible_heading(line, roles)
        elif self._is_shared(line):
            self._add_shared_line(line)
        elif section is None:
            self.lines.append(replace(line, is_independent=True))
        else:
            if probability > NEGLIGIBLE_PROBABILITY and has_open_end(section.heading):
                section.confidence *= 1 - probability
            self._add_statement(line, roles, section)

    def _add_heading(self, line: Line, roles: RoleProbabilities, probability: float) -> None:
        level = choose_heading_level(line.text)
        if (
            level < InferredLevel.ASPECT
            and roles.aspect > roles.topic
            and not self._names_title(line)
        ):
            level = InferredLevel.ASPECT
        if level >= InferredLevel.ASPECT and self._section:
            if not self._topic or not self._accepts_aspect(self._topic, line):
                self._add_possible_heading(line, roles)
                return
            if self._topic.is_closed:
                self.lines.append(self._topic.heading)
                self._topic.is_closed = False
        self._open_section(replace(line, heading_level=level, is_guessed_heading=True), probability)

    def _names_title(self, line: Line) -> bool:
        """Under "aid", "problems with aid" needs no other topic."""
        title_lemmas = get_content_lemmas(self.lines[0].text) if self.lines else set()
        return not title_lemmas.isdisjoint(get_content_lemmas(line.text))

    def _accepts_aspect(self, topic: Section, aspect: Line) -> bool:
        """After the last of several characters, "context" is not that character's."""
        if topic.is_closed:
            return topic.heading is self.lines[0]
        if topic.has_aspects or not topic.item_count or topic.heading is self.lines[0]:
            return True
        return _is_aspect(topic.heading) or self._name_counts[_get_name(aspect)] > 1

    def _open_section(self, heading: Line, confidence: float) -> None:
        section = Section(
            heading, confidence, is_qualified=QUALIFYING_WORDS.occurs_in(heading.text)
        )
        if self._section is None or not _is_aspect(heading):
            if self._topic and (self._topic.item_count or self._topic.has_aspects):
                self._has_earlier_topic = True
            self._topic = section
        elif self._topic:
            self._topic.has_aspects = True
        is_sibling = self._section and self._section.heading.heading_level == heading.heading_level
        section.has_sibling = self._has_earlier_topic
        self._previous_item_count = self._section.item_count if self._section and is_sibling else 0
        self._section = section
        self.lines.append(heading)

    def _add_possible_heading(self, line: Line, roles: RoleProbabilities) -> None:
        if roles.topic >= MIN_POSSIBLE_HEADING_PROBABILITY and not is_aspect_name(line.text):
            self._topic, self._has_earlier_topic = None, True
        was_qualified = self._section is not None and self._section.is_qualified
        is_qualified = was_qualified or QUALIFYING_WORDS.occurs_in(line.text)
        self._section = Section(
            line, 0.0, has_sibling=self._has_earlier_topic, is_qualified=is_qualified
        )
        self.lines.append(replace(line, is_ambiguous=True))

    def _is_shared(self, line: Line) -> bool:
        section = self._section
        if not (section and section.has_sibling and SHARED_PATTERN.match(line.text)):
            return False
        return isinstance(section.heading.heading_level, InferredLevel) and not line.text.endswith(
            "."
        )

    def _add_shared_line(self, line: Line) -> None:
        if self._section:
            self._section.confidence = 0.0
        self.lines.append(replace(line, is_ambiguous=True))

    def _add_item(self, line: Line) -> None:
        if self._section and not self._section.is_closed:
            self._section.item_count += 1
        self.lines.append(line)

    def _add_statement(self, line: Line, roles: RoleProbabilities, section: Section) -> None:
        is_parallel = section.item_count < self._previous_item_count
        if section.confidence >= MIN_SECTION_CONFIDENCE and is_item(
            line, roles, section.heading, is_parallel=is_parallel
        ):
            self._add_item(line)
            return
        section.confidence = 0.0
        if not is_independent(line, roles, section, self.lines[-1]):
            self.lines.append(replace(line, is_ambiguous=True))
            return
        self.lines.append(replace(line, is_independent=True))
        if self._topic and has_open_end(self._topic.heading):
            self._topic.is_closed = True


def _get_name(line: Line) -> str:
    return line.text.rstrip(":").lower()


def _is_aspect(heading: Line) -> bool:
    return (heading.heading_level or 0) >= InferredLevel.ASPECT
