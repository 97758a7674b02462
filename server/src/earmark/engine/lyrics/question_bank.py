"""The questions about each fact that no other fact of the notes answers differently."""

from collections.abc import Sequence

from earmark.engine.lyrics.exchanges import Exchange
from earmark.engine.lyrics.prompts import list_prompts
from earmark.engine.lyrics.questions import list_questions
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.tokens import format_phrase
from earmark.engine.notes.english.lexicon import get_content_lemmas
from earmark.engine.notes.types import Fact

ARTICLES = ("the ", "an ", "a ")
COPULAS = (" is", " are", " means")


class QuestionBank:
    """`facts` are all the facts of the notes, sung or not, in the order of `fact_index`."""

    def __init__(self, facts: Sequence[Fact]) -> None:
        self._texts = [_normalize_opening(fact.text) for fact in facts]
        self._lemma_sets = [get_content_lemmas(fact.text) for fact in facts]
        self._questions: dict[Statement, list[Exchange]] = {}

    def list_questions(self, statement: Statement) -> list[Exchange]:
        if statement not in self._questions:
            self._questions[statement] = self._keep_unique(statement, list_questions(statement))
        return self._questions[statement]

    def list_prompts(self, statement: Statement) -> list[Exchange]:
        return self._keep_unique(statement, list_prompts(statement))

    def _keep_unique(self, statement: Statement, exchanges: list[Exchange]) -> list[Exchange]:
        return [item for item in exchanges if not self._has_other_answer(statement, item)]

    def _has_other_answer(self, statement: Statement, exchange: Exchange) -> bool:
        if exchange.opening:
            opening = _normalize_opening(format_phrase(exchange.opening)) + " "
            return any(
                text.startswith(opening) and index != statement.fact_index
                for index, text in enumerate(self._texts)
            )
        own_lemmas = self._lemma_sets[statement.fact_index]
        cue_lemmas = own_lemmas & get_content_lemmas(format_phrase(exchange.question))
        return any(
            cue_lemmas <= lemmas and (not own_lemmas <= lemmas or cue_lemmas == own_lemmas)
            for index, lemmas in enumerate(self._lemma_sets)
            if index != statement.fact_index
        )


def _normalize_opening(text: str) -> str:
    """Make "An ion is a…" and "Ion: a…" start alike."""
    text = text.lower() + " "
    for article in ARTICLES:
        text = text.removeprefix(article)
    for copula in COPULAS:
        text = text.replace(copula + " ", ": ", 1)
    return text.rstrip()
