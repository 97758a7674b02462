from pydantic import Field

from earmark.billing.stores import StoreName
from earmark.schemas import ApiModel

MAX_RECEIPT_LENGTH = 20_000


class PurchaseSubmission(ApiModel):
    """`receipt` is a signed StoreKit transaction or a Google Play purchase token."""

    store: StoreName
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
