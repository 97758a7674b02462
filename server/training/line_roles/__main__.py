"""Trains the classifier of unmarked lines: python -m training.line_roles"""

import click

from earmark.engine.notes.layout.line_roles import MODEL_PATH
from training.line_roles.dataset import load_examples
from training.line_roles.fitting import fit_model


@click.command()
def train_model() -> None:
    """Fit the classifier on examples/ and replace the package's model file."""
    examples = load_examples()
    fit_model(examples, MODEL_PATH)
    click.echo(f"Trained on {len(examples)} notes; wrote {MODEL_PATH.stat().st_size} bytes")


if __name__ == "__main__":
    train_model()
