"""Words with a fixed set of alternatives as candidates: "increases", "negative", "lilac"."""

from collections.abc import Iterator, Sequence

from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.termhood import Vocabulary
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word

COLOUR_SCORE = 4.8
TREND_SCORE = 4.7
PREDICATE_SCORE = 4.1
TRANSITIVE_TREND_SCORE = 3.5
TERM_MODIFIER_SCORE = 3.3
NOUN_CONTEXT_TAGS = {"DT", "JJ", "IN", "CC", "TO"}  # After these, "rise" is a noun or a purpose.
DEGREE_WORDS = {"more", "less"}
RESULT_WORDS = {"turns", "turn", "goes", "is", "are", "to", "becomes", "burns", "a", ":", "→"}


def find_contrast_candidates(words: Sequence[Word], vocabulary: Vocabulary) -> Iterator[Candidate]:
    comparatives = [word for word in words if word.tag == "JJR" or word.text in DEGREE_WORDS]
    if len(comparatives) > 1:
        # In "the heavier the ball, the greater the force", the second follows from the first.
        yield Candidate(
            comparatives[1].start, comparatives[1].end, CandidateKind.CONTRAST, PREDICATE_SCORE
        )
    if not any(word.key in vocabulary.subject_terms for word in words):
        return  # A direction is examinable only as that of a subject term.
    for index, word in enumerate(words[1:], start=1):
        next_word = words[index + 1] if index + 1 < len(words) else None
        if score := _rate_contrast(words[index - 1], word, next_word, vocabulary):
            yield Candidate(word.start, word.end, CandidateKind.CONTRAST, score)


def _rate_contrast(
    previous_word: Word, word: Word, next_word: Word | None, vocabulary: Vocabulary
) -> float:
    if word.key in load_word_list("colours") and previous_word.text in RESULT_WORDS:
        return COLOUR_SCORE
    is_predicate = next_word is None or not (next_word.is_content_word or next_word.tag == "DT")
    if word.key in load_word_list("trend_words") and previous_word.tag not in NOUN_CONTEXT_TAGS:
        is_passive = (
            word.text.endswith("ed") and next_word is not None and next_word.text in {"as", "by"}
        )
        return TREND_SCORE if is_predicate and not is_passive else TRANSITIVE_TREND_SCORE
    if word.key not in load_word_list("polar_adjectives"):
        return 0
    if next_word is None or is_predicate:
        return PREDICATE_SCORE
    return TERM_MODIFIER_SCORE if next_word.key in vocabulary.subject_terms else 0
