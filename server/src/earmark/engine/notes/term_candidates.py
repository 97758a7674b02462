"""The numbers, noun phrases and other words of a sentence, scored as possible key terms."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN, SCOPE_NOUNS
from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    SCIENTIFIC_WORD_PATTERN,
    get_zipf_frequency,
    is_unknown_word,
    is_usually_verb,
)
from earmark.engine.notes.english.phrases import analyze_phrase
from earmark.engine.notes.english.tokens import NOTE_VERBS, Token
from earmark.engine.notes.english.word_lists import WordList

MAX_CHUNK_WORD_COUNT = 3
# A word scores its rarity, from 0 at COMMON_ZIPF to 3 at RAREST_ZIPF.
COMMON_ZIPF, RAREST_ZIPF = 5.5, 2.5
MAX_RARE_ADJECTIVE_ZIPF = 3.5
NUMBER_SCORE = 5.0
SYLLABUS_WORD_SCORE = 1.8

VAGUE_NOUNS = WordList("vague_nouns", "aspects", "stances")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
SYLLABUS_WORDS = WordList("syllabus_words")
CONTRAST_WORDS = WordList("contrast_words")
NAMING_PATTERN = regex.compile(
    r"(?r)\b(?:called|known as|termed|named|measured (?:in|with|using)) (?:the |an? )?“?"
    r"(?P<modifier>(?:(?!the |an? |for |after |by )\p{Ll}+ )?)$"
)
CLASSIFYING_SUFFIX_PATTERN = regex.compile(r"(?:al|ic|ar|[ao]ry|ive|ous|an|ile|ed|ing)$")
TERM_WORD_PATTERN = regex.compile(r"\p{L}{2}|\p{Lu}")
EXAMPLE_PATTERN = regex.compile(r"(?:such as|for example|like|including),? [^.:]*$")
NUMBER_PATTERN = regex.compile(
    r"(?<![^\s(<>])[£$€+−-]?\d(?:[\d,.:/]*\d)?(?:[-–]\d(?:[\d,.]*\d)?)?(?: [×x] 10[⁻⁰¹²³⁴-⁹]+)?"
    r"(?: ?(?:%|°[CF]?)| (?:thousand|[mb]illion|trillion|percent|BCE?|AD)\b"
    r"|s|st|nd|rd|th|[kcm]?[gmVJNW]|mph|Hz|bn|k|x)?(?![^\s,.;:)]|[.,]\d)"
)
SMALL_NUMBER_PATTERN = regex.compile(r"\d(?:st|nd|rd|th)?")
NAME_SUFFIX_PATTERN = regex.compile(
    r" [IVX]+\b|'s(?i: (?:laws?|number|constant|theorem|solution))?|"
)


@dataclass(frozen=True)
class Candidate:
    start: int
    end: int
    score: float

    def shift_by(self, offset: int) -> "Candidate":
        return Candidate(self.start + offset, self.end + offset, self.score)


def find_number_candidates(text: str) -> Iterator[Candidate]:
    for date in DATE_PATTERN.finditer(text):
        if (
            not regex.match(r"[\w,.]?\d|\w", text[date.end() :])
            and not text[: date.start()][-1:].isalnum()
        ):
            yield Candidate(date.start(), date.end(), NUMBER_SCORE)
    for number in NUMBER_PATTERN.finditer(text):
        previous_word = "".join(text[: number.start()].split()[-1:])
        if previous_word not in SCOPE_NOUNS and not regex.fullmatch(r"\d+:\d{2}", number[0]):
            yield Candidate(
                number.start(),
                number.end(),
                NUMBER_SCORE / (2 if SMALL_NUMBER_PATTERN.fullmatch(number[0]) else 1),
            )


def find_word_candidates(text: str) -> Iterator[Candidate]:
    phrase = analyze_phrase(text)
    # The tagger takes the verb of a phrase that has no subject for a noun.
    tokens = [
        replace(token, tag="VB") if token == phrase.verb else token for token in phrase.tokens
    ]
    for index, token in enumerate(tokens):
        next_token = tokens[index + 1] if index + 1 < len(tokens) else None
        modifies_noun = next_token is not None and (next_token.is_noun or next_token.tag == "JJ")
        if token.text in CONTRAST_WORDS:
            yield Candidate(token.start, token.end, 1.0 if modifies_noun else 2.4)
        if token.text in FUNCTION_WORDS or not TERM_WORD_PATTERN.search(token.text):
            continue
        if token.is_noun and not (next_token and _is_modifier(token, next_token)):
            yield _score_chunk(text, _extend_chunk(tokens, index))
        elif token.tag.startswith(("JJ", "VB", "RB")):
            is_complement = not modifies_noun and (token.tag[0] == "J" or next_token is None)
            yield Candidate(
                token.start, token.end, _score_word(token) - (0.3 if is_complement else 1.5)
            )


def _is_modifier(token: Token, head: Token) -> bool:
    if (
        token.text in FUNCTION_WORDS
        or token.text == "example"
        or not (head.is_noun or head.tag == "JJ")
    ):
        return False
    if head.is_name:
        return token.is_name or (token.text.istitle() and (token.is_noun or token.tag == "JJ"))
    if token.tag == "JJ":
        return _is_classifying_adjective(token.text)
    is_verb = head.text in NOTE_VERBS or (head.text.endswith("s") and is_usually_verb(head.text))
    return token.tag in {"NN", "NNP"} and head.is_noun and not is_verb


def _is_classifying_adjective(word: str) -> bool:
    """Such an adjective is part of a term: "kinetic energy", but not "efficient route"."""
    if word in DESCRIPTIVE_ADJECTIVES:
        return False
    has_suffix = CLASSIFYING_SUFFIX_PATTERN.search(word) is not None
    return (
        has_suffix or word in SYLLABUS_WORDS or get_zipf_frequency(word) < MAX_RARE_ADJECTIVE_ZIPF
    )


def _extend_chunk(tokens: Sequence[Token], head_index: int) -> Sequence[Token]:
    start = head_index
    first_index = max(0, head_index - MAX_CHUNK_WORD_COUNT + 1)
    while start > first_index and _is_modifier(tokens[start - 1], tokens[start]):
        start -= 1
    is_name_part = start > 1 and tokens[start].is_name and tokens[start - 2].text.istitle()
    if is_name_part and tokens[start - 1].text == "of":
        start -= 2
    return tokens[start : head_index + 1]


def _score_chunk(text: str, chunk: Sequence[Token]) -> Candidate:
    start, end = chunk[0].start, chunk[-1].end
    if naming := NAMING_PATTERN.search(text[:start]):
        start = naming.start("modifier")
    is_bracketed = text.count("(", 0, start) > text.count(")", 0, start)
    score = (
        max(map(_score_word, chunk))
        + 0.4 * (len(chunk) > 1)
        + 0.3 * start / len(text)
        + 1.0 * chunk[-1].is_name
        + 4.0 * bool(naming)
        - 1.5 * (chunk[-1].text in VAGUE_NOUNS and len(chunk) == 1)
        - 1.0 * (is_bracketed or bool(EXAMPLE_PATTERN.search(text[:start])))
    )
    suffix = NAME_SUFFIX_PATTERN.match(text, end)
    return Candidate(start, suffix.end() if suffix and chunk[-1].is_name else end, score)


def _score_word(token: Token) -> float:
    if len(token.text) == 1 or is_unknown_word(token.text):
        return 1.0
    rarity = COMMON_ZIPF - max(RAREST_ZIPF, get_zipf_frequency(token.text))
    if token.text in SYLLABUS_WORDS:
        return max(rarity, SYLLABUS_WORD_SCORE + rarity / 4)
    return rarity + 0.4 * bool(SCIENTIFIC_WORD_PATTERN.fullmatch(token.text))
