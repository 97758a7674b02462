"""The notes as a tree of headings, list items, paragraphs and tables."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.flashcards import join_flashcards
from earmark.engine.notes.layout.headings import infer_headings, is_section_heading
from earmark.engine.notes.layout.lines import (
    BOLD_HEADING_LEVEL,
    INDENT_TOLERANCE,
    Block,
    InferredLevel,
    Line,
    MarkerStyle,
)
from earmark.engine.notes.layout.markers import resolve_markers
from earmark.engine.notes.layout.plain_titles import (
    MAX_ANALYZED_LENGTH,
    has_aspect_label,
    is_title_like,
)
from earmark.engine.notes.layout.section_items import has_open_end
from earmark.engine.notes.layout.source_text import ELISION_MARK
from earmark.engine.notes.layout.tables import group_tables
from earmark.engine.notes.layout.word_runs import merge_word_runs
from earmark.engine.notes.layout.wrapping import join_wrapped_lines

MAX_DEPTH = 12
REPORTING_WORDS = WordList("reporting_words")
SKIPPED_HEADINGS = WordList("skipped_headings")
STANCES = WordList("stances")
ANSWER_PATTERN = regex.compile(r"(?i)(?:a|ans|answer)\d*[:.] ")
TERM_PATTERN = regex.compile(r"(?:[\w/'-]+ ){0,4}[\w'-]+(?::| [-–—=→]| -+>) [^.]*\.$")
NESTED_BULLET_STYLES = {MarkerStyle.SECOND_BULLET, MarkerStyle.THIRD_BULLET, MarkerStyle.ARROW}


def build_outline(lines: Sequence[Line]) -> list[Block]:
    roots: list[Block] = []
    ancestors: list[Block] = []
    lines = merge_word_runs(group_tables(resolve_markers(lines)))
    joined_lines = join_flashcards(join_wrapped_lines(lines))
    for line in infer_headings(joined_lines):
        while ancestors and (len(ancestors) >= MAX_DEPTH or not _can_contain(ancestors, line)):
            ancestors.pop()
        block = Block(line)
        (ancestors[-1].children if ancestors else roots).append(block)
        ancestors.append(block)
    return roots


def _can_contain(ancestors: Sequence[Block], line: Line) -> bool:
    """Return whether the last of `ancestors` is the parent of `line`."""
    parent = ancestors[-1].line
    if parent.table or parent.is_verse or parent.text.startswith(ELISION_MARK):
        return False
    if parent.is_ambiguous or (line.is_independent and has_open_end(parent)):
        return False
    is_aligned = abs(line.indent - parent.indent) <= INDENT_TOLERANCE
    if any(_is_marked_heading(side, is_aligned=is_aligned) for side in (parent, line)):
        return (
            not parent.marker
            and _has_higher_level(parent, line)
            and not _ends_lead_in(ancestors[-1], line)
        )
    if line.indent > parent.indent + INDENT_TOLERANCE:
        return True
    if line.indent < parent.indent - INDENT_TOLERANCE and (parent.marker or len(ancestors) > 1):
        return False
    if parent.marker:
        return _can_item_contain(ancestors, line)
    if (line.follows_blank_line or line.heading_level) and _has_indented_body(ancestors[-1], line):
        return False
    if line.follows_blank_line and _starts_new_list(ancestors[-1], line):
        return False
    if line.marker or line.table:
        is_closed = (parent.text.endswith(".") and not _starts_next_term(ancestors)) or (
            line.follows_blank_line and not parent.heading_level
        )
        resumes_list = (
            line.marker_style is MarkerStyle.NUMBER
            and not ancestors[-1].children
            and line.marker.strip("().") != "1"
        )
        is_closed = is_closed or (resumes_list and not parent.heading_level)
        return not is_closed or REPORTING_WORDS.occurs_in(parent.text[-80:])
    return _has_higher_level(parent, line) and (
        is_section_heading(line) or _is_open(ancestors[-1], line)
    )


def _has_indented_body(heading: Block, line: Line) -> bool:
    if not heading.children or heading.line.heading_level == InferredLevel.TITLE:
        return False
    first_line = heading.children[0].line
    return not first_line.marker and first_line.indent > line.indent + INDENT_TOLERANCE


def _starts_new_list(heading: Block, line: Line) -> bool:
    """After a gap, a definition or an equation does not continue an unmarked heading's list."""
    level, items = heading.line.heading_level, [child.line for child in heading.children]
    if not isinstance(level, InferredLevel) or level is InferredLevel.TITLE or len(items) < 2:
        return False
    is_definition = line.marker_style is MarkerStyle.BULLET and " = " in line.text
    return is_definition and not any(item.follows_blank_line or "=" in item.text for item in items)


