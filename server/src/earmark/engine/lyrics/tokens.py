"""Displayed words with their readings and parts of speech, and the edits made to them.

Edits keep each word's reading, which was decided in the context of the whole fact.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache, cached_property

from earmark.engine.lyrics.types import LyricWord
from earmark.engine.lyrics.word_classes import load_word_class
from earmark.engine.notes.tagger import tag_words
from earmark.engine.notes.types import Span
from earmark.engine.speech.transcription import transcribe_text
from earmark.engine.speech.types import SpokenToken, SpokenWord

OPENING_MARKS = "“‘\"'(["
CLOSING_MARKS = " .,;:!?”’\"')]–—…"
PAUSE_MARKS = " .,;:!?–—"
RELATIONS = frozenset("=≈≠<>≤≥→⇌∝≡⇒")
OPERATORS = frozenset("+−-×÷/*±·")
RELATION_TAG = "RELATION"
OPERATOR_TAG = "OPERATOR"


@dataclass(frozen=True)
class Token:
    prefix: str
    core: str
    suffix: str
    spoken_words: tuple[SpokenWord, ...]
    tag: str  # A Penn Treebank tag, RELATION_TAG or OPERATOR_TAG.
    depth: int  # Brackets and quotations still open after this token.
    is_key_term: bool
    is_name: bool  # Whether a capital letter is kept in the middle of a line.

    @cached_property
    def word(self) -> LyricWord:
        text = self.prefix + self.core + self.suffix
        return LyricWord(text, self.spoken_words, self.is_key_term)

    @cached_property
    def key(self) -> str:
        return self.core.lower().replace("’", "'")

    @cached_property
    def syllable_count(self) -> int:
        return len(self.word.syllables)

    def is_in(self, word_class: str) -> bool:
        return self.key in load_word_class(word_class)


Phrase = tuple[Token, ...]


def tag_tokens(
    spoken_tokens: Sequence[SpokenToken],
    key_term_spans: Sequence[Span] = (),
    common_words: frozenset[str] = frozenset(),
) -> Phrase:
    """`common_words` are the words that the notes write in lower case."""
    parts = [_split_punctuation(token.text) for token in spoken_tokens]
    tokens = []
    depth = 0
    for token, (prefix, core, suffix), tag in zip(
        spoken_tokens, parts, _tag_cores(parts), strict=True
    ):
        depth = max(0, depth + count_open_brackets(token.text))
        is_key_term = any(token.start < end and start < token.end for start, end in key_term_spans)
        is_name = _is_name(core, tag, common_words)
        tokens.append(
            Token(prefix, core, suffix, token.spoken_words, tag, depth, is_key_term, is_name)
        )
    return tuple(tokens)


@cache
def create_phrase(text: str) -> Phrase:
    """Tokenise the writer's own fixed wording. The cache must never hold a user's text."""
    return tag_tokens(transcribe_text(text))


def count_syllables(phrase: Phrase) -> int:
    return sum(token.syllable_count for token in phrase)


def count_open_brackets(text: str) -> int:
    return sum(map(text.count, "([“")) - sum(map(text.count, ")]”"))


def format_phrase(phrase: Phrase) -> str:
    return " ".join(token.word.text for token in phrase)


def set_final_mark(phrase: Phrase, mark: str) -> Phrase:
    last = phrase[-1]
    return (*phrase[:-1], replace(last, suffix=last.suffix.rstrip(PAUSE_MARKS) + mark))


def capitalize_phrase(phrase: Phrase) -> Phrase:
    """Symbols such as "pH", "x" and "mg" keep their case, which carries meaning."""
    first = phrase[0]
    is_read_as_written = first.core == "-".join(word.text for word in first.spoken_words)
    is_word = first.core.islower() and (len(first.core) > 1 or first.tag == "DT")
    if first.prefix or not (is_word and is_read_as_written):
        return phrase
    return (replace(first, core=first.core.capitalize()), *phrase[1:])


def decapitalize_phrase(phrase: Phrase) -> Phrase:
    first = phrase[0]
    if first.prefix or first.is_name:
        return phrase
    return (replace(first, core=first.core.lower()), *phrase[1:])


def join_phrases(first: Phrase, mark: str, second: Phrase) -> Phrase:
    return set_final_mark(first, mark) + decapitalize_phrase(second)


def _split_punctuation(text: str) -> tuple[str, str, str]:
    start = len(text) - len(text.lstrip(OPENING_MARKS))
    end = max(start, len(text.rstrip(CLOSING_MARKS)))
    while end < len(text) and count_open_brackets(text[start:end]) > 0:
        end += 1  # The bracket belongs to the word, as in "NaCl(aq)".
    return text[:start], text[start:end], text[end:]


def _tag_cores(parts: Sequence[tuple[str, str, str]]) -> list[str]:
    words: list[str] = []
    core_indexes = []
    for _, core, suffix in parts:
        core_indexes.append(len(words))
        words += [core.replace("’", "'"), *re.findall(r"[,;:?.]", suffix)]
    tags = tag_words([*words, "."])
    return [_correct_tag(words[index], tags[index]) for index in core_indexes]


def _correct_tag(word: str, tag: str) -> str:
    """The tagger was trained on prose in which clitics are separate words."""
    if word in RELATIONS:
        return RELATION_TAG
    if word in OPERATORS:
        return OPERATOR_TAG
    if word.lower().endswith("n't") or word == "cannot":
        return "MD"
    if re.fullmatch(r"(?i)(it|he|she|that|there|what|who)'s|\w+'(re|ve|ll|m)", word):
        return "PRP"
    if word.endswith("'s"):
        return "POS"
    return "CD" if re.fullmatch(r"[-−+~£$€]?\d[\d.,–-]*%?", word) else tag


def _is_name(core: str, tag: str, common_words: frozenset[str]) -> bool:
    if core.islower() or (core == "A" and tag == "DT"):
        return False
    if not re.fullmatch(r"[A-Z][a-z’'-]+", core):
        return True
    return tag.startswith(("NN", "JJ", "POS", "FW")) and core.lower() not in common_words
