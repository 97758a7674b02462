import pytest

from earmark.engine.lyrics.echoes import double_short_phrase, list_echoes
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_statement

METRE = Metre(target_syllable_count=9, max_syllable_count=12)


def list_texts(marked_text, **fields):
    return list(map(format_phrase, list_echoes(build_statement(marked_text, **fields), METRE)))


def test_key_term_is_echoed():
    assert "Insulin, insulin" in list_texts("The pancreas makes {insulin}")


def test_negated_term_is_not_echoed():
    assert list_texts("Bacteria do not have {mitochondria}") == ["Bacteria, bacteria"]


def test_subject_of_an_earlier_clause_is_not_echoed():
    assert list_texts("{Cations} are positive and anions are negative") == []


def test_unrepeatable_fact_is_not_echoed():
    assert list_texts("The pancreas makes {insulin}", is_repeatable=False) == []


def test_dictator_is_not_echoed():
    assert list_texts("{Hitler} came to power") == []


@pytest.mark.parametrize("text", ["46", "IR", "2x"])
def test_value_is_not_doubled(text):
    assert format_phrase(double_short_phrase(build_statement(text).phrase, METRE)) == text


def test_term_from_the_middle_of_a_fact_is_not_echoed():
    assert list_texts("Heat turns {limestone} into a white powder") == []


def test_term_that_loses_a_comparison_is_not_echoed():
    assert list_texts("Light travels faster than {ultrasound}") == []
