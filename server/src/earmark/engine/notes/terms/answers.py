"""The answer to a question, or the value of a table cell, as a candidate."""

from collections.abc import Iterator, Sequence

from earmark.engine.notes.statements.labels import Role
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word, locate_term
from earmark.engine.notes.types import FactKind

ANSWER_SCORE = 9.0
WORDY_ANSWER_SCORE = 3.8
MAX_SHORT_ANSWER_WORD_COUNT = 3


def find_answer_candidates(statement: Statement, words: Sequence[Word]) -> Iterator[Candidate]:
    if answer := locate_term(statement.text, words, _get_answer(statement)):
        # Nobody recalls a wordy answer exactly, so a term inside it is the better blank.
        is_prose = all(word.text.islower() for word in answer[1:])
        is_wordy = is_prose and len(answer) > MAX_SHORT_ANSWER_WORD_COUNT
        score = WORDY_ANSWER_SCORE if is_wordy else ANSWER_SCORE
        yield Candidate(answer[0].start, answer[-1].end, CandidateKind.ANSWER, score)


def _get_answer(statement: Statement) -> str:
    if statement.kind is FactKind.QUESTION_AND_ANSWER:
        return "" if statement.phrase.verb else statement.sentence
    is_cell = (
        statement.kind not in {FactKind.DEFINITION, FactKind.QUOTATION}
        and statement.tested_term
        and statement.context.role is Role.ASPECT
    )
    return statement.phrase.text if is_cell else ""
