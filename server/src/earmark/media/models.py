from uuid import UUID

from sqlalchemy.orm import Mapped

from earmark.database import Base, CreationTime, UuidPrimaryKey


class PendingMediaDeletion(Base):
    """Committed with the change that makes a song's files obsolete, so a crash orphans none."""

    __tablename__ = "pending_media_deletions"

    id: Mapped[UuidPrimaryKey]
    song_id: Mapped[UUID]
    created_at: Mapped[CreationTime]
