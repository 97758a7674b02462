import pytest

from earmark.engine.lyrics.rearrangements import list_rearrangements
from earmark.engine.lyrics.tokens import format_phrase
from earmark.engine.notes.types import FactKind
from tests.engine.lyrics.builders import build_statement


def list_texts(marked_text, **fields):
    return list(map(format_phrase, list_rearrangements(build_statement(marked_text, **fields))))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("In 1928, Fleming discovered penicillin", "Fleming discovered penicillin, in 1928"),
        ("The war ended in 1945", "In 1945, the war ended"),
        ("A gas expands when it is heated", "When it is heated, a gas expands"),
        ("Neutralisation makes salt and water", "Neutralisation makes water and salt"),
        ("The unit of force is the newton", "The newton is the unit of force"),
        ("An {ion} is an atom with a charge", "An atom with a charge – that’s an ion"),
    ],
)
def test_simple_sentence_is_reordered(text, expected):
    assert list_texts(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "A current flows only if the circuit is complete",
        "The king did not abdicate because he was ill",
        "In 1961, Kennedy promised a landing on the Moon",
        "The peasants resented the tax that was introduced in 1380",
        "Proteins are made by transcription and translation",
        "The first two colours are red and orange",
        "{Yeast} is a small fungus",
        "Farming causes loss of habitat and noise",
    ],
)
def test_sentence_whose_meaning_could_change_is_not_reordered(text):
    assert list_texts(text) == []


@pytest.mark.parametrize("kind", [FactKind.STEP, FactKind.QUOTATION])
def test_steps_and_quotations_are_not_reordered(kind):
    assert list_texts("A gas expands when it is heated", kind=kind) == []
