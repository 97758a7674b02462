"""Recall prompts that add no words: the start of a fact is the call, and the rest the response."""

from collections.abc import Iterator
from dataclasses import replace

from earmark.engine.lyrics.boundaries import CLAUSE_COST, TIGHT_COST, compute_break_costs
from earmark.engine.lyrics.exchanges import Exchange, can_ask_about
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    count_finite_verbs,
    has_key_term,
    is_noun_phrase,
    is_verb,
    split_label,
    split_subject,
)
from earmark.engine.lyrics.tokens import (
    VERSE_LINE_MARK,
    Phrase,
    Token,
    count_syllables,
    set_final_mark,
)
from earmark.engine.notes.types import FactKind

LABEL_PROMPT_COST = 3.5
QUOTATION_PROMPT_COST = 2.0
COMPLETION_PROMPT_COST = 8.0  # Exceeds the reward for a rhyme, so a real question always wins.
MISSED_KEY_TERM_COST = 3.0
LONG_PROMPT_COST_PER_SYLLABLE = 0.3
MAX_FREE_SYLLABLE_COUNT = 24
BARE_SUBJECT_COST = 3.0  # "The liver…" could go on in many ways.
MIN_CALL_TOKEN_COUNT = 2
MAX_LABEL_SYLLABLE_COUNT = 12
MAX_RESPONSE_SYLLABLE_COUNT = 16


def list_prompts(statement: Statement) -> list[Exchange]:
    if not can_ask_about(statement) or statement.fact.kind is FactKind.QUESTION_AND_ANSWER:
        return []
    return [*_prompt_with_label(statement), *_prompt_for_completion(statement)]


def _prompt_with_label(statement: Statement) -> Iterator[Exchange]:
    """Ask "Uses of starch?", and answer with what follows the label."""
    label, body = statement.label, statement.body
    is_name = is_noun_phrase(label) and not is_verb(label[0])
    is_term = has_key_term(label) or len(label) > 1
    if is_name and is_term and count_syllables(label) <= MAX_LABEL_SYLLABLE_COUNT:
        cost = LABEL_PROMPT_COST * (1 + bool(split_label(body)[0]))
        yield Exchange(set_final_mark(label, "?"), body, cost, opening=label)


def _prompt_for_completion(statement: Statement) -> Iterator[Exchange]:
    """Pause at a phrase boundary, preferably before the key term."""
    phrase = statement.phrase
    is_quotation = statement.fact.kind is FactKind.QUOTATION
    subject_length = len(statement.label) + len(split_subject(statement.body)[0])
    excess_count = max(0, statement.syllable_count - MAX_FREE_SYLLABLE_COUNT)
    break_costs = compute_break_costs(phrase)
    for index in range(len(statement.label) + MIN_CALL_TOKEN_COUNT, len(phrase)):
        call, response = phrase[:index], phrase[index:]
        is_coordination = response[0].tag == "CC" or (call[-1].suffix == "," and not is_quotation)
        starts_clause = break_costs[index] <= CLAUSE_COST and count_finite_verbs(response) > 0
        is_inside_list = is_coordination and not starts_clause
        is_last_sentence = not any(map(_ends_sentence, phrase[index - 1 : -1]))
        is_aside = response[0].prefix.startswith("(")
        if break_costs[index] > TIGHT_COST or is_inside_list or is_aside or not is_last_sentence:
            continue
        if count_syllables(response) <= MAX_RESPONSE_SYLLABLE_COUNT:
            cost = QUOTATION_PROMPT_COST if is_quotation else COMPLETION_PROMPT_COST
            cost += MISSED_KEY_TERM_COST * (not has_key_term(response))
            cost += LONG_PROMPT_COST_PER_SYLLABLE * excess_count
            cost += BARE_SUBJECT_COST * (index <= subject_length)
            yield Exchange(_mark_pause(call), response, cost + break_costs[index], opening=call)


def _ends_sentence(token: Token) -> bool:
    return not token.depth and any(mark in token.suffix for mark in ".?!")


def _mark_pause(call: Phrase) -> Phrase:
    last = replace(call[-1], suffix=call[-1].suffix.removesuffix(VERSE_LINE_MARK))
    return set_final_mark((*call[:-1], last), "…")
