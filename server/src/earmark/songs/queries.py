"""Song look-ups that other packages share."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.database import acquire_advisory_lock
from earmark.errors import ApiError, ErrorCode
from earmark.songs.enums import SongStatus
from earmark.songs.models import LyricLine, Song


async def get_owned_song(session: AsyncSession, owner_id: UUID, song_id: UUID) -> Song:
    """Read the song's current row. Another user's song is reported as missing."""
    song = await session.scalar(
        select(Song)
        .where(Song.id == song_id, Song.owner_id == owner_id)
        .execution_options(populate_existing=True)
    )
    if song is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"song {song_id} does not exist")
    return song


def require_ready_status(song: Song) -> None:
    if song.status is SongStatus.HIDDEN:
        raise ApiError(ErrorCode.SONG_HIDDEN, f"song {song.id} was hidden by a moderator")
    if song.status is not SongStatus.READY:
        raise ApiError(ErrorCode.SONG_NOT_READY, f"song status must be ready, got {song.status}")


async def list_visible_lines(session: AsyncSession, song: Song) -> list[LyricLine]:
    if song.status is not SongStatus.READY:
        return []
    lines = await session.scalars(
        select(LyricLine).where(LyricLine.song_id == song.id).order_by(LyricLine.index)
    )
    return list(lines)


def match_original_or_copy(original_song_id: UUID) -> ColumnElement[bool]:
    return or_(Song.id == original_song_id, Song.source_song_id == original_song_id)


async def lock_original_and_copies(session: AsyncSession, original_song_id: UUID) -> None:
    """Serialise copying with hiding, so that no new copy escapes a moderator's decision."""
    await acquire_advisory_lock(session, f"song:{original_song_id}")
