from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.database import aggregate_as_json
from earmark.engine.interfaces import Screener
from earmark.errors import ApiError, ErrorCode
from earmark.media.deletion import commit_and_delete_media
from earmark.media.storage import MediaStorage
from earmark.moderation.screening import find_harm
from earmark.playlists.service import remove_song_from_all_playlists
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.songs.enums import SongStatus
from earmark.songs.models import LyricLine, Song
from earmark.songs.queries import get_owned_song
from earmark.songs.schemas import SongDetail, SongLine, SongSummary
from earmark.songs.search import normalize_search_text
from earmark.users.locking import lock_user

RENAME_LIMIT = RateLimit("renames", max_count=120)
SUMMARY_COLUMNS = [getattr(Song, name).label(name) for name in SongSummary.model_fields]
LINES_ADAPTER = TypeAdapter(list[SongLine])
SONG_LINES = select(LyricLine).where(LyricLine.song_id == bindparam("song_id")).subquery()
LINES_JSON_QUERY = select(aggregate_as_json(SONG_LINES, SONG_LINES.c["index"]))


async def list_songs(session: AsyncSession, owner_id: UUID, query: str) -> list[SongSummary]:
    word_conditions = [
        or_(
            Song.search_title.contains(word, autoescape=True),
            Song.search_lyrics.contains(word, autoescape=True),
        )
        for word in normalize_search_text(query).split()
    ]
    rows = await session.execute(
        select(*SUMMARY_COLUMNS)
        .where(Song.owner_id == owner_id, *word_conditions)
        .order_by(Song.created_at.desc(), Song.id)
    )
    return [SongSummary.model_validate(dict(row)) for row in rows.mappings()]


async def load_lines(session: AsyncSession, song_id: UUID) -> list[SongLine]:
    """Read the lines as one JSON value, which costs far less CPU than one ORM object each."""
    lines_json = await session.scalar(LINES_JSON_QUERY, {"song_id": song_id})
    return LINES_ADAPTER.validate_json(lines_json or "[]")


async def describe_song(session: AsyncSession, song: Song) -> SongDetail:
    lines = await load_lines(session, song.id) if song.status is SongStatus.READY else []
    return SongDetail(**dict(SongSummary.model_validate(song)), lines=lines)


async def rename_song(
    session: AsyncSession, resources: Resources, screener: Screener, song: Song, title: str
) -> Song:
    await session.close()
    await enforce_rate_limit(resources, RENAME_LIMIT, song.owner_id)
    if category := await find_harm(screener, title):
        raise ApiError(ErrorCode.TITLE_BLOCKED, f"title was flagged as {category}")

    await lock_user(session, song.owner_id)
    song = await get_owned_song(session, song.owner_id, song.id)
    song.title = title
    await session.commit()
    return song


async def delete_song(
    session: AsyncSession, storage: MediaStorage, owner_id: UUID, song_id: UUID
) -> None:
    await lock_user(session, owner_id)
    song = await get_owned_song(session, owner_id, song_id)
    await remove_song_from_all_playlists(session, song.id)
    await session.execute(delete(Song).where(Song.id == song.id))
    await commit_and_delete_media(session, storage, [song.id])
