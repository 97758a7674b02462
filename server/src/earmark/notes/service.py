from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.engine.interfaces import LyricWriter
from earmark.engine.options import SongOptions
from earmark.notes.models import NotesInput
from earmark.notes.schemas import (
    LineSource,
    NotesPreview,
    NotesPreviewRequest,
    NotesState,
    SongNotes,
    SourceSpan,
)
from earmark.notes.validation import count_facts, require_notes_length, run_analysis
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.songs.models import LyricLine, Song
from earmark.songs.queries import list_visible_lines
from earmark.users.models import User

PREVIEW_LIMIT = RateLimit("notes-previews", max_count=300)


async def find_notes(session: AsyncSession, song_id: UUID) -> NotesInput | None:
    """Notes past their retention period count as purged even before the purge has run."""
    return await session.scalar(
        select(NotesInput).where(
            NotesInput.song_id == song_id, NotesInput.purge_after > get_current_time()
        )
    )


def describe_line_source(line: LyricLine) -> LineSource:
    spans = [SourceSpan(start=start, end=end) for start, end in line.source_spans]
    return LineSource(line_index=line.index, spans=spans)


async def describe_notes(session: AsyncSession, song: Song) -> SongNotes:
    notes = await find_notes(session, song.id)
    if notes is None:
        state = NotesState.SAVED_COPY if song.source_song_id else NotesState.PURGED
        return SongNotes(state=state, text=None, purge_after=None, lines=[], remaining_notes=None)
    lines = await list_visible_lines(session, song)
    return SongNotes(
        state=NotesState.AVAILABLE,
        text=notes.text,
        purge_after=notes.purge_after,
        lines=[describe_line_source(line) for line in lines],
        remaining_notes=notes.remaining_text,
    )


async def preview_notes(
    resources: Resources, lyric_writer: LyricWriter, user: User, request: NotesPreviewRequest
) -> NotesPreview:
    require_notes_length(request.notes, user.limits)
    await enforce_rate_limit(resources, PREVIEW_LIMIT, user.id)
    options = SongOptions(request.title, request.genre, request.length_option, seed=0)
    return await run_analysis(count_facts, lyric_writer, request.notes, options)


async def purge_expired_notes(resources: Resources) -> None:
    async with resources.create_session.begin() as session:
        await session.execute(
            delete(NotesInput).where(NotesInput.purge_after <= get_current_time())
        )