def _starts_next_term(ancestors: Sequence[Block]) -> bool:
    """A definition between two lists owns the second, which is no longer about the heading."""
    siblings = ancestors[-2].children if len(ancestors) > 1 else []
    follows_list = len(siblings) > 1 and bool(siblings[-2].line.marker or siblings[-2].children)
    text = ancestors[-1].line.text
    return follows_list and TERM_PATTERN.match(text) is not None and not has_aspect_label(text)


def _is_marked_heading(line: Line, *, is_aligned: bool) -> bool:
    """Indentation takes precedence over bold text, but not over a Markdown heading."""
    if line.marker or line.heading_level is None or isinstance(line.heading_level, InferredLevel):
        return False
    return is_aligned or line.heading_level != BOLD_HEADING_LEVEL


def _ends_lead_in(heading: Block, line: Line) -> bool:
    """A Markdown heading such as "The organs include:" introduces only its list."""
    has_list = bool(heading.children and heading.children[0].line.marker)
    return has_list and not line.marker and ends_mid_sentence(heading.line.text.rstrip(":"))


def _has_higher_level(parent: Line, line: Line) -> bool:
    if parent.heading_level is None or (line.heading_level and parent.text in SKIPPED_HEADINGS):
        return False
    return (
        bool(line.marker) or line.heading_level is None or parent.heading_level < line.heading_level
    )


def _can_item_contain(ancestors: Sequence[Block], line: Line) -> bool:
    """At equal indentation, a new marker style starts a sub-list and an open one resumes."""
    parent = ancestors[-1].line
    if ANSWER_PATTERN.match(line.text):
        return parent.text.endswith("?")
    siblings = ancestors[-2].children if len(ancestors) > 1 else []
    follows_leaf = len(siblings) > 1 and siblings[-2].line.marker and not siblings[-2].children
    if not line.marker:
        is_heading = parent.heading_level or parent.text.endswith((":", "?"))
        return bool(is_heading) and not is_section_heading(line) and not line.follows_blank_line
    if parent.marker_style in NESTED_BULLET_STYLES and line.marker_style is MarkerStyle.BULLET:
        return False
    if (
        line.follows_blank_line
        and line.marker_style is not MarkerStyle.ARROW
        and parent.text[-1] not in ":?"
        and (follows_leaf or not is_title_like(parent.text))
    ):
        return False
    return line.marker_style not in {
        ancestor.line.marker_style
        for ancestor in ancestors
        if abs(ancestor.line.indent - line.indent) <= INDENT_TOLERANCE
    }


def _is_open(heading: Block, line: Line) -> bool:
    """An unmarked heading's section ends where the layout of its first item ends."""
    is_new_paragraph = (
        line.follows_blank_line and line.text.endswith(".") and line.text[0].isupper()
    )
    if is_new_paragraph and heading.line.text.endswith(":") and ". " in heading.line.text:
        return False  # The paragraph introduced an image or a link, which has been removed.
    if not heading.children or heading.line.heading_level == InferredLevel.TITLE:
        return True
    if heading.line.text.endswith("?") and regex.match(
        r"(?i)(?:correct )?ans(?:wer)?\b|[B-E] ", line.text
    ):
        return True
    first_line, last_text = heading.children[0].line, heading.children[-1].line.text
    is_listed = not first_line.heading_level and not first_line.is_plain
    if is_listed or first_line.indent > line.indent + INDENT_TOLERANCE:
        return False
    if (
        heading.line.text.rstrip(":") in STANCES
        and analyze_phrase(line.text[:MAX_ANALYZED_LENGTH]).shape is Shape.EQUATION
    ):
        return False
    has_short_items = len(heading.children) > 1 and all(
        is_title_like(child.line.text) for child in heading.children[-2:]
    )
    if heading.line.text.endswith(":") and has_short_items and not is_title_like(line.text):
        return REPORTING_WORDS.occurs_in(heading.line.text)
    if heading.line.heading_level == InferredLevel.LEAD_IN:
        if has_short_items and count_words(line.text) > count_words(last_text) + 1:
            return False
        is_parallel = last_text.endswith(".") == line.text.endswith(".") and ("=" in last_text) == (
            "=" in line.text
        )
        is_answered = ANSWER_PATTERN.match(last_text) or (
            heading.line.text.endswith("?") and not is_title_like(line.text)
        )
        if is_answered or is_new_paragraph or not is_parallel:
            return False
    if is_section_heading(heading.line) and has_aspect_label(line.text):
        return True
    return first_line.follows_blank_line or not line.follows_blank_line
