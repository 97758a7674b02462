"""How much a fact deserves one of a song's few lines."""

from bisect import bisect_left
from collections import Counter
from collections.abc import Sequence

import regex

from earmark.engine.notes.english.lexicon import (
    count_words,
    get_content_lemmas,
    is_technical_word,
    is_unknown_word,
)
from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.types import FactKind, Span

KIND_WEIGHTS = {
    FactKind.DEFINITION: 0.55,
    FactKind.EQUATION: 0.6,
    FactKind.QUESTION_AND_ANSWER: 0.55,
    FactKind.QUOTATION: 0.45,
    FactKind.STEP: 0.4,
    FactKind.STATEMENT: 0.35,
}
MAX_COMFORTABLE_WORD_COUNT = 14
MAX_BARE_WORD_COUNT = 4
MIN_MAIN_TERM_COUNT = 3
MIN_IMPORTANCE = 0.05
DOUBT_WEIGHT = 1.0
TYPICAL_DOUBT = 0.1

LONG_WORD_PATTERN = regex.compile(r"\b\p{Ll}{4,}\b")
EMPHASIS_PATTERN = regex.compile(
    r"(\*\*|__|==)(?P<term>[^\s*_=][^\n]{0,200}?)\1|<(b|u|strong|mark)>(?P<term>[^<\n]{1,200})<"
    r"|(?<![\w*])\*(?P<term>\p{L}[^*\n]{1,40})(?<! )\*(?!\w)|(?P<term>\b\p{Lu}{6,}\b)"
    r"|(?P<term>)(?:!!|[⭐❗‼🔥★]|(?i:\b(?:important|nb|key point|remember)[:!]))"
)


class EmphasisIndex:
    """The places where the student used bold, italics, capitals or an "important" mark."""

    def __init__(self, notes: str) -> None:
        self._matches = list(EMPHASIS_PATTERN.finditer(notes))

    @property
    def terms(self) -> list[str]:
        return [match["term"] for match in self._matches]

    def get_terms(self, spans: Sequence[Span]) -> list[str]:
        """A mark that emphasises a whole sentence gives an empty term."""
        first = bisect_left(self._matches, spans[0][0] - 1, key=lambda match: match.end())
        last = bisect_left(self._matches, spans[-1][1] + 2, key=lambda match: match.start())
        return [
            match["term"]
            for match in self._matches[first:last]
            if not match["term"]
            or any(start < match.end() and match.start() < end for start, end in spans)
        ]


def count_lemmas(statements: Sequence[Statement]) -> Counter[str]:
    return Counter(
        lemma for statement in statements for lemma in get_content_lemmas(statement.text)
    )


def rate_importance(
    statement: Statement, lemma_counts: Counter[str], *, is_emphasized: bool, has_subject_term: bool
) -> float:
    """Return a value between MIN_IMPORTANCE and 1."""
    text = statement.text
    technical_lemmas = [lemma for lemma in get_content_lemmas(text) if is_technical_word(lemma)]
    term_lemmas = (
        get_content_lemmas(statement.tested_term)
        if statement.kind is FactKind.DEFINITION
        else set()
    )
    defines_main_term = bool(term_lemmas) and all(
        lemma_counts[lemma] >= MIN_MAIN_TERM_COUNT for lemma in term_lemmas
    )
    is_bare_label = bool(term_lemmas) and count_words(statement.phrase.text) <= MAX_BARE_WORD_COUNT
    has_number = statement.context.role is Role.SCOPE or any(map(str.isdigit, statement.sentence))
    importance = (
        KIND_WEIGHTS[statement.kind]
        + 0.2 * is_emphasized
        + 0.15 * defines_main_term
        - 0.15 * is_bare_label
        + 0.15 * has_number
        + 0.04 * min(2, len(technical_lemmas))
        + 0.04 * min(2, sum(lemma_counts[lemma] > 1 for lemma in technical_lemmas))
        - 0.15 * (not has_subject_term)
        - 0.1 * sum(map(is_unknown_word, LONG_WORD_PATTERN.findall(text)))
        - DOUBT_WEIGHT * (statement.doubt - TYPICAL_DOUBT)
        - 0.01 * max(0, count_words(text) - MAX_COMFORTABLE_WORD_COUNT)
    )
    return round(min(1.0, max(MIN_IMPORTANCE, importance)), 3)
