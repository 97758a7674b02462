"""The walk over the outline that gives each block the context of its ancestors."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.sentences import split_sentences
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.headings import is_section_heading
from earmark.engine.notes.layout.lines import Block
from earmark.engine.notes.layout.plain_titles import is_title_like
from earmark.engine.notes.layout.source_text import ELISION_MARK
from earmark.engine.notes.statements.context import (
    REPORTING_WORDS,
    Context,
    enter_heading,
    release_lead_in,
    release_scopes,
)
from earmark.engine.notes.statements.defects import (
    MAX_LENGTH,
    is_too_long,
    mark_final_defects,
)
from earmark.engine.notes.statements.labels import Label, Role
from earmark.engine.notes.statements.lists import (
    enter_marker,
    find_parallel_texts,
    find_repeated_headings,
    has_sign_markers,
    is_ordered_list,
    merge_short_items,
)
from earmark.engine.notes.statements.options import find_correct_option, has_options
from earmark.engine.notes.statements.phrasing import (
    agrees_with_subject,
    mark_heading_definition,
    phrase_statement,
)
from earmark.engine.notes.statements.questions import (
    is_prompt,
    release_questions,
)
from earmark.engine.notes.statements.sentence_reader import SentenceReader, clean_sentence
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.statements.tables import read_table
from earmark.engine.notes.types import FactKind

MIN_CLAUSE_HEADING_WORD_COUNT = 4
MIN_PROSE_WORD_COUNT = 20
CONDITION_WORDS = WordList("condition_words")
STANCES = WordList("stances")
SKIPPED_HEADINGS = WordList("skipped_headings")
VERSE_BREAK_PATTERN = regex.compile(r"(?<=[.;!?]) (?:/ )?|(?<=^[^/]*/[^/]*,) / ")


def read_outline(blocks: Sequence[Block]) -> list[Statement]:
    """Return a statement for every passage of `blocks`, readable or not, in order."""
    reader = SentenceReader()
    _read_blocks(reader, blocks, Context(repeated_headings=find_repeated_headings(blocks)))
    return mark_final_defects(reader.statements)


def _read_blocks(reader: SentenceReader, blocks: Sequence[Block], context: Context) -> None:
    start = len(reader.statements)
    is_contrasted = sum(bool(block.children) for block in blocks) > 1
    is_signed = has_sign_markers(blocks)
    is_ordered = is_ordered_list(blocks, context)
    parallel_texts = find_parallel_texts(blocks)
    for index, block in enumerate(merge_short_items(blocks, context)):
        step_context = replace(
            context,
            is_parallel=block.line.text in parallel_texts,
            is_listed=bool(block.line.marker and context.labels),
            is_later_step=is_ordered and index > 0,
            is_flat=block.line.is_plain
            and not block.line.indent
            and not block.line.text.endswith("."),
        )
        if (
            index > 0
            and block.line.is_plain
            and not block.line.indent
            and block.line.text.endswith(".")
        ):
            step_context = release_lead_in(step_context)  # Prose has resumed after the list.
        block_context = enter_marker(step_context, block, is_signed=is_signed)
        if block.line.table:
            read_table(reader, block.line.table, block_context)
        elif block.line.is_ambiguous or block.line.text.startswith(ELISION_MARK):
            defect = Defect.NEEDS_CONTEXT if block.line.is_ambiguous else Defect.DOUBTFUL
            reader.leave_out(block.line.text, block.line.content.spans, block_context, defect)
            reader.start_section()
        elif block.line.is_verse:
            _read_verse(reader, block, block_context)
        elif _is_heading(block, block_context):
            _read_section(reader, block, block_context, is_contrasted=is_contrasted)
        else:
            _read_paragraph(reader, block, block_context)
    if is_ordered:
        reader.statements[start:] = [
            replace(statement, kind=FactKind.STEP, sequence_index=start)
            for statement in reader.statements[start:]
        ]


def _is_heading(block: Block, context: Context) -> bool:
    line = block.line
    is_marked = is_section_heading(line)
    if not (is_marked or block.children) or len(line.text) > MAX_LENGTH:
        return False
    text = clean_sentence(line.text)
    if text.endswith("?") or is_prompt(text) or ends_mid_sentence(text):
        return False
    if context.role is Role.QUESTION and not context.labels[-1].text.endswith("?"):
        return text[0:1].islower()  # One part of "Describe:".
    if line.is_guessed_heading:
        return True
    phrase = analyze_phrase(text)
    if is_marked:
        is_statement = phrase.shape in {Shape.CLAUSE, Shape.EQUATION} and not is_title_like(text)
        return not is_statement or count_words(text) < MIN_CLAUSE_HEADING_WORD_COUNT
    has_description = regex.search(r": | [-–—=<>≤≥] ", text)
    is_predicate = (
        not line.text.endswith(":")
        and count_words(text) > 2
        and agrees_with_subject(phrase, context.subject)
    )
    return is_title_like(text) and not has_description and not is_predicate


def _read_section(
    reader: SentenceReader, block: Block, context: Context, *, is_contrasted: bool
) -> None:
    heading = clean_sentence(block.line.text)
    context = release_lead_in(context).add_heading_span(block.line.content.span)
    start = len(reader.statements)
    reader.start_section()
    context = enter_heading(context, heading, is_contrasted=is_contrasted)
    _read_blocks(
        reader,
        block.children,
        replace(context, is_sole_item=is_contrasted and len(block.children) == 1),
    )
    if len(reader.statements) > start:
        reader.statements[start] = mark_heading_definition(reader.statements[start], context)
    reader.start_section()
    if heading in SKIPPED_HEADINGS:
        reader.statements[start:] = [
            replace(statement, defect=Defect.ASIDE) for statement in reader.statements[start:]
        ]


def _read_verse(reader: SentenceReader, block: Block, context: Context) -> None:
    for sentence in block.line.content.split_at(VERSE_BREAK_PATTERN):
        words = sentence.text.strip('.,;:"“” ')
        statement = phrase_statement(analyze_phrase(f"“{words}”"), context)
        reader.statements.append(replace(statement, source_spans=sentence.spans))
    reader.start_section()


def _read_paragraph(reader: SentenceReader, block: Block, context: Context) -> None:
    sentences = split_sentences(block.line.content)
    if not block.line.marker and count_words(block.line.text) >= MIN_PROSE_WORD_COUNT:
        context = release_scopes(context)
    inner_context = reader.read_sentences(sentences, context)
    last_text = clean_sentence(sentences[-1].text)
    is_question = last_text.endswith("?") or is_prompt(last_text)
    defines_term = inner_context.subject not in {"", context.subject}
    if not block.children:
        if is_question:
            reader.leave_out(last_text, sentences[-1].spans, context, Defect.ASIDE)
    elif is_question:
        # The answer to "And a maximum?" is as incomplete as its question.
        is_doubtful = inner_context.is_doubtful or last_text.lower().startswith("and ")
        _read_answers(reader, block.children, replace(inner_context, is_doubtful=is_doubtful))
    elif defines_term and not _introduces_list(block, last_text):
        _read_blocks(reader, block.children, inner_context.add_heading_span(sentences[0].span))
        reader.start_section()
    else:
        _read_details(reader, block, inner_context, last_text)


def _read_answers(reader: SentenceReader, blocks: Sequence[Block], context: Context) -> None:
    if has_options(blocks):
        option = find_correct_option(blocks)
        blocks, context = (
            ([option], context) if option else (blocks, replace(context, is_doubtful=True))
        )
    elif (len(blocks) > 1 or blocks[0].children) and not context.is_reported:
        context = release_questions(context)
    _read_blocks(reader, blocks, context)
    reader.start_section()


def _introduces_list(block: Block, last_text: str) -> bool:
    return ends_mid_sentence(last_text) or block.line.text.endswith(":")


def _read_details(reader: SentenceReader, block: Block, context: Context, last_text: str) -> None:
    """Read the children of a block whose last sentence is the latest statement."""
    parent_index = len(reader.statements) - 1
    parent = reader.statements[parent_index]
    context = context.add_heading_span(block.line.content.span)
    is_lead_in = ends_mid_sentence(last_text)
    introduces_list = _introduces_list(block, last_text)
    if introduces_list:
        reader.start_section()
    _read_blocks(
        reader,
        block.children,
        _enter_parent(context, parent, is_lead_in=is_lead_in, introduces_list=introduces_list),
    )
    if reader.statements[parent_index] is parent:
        _remove_repeated_parent(reader.statements, parent_index, is_lead_in=is_lead_in)
    reader.start_section()


def _enter_parent(
    context: Context, parent: Statement, *, is_lead_in: bool, introduces_list: bool
) -> Context:
    is_reported = REPORTING_WORDS.occurs_in(parent.sentence)
    if parent.defect:
        is_incomplete = parent.defect is not Defect.ASIDE and (is_reported or is_lead_in)
        return replace(context, is_doubtful=context.is_doubtful or is_incomplete)
    if parent.tested_term and parent.subject and not introduces_list and not is_reported:
        label = Label(parent.subject, Role.TOPIC, is_contrasted=True)
        return context.add_label(label, parent.subject)
    is_conditional = introduces_list and (
        CONDITION_WORDS.starts_text(parent.sentence) or STANCES.occurs_in(parent.sentence)
    )
    label = Label(
        parent.sentence,
        Role.LEAD_IN if is_lead_in else Role.STATEMENT,
        is_required=is_lead_in or is_reported or is_conditional,
        is_fragment=parent.text != parent.sentence,
    )
    return context.add_label(label, parent.subject)


def _remove_repeated_parent(statements: list[Statement], index: int, *, is_lead_in: bool) -> None:
    """A child that repeats its parent in full makes the parent's own statement redundant."""
    parent = statements[index]
    for child_index in range(index + 1, len(statements)):
        child = statements[child_index]
        if not child.defect and not is_too_long(child.text) and parent.sentence[1:] in child.text:
            spans = parent.source_spans + child.source_spans
            statements[child_index] = replace(child, source_spans=spans)
            is_lead_in = True
    if is_lead_in:
        del statements[index]
