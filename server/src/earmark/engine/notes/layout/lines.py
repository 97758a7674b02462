"""Physical lines, with their indentation, bullet and heading level separated from their text."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from enum import Enum, IntEnum, auto
from itertools import groupby, pairwise

import regex

from earmark.engine.notes.layout.boilerplate import remove_boilerplate
from earmark.engine.notes.layout.characters import normalize_characters
from earmark.engine.notes.layout.markup import remove_document_markup, remove_line_markup
from earmark.engine.notes.layout.source_text import SourceText

TAB_WIDTH = 4
INDENT_TOLERANCE = 1  # A stray leading space does not nest a line.
MIN_ALIGNED_ROW_COUNT = 3
MIN_COUNTED_STEP_COUNT = 2
BOLD_HEADING_LEVEL = 8


class InferredLevel(IntEnum):
    """The levels of headings with no markup, which continue Markdown's levels 1 to 6."""

    TITLE = 7
    SECTION = 8
    TOPIC = 9
    ASPECT = 10
    MODIFIER = 11
    LEAD_IN = 12


class MarkerStyle(Enum):
    NONE = auto()
    BULLET = auto()
    SECOND_BULLET = auto()
    THIRD_BULLET = auto()
    NUMBER = auto()
    ROMAN = auto()
    UPPER_ROMAN = auto()
    LETTER = auto()
    ARROW = auto()


@dataclass(frozen=True)
class Table:
    header: tuple[SourceText, ...]  # Empty when the first row is data.
    rows: tuple[tuple[SourceText, ...], ...]


@dataclass(frozen=True)
class Line:
    content: SourceText
    indent: int = 0
    marker: str = ""
    marker_style: MarkerStyle = MarkerStyle.NONE
    is_marker_tight: bool = False  # No space follows the marker.
    is_decorated: bool = False  # It started with an emoji, so it continues no other line.
    heading_level: int | None = None
    is_guessed_heading: bool = False  # Only its wording suggests that it is a heading.
    is_ambiguous: bool = False  # It may be a heading, or need one that could not be identified.
    is_independent: bool = False  # Its wording suggests that it is about no heading.
    follows_blank_line: bool = False
    is_verse: bool = False
    table: Table | None = None

    @property
    def text(self) -> str:
        return self.content.text

    @property
    def is_plain(self) -> bool:
        return not (self.marker or self.heading_level or self.table or self.is_verse)


@dataclass(frozen=True)
class Block:
    line: Line
    children: list["Block"] = field(default_factory=list)


