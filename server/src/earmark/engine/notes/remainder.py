"""The part of the notes that a song left out, as notes for another song."""

from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass

from earmark.engine.notes.layout.lines import MarkerStyle, Table, split_lines
from earmark.engine.notes.layout.outline import Block, build_outline
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK, SourceText
from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.statements.defects import ELISION_MARK
from earmark.engine.notes.types import Passage, Span, UnusableNotesError

INDENT = "  "


@dataclass(frozen=True)
class Omission:
    offsets: frozenset[int]
    fact_text: str | None  # None for an unreadable passage.
    source_text: str


def build_remaining_notes(notes: str, omitted_passages: Sequence[Passage]) -> str:
    """Return the omitted passages under their headings, in a form that parses to the same facts.

    The student's wording is kept wherever it still gives the same fact. A passage that relied on
    a sung one, as a pronoun does, is written as its stand-alone fact instead.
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
    draft = RemainderWriter(omissions, sung_offsets, rewritten=set()).write_outline(blocks)
    kept_texts = {None, *_read_fact_texts(draft).values()}
    changed = {omission for omission in omissions if omission.fact_text not in kept_texts}
    return RemainderWriter(omissions, sung_offsets, rewritten=changed).write_outline(blocks)


def _read_fact_texts(notes: str) -> dict[tuple[Span, ...], str]:
    with suppress(UnusableNotesError):
        return {fact.passage.source_spans: fact.text for fact in parse_notes(notes).facts}
    return {}


def _expand_spans(spans: Sequence[Span]) -> set[int]:
    return {offset for start, end in spans for offset in range(start, end)}


class RemainderWriter:
    def __init__(
        self, omissions: Sequence[Omission], sung_offsets: set[int], rewritten: set[Omission]
    ) -> None:
        self._omissions = {
            offset: omission for omission in omissions for offset in omission.offsets
        }
        self._sung_offsets = sung_offsets
        self._rewritten = rewritten
        self._written: set[Omission] = set()

    def write_outline(self, blocks: Sequence[Block]) -> str:
        return "\n".join(line for block in blocks for line in self._write_block(block)).strip()

    def _write_block(self, block: Block) -> list[str]:
        line = block.line
        if line.table:
            return self._write_table(line.table)
        children = [text for child in block.children for text in self._write_block(child)]
        omissions = self._find_omissions(line.content)
        is_sung = not self._sung_offsets.isdisjoint(_expand_spans(line.content.spans))
        is_changed = any(
            omission in self._rewritten or not omission.fact_text for omission in omissions
        )
        if is_sung or is_changed or line.is_verse:
            return [*self._rewrite_omissions(omissions), *children]
        if not (omissions or children):
            return []
        is_kept = line.marker_style is MarkerStyle.NUMBER or line.marker == "+"
        text = f"{line.marker if is_kept else '-'} {line.text.replace(UNREADABLE_MARK, '')}"
        return [text, *(INDENT + child if child else "" for child in children)]

    def _write_table(self, table: Table) -> list[str]:
        """A sung cell is left empty, and a row with nothing left is dropped."""
        rows, rewritten_lines = [], []
        for row in table.rows:
            cells, has_omission = [], False
            for cell in row:
                omissions = self._find_omissions(cell)
                is_intact = self._sung_offsets.isdisjoint(_expand_spans(cell.spans)) and all(
                    omission.fact_text and omission not in self._rewritten for omission in omissions
                )
                cells.append(cell.text if is_intact else "")
                has_omission |= is_intact and bool(omissions)
                rewritten_lines += [] if is_intact else self._rewrite_omissions(omissions)
            rows += [cells] if has_omission else []
        if rows and table.header:
            rows[:0] = [[cell.text for cell in table.header], ["---"] * len(table.header)]
        return [
            *(f"| {' | '.join(cells)} |" for cells in rows),
            *[""] * bool(rows),
            *rewritten_lines,
        ]

    def _find_omissions(self, content: SourceText) -> list[Omission]:
        omissions = (self._omissions.get(start) for start, _ in content.character_spans)
        return [omission for omission in dict.fromkeys(omissions) if omission]

    def _rewrite_omissions(self, omissions: Sequence[Omission]) -> Iterator[str]:
        """The elision mark stops an unreadable passage from attaching to a new neighbour."""
        for omission in omissions:
            if omission not in self._written:
                self._written.add(omission)
                yield f"- {omission.fact_text or f'{ELISION_MARK} {omission.source_text}'}"
