from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from earmark.clock import get_current_time
from earmark.database import Base, CreationTime, UuidPrimaryKey
from earmark.engine.notes.types import Passage

RETENTION_PERIOD = timedelta(days=30)
PASSAGES_ADAPTER = TypeAdapter(tuple[Passage, ...])


def compute_purge_time() -> datetime:
    return get_current_time() + RETENTION_PERIOD


class NotesInput(Base):
    """The only place that holds a song's notes."""

    __tablename__ = "notes_inputs"

    id: Mapped[UuidPrimaryKey]
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), unique=True)
    text: Mapped[str]
    character_count: Mapped[int]
    # Offsets into `text`, in the form of PASSAGES_ADAPTER.
    omitted_passages: Mapped[list[Any]] = mapped_column(JSONB, default=list)
    created_at: Mapped[CreationTime]
    purge_after: Mapped[datetime] = mapped_column(index=True, default=compute_purge_time)
