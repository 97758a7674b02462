"""Which heading or lead-in a phrase completes."""

import pytest

from tests.support.facts import read_facts


@pytest.mark.parametrize(
    ("heading", "item"),
    [
        ("Foreign policy", "wanted to avoid another war"),
        ("Adding vectors", "draw them tip to tail"),
        ("Crime and punishment", "reform the offender"),
        ("Senate", "must be 30 years old"),
    ],
)
def test_theme_is_not_made_the_subject_of_a_predicate(heading, item):
    assert read_facts(heading, f"- {item}") == [f"{heading}: {item}"]


def test_past_habit_is_not_read_as_a_passive():
    assert read_facts("Asbestos - used to be a building material") == [
        "Asbestos: used to be a building material"
    ]


def test_lead_in_does_not_reach_nested_items():
    facts = read_facts("Blood is made of:", "- Plasma", "  - carries dissolved glucose")

    assert facts == ["Plasma carries dissolved glucose"]


def test_lead_in_does_not_reach_the_second_sentence_of_an_item():
    facts = read_facts(
        "Rust is prevented by:", "- a coat of zinc. Zinc is more reactive than iron."
    )

    assert facts == ["Rust is prevented by a coat of zinc", "Zinc is more reactive than iron"]


def test_belief_reaches_the_second_sentence_of_an_item():
    facts = read_facts("Galen believed that:", "- the liver makes blood. Organs consume blood.")

    assert facts[-1] == "Galen believed that organs consume blood"


def test_instruction_is_set_off_from_a_lead_in_that_expects_a_noun():
    assert read_facts("Density is found by", "- weigh the object on a balance") == [
        "Density is found by: weigh the object on a balance"
    ]


def test_sentence_before_a_lead_in_survives_an_unreadable_item():
    facts = read_facts("A proton is a baryon.", "", "The charge of a proton is:", r"$\unknown{q}$")

    assert facts == ["A proton is a baryon"]


def test_items_joined_by_or_stay_one_fact():
    assert read_facts("Voters had to", "- own a house in the town, or", "- pay a yearly rent") == [
        "Voters had to own a house in the town, or pay a yearly rent"
    ]


def test_descriptive_label_keeps_its_heading():
    assert read_facts("Villi", "- thin walls - short path for diffusion") == [
        "Villi, thin walls: short path for diffusion"
    ]


def test_count_without_a_noun_keeps_its_heading():
    assert read_facts("# Milgram", "- 65% went to 450V") == ["Milgram: 65% went to 450V"]


def test_indented_bold_heading_ends_with_its_list_item():
    facts = read_facts("- Goods", "    **Examples**", "    - shoes", "- Services", "    - haircuts")

    assert facts[-1] == "Services: haircuts"


def test_numbered_list_after_a_gap_is_not_part_of_the_last_bullet():
    facts = read_facts("# Themes", "- Greed", "- Guilt", "", "1. “Out, damned spot”")

    assert facts[-1] == "Themes: “Out, damned spot”"


def test_table_of_contents_does_not_hide_the_sections_below_it():
    facts = read_facts(
        "Iron is a metal", "## Contents", "- Alloys", "### Alloys", "Steel is an alloy"
    )

    assert facts == ["Iron is a metal", "Steel is an alloy"]


def test_capitalised_common_term_keeps_a_contrasted_heading():
    facts = read_facts(
        "Series",
        "- one loop",
        "Parallel",
        "- Electric Current is shared out between all of the branches",
    )

    assert facts[-1].startswith("Parallel: ")