# Word pastes its three bullet levels as Symbol, Courier and Wingdings characters, unindented.
MARKERS = {
    MarkerStyle.SECOND_BULLET: r"o(?=\s+[^\s=+])|[◦○]",
    MarkerStyle.THIRD_BULLET: r"[▪■\uf0a7]|§(?=\s)",
    MarkerStyle.ARROW: r"→|[-=]{1,2}>|[⇒↳]",
    MarkerStyle.BULLET: (
        r"[-*+–—](?=\s|$)|-(?!ve\b)(?=\p{L}{3}|\p{L}{1,2} +\p{L}{2}|[\"“])"
        r"|[•·●‣⁃∙►▸➢➤❖◆◇□☐✓\p{Co}]|\p{Extended_Pictographic}+"
    ),
    MarkerStyle.NUMBER: (
        r"\(?\d{1,2}[.)](?=\s++(?![−+×÷=] )|$|\p{L}{2})|\d{1,2}(?:\.\d{1,2}){2,3}\.?(?=\s|$)"
    ),
    MarkerStyle.ROMAN: r"\(?(?:i{1,3}|iv|vi{1,3})[.)](?=\s|$)",
    MarkerStyle.UPPER_ROMAN: r"(?:I{1,3}|IV|VI{0,3}|IX)[.)](?=\s+\**\p{Lu})",
    MarkerStyle.LETTER: r"\(?[a-hA-H]\)(?=\s)|[a-h]\.(?=\s+\D)|[A-D]\.(?=\s+\p{Lu}\p{Ll})",
}
NAMED_MARKERS = "|".join(f"(?P<{style.name}>{marker})" for style, marker in MARKERS.items())
MARKER_PATTERN = regex.compile(rf"(?:{NAMED_MARKERS})\s*(?:\[[ xX]\]\s*)?")
INDENT_PATTERN = regex.compile(r"(?P<indent>[ \t]*)(?:\\(?: |$))*")
BARE_NUMBER_PATTERN = regex.compile(r"(?m)(?<=^[ \t]{0,16})\d(?= +(?:\p{Lu}\p{Ll}|A |\|))")
NUMBERED_SENTENCE_PATTERN = regex.compile(
    r"(?m)^[ \t]*\d +(?:The|An?|Define|Describe|Explain|Name|State|Give|What|Why|How) "
)
HEADING_PATTERN = regex.compile(r"(?P<hashes>#{1,6})(?![\d#])\s*")
SLIDE_TITLE_PATTERN = regex.compile(r"(?i)\**slide \d+(?::| [-–—]) ")
HEADING_NUMBER_PATTERN = regex.compile(r"^(?:\d{1,2}|[IVX]{1,4})[.)] (?=\S)")
BARE_HEADING_NUMBER_PATTERN = regex.compile(r"\d{1,2} (?=\p{Lu})")
INLINE_BULLET_PATTERN = regex.compile(r"(?<=\p{L}:) [-•](?= \p{L}{2})")
BOLD_LINE_PATTERN = regex.compile(r"(\*\*|__)(?!.*: \S+(?: \p{Ll}\S*){3})[^*_.=]{1,60}(?<!:)\1")
FORMULA_PATTERN = regex.compile(r"(?!.*\p{L}{4}).+ = .+")
RULE_PATTERN = regex.compile(r"(?:[-=_*~—─━] *){3,}+|[⸺⸻]+|(?:```|~~~).*")
COLUMN_GAP_PATTERN = regex.compile(r"(?<=[\w%)?])  ++(?=\S)")
UNMARKED_QUESTION_PATTERN = regex.compile(
    r"(?i)(?:(?:wh(?:at|o|y|en|ere)|how) (?:is|are|was|were|can|do|does|did)|how (?:many|much)"
    r"|what'?s|(?:what|which) \w+ (?:do|does|did)) [\w ',]{2,120}?(?=(?<!\d)$| [-–=] |: )"
)
SPACE_RUN_PATTERN = regex.compile(r" {2,}")


def split_lines(notes: str) -> list[Line]:
    """Return the lines of `notes` that have content. Tabs inside a line are kept for tables."""
    source = remove_document_markup(normalize_characters(SourceText.from_notes(notes)))
    raw_lines = remove_boilerplate(_punctuate_bare_numbers(source).split_at(regex.compile(r"\n")))
    lines = _mark_blank_lines([_parse_line(line) for line in _tabulate_aligned_columns(raw_lines)])
    lines = _remove_heading_numbers(_remove_margin(lines))
    return list(map(_restore_question_mark, lines, [*(line.text for line in lines[1:]), ""]))


def split_paragraphs(lines: Sequence[Line]) -> list[list[Line]]:
    paragraphs: list[list[Line]] = []
    for line in lines:
        if line.follows_blank_line or not paragraphs:
            paragraphs.append([])
        paragraphs[-1].append(line)
    return paragraphs


def _punctuate_bare_numbers(source: SourceText) -> SourceText:
    """A leading digit is a quantity, unless the lines count up or one continues with "The"."""
    is_counting = "123" in "".join(BARE_NUMBER_PATTERN.findall(source.text))
    if not is_counting and not NUMBERED_SENTENCE_PATTERN.search(source.text):
        return source
    return source.replace_matches(BARE_NUMBER_PATTERN, lambda number: f"{number[0]}.")


def _mark_blank_lines(lines: Sequence[Line | None]) -> list[Line]:
    """In double-spaced notes, only a wider gap than the usual one separates paragraphs."""
    indexes = [index for index, line in enumerate(lines) if line]
    gaps = [index - previous_index for previous_index, index in pairwise(indexes)]
    usual_gap = min(gaps, default=0)
    return [
        replace(line, follows_blank_line=True) if gap > usual_gap else line
        for line, gap in zip(filter(None, lines), [0, *gaps], strict=False)
    ]


