"""What a fact defines or describes, and what the student emphasised, as candidates."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

import regex

from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas, is_only_verb
from earmark.engine.notes.english.phrases import Shape
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.termhood import COMPOUND_TERM_SCORE, Vocabulary
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word, join_keys, locate_term
from earmark.engine.notes.types import FactKind

MARKED_TERM_SCORE = 3.2
MIN_DEFINED_TERM_SCORE = 3.0
DEFINITION_BONUS = 3.0
DESCRIPTION_BONUS = 0.8
MIN_DESCRIBED_TERM_SCORE = 3.6
SHORT_DESCRIPTION_PENALTY = 0.6
GENERIC_HEAD_PENALTY = 1.5
MIN_LABEL_TERM_SCORE = 2.0
MAX_LIST_LABEL_SCORE = 4.2
MIN_CONTRASTED_LABEL_SCORE = 2.9
MAX_LABEL_SCORE = 3.4
MIN_DESCRIPTION_LEMMA_COUNT = 3
MAX_PAIRED_WORD_COUNT = 3

TRAILING_BRACKET_PATTERN = regex.compile(r" \([^()]*\)$")
DEFINING_VERB_PATTERN = regex.compile(
    r"(?: \([^()]*\))?:? "
    r"(?:(?:is|are|was|were) (?:an?|the|when|where|how|what|defined)|means?|refers?) "
)
ITEM_LIST_PATTERN = regex.compile(r": (?:(?:[^\s,]+ ){0,3}[^\s,]+, ){2,}(?:[^\s,]+ ){0,3}[^\s,]+")
GLOSS_PATTERN = regex.compile(r": (?:the|an?|when|where) (?:[^\s,]+ ){3}")
VERB_TAGS = {"VB", "VBZ", "VBD", "MD"}
TERM_CONNECTIVES = {"of", "the", "per", "(", ")", ".", "’", "'"}


def find_subject_candidates(
    statement: Statement, words: Sequence[Word], vocabulary: Vocabulary
) -> Iterator[Candidate]:
    if statement.phrase.shape is Shape.QUOTATION:
        return  # Its subject is the speaker.
    is_defined = statement.kind is FactKind.DEFINITION and bool(statement.tested_term)
    subject = statement.tested_term if is_defined else _get_subject(statement.context)
    subject = TRAILING_BRACKET_PATTERN.sub("", subject)
    # The subject is the label or the start of the passage, and may recur later in it.
    max_start = _find_passage_start(statement) + len(subject)
    leading_words = [word for word in words if word.start <= max_start]
    term = locate_term(statement.text, leading_words, subject)
    term = term or locate_term(statement.text, words, subject)
    if term and _is_nominal(term, vocabulary):
        yield _rate_subject(statement, term, vocabulary, is_defined=is_defined)


def find_emphasis_candidates(
    statement: Statement,
    words: Sequence[Word],
    emphasized_terms: Sequence[str],
    vocabulary: Vocabulary,
) -> Iterator[Candidate]:
    for emphasized_term in emphasized_terms:
        term = locate_term(statement.text, words, emphasized_term)
        if (
            term
            and term[0].start >= _find_passage_start(statement)
            and _is_nominal(term, vocabulary)
        ):
            score = max(MARKED_TERM_SCORE, _rate_term(term, vocabulary))
            yield Candidate(term[0].start, term[-1].end, CandidateKind.PHRASE, score)


def _find_passage_start(statement: Statement) -> int:
    return statement.text.lower().rfind(statement.phrase.text.lower())


def _get_subject(context: Context) -> str:
    """An adjective can head a section too: "Destructive", under "Plate margins"."""
    heading = context.labels[-1].text if context.role is Role.TOPIC else ""
    return context.subject or (heading if count_words(heading) == 1 else "")


def _is_nominal(term: Sequence[Word], vocabulary: Vocabulary) -> bool:
    """Reject labels that name nothing: "Other drugs", "Symbols", "Increase the pressure"."""
    if join_keys(term) in vocabulary.subject_terms:
        return True
    is_contiguous = term[0].is_content_word and all(
        word.is_content_word or word.text[0].isupper() or word.key in TERM_CONNECTIVES
        for word in term
    )
    is_specific = any(word.is_content_word and not vocabulary.is_generic(word.key) for word in term)
    return is_contiguous and is_specific and not (len(term) > 1 and _is_description(term))


def _is_description(term: Sequence[Word]) -> bool:
    """Detect a label that states something: "thick walls", "improve efficiency"."""
    if any(term[0].key in load_word_list(name) for name in ("trend_words", "polar_adjectives")):
        return True
    if any(is_only_verb(word.text) and not word.text.endswith(("ed", "ing")) for word in term):
        return True
    # The tagger takes the first of two nouns for a verb: "cover crops".
    return len(term) > 2 and any(word.tag in VERB_TAGS for word in term)


def _is_section_title(term: Sequence[Word], vocabulary: Vocabulary) -> bool:
    """Detect "Safety considerations" or "Naming molecules", which only organise notes."""
    if len(term) == 1 or join_keys(term) in vocabulary.subject_terms:
        return False
    is_activity = term[0].text.endswith("ing") and term[-1].text.endswith("s")
    head = _find_head(term)
    is_aspect = head.text.endswith("s") or head is term[0]
    return is_activity or (is_aspect and vocabulary.is_generic(head.key))


def _find_head(term: Sequence[Word]) -> Word:
    return next((word for word, next_word in pairwise(term) if next_word.key == "of"), term[-1])


def _rate_term(term: Sequence[Word], vocabulary: Vocabulary) -> float:
    if len(term) > 1 and join_keys(term) in vocabulary.subject_terms:
        return COMPOUND_TERM_SCORE
    score = max((vocabulary.rate_word(word) for word in term if word.is_content_word), default=0)
    return score - GENERIC_HEAD_PENALTY * vocabulary.is_generic(_find_head(term).key)


def _rate_subject(
    statement: Statement, term: Sequence[Word], vocabulary: Vocabulary, *, is_defined: bool
) -> Candidate:
    """The subject is a fair question only if the rest of the fact says enough to identify it."""
    start, end = term[0].start, term[-1].end
    description = statement.text[end:]
    is_identified = len(get_content_lemmas(description)) >= MIN_DESCRIPTION_LEMMA_COUNT
    score = _rate_term(term, vocabulary)
    kind = CandidateKind.DEFINED_TERM
    # A common word before a colon is more often a category than a term: "Jobs: many were lost".
    is_category = len(term) == 1 and score < MIN_LABEL_TERM_SCORE and description.startswith(":")
    if _is_section_title(term, vocabulary):
        kind, score = CandidateKind.LABEL, min(score, MIN_LABEL_TERM_SCORE)
    elif ITEM_LIST_PATTERN.fullmatch(description):
        score = min(score, MAX_LIST_LABEL_SCORE)  # The items identify it, but not each other.
    elif _has_definition(statement, description, is_defined=is_defined):
        score = (score if is_category else max(score, MIN_DEFINED_TERM_SCORE)) + DEFINITION_BONUS
    elif is_defined and is_identified:
        score = (score if is_category else max(score, MIN_DESCRIBED_TERM_SCORE)) + DESCRIPTION_BONUS
    elif is_defined or _is_word_pair(statement):
        score -= SHORT_DESCRIPTION_PENALTY
    else:
        is_contrasted = any(label.is_contrasted for label in statement.context.labels[-1:])
        kind = CandidateKind.LABEL
        if is_contrasted and is_identified and not is_category:
            score = min(max(score, MIN_CONTRASTED_LABEL_SCORE), MAX_LABEL_SCORE)
        else:
            score = min(score, MAX_LABEL_SCORE) - SHORT_DESCRIPTION_PENALTY
    return Candidate(start, end, kind, score)


def _has_definition(statement: Statement, description: str, *, is_defined: bool) -> bool:
    if DEFINING_VERB_PATTERN.match(description):
        return is_defined
    if statement.phrase.shape not in {Shape.NOUN_PHRASE, Shape.ADVERBIAL}:
        return False
    if is_defined:
        return len(get_content_lemmas(description)) >= MIN_DESCRIPTION_LEMMA_COUNT
    return GLOSS_PATTERN.match(description) is not None


def _is_word_pair(statement: Statement) -> bool:
    """Either side of "ubiquitous: everywhere" identifies the other, so the rarer one is tested."""
    has_inline_label = any(label.is_required for label in statement.context.labels[-1:])
    return has_inline_label and count_words(statement.phrase.text) <= MAX_PAIRED_WORD_COUNT
