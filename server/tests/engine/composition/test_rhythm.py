import pytest

from earmark.engine.composition.layout import TICKS_PER_PHRASE, LineSlot
from earmark.engine.composition.motif import Motif
from earmark.engine.composition.rhythm import (
    RhythmRequest,
    get_last_note_seconds,
    get_metric_strength,
    search_onset_beats,
)
from earmark.engine.composition.styles import Delivery
from earmark.engine.lyrics.lines import build_line

EIGHTHS = "x.x.x.x.x.x.x.x."
TRIPLETS = "xxxxxxxxxxxx"


def place_syllables(text, pattern=EIGHTHS, delivery=Delivery.SUNG, motif_beats=()):
    slot = LineSlot(build_line(text), -2, 0, TICKS_PER_PHRASE)
    return search_onset_beats(RhythmRequest(slot, delivery, 110, pattern, Motif(motif_beats)))


def get_long_ending_seconds(text, delivery=Delivery.SUSTAINED):
    slot = LineSlot(build_line(text), -2, 0, TICKS_PER_PHRASE)
    return get_last_note_seconds(
        RhythmRequest(slot, delivery, 110, EIGHTHS, Motif(), has_long_ending=True)
    )


def test_stressed_ending_is_held_longer_than_a_weak_one():
    assert get_long_ending_seconds("degree") > get_long_ending_seconds("energy")


def test_stacked_ending_is_shorter_than_a_sustained_one_but_lasts_half_a_second():
    stacked_seconds = get_long_ending_seconds("degree", Delivery.STACKED)

    assert 0.5 <= stacked_seconds < get_long_ending_seconds("degree", Delivery.SUSTAINED)


@pytest.mark.parametrize(
    ("word", "stress_index"), [("erosion", 1), ("deposition", 2), ("evaporation", 3)]
)
def test_stressed_syllable_is_stronger_than_its_neighbours(word, stress_index):
    strengths = [get_metric_strength(beat) for beat in place_syllables(word)]

    before, stressed, after = strengths[stress_index - 1 : stress_index + 2]

    assert before < stressed > after


def test_consonant_cluster_gets_more_time_than_a_light_syllable():
    in_beat, a_beat, _, strengths_beat, split_beat = place_syllables("in a day strengths split")

    assert split_beat - strengths_beat > a_beat - in_beat


def test_line_follows_the_rhythm_of_its_motif():
    motif_beats = (0.0, 0.75, 1.5, 2.0, 2.75)

    assert place_syllables("Rain falls on high ground", motif_beats=motif_beats) == motif_beats


def test_triplet_flow_uses_thirds_of_a_beat():
    beats = place_syllables("Sediment settles in estuaries", TRIPLETS, Delivery.RAPPED)

    assert {round(beat % 1, 2) for beat in beats} == {0, 0.33, 0.67}
