"""Part-of-speech tagging with the conditional random field that gruut-lang-en ships."""

import base64
import string
import threading
from collections.abc import Sequence
from functools import cache, lru_cache

import gruut_lang_en
import pycrfsuite

CONTEXT_PREFIXES = {-2: "-2:", -1: "-1:", 0: "", 1: "+1:", 2: "+2:"}
FEATURE_CACHE_SIZE = 8192  # One entry for each distinct word of long notes with each prefix.

# A crfsuite tagger holds the sequence being tagged, and the API parses notes in threads.
_tagger_lock = threading.Lock()


def tag_words(words: Sequence[str]) -> list[str]:
    """Return one Penn Treebank tag for each of `words`. Punctuation marks are separate words."""
    features = [_build_context_features(words, index) for index in range(len(words))]
    with _tagger_lock:
        return list(_load_tagger().tag(features))


@cache
def _load_tagger() -> pycrfsuite.Tagger:
    tagger = pycrfsuite.Tagger()
    tagger.open(str(gruut_lang_en.get_lang_dir() / "pos" / "model.crf"))
    return tagger


def _build_context_features(words: Sequence[str], index: int) -> dict[bytes, float]:
    features = {b"BOS": float(index == 0), b"EOS": float(index == len(words) - 1)}
    for offset, prefix in CONTEXT_PREFIXES.items():
        if 0 <= index + offset < len(words):
            features.update(_build_word_features(words[index + offset], prefix))
    return features


@lru_cache(maxsize=FEATURE_CACHE_SIZE)
def _build_word_features(word: str, prefix: str) -> dict[bytes, float]:
    """The attribute names are those stored in the model file."""
    weights = {
        "bias": 1.0,
        f"word:{base64.b64encode(word.encode()).decode()}": 1.0,
        "len(word)": len(word),
        "word.ispunctuation": word in string.punctuation,
        "word.isdigit()": word.isdigit(),
        f"word[:2]:{word[:2]}": 1.0,
        f"word[:3]:{word[:3]}": 1.0,
        f"word[-2:]:{word[-2:]}": 1.0,
        f"word[-3:]:{word[-3:]}": 1.0,
    }
    # crfsuite spends time on every attribute, including those whose weight is zero.
    return {f"{prefix}{name}".encode(): float(weight) for name, weight in weights.items() if weight}
