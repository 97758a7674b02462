"""Markdown block quotes, and the callouts that Obsidian writes as block quotes."""

import regex

from earmark.engine.notes.layout.source_text import SourceText

QUOTE_BLOCK_PATTERN = regex.compile(r"(?m)(?:^[ \t]*+>[^\n]*+\n?)++")
QUOTE_MARK_PATTERN = regex.compile(r"(?m)(?<=^[ \t]{0,16})(?:> ?)++")
# In ">7 is alkaline" the mark is an operator, unless another line of its block is a quotation.
COMPARISON_PATTERN = regex.compile(r"(?:[ \t]*>[ \t]*(?:=|\d++(?![.)] ))[^\n]*\n?)+")
CALLOUT_PATTERN = regex.compile(r"\[!(?P<type>[\w -]{1,30})(?:\|[\w -]*)?\][+-]?[ \t]*")
# These types say what an untitled callout contains.
CALLOUT_TITLES = {"example": "Example", "todo": "To do"}
LINE_END_PATTERN = regex.compile(r"\n(?=[^\n])")
CALLOUT_INDENT = "    "


def remove_quote_marks(source: SourceText) -> SourceText:
    """Indent the body of a callout under its title, so that the title covers nothing else."""
    parts, start = [], 0
    for block in QUOTE_BLOCK_PATTERN.finditer(source.text):
        if not COMPARISON_PATTERN.fullmatch(block[0]):
            content = source[block.start() : block.end()].replace_matches(QUOTE_MARK_PATTERN, "")
            parts += [source[start : block.start()], _unwrap_callout(content)]
            start = block.end()
    return SourceText.from_parts([*parts, source[start:]]) if parts else source


def _unwrap_callout(block: SourceText) -> SourceText:
    callout = CALLOUT_PATTERN.match(block.text.lstrip(" \t"))
    if not callout:
        return block
    has_title = bool(callout.string[callout.end() :].partition("\n")[0].strip())
    default_title = "" if has_title else CALLOUT_TITLES.get(callout["type"].lower(), "")
    block = block.replace_matches(CALLOUT_PATTERN, default_title)
    if not (has_title or default_title):
        return block
    return block.replace_matches(LINE_END_PATTERN, f"\n{CALLOUT_INDENT}")
