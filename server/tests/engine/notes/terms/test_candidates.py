import pytest

from tests.support.key_terms import get_key_terms


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Light stays inside the glass by total internal reflection", "total internal reflection"),
        ("Farmers on the slopes are worried about soil erosion", "soil erosion"),
        ("The old treaty was replaced by the Peace of Westphalia", "Peace of Westphalia"),
        ("The trolley obeys Hooke's law for a while", "Hooke's law"),
        ("His first novel was “The Sound and the Fury”", "The Sound and the Fury"),
        ("Crowds in the square cheered Louis XVI", "Louis XVI"),
        ("Wealthy people kept a servant regardless", "servant"),
        ("On cold nights the water vapour crystallises", "water vapour"),
    ],
)
def test_blank_is_a_whole_term(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Sound travels through the air at 330 m/s", "330 m/s"),
        ("The journey south took 18 months", "18 months"),
        ("The mixture is kept between 35°C and 40°C", "35°C and 40°C"),
        ("The fleet sailed on 12 July", "12 July"),
        ("Most of the mills were built in the 19th century", "19th century"),
        ("The town was rebuilt between 1921 and 1924", "1921 and 1924"),
        ("An insect has six legs", "six"),
        ("The last switch was marked 450v", "450v"),
    ],
)
def test_blank_is_a_whole_date_or_quantity(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("The duel in Act 3 is started by Tybalt", "Tybalt"),
        ("There are two kinds of wave: transverse and longitudinal", "longitudinal"),
    ],
)
def test_incidental_number_is_not_blanked(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Alkenes can be recognised by -C=C-", "-C=C-"),
        ("Methane + oxygen → carbon dioxide + water", "carbon dioxide + water"),
        ("Any straight line can be written as y = mx + c on a graph", "mx + c"),
    ],
)
def test_blank_is_a_whole_formula_or_side(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("Macbeth: “Is this a dagger which I see before me”", "dagger"),
        ("Juliet: “Wherefore dost thou wear a mask tonight”", "mask"),
        ("Scrooge calls Christmas “a poor excuse”", "a poor excuse"),
    ],
)
def test_blank_is_the_image_of_a_quotation(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


@pytest.mark.parametrize(
    ("notes", "expected_term"),
    [
        ("When the wire gets hotter its resistance increases", "increases"),
        ("In an acid, litmus turns red", "red"),
    ],
)
def test_direction_or_result_is_blanked(notes, expected_term):
    assert get_key_terms(notes) == [expected_term]


def test_yes_or_no_cell_is_blanked_and_not_its_row():
    notes = "Organism\tHas a backbone\nFrog\tyes\nCrab\tno"

    assert get_key_terms(notes) == ["yes", "no"]


def test_fact_that_is_one_term_keeps_a_word_visible():
    assert get_key_terms("Natural selection") == ["selection"]
