from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from earmark.database import Base, CreationTime, UuidPrimaryKey
from earmark.moderation.enums import HelpCategory, ReportReason, ReportState


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UuidPrimaryKey]
    song_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("songs.id", ondelete="SET NULL"), index=True
    )
    # Lets a moderator hide the saved copies of a song that its owner has since deleted.
    original_song_id: Mapped[UUID]
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    comment: Mapped[str | None]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]


class HelpRequest(Base):
    __tablename__ = "help_requests"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    category: Mapped[HelpCategory]
    song_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("songs.id", ondelete="SET NULL"), index=True
    )
    message: Mapped[str]
    created_at: Mapped[CreationTime]
