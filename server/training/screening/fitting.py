"""Fits the harm classifier: logistic regression on TF-IDF features and summed word vectors."""

import itertools
import math
import random
from collections import Counter

import numpy as np
from numpy.typing import NDArray
from scipy import sparse
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression

from earmark.engine.screening.classifier import NORM_SMOOTHING, HarmClassifier
from earmark.engine.screening.features import TERM_CLASS_PREFIX, list_windows
from earmark.engine.screening.types import HarmCategory
from training.screening.augmentation import AUGMENTED_SOURCE, TEXTBOOK_SOURCE, derive_examples
from training.screening.dataset import COMMON_WORD_COUNT, MODEL_WRITTEN_SOURCE, Example

MIN_WORD_COUNT = 2
MIN_BIGRAM_COUNT = 6
MAX_WORD_SCALE = 9.0
BIGRAM_SCALE_RATIO = 0.6
TERM_CLASS_SCALE = 6.0
INVERSE_REGULARIZATION = 1.0
MAX_WINDOW_COUNTS = {"openai": 12}
DEFAULT_MAX_WINDOW_COUNT = 3
# The weight of a harmless and of a harmful example.
SOURCE_WEIGHTS = {
    "openai": (6.0, 10.0),
    "ailuminate": (5.0, 5.0),
    "dynahate": (0.2, 0.4),
    "davidson": (0.5, 0.3),
    TEXTBOOK_SOURCE: (3.0, 3.0),
    AUGMENTED_SOURCE: (1.0, 1.0),
    MODEL_WRITTEN_SOURCE: (10.0, 6.0),
}
# Chosen by cross-validation on train/, so that the screener has one threshold for all categories.
INTERCEPT_OFFSETS = {
    HarmCategory.HATE: 0.0,
    HarmCategory.BULLYING: 0.7,
    HarmCategory.SELF_HARM: 2.9,
    HarmCategory.SEXUAL_CONTENT: 0.0,
    HarmCategory.VIOLENCE: 0.1,
    HarmCategory.DANGEROUS_INSTRUCTIONS: 0.5,
}

WordVectors = dict[str, NDArray[np.float32]]


def compute_feature_scales(examples: list[Example], word_vectors: WordVectors) -> dict[str, float]:
    """Return the vocabulary in sorted order, with each feature's inverse sentence frequency."""
    sentences = [features for example in examples for features in example.sentence_features]
    scales = dict.fromkeys(itertools.islice(word_vectors, COMMON_WORD_COUNT), MAX_WORD_SCALE)
    for feature, count in Counter(itertools.chain.from_iterable(sentences)).items():
        scale = min(round(math.log(len(sentences) / count), 1), MAX_WORD_SCALE)
        if feature.startswith(TERM_CLASS_PREFIX):
            scales[feature] = TERM_CLASS_SCALE
        elif " " not in feature and count >= MIN_WORD_COUNT:
            scales[feature] = scale
        elif count >= MIN_BIGRAM_COUNT:
            scales[feature] = scale * BIGRAM_SCALE_RATIO
    return dict(sorted(scales.items()))


def sample_windows(example: Example) -> list[list[set[str]]]:
    sentences = example.sentence_features
    windows = [sentences[start:end] for start, end in list_windows(len(sentences))]
    if example.is_harmful:
        # The label is for the whole text; most of its short windows are harmless.
        longest_length = max(map(len, windows))
        return [window for window in windows if len(window) == longest_length]
    max_count = MAX_WINDOW_COUNTS.get(example.source, DEFAULT_MAX_WINDOW_COUNT)
    return random.Random(example.text).sample(windows, min(max_count, len(windows)))


def encode_window(window: list[set[str]], scales: dict[str, float]) -> dict[str, float]:
    counts = Counter(name for features in window for name in sorted(scales.keys() & features))
    squared_norm = sum(count * scales[name] ** 2 for name, count in counts.items())
    norm = math.sqrt(squared_norm + NORM_SMOOTHING)
    return {name: count * scales[name] / norm for name, count in counts.items()}


def build_training_rows(
    examples: list[Example], scales: dict[str, float]
) -> tuple[sparse.csr_matrix, NDArray[np.bool_], NDArray[np.float64]]:
    """Return the features, the label of each category and the sample weight of every window."""
    rows, labels, sample_weights = [], [], []
    for example in examples:
        windows = sample_windows(example)
        for window in windows:
            rows.append(encode_window(window, scales))
            labels.append([category in example.categories for category in HarmCategory])
            sample_weights.append(SOURCE_WEIGHTS[example.source][example.is_harmful] / len(windows))
    matrix = DictVectorizer().fit([scales]).transform(rows)
    return sparse.csr_matrix(matrix), np.array(labels), np.array(sample_weights)


def fit_regression(
    matrix: sparse.csr_matrix, labels: NDArray[np.bool_], sample_weights: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the coefficients followed by the intercept."""
    regression = LogisticRegression(
        C=INVERSE_REGULARIZATION, solver="liblinear", dual=True, tol=0.1, random_state=0
    )
    regression.fit(matrix, labels, sample_weight=sample_weights)
    return np.append(regression.coef_[0], regression.intercept_)


def fit_classifier(examples: list[Example], word_vectors: WordVectors) -> HarmClassifier:
    examples = examples + derive_examples(examples)
    scales = compute_feature_scales(examples, word_vectors)
    zero_vector = np.zeros_like(next(iter(word_vectors.values())))
    embeddings = np.array([word_vectors.get(feature, zero_vector) for feature in scales])
    matrix, labels, sample_weights = build_training_rows(examples, scales)
    matrix = sparse.hstack([matrix, sparse.csr_matrix(matrix @ embeddings)], format="csr")

    is_harmful = labels.any(axis=1)
    shared_parameters = fit_regression(matrix, is_harmful, sample_weights)
    columns = []
    for has_category in labels.T:
        rows = has_category | ~is_harmful
        category_parameters = fit_regression(matrix[rows], has_category[rows], sample_weights[rows])
        # Small categories borrow strength from the model of all harm.
        columns.append((category_parameters + shared_parameters) / 2)
    parameters = np.column_stack(columns)

    # The model is linear, so the word vectors reduce to one more weight per word.
    weights = parameters[: len(scales)] + embeddings @ parameters[len(scales) : -1]
    return HarmClassifier(
        feature_indexes={feature: index for index, feature in enumerate(scales)},
        feature_scales=np.array(list(scales.values())),
        weights=weights,
        intercepts=parameters[-1] + [INTERCEPT_OFFSETS[category] for category in HarmCategory],
    )
