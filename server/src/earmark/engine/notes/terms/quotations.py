"""The key words of quotations as candidates."""

from collections.abc import Iterator, Sequence

import regex

from earmark.engine.notes.english.lexicon import count_words, get_word_classes
from earmark.engine.notes.terms.glossary import load_word_list
from earmark.engine.notes.terms.termhood import rate_rarity
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word
from earmark.engine.notes.types import Span

MAX_WHOLE_QUOTATION_WORD_COUNT = 3
QUOTED_PHRASE_SCORE = 5.2
QUOTED_WORD_SCORE = 3.4
IMAGERY_BONUS = 1.8
RARITY_BONUS = 1.2
NOUN_BONUS = 0.4
MODIFIER_PENALTY = 1.5
GENERIC_NOUN_PENALTY = 1.0
NAME_PENALTY = 0.6
SCARE_QUOTE_PENALTY = 1.0  # One quoted word is often only a figure of speech.
TITLE_PATTERN = regex.compile(r"(?:(?:\p{Lu}\S+|of|the|and|in) ){1,5}\p{Lu}\S+")
QUOTATION_PATTERN = regex.compile(r"(?<=“)[^“”]+?(?=[,.!?]*”)")


def find_long_quotations(text: str) -> list[Span]:
    """Return the quotations in which one word is blanked. Their numbers and terms are not facts."""
    return [
        match.span()
        for match in QUOTATION_PATTERN.finditer(text)
        if not _is_blanked_whole(match[0])
    ]


def find_quotation_candidates(text: str, words: Sequence[Word]) -> Iterator[Candidate]:
    for match in QUOTATION_PATTERN.finditer(text):
        quoted_words = [
            word
            for word in words
            if match.start() <= word.start < match.end()
            if word.is_content_word and word.key not in load_word_list("archaic_words")
        ]
        if not _is_blanked_whole(match[0]):
            for word in quoted_words:
                yield Candidate(word.start, word.end, CandidateKind.QUOTED_WORDS, _rate_word(word))
        elif quoted_words:
            word_score = _rate_word(quoted_words[0]) - SCARE_QUOTE_PENALTY
            score = QUOTED_PHRASE_SCORE if " " in match[0] else word_score
            yield Candidate(*match.span(), CandidateKind.QUOTED_WORDS, score)


def _is_blanked_whole(quotation: str) -> bool:
    is_short = count_words(quotation) <= MAX_WHOLE_QUOTATION_WORD_COUNT
    return is_short or TITLE_PATTERN.fullmatch(quotation) is not None


def _rate_word(word: Word) -> float:
    """Analysis dwells on images and strong feelings, and seldom on names or linking verbs."""
    is_image = word.key in load_word_list("imagery")
    is_dictionary_word = bool(get_word_classes(word.text.split("-")[-1]))
    return (
        QUOTED_WORD_SCORE
        + IMAGERY_BONUS * is_image
        + RARITY_BONUS * rate_rarity(word.text)
        + NOUN_BONUS * word.is_noun
        - GENERIC_NOUN_PENALTY * (word.key in load_word_list("generic_nouns"))
        - MODIFIER_PENALTY * (word.tag == "RB" or word.is_possessive)
        - NAME_PENALTY * (not is_dictionary_word and not is_image)
    )
