from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from earmark.billing.stores import StoreName
from earmark.clock import get_current_time
from earmark.database import Base
from earmark.users.tiers import Tier


class Subscription(Base):
    """The newest SubscriptionState that a store has issued for one subscription."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    store: Mapped[StoreName] = mapped_column(primary_key=True)
    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    replaced_subscription_id: Mapped[str | None]
    tier: Mapped[Tier]
    purchased_at: Mapped[datetime]
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool]

    # A receipt can be newer than the last notification without updating these.
    renewal_issued_at: Mapped[datetime | None]
    is_renewing: Mapped[bool] = mapped_column(default=True)
    grace_ends_at: Mapped[datetime | None]

    @property
    def access_ends_at(self) -> datetime:
        return max(self.expires_at, self.grace_ends_at or self.expires_at)

    @property
    def is_active(self) -> bool:
        return not self.is_revoked and self.access_ends_at > get_current_time()
