"""Marks at the start of a line whose meaning depends on the lines around it."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.characters import CROSS, TICK
from earmark.engine.notes.layout.lines import Line, MarkerStyle

TIGHT_DASH_RADIUS = 3
STANCES = WordList("stances")
SIGNED_HEADINGS = WordList("stances", "doubtful_headings", "classifying_aspects")
DASHES = {"-", "–"}
ROUND_BULLETS = {"•", "●", "*"}
THUMB_SIGNS = {"👍": "+", "👎": "-"}
EMOJI_PATTERN = regex.compile(r"\p{Extended_Pictographic}")
TIGHT_DASH_PATTERN = regex.compile(r"-[\w£$]")


def resolve_markers(lines: Sequence[Line]) -> list[Line]:
    lines = list(_nest_second_bullets(_resolve_ticks_and_crosses(lines)))
    return [
        _resolve_dash(lines, index) or _resolve_emoji(lines, index) for index in range(len(lines))
    ]


def _resolve_ticks_and_crosses(lines: Sequence[Line]) -> Iterator[Line]:
    """A cross denies nothing in "✗ Disadvantages", or in the items below such a heading."""
    is_under_stance = False
    for line in lines:
        has_cross = line.text.startswith(f"{CROSS} ")
        content = line.content[2:] if line.text[:2] in {f"{CROSS} ", f"{TICK} "} else line.content
        name = content.text.rstrip(":")
        if len(name.split()) <= 2 and SIGNED_HEADINGS.occurs_in(name) and line.marker in {"", TICK}:
            is_under_stance = name in STANCES
            yield replace(_remove_marker(line), content=content)
        elif has_cross and is_under_stance:
            yield replace(line, content=content, marker="•", marker_style=MarkerStyle.BULLET)
        else:
            is_under_stance = False
            yield line


def _nest_second_bullets(lines: Iterable[Line]) -> Iterator[Line]:
    """A slide pastes its second level as unindented dashes between the bullets of the first."""
    outer: Line | None = None
    for line in lines:
        if (
            outer
            and not line.follows_blank_line
            and line.indent == outer.indent
            and line.marker in DASHES
        ):
            yield replace(line, marker_style=MarkerStyle.SECOND_BULLET)
            continue
        outer = line if line.marker in ROUND_BULLETS else None
        yield line


def _resolve_dash(lines: Sequence[Line], index: int) -> Line | None:
    """Among bullets that touch their text, the dash of "-100m sprint" is no minus sign."""
    line = lines[index]
    if not (line.is_plain and TIGHT_DASH_PATTERN.match(line.text)):
        return None
    neighbors = lines[max(0, index - TIGHT_DASH_RADIUS) : index + TIGHT_DASH_RADIUS + 1]
    if sum(other.marker == "-" and other.is_marker_tight for other in neighbors) < 2:
        return None
    return replace(line, content=line.content[1:], marker="-", marker_style=MarkerStyle.BULLET)


def _resolve_emoji(lines: Sequence[Line], index: int) -> Line:
    """An emoji is a bullet only where a neighbouring line starts with the same one."""
    line = lines[index]
    if line.marker in THUMB_SIGNS:
        return replace(line, marker=THUMB_SIGNS[line.marker])
    neighbor_markers = [other.marker for other in lines[max(0, index - 1) : index + 2]]
    is_emoji = line.marker_style is MarkerStyle.BULLET and EMOJI_PATTERN.match(line.marker)
    return _remove_marker(line) if is_emoji and neighbor_markers.count(line.marker) == 1 else line


def _remove_marker(line: Line) -> Line:
    return replace(line, marker="", marker_style=MarkerStyle.NONE, is_decorated=True)
