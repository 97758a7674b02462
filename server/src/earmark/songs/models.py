from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, validates

from earmark.clock import get_current_time
from earmark.database import Base, CreationTime, UuidPrimaryKey
from earmark.engine.lyrics.types import SectionKind
from earmark.engine.options import Genre, LengthOption, SongOptions
from earmark.engine.screening.types import HarmCategory
from earmark.shares.models import ShareLink
from earmark.songs.enums import Level, SongStatus, Subject
from earmark.songs.search import normalize_search_text


class Song(Base):
    __tablename__ = "songs"
    __table_args__ = (
        UniqueConstraint("owner_id", "idempotency_key"),
        UniqueConstraint("source_song_id", "owner_id"),
    )

    id: Mapped[UuidPrimaryKey] = mapped_column()
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    subject: Mapped[Subject]
    level: Mapped[Level]
    genre: Mapped[Genre]
    length_option: Mapped[LengthOption]
    seed: Mapped[int]
    status: Mapped[SongStatus] = mapped_column(index=True)
    block_reason: Mapped[HarmCategory | None]
    duration_ms: Mapped[int | None]
    fact_count: Mapped[int | None]
    covered_fact_count: Mapped[int | None]
    # The generated song that a saved copy descends from. No foreign key: copies outlive it.
    source_song_id: Mapped[UUID | None]
    idempotency_key: Mapped[str | None]
    charged_date: Mapped[date | None]
    heartbeat_at: Mapped[datetime | None]
    search_title: Mapped[str] = mapped_column(deferred=True)
    search_lyrics: Mapped[str] = mapped_column(deferred=True, default="")
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)

    is_shared: Mapped[bool] = column_property(
        exists().where(ShareLink.song_id == id, ~ShareLink.is_revoked).correlate_except(ShareLink),
        expire_on_flush=False,
    )

    @property
    def original_song_id(self) -> UUID:
        """The id that a generated song and all of its copies have in common."""
        return self.source_song_id or self.id

    @property
    def options(self) -> SongOptions:
        return SongOptions(self.title, self.genre, self.length_option, self.seed)

    @validates("title")
    def update_search_title(self, _key: str, title: str) -> str:
        self.search_title = normalize_search_text(title)
        return title


class StoredWord(TypedDict):
    text: str
    start_ms: int
    end_ms: int
    is_key_term: bool


class LyricLine(Base):
    __tablename__ = "lyric_lines"

    song_id: Mapped[UUID] = mapped_column(
        ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    section: Mapped[SectionKind]
    section_index: Mapped[int]
    words: Mapped[list[StoredWord]] = mapped_column(JSONB)
    # [start, end] code point offsets into the notes.
    source_spans: Mapped[list[list[int]]] = mapped_column(JSONB)
