"""Trains the screener: python -m training.screening DATA_DIRECTORY WORD_VECTORS_PATH"""

from pathlib import Path

import click

from earmark.engine.screening.classifier import WEIGHTS_PATH, save_classifier
from training.screening.dataset import load_examples, load_word_vectors
from training.screening.fitting import fit_classifier


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.argument("word_vectors_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def train_screener(data_directory: Path, word_vectors_path: Path) -> None:
    """Fit the classifier on DATA_DIRECTORY/train and replace the package's weights file."""
    examples = load_examples(data_directory)
    save_classifier(fit_classifier(examples, load_word_vectors(word_vectors_path)), WEIGHTS_PATH)
    click.echo(f"Trained on {len(examples)} examples; wrote {WEIGHTS_PATH.stat().st_size} bytes")


if __name__ == "__main__":
    train_screener()
