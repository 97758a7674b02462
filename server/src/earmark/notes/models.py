from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from earmark.clock import get_current_time
from earmark.database import Base, CreationTime, UuidPrimaryKey

RETENTION_PERIOD = timedelta(days=30)


def compute_purge_time() -> datetime:
    return get_current_time() + RETENTION_PERIOD


class NotesInput(Base):
    """The only place that holds a song's notes."""

    __tablename__ = "notes_inputs"

    id: Mapped[UuidPrimaryKey]
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), unique=True)
    text: Mapped[str]
    character_count: Mapped[int]
    remaining_text: Mapped[str | None]  # The passages of `text` that the song left out.
    created_at: Mapped[CreationTime]
    purge_after: Mapped[datetime] = mapped_column(index=True, default=compute_purge_time)
