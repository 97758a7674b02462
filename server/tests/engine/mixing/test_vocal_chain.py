import pytest

from earmark.engine.dsp.reverb import Reverb
from earmark.engine.dsp.signals import count_samples, create_silence
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.mixing.vocal_chain import (
    CHORUS_GAIN_DB,
    REVERB_DUCKING_DB,
    add_ducked_reverb,
    mix_vocal_stem,
)
from earmark.engine.options import Genre
from earmark.engine.output import TimedLine, TimedWord
from earmark.engine.vocals.renderer import RenderedVocals
from tests.support.arrangements import EMPTY_LINE, build_score
from tests.support.signals import (
    create_tone,
    measure_band_db,
    measure_reference_lufs,
    measure_rms_db,
    slice_seconds,
)

VERSE_HZ = 700
CHORUS_HZ = 1500


def mix_two_words(chorus_start_ms):
    """Mix a verse word at 1 s and a quieter chorus word, each lasting one 0.5 s beat."""
    lead = create_silence(1, count_samples(8))
    lines = []
    for index, (section, start_ms, tone) in enumerate(
        [
            (SectionKind.VERSE, 1000, create_tone(VERSE_HZ, 0.5, amplitude=0.2)),
            (SectionKind.CHORUS, chorus_start_ms, create_tone(CHORUS_HZ, 0.5, amplitude=0.05)),
        ]
    ):
        slice_seconds(lead, start_ms / 1000, start_ms / 1000 + 0.5)[:] = tone[0]
        word = TimedWord("cell", start_ms, start_ms + 500, is_key_term=True)
        lines.append(TimedLine(EMPTY_LINE, section, index, start_ms, word.end_ms, (word,)))
    vocals = RenderedVocals(lead[0], create_silence(2, lead.shape[1]), tuple(lines))
    return mix_vocal_stem(vocals, build_score(Genre.TRAP))


def test_chorus_is_lifted_over_the_verse_whatever_its_dry_level():
    stem = mix_two_words(chorus_start_ms=5000)

    verse, chorus = slice_seconds(stem, 1, 1.5), slice_seconds(stem, 5, 5.5)
    lift_lu = measure_reference_lufs(chorus) - measure_reference_lufs(verse)
    assert lift_lu == pytest.approx(CHORUS_GAIN_DB, abs=1)


def test_last_word_echoes_in_the_rest_after_its_line():
    stem = mix_two_words(chorus_start_ms=5000)

    word, echo = slice_seconds(stem, 1.3, 1.45), slice_seconds(stem, 1.8, 1.95)
    assert -16 < measure_rms_db(echo) - measure_rms_db(word) < -10


def test_reverb_is_ducked_under_a_line():
    lead = create_silence(1, count_samples(4))
    slice_seconds(lead, 1, 1.5)[:] = create_tone(VERSE_HZ, 0.5)[0]
    tails_db = []
    for end_ms in (1500, 2500):
        word = TimedWord("cell", 1000, end_ms, is_key_term=False)
        line = TimedLine(EMPTY_LINE, SectionKind.VERSE, 0, 1000, end_ms, (word,))
        stem = lead.repeat(2, axis=0)
        add_ducked_reverb(stem, [line], Reverb(decay_seconds=1.2), level_db=-20)
        tails_db.append(measure_rms_db(slice_seconds(stem, 1.7, 2)))

    assert tails_db[0] - tails_db[1] == pytest.approx(REVERB_DUCKING_DB, abs=0.5)


def test_word_is_25_db_below_a_line_that_follows_at_once():
    stem = mix_two_words(chorus_start_ms=1500)

    assert measure_band_db(slice_seconds(stem, 1.5, 2), VERSE_HZ - 100, VERSE_HZ + 100) < -25
