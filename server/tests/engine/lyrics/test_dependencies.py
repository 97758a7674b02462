from dataclasses import replace

import pytest

from earmark.engine.lyrics.dependencies import link_antecedents, needs_antecedent
from earmark.engine.lyrics.statements import prepare_statements
from earmark.engine.notes.types import Passage
from tests.engine.lyrics.builders import build_fact, build_statement

CAUSE = replace(build_fact("Warm air is less dense"), passage=Passage(((0, 20),), ()))
EFFECT = replace(build_fact("So warm air rises"), passage=Passage(((60, 80),), ()))


def list_antecedent_indexes(facts, unreadable_passages=()):
    statements = link_antecedents(prepare_statements(facts), unreadable_passages)
    return {statement.fact_index: statement.antecedent_index for statement in statements}


@pytest.mark.parametrize(
    "text",
    [
        "So warm air rises",
        "For example seals have thick blubber",
        "All these gases trap heat",
        "They carry oxygen",
        "In such a circuit, the current is shared",
    ],
)
def test_fact_that_refers_back_needs_an_antecedent(text):
    assert needs_antecedent(build_statement(text))


@pytest.mark.parametrize(
    "text", ["Veins: they have valves", "Iron rusts, and this weakens it", "Warm air rises"]
)
def test_fact_that_holds_its_own_referent_needs_no_antecedent(text):
    assert not needs_antecedent(build_statement(text))


def test_antecedent_is_the_previous_fact():
    assert list_antecedent_indexes({0: CAUSE, 1: EFFECT}) == {0: None, 1: 0}


def test_fact_is_dropped_when_the_previous_fact_is_not_a_candidate():
    assert list_antecedent_indexes({0: CAUSE, 2: EFFECT}) == {0: None}


def test_fact_is_dropped_when_it_follows_an_unreadable_passage():
    assert list_antecedent_indexes({0: CAUSE, 1: EFFECT}, [Passage(((30, 50),), ())]) == {0: None}


def test_only_fact_is_kept_without_an_antecedent():
    assert list_antecedent_indexes({0: EFFECT}) == {0: None}
