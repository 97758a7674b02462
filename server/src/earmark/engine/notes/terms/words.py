"""The words of a fact, with their glossary keys and parts of speech."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.lexicon import FUNCTION_WORDS, get_word_classes
from earmark.engine.notes.english.phrases import analyze_phrase
from earmark.engine.notes.terms.glossary import normalize_term

# The tagger was trained on sentences, so labels and sentences are tagged separately.
SEGMENT_PATTERN = regex.compile(r"\S.*?(?:(?=: )|\?(?= )|(?<=\w\w)(?=\. \p{Lu})|$)(?P<end>[:.]?)")

# The apostrophe of "Hooke's" or "charter'd", or the letters after it.
ENDING_PATTERN = regex.compile(r"(?<=\w)['’]\p{L}|(?<=\w['’])\p{L}")


@dataclass(frozen=True)
class Word:
    """A word, number or punctuation mark. A possessive ending is part of its word."""

    text: str
    key: str
    tag: str
    start: int
    end: int
    is_initial: bool  # First in a sentence or quotation, where a capital does not mark a name.

    @property
    def is_content_word(self) -> bool:
        is_acronym = len(self.text) > 1 and self.text.isupper()
        is_function_word = self.text in FUNCTION_WORDS and not is_acronym
        return self.text[0].isalpha() and len(self.text) > 1 and not is_function_word

    @property
    def is_noun(self) -> bool:
        word_classes = get_word_classes(self.text)
        return self.tag.startswith("NN") and (not word_classes or "NOUN" in word_classes)

    @property
    def is_verb(self) -> bool:
        return self.tag.startswith("VB")

    @property
    def is_possessive(self) -> bool:
        return self.text.endswith(("'s", "’s"))


def split_words(text: str) -> list[Word]:
    words: list[Word] = []
    for word in _tag_segments(text):
        if words and words[-1].end == word.start and ENDING_PATTERN.match(text, word.start):
            whole_word = text[words[-1].start : word.end]
            key = normalize_term(whole_word)
            words[-1] = replace(words[-1], text=whole_word, key=key, end=word.end)
        else:
            words.append(word)
    return words


def _tag_segments(text: str) -> Iterator[Word]:
    for segment in SEGMENT_PATTERN.finditer(text):
        offset, end = segment.start(), segment.start("end")
        phrase = analyze_phrase(text[offset:end])
        is_initial = offset == 0 or text[offset - 2] != ":"
        for token in phrase.tokens:
            # The tagger takes the verb of a phrase that has no subject for a noun.
            tag = "VB" if token is phrase.verb else token.tag
            key = normalize_term(token.text)
            yield Word(token.text, key, tag, offset + token.start, offset + token.end, is_initial)
            is_initial = token.text in "“/" or (is_initial and not token.text.isalpha())
        if mark := segment["end"]:
            yield Word(mark, mark, mark, end, end + 1, is_initial=False)
