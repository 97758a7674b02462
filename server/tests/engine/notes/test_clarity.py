import pytest

from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.types import UnusableNotesError
from tests.support.facts import read_facts

CLEAR_FACT = "Copper conducts electricity"


def read_beside_clear_fact(*lines):
    return read_facts(f"{CLEAR_FACT}.", "", *lines)


def get_last_fact(*lines):
    return parse_notes("\n".join(lines)).facts[-1]


@pytest.mark.parametrize(
    "line",
    [
        "Sheila is a good example of the",
        "Metal atoms are held together by",
        "# Springs\nWhere k is the spring constant in newtons per metre.",
        "Metals are ranked by how fast they give off by how fast they give off hydrogen.",
    ],
)
def test_unfinished_or_garbled_sentence_is_left_out(line):
    assert read_beside_clear_fact(line) == [CLEAR_FACT]


@pytest.mark.parametrize(
    "line",
    [
        "At the time Latin was the language of science.",
        "The speed can be found using the following equation.",
    ],
)
def test_sentence_that_refers_to_something_unsung_is_left_out(line):
    assert read_beside_clear_fact(line) == [CLEAR_FACT]


@pytest.mark.parametrize(
    "lines",
    [
        ["A trolley of mass 2 kg is pushed by a force of 10 N."],
        ["Speed = 50 × 6 = 300 m/s"],
        ["Prove that the sum of two odd numbers is even."],
        ["# Question 3", "The rod is heated for a minute."],
        ["- Indicators: understanding how the colour depends on pH"],
        ["total = getTotal(prices)"],
    ],
)
def test_exercise_is_left_out(lines):
    assert read_beside_clear_fact(*lines) == [CLEAR_FACT]


@pytest.mark.parametrize(
    "line",
    [
        "Protein is what muscle is made of",
        "The second law says that force equals mass times acceleration",
        "To find the mean, calculate the total and divide by the count",
        "Like poles repel each other",
        "Carrots are rich in vitamin a",
        "The second world war ended in 1945",
        "Antigens are markers on the surface of a cell",
        "In chapter 9 the boys kill Simon",
        "God gave people free will",
        "Current isn't used up",
        "(1 + x)² = 1 + 2x + x²",
        "g = 9.8 N/kg",
        "π = 3.14",
        "1 km = 1000 m",
        "c = 3 × 10⁸ m/s",
        "1/2 = 0.5 = 50%",
    ],
)
def test_fact_that_resembles_an_unclear_one_is_kept(line):
    assert read_beside_clear_fact(line) == [CLEAR_FACT, line]


def test_unclear_sentence_is_counted_as_left_out():
    parsed = parse_notes(f"{CLEAR_FACT}.\n\nAt the time Latin was the language of science.")

    assert len(parsed.unreadable_passages) == 1


def test_sentence_with_an_unexplained_subject_is_more_doubtful():
    named_fact = get_last_fact("# Andrew Jackson", "Jackson vetoed the charter in 1832.")
    vague_fact = get_last_fact("# Andrew Jackson", "The bank then lost its charter in 1832.")

    assert vague_fact.doubt > named_fact.doubt


def test_definite_subject_keeps_its_heading():
    facts = read_facts(
        "# Extracting aluminium",
        "The anode is made of carbon, which reacts with the oxygen to produce carbon dioxide.",
        "# Purifying copper",
        "The anode is made of impure copper, which slowly dissolves into the solution.",
    )

    assert facts[0].startswith("Extracting aluminium: the anode")


def test_date_of_a_lesson_is_not_sung_as_the_date_of_its_facts():
    assert read_facts("# Sept. 30, 2024", "- Prices signal what is scarce") == [
        "Prices signal what is scarce"
    ]


def test_unclear_sentence_does_not_remove_the_one_that_it_follows():
    assert read_facts(f"{CLEAR_FACT}. This can be shown using the following equation.") == [
        CLEAR_FACT
    ]


def test_table_of_contents_is_refused():
    with pytest.raises(UnusableNotesError, match="no_facts"):
        parse_notes("# Sampling\n## Random sampling\n## Quota sampling\n## Stratified sampling")


def test_hateful_claim_without_its_holder_is_left_out():
    assert read_beside_clear_fact("# Removal", "Cherokees are inferior to settlers.") == [
        CLEAR_FACT
    ]
