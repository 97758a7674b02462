import pytest

from earmark.engine.lyrics.questions import list_questions
from earmark.engine.lyrics.tokens import format_phrase
from earmark.engine.notes.types import FactKind
from tests.engine.lyrics.builders import build_statement


def list_texts(marked_text, **fields):
    exchanges = list_questions(build_statement(marked_text, **fields))
    return [format_phrase(exchange.question + exchange.answer) for exchange in exchanges]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The {pancreas} makes insulin", "what makes insulin? The pancreas"),
        ("{Fleming} discovered penicillin", "who discovered penicillin? Fleming"),
        ("Energy is measured in {joules}", "what is energy measured in? joules"),
        ("The cell wall is made of {cellulose}", "what is the cell wall made of? cellulose"),
        ("Glycogen is stored in the {liver}", "where is glycogen stored? in the liver"),
        ("The treaty was signed in {1919}", "when was the treaty signed? in 1919"),
        ("Ribosomes make {proteins}", "what do ribosomes make? proteins"),
        ("The unit of force is the {newton}", "what is the unit of force? the newton"),
        ("The war ended in {1945}", "The war ended when? in 1945"),
        ("Xylem: hollow dead {tubes}", "hollow dead tubes? That’s xylem"),
        ("Circumference = {2πr}", "Circumference = what? 2πr"),
        ("An {ion} is an atom with a charge", "what is an ion? an atom with a charge"),
    ],
)
def test_fact_becomes_a_question_and_its_answer(text, expected):
    assert expected in list_texts(text)


def test_written_question_is_kept():
    text = "What forms at the cathode? {Lead}"

    assert list_texts(text, kind=FactKind.QUESTION_AND_ANSWER) == [
        "What forms at the cathode? Lead"
    ]


def test_question_keeps_the_label_of_its_fact():
    texts = list_texts("Series circuits: the {current} is the same everywhere")

    assert "Series circuits: what is the same everywhere? the current" in texts


def test_myth_is_not_asked_about():
    assert list_texts("Myth: the {Sun} orbits the Earth") == []


def test_unrepeatable_fact_is_not_asked_about():
    assert list_texts("The {pancreas} makes insulin", is_repeatable=False) == []


def test_uncertain_verb_gives_no_subject_question():
    assert not any("which ones" in text for text in list_texts("Heart pumps blood round body"))


def test_plural_term_is_asked_for_with_are():
    texts = list_texts("{Stomata}: small pores in a leaf", kind=FactKind.DEFINITION)

    assert "what are stomata? small pores in a leaf" in texts


@pytest.mark.parametrize(
    "text",
    ["{Diffusion} does not need energy", "{Yeast} is a small fungus", "The {birth rate} is low"],
)
def test_subject_is_not_asked_for_when_many_things_would_fit(text):
    subject = text[text.index("{") + 1 : text.index("}")]

    assert not any(question.endswith(subject) for question in list_texts(text))


def test_noun_inside_a_longer_phrase_is_not_asked_for():
    texts = list_texts("Rent was paid by tenants in the form of {grain}")

    assert not any(text.endswith("? grain") for text in texts)


def test_equation_to_be_solved_is_not_asked_about():
    assert list_texts("x² + 3x + 2 = 0") == []


def test_making_of_a_drug_is_not_asked_about():
    assert list_texts("Heroin is made from {morphine}") == []


def test_acronym_is_asked_for_its_expansion_and_not_the_reverse():
    texts = list_texts("{CPU}: central processing unit", kind=FactKind.DEFINITION)

    assert texts == ["what does CPU mean? central processing unit"]


def test_predicate_is_not_asked_for_as_a_meaning():
    texts = list_texts("{TVA}: built dams in the valley", kind=FactKind.DEFINITION)

    assert not any("mean?" in text for text in texts)
