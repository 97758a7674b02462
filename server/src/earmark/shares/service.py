import re
import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.errors import ApiError, ErrorCode
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.shares.models import ShareLink
from earmark.shares.schemas import SharedSong
from earmark.songs.enums import SongStatus
from earmark.songs.models import Song
from earmark.songs.queries import get_owned_song, match_original_or_copy, require_ready_status
from earmark.songs.service import describe_song
from earmark.users.locking import lock_user

TOKEN_SIZE_BYTES = 16
TOKEN_PATTERN = re.compile(r"[0-9a-f]+")
LINK_LIMIT = RateLimit("share-links", max_count=60)


def build_unavailable_error() -> ApiError:
    return ApiError(ErrorCode.SHARE_UNAVAILABLE, "token names no active link to a ready song")


async def create_link(
    session: AsyncSession, resources: Resources, owner_id: UUID, song_id: UUID
) -> str:
    """Return the token of the song's active link."""
    await lock_user(session, owner_id)
    require_ready_status(await get_owned_song(session, owner_id, song_id))
    token = await session.scalar(
        select(ShareLink.token).where(ShareLink.song_id == song_id, ~ShareLink.is_revoked)
    )
    if token is None:
        await enforce_rate_limit(resources, LINK_LIMIT, owner_id)
        # Hexadecimal, because messaging apps cut a trailing "-" or "_" off a link.
        token = secrets.token_hex(TOKEN_SIZE_BYTES)
        session.add(ShareLink(token=token, song_id=song_id, created_by=owner_id))
    await session.commit()
    return token


async def revoke_link(session: AsyncSession, song: Song) -> None:
    await session.execute(
        update(ShareLink).where(ShareLink.song_id == song.id).values(is_revoked=True)
    )
    await session.commit()


async def get_linked_song(session: AsyncSession, token: str) -> Song:
    if not TOKEN_PATTERN.fullmatch(token):
        raise build_unavailable_error()
    song = await session.scalar(
        select(Song)
        .join(ShareLink, ShareLink.song_id == Song.id)
        .where(ShareLink.token == token, ~ShareLink.is_revoked, Song.status == SongStatus.READY)
    )
    if song is None:
        raise build_unavailable_error()
    return song


async def find_saved_song(session: AsyncSession, user_id: UUID, song: Song) -> Song | None:
    """Find the user's own original or copy of `song`."""
    return await session.scalar(
        select(Song).where(Song.owner_id == user_id, match_original_or_copy(song.original_song_id))
    )


async def describe_shared_song(session: AsyncSession, user_id: UUID, song: Song) -> SharedSong:
    saved_song = await find_saved_song(session, user_id, song)
    detail = await describe_song(session, song)
    return SharedSong(**dict(detail), saved_song_id=saved_song.id if saved_song else None)
