from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from earmark.auth.concurrency import ONE_REQUEST_PER_USER
from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, AppServices, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.schemas import SINGLE_LINE
from earmark.songs import service
from earmark.songs.dependencies import OwnedSong
from earmark.songs.schemas import SongDetail, SongSummary, SongUpdate

MAX_QUERY_LENGTH = 200

router = APIRouter(prefix="/songs", tags=["songs"])


@router.get("")
async def list_songs(
    user: CurrentUser,
    session: DatabaseSession,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH), SINGLE_LINE] = "",
) -> list[SongSummary]:
    """List songs, newest first. Each word of `query` must occur in the title or the lyrics."""
    return await service.list_songs(session, user.id, query)


@router.get("/{song_id}")
async def get_song(song: OwnedSong, session: DatabaseSession) -> SongDetail:
    return await service.describe_song(session, song)


@router.patch(
    "/{song_id}",
    dependencies=[ONE_REQUEST_PER_USER],
    responses=document_errors(ErrorCode.TITLE_BLOCKED, ErrorCode.RATE_LIMITED),
)
async def rename_song(
    body: SongUpdate,
    song: OwnedSong,
    session: DatabaseSession,
    resources: AppResources,
    services: AppServices,
) -> SongSummary:
    renamed_song = await service.rename_song(
        session, resources, services.screener, song, body.title
    )
    return SongSummary.model_validate(renamed_song)


@router.delete("/{song_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_song(
    song_id: UUID, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> None:
    """Remove the song with its files, playlist items and share links, and stop its job."""
    await service.delete_song(session, resources.media_storage, user.id, song_id)
