from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.remainder import build_remaining_notes
from tests.support.facts import read_facts

NOTES = """# Arteries
- carry blood away from the heart
- have thick walls

# Mitosis
Mitosis makes 2 cells. It is used for growth.

Galen believed that:
- the liver makes blood
- the jaw has two bones

# Particles
Particle\tCharge\tMass
Proton\t+1\t1
Neutron\t0\t1"""
FACTS = parse_notes(NOTES).facts


def test_no_omitted_passages_give_empty_notes():
    assert build_remaining_notes(NOTES, []) == ""


def test_omitted_item_keeps_its_wording_and_heading():
    assert build_remaining_notes(NOTES, [FACTS[1].passage]) == "# Arteries\n- have thick walls"


def test_omitted_cell_keeps_its_header_and_row_name():
    notes = "Particle\tCharge\tMass\nProton\t+1\t1\nNeutron\t0\t1"

    remaining_notes = build_remaining_notes(notes, [parse_notes(notes).facts[-1].passage])

    assert remaining_notes.splitlines() == [
        "| Particle | Charge | Mass |",
        "| --- | --- | --- |",
        "| Neutron |  | 1 |",
    ]


@settings(derandomize=True, deadline=None, max_examples=40)
@given(st.sets(st.sampled_from(range(len(FACTS))), min_size=1))
def test_remaining_notes_parse_to_the_omitted_facts(indexes):
    omitted_facts = [FACTS[index] for index in sorted(indexes)]

    remaining_notes = build_remaining_notes(NOTES, [fact.passage for fact in omitted_facts])

    assert sorted(read_facts(remaining_notes)) == sorted(fact.text for fact in omitted_facts)


def test_unreadable_passage_does_not_gain_a_new_referent():
    notes = "Iron is a metal.\n\nI think chlorine is next. It is a gas."
    parsed = parse_notes(notes)

    remaining_notes = build_remaining_notes(
        notes, [parsed.facts[0].passage, *parsed.unreadable_passages]
    )

    assert read_facts(remaining_notes) == ["Iron is a metal"]
