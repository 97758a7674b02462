"""Keeps the media directory in step with the database.

Only a directory that a committed row names is ever deleted. A scan for directories without a song
would destroy media when the database is restored from an older backup or misconfigured.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.media.models import PendingMediaDeletion
from earmark.media.storage import MediaStorage
from earmark.resources import Resources

logger = structlog.get_logger()


async def try_delete_directory(storage: MediaStorage, song_id: UUID) -> bool:
    try:
        await storage.delete_song_directory(song_id)
    except OSError:
        logger.exception("media_deletion_failed", song_id=str(song_id))
        return False
    return True


async def commit_and_delete_media(
    session: AsyncSession, storage: MediaStorage, song_ids: Sequence[UUID]
) -> None:
    session.add_all(PendingMediaDeletion(song_id=song_id) for song_id in song_ids)
    await session.commit()
    for song_id in song_ids:
        await try_delete_directory(storage, song_id)


async def complete_pending_deletions(resources: Resources) -> None:
    """Delete again, once any job that was writing to the directory has had time to stop."""
    cutoff = get_current_time() - timedelta(seconds=resources.settings.heartbeat_timeout_seconds)
    async with resources.create_session.begin() as session:
        deletions = await session.scalars(
            select(PendingMediaDeletion)
            .where(PendingMediaDeletion.created_at < cutoff)
            .with_for_update(skip_locked=True)
        )
        for deletion in deletions:
            if await try_delete_directory(resources.media_storage, deletion.song_id):
                await session.delete(deletion)
