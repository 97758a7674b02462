"""Google Play subscriptions. The Developer API is asked for the state on every event."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from earmark.billing.google_play_api import GooglePlayApi
from earmark.billing.google_play_push import PushAuthenticator, parse_purchase_token
from earmark.billing.stores import (
    InvalidPurchaseError,
    RenewalState,
    SubscriptionState,
    get_product_tier,
)
from earmark.clock import get_current_time
from earmark.schemas import ApiModel

# The token becomes one segment of a URL path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._-]*")
# A cancelled subscription gives access until its expiry time.
STATES_WITH_ACCESS = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime  # Google Play extends it during a grace period.
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class PaidSubscription(ApiModel):
    start_time: AwareDatetime
    subscription_state: str
    line_items: tuple[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()

    def build_state(self, purchase_token: str, issued_at: datetime) -> SubscriptionState:
        (line_item,) = self.line_items
        return SubscriptionState(
            subscription_id=purchase_token,
            account_id=self.external_account_identifiers.obfuscated_external_account_id,
            tier=get_product_tier(line_item.product_id),
            purchased_at=self.start_time,
            issued_at=issued_at,
            expires_at=line_item.expiry_time,
            is_revoked=self.subscription_state not in STATES_WITH_ACCESS,
            renewal=RenewalState(line_item.auto_renewing_plan.auto_renew_enabled),
            replaced_subscription_id=self.linked_purchase_token,
        )


@dataclass(frozen=True)
class GooglePlay:
    api: GooglePlayApi
    push_authenticator: PushAuthenticator

    async def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidPurchaseError("receipt is not a Google Play purchase token")
        requested_at = get_current_time()
        try:
            subscription = PaidSubscription.model_validate(
                await self.api.fetch_subscription(receipt)
            )
        except ValidationError as error:
            raise InvalidPurchaseError("receipt is not for a paid subscription") from error
        return subscription.build_state(receipt, issued_at=requested_at)

    async def verify_notification(
        self, body: bytes, authorization: str
    ) -> SubscriptionState | None:
        await self.push_authenticator.verify_sender(authorization)
        purchase_token = parse_purchase_token(body)
        if purchase_token is None:
            return None
        try:
            return await self.verify_receipt(purchase_token)
        except InvalidPurchaseError:
            # An error response would make Pub/Sub send the message again for days.
            return None
