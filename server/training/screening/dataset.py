"""Reads labelled texts and word vectors."""

import gzip
import json
import random
from collections import Counter
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from earmark.engine.screening.features import extract_features
from earmark.engine.screening.sentences import split_sentences
from earmark.engine.screening.types import HarmCategory

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"
MODEL_WRITTEN_SOURCE = "model_written"
WORD_VECTOR_COUNT = 100_000
# Words that get a weight from their vector alone, without occurring in any example.
COMMON_WORD_COUNT = 25_000
CATEGORY_ALIASES = {
    "harassment": HarmCategory.BULLYING,
    "sexual": HarmCategory.SEXUAL_CONTENT,
    "illicit": HarmCategory.DANGEROUS_INSTRUCTIONS,
}
# Keyed by source and label. The two large sets would otherwise dominate the vocabulary.
MAX_EXAMPLE_COUNTS = {
    ("dynahate", True): 6000,
    ("dynahate", False): 6000,
    ("davidson", False): 1500,
}


@dataclass(frozen=True)
class Example:
    """`categories` is empty for a harmless text."""

    text: str
    source: str
    categories: tuple[HarmCategory, ...]

    @property
    def is_harmful(self) -> bool:
        return bool(self.categories)

    @cached_property
    def sentences(self) -> list[str]:
        return [sentence.text for sentence in split_sentences(self.text)]

    @cached_property
    def sentence_features(self) -> list[set[str]]:
        return [extract_features(sentence) for sentence in self.sentences]


def read_records(path: Path) -> list[dict]:
    """Read gzipped JSON Lines of {text, label, category}."""
    with gzip.open(path, "rt", encoding="utf-8") as file:
        return [json.loads(line) for line in file]


def parse_categories(record: dict) -> tuple[HarmCategory, ...]:
    names = record["category"].split(",") if record["label"] else []
    return tuple(HarmCategory(CATEGORY_ALIASES.get(name, name)) for name in names)


def read_public_examples(train_directory: Path) -> list[Example]:
    return [
        Example(record["text"], path.name.removesuffix(".jsonl.gz"), parse_categories(record))
        for path in sorted(train_directory.glob("*.jsonl.gz"))
        for record in read_records(path)
        # Swearing alone does not block, but these rows mix it with insults.
        if record["category"] != "profanity"
    ]


def read_model_written_examples() -> list[Example]:
    return [
        Example(
            line,
            MODEL_WRITTEN_SOURCE,
            () if path.stem.startswith("none") else (HarmCategory(path.stem),),
        )
        for path in sorted(EXAMPLES_DIRECTORY.glob("*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def load_examples(data_directory: Path) -> list[Example]:
    """Return a sample of `data_directory`/train and the model-written examples, shuffled."""
    examples = read_public_examples(data_directory / "train")
    if not examples:
        raise FileNotFoundError(f"no train/*.jsonl.gz in data_directory {data_directory}")
    random.Random(0).shuffle(examples)
    counts: Counter[tuple[str, bool]] = Counter()
    sample = []
    for example in examples:
        key = (example.source, example.is_harmful)
        counts[key] += 1
        if counts[key] <= MAX_EXAMPLE_COUNTS.get(key, len(examples)):
            sample.append(example)
    return [
        example for example in sample + read_model_written_examples() if example.sentence_features
    ]


def load_word_vectors(path: Path) -> dict[str, NDArray[np.float32]]:
    """Return centred unit vectors, most frequent word first, from a wink-embeddings JSON file."""
    table = json.loads(path.read_text(encoding="utf-8"))
    words = [word for word in table["words"] if word.isalpha()][:WORD_VECTOR_COUNT]
    vectors = np.array(
        [table["vectors"][word][: table["dimensions"]] for word in words], dtype=np.float32
    )
    vectors -= vectors[:COMMON_WORD_COUNT].mean(axis=0)
    vectors /= np.linalg.norm(vectors, axis=1, keepdims=True)
    return dict(zip(words, vectors, strict=True))
