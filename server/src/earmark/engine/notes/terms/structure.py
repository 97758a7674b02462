"""Candidates that the structure of the notes singles out: answers, cells and defined terms."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

import regex

from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas, is_only_verb
from earmark.engine.notes.english.phrases import Shape
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.noun_phrases import MAX_TERM_WORD_COUNT
from earmark.engine.notes.terms.termhood import COMPOUND_TERM_SCORE, Vocabulary
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word
from earmark.engine.notes.types import FactKind

ANSWER_SCORE = 9.0
MARKED_TERM_SCORE = 3.2
MIN_DEFINED_TERM_SCORE = 3.0
DEFINITION_BONUS = 3.0
DESCRIPTION_BONUS = 0.8
MIN_DESCRIBED_TERM_SCORE = 3.6
SHORT_DESCRIPTION_PENALTY = 0.6
MIN_LABEL_TERM_SCORE = 2.0
MAX_LIST_LABEL_SCORE = 4.2
MIN_CONTRASTED_LABEL_SCORE = 2.9
MAX_LABEL_SCORE = 3.6
MIN_DESCRIPTION_LEMMA_COUNT = 3
MAX_PAIRED_WORD_COUNT = 3

ARTICLE_PATTERN = regex.compile(
    r"^(?:(?i:(?:in |at )?(?:the|an?)) (?!and|or)(?:word |term )?|\W+ |\d (?=\p{Lu}\p{Ll}))"
)
TRAILING_BRACKET_PATTERN = regex.compile(r" \([^()]*\)$")
DEFINING_VERB_PATTERN = regex.compile(
    r"(?: \([^()]*\))?:? "
    r"(?:(?:is|are|was|were) (?:an?|the|when|where|how|what|defined)|means?|refers?) "
)
ITEM_LIST_PATTERN = regex.compile(r": (?:(?:[^\s,]+ ){0,2}[^\s,]+, ){2,}(?:[^\s,]+ ){0,3}[^\s,]+")
GLOSS_PATTERN = regex.compile(r": (?:the|an?|when|where) (?:[^\s,]+ ){3}")
TERM_CONNECTIVES = {"of", "the", "per", "(", ")", ".", "’", "'"}


def find_structure_candidates(
    statement: Statement,
    words: Sequence[Word],
    emphasized_terms: Sequence[str],
    vocabulary: Vocabulary,
) -> Iterator[Candidate]:
    text = statement.text
    if answer := _locate_term(text, words, _get_answer(statement)):
        yield Candidate(answer[0].start, answer[-1].end, CandidateKind.ANSWER, ANSWER_SCORE)
    is_defined = statement.kind is FactKind.DEFINITION and bool(statement.tested_term)
    subject = statement.tested_term if is_defined else _get_subject(statement.context)
    body_start = text.lower().rfind(statement.phrase.text.lower())
    leading_words = [word for word in words if word.start <= body_start + len(subject)]
    term = _locate_term(text, leading_words, TRAILING_BRACKET_PATTERN.sub("", subject))
    term = term or _locate_term(text, words, TRAILING_BRACKET_PATTERN.sub("", subject))
    if term and _is_nominal(term, vocabulary):
        yield _rate_subject(statement, term, vocabulary, is_defined=is_defined)
    for emphasized_term in emphasized_terms:
        term = _locate_term(text, words, emphasized_term)
        if term and term[0].start >= body_start and _is_nominal(term, vocabulary):
            score = max(MARKED_TERM_SCORE, _rate_term(term, vocabulary))
            yield Candidate(term[0].start, term[-1].end, CandidateKind.PHRASE, score)


def _get_answer(statement: Statement) -> str:
    """Return the answer to a question or the value of a table cell, or an empty string."""
    if statement.kind is FactKind.QUESTION_AND_ANSWER:
        return "" if statement.phrase.verb else statement.sentence
    if statement.kind is FactKind.DEFINITION or not statement.tested_term:
        return ""
    is_cell = statement.context.role is Role.ASPECT
    return statement.phrase.text if is_cell else ""


def _get_subject(context: Context) -> str:
    """An adjective can head a section too: "Destructive", under "Plate margins"."""
    heading = context.labels[-1].text if context.role is Role.TOPIC else ""
    return context.subject or (heading if count_words(heading) == 1 else "")


def _locate_term(text: str, words: Sequence[Word], term: str) -> Sequence[Word]:
    """Return the words of the last occurrence of `term`, or nothing if it is too long to blank."""
    bare_term = ARTICLE_PATTERN.sub("", term.strip(" .,:;!?“”")).lower()
    if not 0 < count_words(bare_term) <= MAX_TERM_WORD_COUNT:
        return ()
    ends = {word.end for word in words}
    for word in reversed(words):
        end = word.start + len(bare_term)
        if end in ends and text[word.start : end].lower() == bare_term:
            return [other for other in words if word.start <= other.start < end]
    return ()


def _is_nominal(term: Sequence[Word], vocabulary: Vocabulary) -> bool:
    """Reject labels that name nothing: "Other drugs", "Symbols", "Increase the pressure"."""
    if _join_keys(term) in vocabulary.subject_terms:
        return True
    first_key = term[0].key
    is_description = len(term) > 1 and (
        first_key in load_word_list("trend_words")
        or first_key in load_word_list("polar_adjectives")
    )
    return (
        not is_description
        and term[0].is_content_word
        and all(
            word.text[0].isupper() or word.is_content_word or word.key in TERM_CONNECTIVES
            for word in term
        )
        and any(word.is_content_word and not vocabulary.is_generic(word.key) for word in term)
        and not (
            len(term) > 1
            and any(
                is_only_verb(word.text) and not word.text.endswith(("ed", "ing")) for word in term
            )
        )
        and not (len(term) > 2 and any(word.tag in {"VB", "VBZ", "VBD", "MD"} for word in term))
    )


def _rate_term(term: Sequence[Word], vocabulary: Vocabulary) -> float:
    if len(term) > 1 and _join_keys(term) in vocabulary.subject_terms:
        return COMPOUND_TERM_SCORE
    score = max((vocabulary.rate_word(word) for word in term if word.is_content_word), default=0)
    head = next((word for word, next_word in pairwise(term) if next_word.key == "of"), term[-1])
    return score - 1.5 * vocabulary.is_generic(head.key)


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
    if ITEM_LIST_PATTERN.fullmatch(description):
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


def _join_keys(words: Sequence[Word]) -> str:
    return " ".join(word.key for word in words)