def _tabulate_aligned_columns(raw_lines: Sequence[SourceText]) -> Iterator[SourceText]:
    """Runs of spaces separate cells where they end at the same offsets on several lines."""
    for _, group in groupby(
        raw_lines, lambda line: [gap.end() for gap in COLUMN_GAP_PATTERN.finditer(line.text)]
    ):
        rows = list(group)
        is_table = len(rows) >= MIN_ALIGNED_ROW_COUNT and any(
            "   " in row.text.strip() for row in rows
        )
        yield from (
            row.replace_matches(COLUMN_GAP_PATTERN, "\t") if is_table else row for row in rows
        )


def _parse_line(raw_line: SourceText) -> Line | None:
    if RULE_PATTERN.fullmatch(raw_line.text.strip()):
        return None
    prefix = INDENT_PATTERN.match(raw_line.text)
    assert prefix is not None  # Every part of the pattern is optional.
    content = raw_line[prefix.end() :].strip_characters()
    line = Line(content, indent=len(prefix["indent"].expandtabs(TAB_WIDTH)))
    if marker := MARKER_PATTERN.match(content.text):
        style_name = str(marker.lastgroup)
        line = replace(
            line,
            marker=marker[style_name],
            marker_style=MarkerStyle[style_name],
            is_marker_tight=marker[0] == marker[style_name],
        )
        content = content[marker.end() :]
    if heading := HEADING_PATTERN.match(content.text):
        line = replace(line, heading_level=len(heading["hashes"]))
        content = content[heading.end() :].replace_matches(regex.compile(r" #+$"), "")
    elif slide_title := SLIDE_TITLE_PATTERN.match(content.text):
        line, content = (
            replace(line, heading_level=BOLD_HEADING_LEVEL),
            content[slide_title.end() :],
        )
    elif not line.marker and BOLD_LINE_PATTERN.fullmatch(content.text):
        line = replace(line, heading_level=BOLD_HEADING_LEVEL)
    content = remove_line_markup(content).replace_matches(SPACE_RUN_PATTERN, " ").strip_characters()
    content = content.replace_matches(
        HEADING_NUMBER_PATTERN if line.heading_level else INLINE_BULLET_PATTERN, ""
    )
    if line.heading_level and FORMULA_PATTERN.fullmatch(content.text):
        line = replace(line, heading_level=None)  # A large formula does not head what follows.
    if not content:
        return None
    return line if content == line.content else replace(line, content=content)


def _restore_question_mark(line: Line, next_text: str) -> Line:
    question = UNMARKED_QUESTION_PATTERN.match(line.text)
    is_wrapped = "?" in next_text and not UNMARKED_QUESTION_PATTERN.match(next_text.split("?")[0])
    if not question or (is_wrapped and question.end() == len(line.text)):
        return line
    parts = [line.content[: question.end()].append_text("?"), line.content[question.end() :]]
    return replace(line, content=SourceText.from_parts(parts))


def _remove_heading_numbers(lines: Sequence[Line]) -> list[Line]:
    """A bare number is a quantity ("3 Types of Rock"), unless the headings count up."""
    matches = [
        line.heading_level and BARE_HEADING_NUMBER_PATTERN.match(line.text) for line in lines
    ]
    numbers = [int(match[0]) for match in matches if match]
    if sum(second == first + 1 for first, second in pairwise(numbers)) < MIN_COUNTED_STEP_COUNT:
        return list(lines)
    return [
        replace(line, content=line.content[match.end() :]) if match else line
        for line, match in zip(lines, matches, strict=True)
    ]


def _remove_margin(lines: Sequence[Line]) -> list[Line]:
    indents = [line.indent for line in lines]
    # Trimming the notes removes the indent of the first line only.
    is_trimmed = len(lines) > 1 and lines[0].marker and min(indents[1:]) < indents[1]
    margin = min(indents[1:] if is_trimmed else indents, default=0)
    if not margin:
        return list(lines)
    return [replace(line, indent=max(0, line.indent - margin)) for line in lines]
