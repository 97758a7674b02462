"""Finds the short phrase that the hook is built on."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

import regex

from earmark.engine.lyrics.central_term import find_central_term
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.strong_language import remove_strong_language
from earmark.engine.lyrics.syntax import (
    collect_stems,
    detach_phrase,
    has_word_in,
    is_noun,
    is_verb,
)
from earmark.engine.lyrics.tokens import Phrase, count_syllables, tag_tokens
from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.english.lexicon import is_usually_verb
from earmark.engine.speech.pronunciation import look_up_word
from earmark.engine.speech.transcription import transcribe_text

MAX_TOPIC_SYLLABLE_COUNT = 13
MAX_SUBJECT_TITLE_WORD_COUNT = 3
MIN_CENTRAL_TERM_RATIO = 0.2  # The share of facts that mention the term.
MIN_COVERING_TERM_RATIO = 0.5
SEGMENT_SEPARATOR_PATTERN = regex.compile(
    r"\s[-–—/]+\s|:\s|\sby\s(?=\p{Lu})|[^\p{Latin}\p{N}\s'’&,.:/–-]+"
)
NUMBERING_PATTERN = re.compile(r"(?:[a-z]|aos|gr|yr)?\d{1,2}([.-]\d+)*[a-z]?|i[ivx]i?|vi+")
FILLER_PATTERN = re.compile(
    r"(?i)\b(?:[ao]['’]? level|required practical|knowledge organiser|study guide|in general"
    r"|case stud(?:y|ies)|cheat sheet|(?:theme|section|part|paper|unit) [a-h])\b"
)
CONNECTIVES = frozenset({"and", "&", "of", "on", "for", "about", "in", "to", "at", "-"})


def find_topic(
    titles: Sequence[str], statements: Sequence[Statement], subtopics: Phrase = ()
) -> Phrase:
    """Use the first of `titles` that names a topic, or else the term that the facts share most.

    The list of `subtopics` replaces a term that is one of them, or that few facts share.
    """
    word_counts = Counter(
        stem for statement in statements for stem in collect_stems(statement.phrase)
    )
    has_unrepeatable_fact = not all(statement.fact.is_repeatable for statement in statements)
    for title in titles:
        title_words = set(re.findall("[a-z]+", title.lower()))
        has_reported_claim = has_unrepeatable_fact or title_words & WORD_CLASSES["reporting_words"]
        segments = [
            segment
            for segment in _split_title(_restore_capitals(title, statements))
            if _is_singable(segment, word_counts)
            and not (has_reported_claim and _may_be_claim(segment, statements))
        ]
        if segments:
            return max(segments, key=lambda segment: _score_relevance(segment, word_counts))
    term = find_central_term(statements)
    relevance = _score_relevance(term, word_counts) / max(len(statements), 1)
    is_one_of_them = not collect_stems(term).isdisjoint(token.stem for token in subtopics)
    if subtopics and (is_one_of_them or relevance < MIN_COVERING_TERM_RATIO):
        return subtopics
    if relevance < MIN_CENTRAL_TERM_RATIO:
        term = _find_subject_title(titles) or term
    # Blanking the hook as a key term would silence most of the chorus.
    return tuple(replace(token, is_key_term=False) for token in term)


def _find_subject_title(titles: Sequence[str]) -> Phrase:
    """Return a title such as "Science facts", which suits notes that range over a subject."""
    for title in titles:
        clean_title = FILLER_PATTERN.sub("", remove_strong_language(title) or "")
        text = " ".join(regex.findall(r"[\p{Latin}0-9]+", clean_title))
        phrase = tag_tokens(transcribe_text(text))
        if has_word_in(phrase, "subject_names") and len(phrase) <= MAX_SUBJECT_TITLE_WORD_COUNT:
            return phrase
    return ()


def _restore_capitals(title: str, statements: Sequence[Statement]) -> str:
    """Write "dna" and "macbeth" as the notes always do. An acronym is then sung as letters."""
    cores = {token.core for statement in statements for token in statement.phrase}
    spellings = {
        token.key: token.core
        for statement in statements
        for index, token in enumerate(statement.phrase)
        if len(token.core) > 2 and token.key not in cores and (index or token.core.isupper())
    }
    return re.sub(r"\w+", lambda word: spellings.get(word[0].lower(), word[0]), title)


def _split_title(title: str) -> list[Phrase]:
    clean_title = remove_strong_language(title.replace("_", " ")) or ""
    texts = map(_strip_generic_words, SEGMENT_SEPARATOR_PATTERN.split(clean_title))
    return [_shorten_title(detach_phrase(tag_tokens(transcribe_text(text)))) for text in texts]


def _shorten_title(title: Phrase) -> Phrase:
    """Cut "European exploration in the Americas" before "in", when it is too long to sing."""
    if count_syllables(title) <= MAX_TOPIC_SYLLABLE_COUNT:
        return title
    for index in reversed(range(1, len(title))):
        opening = title[:index]
        is_boundary = title[index].is_in("title_boundaries") or opening[-1].suffix == ","
        is_name = is_noun(opening[-1]) and not opening[-1].is_in("vague_nouns")
        is_whole = is_name and not (
            title[index].tag == "CC" and any(token.key in ("between", "and") for token in opening)
        )
        if is_boundary and is_whole and count_syllables(opening) <= MAX_TOPIC_SYLLABLE_COUNT:
            return detach_phrase(opening)
    return title


def _strip_generic_words(segment: str) -> str:
    """Reduce "GCSE Biology paper 1 osmosis notes" to "osmosis"."""
    words = FILLER_PATTERN.sub("", segment).strip(" '’").split()
    keys = [word.lower().strip(",.:") for word in words]
    generic_words = WORD_CLASSES["generic_title_words"] | CONNECTIVES
    weak_words = WORD_CLASSES["weak_title_words"]
    topic_indexes: list[int] = []
    for index, (key, next_key) in enumerate(pairwise([*keys, ""])):
        follows_topic = index - 1 in topic_indexes  # As in "World War 2" and "cell biology".
        is_context = key in WORD_CLASSES["subject_names"] or NUMBERING_PATTERN.fullmatch(key)
        is_numbered = key in weak_words and NUMBERING_PATTERN.fullmatch(next_key)
        if key not in generic_words and not is_numbered and (follows_topic or not is_context):
            topic_indexes.append(index)
    weak_keys = weak_words | WORD_CLASSES["vague_nouns"]
    if all(keys[i] in weak_keys or NUMBERING_PATTERN.fullmatch(keys[i]) for i in topic_indexes):
        return ""
    return " ".join(words[topic_indexes[0] : topic_indexes[-1] + 1])


def _is_singable(segment: Phrase, word_counts: Counter[str]) -> bool:
    """Reject a segment that is too long, or whose words are in no dictionary and not the notes."""
    has_known_word = any(
        word_counts[token.stem] or (len(token.core) > 2 and look_up_word(token.core))
        for token in segment
        if token.tag != "DT"
    )
    is_predicate = bool(segment) and segment[0].key in ("has", "have", "is", "are")
    return (
        has_known_word and not is_predicate and count_syllables(segment) <= MAX_TOPIC_SYLLABLE_COUNT
    )


def _may_be_claim(segment: Phrase, statements: Sequence[Statement]) -> bool:
    """Whether a title is a clause, or quotes words that only an unrepeatable fact quotes."""
    quoted_stems = {
        token.stem
        for statement in statements
        if not statement.fact.is_repeatable
        for token in statement.phrase
        if token.depth or "”" in token.suffix
    }
    # The tagger takes every word in Title Case for a name, so the dictionary is consulted too.
    has_verb = any(map(is_verb, segment)) or any(
        token.is_in("copulas") or is_usually_verb(token.key) for token in segment[1:-1]
    )
    return has_verb or collect_stems(segment) <= quoted_stems


def _score_relevance(phrase: Phrase, word_counts: Counter[str]) -> float:
    """Return the number of facts that mention the rarest word of `phrase`, favouring phrases."""
    counts = [word_counts[stem] for stem in collect_stems(phrase)]
    return min(counts, default=0) * (1 + 0.3 * (len(counts) > 1))
