import re
from pathlib import Path

import pytest
from click.testing import CliRunner
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.speech import commands
from earmark.engine.speech.normalization import normalize_text

CASES_PATH = Path(__file__).with_name("spoken_forms.tsv")
CASES = [line.split("\t") for line in CASES_PATH.read_text(encoding="utf-8").splitlines()]
OPERATOR_READINGS = {
    "+": "plus",
    "-": "minus",
    "−": "minus",
    "×": "times",
    "*": "times",
    "÷": "divided by",
    "/": "over",
}
TERMS = st.sampled_from(["x", "2y", "b²", "a", "at", "πr", "3n²", "mc", "√z", "θ"])


def list_words(text):
    return re.findall(r"[\w']+", text.lower())


@pytest.mark.parametrize(("text", "expected"), CASES)
def test_text_is_read_as_a_teacher_would_say_it(text, expected):
    assert list_words(normalize_text(text)) == list_words(expected)


def test_punctuation_that_marks_a_pause_is_kept():
    assert normalize_text("metals, e.g. iron (Fe).") == "metals, for example iron F E."


@settings(derandomize=True, deadline=None, max_examples=300)
@given(TERMS, st.sampled_from(sorted(OPERATOR_READINGS)), TERMS, st.sampled_from(["", " "]))
def test_operator_in_an_equation_is_spoken(left, operator, right, space):
    equation = space.join(["k", "=", left, operator, right])

    assert f" {OPERATOR_READINGS[operator]} " in normalize_text(equation)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.integers(0, 10**18), min_size=2, max_size=2, unique=True))
def test_different_quantities_have_different_readings(values):
    first, second = (normalize_text(f"{value} people") for value in values)

    assert first != second


def test_command_prints_one_line_for_each_input_line():
    result = CliRunner().invoke(commands.normalize_text, input="37°C\r\n\r\n44 BC")

    assert result.output.splitlines() == ["thirty seven degrees Celsius", "", "forty four B C"]
