"""A linear model that scores windows of sentences for each harm category."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from earmark.engine.screening.data_files import DATA_DIRECTORY, load_table
from earmark.engine.screening.features import TERM_CLASS_PREFIX, list_windows
from earmark.engine.screening.types import HarmCategory

WEIGHTS_PATH = DATA_DIRECTORY / "classifier.npz"
WEIGHT_STEP = 1 / 32
# Added to a window's squared norm, so that one or two words are weak evidence.
NORM_SMOOTHING = 100.0

FloatArray = NDArray[np.float64]


def sum_windows(sentence_values: FloatArray, windows: NDArray[np.intp]) -> FloatArray:
    totals = np.cumulative_sum(sentence_values, axis=0, include_initial=True)
    return np.asarray(totals[windows[:, 1]] - totals[windows[:, 0]])


def compute_penalties(sentences: list[set[str]], windows: NDArray[np.intp]) -> FloatArray:
    penalties = np.zeros((len(windows), len(HarmCategory)))
    for requirement in load_table("required_terms.toml")["requirements"]:
        term_classes = {TERM_CLASS_PREFIX + name for name in requirement["term_classes"]}
        term_counts = np.array([len(term_classes & features) for features in sentences], float)
        column = list(HarmCategory).index(requirement["category"])
        penalties[sum_windows(term_counts, windows) == 0, column] += requirement["penalty"]
    return penalties


@dataclass(frozen=True)
class HarmClassifier:
    """`weights` has a row for each feature and a column for each HarmCategory."""

    feature_indexes: dict[str, int]
    feature_scales: FloatArray
    weights: FloatArray
    intercepts: FloatArray

    def compute_logits(self, sentences: list[set[str]]) -> FloatArray:
        """Return each category's highest logit. `sentences` has the features of each sentence."""
        weighted_sums = np.zeros((len(sentences), len(HarmCategory)))
        squared_norms = np.zeros((len(sentences), 1))
        for row, features in enumerate(sentences):
            indexes = [
                self.feature_indexes[name] for name in self.feature_indexes.keys() & features
            ]
            scales = self.feature_scales[indexes]
            weighted_sums[row] = scales @ self.weights[indexes]
            squared_norms[row] = scales @ scales
        windows = list_windows(len(sentences))
        norms = np.sqrt(sum_windows(squared_norms, windows) + NORM_SMOOTHING)
        logits = sum_windows(weighted_sums, windows) / norms + self.intercepts
        logits -= compute_penalties(sentences, windows)
        return np.asarray(logits.max(axis=0, initial=-np.inf))


def save_classifier(classifier: HarmClassifier, path: Path) -> None:
    np.savez_compressed(
        path,
        features=np.frombuffer("\n".join(classifier.feature_indexes).encode(), dtype=np.uint8),
        feature_scales=classifier.feature_scales.astype(np.float16),
        weights=np.round(classifier.weights / WEIGHT_STEP).astype(np.int16),
        intercepts=classifier.intercepts,
    )


@cache
def load_classifier(path: Path = WEIGHTS_PATH) -> HarmClassifier:
    with np.load(path, allow_pickle=False) as arrays:
        features = arrays["features"].tobytes().decode().split("\n")
        return HarmClassifier(
            feature_indexes={name: index for index, name in enumerate(features)},
            feature_scales=arrays["feature_scales"].astype(np.float64),
            weights=arrays["weights"] * WEIGHT_STEP,
            intercepts=arrays["intercepts"],
        )
