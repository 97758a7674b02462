import pytest

from earmark.engine.notes.parser import parse_notes
from tests.support.facts import read_facts


def test_adjective_label_does_not_become_a_subject():
    assert read_facts("Selectively permeable: controls what enters the cell") == [
        "Selectively permeable: controls what enters the cell"
    ]


def test_list_of_nouns_does_not_become_a_predicate():
    assert read_facts("Parietal lobes: touch and body position") == [
        "Parietal lobes: touch and body position"
    ]


def test_description_under_a_topic_keeps_the_topic():
    facts = read_facts(
        "Arteries", "\tThick walls", "\t\tTo withstand high pressure", "Veins", "\tWide lumen"
    )

    assert facts[0] == "Arteries, thick walls: to withstand high pressure"


def test_reason_keeps_the_question_heading_that_it_answers():
    facts = read_facts("# The Armada", "## Why it failed", "- English ships were faster")

    assert facts == ["The Armada, why it failed: English ships were faster"]


def test_theory_keeps_the_dated_name_above_it():
    facts = read_facts(
        "# John Dalton - 1808", "Atoms are solid spheres.", "# Bohr", "Electrons orbit in shells."
    )

    assert facts[0] == "John Dalton - 1808: atoms are solid spheres"


def test_religion_is_not_repeated_before_a_sentence_that_names_it():
    assert read_facts("# Hinduism", "For Hindus, worship is a daily part of life.") == [
        "For Hindus, worship is a daily part of life"
    ]


def test_line_after_a_cross_is_left_out_and_not_denied():
    parsed = parse_notes("Milgram tested obedience in 1963.\n❌ participants were deceived")

    assert [fact.text for fact in parsed.facts] == ["Milgram tested obedience in 1963"]


def test_syllabus_point_gives_the_fact_that_it_states():
    assert read_facts("State that HIV infection may lead to AIDS") == [
        "HIV infection may lead to AIDS"
    ]


def test_reminder_above_a_list_is_not_its_label():
    facts = read_facts(
        "# pe mock tues", "## Slow twitch", "- lots of myoglobin", "- rich blood supply"
    )

    assert not any("mock" in fact for fact in facts)


def test_subtitle_is_not_sung_without_its_title():
    facts = read_facts(
        "# Ozymandias - Shelley", "- the statue is broken", "# London", "- the streets are mapped"
    )

    assert facts[0] == "Ozymandias, Shelley: the statue is broken"


def test_equality_of_two_quantities_keeps_its_sign():
    assert read_facts("angle of incidence = angle of reflection") == [
        "Angle of incidence = angle of reflection"
    ]


def test_dash_between_two_quantities_is_not_a_label():
    assert read_facts("# Net trade", "- exports - imports") == ["Net trade: exports - imports"]


def test_stance_replaces_the_stance_that_it_is_nested_under():
    facts = read_facts(
        "# Flow production", "- Advantages", "  - Disadvantages", "    - machinery is expensive"
    )

    assert facts == ["Disadvantages of flow production: machinery is expensive"]


def test_condition_keeps_the_question_that_it_answers():
    facts = read_facts(
        "## When does the method fail?", "- The graph oscillates.", "- The gradient is zero."
    )

    assert facts[0] == "When does the method fail? The graph oscillates"


def test_trait_keeps_the_part_of_the_play_that_it_belongs_to():
    facts = read_facts(
        "# Macbeth", "## Beginning of the play, before the murder", "- loyal and brave"
    )

    assert facts == ["Macbeth, beginning of the play, before the murder: loyal and brave"]


def test_every_item_keeps_the_purpose_above_it():
    facts = read_facts(
        "To focus on a near object:", "- the ciliary muscles contract", "- the ligaments loosen"
    )

    assert facts[1] == "To focus on a near object: the ligaments loosen"


@pytest.mark.parametrize("line", ["VpIp = VsIs (if efficient)", "June 1948 - May 1949"])
def test_symbol_between_two_like_things_is_not_a_label(line):
    assert read_facts("# Topic X", f"- {line}")[0].endswith(line)


def test_term_that_ends_in_a_generic_word_stays_whole():
    assert read_facts("blue notes: flattened thirds and sevenths") == [
        "Blue notes: flattened thirds and sevenths"
    ]


def test_label_that_its_predicate_repeats_is_not_the_subject():
    assert read_facts("Efficiency: increases efficiency through competition") == [
        "Efficiency: increases efficiency through competition"
    ]


def test_subheading_that_recurs_keeps_the_heading_above_it():
    facts = read_facts(
        "# Carbonates",
        "- Reactive metals:",
        "  - no decomposition",
        "# Nitrates",
        "- Reactive metals:",
        "  - nitrite and oxygen form",
    )

    assert facts[0] == "Carbonates, reactive metals: no decomposition"
