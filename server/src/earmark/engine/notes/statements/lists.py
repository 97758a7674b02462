"""What a list says through its shape: short items, ordered steps, options, pros and cons."""

import math
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.casing import lowercase_initial
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.lines import Block, MarkerStyle
from earmark.engine.notes.layout.source_text import SourceText
from earmark.engine.notes.statements.context import Context, enter_inline_label
from earmark.engine.notes.statements.dependence import is_telegraphic_statement
from earmark.engine.notes.statements.phrasing import agrees_with_subject

MAX_SHORT_ITEM_WORD_COUNT = 4
MAX_MERGED_WORD_COUNT = 14
ORDERED_HEADINGS = WordList("ordered_headings")
STEP_OPENERS = WordList("sequence_openers", "instruction_verbs")
DEPENDENT_OPENERS = WordList(
    "example_openers", "continuation_openers", "consequence_openers", "true_labels", "false_labels"
)
SIGN_LABELS = {"+": "Advantage", "-": "Disadvantage", "–": "Disadvantage"}


def merge_short_items(blocks: Sequence[Block], context: Context) -> Iterator[Block]:
    """Join each run of short fragments into one comma-separated item."""
    is_signed = has_sign_markers(blocks)
    for (is_short, _), run in groupby(
        _join_conjoined_items(blocks),
        lambda block: (_is_short_item(block, context), is_signed and block.line.marker),
    ):
        if is_short:
            yield from map(_merge_blocks, _split_evenly(list(run)))
        else:
            yield from run


def is_ordered_list(blocks: Sequence[Block], context: Context) -> bool:
    """Numbering alone is not evidence: many students number every list."""
    if len(blocks) < 2:
        return False
    has_ordered_heading = bool(context.labels) and ORDERED_HEADINGS.occurs_in(
        context.labels[-1].text
    )
    is_numbered = blocks[-1].line.marker_style is MarkerStyle.NUMBER
    step_count = sum(STEP_OPENERS.starts_text(block.line.text) for block in blocks)
    return has_ordered_heading + is_numbered + (step_count * 3 >= len(blocks)) >= 2


def find_parallel_texts(blocks: Sequence[Block]) -> set[str]:
    """Find unmarked lines such as "electrons are shared" and, further on, "electrons are lost"."""
    runs = [
        (opening, [block.line for block in run])
        for opening, run in groupby(
            blocks, lambda block: tuple(block.line.text.lower().split()[:2])
        )
    ]
    run_counts = Counter(opening for opening, _ in runs)
    return {
        line.text
        for opening, lines in runs
        for line in lines
        if run_counts[opening] > 1
        and line.is_plain
        and count_words(line.text) <= MAX_SHORT_ITEM_WORD_COUNT
    }


def find_repeated_headings(blocks: Sequence[Block]) -> frozenset[str]:
    """Find subheadings such as "Group 1" under both "Carbonates" and "Nitrates"."""
    counts: Counter[str] = Counter()
    parents = list(blocks)
    while parents:
        headings = [child for child in parents.pop().children if child.children]
        counts.update({heading.line.text.rstrip(":").lower() for heading in headings})
        parents += headings
    return frozenset(name for name, count in counts.items() if count > 1)


def has_sign_markers(blocks: Sequence[Block]) -> bool:
    markers = {block.line.marker for block in blocks}
    return "+" in markers and len(markers & SIGN_LABELS.keys()) > 1


def enter_marker(context: Context, block: Block, *, is_signed: bool) -> Context:
    if is_signed and block.line.marker in SIGN_LABELS:
        return enter_inline_label(context, SIGN_LABELS[block.line.marker])
    return context


def _join_conjoined_items(blocks: Sequence[Block]) -> list[Block]:
    """An item that ends with "or" or "and" is only half of a statement."""
    joined: list[Block] = []
    for block in blocks:
        previous = joined[-1] if joined and block.line.marker else None
        if (
            previous
            and previous.line.marker
            and not previous.children
            and previous.line.text.endswith((" or", " and"))
        ):
            parts = [previous.line.content.append_text(" "), _lowercase_item(block)]
            joined[-1] = Block(
                replace(previous.line, content=SourceText.from_parts(parts)), block.children
            )
        else:
            joined.append(block)
    return joined


def _lowercase_item(block: Block) -> SourceText:
    return replace(block.line.content, text=lowercase_initial(block.line.text))


def _is_short_item(block: Block, context: Context) -> bool:
    line = block.line
    if block.children or line.table or line.heading_level or not (context.labels or line.marker):
        return False
    if (
        count_words(line.text) > MAX_SHORT_ITEM_WORD_COUNT
        or context.is_doubtful
        or line.is_ambiguous
    ):
        return False
    text = expand_shorthand(line.text)
    if not regex.fullmatch(r"(?:[\w '/%£$()]|(?<=\w)[-.,](?=\w))+[.,;]?", text):
        return False
    if text.startswith("(") or is_aside(text) or DEPENDENT_OPENERS.starts_text(text):
        return False
    # In a comma-separated list, a negation would appear to cover the items after it.
    if regex.match(r"(?i)(?:no|not|never|without|\w+n't)\b", text):
        return False
    phrase = analyze_phrase(text)
    if (line.is_plain or not context.labels) and is_telegraphic_statement(phrase):
        return False
    return phrase.shape is not Shape.CLAUSE and not agrees_with_subject(phrase, context.subject)


def _split_evenly(blocks: Sequence[Block]) -> Iterator[Sequence[Block]]:
    word_count = sum(count_words(block.line.text) for block in blocks)
    group_size = math.ceil(len(blocks) / math.ceil(word_count / MAX_MERGED_WORD_COUNT))
    return (blocks[start : start + group_size] for start in range(0, len(blocks), group_size))


def _merge_blocks(blocks: Sequence[Block]) -> Block:
    """Beside a name, an item that is also a common word ("Frost") is probably a name too."""
    has_names = any(block.line.text.istitle() and is_name(block.line.text) for block in blocks)
    content = blocks[0].line.content
    for block in blocks[1:]:
        item = block.line.content if has_names else _lowercase_item(block)
        content = SourceText.from_parts([content.strip_characters(".,;").append_text(", "), item])
    return Block(replace(blocks[0].line, content=content))
