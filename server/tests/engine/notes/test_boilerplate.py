"""Lines that come with a paste from a PDF, a slide, a website or a chatbot."""

import pytest

from tests.support.facts import read_facts

FACTS = ["Copper conducts electricity", "Sulfur is a yellow solid"]


@pytest.mark.parametrize(
    "lines",
    [
        ["3 April 2025", "10:15"],
        ["Figure 4.2 A lattice of metal ions"],
        ["Chapter 3 Metals and their uses 57"],
        ["Priya Shah 10B"],
        ["Do now: copy the title"],
        ["Task: label the diagram with your partner"],
        ["Home > Science > Materials"],
        ["Last updated: 4 May 2023", "5 min read"],
        ["Was this article helpful? Yes No"],
        ["Related articles", "Alloys and their uses", "The history of steel", "Is gold rare?"],
        ["You said:", "tell me about sulfur", "ChatGPT said:", "Of course!"],
        ["Learning objectives", "• Describe the uses of metals", "• Explain what an alloy is"],
        ["☐ paper 2 question 4"],
        ["Let me know if you need more detail!"],
    ],
)
def test_boilerplate_is_dropped(lines):
    second_fact = f"{FACTS[1]}."

    assert read_facts(f"{FACTS[0]}.", *lines, second_fact) == FACTS


@pytest.mark.parametrize(
    "line",
    [
        "Activity: the number of decays per second",
        "Extension: the increase in the length of a spring",
        "Part of the hard drive is used as virtual memory",
    ],
)
def test_fact_that_starts_like_boilerplate_is_kept(line):
    assert len(read_facts(f"{FACTS[0]}.", line)) == 2


def test_running_header_does_not_interrupt_a_sentence():
    facts = read_facts(
        "Materials Booklet",
        "Metals can be hammered into shape because the",
        "7",
        "Materials Booklet",
        "layers of atoms slide.",
    )

    assert facts == ["Metals can be hammered into shape because the layers of atoms slide"]


def test_numbered_footer_is_dropped():
    facts = read_facts(FACTS[0], "Science Team 2023 4", FACTS[1], "Science Team 2023 5")

    assert facts == FACTS


def test_repeated_slide_title_stays_above_its_bullets():
    facts = read_facts("Veins", "• have valves", "Slide 2", "Veins", "• carry blood to the heart")

    assert facts == ["Veins have valves", "Veins carry blood to the heart"]


def test_chatbot_introduction_gives_the_title():
    facts = read_facts("Sure! Here's a short summary of **veins**:", "- carry blood to the heart")

    assert facts == ["Veins carry blood to the heart"]


def test_menu_after_a_closing_line_is_dropped():
    facts = read_facts(*FACTS, "Would you like me to:", "- add exam questions", "- make flashcards")

    assert facts == FACTS


def test_table_of_contents_is_dropped():
    facts = read_facts(
        "On this page", "Copper", "Sulfur", "Copper", f"{FACTS[0]}.", "Sulfur", f"{FACTS[1]}."
    )

    assert facts == FACTS


def test_marks_of_an_exam_question_are_not_its_answer():
    assert read_facts("Which metal is liquid? (1 mark)", "Mercury") == [
        "Which metal is liquid? Mercury"
    ]


def test_fraction_that_answers_a_question_is_not_a_page_number():
    assert read_facts("What is 0.75 as a fraction?", "3 / 4") == [
        "What is 0.75 as a fraction? 3 / 4"
    ]
