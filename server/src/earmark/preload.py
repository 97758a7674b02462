"""Imported by the fork server for its effect: every subprocess inherits the loaded data."""

import gc

from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.engine.screening.screener import TextScreener

# Markdown, LaTeX, a unit and a word in no dictionary, so that every lazy loader runs.
SAMPLE_NOTES = """# Cells
- Mitochondria release energy by aerobic respiration at 37 °C.
- Phosphofructokinase is an enzyme that controls glycolysis.
- Magnification is $\\frac{i}{a}$.
"""
SAMPLE_OPTIONS = SongOptions(title="Cells", genre=Genre.POP, length=LengthOption.SHORT, seed=0)

TextScreener().screen_text(SAMPLE_NOTES)
SongLyricWriter().write_lyrics(SAMPLE_NOTES, SAMPLE_OPTIONS)
# A collection in a subprocess would otherwise touch, and so copy, every inherited page.
gc.freeze()
