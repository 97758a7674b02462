"""Punctuation and letter case that must survive, or be reworded, for a fact to stay true."""

import pytest

from tests.support.facts import read_facts


def test_year_before_a_percentage_is_not_a_range():
    assert read_facts("Asch 1951 – 75% conformed") == ["Asch 1951: 75% conformed"]


@pytest.mark.parametrize(
    ("notes", "expected_fact"),
    [
        ("Italy -> invaded Abyssinia -> in 1935", "Italy invaded Abyssinia – in 1935"),
        ("If a cell loses water -> the cell shrinks", "If a cell loses water, the cell shrinks"),
        ("1935 -> Italy invaded Abyssinia", "In 1935, Italy invaded Abyssinia"),
        ("Mary Seacole -> nurse in Crimea", "Mary Seacole: nurse in Crimea"),
        ("smoking -> increased risk of cancer", "Smoking → increased risk of cancer"),
    ],
)
def test_arrow_is_kept_only_where_it_means_leads_to(notes, expected_fact):
    assert read_facts(notes) == [expected_fact]


def test_names_in_a_merged_list_keep_their_capitals():
    assert read_facts("Poets", "- Frost", "- Blake", "- Browning") == [
        "Poets: Frost, Blake, Browning"
    ]


def test_name_that_is_also_a_word_keeps_its_capital_after_a_label():
    facts = read_facts("The pigs betray Boxer.", "Loyalty: Boxer never complains.")

    assert facts[-1] == "Loyalty: Boxer never complains"


def test_brackets_in_a_formula_do_not_end_a_sentence():
    assert read_facts("Ar = (80 x 11) + (20 x 10)") == ["Ar = (80 × 11) + (20 × 10)"]


def test_hard_wrapped_lines_without_full_stops_are_rejoined():
    facts = read_facts(
        "Parliament raised an army of its own and defeated the king at Naseby after",
        "three years of fighting",
        "",
        "Cromwell refused the crown when it was offered and governed the country as",
        "its protector",
    )

    assert [fact.split()[-1] for fact in facts] == ["fighting", "protector"]


@pytest.mark.parametrize(
    "passage",
    [
        "Now you have x, get y",
        "We need to know how to balance equations",
        "# Derivation\nThe molecule hits the wall",
        "In plant cells, this is made by the vacuole",
        "#ChemistryDefinitions",
        "[[Ionic bonding]]",
    ],
)
def test_passage_that_states_no_fact_alone_is_not_sung(passage):
    assert read_facts(passage, "# Iron", "Iron is a metal") == ["Iron is a metal"]


@pytest.mark.parametrize("markup", ["^a93ecb", "^[from the lesson]", ":thumbs_up:"])
def test_note_app_markup_is_removed(markup):
    assert read_facts(f"Iron is a metal. {markup}") == ["Iron is a metal"]


def test_number_of_a_heading_is_not_a_fact():
    assert read_facts("# Cells", "## 1. What is a gamete?", "A sex cell") == [
        "What is a gamete? A sex cell"
    ]


def test_numbers_inside_a_line_do_not_end_its_sentence():
    assert read_facts("Drawbacks of loans: 1. interest 2. risk") == [
        "Drawbacks of loans: 1. interest 2. risk"
    ]


def test_bar_divides_the_entries_of_a_line():
    assert read_facts("Gold is soft | Iron is hard") == ["Gold is soft", "Iron is hard"]


@pytest.mark.parametrize(
    "notes",
    [
        "T2 - T1 is the change in temperature",
        "Lactic Acid → carbon dioxide and water",
        "A council can set a max. rent for flats",
    ],
)
def test_operator_or_abbreviation_does_not_divide_a_fact(notes):
    assert read_facts(notes) == [notes]


def test_square_brackets_of_a_concentration_are_kept():
    assert read_facts("pH = −log[H⁺]") == ["pH = −log[H⁺]"]


def test_square_brackets_of_a_closed_interval_are_kept():
    assert read_facts("The domain is [0, 3]") == ["The domain is [0, 3]"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("till is unsorted n angular", "Till is unsorted and angular"),
        (
            "a star is stable cos gravity balances pressure",
            "A star is stable because gravity balances pressure",
        ),
        ("the sum of the first n terms is even", "The sum of the first n terms is even"),
        ("a common slip is using n instead of n − 1", "A common slip is using n instead of n − 1"),
        ("sin and cos have a period of 360°", "Sin and cos have a period of 360°"),
    ],
)
def test_shorthand_that_is_also_mathematics_is_read_by_its_neighbours(line, expected):
    assert read_facts(line) == [expected]


def test_modulus_bars_are_not_markup():
    assert read_facts("The series converges when |r| < 1") == ["The series converges when |r| < 1"]


@pytest.mark.parametrize("reminder", ["bring goggles money fri", "use for the 9 marker"])
def test_reminder_with_no_first_person_is_dropped(reminder):
    assert read_facts("Lithium burns with a crimson flame.", "", reminder) == [
        "Lithium burns with a crimson flame"
    ]


def test_pair_of_opposite_arrows_is_not_read_as_a_trend():
    facts = read_facts("An orbital holds two electrons.", "", "- Full 1s orbital: ↑↓")

    assert facts == ["An orbital holds two electrons"]
