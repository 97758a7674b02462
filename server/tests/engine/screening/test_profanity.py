import pytest

from earmark.engine.screening.profanity import find_strong_language


def find_words(text):
    return [text[start:end] for start, end in find_strong_language(text)]


@pytest.mark.parametrize(
    "word", ["Fucking", "bullshit", "sh1t", "$hit", "f u c k", "fuuuck", "f*ck", "f**k", "paki"]
)
def test_finds_strong_word(word):
    assert find_words(f"He wrote {word} there") == [word]


def test_finds_part_of_hyphenated_word():
    assert find_words("son-of-a-bitch") == ["bitch"]


def test_spans_are_code_point_offsets():
    assert find_strong_language("🎵 ﬁne shit") == [(6, 10)]


@pytest.mark.parametrize(
    "text",
    [
        "Scunthorpe makes steel and slag",
        "Shiite Muslims live along the Niger",
        "Friction retards the motion",
        "A chink of light",
        "Blue tits eat caterpillars",
        "Moby Dick, and the cock that crowed",
        "Bottom has the head of an ass",
        "C4H10, A55 and f = m*a",
    ],
)
def test_ignores_syllabus_word(text):
    assert find_words(text) == []
