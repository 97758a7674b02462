"""The term of a fact that a teacher would test: the best-scoring of several kinds of candidate."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import (
    count_words,
    get_content_lemmas,
    is_technical_word,
)
from earmark.engine.notes.english.phrases import DESCRIPTIVE_ADJECTIVES, Shape, analyze_phrase
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.statements.dependence import is_defining_clause
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.term_candidates import (
    VAGUE_NOUNS,
    Candidate,
    find_number_candidates,
    find_word_candidates,
)
from earmark.engine.notes.types import FactKind, Span

MAX_TERM_WORD_COUNT = 5
MAX_PAIRED_WORD_COUNT = 2
MIN_DEFINITION_WORD_COUNT = 4
ANSWER_SCORE = 9.0
DEFINED_TERM_SCORE = 6.0
MARKED_TERM_SCORE = 4.0

RESULT_PATTERN = regex.compile(
    r"(?<=[=≈→⇌∝] )[^=≈→⇌∝]+?"
    r"(?=$|[,.] | (?:where|on|for|since|when|if|that) |(?<![+−×÷/]) \(\p{L}{3})"
)


@dataclass(frozen=True)
class Vocabulary:
    topic_lemmas: set[str]  # Too obvious to be worth testing.
    terms: set[frozenset[str]]  # The lemmas of each heading and each defined or marked term.


def release_shared_terms(statements: Sequence[Statement]) -> list[Statement]:
    """A label of several facts would answer all of their cards, so only a definition tests it."""
    counts = Counter(statement.tested_term for statement in statements)
    return [
        replace(statement, tested_term="")
        if counts[statement.tested_term] > 1
        and statement.tested_term == statement.context.subject
        and not _is_full_definition(statement)
        else statement
        for statement in statements
    ]


def choose_key_term(
    statement: Statement, emphasized_terms: Sequence[str], vocabulary: Vocabulary
) -> Span | None:
    """Return offsets into `statement.text`."""
    text = statement.text
    tested_term = _get_tested_term(statement)
    body_start = max(0, text.lower().rfind(statement.phrase.text.lower()))
    body_start = body_start or max(0, text.lower().rfind(statement.sentence.lower()))
    body_candidates = [
        *find_number_candidates(text[body_start:]),
        *find_word_candidates(text[body_start:]),
    ]
    candidates = [
        *_find_layout_candidates(statement, tested_term, emphasized_terms),
        *(candidate.shift_by(body_start) for candidate in body_candidates),
    ]
    topic_lemmas = vocabulary.topic_lemmas
    if not tested_term and statement.phrase.shape is not Shape.ADJECTIVE:
        topic_lemmas = topic_lemmas | get_content_lemmas(statement.context.subject)

    def adjust_score(candidate: Candidate) -> float:
        term = text[candidate.start : candidate.end]
        lemmas = get_content_lemmas(term) or {term}
        other_lemmas = get_content_lemmas(f"{text[: candidate.start]} {text[candidate.end :]}")
        return (
            candidate.score
            + 2 * any(term in emphasized_term for emphasized_term in emphasized_terms)
            + 1 * (frozenset(lemmas) in vocabulary.terms)
            - 3 * (lemmas <= other_lemmas)
            - 2.5 * (lemmas <= topic_lemmas)
        )

    best = max(candidates, key=adjust_score, default=None)
    return (best.start, best.end) if best else None


def _is_full_definition(statement: Statement) -> bool:
    phrase = statement.phrase
    is_long = count_words(phrase.text.partition(",")[0]) >= MIN_DEFINITION_WORD_COUNT
    is_verbless = phrase.shape in {Shape.NOUN_PHRASE, Shape.ADVERBIAL}
    is_description = is_verbless and not DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text)
    return is_long and (
        is_description or (is_defining_clause(phrase) and phrase.complement.startswith("the "))
    )


def _get_tested_term(statement: Statement) -> str:
    """A common word before a whole clause is a category and not a term: "Jobs: many were lost"."""
    term = statement.tested_term
    is_category = (
        term == statement.context.subject
        and statement.phrase.subject not in {"", term}
        and not statement.context.is_equated
        and not (" " in term or is_technical_word(term) or is_name(term))
    )
    return "" if is_category else regex.sub(r" ?\(.*\)$", "", term)


def _find_layout_candidates(
    statement: Statement, tested_term: str, emphasized_terms: Sequence[str]
) -> Iterator[Candidate]:
    text, labels = statement.text, statement.context.labels
    pair_term = tested_term or (
        statement.context.subject if labels and labels[-1].is_required else ""
    )
    if statement.kind is FactKind.QUESTION_AND_ANSWER and not statement.phrase.verb:
        yield from _locate_term(text, statement.sentence, ANSWER_SCORE)
    elif statement.phrase.shape is Shape.EQUATION:
        if result := RESULT_PATTERN.search(text):
            yield Candidate(result.start(), result.end(), ANSWER_SCORE)
    elif count_words(text) - count_words(pair_term) <= MAX_PAIRED_WORD_COUNT:
        # Of a pair such as "ubiquitous: everywhere", the rarer side is the one to learn.
        score = max((word.score for word in find_word_candidates(pair_term)), default=0)
        yield from _locate_term(text, pair_term, score)
    else:
        yield from _locate_term(text, tested_term, DEFINED_TERM_SCORE)
    if statement.context.role is Role.SCOPE:
        for date in DATE_PATTERN.findall(statement.context.labels[-1].text):
            yield from _locate_term(text, date, MARKED_TERM_SCORE)
    for term in (*emphasized_terms, *regex.findall(r"“([^“”]+)”", text)):
        is_vague = term.rstrip(":") in VAGUE_NOUNS or not get_content_lemmas(term)
        if (
            not is_vague
            and count_words(term) <= MAX_TERM_WORD_COUNT
            and not (" " in term and analyze_phrase(term).verb)
        ):
            yield from _locate_term(text, term, MARKED_TERM_SCORE)


def _locate_term(text: str, term: str, score: float) -> Iterator[Candidate]:
    bare_term = regex.sub(r"(?i)^(?:in |at )?(?:the|an?) (?!and|or)", "", term.strip(" .,:;!?“”"))
    match = regex.search(rf"(?ir)(?<!\w){regex.escape(bare_term)}(?![\w'])", text)
    if match and 0 < count_words(bare_term) <= MAX_TERM_WORD_COUNT:
        yield Candidate(match.start(), match.end(), score + match.start() / len(text) / 10)
