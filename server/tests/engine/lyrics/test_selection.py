from dataclasses import replace

from earmark.engine.lyrics.selection import preselect_facts
from tests.engine.lyrics.builders import build_fact

CLEAR_FACT = build_fact("Copper conducts electricity because its electrons are free to move")
DOUBTFUL_FACT = replace(build_fact("The bank then lost its charter"), doubt=0.4)


def test_doubtful_fact_is_dropped_when_clear_facts_fill_the_song():
    assert 0 not in preselect_facts([DOUBTFUL_FACT, *[CLEAR_FACT] * 20], max_seconds=150)


def test_doubtful_fact_of_short_notes_is_kept():
    assert 0 in preselect_facts([DOUBTFUL_FACT, *[CLEAR_FACT] * 3], max_seconds=150)


def test_long_sequence_is_cut_after_its_first_steps():
    steps = [replace(CLEAR_FACT, sequence_index=0, importance=index) for index in range(500)]

    indexes = list(preselect_facts(steps, max_seconds=150))

    assert indexes == list(range(53))


def test_fact_without_a_subject_term_is_dropped_when_clear_facts_fill_the_song():
    vague_fact = replace(CLEAR_FACT, doubt=0.1, has_subject_term=False)

    assert 0 not in preselect_facts([vague_fact, *[CLEAR_FACT] * 20], max_seconds=150)
