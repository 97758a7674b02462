from datetime import datetime
from uuid import UUID

from earmark.engine.lyrics.types import SectionKind
from earmark.engine.options import Genre, LengthOption
from earmark.engine.screening.types import HarmCategory
from earmark.schemas import ApiModel, ClientGeneratedId, NotesText, Title
from earmark.songs.enums import Level, SongStatus, Subject


class SongRequest(ApiModel):
    """A repeated `idempotencyKey` returns the song of its first request.

    `replacesSongId` names a failed or blocked song to delete once this one is accepted.
    """

    idempotency_key: ClientGeneratedId
    title: Title
    subject: Subject
    level: Level
    genre: Genre
    length_option: LengthOption
    notes: NotesText
    replaces_song_id: UUID | None = None


class SongUpdate(ApiModel):
    title: Title


class SongWord(ApiModel):
    text: str
    start_ms: int
    end_ms: int
    is_key_term: bool


class SongLine(ApiModel):
    index: int
    text: str
    start_ms: int
    end_ms: int
    section: SectionKind
    section_index: int
    words: list[SongWord]


class SongSummary(ApiModel):
    """The duration and the fact counts are null until the song is ready."""

    id: UUID
    title: str
    subject: Subject
    level: Level
    genre: Genre
    length_option: LengthOption
    status: SongStatus
    block_reason: HarmCategory | None
    seed: int
    duration_ms: int | None
    fact_count: int | None
    covered_fact_count: int | None
    source_song_id: UUID | None
    is_shared: bool
    created_at: datetime
    updated_at: datetime


class SongDetail(SongSummary):
    """`lines` is empty unless the status is ready."""

    lines: list[SongLine]


class StatusSubscription(ApiModel):
    """The first and only message that a client sends on the WebSocket /songs/status."""

    token: str
