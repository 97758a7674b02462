"""The grammatical shape of a sentence or fragment, and its subject."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache
from itertools import dropwhile

import regex

from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    LINE_CACHE_SIZE,
    get_verb_tags,
    get_word_classes,
    is_only_verb,
    is_plural_noun,
    is_usually_verb,
)
from earmark.engine.notes.english.tokens import AUXILIARIES, NOTE_VERBS, Token, tag_text
from earmark.engine.notes.english.word_lists import WordList

MAX_SUBJECT_TOKEN_COUNT = 7
SUBORDINATORS = WordList("subordinators")
PREPOSITIONS = WordList("prepositions")
INSTRUCTION_VERBS = WordList("instruction_verbs")
STATIVE_VERBS = WordList("stative_verbs")
CHANGE_NOUNS = WordList("change_nouns")
CLAUSE_TAKING_VERBS = WordList("clause_taking_verbs")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
LEADING_ADVERBS = WordList("leading_adverbs")
RELATION_PATTERN = regex.compile(r" = |[≈≠≤≥∝≡⇌]| [<>] |\+.{1,80}→|→.{1,80}\+")
OPERATOR_PATTERN = regex.compile(r"[+−×÷/^√²³½π∝⇌]| [x-] ")
QUANTITY_PATTERN = regex.compile(
    r"(?i)(?:(?:about|over|only|nearly) )?(?:[£$€]?\d|(?:no one|none|many|most|some|all|half)\b)"
)
ADJECTIVE_SUFFIX_PATTERN = regex.compile(r"\p{L}{6,}(?:ic|ous)")
PURPOSE_PATTERN = regex.compile(r"[Tt]o [^,]+, (\w+) ")  # "To find the mean, add ..."
QUOTATION_PATTERN = regex.compile(r"“[^“”]+”")
BRACKETED_TEXT_PATTERN = regex.compile(r"\([^()]*\)")
LONG_WORD_PATTERN = regex.compile(r"\p{Ll}{4,}")
BRACKETED_ASIDE_PATTERN = regex.compile(r" ?\([^()]*\)")
NOUN_PHRASE_TAG_PATTERN = regex.compile(r"NN|JJ|DT|CD|IN|CC|POS|VB[GN]")


class Shape(Enum):
    CLAUSE = auto()  # Enzymes speed up reactions
    PREDICATE = auto()  # speeds up reactions; made of protein
    INSTRUCTION = auto()  # add iodine
    ADJECTIVE = auto()  # specific to one reaction
    NOUN_PHRASE = auto()  # a protein that speeds up reactions
    ADVERBIAL = auto()  # in the liver; when it is heated
    EQUATION = auto()
    QUOTATION = auto()
    QUESTION = auto()


@dataclass(frozen=True)
class Phrase:
    text: str
    shape: Shape
    tokens: tuple[Token, ...]
    subject: str = ""
    verb: Token | None = None

    @property
    def complement(self) -> str:
        return self.text[self.verb.end :].strip() if self.verb else ""


@lru_cache(maxsize=LINE_CACHE_SIZE)
def analyze_phrase(text: str) -> Phrase:
    all_tokens = tag_text(text)
    tokens = [token for token in all_tokens if not token.is_enclosed or token.text == "“"]
    verb_index = _find_main_verb_index(tokens)
    if text.endswith("?"):
        return Phrase(text, Shape.QUESTION, all_tokens)
    if _is_equation(text, has_verb=verb_index is not None):
        return Phrase(text, Shape.EQUATION, all_tokens)
    if (purpose := PURPOSE_PATTERN.match(text)) and purpose[1] in INSTRUCTION_VERBS:
        return Phrase(text, Shape.INSTRUCTION, all_tokens)
    if verb := _find_leading_verb(tokens, verb_index):
        shape = Shape.INSTRUCTION if _is_instruction(text, verb) else Shape.PREDICATE
        return Phrase(text, shape, all_tokens, verb=verb)
    if verb_index is not None:
        subject = _extract_subject(text, tokens[:verb_index])
        return Phrase(text, Shape.CLAUSE, all_tokens, subject, tokens[verb_index])
    return Phrase(text, _classify_verbless(text, tokens), all_tokens)


def get_head_noun(noun_phrase: str) -> str:
    words = BRACKETED_ASIDE_PATTERN.sub("", noun_phrase).split()
    end = next((index for index, word in enumerate(words) if index and word in PREPOSITIONS), None)
    return words[:end][-1] if words else ""


def is_plural_phrase(noun_phrase: str) -> bool:
    head_noun = get_head_noun(noun_phrase)
    return " and " in noun_phrase.partition(head_noun or " ")[0] or is_plural_noun(head_noun)


def reports_quantity(phrase: Phrase) -> bool:
    """Detect a count that does not name its event: "no one died", "58 homes flooded"."""
    if not phrase.verb or not QUANTITY_PATTERN.match(phrase.text):
        return False
    nouns = [token for token in phrase.tokens if token.is_noun and token.text not in FUNCTION_WORDS]
    is_past = "VBD" in get_verb_tags(phrase.verb.text) or phrase.verb.tag == "VBD"
    has_subject_noun = any(noun.start < phrase.verb.start for noun in nouns)
    return not has_subject_noun or (is_past and not any(noun.is_name for noun in nouns))


def _is_instruction(text: str, verb: Token) -> bool:
    if prohibition := regex.match(r"(?i)(?:don't|do not) ", text):
        return not STATIVE_VERBS.starts_text(text[prohibition.end() :])
    return verb.text in INSTRUCTION_VERBS


def _is_equation(text: str, *, has_verb: bool) -> bool:
    if not RELATION_PATTERN.search(BRACKETED_TEXT_PATTERN.sub("", text)):
        return False
    if len(LONG_WORD_PATTERN.findall(text)) == 0:
        return True
    return not has_verb and bool(OPERATOR_PATTERN.search(text) or regex.search(r"= \W?\d", text))


def _find_main_verb_index(tokens: Sequence[Token]) -> int | None:
    """Each subordinating word claims the next finite verb; the first unclaimed verb is main."""
    open_clause_count = 0
    for index, token in enumerate(tokens):
        if token.text in SUBORDINATORS and token.tag != "DT":
            open_clause_count += 1
        elif token.text in {",", ":", "–"} and tokens[0].text in SUBORDINATORS:
            open_clause_count = 0
        elif token.tag == "VBN" and index > 0 and tokens[index - 1].text in SUBORDINATORS:
            open_clause_count = max(0, open_clause_count - 1)
        elif token.is_finite_verb and index > 0 and not _continues_verb(tokens[index - 1]):
            if open_clause_count == 0:
                return index
            open_clause_count -= 1
    return None


def _continues_verb(previous_token: Token) -> bool:
    return previous_token.tag in {"CC", "TO"} or previous_token.text in AUXILIARIES


def _find_leading_verb(tokens: Sequence[Token], main_verb_index: int | None) -> Token | None:
    """Return the verb of a phrase that has no subject."""
    words = list(dropwhile(lambda token: token.text in LEADING_ADVERBS, tokens))
    if not words:
        return None
    if len(words) == 1:
        return (
            words[0] if is_only_verb(words[0].text) and not words[0].text.endswith("ing") else None
        )
    has_later_verb = main_verb_index is not None and tokens[main_verb_index].start > words[0].start
    return words[0] if _is_leading_verb(words[0], words[1], has_later_verb=has_later_verb) else None


def _is_leading_verb(token: Token, next_token: Token, *, has_later_verb: bool) -> bool:
    word = token.text
    if word in AUXILIARIES:
        return not (word == "May" and next_token.tag == "CD")
    verb_tags = get_verb_tags(word) - {"VBG"}
    if not verb_tags or word in FUNCTION_WORDS or word in DESCRIPTIVE_ADJECTIVES:
        return False
    if next_token.tag in {"DT", "PRP$", "PRP"} and (is_usually_verb(word) or not has_later_verb):
        return True
    if has_later_verb:
        is_noun = (
            next_token.tag[:2] in {"IN", "VB", "MD", "CC", "RB", "TO", "WD"}
            or not next_token.text.isalpha()
        )
        is_verb = is_only_verb(word) or (is_usually_verb(word) and not is_noun)
        return word in CLAUSE_TAKING_VERBS or ("VBZ" in verb_tags and is_verb)
    if next_token.text in ",:–=→+" or (next_token.text == "in" and word in CHANGE_NOUNS):
        return False
    if next_token.text == "of":
        return is_only_verb(word) or ("VBN" in verb_tags and "VB" not in verb_tags)
    return (
        is_only_verb(word)
        or is_usually_verb(word)
        or token.tag.startswith("VB")
        or word in NOTE_VERBS
    )


def _extract_subject(text: str, tokens: Sequence[Token]) -> str:
    """Return the noun phrase before the main verb, or "" when it cannot be reused elsewhere."""
    comma_indexes = [index for index, token in enumerate(tokens) if token.text == ","]
    if comma_indexes and not tokens[0].is_noun and tokens[0].tag not in {"DT", "JJ"}:
        tokens = tokens[comma_indexes[-1] + 1 :]
    elif len(tokens) > 2 and tokens[0].tag == "IN" and tokens[1].tag == "CD":
        tokens = tokens[2:]
    while tokens and (tokens[-1].tag == "RB" or tokens[-1].text in {"both", "all"}):
        tokens = tokens[:-1]
    if not 0 < len(tokens) <= MAX_SUBJECT_TOKEN_COUNT or tokens[0].text in PREPOSITIONS:
        return ""
    is_noun_phrase = any(token.is_noun or token.tag == "VBG" for token in tokens) and all(
        NOUN_PHRASE_TAG_PATTERN.match(token.tag)
        and token.text not in SUBORDINATORS
        and token.text.lower() not in {"no", "this", "that", "these", "neither"}
        for token in tokens
    )
    return text[tokens[0].start : tokens[-1].end] if is_noun_phrase else ""


def _classify_verbless(text: str, tokens: Sequence[Token]) -> Shape:
    if QUOTATION_PATTERN.match(text):
        return Shape.QUOTATION
    if not tokens or tokens[0].text in PREPOSITIONS or tokens[0].text in SUBORDINATORS:
        return Shape.ADVERBIAL
    head_words = []
    for token in tokens:
        if token.text in PREPOSITIONS or token.text in SUBORDINATORS:
            break
        if token.tag not in {"CC", ","} and token.text not in LEADING_ADVERBS:
            head_words.append(token)
    is_adjective = head_words and all(_is_adjective(token) for token in head_words)
    return Shape.ADJECTIVE if is_adjective else Shape.NOUN_PHRASE


def _is_adjective(token: Token) -> bool:
    word_classes = get_word_classes(token.text)
    if not word_classes:
        return ADJECTIVE_SUFFIX_PATTERN.fullmatch(token.text) is not None
    is_tagged_adjective = token.tag.startswith(("JJ", "RB"))
    return ("ADJ" in word_classes and "NOUN" not in word_classes) or (
        is_tagged_adjective and not word_classes.isdisjoint({"ADJ", "ADV"})
    )
