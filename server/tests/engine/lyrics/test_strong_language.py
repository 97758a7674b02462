import pytest

from earmark.engine.lyrics.strong_language import remove_strong_language


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Caesium is fucking reactive", "Caesium is reactive"),
        ("Caesium is reactive as fuck", "Caesium is reactive"),
        ("Sodium loses a fucking electron", "Sodium loses an electron"),
        ("Argon does not fucking react", "Argon does not react"),
        ("Mercury is a liquid wtf", "Mercury is a liquid"),
    ],
)
def test_emphatic_swear_word_is_deleted(text, expected):
    assert remove_strong_language(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Wood is a shit conductor",
        "The League did fuck all about Manchuria",
        "The theory of miasma is bullshit",
        "The duke was fucking the queen",
        "The soldier calls it “a fucking waste”",
    ],
)
def test_text_is_refused_when_deleting_would_change_it(text):
    assert remove_strong_language(text) is None
