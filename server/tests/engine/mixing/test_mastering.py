import pytest

from earmark.engine.mixing.mastering import CEILING_DBTP, master_mix
from tests.support.signals import (
    create_tone,
    measure_reference_lufs,
    measure_reference_true_peak_db,
    slice_seconds,
)


@pytest.mark.parametrize("amplitude", [0.01, 0.9])
def test_master_has_streaming_loudness(amplitude):
    mix = create_tone(300, duration_seconds=10, amplitude=amplitude)

    master_mix(mix)

    assert measure_reference_lufs(mix) == pytest.approx(-14, abs=0.3)


def test_transient_is_limited_to_the_true_peak_ceiling():
    mix = create_tone(300, duration_seconds=10, amplitude=0.05)
    slice_seconds(mix, 5, 5.01)[:] += create_tone(5000, duration_seconds=0.01, amplitude=0.6)

    master_mix(mix)

    assert measure_reference_true_peak_db(mix) == pytest.approx(CEILING_DBTP, abs=0.2)
