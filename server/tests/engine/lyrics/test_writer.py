from dataclasses import replace
from itertools import pairwise, product

import pytest

from earmark.engine.composition.duration import estimate_duration_seconds
from earmark.engine.composition.layout import Pacing
from earmark.engine.lyrics.rhyme import score_couplets
from earmark.engine.lyrics.types import LineRole, SectionKind
from earmark.engine.notes.types import FactKind
from earmark.engine.options import MAX_DURATION_SECONDS, Genre, LengthOption
from tests.engine.lyrics.builders import (
    build_fact,
    list_choruses,
    list_lines,
    list_texts,
    write_song,
)
from tests.engine.lyrics.sample_facts import FACTS, MANY_FACTS

LABELLED_FACTS = [
    build_fact(f"Advantages of wind power: {advantage}")
    for advantage in (
        "the supply is {renewable} and will last",
        "the turbines are {cheap} to run",
        "the land around them can be {farmed}",
        "the air stays free of {smoke}",
        "remote islands can make their own {electricity}",
    )
]


def list_verse_fact_indexes(lyrics):
    return list(dict.fromkeys(line.fact_index for line in list_lines(lyrics, SectionKind.VERSE)))


@pytest.mark.parametrize("facts", [FACTS[:1], FACTS, MANY_FACTS])
@pytest.mark.parametrize(("length", "min_count"), list(zip(LengthOption, [2, 3, 3], strict=True)))
def test_one_chorus_is_repeated(facts, length, min_count):
    choruses = list_choruses(write_song(facts, length=length))

    assert choruses.count(choruses[0]) == len(choruses) >= min_count


def test_hook_is_built_on_the_title():
    lines = list_choruses(write_song(FACTS, title="Hormones"))[0].lines

    assert ("Hormones, hormones", LineRole.HOOK) in [(line.text, line.role) for line in lines]


def test_chorus_states_the_definition_of_the_topic():
    chorus = list_choruses(write_song(FACTS, title="Hormones"))[0]

    assert 0 in {line.fact_index for line in chorus.lines}


@pytest.mark.parametrize("genre", Genre)
def test_short_notes_are_covered_in_full(genre):
    assert write_song(FACTS, genre=genre).covered_fact_count == len(FACTS)


@pytest.mark.parametrize(
    ("genre", "length"), list(product([Genre.DRILL, Genre.ACOUSTIC], LengthOption))
)
def test_long_notes_fill_the_length_without_exceeding_it(genre, length):
    lyrics = write_song(MANY_FACTS, genre=genre, length=length)

    seconds = estimate_duration_seconds(lyrics.sections, genre, Pacing.REGULAR)

    assert 0.85 * MAX_DURATION_SECONDS[length] <= seconds <= MAX_DURATION_SECONDS[length]


def test_facts_that_do_not_fit_are_counted_as_omitted():
    lyrics = write_song(MANY_FACTS)

    assert 0 < lyrics.covered_fact_count < lyrics.fact_count == len(MANY_FACTS)


def test_important_fact_is_selected_from_the_end_of_long_notes():
    facts = [*MANY_FACTS, build_fact("Pure water boils at {100°C}", importance=1.0)]

    assert len(MANY_FACTS) in {line.fact_index for line in list_lines(write_song(facts))}


def test_verses_follow_the_order_of_the_notes():
    indexes = list_verse_fact_indexes(write_song(MANY_FACTS))

    assert indexes == sorted(indexes)


def test_no_step_is_sung_without_the_steps_before_it():
    steps = [
        build_fact(fact.text, FactKind.STEP, importance=index % 2, sequence_index=0)
        for index, fact in enumerate(MANY_FACTS)
    ]

    indexes = list_verse_fact_indexes(write_song(steps))

    assert indexes == list(range(max(len(indexes), 5)))


def test_no_chorus_interrupts_a_list_of_steps():
    steps = [build_fact(fact.text, FactKind.STEP, sequence_index=0) for fact in MANY_FACTS[:6]]

    sections = write_song([FACTS[0], *steps, FACTS[1]], title="Hormones").sections

    step_counts = {len({line.fact_index for line in s.lines} & {*range(1, 7)}) for s in sections}
    assert step_counts == {0, len(steps)}


