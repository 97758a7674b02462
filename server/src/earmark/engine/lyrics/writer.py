"""Writes a song's lyrics from notes."""

import re

from earmark.engine.lyrics.dependencies import link_antecedents
from earmark.engine.lyrics.hooks import build_hook
from earmark.engine.lyrics.planner import Sections, SongPlanner
from earmark.engine.lyrics.question_bank import QuestionBank
from earmark.engine.lyrics.selection import preselect_facts, prioritize_statements
from earmark.engine.lyrics.statements import prepare_statements
from earmark.engine.lyrics.styles import load_lyric_style
from earmark.engine.lyrics.subtopics import build_subtopic_list
from earmark.engine.lyrics.syntax import has_word_in
from earmark.engine.lyrics.topic import find_topic
from earmark.engine.lyrics.types import LineRole, Lyrics
from earmark.engine.notes.parser import parse_notes
from earmark.engine.notes.sensitivity import is_sensitive_text
from earmark.engine.notes.types import ParsedNotes, UnusableNotesError, UnusableNotesReason
from earmark.engine.options import MAX_DURATION_SECONDS, SongOptions


class SongLyricWriter:
    def write_lyrics(self, notes: str, options: SongOptions) -> Lyrics:
        """Raise UnusableNotesError when `notes` contain nothing to sing."""
        return write_parsed_lyrics(parse_notes(notes), notes, options)


def write_parsed_lyrics(parsed: ParsedNotes, notes: str, options: SongOptions) -> Lyrics:
    """Each line's `fact_index` is an index into `parsed.facts`."""
    facts = preselect_facts(parsed.facts, MAX_DURATION_SECONDS[options.length])
    statements = link_antecedents(prepare_statements(facts), parsed.unreadable_passages)
    subtopics = build_subtopic_list(statements, notes)
    topic = find_topic([options.title, parsed.topic or ""], statements, subtopics)
    is_sensitive = parsed.is_sensitive or is_sensitive_text(options.title)
    is_restrained = is_sensitive or has_word_in(topic, "unchanted_terms")
    style = load_lyric_style(options.genre, is_restrained)
    statements = prioritize_statements(statements, topic)
    word_count = len(re.findall("[A-Za-z]{2,}", notes))
    hook = build_hook(topic, subtopics, notes, style)
    planner = SongPlanner(statements, QuestionBank(parsed.facts), hook, style, options)
    sections = planner.plan_song(word_count)
    if sections is None:
        raise UnusableNotesError(UnusableNotesReason.NO_FACTS)
    return _build_lyrics(sections, parsed, is_sensitive)


def _build_lyrics(sections: Sections, parsed: ParsedNotes, is_sensitive: bool) -> Lyrics:
    covered_indexes = {
        line.fact_index
        for section in sections
        for line in section.lines
        if line.role is LineRole.STATEMENT
    }
    omitted_passages = [
        *(fact.passage for index, fact in enumerate(parsed.facts) if index not in covered_indexes),
        *parsed.unreadable_passages,
    ]
    omitted_passages.sort(key=lambda passage: max(passage.source_spans, default=(0, 0)))
    return Lyrics(sections, len(covered_indexes), tuple(omitted_passages), is_sensitive)
