"""Notes to facts that are true when read alone. See docs/notes.md."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.notes.clarity.doubt import assess_statements
from earmark.engine.notes.english.casing import capitalize_initial, capitalize_names, find_names
from earmark.engine.notes.english.comparisons import is_compared_topic
from earmark.engine.notes.english.language import is_other_language
from earmark.engine.notes.key_terms import choose_key_terms, release_shared_terms
from earmark.engine.notes.layout.lines import Line, split_lines
from earmark.engine.notes.layout.markup import LINK_OR_IMAGE_PATTERN
from earmark.engine.notes.layout.outline import build_outline
from earmark.engine.notes.ranking import EmphasisIndex, count_lemmas, rate_importance
from earmark.engine.notes.sensitivity import is_repeatable_statement, is_sensitive_text
from earmark.engine.notes.statements.context import Context, enter_heading
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.outline_reader import read_outline
from earmark.engine.notes.statements.sentence_reader import clean_sentence
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.statements.verbatim import read_verbatim
from earmark.engine.notes.terms.types import KeyTerm
from earmark.engine.notes.types import Fact, ParsedNotes, UnusableNotesError, UnusableNotesReason

MIN_TOPIC_COVERAGE = 0.8
MAX_CAPTION_LENGTH = 40


def parse_notes(notes: str) -> ParsedNotes:
    """Raise UnusableNotesError when `notes` contain nothing to sing."""
    lines = split_lines(notes)
    text = "\n".join(line.text for line in lines)
    if is_other_language(text):
        raise UnusableNotesError(UnusableNotesReason.NOT_ENGLISH)
    blocks = build_outline(lines)
    statements = read_outline(blocks)
    topic = _find_topic(statements) or (_find_title(blocks[0].line) if blocks else None)
    statements = assess_statements(statements, topic)
    if all(statement.defect for statement in statements):
        if len(text) < MAX_CAPTION_LENGTH and LINK_OR_IMAGE_PATTERN.search(notes):
            raise UnusableNotesError(UnusableNotesReason.ONLY_LINKS_OR_IMAGES)
        has_doubtful_passage = any(statement.defect is Defect.DOUBTFUL for statement in statements)
        statements = [] if has_doubtful_passage else read_verbatim(lines)
    names = find_names(text)
    readable = [
        replace(statement, text=capitalize_names(statement.text, names))
        for statement in statements
        if not statement.defect
    ]
    if not readable:
        raise UnusableNotesError(UnusableNotesReason.NO_FACTS)
    is_sensitive = is_sensitive_text(text)
    return ParsedNotes(
        facts=_build_facts(
            release_shared_terms(_merge_duplicates(readable)),
            notes,
            topic,
            is_sensitive=is_sensitive,
        ),
        unreadable_passages=tuple(
            statement.passage
            for statement in statements
            if statement.defect not in {None, Defect.ASIDE}
        ),
        is_sensitive=is_sensitive,
        topic=topic,
    )


def _find_topic(statements: Sequence[Statement]) -> str | None:
    """Return the outermost topic heading that covers nearly all readable `statements`."""
    readable = [statement for statement in statements if not statement.defect]
    counts = Counter(
        label.text
        for statement in readable
        for label in statement.context.labels
        if label.role is Role.TOPIC
    )
    minimum_count = MIN_TOPIC_COVERAGE * len(readable)
    topics = [text for text, count in counts.items() if count >= minimum_count]
    return capitalize_initial(topics[0]) if topics else None


def _find_title(first_line: Line) -> str | None:
    if not first_line.is_guessed_heading or is_compared_topic(first_line.text):
        return None
    labels = enter_heading(Context(), clean_sentence(first_line.text), is_contrasted=False).labels
    return capitalize_initial(labels[0].text) if labels else None


def _merge_duplicates(statements: Sequence[Statement]) -> list[Statement]:
    merged: dict[str, Statement] = {}
    for statement in statements:
        first = merged.setdefault(statement.text, statement)
        if first is not statement:
            spans = first.source_spans + statement.source_spans
            merged[statement.text] = replace(first, source_spans=spans)
    return list(merged.values())


def _build_facts(
    statements: Sequence[Statement], notes: str, topic: str | None, *, is_sensitive: bool
) -> tuple[Fact, ...]:
    emphasis_index = EmphasisIndex(notes)
    lemma_counts = count_lemmas(statements)
    emphasized_term_lists = [emphasis_index.get_terms(item.source_spans) for item in statements]
    key_terms = choose_key_terms(statements, emphasized_term_lists, topic)

    def build_fact(
        statement: Statement, emphasized_terms: Sequence[str], key_term: KeyTerm | None
    ) -> Fact:
        has_subject_term = bool(key_term and key_term.is_subject_term)
        return Fact(
            text=statement.text,
            kind=statement.kind,
            passage=statement.passage,
            key_term_span=key_term.span if key_term else None,
            importance=rate_importance(
                statement,
                lemma_counts,
                is_emphasized=bool(emphasized_terms),
                has_subject_term=has_subject_term,
            ),
            is_repeatable=is_repeatable_statement(statement, is_sensitive=is_sensitive),
            sequence_index=statement.sequence_index,
            has_subject_term=has_subject_term,
            doubt=statement.doubt,
        )

    return tuple(map(build_fact, statements, emphasized_term_lists, key_terms))
