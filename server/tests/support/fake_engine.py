"""An engine that finishes in milliseconds, inside the marker stand-ins of the dev entry point."""

import os
import re
import sys
import time
from dataclasses import dataclass, replace
from pathlib import Path

import numpy as np
import soundfile

from dev.stand_ins import MarkerComposer, MarkerLyricWriter, MarkerScreener
from earmark.engine.lyrics.types import (
    LineRole,
    LyricLine,
    Lyrics,
    LyricSection,
    LyricWord,
    SectionKind,
)
from earmark.engine.notes.types import Passage, UnusableNotesError, UnusableNotesReason
from earmark.engine.output import (
    MIX_FILE_NAME,
    SAMPLE_RATE_HZ,
    ComposedSong,
    StemKind,
    TimedLine,
    TimedWord,
)
from earmark.engine.screening.types import ScreeningResult
from earmark.services import WorkerServices

MAX_FACT_COUNT = 3
LINE_DURATION_MS = 600
RUNNING_STAGES = ["screening_notes", "writing_lyrics", "composing", "screening_lyrics"]


class FakeScreener:
    def screen_text(self, text):
        return ScreeningResult(category=None, harm_score=0)


def build_lyric_line(text, role=LineRole.STATEMENT, fact_index=0, source_spans=(), key_index=-1):
    texts = text.split()
    words = tuple(
        LyricWord(word, (), is_key_term=key_index in (index, index - len(texts)))
        for index, word in enumerate(texts)
    )
    return LyricLine(words, role, fact_index, source_spans)


class FakeLyricWriter:
    """Each line with a space is a fact, and its last word is the key term."""

    def write_lyrics(self, notes, options):
        facts = list(re.finditer(r".+ .+", notes))
        if not facts:
            raise UnusableNotesError(UnusableNotesReason.NO_FACTS)
        lines = tuple(
            build_lyric_line(fact[0], fact_index=index, source_spans=(fact.span(),))
            for index, fact in enumerate(facts[:MAX_FACT_COUNT])
        )
        return Lyrics(
            sections=(LyricSection(SectionKind.VERSE, lines),),
            covered_fact_count=len(lines),
            omitted_passages=tuple(Passage((fact.span(),), ()) for fact in facts[MAX_FACT_COUNT:]),
            is_sensitive=False,
        )


def build_timed_line(line, line_index, section_index=0):
    start_ms = line_index * LINE_DURATION_MS
    word_duration_ms = LINE_DURATION_MS // len(line.words)
    word_starts_ms = range(start_ms, start_ms + LINE_DURATION_MS, word_duration_ms)
    words = tuple(
        TimedWord(word.text, word_start_ms, word_start_ms + word_duration_ms, word.is_key_term)
        for word, word_start_ms in zip(line.words, word_starts_ms, strict=False)
    )
    end_ms = start_ms + LINE_DURATION_MS
    return TimedLine(line, SectionKind.VERSE, section_index, start_ms, end_ms, words)


class FakeComposer:
    def compose_song(self, lyrics, options, output_directory):
        lines = lyrics.sections[0].lines
        duration_ms = len(lines) * LINE_DURATION_MS
        generator = np.random.default_rng(0)
        for kind in StemKind:
            noise = generator.uniform(-0.1, 0.1, (duration_ms * SAMPLE_RATE_HZ // 1000, 2))
            soundfile.write(output_directory / kind.file_name, noise, SAMPLE_RATE_HZ)
        (output_directory / MIX_FILE_NAME).write_bytes(generator.bytes(10_000))
        timed_lines = tuple(build_timed_line(line, index) for index, line in enumerate(lines))
        return ComposedSong(duration_ms, timed_lines)


FAKE_WORKER_SERVICES = WorkerServices(
    screener=MarkerScreener(FakeScreener()),
    lyric_writer=MarkerLyricWriter(FakeLyricWriter()),
    composer=MarkerComposer(FakeComposer()),
)


@dataclass(frozen=True)
class PausableEngine:
    """While `<stage>.pause` exists, that stage writes `<stage>.pid` and waits."""

    control_directory: Path

    def pause_stage(self, stage):
        self._get_path(stage, "pid").unlink(missing_ok=True)
        self._get_path(stage, "pause").touch()

    def resume_stage(self, stage):
        self._get_path(stage, "pause").unlink(missing_ok=True)

    def get_paused_pid(self, stage):
        path = self._get_path(stage, "pid")
        return int(path.read_text() or 0) if path.exists() else None

    def screen_text(self, text):
        # Lyrics are screened together with their notes, whose first line they repeat.
        first_line, *other_lines = text.splitlines()
        is_lyrics = first_line in other_lines
        self._wait_while_paused("screening_lyrics" if is_lyrics else "screening_notes")
        return FAKE_WORKER_SERVICES.screener.screen_text(text)

    def write_lyrics(self, notes, options):
        self._wait_while_paused("writing_lyrics")
        lyrics = FAKE_WORKER_SERVICES.lyric_writer.write_lyrics(notes, options)
        # An omitted passage would make each job load the real parser's data.
        return replace(lyrics, omitted_passages=())

    def compose_song(self, lyrics, options, output_directory):
        song = FAKE_WORKER_SERVICES.composer.compose_song(lyrics, options, output_directory)
        self._wait_while_paused("composing")
        return song

    def _get_path(self, stage, suffix):
        return self.control_directory / f"{stage}.{suffix}"

    def _wait_while_paused(self, stage):
        if self._get_path(stage, "pause").exists():
            self._get_path(stage, "pid").write_text(str(os.getpid()))
        while self._get_path(stage, "pause").exists():
            time.sleep(0.02)


class LeakingEngine(PausableEngine):
    """Prints the notes and quotes them in its errors, as a third-party library might."""

    def write_lyrics(self, notes, options):
        print(notes, file=sys.stderr, flush=True)
        if "[fail]" in notes:
            raise ValueError(notes)
        return super().write_lyrics(notes, options)
