import pytest

from earmark.engine.lyrics.shared_labels import find_shared_label
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_statement


def find_shared_text(previous_text, text):
    statement = build_statement(text)
    shared_label = find_shared_label(build_statement(previous_text), statement)
    return format_phrase(statement.phrase[: shared_label.token_count]) if shared_label else ""


def test_outer_label_is_shared_between_facts_with_their_own_inner_labels():
    shared = find_shared_text(
        "Tests for gases, hydrogen: pops", "Tests for gases, oxygen: relights"
    )

    assert shared == "Tests for gases,"


@pytest.mark.parametrize("separator", [",", ":"])
def test_label_is_sung_again_after_a_fact_with_an_inner_label(separator):
    previous_text = f"Tests for gases{separator} hydrogen: pops"

    assert find_shared_text(previous_text, "Tests for gases: oxygen relights a splint") == ""


@pytest.mark.parametrize(
    ("previous_body", "body"),
    [
        ("burned as a fuel", "to make paper"),
        ("builders cut it into planks", "furniture"),
        ("people believe that it is cheap", "forests can be replanted"),
        ("it rots if the air is damp", "insects eat the bark"),
        ("furniture, for example tables", "paper"),
    ],
)
def test_label_is_sung_again_when_the_fact_would_extend_the_previous_one(previous_body, body):
    assert find_shared_text(f"Uses of wood: {previous_body}", f"Uses of wood: {body}") == ""


@pytest.mark.parametrize(
    ("previous_body", "expected"), [("soil erosion", "and"), ("loss of habitat", "also")]
)
def test_connective_cannot_be_heard_as_part_of_the_previous_fact(previous_body, expected):
    previous, statement = (
        build_statement(f"Effects of mining: {body}") for body in (previous_body, "noise")
    )

    assert find_shared_label(previous, statement).connective == expected
