"""Displayed words with their readings and parts of speech, and the edits made to them.

Edits keep each word's reading, which was decided in the context of the whole fact.
"""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cache, cached_property
from itertools import accumulate

from earmark.engine.lyrics.lines import build_words
from earmark.engine.lyrics.types import LyricWord
from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.tokens import tag_text
from earmark.engine.notes.types import Span
from earmark.engine.speech.transcription import transcribe_text
from earmark.engine.speech.types import SpokenToken, SpokenWord

OPENING_MARKS = "“‘\"'(["
CLOSING_MARKS = " .,;:!?”’\"')]–—…"
PAUSE_MARKS = " .,;:!?–—"
VERSE_LINE_MARK = " /"  # Separates the lines of quoted poetry.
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

    @property
    def is_name(self) -> bool:
        return self.tag.startswith("NNP")

    @cached_property
    def word(self) -> LyricWord:
        text = self.prefix + self.core + self.suffix
        return LyricWord(text, self.spoken_words, self.is_key_term)

    @cached_property
    def key(self) -> str:
        return self.core.lower().replace("’", "'")

    @property
    def stem(self) -> str:
        return self.key.removesuffix("'s").removesuffix("s")

    @cached_property
    def syllable_count(self) -> int:
        return len(self.word.syllables)

    def is_in(self, word_class: str) -> bool:
        return self.key in WORD_CLASSES[word_class]


Phrase = tuple[Token, ...]


def tag_tokens(spoken_tokens: Sequence[SpokenToken], key_term_spans: Sequence[Span] = ()) -> Phrase:
    words = build_words(spoken_tokens, key_term_spans)
    parts = [_split_punctuation(word.text) for word in words]
    tokens = []
    depth = 0
    for word, (prefix, core, suffix), tag in zip(words, parts, _tag_cores(parts), strict=True):
        depth = max(0, depth + count_open_brackets(word.text))
        tag = "CC" if len(core) == 1 and word.spoken_words[0].text in ("and", "or") else tag
        tokens.append(Token(prefix, core, suffix, word.spoken_words, tag, depth, word.is_key_term))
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
    """A unit or a product of variables keeps its case, which carries meaning."""
    is_read_as_written = phrase[0].key.startswith(phrase[0].spoken_words[0].text.lower())
    is_spelled = len(phrase[0].spoken_words) == len(phrase[0].core) > 1
    return (
        _change_case(phrase, capitalize_initial)
        if is_read_as_written and not is_spelled
        else phrase
    )


def decapitalize_phrase(phrase: Phrase) -> Phrase:
    return _change_case(phrase, lowercase_initial)


def join_phrases(first: Phrase, mark: str, second: Phrase) -> Phrase:
    return set_final_mark(first, mark) + decapitalize_phrase(second)


def _change_case(phrase: Phrase, change_initial: Callable[[str], str]) -> Phrase:
    first = phrase[0]
    if first.prefix:
        return phrase
    initial = change_initial(format_phrase(phrase))[0]
    return (replace(first, core=initial + first.core[1:]), *phrase[1:])


def _split_punctuation(text: str) -> tuple[str, str, str]:
    if text.endswith(" -"):
        text = text.removesuffix("-") + "–"  # A spaced hyphen is a dash.
    start = len(text) - len(text.lstrip(OPENING_MARKS))
    end = max(start, len(text.removesuffix(VERSE_LINE_MARK).rstrip(CLOSING_MARKS)))
    while end < len(text) and count_open_brackets(text[start:end]) > 0:
        end += 1  # The bracket belongs to the word, as in "NaCl(aq)".
    return text[:start], text[start:end], text[end:]


def _tag_cores(parts: Sequence[tuple[str, str, str]]) -> list[str]:
    """A displayed word takes the tag of the first tagged token in it."""
    texts = ["".join(part) for part in parts]
    tagged_tokens = tag_text(" ".join([*texts, "."]).replace("’", "'"))
    tags = {token.start: token.tag for token in tagged_tokens}
    offsets = accumulate((len(text) + 1 for text in texts), initial=0)
    return [
        _correct_tag(core.replace("’", "'"), tags.get(offset + len(prefix), "NN"))
        for offset, (prefix, core, _) in zip(offsets, parts, strict=False)
    ]


def _correct_tag(word: str, tag: str) -> str:
    """The tagger was trained on prose in which clitics are separate words."""
    if word in RELATIONS:
        return RELATION_TAG
    if word in OPERATORS:
        return OPERATOR_TAG
    if word.lower().endswith("n't") or word == "cannot":
        return "MD"
    if re.fullmatch(r"(?i)(it|he|she|that|there|what|who)'s|\w+'(re|ve|ll|m)", word):
        return "EX"  # Like "there", a contracted subject and verb belong to what follows.
    if tag == "JJ" and word in WORD_CLASSES["personal_verbs"]:
        return "VBD"
    if word.endswith("'s"):
        return "POS"
    return "CD" if re.fullmatch(r"[-−+~£$€]?\d[\d.,–-]*%?", word) else tag
