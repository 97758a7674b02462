from typing import Annotated
from uuid import UUID

from fastapi import Depends

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import DatabaseSession
from earmark.errors import ErrorCode
from earmark.songs import queries
from earmark.songs.models import Song

READY_SONG_ERRORS = (ErrorCode.SONG_NOT_READY, ErrorCode.SONG_HIDDEN)


async def get_owned_song(song_id: UUID, user: CurrentUser, session: DatabaseSession) -> Song:
    return await queries.get_owned_song(session, user.id, song_id)


OwnedSong = Annotated[Song, Depends(get_owned_song)]


async def get_ready_song(song: OwnedSong) -> Song:
    queries.require_ready_status(song)
    return song


ReadySong = Annotated[Song, Depends(get_ready_song)]
