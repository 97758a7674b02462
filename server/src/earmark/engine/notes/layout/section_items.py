"""Whether an unmarked line belongs to the section above it, or can be sung without it."""

from dataclasses import dataclass

from earmark.engine.notes.english.phrases import Phrase, Shape, analyze_phrase, reports_quantity
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.line_roles import RoleProbabilities
from earmark.engine.notes.layout.lines import InferredLevel, Line
from earmark.engine.notes.layout.plain_titles import (
    LABEL_PATTERN,
    MAX_ANALYZED_LENGTH,
    has_aspect_label,
)

MIN_SENTENCE_WORD_COUNT = 10
MAX_ITEM_INDEPENDENCE = 0.65
MAX_PARALLEL_ITEM_INDEPENDENCE = 0.9  # Sibling sections tend to have equal lengths.
# Without its heading, a belief or a disadvantage would be sung as a plain fact.
MIN_QUALIFIED_INDEPENDENCE = 0.8
MIN_CONTRASTED_INDEPENDENCE = 0.85
MIN_SENTENCE_INDEPENDENCE = 0.12
MIN_STATEMENT_INDEPENDENCE = 0.4
MIN_FRAGMENT_INDEPENDENCE = 0.7
DOUBTFUL_HEADINGS = WordList("doubtful_headings")
UNSUNG_HEADINGS = WordList("skipped_headings", "working_headings")


@dataclass
class Section:
    heading: Line  # It may be only a possible heading, with a confidence of zero.
    confidence: float  # That the section reaches the current line.
    item_count: int = 0
    has_aspects: bool = False
    has_sibling: bool = False  # Its lines may be true of it and false of an earlier topic.
    is_closed: bool = False  # An independent line has followed it.
    is_qualified: bool = False  # Its items may be beliefs, conditions or disadvantages.


def has_open_end(heading: Line) -> bool:
    """Return whether an independent line ends the section of `heading`."""
    is_inferred = isinstance(heading.heading_level, InferredLevel)
    return heading.is_guessed_heading or (is_inferred and heading.text.endswith(":"))


def is_item(line: Line, roles: RoleProbabilities, heading: Line, *, is_parallel: bool) -> bool:
    if (
        not has_open_end(heading)
        or heading.text.rstrip(":") in UNSUNG_HEADINGS
        or DOUBTFUL_HEADINGS.occurs_in(heading.text)
    ):
        return True
    if roles.independence <= MAX_ITEM_INDEPENDENCE or has_aspect_label(line.text):
        return True
    if is_parallel and not (line.follows_blank_line or LABEL_PATTERN.match(line.text)):
        return roles.independence <= MAX_PARALLEL_ITEM_INDEPENDENCE
    return reports_quantity(_analyze_line(line))


def is_independent(line: Line, roles: RoleProbabilities, section: Section, previous: Line) -> bool:
    """Return whether `line` is safe to sing outside `section`, which may be its own."""
    if has_aspect_label(line.text):
        return False
    independence = roles.independence + (roles.detail if previous.is_independent else 0.0)
    if section.is_qualified and not previous.is_independent:
        is_equation = _analyze_line(line).shape is Shape.EQUATION
        return is_equation or independence >= MIN_QUALIFIED_INDEPENDENCE
    is_long = len(line.text.split()) >= MIN_SENTENCE_WORD_COUNT and line.text[0].isupper()
    if is_long or line.text.endswith("."):
        return independence >= MIN_SENTENCE_INDEPENDENCE
    shape = _analyze_line(line).shape
    if LABEL_PATTERN.match(line.text) or shape is Shape.EQUATION:
        return independence >= MIN_STATEMENT_INDEPENDENCE
    if section.has_sibling and not previous.is_independent:
        return independence >= MIN_CONTRASTED_INDEPENDENCE
    return independence >= (
        MIN_STATEMENT_INDEPENDENCE if shape is Shape.CLAUSE else MIN_FRAGMENT_INDEPENDENCE
    )


def _analyze_line(line: Line) -> Phrase:
    return analyze_phrase(expand_shorthand(line.text[:MAX_ANALYZED_LENGTH]))
