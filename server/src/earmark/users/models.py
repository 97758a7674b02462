from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from earmark.clock import get_current_time
from earmark.database import Base, CreationTime, UuidPrimaryKey
from earmark.users.tiers import TIER_LIMITS, Tier, TierLimits

DEFAULT_DISPLAY_NAME = "Student"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default=DEFAULT_DISPLAY_NAME)
    birth_year: Mapped[int]
    timezone: Mapped[str]
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    is_tier_renewing: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def effective_tier(self) -> Tier:
        """`tier` until `tier_expires_at`, and free after it."""
        if self.tier_expires_at is None or self.tier_expires_at <= get_current_time():
            return Tier.FREE
        return self.tier

    @property
    def limits(self) -> TierLimits:
        return TIER_LIMITS[self.effective_tier]
