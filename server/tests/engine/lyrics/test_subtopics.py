import pytest

from earmark.engine.lyrics.subtopics import build_subtopic_list
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_statement


def build_list_text(labels):
    statements = [build_statement(f"{label}: easy to find") for label in labels]
    return format_phrase(build_subtopic_list(statements, notes=""))


@pytest.mark.parametrize(
    ("labels", "expected"),
    [
        (["Granite", "Basalt", "Marble"], "Granite, basalt, marble"),
        (["Xylem", "Xylem", "Phloem", "Phloem"], "Xylem and phloem"),
        (
            ["Thermal stores", "Elastic stores", "Kinetic stores"],
            "Thermal, elastic, kinetic stores",
        ),
    ],
)
def test_compared_subjects_are_listed(labels, expected):
    assert build_list_text(labels) == expected


def test_list_is_not_cut_short_when_there_are_too_many_subjects():
    assert build_list_text(["Granite", "Basalt", "Marble", "Slate", "Chalk"]) == ""


def test_aspects_of_one_subject_are_not_listed():
    assert build_list_text(["Causes", "Impacts", "Responses"]) == ""


def test_question_words_are_not_listed():
    texts = ["What is an ion? A charged atom", "Why is neon inert? A full shell", "Argon is a gas"]
    statements = [build_statement(text) for text in texts]

    assert build_subtopic_list(statements, notes="") == ()
