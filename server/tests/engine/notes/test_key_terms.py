import pytest

from earmark.engine.notes.parser import parse_notes


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Osmosis is the diffusion of water", "Osmosis"),
        ("Catalyst - speeds up a reaction", "Catalyst"),
        ("The armistice was signed on 11 November 1918", "11 November 1918"),
        ("Reparations were set at £6.6 billion", "£6.6 billion"),
        ("The negative electrode is called the cathode", "cathode"),
        ("Chlorophyll absorbs **light** in the chloroplasts", "light"),
        ("Who wrote Frankenstein? Mary Shelley", "Mary Shelley"),
        ("Area of a circle = πr²", "πr²"),
        ("Metal\tFlame colour\nPotassium\tlilac", "lilac"),
        ("Photosynthesis\n- Photosynthesis releases oxygen", "oxygen"),
        ("ubiquitous - everywhere", "Ubiquitous"),
        ("A rough road usually wastes energy", "energy"),
        ("Quarks are held by what is called the strong nuclear force", "strong nuclear force"),
        ("The potential difference across a resistor is measured in volts", "volts"),
        ("The cleanup cost $5bn", "$5bn"),
        ("# Milgram (1963)\n- lacks ecological validity", "ecological validity"),
    ],
)
def test_key_term_is_what_a_teacher_would_test(notes, expected_term):
    (fact,) = parse_notes(notes).facts

    assert fact.text[slice(*fact.key_term_span)] == expected_term


@pytest.mark.parametrize(
    "notes",
    [
        "A meander is a bend in a river",
        "The river floods every 10 years",
        "Rivers carry **mud** to the sea",
        "speed = distance / time",
    ],
)
def test_examinable_fact_outranks_a_plain_statement(notes):
    plain_fact, other_fact = parse_notes(f"Many people live beside rivers.\n{notes}").facts

    assert other_fact.importance > plain_fact.importance


def test_label_of_several_facts_is_not_their_key_term():
    facts = parse_notes("Liver: makes bile. Stores glycogen.").facts

    assert [fact.text[slice(*fact.key_term_span)] for fact in facts] == ["bile", "glycogen"]
