"""Status changes. Each applies only to an earlier status, so a song only moves forward."""

from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.engine.output import TimedLine
from earmark.engine.screening.types import HarmCategory
from earmark.generation.results import GeneratedSong
from earmark.media.deletion import commit_and_delete_media
from earmark.notes.models import NotesInput
from earmark.playlists.service import add_to_subject_playlist
from earmark.quiz.cards import build_cards
from earmark.quota.service import refund_generation
from earmark.resources import Resources
from earmark.songs.enums import UNFINISHED_STATUSES, SongStatus
from earmark.songs.events import publish_status_change
from earmark.songs.models import LyricLine, Song, StoredWord
from earmark.songs.search import build_search_lyrics
from earmark.users.locking import find_and_lock_user

logger = structlog.get_logger()


async def announce_status(resources: Resources, song: Song) -> None:
    logger.info("song_status_changed", song_id=str(song.id), status=song.status)
    await publish_status_change(resources, song.owner_id, song.id)


async def lock_unfinished_song(session: AsyncSession, song_id: UUID) -> Song | None:
    owner_id = await session.scalar(select(Song.owner_id).where(Song.id == song_id))
    if owner_id is None:
        return None
    await find_and_lock_user(session, owner_id)
    return await session.scalar(
        select(Song).where(Song.id == song_id, Song.status.in_(UNFINISHED_STATUSES))
    )


async def start_stage(resources: Resources, song_id: UUID, status: SongStatus) -> Song | None:
    """Return None unless the song was in the stage just before `status`."""
    previous_status = UNFINISHED_STATUSES[UNFINISHED_STATUSES.index(status) - 1]
    async with resources.create_session.begin() as session:
        song = await lock_unfinished_song(session, song_id)
        if song is None or song.status is not previous_status:
            return None
        song.status = status
        song.heartbeat_at = get_current_time()
    await announce_status(resources, song)
    return song


async def fail_song(resources: Resources, song_id: UUID) -> None:
    """Refund in the same transaction, so the refund happens exactly once."""
    async with resources.create_session() as session:
        song = await lock_unfinished_song(session, song_id)
        if song is None:
            return
        song.status = SongStatus.FAILED
        if song.charged_date is not None:
            await refund_generation(session, song.owner_id, song.charged_date)
        await commit_and_delete_media(session, resources.media_storage, [song_id])
    await announce_status(resources, song)


async def block_song(resources: Resources, song_id: UUID, category: HarmCategory) -> None:
    async with resources.create_session() as session:
        song = await lock_unfinished_song(session, song_id)
        if song is None:
            return
        song.status = SongStatus.BLOCKED
        song.block_reason = category
        await commit_and_delete_media(session, resources.media_storage, [song_id])
    await announce_status(resources, song)


async def release_song(resources: Resources, song_id: UUID, result: GeneratedSong) -> None:
    async with resources.create_session.begin() as session:
        song = await lock_unfinished_song(session, song_id)
        if song is None:
            return
        await store_generated_song(session, song, result)
    await announce_status(resources, song)


async def store_generated_song(session: AsyncSession, song: Song, result: GeneratedSong) -> None:
    lyrics, composed_song = result.lyrics, result.composed_song
    lines = [build_line(song.id, index, line) for index, line in enumerate(composed_song.lines)]
    song.status = SongStatus.READY
    song.duration_ms = composed_song.duration_ms
    song.fact_count = lyrics.fact_count
    song.covered_fact_count = lyrics.covered_fact_count
    song.search_lyrics = build_search_lyrics(line.text for line in lines)
    session.add_all([*lines, *build_cards(song.id, composed_song.lines)])
    await session.execute(
        update(NotesInput)
        .where(NotesInput.song_id == song.id)
        .values(remaining_text=result.remaining_notes)
    )
    await add_to_subject_playlist(session, song)


def build_line(song_id: UUID, index: int, timed_line: TimedLine) -> LyricLine:
    return LyricLine(
        song_id=song_id,
        index=index,
        text=timed_line.line.text,
        start_ms=timed_line.start_ms,
        end_ms=timed_line.end_ms,
        section=timed_line.section,
        section_index=timed_line.section_index,
        words=[
            StoredWord(
                text=word.text,
                start_ms=word.start_ms,
                end_ms=word.end_ms,
                is_key_term=word.is_key_term,
            )
            for word in timed_line.words
        ],
        source_spans=[list(span) for span in timed_line.line.source_spans],
    )
