"""How likely a statement is to make no sense to a listener who does not have the notes.

Each sign adds its weight to the log-odds. The weights are rounded from a logistic regression on
model-labelled facts, which docs/notes.md describes. A weight of DECISIVE is enough on its own.
"""

import math
from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import replace

from earmark.engine.notes.clarity import exercises, grammar, labels, references
from earmark.engine.notes.clarity.evidence import Evidence
from earmark.engine.notes.english.lexicon import get_content_lemmas
from earmark.engine.notes.statements.defects import check_final_text
from earmark.engine.notes.statements.statement import Defect, Statement
from earmark.engine.notes.types import Span

MAX_READABLE_DOUBT = 0.5
BASE_LOG_ODDS = -2.1
DECISIVE = 3.5

SIGN_WEIGHTS: dict[Callable[[Evidence], bool], float] = {
    grammar.ends_unfinished: DECISIVE,
    grammar.starts_unfinished: DECISIVE,
    grammar.repeats_words: DECISIVE,
    grammar.has_stray_symbol: DECISIVE,
    grammar.has_unpaired_bracket: 1.0,
    grammar.is_quoted_paragraph: 2.2,
    grammar.is_title_line: 1.3,
    grammar.is_unlabelled_fragment: 1.2,
    grammar.has_unlinked_clauses: 0.7,
    grammar.is_bare_heading: 0.5,
    grammar.is_subordinate_clause: 0.6,
    grammar.is_very_short: 0.4,
    grammar.is_full_definition: -0.6,
    grammar.is_later_step: -1.2,
    references.has_loose_question: 2.8,
    references.has_contrastive_subject: 1.5,
    references.has_unattributed_slur: DECISIVE,
    references.points_elsewhere: DECISIVE,
    references.has_loose_demonstrative: 1.0,
    references.has_uncertain_antecedent: 0.9,
    references.continues_story: 0.5,
    references.has_undefined_variable: 0.5,
    references.has_definite_subject: 0.8,
    references.has_topic_subject: -0.6,
    labels.has_symbol_label: DECISIVE,
    labels.has_numbered_label: 1.5,
    labels.has_many_colons: 1.6,
    labels.has_distant_label: 0.7,
    labels.has_no_layout: 0.6,
    labels.drops_topic: 0.7,
    labels.has_vague_label: 0.5,
    labels.has_subjectless_label: 0.5,
    labels.is_fragment_under_heading: 0.2,
    exercises.is_under_exercise: DECISIVE,
    exercises.has_calculation: DECISIVE,
    exercises.is_word_problem: DECISIVE,
    exercises.states_objective: DECISIVE,
    exercises.announces_list: DECISIVE,
    exercises.has_code: DECISIVE,
    exercises.sets_task: DECISIVE,
    exercises.has_chatter: 2.9,
    exercises.has_casual_word: 1.5,
    exercises.has_no_word: 1.7,
    exercises.is_unnamed_algebra: 2.0,
    exercises.is_later_equation: 0.9,
    exercises.is_conversational: 0.8,
}


def assess_statements(statements: Sequence[Statement], topic: str | None) -> list[Statement]:
    """Set the `doubt` of each readable statement, and mark the too doubtful ones as unreadable."""
    topic_lemmas = frozenset(get_content_lemmas(topic or ""))
    section_counts: Counter[tuple[Span, ...]] = Counter()
    assessed = []
    for statement in statements:
        section = statement.context.heading_spans
        evidence = Evidence(statement, section_counts[section], topic_lemmas)
        section_counts[section] += 1
        assessed += _assess_sentences(evidence)
    return assessed


def _assess_sentences(evidence: Evidence) -> list[Statement]:
    """An unclear sentence does not take with it the earlier one that it was joined to."""
    statement = evidence.statement if evidence.statement.defect else _assess_statement(evidence)
    first = statement.unjoined
    if statement.defect is not Defect.NEEDS_CONTEXT or not first:
        return [statement]
    spans = tuple(span for span in statement.source_spans if span not in first.source_spans)
    last = [replace(statement, source_spans=spans)] if spans else []
    return _assess_sentences(replace(evidence, statement=check_final_text(first))) + last


def _assess_statement(evidence: Evidence) -> Statement:
    log_odds = BASE_LOG_ODDS + sum(
        weight for has_sign, weight in SIGN_WEIGHTS.items() if has_sign(evidence)
    )
    doubt = round(1 / (1 + math.exp(-log_odds)), 3)
    defect = Defect.NEEDS_CONTEXT if doubt > MAX_READABLE_DOUBT else None
    return replace(evidence.statement, doubt=doubt, defect=defect)
