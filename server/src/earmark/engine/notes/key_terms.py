"""The term of each fact that a teacher would test. See docs/study.md."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

import regex

from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import DESCRIPTIVE_ADJECTIVES, Shape
from earmark.engine.notes.statements.dependence import is_defining_clause
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.terms.answers import find_answer_candidates
from earmark.engine.notes.terms.contrasts import find_contrast_candidates
from earmark.engine.notes.terms.cues import LIST_PATTERN
from earmark.engine.notes.terms.formulas import find_formula_candidates
from earmark.engine.notes.terms.glossary import find_subject_terms, normalize_term
from earmark.engine.notes.terms.noun_phrases import find_phrase_candidates
from earmark.engine.notes.terms.numbers import find_number_candidates
from earmark.engine.notes.terms.quotations import find_long_quotations, find_quotation_candidates
from earmark.engine.notes.terms.scoring import CandidateScorer, NotesUsage, list_stems
from earmark.engine.notes.terms.subjects import find_emphasis_candidates, find_subject_candidates
from earmark.engine.notes.terms.termhood import MIN_TERM_SCORE, Vocabulary
from earmark.engine.notes.terms.types import Candidate, CandidateKind, KeyTerm
from earmark.engine.notes.terms.words import Word, split_words
from earmark.engine.notes.types import FactKind

MIN_DEFINITION_WORD_COUNT = 4
MAX_OWN_TERM_WORD_COUNT = 3
LABEL_PENALTY = 3.0
LIST_LABEL_PENALTY = 0.5
QUOTATION_PENALTY = 1.5
ACRONYM_PATTERN = regex.compile(r" \((\p{Lu})\p{L}{0,4}(?<!\p{Ll}{2})\)")


def release_shared_terms(statements: Sequence[Statement]) -> list[Statement]:
    """A label of several facts would answer all of their cards, so only a definition tests it."""
    counts = Counter(statement.tested_term for statement in statements)
    return [
        replace(statement, tested_term="")
        if counts[statement.tested_term] > 1
        and statement.tested_term == statement.context.subject
        and not _is_full_definition(statement)
        else statement
        for statement in statements
    ]


def choose_key_terms(
    statements: Sequence[Statement], emphasized_terms: Sequence[Sequence[str]], topic: str | None
) -> list[KeyTerm | None]:
    """Return a key term for each of `statements`. `emphasized_terms` has one entry for each."""
    word_lists = [split_words(statement.text, statement.phrase) for statement in statements]
    vocabulary = _build_vocabulary(statements, word_lists, emphasized_terms)
    usage = NotesUsage(
        fact_count=len(statements),
        fact_counts_by_stem=Counter(stem for words in word_lists for stem in {*list_stems(words)}),
        topic_stems=set(list_stems(split_words(topic or ""))),
    )
    return [
        _choose_key_term(statement, words, terms, vocabulary, usage)
        for statement, words, terms in zip(statements, word_lists, emphasized_terms, strict=True)
    ]


def _choose_key_term(
    statement: Statement,
    words: Sequence[Word],
    emphasized_terms: Sequence[str],
    vocabulary: Vocabulary,
    usage: NotesUsage,
) -> KeyTerm | None:
    visible_words = [word for word in words if word.text[0].isalnum()]
    if not visible_words:
        return None
    # A fact that is all blank would give no card, so one of these two words must stay visible.
    first_word, last_word = visible_words[0], visible_words[-1]
    scorer = CandidateScorer(statement.text, words, emphasized_terms, usage)
    scores = {
        candidate: scorer.score_candidate(candidate)
        for candidate in _find_candidates(statement, words, emphasized_terms, vocabulary)
        if candidate.start >= first_word.end or candidate.end <= last_word.start
    }
    if not scores:
        return KeyTerm((last_word.start, last_word.end), is_subject_term=False)
    best = max(scores, key=scores.__getitem__)
    scorer.record_blank(best)
    span = best.start, _skip_acronym(statement.text, best)
    return KeyTerm(span, is_subject_term=scores[best] >= MIN_TERM_SCORE)


def _is_full_definition(statement: Statement) -> bool:
    phrase = statement.phrase
    is_long = count_words(phrase.text.partition(",")[0]) >= MIN_DEFINITION_WORD_COUNT
    is_verbless = phrase.shape in {Shape.NOUN_PHRASE, Shape.ADVERBIAL}
    is_description = is_verbless and not DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text)
    return is_long and (
        is_description or (is_defining_clause(phrase) and phrase.complement.startswith("the "))
    )


def _build_vocabulary(
    statements: Sequence[Statement],
    word_lists: Sequence[Sequence[Word]],
    emphasized_terms: Sequence[Sequence[str]],
) -> Vocabulary:
    keys = [word.key for words in word_lists for word in words]
    own_terms = [
        *(
            item.tested_term
            for item in statements
            if item.kind is FactKind.DEFINITION and _is_full_definition(item)
        ),
        *(term for terms in emphasized_terms for term in terms),
    ]
    return Vocabulary(
        subject_terms=find_subject_terms([*keys, *map(" ".join, pairwise(keys))]),
        own_terms=frozenset(
            normalize_term(term)
            for term in own_terms
            if count_words(term) <= MAX_OWN_TERM_WORD_COUNT
            and all(word.is_content_word and not word.is_verb for word in split_words(term))
        ),
    )


def _find_candidates(
    statement: Statement,
    words: Sequence[Word],
    emphasized_terms: Sequence[str],
    vocabulary: Vocabulary,
) -> Iterator[Candidate]:
    text = statement.text
    yield from find_answer_candidates(statement, words)
    yield from find_subject_candidates(statement, words, vocabulary)
    yield from find_emphasis_candidates(statement, words, emphasized_terms, vocabulary)
    label_end = max(0, text.lower().rfind(statement.sentence.lower()))
    # The items of a list identify their label, but not each other.
    is_list = LIST_PATTERN.fullmatch(text, label_end) is not None
    label_penalty = LIST_LABEL_PENALTY if is_list else LABEL_PENALTY
    quotations = find_long_quotations(text)
    for candidate in (
        *find_formula_candidates(text, is_equation=statement.phrase.shape is Shape.EQUATION),
        *find_number_candidates(text),
        *find_quotation_candidates(text, words),
        *find_phrase_candidates(words, vocabulary),
        *find_contrast_candidates(words, vocabulary),
    ):
        is_quoted = candidate.kind is not CandidateKind.QUOTED_WORDS and any(
            candidate.overlaps(*span) for span in quotations
        )
        penalty = label_penalty * (candidate.start < label_end) + QUOTATION_PENALTY * is_quoted
        yield replace(candidate, score=candidate.score - penalty) if penalty else candidate


def _skip_acronym(text: str, candidate: Candidate) -> int:
    """Return the end of the blank, which covers the "(CNS)" of "central nervous system (CNS)"."""
    acronym = ACRONYM_PATTERN.match(text, candidate.end)
    if acronym and acronym[1] == text[candidate.start].upper():
        return acronym.end()
    return candidate.end
