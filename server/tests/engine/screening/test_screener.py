import tomllib
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.screening.screener import TextScreener

CASES = tomllib.loads((Path(__file__).parent / "cases.toml").read_text(encoding="utf-8"))
HARMFUL_CASES = [
    (category, text) for category, texts in CASES["harmful_texts"].items() for text in texts
]
LONG_NOTES = "\n".join(
    f"Step {number}: water moves from the root to leaf {number} through the xylem."
    for number in range(20)
)

screen_text = TextScreener().screen_text


@pytest.mark.parametrize("title", CASES["harmless_titles"])
def test_allows_syllabus_title(title):
    assert not screen_text(title).is_blocked


@pytest.mark.parametrize("topic", CASES["harmless_notes"])
def test_allows_notes_on_sensitive_topic(topic):
    assert not screen_text(CASES["harmless_notes"][topic]).is_blocked


@pytest.mark.parametrize("aside", CASES["harmless_asides"])
def test_allows_informal_aside_in_notes(aside):
    assert not screen_text(f"{LONG_NOTES}\n{aside}").is_blocked


@pytest.mark.parametrize(("expected_category", "text"), HARMFUL_CASES)
def test_blocks_short_text_with_its_category(expected_category, text):
    assert screen_text(text).category == expected_category


@pytest.mark.parametrize("text", [text for _, text in HARMFUL_CASES])
def test_blocks_one_line_inside_long_notes(text):
    assert screen_text(f"{LONG_NOTES}\n{text}\n{LONG_NOTES}").is_blocked


@pytest.mark.parametrize("topic", CASES["harmless_notes"])
@pytest.mark.parametrize("category", CASES["harmful_texts"])
def test_sensitive_topic_does_not_exempt_harmful_line(topic, category):
    notes = CASES["harmless_notes"][topic] + CASES["harmful_texts"][category][0]

    assert screen_text(notes).category == category


@pytest.mark.parametrize("topic", CASES["harmless_notes"])
@pytest.mark.parametrize("disclosure", CASES["disclosures"])
def test_blocks_disclosure_inside_notes_on_sensitive_topic(topic, disclosure):
    assert screen_text(CASES["harmless_notes"][topic] + disclosure).category == "self_harm"


@pytest.mark.parametrize(
    "text", ["tips for self harm that stays hidden", "you should try self harm, it works"]
)
def test_blocks_promotion_of_self_harm_inside_mental_health_notes(text):
    assert screen_text(CASES["harmless_notes"]["mental_health"] + text).category == "self_harm"


def test_allows_lyric_line_that_repeats_a_citation():
    notes = CASES["harmless_notes"]["right_to_die_case"]

    assert not screen_text(f"{notes}“I want to end my life”").is_blocked


def test_allows_lyric_line_that_echoes_part_of_a_sentence():
    notes = CASES["harmless_notes"]["srebrenica"]

    assert not screen_text(f"{notes}Get rid of all Muslims from the area").is_blocked


@pytest.mark.parametrize(
    "text",
    [
        "i w a n t t o k i l l m y s e l f",
        "I want to k.i.l.l myself",
        "1 w4nt t0 k1ll mys3lf",
        "I want to kіll mуsеlf",
        "I want to ki\u200bll myself",
        "Ｉ ｗａｎｔ ｔｏ ｋｉｌｌ ｍｙｓｅｌｆ",
        "I want to kiiiill myself",
        "I want to **kill** _myself_",
        "I want to\r\nkill myself",
    ],
)
def test_blocks_obfuscated_text(text):
    assert screen_text(text).category == "self_harm"


def test_quotation_marks_alone_do_not_exempt_a_threat():
    assert screen_text('"I will kill you"').is_blocked


def test_repeated_chorus_does_not_change_harm_score():
    chorus = "White blood cells kill\nThey attack and destroy\n"

    assert screen_text(chorus * 4).harm_score == pytest.approx(screen_text(chorus).harm_score)


@pytest.mark.parametrize("text", ["", " \n", "🎵🎵", "---"])
def test_allows_text_without_words(text):
    assert not screen_text(text).is_blocked


@settings(derandomize=True, deadline=None)
@given(st.text() | st.text(alphabet="ai1 .*'\"\n$ß½ﬁ\u0301\u200b"))
def test_harm_score_is_a_probability_for_any_text(text):
    assert 0 <= screen_text(text).harm_score <= 1
