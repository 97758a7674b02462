"""Checks that notes can make a song, before any quota is counted."""

import asyncio
from collections.abc import Callable
from contextlib import suppress

from earmark.engine.interfaces import LyricWriter
from earmark.engine.notes.english.language import is_other_language
from earmark.engine.notes.types import UnusableNotesError, UnusableNotesReason
from earmark.engine.options import SongOptions
from earmark.errors import ApiError, ErrorCode
from earmark.moderation.screening import find_harm
from earmark.notes.schemas import NotesPreview
from earmark.services import ApiServices
from earmark.subprocesses import Arguments, Result, run_in_subprocess
from earmark.users.tiers import TierLimits

ANALYSIS_TIMEOUT_SECONDS = 30
MIN_EXCERPT_LENGTH = 150
UNUSABLE_NOTES_CODES = {
    UnusableNotesReason.ONLY_LINKS_OR_IMAGES: ErrorCode.NOTES_ONLY_LINKS_OR_IMAGES,
    UnusableNotesReason.NOT_ENGLISH: ErrorCode.NOTES_NOT_ENGLISH,
    UnusableNotesReason.NO_FACTS: ErrorCode.NOTES_NO_FACTS,
}


def require_notes_length(notes: str, limits: TierLimits) -> None:
    message = (
        f"notes must have {limits.min_notes_length} to {limits.max_notes_length} characters, "
        f"got {len(notes)}"
    )
    if len(notes) < limits.min_notes_length:
        raise ApiError(ErrorCode.NOTES_TOO_SHORT, message)
    if len(notes) > limits.max_notes_length:
        raise ApiError(ErrorCode.NOTES_TOO_LONG, message)


def count_facts(lyric_writer: LyricWriter, notes: str, options: SongOptions) -> NotesPreview:
    lyrics = lyric_writer.write_lyrics(notes, options)
    return NotesPreview(fact_count=lyrics.fact_count, covered_fact_count=lyrics.covered_fact_count)


def check_singable(lyric_writer: LyricWriter, notes: str, options: SongOptions) -> None:
    """Try the opening lines first: when they make lyrics, the rest need not be parsed."""
    excerpt_end = notes.find("\n", MIN_EXCERPT_LENGTH)
    if excerpt_end != -1 and not is_other_language(notes):
        with suppress(UnusableNotesError):
            lyric_writer.write_lyrics(notes[:excerpt_end], options)
            return
    lyric_writer.write_lyrics(notes, options)


async def run_analysis(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Call a function that parses notes, and convert UnusableNotesError to its ApiError."""
    try:
        async with asyncio.timeout(ANALYSIS_TIMEOUT_SECONDS):
            return await run_in_subprocess(function, *arguments)
    except UnusableNotesError as error:
        code = UNUSABLE_NOTES_CODES[error.reason]
        raise ApiError(code, f"notes contain nothing to sing: {error.reason}") from error


async def require_usable_notes(services: ApiServices, notes: str, options: SongOptions) -> None:
    """Harmful notes pass even without a fact, so that they end blocked and the app offers help."""
    try:
        await run_analysis(check_singable, services.lyric_writer, notes, options)
    except ApiError:
        if await find_harm(services.screener, notes, options.title) is None:
            raise
