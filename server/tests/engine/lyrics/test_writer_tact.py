"""Songs from sensitive, hateful or profane facts."""

import pytest

from earmark.engine.lyrics.types import LineRole, SectionKind
from earmark.engine.notes.types import UnusableNotesError, UnusableNotesReason
from earmark.engine.options import Genre
from tests.engine.lyrics.builders import build_fact, list_choruses, list_lines, write_song
from tests.engine.lyrics.sample_facts import FACTS, MANY_FACTS


def test_chorus_of_a_sensitive_topic_does_not_name_it_twice_in_a_row():
    facts = [build_fact("The Somme offensive began in {1916} and lasted five months"), *FACTS]

    chorus = list_choruses(write_song(facts, "The Somme offensive", is_sensitive=True))[0]

    assert [line.role for line in chorus.lines][-2:] == [LineRole.STATEMENT, LineRole.HOOK]


@pytest.mark.parametrize(
    ("title", "is_sensitive"), [("Famine", True), ("Genocide", False), ("Hitler", False)]
)
def test_sensitive_topic_has_no_echoes_or_chants(title, is_sensitive):
    lyrics = write_song(FACTS + MANY_FACTS, title, Genre.TRAP, is_sensitive=is_sensitive)

    added_lines = [
        line for line in list_lines(lyrics) if line.role in (LineRole.HOOK, LineRole.ECHO)
    ]

    assert {line.text for line in added_lines} == {title}


def test_reported_hateful_claim_is_sung_once_and_only_in_a_verse():
    claim = build_fact("Posters called the refugees “{vermin}”", importance=1, is_repeatable=False)
    lyrics = write_song([claim, build_fact("The posters appeared in 1938")], is_sensitive=True)

    kinds = [s.kind for s in lyrics.sections for line in s.lines if "vermin" in line.text.lower()]

    assert kinds == [SectionKind.VERSE]


def test_fact_that_depends_on_a_swear_word_is_omitted():
    fact = build_fact("Wood is a shit conductor")

    assert write_song([*FACTS, fact]).omitted_passages == (fact.passage,)


def test_notes_whose_facts_cannot_be_sung_are_refused():
    with pytest.raises(UnusableNotesError, match=UnusableNotesReason.NO_FACTS):
        write_song([build_fact("Wood is a shit conductor")])
