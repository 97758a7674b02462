"""Every edit holds the owner's lock, so concurrent edits leave positions contiguous."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.errors import ApiError, ErrorCode
from earmark.playlists.models import Playlist, PlaylistItem
from earmark.songs.models import Song
from earmark.songs.queries import get_owned_song, require_ready_status
from earmark.users.locking import lock_user

MAX_PLAYLIST_COUNT = 200


async def find_playlists(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Playlist]:
    playlists = await session.scalars(
        select(Playlist).where(*conditions).order_by(Playlist.created_at, Playlist.id)
    )
    return list(playlists.unique())


async def list_playlists(session: AsyncSession, owner_id: UUID) -> list[Playlist]:
    return await find_playlists(session, Playlist.owner_id == owner_id)


async def lock_playlist(session: AsyncSession, owner_id: UUID, playlist_id: UUID) -> Playlist:
    await lock_user(session, owner_id)
    playlists = await find_playlists(
        session, Playlist.id == playlist_id, Playlist.owner_id == owner_id
    )
    if not playlists:
        raise ApiError(ErrorCode.NOT_FOUND, f"playlist {playlist_id} does not exist")
    return playlists[0]


def pop_item(playlist: Playlist, song_id: UUID) -> PlaylistItem:
    if song_id not in playlist.song_ids:
        raise ApiError(ErrorCode.NOT_FOUND, f"song {song_id} is not in playlist {playlist.id}")
    return playlist.items.pop(playlist.song_ids.index(song_id))


async def create_playlist(session: AsyncSession, owner_id: UUID, name: str) -> Playlist:
    await lock_user(session, owner_id)
    counts = await session.scalars(select(func.count()).where(Playlist.owner_id == owner_id))
    if counts.one() >= MAX_PLAYLIST_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_PLAYLISTS, f"a user has at most {MAX_PLAYLIST_COUNT} playlists"
        )
    playlist = Playlist(owner_id=owner_id, name=name, items=[])
    session.add(playlist)
    await session.commit()
    return playlist


async def rename_playlist(
    session: AsyncSession, owner_id: UUID, playlist_id: UUID, name: str
) -> Playlist:
    playlist = await lock_playlist(session, owner_id, playlist_id)
    playlist.name = name
    await session.commit()
    return playlist


async def delete_playlist(session: AsyncSession, owner_id: UUID, playlist_id: UUID) -> None:
    await session.delete(await lock_playlist(session, owner_id, playlist_id))
    await session.commit()


async def add_song(
    session: AsyncSession, owner_id: UUID, playlist_id: UUID, song_id: UUID
) -> Playlist:
    playlist = await lock_playlist(session, owner_id, playlist_id)
    require_ready_status(await get_owned_song(session, owner_id, song_id))
    if song_id not in playlist.song_ids:
        playlist.items.append(PlaylistItem(song_id=song_id))
    await session.commit()
    return playlist


async def remove_song(
    session: AsyncSession, owner_id: UUID, playlist_id: UUID, song_id: UUID
) -> Playlist:
    """Succeeds when the song is already absent, so a retried request reports no error."""
    playlist = await lock_playlist(session, owner_id, playlist_id)
    await get_owned_song(session, owner_id, song_id)
    if song_id in playlist.song_ids:
        pop_item(playlist, song_id)
    await session.commit()
    return playlist


async def move_song(
    session: AsyncSession, owner_id: UUID, playlist_id: UUID, song_id: UUID, to_index: int
) -> Playlist:
    playlist = await lock_playlist(session, owner_id, playlist_id)
    item = pop_item(playlist, song_id)
    playlist.items.insert(min(to_index, len(playlist.items)), item)
    await session.commit()
    return playlist


async def add_to_subject_playlist(session: AsyncSession, song: Song) -> None:
    """The caller holds the owner's lock and commits."""
    playlists = await find_playlists(
        session, Playlist.owner_id == song.owner_id, Playlist.subject == song.subject
    )
    playlist = (
        playlists[0]
        if playlists
        else Playlist(owner_id=song.owner_id, name=song.subject.value, subject=song.subject)
    )
    playlist.items.append(PlaylistItem(song_id=song.id))
    session.add(playlist)


async def remove_song_from_all_playlists(session: AsyncSession, song_id: UUID) -> None:
    """The caller holds the owner's lock and commits."""
    for playlist in await find_playlists(session, Playlist.items.any(song_id=song_id)):
        pop_item(playlist, song_id)
