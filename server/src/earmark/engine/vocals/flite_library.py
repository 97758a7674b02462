"""ctypes declarations for the parts of libflite's C API that the voice uses."""

import ctypes
from ctypes import POINTER, c_char_p, c_float, c_int, c_void_p
from ctypes.util import find_library
from dataclasses import dataclass
from functools import cache
from typing import Any

import numpy as np
from numpy.typing import NDArray

# In dependency order.
LIBRARY_NAMES = ("flite", "flite_usenglish", "flite_cmulex", "flite_cmu_us_rms")
AUDIO_STREAM_STOP = -1

AudioStreamCallback = ctypes.CFUNCTYPE(c_int, c_void_p, c_int, c_int, c_int, c_void_p)
STOP_AUDIO_STREAM = AudioStreamCallback(lambda *_: AUDIO_STREAM_STOP)


class AudioStreamingInfo(ctypes.Structure):
    """The leading fields of cst_audio_streaming_info in cst_audio.h."""

    _fields_ = (("min_buffsize", c_int), ("asc", AudioStreamCallback))


class Track(ctypes.Structure):
    """cst_track in cst_track.h."""

    _fields_ = (
        ("type", c_char_p),
        ("num_frames", c_int),
        ("num_channels", c_int),
        ("times", POINTER(c_float)),
        ("frames", POINTER(c_void_p)),
    )

    def copy_frames(self) -> NDArray[np.float32]:
        row_type = c_float * self.num_channels
        rows = b"".join(map(row_type.from_address, self.frames[: self.num_frames]))
        return np.frombuffer(rows, dtype=np.float32).reshape(self.num_frames, self.num_channels)


# The result type, then the argument types.
SIGNATURES: dict[str, tuple[Any, ...]] = {
    "audio_streaming_info_val": (c_void_p, POINTER(AudioStreamingInfo)),
    "cart_intonation": (c_void_p, c_void_p),
    "cg_synth": (c_void_p, c_void_p),
    "delete_track": (None, POINTER(Track)),
    "delete_utterance": (None, c_void_p),
    "feat_set": (None, c_void_p, c_char_p, c_void_p),
    "feat_set_float": (None, c_void_p, c_char_p, c_float),
    "feat_val": (c_void_p, c_void_p, c_char_p),
    "item_add_daughter": (c_void_p, c_void_p, c_void_p),
    "item_feat_float": (c_float, c_void_p, c_char_p),
    "item_set_string": (None, c_void_p, c_char_p, c_char_p),
    "mlpg": (POINTER(Track), POINTER(Track), c_void_p),
    "new_audio_streaming_info": (POINTER(AudioStreamingInfo),),
    "new_utterance": (POINTER(c_void_p),),  # The first field of cst_utterance is its features.
    "relation_append": (c_void_p, c_void_p, c_void_p),
    "utt_init": (c_void_p, c_void_p, c_void_p),
    "utt_relation_create": (c_void_p, c_void_p, c_char_p),
    "val_cg_db": (c_void_p, c_void_p),
    "val_track": (POINTER(Track), c_void_p),
}


@dataclass(frozen=True)
class Flite:
    # Holds the GIL: a line takes hundreds of short calls, and reacquiring it can take 5 ms each.
    library: ctypes.PyDLL
    gil_releasing_library: ctypes.CDLL
    voice_address: int


def find_library_path(name: str) -> str:
    path = find_library(name)
    if path is None:
        raise OSError(f"shared library lib{name} was not found; install flite")
    return path


@cache
def load_flite() -> Flite:
    paths = [find_library_path(name) for name in LIBRARY_NAMES]
    core_library, *_, voice_library = (ctypes.CDLL(path, ctypes.RTLD_GLOBAL) for path in paths)
    gil_holding_library = ctypes.PyDLL(paths[0])
    for library in (core_library, gil_holding_library):
        for name, (result_type, *argument_types) in SIGNATURES.items():
            function = getattr(library, name)
            function.restype, function.argtypes = result_type, argument_types
    core_library.flite_init()
    voice_library.register_cmu_us_rms.restype = c_void_p
    return Flite(gil_holding_library, core_library, voice_library.register_cmu_us_rms(None))
