"""The term of a fact that a teacher would test."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import regex

from earmark.engine.notes.english.lexicon import (
    FUNCTION_WORDS,
    count_words,
    get_content_lemmas,
    get_zipf_frequency,
)
from earmark.engine.notes.english.phrases import Shape
from earmark.engine.notes.english.tokens import Token, tag_text
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.types import FactKind, Span

MAX_TERM_WORD_COUNT = 4
MAX_CHUNK_WORD_COUNT = 3
COMMON_ZIPF, RAREST_ZIPF = 5.5, 2.5
VAGUE_NOUNS = WordList("vague_nouns", "aspects", "stances")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
SCOPE_NOUNS = WordList("scope_nouns")

NAMED_TERM_PATTERN = regex.compile(r"\b(?:called|known as|termed|named) (?:the |an? )?“?$")
NUMBER_PATTERN = regex.compile(
    r"(?<![\w:/^(.-])[£$€+−-]?\d(?:[\d,.:/]*\d)?(?:s|st|nd|rd|th)?(?: ?[-–] ?\d[\d,.]*\b)?"
    r"(?: × 10[⁻⁰¹²³⁴-⁹]+)?(?: ?(?:%|°[CF]?)| (?:[mb]illion|trillion|percent|BCE?|AD)\b|\p{L}{1,2}\b)?(?![\w-])"
)


@dataclass(frozen=True)
class Candidate:
    start: int
    end: int
    score: float


def choose_key_term(
    statement: Statement, emphasized_terms: Sequence[str], topic_lemmas: set[str]
) -> Span | None:
    """Return offsets into `statement.text`. `topic_lemmas` are too obvious to be worth testing."""
    text = statement.text
    candidates = [
        *_find_layout_candidates(statement, emphasized_terms),
        *_find_number_candidates(text),
        *_find_word_candidates(text),
    ]
    body_start = max(0, text.lower().rfind(statement.phrase.text.lower()))

    def adjust_score(candidate: Candidate) -> float:
        term = text[candidate.start : candidate.end]
        lemmas = get_content_lemmas(term)
        rest = f"{text[: candidate.start]} {text[candidate.end :]}"
        is_given_away = bool(lemmas) and lemmas <= get_content_lemmas(rest)
        is_topic = bool(lemmas) and lemmas <= topic_lemmas
        is_label = candidate.end <= body_start and term.lower() not in statement.tested_term.lower()
        is_year = (
            regex.fullmatch(r"[12]\d{3}", term)
            and statement.kind is not FactKind.QUESTION_AND_ANSWER
        )
        return candidate.score - 3 * is_given_away - 2 * is_topic - 4 * (is_label and not is_year)

    best = max(candidates, key=adjust_score, default=None)
    return (best.start, best.end) if best else None


def _find_layout_candidates(
    statement: Statement, emphasized_terms: Sequence[str]
) -> Iterator[Candidate]:
    text = statement.text
    terms = [(term, 5.5) for term in emphasized_terms]
    if statement.kind is FactKind.QUESTION_AND_ANSWER:
        terms.append((text.rpartition("? ")[2], 9))
    elif statement.phrase.shape is Shape.EQUATION:
        if result := regex.search(r"(?<=[=≈→⇌∝] )[^=≈→⇌∝,]+?(?=$|, | where | \(\p{L}{3})", text):
            yield Candidate(*result.span(), score=9)
    elif statement.tested_term:
        is_described = count_words(text) - count_words(statement.tested_term) > 2
        terms.append((regex.sub(r" \(.*\)$", "", statement.tested_term), 6 if is_described else 1))
    terms += [(quotation, 4.5) for quotation in regex.findall(r"“([^“”]+)”", text)]
    for term, score in terms:
        bare_term = regex.sub(r"(?i)^(?:in |at )?(?:the|an?) ", "", term.strip(" .,:;!?“”"))
        match = regex.search(rf"(?ir)(?<!\w){regex.escape(bare_term)}(?![\w'])", text)
        is_vague = bare_term in FUNCTION_WORDS or bare_term in VAGUE_NOUNS
        if (
            match
            and 0 < count_words(bare_term) <= MAX_TERM_WORD_COUNT
            and (score > 6 or not is_vague)
        ):
            yield Candidate(*match.span(), score=score + match.start() / len(text) / 10)


def _find_number_candidates(text: str) -> Iterator[Candidate]:
    for match in NUMBER_PATTERN.finditer(text):
        previous_word = "".join(text[: match.start()].split()[-1:])
        is_reference = previous_word in SCOPE_NOUNS or regex.fullmatch(r"\d+:\d{2}", match[0])
        yield Candidate(
            *match.span(), score=0.5 if is_reference else 3 if len(match[0]) == 1 else 5
        )


def _find_word_candidates(text: str) -> Iterator[Candidate]:
    tokens = tag_text(text)
    for index, token in enumerate(tokens):
        if token.text in FUNCTION_WORDS or not regex.search(r"\p{L}", token.text):
            continue
        next_token = tokens[index + 1] if index + 1 < len(tokens) else None
        if token.is_noun and not (next_token and next_token.is_noun):
            yield _score_chunk(text, _extend_chunk(tokens, index))
        elif token.tag.startswith(("JJ", "VB", "RB", "CD")):
            is_predicate = next_token is None or next_token.text in {",", "than", "."}
            penalty = 0.3 if is_predicate and not token.tag.startswith("RB") else 1.5
            yield Candidate(token.start, token.end, _measure_rarity(token) - penalty)


def _extend_chunk(tokens: Sequence[Token], head_index: int) -> Sequence[Token]:
    start = head_index
    while start > 0 and head_index - start + 1 < MAX_CHUNK_WORD_COUNT:
        modifier = tokens[start - 1]
        is_classifier = modifier.tag == "JJ" and modifier.text not in DESCRIPTIVE_ADJECTIVES
        if modifier.text in FUNCTION_WORDS or not (modifier.is_noun or is_classifier):
            break
        start -= 1
    if (
        start > 1
        and tokens[start].is_name
        and tokens[start - 1].text == "of"
        and tokens[start - 2].is_name
    ):
        start -= 2
    return tokens[start : head_index + 1]


def _score_chunk(text: str, chunk: Sequence[Token]) -> Candidate:
    start, end = chunk[0].start, chunk[-1].end
    score = max(map(_measure_rarity, chunk)) + 0.4 * (len(chunk) > 1) + 0.3 * start / len(text)
    score += 1.0 * chunk[-1].is_name + 4 * bool(NAMED_TERM_PATTERN.search(text[:start]))
    is_example = regex.search(r"(?:such as|for example|like|including) [^.:]*$", text[:start])
    is_bracketed = text.count("(", 0, start) > text.count(")", 0, start)
    score -= 1.5 * (chunk[-1].text in VAGUE_NOUNS) + 1.0 * (is_bracketed or bool(is_example))
    return Candidate(start, end, score)


def _measure_rarity(token: Token) -> float:
    return COMMON_ZIPF - max(RAREST_ZIPF, get_zipf_frequency(token.text))
