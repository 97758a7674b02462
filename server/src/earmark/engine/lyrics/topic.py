"""Finds the short phrase that the hook is built on."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace

import regex

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.strong_language import remove_strong_language
from earmark.engine.lyrics.syntax import (
    detach_phrase,
    has_word_in,
    is_noun_phrase,
    is_verb,
    split_label,
)
from earmark.engine.lyrics.tokens import Phrase, Token, count_syllables, tag_tokens
from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.english.lexicon import get_zipf_frequency
from earmark.engine.speech.pronunciation import look_up_word
from earmark.engine.speech.transcription import transcribe_text

MAX_TOPIC_SYLLABLE_COUNT = 13
SEGMENT_SEPARATOR_PATTERN = regex.compile(r"\s[-–—/]+\s|:\s|[^\p{Latin}\p{N}\s'’&,.:/–-]+")
TERM_WORD_PATTERN = regex.compile(r"[\p{Latin}-]{2,}")
NUMBERING_PATTERN = re.compile(r"[a-z]?\d{1,2}(\.\d+)*[a-z]?")
MAX_TERM_WORD_COUNT = 3
MAX_TERM_SYLLABLE_COUNT = 8
COMMON_WORD_ZIPF_FREQUENCY = 7.0
RARE_WORD_ZIPF_FREQUENCY = 3.5
LABEL_MENTION_WEIGHT = 0.4
OPENING_MENTION_WEIGHT = 3.0
COMPOUND_TERM_WEIGHT = 1.4
CONNECTIVES = frozenset({"and", "&", "of", "on", "for", "about", "in", "to", "-"})


def find_topic(titles: Sequence[str], statements: Sequence[Statement]) -> Phrase:
    """Use the first of `titles` that names a topic, or else the term that the facts share most."""
    word_counts = Counter(
        stem for statement in statements for stem in collect_stems(statement.phrase)
    )
    has_reported_claim = not all(statement.fact.is_repeatable for statement in statements)
    for title in titles:
        segments = [
            segment
            for segment in _split_title(title)
            if _is_singable(segment, word_counts)
            and not (has_reported_claim and _may_be_claim(segment, statements))
        ]
        if segments:
            return max(segments, key=lambda segment: _score_relevance(segment, word_counts))
    term = _find_most_shared_term(statements)
    # Blanking the hook as a key term would silence most of the chorus.
    return tuple(replace(token, is_key_term=False) for token in term)


def collect_stems(phrase: Phrase) -> set[str]:
    return {_get_stem(token) for token in phrase if token.tag.startswith(("NN", "JJ", "POS"))}


def _get_stem(token: Token) -> str:
    return token.key.removesuffix("'s").removesuffix("s")


def _find_most_shared_term(statements: Sequence[Statement]) -> Phrase:
    terms: dict[tuple[str, ...], Phrase] = {}
    scores: defaultdict[tuple[str, ...], float] = defaultdict(float)
    for statement in statements:
        label, body = split_label(statement.phrase)
        for phrase, weight in ((body, 1.0), (label, LABEL_MENTION_WEIGHT)):
            for term in _list_terms(phrase):
                stems = tuple(map(_get_stem, term))
                is_opening = statement is statements[0]
                scores[stems] += _score_specificity(term) * (
                    OPENING_MENTION_WEIGHT if is_opening else weight
                )
                if statement.fact.is_repeatable:
                    terms.setdefault(stems, term)
    return detach_phrase(terms[max(terms, key=scores.__getitem__)]) if terms else ()


def _list_terms(phrase: Phrase) -> Iterator[Phrase]:
    for start in range(len(phrase)):
        for end in range(start + 1, min(start + MAX_TERM_WORD_COUNT, len(phrase)) + 1):
            term = phrase[start:end]
            last = term[-1]
            if not last.tag.startswith(("NN", "JJ")) or not TERM_WORD_PATTERN.fullmatch(last.core):
                break
            is_specific = len(last.core) > 2 and not last.is_in("vague_nouns")
            is_singable = count_syllables(term) <= MAX_TERM_SYLLABLE_COUNT and not (
                has_word_in(term, "unchanted_terms") or has_word_in(term, "quantifiers")
            )
            if is_specific and is_singable and is_noun_phrase(term):
                yield term


def _score_specificity(term: Phrase) -> float:
    frequency = max(RARE_WORD_ZIPF_FREQUENCY, min(get_zipf_frequency(token.key) for token in term))
    weight = COMPOUND_TERM_WEIGHT if len(term) > 1 else 1.0
    return weight * (COMMON_WORD_ZIPF_FREQUENCY - frequency)


def _split_title(title: str) -> list[Phrase]:
    clean_title = remove_strong_language(title.replace("_", " ")) or ""
    texts = map(_strip_generic_words, SEGMENT_SEPARATOR_PATTERN.split(clean_title))
    return [detach_phrase(tag_tokens(transcribe_text(text))) for text in texts]


def _strip_generic_words(segment: str) -> str:
    """Reduce "GCSE Biology paper 1 osmosis notes" to "osmosis"."""
    words = segment.split()
    keys = [word.lower().strip(",.:") for word in words]
    generic_words = WORD_CLASSES["generic_title_words"]
    topic_indexes: list[int] = []
    for index, key in enumerate(keys):
        follows_topic = index - 1 in topic_indexes  # As in "World War 2" and "cell biology".
        is_context = key in WORD_CLASSES["subject_names"] or NUMBERING_PATTERN.fullmatch(key)
        if key not in generic_words | CONNECTIVES and (follows_topic or not is_context):
            topic_indexes.append(index)
    return " ".join(words[topic_indexes[0] : topic_indexes[-1] + 1]) if topic_indexes else ""


def _is_singable(segment: Phrase, word_counts: Counter[str]) -> bool:
    """Reject a segment that is too long, or whose words are in no dictionary and not the notes."""
    has_known_word = any(
        word_counts[_get_stem(token)] or (len(token.core) > 2 and look_up_word(token.core))
        for token in segment
        if token.tag != "DT"
    )
    return has_known_word and count_syllables(segment) <= MAX_TOPIC_SYLLABLE_COUNT


def _may_be_claim(segment: Phrase, statements: Sequence[Statement]) -> bool:
    """Whether a title is a clause, or quotes words that only an unrepeatable fact quotes."""
    quoted_stems = {
        _get_stem(token)
        for statement in statements
        if not statement.fact.is_repeatable
        for token in statement.phrase
        if token.depth or "”" in token.suffix
    }
    return any(map(is_verb, segment)) or collect_stems(segment) <= quoted_stems


def _score_relevance(phrase: Phrase, word_counts: Counter[str]) -> float:
    """Return the number of facts that mention the rarest word of `phrase`, favouring phrases."""
    counts = [word_counts[stem] for stem in collect_stems(phrase)]
    return min(counts, default=0) * (1 + 0.3 * (len(counts) > 1))
