from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from earmark.database import Base, CreationTime, UuidPrimaryKey
from earmark.songs.enums import Subject


class PlaylistItem(Base):
    __tablename__ = "playlist_items"
    __table_args__ = (
        # Deferred, because positions collide while a move renumbers them.
        UniqueConstraint("playlist_id", "position", deferrable=True, initially="DEFERRED"),
    )

    playlist_id: Mapped[UUID] = mapped_column(
        ForeignKey("playlists.id", ondelete="CASCADE"), primary_key=True
    )
    song_id: Mapped[UUID] = mapped_column(
        ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]


class Playlist(Base):
    __tablename__ = "playlists"
    __table_args__ = (UniqueConstraint("owner_id", "subject"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    subject: Mapped[Subject | None]
    created_at: Mapped[CreationTime]

    items: Mapped[list[PlaylistItem]] = relationship(
        order_by=PlaylistItem.position,
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
        lazy="joined",
    )

    @property
    def is_auto(self) -> bool:
        return self.subject is not None

    @property
    def song_ids(self) -> list[UUID]:
        return [item.song_id for item in self.items]
