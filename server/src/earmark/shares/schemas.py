from uuid import UUID

from earmark.engine.options import Genre
from earmark.schemas import ApiModel
from earmark.songs.enums import Level, Subject
from earmark.songs.schemas import SongLine


class Share(ApiModel):
    token: str
    url: str


class SharedSong(ApiModel):
    """Holds nothing about the owner. `savedSongId` is the caller's own copy or original."""

    title: str
    subject: Subject
    level: Level
    genre: Genre
    seed: int
    duration_ms: int
    lines: list[SongLine]
    saved_song_id: UUID | None
