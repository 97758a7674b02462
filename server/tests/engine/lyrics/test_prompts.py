from earmark.engine.lyrics.prompts import list_prompts
from earmark.engine.lyrics.tokens import format_phrase
from earmark.engine.notes.types import FactKind
from tests.engine.lyrics.builders import build_statement


def find_best_prompt(marked_text, **fields):
    prompt = min(list_prompts(build_statement(marked_text, **fields)), key=lambda item: item.cost)
    return format_phrase(prompt.question), format_phrase(prompt.answer)


def test_label_is_asked_as_a_question():
    assert find_best_prompt("Uses of copper: {wires}") == ("Uses of copper?", "wires")


def test_quotation_pauses_at_its_own_line_end():
    text = "“Fair is foul, and foul is fair / Hover through the {fog}”"

    assert find_best_prompt(text, kind=FactKind.QUOTATION) == (
        "“Fair is foul, and foul is fair…",
        "Hover through the fog”",
    )


def test_sentence_pauses_before_the_phrase_with_its_key_term():
    prompt = find_best_prompt("Ice floats on water because it has a lower {density}")

    assert prompt == ("Ice floats on water because it has…", "a lower density")


def test_reported_view_gives_no_prompt():
    assert list_prompts(build_statement("Ptolemy believed that the Sun orbits the {Earth}")) == []


def test_prompt_does_not_pause_inside_a_list():
    prompts = list_prompts(build_statement("The alloy contains copper, zinc and {nickel}"))

    shortest_answer = min((prompt.answer for prompt in prompts), key=len)

    assert "copper, zinc and nickel" in format_phrase(shortest_answer)
