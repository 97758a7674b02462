"""The closed classes of words that the songwriting rules consult."""

from pathlib import Path

from earmark.engine.speech.tables import load_word_lists

WORD_CLASSES = load_word_lists(Path(__file__).parent / "data" / "word_classes.toml")
