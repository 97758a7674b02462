"""App Store transactions and version 2 server notifications."""

from dataclasses import dataclass, replace
from typing import TypeVar
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, ValidationError

from earmark.billing.app_store_signatures import SignedDocument, verify_signed_document
from earmark.billing.stores import (
    APPLICATION_ID,
    InvalidPurchaseError,
    RenewalState,
    SubscriptionState,
    get_product_tier,
)
from earmark.schemas import ApiModel

Document = TypeVar("Document", bound=SignedDocument)


class Transaction(SignedDocument):
    bundle_id: str
    environment: str
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfo(SignedDocument):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedDocument):
    data: NotificationData = NotificationData()


class NotificationBody(ApiModel):
    signed_payload: str


@dataclass(frozen=True)
class AppStore:
    root_certificate: x509.Certificate
    environments: frozenset[str]

    async def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = self.decode_document(receipt, Transaction)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidPurchaseError(f"bundle_id {transaction.bundle_id!r} is another app's")
        if transaction.environment not in self.environments:
            raise InvalidPurchaseError(f"environment {transaction.environment!r} is not accepted")
        return SubscriptionState(
            subscription_id=transaction.original_transaction_id,
            account_id=transaction.app_account_token,
            tier=get_product_tier(transaction.product_id),
            purchased_at=transaction.purchase_date,
            issued_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            is_revoked=transaction.revocation_date is not None,
        )

    async def verify_notification(
        self, body: bytes, authorization: str
    ) -> SubscriptionState | None:
        """Every notification type carries the resulting state, so the type is not read."""
        try:
            signed_payload = NotificationBody.model_validate_json(body).signed_payload
        except ValidationError as error:
            raise InvalidPurchaseError("body has no signedPayload") from error
        data = self.decode_document(signed_payload, Notification).data
        if data.signed_transaction_info is None or data.signed_renewal_info is None:
            return None
        state = await self.verify_receipt(data.signed_transaction_info)
        info = self.decode_document(data.signed_renewal_info, RenewalInfo)
        return replace(
            state, renewal=RenewalState(info.auto_renew_status, info.grace_period_expires_date)
        )

    def decode_document(self, document: str, model: type[Document]) -> Document:
        try:
            return model.model_validate(verify_signed_document(document, self.root_certificate))
        except ValidationError as error:
            raise InvalidPurchaseError(f"document is not a {model.__name__}") from error
