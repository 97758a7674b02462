from dataclasses import replace
from uuid import uuid4

import pytest

from earmark.engine.lyrics.types import LineRole
from earmark.quiz.cards import build_cards
from tests.support.fake_engine import build_lyric_line, build_timed_line


def build_section_cards(*sections):
    lines = [(line, index) for index, section in enumerate(sections) for line in section]
    timed_lines = [
        build_timed_line(line, line_index, section_index)
        for line_index, (line, section_index) in enumerate(lines)
    ]
    return build_cards(uuid4(), timed_lines)


def format_prompt(card):
    return " ".join("___" if word["isKeyTerm"] else word["text"] for word in card.words)


def test_card_spans_every_line_of_its_fact():
    [card] = build_section_cards(
        [build_lyric_line("The army was cut", key_index=None), build_lyric_line("to 100,000")]
    )

    assert format_prompt(card) == "The army was cut to ___"
    assert (card.line_index, card.start_ms, card.end_ms) == (0, 0, 1200)


def test_card_starts_with_the_label_that_its_line_does_not_repeat():
    label = build_lyric_line("Against:", key_index=None)
    line = replace(build_lyric_line("hospices relieve pain"), context_words=label.words)

    [card] = build_section_cards([line])

    assert format_prompt(card) == "Against: hospices relieve ___"


def test_card_drops_the_connective_after_its_label():
    label = build_lyric_line("Against:", key_index=None)
    line = replace(build_lyric_line("also hospices relieve pain"), context_words=label.words)

    [card] = build_section_cards([line])

    assert format_prompt(card) == "Against: hospices relieve ___"


def test_repeated_chorus_gives_one_card():
    chorus = [build_lyric_line("Ribosomes make proteins")]

    cards = build_section_cards(chorus, chorus)

    assert [format_prompt(card) for card in cards] == ["Ribosomes make ___"]


def test_echo_is_not_part_of_the_card():
    [card] = build_section_cards(
        [build_lyric_line("Ribosomes make proteins"), build_lyric_line("proteins", LineRole.ECHO)]
    )

    assert format_prompt(card) == "Ribosomes make ___"


def test_fact_without_key_term_gives_no_card():
    assert build_section_cards([build_lyric_line("It is small", key_index=None)]) == []


def test_fact_that_is_only_its_key_term_gives_no_card():
    assert build_section_cards([build_lyric_line("Mitosis")]) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Enzymes, like any enzyme", "___ like any ___"),
        ("An enzyme-substrate complex needs enzymes", "An ___ complex needs ___"),
        ("Macbeth’s wife taunts Macbeth", "___ wife taunts ___"),
        ("Viruses spread as a virus", "___ spread as a ___"),
        ("Gases expand like any gas", "___ expand like any ___"),
        ("Antibodies bind like this antibody", "___ bind like this ___"),
        ("A reaction forms an ion", "A reaction forms an ___"),
        ("Pi is 3.14 and not 3", "Pi is 3.14 and not ___"),
    ],
)
def test_other_occurrences_of_key_term_are_blank_too(text, expected):
    [card] = build_section_cards([build_lyric_line(text)])

    assert format_prompt(card) == expected
