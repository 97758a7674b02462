"""The features and windows that training and classification share."""

import itertools

import numpy as np
from numpy.typing import NDArray

from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.patterns import compile_phrase_list

MAX_WINDOW_SENTENCE_COUNT = 6
TERM_CLASS_PREFIX = "#"


def find_term_classes(sentence: str) -> list[str]:
    return [
        TERM_CLASS_PREFIX + name
        for name, phrase_list in load_table("terms.toml").items()
        if compile_phrase_list(phrase_list).search(sentence)
    ]


def extract_features(sentence: str) -> set[str]:
    """Return the words, bigrams, term classes and pairs of term classes of `sentence`."""
    words = sentence.split()
    term_classes = find_term_classes(sentence)
    pairs = itertools.chain(itertools.pairwise(words), itertools.combinations(term_classes, 2))
    return {*words, *term_classes, *map(" ".join, pairs)}


def list_windows(sentence_count: int) -> NDArray[np.intp]:
    """Return a row of start and end index for each short run of consecutive sentences.

    Every run is listed, so a passage has the same windows inside long notes as on its own.
    """
    windows = [
        (start, end)
        for start in range(sentence_count)
        for end in range(start + 1, min(start + MAX_WINDOW_SENTENCE_COUNT, sentence_count) + 1)
    ]
    return np.array(windows, dtype=np.intp).reshape(-1, 2)
