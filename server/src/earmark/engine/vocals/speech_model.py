"""Prediction of a line's speech parameters by flite's statistical rms voice.

The parameters are read before flite's own vocoder runs, so no waveform has to be analysed.
"""

import threading
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray

from earmark.engine.speech.types import SpokenWord
from earmark.engine.vocals.flite_library import STOP_AUDIO_STREAM, load_flite

FRAME_SECONDS = 0.005
SILENCE_PHONE = "pau"
# flite keeps pointers to relation and feature names, so they must be constants.
RELATION_NAMES = (b"Token", b"Word", b"Phrase", b"Syllable", b"SylStructure", b"Segment")
FLITE_LOCK = threading.Lock()  # Utterances share reference counts with the voice.


@dataclass(frozen=True)
class Speech:
    """A spoken line between two silences. Arrays but `phone_ends` have one row per frame."""

    phones: tuple[str, ...]
    phone_ends: NDArray[np.float64]  # Seconds.
    stretch_ratio: float  # Relative to the natural speaking rate.
    f0_hz: NDArray[np.float32]
    mel_cepstra: NDArray[np.float32]
    band_voicing: NDArray[np.float32]  # The periodic share of each of five frequency bands.


class UtteranceBuilder:
    """Fills a flite utterance with given phones, in place of flite's text analysis and lexicon."""

    def __init__(self, utterance: Any) -> None:
        self._library = load_flite().library
        self._relations = {
            name: self._library.utt_relation_create(utterance, name) for name in RELATION_NAMES
        }
        self._phrase = self._append_item(b"Phrase", "B")
        self.phones: list[str] = []
        self.segments: list[int] = []

    def append_phone(self, phone: str) -> int:
        self.phones.append(phone)
        self.segments.append(self._append_item(b"Segment", phone))
        return self.segments[-1]

    def append_word(self, word: SpokenWord) -> None:
        add_daughter = self._library.item_add_daughter
        word_item = self._append_item(b"Word", word.text.lower())
        add_daughter(self._append_item(b"Token", word.text), word_item)
        add_daughter(self._phrase, word_item)
        word_node = self._library.relation_append(self._relations[b"SylStructure"], word_item)
        for syllable in word.syllables:
            syllable_node = add_daughter(word_node, self._append_item(b"Syllable", "syl"))
            self._library.item_set_string(
                syllable_node, b"stress", b"1" if syllable.stress else b"0"
            )
            for phone in (*syllable.onset, syllable.vowel, *syllable.coda):
                add_daughter(syllable_node, self.append_phone(phone))

    def _append_item(self, relation_name: bytes, name: str) -> int:
        item: int = self._library.relation_append(self._relations[relation_name], None)
        self._library.item_set_string(item, b"name", name.encode())
        return item


def run_voice_model(utterance: Any, words: Sequence[SpokenWord], stretch_ratio: float) -> Speech:
    flite = load_flite()
    library, features = flite.library, utterance[0]
    library.utt_init(utterance, flite.voice_address)
    library.feat_set_float(features, b"duration_stretch", stretch_ratio)
    # Stopping the audio stream at its first buffer skips flite's vocoder.
    streaming_info = library.new_audio_streaming_info()
    streaming_info.contents.asc = STOP_AUDIO_STREAM
    library.feat_set(features, b"streaming_info", library.audio_streaming_info_val(streaming_info))

    builder = UtteranceBuilder(utterance)
    builder.append_phone(SILENCE_PHONE)
    for word in words:
        builder.append_word(word)
    builder.append_phone(SILENCE_PHONE)

    library.cart_intonation(utterance)
    flite.gil_releasing_library.cg_synth(utterance)
    smoothed_track = flite.gil_releasing_library.mlpg(
        library.val_track(library.feat_val(features, b"param_track")),
        library.val_cg_db(library.feat_val(features, b"cg_db")),
    )
    frames = smoothed_track.contents.copy_frames()
    library.delete_track(smoothed_track)
    return Speech(
        phones=tuple(builder.phones),
        phone_ends=np.array([library.item_feat_float(item, b"end") for item in builder.segments]),
        stretch_ratio=stretch_ratio,
        f0_hz=frames[:, 0],
        mel_cepstra=frames[:, 1:],
        band_voicing=library.val_track(
            library.feat_val(features, b"str_track")
        ).contents.copy_frames(),
    )


def predict_speech(words: Sequence[SpokenWord], stretch_ratio: float) -> Speech:
    with FLITE_LOCK:
        library = load_flite().library
        utterance = library.new_utterance()
        try:
            return run_voice_model(utterance, words, stretch_ratio)
        finally:
            library.delete_utterance(utterance)
