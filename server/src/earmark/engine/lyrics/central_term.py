"""Finds what notes are about when neither the title nor a heading says."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import NamedTuple

import regex

from earmark.engine.lyrics.echoes import MAX_TERM_SYLLABLE_COUNT
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    detach_phrase,
    has_word_in,
    is_noun,
    is_noun_phrase,
    split_label,
)
from earmark.engine.lyrics.tokens import Phrase, count_syllables
from earmark.engine.notes.english.lexicon import get_zipf_frequency

TERM_WORD_PATTERN = regex.compile(r"[\p{Latin}-]{2,}|a")
MAX_TERM_WORD_COUNT = 4
COMMON_WORD_ZIPF_FREQUENCY = 7.0
RARE_WORD_ZIPF_FREQUENCY = 3.5
CONTEXT_LABEL_WEIGHT = 0.4
MODIFIER_WEIGHT = 0.5  # For a mention that is only part of a longer term.
SUBJECT_WEIGHT = 1.5
FIRST_SUBJECT_WEIGHT = 3.5
COMPOUND_TERM_WEIGHT = 1.25


class _Mention(NamedTuple):
    term: Phrase
    weight: float
    is_repeatable: bool


def find_central_term(statements: Sequence[Statement]) -> Phrase:
    """Return the rare, often mentioned and early term, or an empty phrase when there is none."""
    groups: defaultdict[tuple[str, ...], list[_Mention]] = defaultdict(list)
    for statement in statements:
        for mention in _list_mentions(statement, is_first=statement is statements[0]):
            groups[tuple(token.stem for token in mention.term)].append(mention)
    candidates = [group for group in groups.values() if any(item.is_repeatable for item in group)]
    if not candidates:
        return ()
    terms = [mention.term for mention in max(candidates, key=_score_mentions)]
    return detach_phrase(max(terms, key=lambda term: term[-1].tag == "NNS"))


def _list_mentions(statement: Statement, is_first: bool) -> Iterator[_Mention]:
    phrase = statement.phrase
    label, _ = split_label(phrase)
    for start, end in _list_term_spans(phrase):
        weight = 1.0
        if end <= len(label) and not phrase[start].is_key_term:
            weight = CONTEXT_LABEL_WEIGHT
        elif start == 0 or (start == 1 and phrase[0].tag == "DT"):
            weight = FIRST_SUBJECT_WEIGHT if is_first else SUBJECT_WEIGHT
        if end < len(phrase) and not phrase[end - 1].suffix and is_noun(phrase[end]):
            weight *= MODIFIER_WEIGHT
        yield _Mention(phrase[start:end], weight, statement.fact.is_repeatable)


def _list_term_spans(phrase: Phrase) -> Iterator[tuple[int, int]]:
    for start in range(len(phrase)):
        for end in range(start + 1, min(start + MAX_TERM_WORD_COUNT, len(phrase)) + 1):
            term = phrase[start:end]
            is_link = any(token.key == "of" for token in term[1:][-2:])  # "area of a circle".
            is_term_word = is_link or term[-1].tag.startswith(("NN", "JJ"))
            if not is_term_word or not TERM_WORD_PATTERN.fullmatch(term[-1].core):
                break
            if _can_be_topic(term):
                yield start, end


def _can_be_topic(term: Phrase) -> bool:
    return (
        is_noun_phrase(term)
        and len(term[-1].core) > 2
        and not term[-1].is_in("vague_nouns")
        and not (len(term) == 1 and term[0].is_in("weak_topic_nouns"))
        and count_syllables(term) <= MAX_TERM_SYLLABLE_COUNT
        and not has_word_in(term, "unchanted_terms")
        and not has_word_in(term, "quantifiers")
    )


def _score_mentions(mentions: Sequence[_Mention]) -> float:
    term = mentions[0].term
    frequency = max(RARE_WORD_ZIPF_FREQUENCY, min(get_zipf_frequency(token.key) for token in term))
    weight = sum(mention.weight for mention in mentions)
    return (
        weight * (COMMON_WORD_ZIPF_FREQUENCY - frequency) * COMPOUND_TERM_WEIGHT ** (len(term) > 1)
    )
