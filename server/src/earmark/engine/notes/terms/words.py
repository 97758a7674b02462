"""The words of a fact, with their glossary keys and parts of speech."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import regex

from earmark.engine.notes.english.lexicon import FUNCTION_WORDS, count_words, get_word_classes
from earmark.engine.notes.english.phrases import Phrase, analyze_phrase
from earmark.engine.notes.terms.glossary import normalize_term

MAX_TERM_WORD_COUNT = 5

# The tagger was trained on sentences, so each label and sentence is tagged separately.
SEGMENT_PATTERN = regex.compile(r"[:.](?= )|\S.*?(?:(?=: )|\?(?= )|(?<=\w\w)(?=\. \p{Lu})|$)")
# The apostrophe of "Hooke's" or "charter'd", or the letters after it.
ENDING_PATTERN = regex.compile(r"(?<=\w)['’]\p{L}|(?<=\w['’])\p{L}")
ARTICLE_PATTERN = regex.compile(
    r"^(?:(?i:(?:in |at )?(?:the|an?)) (?!and|or)(?:word |term )?|\W+ |\d (?=\p{Lu}\p{Ll}))"
)
VERB_SUFFIXES = ("izes", "ises")
OPENING_MARKS = {".", "?", "“", "/"}


@dataclass(frozen=True, slots=True)
class Word:
    """A word, number or punctuation mark. A possessive ending is part of its word."""

    text: str
    key: str
    tag: str
    start: int
    end: int
    is_content_word: bool
    is_initial: bool  # First in a sentence or a line of verse, where a capital marks no name.

    @property
    def is_noun(self) -> bool:
        if not self.tag.startswith("NN"):
            return False
        word_classes = get_word_classes(self.text)
        return "NOUN" in word_classes if word_classes else not self.text.endswith(VERB_SUFFIXES)

    @property
    def is_verb(self) -> bool:
        return self.tag.startswith("VB")

    @property
    def is_possessive(self) -> bool:
        return self.text.endswith(("'s", "’s"))


def split_words(text: str, body: Phrase | None = None) -> list[Word]:
    """`body` is a part of `text` that is already tagged."""
    words: list[Word] = []
    is_initial = True
    for start, end, tag in _tag_tokens(text, body):
        if words and words[-1].end == start and ENDING_PATTERN.match(text, start):
            stem = words.pop()
            words.append(_build_word(text, stem.start, end, stem.tag, is_initial=stem.is_initial))
            continue
        word = _build_word(text, start, end, tag, is_initial=is_initial)
        words.append(word)
        is_initial = word.text in OPENING_MARKS or (is_initial and not word.text[0].isalpha())
    return words


def locate_term(text: str, words: Sequence[Word], term: str) -> Sequence[Word]:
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


def join_keys(words: Sequence[Word]) -> str:
    return " ".join(word.key for word in words)


def _build_word(text: str, start: int, end: int, tag: str, *, is_initial: bool) -> Word:
    spelling = text[start:end]
    is_word = len(spelling) > 1 and spelling[0].isalpha()
    is_content_word = is_word and (spelling.isupper() or spelling not in FUNCTION_WORDS)
    return Word(spelling, normalize_term(spelling), tag, start, end, is_content_word, is_initial)


def _tag_tokens(text: str, body: Phrase | None) -> Iterator[tuple[int, int, str]]:
    for offset, phrase in _split_phrases(text, body):
        for token in phrase.tokens:
            # The tagger takes the verb of a phrase that has no subject for a noun.
            tag = "VB" if token is phrase.verb else token.tag
            yield offset + token.start, offset + token.end, tag


def _split_phrases(text: str, body: Phrase | None) -> Iterator[tuple[int, Phrase]]:
    # The first letter of `body` may have changed case.
    body_start = text.rfind(body.text[1:]) - 1 if body and body.text[1:] else -1
    if body is None or body_start < 0:
        yield from _analyze_segments(text, 0, len(text))
        return
    yield from _analyze_segments(text, 0, body_start)
    yield body_start, body
    yield from _analyze_segments(text, body_start + len(body.text), len(text))


def _analyze_segments(text: str, start: int, end: int) -> Iterator[tuple[int, Phrase]]:
    for segment in SEGMENT_PATTERN.finditer(text, start, end):
        yield segment.start(), analyze_phrase(segment[0].rstrip())
