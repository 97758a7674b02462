"""Signs that the labels in front of a statement are missing, vague or wrong."""

import regex

from earmark.engine.notes.clarity.evidence import Evidence
from earmark.engine.notes.english.lexicon import (
    get_content_lemmas,
    get_word_classes,
    is_technical_word,
)
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.statements.labels import Role

MAX_NEAR_SECTION_INDEX = 4
SUBJECTLESS_SHAPES = {Shape.PREDICATE, Shape.INSTRUCTION, Shape.ADJECTIVE}
NUMBERED_LABEL_PATTERN = regex.compile(r"(?i)(?:step|option|level|person|part|case|point) \w")
SYMBOL_LABEL_PATTERN = regex.compile(r"(?:\p{L}\)?|Q\d+)(?:$|[,:] )|\S{1,3} =")


def drops_topic(evidence: Evidence) -> bool:
    """Detect a statement that does not name its topic, although the notes have several."""
    labels = evidence.statement.context.labels
    topics = [label for label in labels if label.role is Role.TOPIC and label.is_contrasted]
    return bool(topics) and not get_content_lemmas(topics[-1].text) & evidence.lemmas


def has_vague_label(evidence: Evidence) -> bool:
    """Detect "Advantages: cheap" or "Time: ...", which do not say of what."""
    prefix, labels = evidence.prefix, evidence.sung_labels
    if labels and all(label.role in {Role.ASPECT, Role.MODIFIER} for label in labels):
        return True
    is_common = (
        prefix.isalpha() and bool(get_word_classes(prefix)) and not is_technical_word(prefix)
    )
    return is_common and not get_content_lemmas(prefix) <= evidence.topic_lemmas


def has_subjectless_label(evidence: Evidence) -> bool:
    """Detect "Created a constitution: ...", which does not say who did."""
    labels = evidence.sung_labels
    return bool(labels) and analyze_phrase(labels[0].text).shape in SUBJECTLESS_SHAPES


def has_symbol_label(evidence: Evidence) -> bool:
    """A letter is a useful label only where the statement says what it stands for."""
    is_defined = evidence.phrase.shape is Shape.NOUN_PHRASE and len(evidence.prefix) == 1
    return not is_defined and SYMBOL_LABEL_PATTERN.match(evidence.prefix) is not None


def has_many_colons(evidence: Evidence) -> bool:
    """A colon after a whole sentence is easy to follow, and is not counted."""
    sentence_count = sum(label.role is Role.STATEMENT for label in evidence.sung_labels)
    return evidence.unquoted_text.count(": ") - min(1, sentence_count) > 1


def has_distant_label(evidence: Evidence) -> bool:
    """The further a line is from its heading, the likelier it is that the section has ended."""
    is_inherited = any(not label.is_required for label in evidence.sung_labels)
    return is_inherited and evidence.section_index > MAX_NEAR_SECTION_INDEX


def has_no_layout(evidence: Evidence) -> bool:
    return evidence.statement.context.is_flat


def has_numbered_label(evidence: Evidence) -> bool:
    """Detect "Option 2: ..." or "Step 5: ...", which do not say of what."""
    return NUMBERED_LABEL_PATTERN.fullmatch(evidence.prefix) is not None


def is_fragment_under_heading(evidence: Evidence) -> bool:
    labels = evidence.sung_labels
    is_answer = evidence.statement.tested_term or not labels or labels[-1].is_required
    return evidence.is_fragment and not is_answer
