import pytest

from tests.support.key_terms import get_key_terms


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Many couples in the country were fined under the one child policy", "one child policy"),
        ("Thousands of Haitians later caught cholera", "cholera"),
        ("Symbols: the old lighthouse on the cliff", "lighthouse"),
    ],
)
def test_generic_noun_is_not_blanked(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


def test_example_is_not_blanked():
    assert get_key_terms("Most enzymes, such as catalase, work best when warm") == ["enzymes"]


def test_item_of_a_list_is_not_blanked():
    notes = "Chloroplasts, vacuoles and ribosomes all sit in the cytoplasm"

    assert get_key_terms(notes) == ["cytoplasm"]


def test_comma_after_an_opening_clause_does_not_start_a_list():
    notes = "After a long run, lactic acid builds and hurts the legs"

    assert get_key_terms(notes) == ["lactic acid"]


def test_wordy_cell_is_tested_by_its_term():
    notes = "Disease\tTreatment\nCholera\ta short course of antibiotics"

    assert get_key_terms(notes) == ["antibiotics"]


def test_speaker_of_a_quotation_is_not_blanked():
    assert get_key_terms("Banquo: “the instruments of darkness tell us things”") == ["darkness"]


def test_cell_beside_a_quotation_is_not_blanked():
    notes = "Quote\tSpeaker\n“the instruments of darkness tell us things”\tBanquo"

    assert get_key_terms(notes) == ["darkness"]


def test_term_that_the_card_gives_away_is_not_blanked():
    assert get_key_terms("A catalyst catalyses the breakdown of starch") == ["starch"]


def test_blank_covers_the_acronym_of_its_term():
    notes = "Gross domestic product (GDP) is the value of everything that a country makes"

    assert get_key_terms(notes) == ["Gross domestic product (GDP)"]


def test_meaning_of_a_symbol_is_blanked():
    assert get_key_terms("The green light across the bay symbolises hope") == ["hope"]


def test_topic_is_blanked_only_in_its_definition():
    notes = (
        "# Mitosis\n"
        "Mitosis is a division that makes identical cells.\n"
        "Mitosis is followed by cytokinesis.\n"
        "Mitosis is needed for growth."
    )

    assert get_key_terms(notes) == ["Mitosis", "cytokinesis", "growth"]


def test_misspelt_word_is_not_blanked():
    assert get_key_terms("Two goods that people use togather are complements.") == ["complements"]


def test_title_of_a_section_is_not_blanked():
    notes = "Identifying specific ions: using precipitation to show what a solution holds"

    assert get_key_terms(notes) == ["precipitation"]


def test_condition_over_an_arrow_is_not_part_of_the_products():
    assert get_key_terms("2AgCl → (sunlight) 2Ag + Cl₂") == ["2Ag + Cl₂"]


def test_second_of_two_comparatives_is_blanked():
    notes = "Heavier objects feel a greater downwards pull, and light ones a small downwards pull."

    assert get_key_terms(notes) == ["greater"]


def test_subject_is_blanked_when_its_verb_is_only_a_passive():
    assert get_key_terms("Oxygen is released as a by-product.") == ["Oxygen"]