def test_dependent_fact_is_sung_straight_after_its_antecedent():
    facts = [*FACTS[:3], build_fact("So the cells take in more {sugar}"), *FACTS[3:]]

    pairs = [
        (first.fact_index, second.fact_index)
        for section in write_song(facts, title="Insulin").sections
        for first, second in pairwise(section.lines)
    ]

    assert (2, 3) in pairs


def test_dependent_fact_is_not_sung_without_its_antecedent():
    facts = [
        *MANY_FACTS,
        build_fact("Wood is a shit conductor"),
        build_fact("So handles are made of {wood}", importance=1.0),
    ]

    assert len(facts) - 1 not in list_verse_fact_indexes(write_song(facts))


def test_chorus_lists_the_compared_subjects():
    facts = [
        build_fact("{Granite} has large crystals"),
        build_fact("{Basalt} has small crystals"),
        build_fact("{Pumice} is full of holes"),
    ]

    assert "Granite, basalt, pumice" in list_texts(write_song(facts, title="Igneous rocks"))


def test_song_whose_facts_make_no_question_still_has_a_bridge():
    facts = [build_fact("Ice floats on water because it has a lower {density}")]

    assert list_lines(write_song(facts), SectionKind.BRIDGE)


def test_equally_important_facts_are_chosen_for_rhyme():
    colours = ["red", "green", "white", "yellow", "cream", "lime"] * 12
    facts = [
        build_fact(f"The liquid in bottle {n} is {colour}") for n, colour in enumerate(colours)
    ]

    lines = list_lines(write_song(facts), SectionKind.VERSE)

    assert score_couplets(lines) >= 0.35 * len(lines) / 2


def test_shared_label_is_sung_once_in_each_verse():
    verses = [s for s in write_song(LABELLED_FACTS).sections if s.kind is SectionKind.VERSE]

    label_indexes = [
        [index for index, line in enumerate(verse.lines) if "Advantages" in line.text]
        for verse in verses
    ]

    assert label_indexes == [[0], [0]]


def test_line_that_continues_a_label_records_it_as_context():
    lines = list_lines(write_song(LABELLED_FACTS))

    line = next(line for line in lines if line.text.startswith(("and the", "also the")))

    assert " ".join(word.text for word in line.context_words) == "Advantages of wind power:"


@pytest.mark.parametrize("genre", Genre)
def test_at_most_a_quarter_of_verse_lines_are_echoes(genre):
    roles = [line.role for line in list_lines(write_song(FACTS, genre=genre), SectionKind.VERSE)]

    assert roles.count(LineRole.ECHO) <= len(roles) / 4


def test_rap_has_longer_lines_than_trap():
    rap, trap = (
        [len(line.syllables) for line in list_lines(write_song(FACTS, genre=genre))]
        for genre in (Genre.RAP, Genre.TRAP)
    )

    assert sum(rap) / len(rap) > sum(trap) / len(trap)


def test_bridge_asks_and_then_answers():
    lines = list_lines(write_song(FACTS), SectionKind.BRIDGE)

    assert (lines[0].role, lines[-1].role) == (LineRole.QUESTION, LineRole.ANSWER)


@pytest.mark.parametrize("genre", Genre)
def test_bridge_does_not_repeat_the_question_of_a_verse(genre):
    lyrics = write_song(FACTS, genre=genre)

    questions = [text for text in list_texts(lyrics) if text.endswith("?")]

    assert len(set(questions)) == len(questions)


def test_bridge_asks_only_about_facts_already_sung():
    *earlier_sections, bridge, _ = write_song(MANY_FACTS).sections

    sung_indexes = {line.fact_index for section in earlier_sections for line in section.lines}

    assert {line.fact_index for line in bridge.lines} <= sung_indexes


def test_every_occurrence_of_the_key_term_is_marked():
    lyrics = write_song([build_fact("{Energy} is never lost, so energy is conserved")])

    words = [word for line in list_lines(lyrics, SectionKind.VERSE) for word in line.words]

    assert {word.text for word in words if word.is_key_term} == {"Energy", "energy"}


def test_doubtful_fact_stays_out_of_the_chorus():
    facts = [replace(fact, doubt=0.5 * ("nsulin" in fact.text)) for fact in FACTS]

    chorus = list_choruses(write_song(facts, title="Glucose"))[0]

    assert not any("nsulin" in line.text for line in chorus.lines)
