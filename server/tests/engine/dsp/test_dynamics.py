import numpy as np
import pytest

from earmark.engine.dsp.dynamics import (
    Compressor,
    apply_compressor,
    apply_dynamic_equalizer,
    count_blocks,
    create_block_curve,
    measure_true_peaks_db,
)
from earmark.engine.dsp.filters import Bell, Equalizer
from tests.support.signals import create_tone, measure_rms_db, slice_seconds


def test_compressor_divides_a_level_difference_by_its_ratio():
    audio = np.hstack([create_tone(500, amplitude=0.1), create_tone(500, amplitude=0.4)])

    apply_compressor(audio, Compressor(-20, ratio=4, window_seconds=0.02, release_db_per_second=80))

    quiet, loud = slice_seconds(audio, 0.2, 0.8), slice_seconds(audio, 1.2, 1.8)
    assert measure_rms_db(loud) - measure_rms_db(quiet) == pytest.approx(12 / 4, abs=0.1)


def test_true_peak_includes_peaks_between_samples():
    audio = create_tone(11_025, duration_seconds=2, amplitude=1, phase=np.pi / 4)

    assert measure_true_peaks_db(audio)[2:-2] == pytest.approx(0, abs=0.2)


def test_dynamic_equalizer_acts_only_where_its_amount_is_raised():
    audio = create_tone(2000, duration_seconds=4)
    amounts = create_block_curve(audio.shape[1])
    amounts[count_blocks(2) :] = 1

    apply_dynamic_equalizer(audio, Equalizer(bells=(Bell(2000, -6, 2),)), amounts)

    flat, cut = slice_seconds(audio, 0, 1.9), slice_seconds(audio, 2.1, 4)
    assert measure_rms_db(cut) - measure_rms_db(flat) == pytest.approx(-6, abs=0.1)
