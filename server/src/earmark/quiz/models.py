from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from earmark.database import Base, UuidPrimaryKey


class ReviewRating(StrEnum):
    """The FSRS grades of "Not yet" and "Got it"."""

    AGAIN = "again"
    GOOD = "good"


class Card(Base):
    __tablename__ = "quiz_cards"

    id: Mapped[UuidPrimaryKey]
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), index=True)
    line_index: Mapped[int]
    # QuizCardWord objects in their JSON form, which PostgreSQL copies into responses.
    words: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    start_ms: Mapped[int]
    end_ms: Mapped[int]
    # The row stays, so that the review log loses no entry and a saved copy gets every card.
    is_removed: Mapped[bool] = mapped_column(default=False)


class Review(Base):
    __tablename__ = "quiz_reviews"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    card_id: Mapped[UUID] = mapped_column(
        ForeignKey("quiz_cards.id", ondelete="CASCADE"), index=True
    )
    rating: Mapped[ReviewRating]
    reviewed_at: Mapped[datetime]
