"""Periodic repairs for songs whose worker or queue entry was lost. PostgreSQL is the record."""

from datetime import timedelta

import structlog
from sqlalchemy import or_, select

from earmark.clock import get_current_time
from earmark.generation.queue import enqueue_song
from earmark.generation.transitions import fail_song
from earmark.resources import Resources
from earmark.songs.enums import UNFINISHED_STATUSES, SongStatus
from earmark.songs.models import Song

logger = structlog.get_logger()


async def fail_stalled_songs(resources: Resources) -> None:
    now = get_current_time()
    settings = resources.settings
    is_overdue = Song.created_at < now - timedelta(seconds=settings.generation_timeout_seconds)
    has_no_worker = Song.heartbeat_at < now - timedelta(seconds=settings.heartbeat_timeout_seconds)
    async with resources.create_session() as session:
        song_ids = await session.scalars(
            select(Song.id).where(
                Song.status.in_(UNFINISHED_STATUSES), or_(is_overdue, has_no_worker)
            )
        )
    for song_id in song_ids:
        logger.warning("song_stalled", song_id=str(song_id))
        await fail_song(resources, song_id)


async def restore_queue_entries(resources: Resources) -> None:
    async with resources.create_session() as session:
        songs = (await session.scalars(select(Song).where(Song.status == SongStatus.QUEUED))).all()
    for song in songs:
        await enqueue_song(resources, song)
