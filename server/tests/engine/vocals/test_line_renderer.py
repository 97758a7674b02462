from dataclasses import replace

import numpy as np
import pytest

from earmark.engine.composition.score import Voice
from earmark.engine.lyrics.lines import build_line
from earmark.engine.lyrics.types import LineRole
from earmark.engine.output import SAMPLE_RATE_HZ
from earmark.engine.vocals.line_renderer import LineRenderer, Performance
from earmark.engine.vocals.vocoder import pyworld
from tests.support.signals import measure_band_db, measure_rms_db, slice_seconds

VOWEL_SPANS_SECONDS = ((0.03, 0.2), (0.53, 0.7), (1.03, 1.2))


def create_renderer(**changes):
    performance = Performance(
        line=build_line("See so far"),
        note_boundaries_ms=(0, 500, 1000, 2000),
        pitches=(50, 57, 53),
        voice=Voice.LOWER,
        is_chorus=True,
        is_rapped=False,
        is_hard_tuned=False,
    )
    return LineRenderer(replace(performance, **changes), np.random.default_rng(0))


def slice_take(renderer, take, start_seconds, end_seconds):
    """Times count from the first vowel onset."""
    offset_seconds = renderer.word_boundaries[0]
    return slice_seconds(take, start_seconds - offset_seconds, end_seconds - offset_seconds)


def track_pitches(renderer, take, start_seconds, end_seconds):
    samples = take[0].astype(np.float64)
    coarse_f0_hz, times = pyworld.dio(samples, SAMPLE_RATE_HZ)
    f0_hz = pyworld.stonemask(samples, coarse_f0_hz, times, SAMPLE_RATE_HZ)
    times += renderer.word_boundaries[0]
    return 69 + 12 * np.log2(f0_hz[(times > start_seconds) & (times < end_seconds)] / 440)


def measure_note_pitches(renderer, take):
    return [np.median(track_pitches(renderer, take, *span)) for span in VOWEL_SPANS_SECONDS]


@pytest.mark.parametrize(
    ("voice", "pitches"), [(Voice.LOWER, (42, 50, 58)), (Voice.HIGHER, (48, 57, 66))]
)
def test_lead_sings_its_pitches(voice, pitches):
    renderer = create_renderer(voice=voice, pitches=pitches)

    assert measure_note_pitches(renderer, renderer.render_lead()) == pytest.approx(
        pitches, abs=0.15
    )


def test_moving_formants_do_not_detune_the_voice():
    renderer = create_renderer(
        line=build_line("We owe you a wire"),
        note_boundaries_ms=(0, 200, 400, 600, 800, 1000, 1200),
        pitches=(50,) * 6,
        is_hard_tuned=True,
    )

    pitches = track_pitches(renderer, renderer.render_lead(), 0.05, 1.1)

    assert np.percentile(np.abs(pitches - 50), 90) < 0.05


def test_line_fades_out_on_its_last_vowel():
    renderer = create_renderer(line=build_line("See so sea"))
    lead = renderer.render_lead()

    held, release = slice_take(renderer, lead, 1.5, 1.8), slice_take(renderer, lead, 1.97, 2)

    assert measure_rms_db(release) < measure_rms_db(held) - 15


def test_harmony_sings_its_own_pitches():
    renderer = create_renderer()

    harmony = renderer.render_harmony((53, 60, 57))

    assert measure_note_pitches(renderer, harmony) == pytest.approx((53, 60, 57), abs=0.3)


def test_consonant_ends_and_vowel_starts_at_the_note_onset():
    renderer = create_renderer()

    lead = renderer.render_lead()

    assert measure_band_db(slice_take(renderer, lead, 0.43, 0.47), 3000, 16_000) > -3
    assert measure_band_db(slice_take(renderer, lead, 0.52, 0.56), 80, 1500) > -3


def test_held_note_has_vibrato():
    renderer = create_renderer()

    assert np.std(track_pitches(renderer, renderer.render_lead(), 1.5, 1.8)) > 0.15


def test_hard_tuned_note_has_constant_pitch():
    renderer = create_renderer(is_hard_tuned=True)

    assert np.std(track_pitches(renderer, renderer.render_lead(), 1.5, 1.8)) < 0.05


def test_rap_keeps_spoken_intonation():
    renderer = create_renderer(is_rapped=True, pitches=(46, 46, 46))

    assert np.ptp(measure_note_pitches(renderer, renderer.render_lead())) > 0.5


def test_vowels_have_even_levels():
    renderer = create_renderer()
    lead = renderer.render_lead()

    levels_db = [measure_rms_db(slice_take(renderer, lead, *span)) for span in VOWEL_SPANS_SECONDS]

    assert levels_db == pytest.approx([-20] * 3, abs=3)


def test_sibilant_extends_above_the_speech_bandwidth():
    renderer = create_renderer()

    sibilant = slice_take(renderer, renderer.render_lead(), 0.4, 0.47)

    assert -15 < measure_band_db(sibilant, 8500, 16_000) < -3


def test_sibilant_is_quieter_than_vowels():
    renderer = create_renderer()

    assert measure_rms_db(slice_take(renderer, renderer.render_lead(), 0.4, 0.47)) < -28


def test_doubles_are_silent_before_their_first_word():
    renderer = create_renderer()
    line_start, _, word_start, line_end = renderer.word_boundaries

    doubles = renderer.render_doubles(first_word_index=2)

    assert not slice_take(renderer, doubles, line_start, word_start).any()
    assert measure_rms_db(slice_take(renderer, doubles, word_start, line_end)) > -36


def test_left_and_right_doubles_are_different_takes():
    left, right = create_renderer().render_doubles(first_word_index=0)

    assert np.corrcoef(left, right)[0, 1] < 0.5


def test_stacked_doubles_are_louder_than_regular_doubles():
    stacked = create_renderer(is_stacked=True).render_doubles(first_word_index=0)
    regular = create_renderer().render_doubles(first_word_index=0)

    assert measure_rms_db(stacked) > measure_rms_db(regular) + 3


def test_stacked_hook_has_longer_consonants_than_other_stacked_lines():
    line = build_line("See so far")
    hook = create_renderer(is_stacked=True, line=replace(line, role=LineRole.HOOK))
    statement = create_renderer(is_stacked=True, line=line)

    # "so" starts at its consonant, before the same vowel onset in both lines.
    assert hook.word_boundaries[1] < statement.word_boundaries[1]
