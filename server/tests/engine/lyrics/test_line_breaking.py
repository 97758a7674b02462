import pytest

from earmark.engine.lyrics.fluency import score_fluency, score_pause
from earmark.engine.lyrics.line_breaking import divide_phrase
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_statement

METRE = Metre(target_syllable_count=9, max_syllable_count=12)


def list_divisions(text):
    divisions = divide_phrase(build_statement(text).phrase, METRE)
    return [[format_phrase(line) for line in division.lines] for division in divisions]


def collect_possible_lines(text):
    return {line for division in list_divisions(text) for line in division}


def test_line_breaks_before_a_relative_clause():
    divisions = list_divisions("A catalyst is a substance that speeds up a chemical reaction")

    assert divisions[0] == ["A catalyst is a substance", "that speeds up a chemical reaction"]


@pytest.mark.parametrize(
    ("text", "false_line"),
    [
        ("Ptolemy believed that the planets orbit the Earth", "the planets orbit the Earth"),
        ("Medieval doctors thought bad air caused the plague", "bad air caused the plague"),
        ("A common misconception: heavy objects fall faster", "heavy objects fall faster"),
        ("Antibiotics can never destroy a dangerous virus", "destroy a dangerous virus"),
        ("For steady acceleration, v² = u² + 2as", "For steady acceleration, v² = u²"),
        (
            "In the summer, days are longer, and in the winter, days are shorter",
            "days are longer, and in the winter,",
        ),
    ],
)
def test_no_candidate_line_is_false_when_read_alone(text, false_line):
    assert false_line not in collect_possible_lines(text)


def test_no_candidate_line_ends_with_an_article_or_preposition():
    lines = collect_possible_lines(
        "Arteries carry the blood from the heart to the rest of the body"
    )

    assert not any(line.endswith((" the", " from", " to", " of")) for line in lines)


def test_answer_has_its_own_line():
    assert list_divisions("What forms at the cathode? Lead") == [
        ["What forms at the cathode?", "Lead"]
    ]


def test_initials_stay_with_their_surname():
    lines = collect_possible_lines("The play was written by J.B. Priestley after the war had ended")

    assert not any(line.endswith("J.B.") for line in lines)


def test_poem_breaks_at_its_own_line_end():
    divisions = list_divisions("“Tyger Tyger, burning bright, / In the forests of the night”")

    assert divisions[0] == ["“Tyger Tyger, burning bright,", "In the forests of the night”"]


def test_fluency_model_prefers_english_word_order():
    phrase = build_statement("The heart pumps blood to the lungs").phrase

    assert score_fluency(phrase) > score_fluency(phrase[::-1])


def test_fluency_model_expects_a_pause_before_a_conjunction_and_not_after_an_article():
    phrase = build_statement("The ice melts but the rock remains").phrase

    assert score_pause(phrase, 3) > score_pause(phrase, 5)


def test_number_that_opens_a_clause_is_not_a_line_by_itself():
    assert "75%" not in collect_possible_lines("75% went up to 350V, and 25% to 200V")


def test_no_candidate_line_ends_one_word_after_a_label():
    lines = collect_possible_lines("Wave frequency: number of waves that pass a point each second")

    assert "Wave frequency: number" not in lines


def test_line_breaks_at_a_spaced_hyphen():
    divisions = list_divisions("Factory workers check every stage - faults are discovered early on")

    assert divisions[0] == ["Factory workers check every stage –", "faults are discovered early on"]


def test_function_stays_with_its_argument():
    lines = collect_possible_lines("2 sin x sin y = cos (x − y) − cos (x + y)")

    assert not any(line.endswith(("sin", "cos")) for line in lines)
