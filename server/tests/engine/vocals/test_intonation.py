from dataclasses import replace

import numpy as np
import pytest

from earmark.engine.lyrics.lines import build_line
from earmark.engine.vocals.intonation import build_rapped_curve
from earmark.engine.vocals.line_renderer import VERSE_ARTICULATION
from earmark.engine.vocals.speech_model import predict_speech
from earmark.engine.vocals.time_warp import build_time_warp


@pytest.mark.parametrize("invalid_f0_hz", [4.6, np.inf])
def test_rap_intonation_ignores_an_invalid_f0_frame(invalid_f0_hz):
    speech = predict_speech(build_line("River").words[0].spoken_words, 1)
    warp = build_time_warp(speech, np.array([0, 0.2, 0.4]), VERSE_ARTICULATION)
    f0_hz = speech.f0_hz.copy()
    f0_hz[len(f0_hz) // 2] = invalid_f0_hz

    curve = build_rapped_curve(replace(speech, f0_hz=f0_hz), warp, 46)

    assert curve == pytest.approx(build_rapped_curve(speech, warp, 46), abs=0.3)
