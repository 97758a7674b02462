import pytest

from earmark.engine.speech.types import SpokenWord, Syllable
from earmark.engine.vocals.flite_library import find_library_path
from earmark.engine.vocals.speech_model import predict_speech

CATION = SpokenWord(
    "cation",
    (Syllable(("k",), "ae", ("t",), 1), Syllable((), "ay", (), 2), Syllable((), "ax", ("n",), 0)),
)


def test_speech_uses_the_given_phones_and_not_the_spelling():
    assert predict_speech([CATION], 1).phones == ("pau", "k", "ae", "t", "ay", "ax", "n", "pau")


def test_stretch_ratio_scales_phone_times():
    expected_ends = 1.5 * predict_speech([CATION], 1).phone_ends

    assert predict_speech([CATION], 1.5).phone_ends == pytest.approx(expected_ends, abs=0.01)


def test_missing_library_is_named():
    with pytest.raises(OSError, match="libflite_missing_voice was not found"):
        find_library_path("flite_missing_voice")
