from typing import Annotated

from fastapi import Depends

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import DatabaseSession
from earmark.shares import service
from earmark.songs.models import Song


async def get_linked_song(token: str, _user: CurrentUser, session: DatabaseSession) -> Song:
    """Authenticate first, so that an anonymous caller cannot tell which tokens exist."""
    return await service.get_linked_song(session, token)


LinkedSong = Annotated[Song, Depends(get_linked_song)]
