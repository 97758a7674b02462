from datetime import datetime
from uuid import UUID

from pydantic import NonNegativeInt

from earmark.schemas import ApiModel, Title
from earmark.songs.enums import Subject


class PlaylistRequest(ApiModel):
    name: Title


class PlaylistMove(ApiModel):
    """`toIndex` is the song's index after the move. An index past the end means the end."""

    to_index: NonNegativeInt


class PlaylistDetail(ApiModel):
    id: UUID
    name: str
    subject: Subject | None
    is_auto: bool
    song_ids: list[UUID]
    created_at: datetime
