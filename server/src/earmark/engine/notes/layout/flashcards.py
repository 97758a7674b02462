"""One form for the labels that mark the two sides of a flashcard."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.layout.lines import Line, MarkerStyle
from earmark.engine.notes.layout.plain_titles import is_title_like
from earmark.engine.notes.layout.source_text import SourceText

SEPARATOR = r"(?: ?[:).]| [-–=]|-) "
FRONT_LABEL_PATTERN = regex.compile(
    rf"(?i)^(?:(?P<is_question>q|question)|front|term|word|side [1a]) ?\d*{SEPARATOR}"
)
BACK_LABEL = rf"(?:a|ans|answer|back|definition|def|meaning|side [2b]) ?\d*{SEPARATOR}"
BACK_LABEL_PATTERN = regex.compile(rf"(?i)^{BACK_LABEL}")
INLINE_BACK_LABEL_PATTERN = regex.compile(rf"(?i)(?:(?<=[?.]) | [/|] ){BACK_LABEL}")
PLUGIN_SEPARATOR_PATTERN = regex.compile(
    r"(?:(?P<after_question>(?<=\?))|(?<=[^\s:;])) ?(?::{2,3}|;;) ?(?=[^\s:;])"
)
LONE_LABEL_PATTERN = regex.compile(r"(?i)(?:front|back):?|[qa]:")
OPTION_PATTERN = regex.compile(r"(?i)(?:^| )b[).:] ")
CARD_NUMBER_PATTERN = regex.compile(r"(?i)(?:flash)?card \d+:?")
PROMPT_PATTERN = regex.compile(r"(?i)(?:name|give|state|list|define|describe|explain|wh\w+|how) ")


def join_flashcards(lines: Sequence[Line]) -> list[Line]:
    """Rewrite each card as "term: definition", or as a "Q:" line and an "A:" line."""
    sides = [
        side
        for line in _attach_lone_labels(lines)
        if not CARD_NUMBER_PATTERN.fullmatch(line.text)
        for side in _split_sides(_replace_plugin_separator(line))
    ]
    joined_lines: list[Line] = []
    for index, line in enumerate(sides):
        is_back = index > 0 and FRONT_LABEL_PATTERN.match(sides[index - 1].text)
        if is_back and _is_answer(line, sides[index + 1 : index + 2]):
            joined_lines[-1:] = _build_card(sides[index - 1], line)
        else:
            joined_lines.append(line)
    return joined_lines


def _attach_lone_labels(lines: Sequence[Line]) -> Iterator[Line]:
    """Put a label that has its own line in front of the next line, unless that is a list item."""
    texts = {line.text.lower().rstrip(":") for line in lines}
    has_cards = {"front", "back"} <= texts or any(line.text in {"A:", "a:"} for line in lines)
    label = None
    for line in lines:
        if has_cards and line.is_plain and LONE_LABEL_PATTERN.fullmatch(line.text):
            label = line
            continue
        if label and line.is_plain:
            parts = [label.content.strip_characters(":").append_text(": "), line.content]
            line = replace(label, content=SourceText.from_parts(parts))
        label = None
        yield line


def _replace_plugin_separator(line: Line) -> Line:
    """Spaced repetition plugins write a card as "front::back", "front:::back" or "front;;back"."""
    content = line.content.replace_matches(
        PLUGIN_SEPARATOR_PATTERN, lambda match: " " if match["after_question"] is not None else ": "
    )
    return line if content is line.content else replace(line, content=content)


def _split_sides(line: Line) -> Iterator[Line]:
    is_card = not line.table and FRONT_LABEL_PATTERN.match(line.text)
    labels = list(INLINE_BACK_LABEL_PATTERN.finditer(line.text)) if is_card else []
    if len(labels) != 1 or OPTION_PATTERN.search(line.text, labels[0].end()):
        yield line
        return
    yield replace(line, content=line.content[: labels[0].start()])
    yield Line(line.content[labels[0].start() :].strip_characters(" /|"), indent=line.indent)


def _is_answer(line: Line, next_lines: Sequence[Line]) -> bool:
    """The marker "A)" is an answer unless "B)" follows it."""
    has_options = any(OPTION_PATTERN.match(f"{other.marker} {other.text}") for other in next_lines)
    is_lettered = line.marker_style is MarkerStyle.LETTER and line.marker[0] in "Aa"
    return bool(is_lettered or BACK_LABEL_PATTERN.match(line.text)) and not has_options


def _build_card(front: Line, back: Line) -> list[Line]:
    label = FRONT_LABEL_PATTERN.match(front.text)
    assert label is not None
    prompt = front.content[label.end() :]
    answer = back.content.replace_matches(BACK_LABEL_PATTERN, "")
    is_term = is_title_like(prompt.text) and not PROMPT_PATTERN.match(prompt.text)
    if is_term and not label["is_question"]:
        return [replace(front, content=SourceText.from_parts([prompt.append_text(": "), answer]))]
    return [
        replace(front, content=prompt.prepend_text("Q: ")),
        Line(answer.prepend_text("A: "), indent=front.indent),
    ]
