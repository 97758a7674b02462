from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from earmark.database import Base


class UsageDay(Base):
    """`resets_at` is fixed at the day's first charge, so a time zone change cannot move it."""

    __tablename__ = "usage_days"
    __table_args__ = (CheckConstraint("generations_used >= 0", name="not_negative"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    generations_used: Mapped[int]
    resets_at: Mapped[datetime]
