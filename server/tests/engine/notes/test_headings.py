from earmark.engine.notes.parser import parse_notes
from tests.support.facts import read_facts


def test_predicate_takes_the_subject_of_its_heading():
    assert read_facts("Arteries", "- carry blood away from the heart") == [
        "Arteries carry blood away from the heart"
    ]


def test_generic_clause_keeps_a_contrasted_heading():
    assert read_facts("Solids", "- particles are close", "Gases", "- particles are far apart") == [
        "Solids: particles are close",
        "Gases: particles are far apart",
    ]


def test_title_is_not_repeated_on_complete_facts():
    assert read_facts("# Electricity", "- V = IR", "- Current is measured in amps") == [
        "V = IR",
        "Current is measured in amps",
    ]


def test_aspect_headings_name_their_topic():
    assert read_facts("# Floods", "## Effects", "### Short-term", "- loss of crops") == [
        "Short-term effects of floods: loss of crops"
    ]


def test_short_items_become_one_fact():
    assert read_facts("Types of rock", "- Igneous", "- Sedimentary", "- Metamorphic") == [
        "Types of rock: igneous, sedimentary, metamorphic"
    ]


def test_negated_item_is_not_merged_into_a_list():
    assert read_facts("Gases", "- no fixed shape", "- low density") == [
        "Gases: no fixed shape",
        "Gases: low density",
    ]


def test_condition_stays_on_each_item():
    assert read_facts(
        "If the water is too hot:", "- the enzymes denature", "- the rate is zero"
    ) == [
        "If the water is too hot: the enzymes denature",
        "If the water is too hot: the rate is zero",
    ]


def test_plus_and_minus_bullets_are_advantages_and_disadvantages():
    assert read_facts("Nuclear power", "+ reliable", "- waste is hard to store") == [
        "Advantage of nuclear power: reliable",
        "Disadvantage of nuclear power: waste is hard to store",
    ]


def test_definition_under_a_heading_keeps_its_term():
    assert read_facts("## Latent heat", "The energy absorbed when a solid is melted.") == [
        "Latent heat: the energy absorbed when a solid is melted"
    ]


def test_timeline_entry_keeps_its_date():
    assert read_facts("1066 - William was crowned", "1215: Magna Carta") == [
        "In 1066, William was crowned",
        "1215: Magna Carta",
    ]


def test_unmarked_headings_divide_a_comparison():
    assert read_facts("ionic", "high melting point", "covalent", "low melting point") == [
        "Ionic: high melting point",
        "Covalent: low melting point",
    ]


def test_guessed_section_ends_at_a_line_with_its_own_subject():
    facts = read_facts("sound", "needs a medium", "wave speed = frequency x wavelength")

    assert facts == ["Sound needs a medium", "Wave speed = frequency × wavelength"]


def test_label_does_not_cover_the_next_entry_on_its_line():
    assert read_facts("live = brown, neutral = blue") == ["Live is brown", "Neutral is blue"]


def test_last_numbered_item_does_not_label_the_lines_after_it():
    facts = read_facts("1) prophase - chromosomes condense", "2) metaphase - line up", "V = IR")

    assert facts[-1] == "V = IR"


def test_steps_share_a_sequence():
    notes = "Method\n1. Add the acid to a clean beaker\n2. Stir in the oxide until it is in excess"

    assert [fact.sequence_index for fact in parse_notes(notes).facts] == [0, 0]


def test_numbered_statements_are_not_a_sequence():
    notes = "Metals\n1. Iron is magnetic\n2. Mercury is a liquid"

    assert [fact.sequence_index for fact in parse_notes(notes).facts] == [None, None]


def test_topic_omits_paper_numbers():
    assert parse_notes("ELECTRICITY paper 1!!!\nV=IR\nQ=It").topic == "Electricity"


def test_hard_wrapped_sentence_is_rejoined():
    assert read_facts(
        "Rainforests grow near the equator, where the temper-", "ature stays high all year."
    ) == ["Rainforests grow near the equator, where the temperature stays high all year"]


def test_unpunctuated_lines_are_not_joined():
    assert read_facts("only a tenth of the biomass is passed on", "plants are producers") == [
        "Only a tenth of the biomass is passed on",
        "Plants are producers",
    ]


def test_equals_sign_after_a_name_and_a_symbol_is_kept():
    assert read_facts("Hooke's law F=ke") == ["Hooke's law F = ke"]


def test_comment_after_an_equation_is_not_given_to_the_heading():
    assert read_facts("Forces", "- momentum = mass x velocity", "- always conserved") == [
        "Momentum = mass × velocity. Always conserved"
    ]
