"""The part of the notes that a song left out, as notes for another song."""

import textwrap
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import chain, takewhile

from earmark.engine.notes.layout.headings import is_section_heading
from earmark.engine.notes.layout.lines import Block, MarkerStyle, Table, split_lines
from earmark.engine.notes.layout.outline import build_outline
from earmark.engine.notes.layout.source_text import ELISION_MARK, SourceText
from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.statements.context import HEADING_SEPARATOR_PATTERN
from earmark.engine.notes.types import Passage, Span, UnusableNotesError


@dataclass(frozen=True)
class Omission:
    offsets: frozenset[int]
    fact_text: str | None  # None for an unreadable passage.
    source_text: str


def build_remaining_notes(notes: str, omitted_passages: Sequence[Passage]) -> str:
    """Return the omitted passages under their headings, in a form that parses to the same facts.

    The student's wording is kept wherever it still gives the same fact. A passage that relied on
    a sung one, as a pronoun does, is written as its stand-alone fact instead, above the first
    heading if the headings would change it.
    """
    if not omitted_passages:
        return ""
    fact_texts = _read_fact_texts(notes)
    omissions = [
        Omission(
            frozenset(_expand_spans(passage.source_spans)),
            fact_texts.get(passage.source_spans),
            " ".join(notes[passage.source_spans[0][0] : passage.source_spans[-1][1]].split()),
        )
        for passage in omitted_passages
    ]
    omitted_spans = {passage.source_spans for passage in omitted_passages}
    sung_offsets = _expand_spans(
        [span for spans in fact_texts.keys() - omitted_spans for span in spans]
    )
    blocks = build_outline(split_lines(notes))
    draft = RemainderWriter(omissions, sung_offsets, written=set()).write_outline(blocks)
    kept_texts = {None, *_read_fact_texts(draft).values()}
    changed = [omission for omission in omissions if omission.fact_text not in kept_texts]
    outline = RemainderWriter(omissions, sung_offsets, written=set(changed)).write_outline(blocks)
    return "\n".join([*(f"- {omission.fact_text}" for omission in changed), "", outline]).strip()


def _read_fact_texts(notes: str) -> dict[tuple[Span, ...], str]:
    with suppress(UnusableNotesError):
        return {fact.passage.source_spans: fact.text for fact in parse_notes(notes).facts}
    return {}


def _expand_spans(spans: Sequence[Span]) -> set[int]:
    return {offset for start, end in spans for offset in range(start, end)}


class RemainderWriter:
    """Writes each omission that is not in `written` once, in its position in the outline."""

    def __init__(
        self, omissions: Sequence[Omission], sung_offsets: set[int], written: set[Omission]
    ) -> None:
        self._omissions = {
            offset: omission for omission in omissions for offset in omission.offsets
        }
        self._sung_offsets = sung_offsets
        self._written = written

    def write_outline(self, blocks: Sequence[Block]) -> str:
        # A Markdown heading would capture any later block that is not itself a heading.
        section_count = len(
            list(takewhile(is_section_heading, (block.line for block in reversed(blocks))))
        )
        first_section_index = len(blocks) - section_count
        lines = self._write_blocks(blocks[:first_section_index])
        for section in blocks[first_section_index:]:
            if self._find_omissions(section.line.content) or not self._is_intact(
                section.line.content
            ):
                lines += self._write_block(section)
            elif children := self._write_blocks(section.children):
                lines += [f"\n# {section.line.text}", *children]
        return "\n".join(lines).strip()

    def _write_blocks(self, blocks: Sequence[Block]) -> list[str]:
        return [text for block in blocks for text in self._write_block(block)]

    def _write_block(self, block: Block) -> list[str]:
        line = block.line
        if line.table:
            return self._write_table(line.table)
        marker = (
            line.marker if line.marker_style is MarkerStyle.NUMBER or line.marker == "+" else "-"
        )
        if line.is_verse or not self._is_intact(line.content):
            return [
                *self._rewrite_omissions(line.content, marker),
                *self._write_blocks(block.children),
            ]
        children = self._write_blocks(block.children)
        if not (children or self._find_omissions(line.content)):
            return []
        # Without its "#", a heading with a subtitle would be read as a term and its definition.
        prefix = (
            "# " if is_section_heading(line) and HEADING_SEPARATOR_PATTERN.search(line.text) else ""
        )
        return [
            f"{marker} {prefix}{line.text}",
            *(textwrap.indent(child, "  ") for child in children),
        ]

    def _write_table(self, table: Table) -> list[str]:
        """A sung cell is left empty, and a row with nothing left is dropped."""
        rows = [
            [cell.text if self._is_intact(cell) else "" for cell in row]
            for row in table.rows
            if any(self._is_intact(cell) and self._find_omissions(cell) for cell in row)
        ]
        header = [cell.text for cell in table.header] or ["Term", "Definition"]
        rows = [header, ["---"] * len(header), *rows] if rows else []
        lines = ["".join(f"| {' | '.join(cells)} |\n" for cells in rows)] if rows else []
        for cell in chain.from_iterable(table.rows):
            if not self._is_intact(cell):
                lines += self._rewrite_omissions(cell, "-")
        return lines

    def _is_intact(self, content: SourceText) -> bool:
        return self._sung_offsets.isdisjoint(_expand_spans(content.spans)) and all(
            omission.fact_text and omission not in self._written
            for omission in self._find_omissions(content)
        )

    def _find_omissions(self, content: SourceText) -> list[Omission]:
        omissions = (self._omissions.get(start) for start, _ in content.character_spans)
        return [omission for omission in dict.fromkeys(omissions) if omission]

    def _rewrite_omissions(self, content: SourceText, marker: str) -> Iterator[str]:
        """The elision mark stops an unreadable passage from attaching to a new neighbour."""
        for omission in self._find_omissions(content):
            if omission not in self._written:
                self._written.add(omission)
                text = omission.fact_text or f"{ELISION_MARK} {omission.source_text}"
                yield f"{marker} {text}"
