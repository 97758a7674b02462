"""Finds the few things that notes compare, such as "alpha, beta, gamma", for the hook."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    detach_phrase,
    has_word_in,
    is_plain_word,
    is_proper_name,
    is_technical_phrase,
)
from earmark.engine.lyrics.tokens import (
    Phrase,
    count_syllables,
    create_phrase,
    decapitalize_phrase,
    join_phrases,
)
from earmark.engine.notes.types import FactKind

MAX_HEADING_DEPTH = 2
MAX_SUBTOPIC_COUNT = 4
MAX_SUBTOPIC_WORD_COUNT = 2
MAX_LIST_SYLLABLE_COUNT = 12
MIN_COVERAGE_RATIO = 0.7  # The share of facts that are about a listed subtopic.
BRACKETED_PATTERN = re.compile(r"\(.*?\)")
WORD_PATTERN = re.compile(r"\w[\w'’-]*")


def build_subtopic_list(statements: Sequence[Statement], notes: str) -> Phrase:
    """Return the list as one line, or an empty phrase when the notes have no such structure."""
    mention_lists = [
        [_find_heading_mention(statement, depth, notes) for statement in statements]
        for depth in range(MAX_HEADING_DEPTH)
    ]
    for mentions in (*mention_lists, list(map(_find_subject, statements))):
        subtopics = _choose_subtopics(mentions)
        if subtopics and count_syllables(line := _join_list(subtopics)) <= MAX_LIST_SYLLABLE_COUNT:
            return tuple(replace(token, is_key_term=False) for token in line)
    return ()


def _find_heading_mention(statement: Statement, depth: int, notes: str) -> Phrase:
    """Return the words of `statement` that repeat its heading at `depth`, if that is a term."""
    heading_spans = statement.fact.passage.heading_spans
    heading = notes[slice(*heading_spans[depth])] if depth < len(heading_spans) else ""
    words = WORD_PATTERN.findall(BRACKETED_PATTERN.sub("", heading).lower())
    keys = [token.key for token in statement.phrase]
    for index in range(len(keys)):
        mention = statement.phrase[index : index + len(words)]
        if keys[index : index + len(words)] == words and _is_subtopic(mention, statement):
            return detach_phrase(mention)
    return ()


def _find_subject(statement: Statement) -> Phrase:
    subject = statement.subject
    return detach_phrase(subject) if _is_subtopic(subject, statement) else ()


def _is_subtopic(phrase: Phrase, statement: Statement) -> bool:
    """A list of "causes, effects" would be about the layout of the notes and not their subject."""
    excluded_classes = ("vague_nouns", "generic_title_words", "unchanted_terms", "pronouns")
    return (
        0 < len(phrase) <= MAX_SUBTOPIC_WORD_COUNT
        and statement.fact.is_repeatable
        and all(is_plain_word(token) or token.core.isupper() for token in phrase)
        and all(token.tag.startswith(("NN", "JJ", "VB")) for token in phrase)
        and statement.fact.kind is not FactKind.QUESTION_AND_ANSWER
        and not any(has_word_in(phrase, name) for name in excluded_classes)
    )


def _choose_subtopics(mentions: Sequence[Phrase]) -> list[Phrase]:
    """A list that left out one of its kind would teach that there are fewer."""
    counts = Counter(tuple(token.stem for token in mention) for mention in mentions if mention)
    subtopics: dict[tuple[str, ...], Phrase] = {}
    for mention in filter(None, mentions):
        subtopics.setdefault(tuple(token.stem for token in mention), mention)
    is_usable = (
        1 < len(counts) <= MAX_SUBTOPIC_COUNT
        and counts.total() >= MIN_COVERAGE_RATIO * len(mentions)
        and (len(counts) > 2 or min(counts.values()) > 1)
        and any(map(is_technical_phrase, subtopics.values()))
        and not any(a != b and set(a) <= set(b) for a in counts for b in counts)
    )
    return list(subtopics.values()) if is_usable else []


def _join_list(subtopics: Sequence[Phrase]) -> Phrase:
    """A shared last word is sung once: "primary and secondary research"."""
    *leading, last = subtopics
    has_shared_head = all(len(item) > 1 and item[-1].stem == last[-1].stem for item in subtopics)
    if has_shared_head and not is_proper_name(last[-1:]):
        leading = [item[:-1] for item in leading]
    if len(leading) == 1:
        return leading[0] + create_phrase("and") + decapitalize_phrase(last)
    line = leading[0]
    for item in [*leading[1:], last]:
        line = join_phrases(line, ",", item)
    return line
