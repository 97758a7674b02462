import pytest

from earmark.engine.lyrics.shared_labels import find_shared_label
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_statement


def find_shared_text(previous_text, text):
    return format_phrase(find_shared_label(build_statement(previous_text), build_statement(text)))


def test_outer_label_is_shared_between_facts_with_their_own_inner_labels():
    shared = find_shared_text(
        "Tests for gases, hydrogen: pops", "Tests for gases, oxygen: relights"
    )

    assert shared == "Tests for gases,"


@pytest.mark.parametrize("separator", [",", ":"])
def test_label_is_sung_again_after_a_fact_with_an_inner_label(separator):
    previous_text = f"Tests for gases{separator} hydrogen: pops"

    assert find_shared_text(previous_text, "Tests for gases: oxygen relights a splint") == ""
