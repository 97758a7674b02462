import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.types import UnusableNotesError, UnusableNotesReason
from tests.support.facts import read_facts

PROPERTY_SETTINGS = settings(derandomize=True, deadline=None, max_examples=150)
PIECES = [
    *["cells ", "It ", "he ", "is ", "not ", "makes ", "Macbeth ", "believed that", "1914", "so "],
    *["\n", "\n\n", "\n- ", "\n  - ", "\n# ", "\n1. ", "\t", " | ", ": ", " - ", " = ", ". ", "? "],
    *["**", "$", r"\frac{", "}", '"', "(", ")", "False", "Q: ", "A: ", "✓", "↑", "[[", "]]"],
]
NOTES = st.text() | st.lists(st.sampled_from(PIECES), max_size=30).map("".join)
OUTLINE = [
    (0, "Veins"),
    (1, "carry blood to the heart"),
    (1, "Valves: flaps that stop backflow"),
    (0, "Galen believed that:"),
    (1, "the liver makes blood"),
]


@PROPERTY_SETTINGS
@given(NOTES)
def test_any_text_gives_traceable_facts_or_a_named_refusal(notes):
    try:
        facts = parse_notes(notes).facts
    except UnusableNotesError as error:
        assert error.reason in UnusableNotesReason
    else:
        spans = [span for fact in facts for span in fact.passage.source_spans]
        assert facts
        assert all(fact.text and fact.passage.source_spans for fact in facts)
        assert all(0 <= start < end <= len(notes) for start, end in spans)


@PROPERTY_SETTINGS
@given(
    line_ending=st.sampled_from(["\n", "\r\n", "\r", "\u2028", "\n\n", "  \n"]),
    bullet=st.sampled_from(["- ", "* ", "•\t", "•", "– ", "\uf0b7\t", "👉 ", "1. "]),
    indent=st.sampled_from(["  ", "    ", "\t"]),
    space=st.sampled_from([" ", "  ", "\xa0"]),
    prefix=st.sampled_from(["", "\ufeff", "\n\n"]),
)
def test_line_endings_bullets_and_spacing_do_not_change_the_facts(
    line_ending, bullet, indent, space, prefix
):
    lines = [indent * depth + bullet + text.replace(" ", space) for depth, text in OUTLINE]

    assert read_facts(prefix + line_ending.join(lines)) == [
        "Veins carry blood to the heart",
        "Veins, valves: flaps that stop backflow",
        "Galen believed that the liver makes blood",
    ]


def test_spans_are_code_point_offsets_into_the_original_notes():
    notes = "😭 Metals\r\n- Iron is magnetic.  Gold is soft"

    passage = parse_notes(notes).facts[1].passage

    assert [notes[start:end] for start, end in passage.source_spans] == ["Gold is soft"]
    assert [notes[start:end] for start, end in passage.heading_spans] == ["Metals"]


def test_repeated_line_is_one_fact():
    assert read_facts("Iron is a metal", "Iron is a metal") == ["Iron is a metal"]


@pytest.mark.parametrize(
    "notes",
    [
        "This is my first song about nothing much",
        "need to revise chapter 4 and ask miss about it",
        "why is the sky blue and the grass so green?",
        "red green blue yellow " * 30,
    ],
)
def test_plain_english_always_gives_a_fact(notes):
    assert read_facts(notes)


@pytest.mark.parametrize(
    ("notes", "reason"),
    [
        ("https://example.com/biology/cells www.example.org", "only_links_or_images"),
        ("# Graphs\n![Linear](1.png)\n![Cubic](2.png)", "only_links_or_images"),
        ("La photosynthèse est le processus qui nourrit les plantes", "not_english"),
        ("光合作用是植物利用阳光制造养分的过程", "not_english"),
        ("!!! ??? ... 😭😭😭 --- ***", "no_facts"),
        ("Common mistakes\n- Mass and weight are the same thing", "no_facts"),
    ],
)
def test_unusable_notes_name_the_cause(notes, reason):
    with pytest.raises(UnusableNotesError) as error:
        parse_notes(notes)

    assert error.value.reason == reason
