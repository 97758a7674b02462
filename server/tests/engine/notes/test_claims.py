import pytest

from earmark.engine.notes.parser import parse_notes
from tests.support.facts import read_facts

FACT = "Iron is a metal"


def test_belief_keeps_its_holder():
    assert read_facts("Galen thought:", "- blood was made in the liver") == [
        "Galen thought blood was made in the liver"
    ]


def test_belief_heading_stays_on_full_sentences():
    assert read_facts("Hindu beliefs", "- The soul is reborn after death.") == [
        "Hindu beliefs: the soul is reborn after death"
    ]


@pytest.mark.parametrize(
    "notes",
    [
        "Myth: Bats are blind.",
        "Bats are blind - false",
        "Bats are blind. FALSE",
        "- Bats are blind\n  - False",
        "True or false?\n1. Bats are blind (F)",
    ],
)
def test_false_claim_is_denied(notes):
    assert read_facts(notes) == ["It is not true that bats are blind"]


def test_denial_is_not_repeatable():
    assert not parse_notes("Myth: Bats are blind.").facts[0].is_repeatable


@pytest.mark.parametrize("heading", ["True or false?", "Common mistakes", "Misconceptions"])
def test_claim_without_a_verdict_is_left_out(heading):
    assert read_facts(FACT, "", heading, "- Mass and weight are the same thing") == [FACT]


@pytest.mark.parametrize(
    "options",
    ["a) stomach\nb) liver ✓", "A stomach\nB liver (correct)", "a) stomach\nb) liver\nAnswer: b"],
)
def test_only_the_correct_option_is_sung(options):
    assert read_facts("Which organ makes bile?", options) == ["Which organ makes bile? Liver"]


def test_unmarked_options_are_left_out():
    assert read_facts(FACT, "Which organ makes bile?", "a) stomach", "b) liver") == [FACT]


@pytest.mark.parametrize(
    "notes",
    [
        "Q: What is the unit of force? A: The newton.",
        "Q1. What is the unit of force\nA1. The newton",
        "what is the unit of force - the newton",
        "- What is the unit of force?\n  - The newton",
    ],
)
def test_answer_keeps_its_question(notes):
    assert read_facts(notes) == ["What is the unit of force? The newton"]


@pytest.mark.parametrize(
    "notes",
    [
        "Nazi beliefs\n- Jews were to blame for the defeat",
        "Segregationists claimed that Black people were inferior",
        'One poster said "immigrants are taking your jobs"',
    ],
)
def test_reported_hateful_claim_is_not_repeatable(notes):
    assert [fact.is_repeatable for fact in parse_notes(notes).facts] == [False]


def test_hateful_claim_that_continues_a_report_is_left_out():
    assert read_facts("Many people believed a rumour. Jews had poisoned the wells.") == [
        "Many people believed a rumour"
    ]


def test_religious_belief_is_repeatable():
    assert parse_notes("Many Christians believe life is sacred").facts[0].is_repeatable


@pytest.mark.parametrize(
    ("notes", "is_sensitive"),
    [
        ("The genocide lasted 100 days", True),
        ("About 9,000 people died in the earthquake", True),
        ("Antibiotics kill bacteria. Xylem is made of dead cells.", False),
        ("The death rate falls in stage 2. The death rate is low in stage 4.", False),
        ("Shakespeare died in 1616", False),
    ],
)
def test_only_human_suffering_is_sensitive(notes, is_sensitive):
    assert parse_notes(notes).is_sensitive is is_sensitive


@pytest.mark.parametrize(
    "notes", ["Newtons are the unit of force (F)", "Pitch depends on the rate (f), not on volume"]
)
def test_symbol_in_brackets_is_not_a_verdict(notes):
    assert read_facts(notes) == [notes]


def test_claim_before_a_rebuttal_is_denied():
    facts = read_facts("Plants only respire at night. This is wrong: plants respire all the time.")

    assert facts == [
        "It is not true that plants only respire at night",
        "Plants respire all the time",
    ]


def test_answer_to_an_elliptical_question_is_left_out():
    facts = read_facts(
        "Q: What is the gradient at a minimum?",
        "A: zero",
        "Q: and a maximum?",
        "A: the gradient is zero too",
    )

    assert facts == ["What is the gradient at a minimum? Zero"]
