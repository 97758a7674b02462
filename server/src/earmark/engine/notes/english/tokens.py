"""Tagged tokens. The tagger was trained on full sentences, so the dictionary corrects it."""

from dataclasses import dataclass
from functools import lru_cache

import regex

from earmark.engine.notes.english.casing import lowercase_initial
from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    LINE_CACHE_SIZE,
    get_verb_tags,
    get_word_classes,
    is_common_word,
    is_only_verb,
    is_plural_noun,
    is_usually_verb,
)
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.tagger import tag_words

FINITE_VERB_TAGS = frozenset({"VBZ", "VBP", "VBD", "MD"})
NON_FINITE_AUXILIARIES = {"have", "do", "can", "will", "might", "must", "may"}  # Or nouns.
MIN_SENTENCE_WORD_COUNT = 9
NOTE_VERBS = WordList("note_verbs")
AUXILIARIES = WordList("auxiliaries")
PASSIVE_PARTICIPLES = WordList("passive_participles")
TOKEN_PATTERN = regex.compile(
    r"(?i)\p{L}+n't|(?<=\w)'(?:s|re|ve|ll|d|m)\b|[\p{L}\p{N}]+(?:(?:[-/_&]|[.,](?=\d))[\p{L}\p{N}]+)*|\S"
)


@dataclass(frozen=True)
class Token:
    text: str
    tag: str
    start: int
    end: int
    is_enclosed: bool  # Inside brackets or quotation marks.

    @property
    def is_noun(self) -> bool:
        return self.tag.startswith("NN")

    @property
    def is_name(self) -> bool:
        return self.tag.startswith("NNP")

    @property
    def is_finite_verb(self) -> bool:
        return self.tag in FINITE_VERB_TAGS


@lru_cache(maxsize=LINE_CACHE_SIZE)
def tag_text(text: str) -> tuple[Token, ...]:
    matches = list(TOKEN_PATTERN.finditer(lowercase_initial(text)))
    words = [match[0] for match in matches]
    tags = tag_words(['"' if word in "“”" else word for word in words])
    tokens: list[Token] = []
    depth = 0
    for index, match in enumerate(matches):
        tags[index] = _correct_tag(words, tags, index)
        depth += match[0] in "([“"
        start, end = match.span()
        tokens.append(Token(text[start:end], tags[index], start, end, is_enclosed=depth > 0))
        depth = max(0, depth - (match[0] in ")]”"))
    return tuple(tokens)


def _correct_tag(words: list[str], tags: list[str], index: int) -> str:
    word, tag = words[index], tags[index]
    if not any(map(str.isalpha, word)):
        return "CD" if word[0].isnumeric() else "SYM" if tag[0] in "NVJR" else tag
    if word.islower() and word in AUXILIARIES:
        is_infinitive = (
            word in NON_FINITE_AUXILIARIES
            and index > 0
            and tags[index - 1] in {"TO", "MD", "DT", "POS", "JJ"}
        )
        return tag if tag in FINITE_VERB_TAGS or is_infinitive else "MD"
    if word in FUNCTION_WORDS or word.startswith("'"):
        return tag
    if not word.islower():
        is_initial = index == 0 or words[index - 1] in {"“", "."}
        is_name = word.istitle() and not (is_initial and (word == "I" or is_common_word(word)))
        return "NNP" if is_name else tag
    if _is_mistagged_verb(words, tags, index):
        return "VBZ" if word.endswith("s") and "VBZ" in get_verb_tags(word) else "VBP"
    word_classes = get_word_classes(word)
    if tag == "VBZ" and "NOUN" in word_classes and _precedes_plural_verb(words, index):
        return "NNS"
    if is_only_verb(word) and tag[0] in "NJ" and get_verb_tags(word) & {"VB", "VBZ"}:
        return "VBZ" if "VBZ" in get_verb_tags(word) else "VB"
    is_false_verb = tag.startswith("VB") and word_classes and "VERB" not in word_classes
    if is_false_verb or tag.startswith("NNP") or word_classes == {"NOUN"}:
        return "JJ" if "ADJ" in word_classes else "NNS" if is_plural_noun(word) else "NN"
    return _correct_past_tag(words, tags, index)


def _precedes_plural_verb(words: list[str], index: int) -> bool:
    word, next_word = words[index], "".join(words[index + 1 : index + 2])
    if next_word in FUNCTION_WORDS or "VB" not in get_verb_tags(next_word):
        return next_word in AUXILIARIES
    if is_usually_verb(word) or word in NOTE_VERBS:
        return is_only_verb(next_word)
    return index == 0 or is_usually_verb(next_word)


def _is_mistagged_verb(words: list[str], tags: list[str], index: int) -> bool:
    """Detect a present-tense verb that agrees with the noun before it: "water moves from"."""
    word = words[index]
    subject_index = index - 2 if index > 1 and tags[index - 1] == "RB" else index - 1
    if index == 0 or not tags[subject_index].startswith("NN"):
        return False
    if ("VB" if is_plural_noun(words[subject_index]) else "VBZ") not in get_verb_tags(word):
        return False
    if is_only_verb(word):
        return True
    next_word = words[index + 1] if index + 1 < len(words) else ""
    if next_word == "of" or not FINITE_VERB_TAGS.isdisjoint(tags[max(0, index - 8) : index + 8]):
        return False
    # A plural noun seldom modifies another noun, so "plants store glucose" has a verb.
    follows_plural = (
        bool(next_word) and is_plural_noun(words[subject_index]) and tags[subject_index] == "NNS"
    )
    return (
        follows_plural
        or is_usually_verb(word)
        or word in NOTE_VERBS
        or next_word in {"the", "a", "an"}
    )


def _correct_past_tag(words: list[str], tags: list[str], index: int) -> str:
    """Tell a past tense ("Hitler invaded Poland") from a participle ("energy stored in")."""
    verb_tags = get_verb_tags(words[index])
    if index == 0 or "VBD" not in verb_tags or not tags[index - 1].startswith("NN"):
        return tags[index]
    next_tag = tags[index + 1] if index + 1 < len(tags) else ""
    if "VB" not in verb_tags and (verb_tags == {"VBD"} or next_tag in {"DT", "NNP", "PRP$"}):
        return tags[index] if words[index] in {"called", "named"} else "VBD"
    following_words = words[index + 1 : index + 10]
    # A past main clause would not continue in the present: "energy released when a bond is made".
    is_present = following_words[:1] == ["when"] and not {"is", "are"}.isdisjoint(following_words)
    if "VBN" in verb_tags and (is_present or following_words[:1] == ["by"]):
        return "VBN"
    lacks_verb = len(words) >= MIN_SENTENCE_WORD_COUNT and FINITE_VERB_TAGS.isdisjoint(
        tags[: index + 8]
    )
    is_active = words[index].endswith("ed") and words[index] not in PASSIVE_PARTICIPLES
    return (
        "VBD" if lacks_verb and is_active and words[0].lower() not in {"a", "an"} else tags[index]
    )
