"""Trains the lyric writer's fluency model.

Usage: python -m training.fluency_model PARAGRAPHS_FILE

PARAGRAPHS_FILE is gzipped JSON Lines with a `text` field. The model holds only counts of function
words, part-of-speech tags and pauses, so it contains none of the text.
"""

import gzip
import json
from collections import Counter
from collections.abc import Iterable
from pathlib import Path

import click
import sentencex

from earmark.engine.lyrics.fluency import MODEL_PATH, list_symbols
from earmark.engine.lyrics.tokens import tag_tokens
from earmark.engine.speech.types import SpokenToken

MAX_NGRAM_LENGTH = 3
MIN_NGRAM_COUNT = 8


def count_ngrams(sentences: Iterable[str]) -> Counter[str]:
    counts: Counter[str] = Counter()
    for sentence in sentences:
        # The model needs no pronunciations or offsets.
        phrase = tag_tokens([SpokenToken(word, 0, 0, ()) for word in sentence.split()])
        symbols = list_symbols(phrase)
        counts[""] += len(symbols)
        counts.update(
            " ".join(symbols[start : start + length])
            for length in range(1, MAX_NGRAM_LENGTH + 1)
            for start in range(len(symbols) - length + 1)
        )
    return counts


@click.command()
@click.argument("paragraphs_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def train_model(paragraphs_file: Path) -> None:
    with gzip.open(paragraphs_file, "rt", encoding="utf-8") as rows:
        counts = count_ngrams(
            sentence
            for row in rows
            for sentence in sentencex.segment("en", json.loads(row)["text"])
        )
    model = {ngram: count for ngram, count in sorted(counts.items()) if count >= MIN_NGRAM_COUNT}
    MODEL_PATH.write_text(json.dumps(model, separators=(",", ":")) + "\n", encoding="utf-8")
    click.echo(f"Wrote {len(model)} n-grams from {counts['']} symbols to {MODEL_PATH}")


if __name__ == "__main__":
    train_model()
