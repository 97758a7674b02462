"""What the server learns from a store, in a form that both stores share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from earmark.errors import ApiError, ErrorCode
from earmark.users.tiers import Tier

APPLICATION_ID = "com.earmark.app"
PRODUCT_TIERS = {
    f"{APPLICATION_ID}.plus.monthly": Tier.PLUS,
    f"{APPLICATION_ID}.pro.monthly": Tier.PRO,
}


class StoreName(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


@dataclass(frozen=True)
class RenewalState:
    is_renewing: bool
    grace_ends_at: datetime | None = None


@dataclass(frozen=True)
class SubscriptionState:
    """A subscription as the store described it at `issued_at`."""

    subscription_id: str
    account_id: UUID | None
    tier: Tier
    purchased_at: datetime
    issued_at: datetime
    expires_at: datetime
    is_revoked: bool = False
    renewal: RenewalState | None = None  # An App Store receipt says nothing about renewal.
    replaced_subscription_id: str | None = None


class Store(Protocol):
    """Both methods raise ApiError for data that the store did not issue for this app."""

    async def verify_receipt(self, receipt: str) -> SubscriptionState: ...

    async def verify_notification(
        self, body: bytes, authorization: str
    ) -> SubscriptionState | None:
        """Return None for an authentic notification that changes no subscription."""
        ...


Stores = Mapping[StoreName, Store]


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PURCHASE_INVALID, message)


def get_product_tier(product_id: str) -> Tier:
    if product_id not in PRODUCT_TIERS:
        raise InvalidPurchaseError(f"product_id {product_id!r} is not an Earmark plan")
    return PRODUCT_TIERS[product_id]
