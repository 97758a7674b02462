"""Builds the writer's inputs directly, so that its tests do not depend on the notes parser."""

from earmark.engine.lyrics.statements import prepare_statements
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.lyrics.writer import write_parsed_lyrics
from earmark.engine.notes.types import Fact, FactKind, ParsedNotes, Passage
from earmark.engine.options import Genre, LengthOption, SongOptions


def build_fact(
    marked_text, kind=FactKind.STATEMENT, importance=0.5, is_repeatable=True, sequence_index=None
):
    """The key term of `marked_text` is between braces."""
    text = marked_text.replace("{", "").replace("}", "")
    span = (marked_text.index("{"), marked_text.index("}") - 1) if "{" in marked_text else None
    passage = Passage(source_spans=((0, len(text)),), heading_spans=())
    return Fact(text, kind, passage, span, importance, is_repeatable, sequence_index)


def build_statement(marked_text, **fields):
    return prepare_statements({0: build_fact(marked_text, **fields)})[0]


def write_song(facts, title="", genre=Genre.POP, length=LengthOption.STANDARD, is_sensitive=False):
    parsed = ParsedNotes(tuple(facts), unreadable_passages=(), is_sensitive=is_sensitive)
    notes = "\n".join(fact.text for fact in facts)
    return write_parsed_lyrics(parsed, notes, SongOptions(title, genre, length, seed=0))


def list_lines(lyrics, kind=None):
    sections = [section for section in lyrics.sections if kind in (None, section.kind)]
    return [line for section in sections for line in section.lines]


def list_choruses(lyrics):
    return [section for section in lyrics.sections if section.kind is SectionKind.CHORUS]


def list_texts(lyrics):
    return [line.text for line in list_lines(lyrics)]
