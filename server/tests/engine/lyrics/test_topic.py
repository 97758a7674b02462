import pytest

from earmark.engine.lyrics.tokens import format_phrase
from earmark.engine.lyrics.topic import find_topic
from tests.engine.lyrics.builders import build_statement


def find_topic_text(*titles):
    statements = [
        build_statement("Osmosis moves water across a membrane"),
        build_statement("Roots absorb water by osmosis"),
    ]
    return format_phrase(find_topic(titles, statements))


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("GCSE Biology paper 1: cell transport notes", "cell transport"),
        ("B1 cell biology 🧬 (2)", "cell biology"),
        ("World War 2", "World War 2"),
        ("New Deal", "New Deal"),
        ("Flame tests", "Flame tests"),
        ("Sea level", "Sea level"),
        ("Ozymandias by Percy Shelley", "Ozymandias"),
        ("Theme B: IV. cell transport", "cell transport"),
        ("B cells", "B cells"),
        ("Required practical 3 osmosis", "osmosis"),
        ("Cell transport in photosynthesising microorganisms", "Cell transport"),
        ("fucking diffusion", "diffusion"),
    ],
)
def test_topic_is_taken_from_the_title(title, expected):
    assert find_topic_text(title) == expected


@pytest.mark.parametrize("title", ["", "My song", "Bio test 3", "asdfgh", "🔥🔥", "boring shit"])
def test_title_without_a_singable_topic_gives_way_to_the_central_term(title):
    assert find_topic_text(title) == "Osmosis"


def test_heading_is_used_when_the_title_is_generic():
    assert find_topic_text("Untitled", "Cell transport") == "Cell transport"


def test_title_that_repeats_a_reported_claim_is_not_the_topic():
    statements = [
        build_statement("The plague reached England in 1348"),
        build_statement("Mobs claimed that “foreigners poisoned the wells”", is_repeatable=False),
    ]

    assert format_phrase(find_topic(["Foreigners Poisoned The Wells"], statements)) == "plague"


@pytest.mark.parametrize("title", ["Myth: plants eat soil", "Myth: Plants Eat Soil"])
def test_myth_in_the_title_is_not_the_topic(title):
    assert "soil" not in find_topic_text(title).lower()


def test_subject_title_is_the_topic_of_unrelated_facts():
    nouns = ["Iron", "Oxygen", "Granite", "Insulin", "Methane", "Starch", "Nylon", "Quartz"]
    statements = [build_statement(f"{noun} is useful") for noun in nouns]

    assert format_phrase(find_topic(["Science facts"], statements)) == "Science facts"


@pytest.mark.parametrize("name", ["DNA", "Franklin"])
def test_name_in_the_title_takes_its_case_from_the_notes(name):
    statements = [build_statement("DNA was photographed by Franklin")]

    assert format_phrase(find_topic([name.lower()], statements)) == name
