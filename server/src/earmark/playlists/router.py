from uuid import UUID

from fastapi import APIRouter, status

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.playlists import service
from earmark.playlists.schemas import PlaylistDetail, PlaylistMove, PlaylistRequest
from earmark.songs.dependencies import READY_SONG_ERRORS

router = APIRouter(prefix="/playlists", tags=["playlists"])


@router.get("")
async def list_playlists(user: CurrentUser, session: DatabaseSession) -> list[PlaylistDetail]:
    """List playlists, oldest first."""
    playlists = await service.list_playlists(session, user.id)
    return [PlaylistDetail.model_validate(playlist) for playlist in playlists]


@router.post(
    "", status_code=status.HTTP_201_CREATED, responses=document_errors(ErrorCode.TOO_MANY_PLAYLISTS)
)
async def create_playlist(
    body: PlaylistRequest, user: CurrentUser, session: DatabaseSession
) -> PlaylistDetail:
    playlist = await service.create_playlist(session, user.id, body.name)
    return PlaylistDetail.model_validate(playlist)


@router.patch("/{playlist_id}")
async def rename_playlist(
    playlist_id: UUID, body: PlaylistRequest, user: CurrentUser, session: DatabaseSession
) -> PlaylistDetail:
    playlist = await service.rename_playlist(session, user.id, playlist_id, body.name)
    return PlaylistDetail.model_validate(playlist)


@router.delete("/{playlist_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_playlist(playlist_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the playlist and keep its songs. An automatic one returns with the next song."""
    await service.delete_playlist(session, user.id, playlist_id)


@router.put("/{playlist_id}/songs/{song_id}", responses=document_errors(*READY_SONG_ERRORS))
async def add_playlist_song(
    playlist_id: UUID, song_id: UUID, user: CurrentUser, session: DatabaseSession
) -> PlaylistDetail:
    """Append the song unless the playlist already holds it."""
    playlist = await service.add_song(session, user.id, playlist_id, song_id)
    return PlaylistDetail.model_validate(playlist)


@router.delete("/{playlist_id}/songs/{song_id}")
async def remove_playlist_song(
    playlist_id: UUID, song_id: UUID, user: CurrentUser, session: DatabaseSession
) -> PlaylistDetail:
    playlist = await service.remove_song(session, user.id, playlist_id, song_id)
    return PlaylistDetail.model_validate(playlist)


@router.post("/{playlist_id}/songs/{song_id}/move")
async def move_playlist_song(
    playlist_id: UUID,
    song_id: UUID,
    body: PlaylistMove,
    user: CurrentUser,
    session: DatabaseSession,
) -> PlaylistDetail:
    playlist = await service.move_song(session, user.id, playlist_id, song_id, body.to_index)
    return PlaylistDetail.model_validate(playlist)
