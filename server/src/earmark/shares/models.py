from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from earmark.database import Base, CreationTime


class ShareLink(Base):
    __tablename__ = "share_links"
    __table_args__ = (
        Index(
            "uq_share_links_active_song_id",
            "song_id",
            unique=True,
            postgresql_where=text("NOT is_revoked"),
        ),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), index=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_revoked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
