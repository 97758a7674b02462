import pytest

from tests.support.facts import read_facts


@pytest.mark.parametrize(
    "notes",
    [
        "Front: What is the unit of force?\nBack: The newton",
        "q - what is the unit of force\na - the newton",
        "Q1) What is the unit of force? A) The newton",
        "Q. What is the unit of force\nAns. The newton",
        "FRONT\nWhat is the unit of force?\nBACK\nThe newton",
        "Card 1\nQuestion: What is the unit of force?\nAnswer: The newton",
        "What is the unit of force?::The newton",
        "What is the unit of force? #flashcard\nThe newton",
        "What is the unit of force?\n?\nThe newton",
    ],
)
def test_question_card_is_one_fact(notes):
    assert read_facts(notes) == ["What is the unit of force? The newton"]


@pytest.mark.parametrize(
    "notes",
    [
        "Front: Allele\nBack: a version of a gene",
        "Term: Allele\nDefinition: a version of a gene",
        "Allele:::a version of a gene",
        "Allele;;a version of a gene",
    ],
)
def test_term_card_is_a_definition(notes):
    assert read_facts(notes) == ["Allele: a version of a gene"]


def test_first_of_several_options_is_not_an_answer():
    facts = read_facts("Iron is a metal", "Q: Which organ makes bile?", "A) stomach", "B) liver")

    assert facts == ["Iron is a metal"]


def test_answer_is_not_the_heading_of_the_next_numbered_question():
    facts = read_facts(
        "1. Which metal is liquid?", "Mercury", "2. Which gas is lightest?", "Hydrogen"
    )

    assert facts == ["Which metal is liquid? Mercury", "Which gas is lightest? Hydrogen"]


def test_set_on_one_line_is_split_into_cards():
    facts = read_facts("allele - a gene variant;gamete - a sex cell;zygote - a fertilised egg;")

    assert facts == ["Allele: a gene variant", "Gamete: a sex cell", "Zygote: a fertilised egg"]
