"""The server half of the app's dev/billing.fake.ts."""

from datetime import timedelta
from uuid import UUID

from earmark.billing.stores import InvalidPurchaseError, StoreName, Stores, SubscriptionState
from earmark.clock import get_current_time
from earmark.users.tiers import Tier

BILLING_PERIOD = timedelta(days=30)


class FakeStore:
    async def verify_receipt(self, receipt: str) -> SubscriptionState:
        now = get_current_time()
        try:
            _, tier, account_id = receipt.split(":")
            return SubscriptionState(
                subscription_id="fake",
                account_id=UUID(account_id),
                tier=Tier(tier),
                purchased_at=now,
                issued_at=now,
                expires_at=now + BILLING_PERIOD,
            )
        except ValueError as error:
            raise InvalidPurchaseError("receipt must be fake:<tier>:<account_id>") from error

    async def verify_notification(self, body: bytes, authorization: str) -> None:
        raise InvalidPurchaseError("the fake store sends no notifications")


FAKE_STORES: Stores = {StoreName.APP_STORE: FakeStore()}
