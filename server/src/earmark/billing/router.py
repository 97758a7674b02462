from fastapi import APIRouter, Request, status

from earmark.auth.dependencies import DetachedUser
from earmark.billing import service
from earmark.billing.schemas import PurchaseSubmission
from earmark.billing.stores import InvalidPurchaseError, Store, StoreName, Stores
from earmark.dependencies import AppServices, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.users.schemas import Account
from earmark.users.service import describe_account

router = APIRouter(prefix="/billing", tags=["billing"])


def get_store(stores: Stores, name: StoreName) -> Store:
    if name not in stores:
        raise InvalidPurchaseError(f"store {name} is not configured")
    return stores[name]


@router.post(
    "/purchases",
    responses=document_errors(
        ErrorCode.PURCHASE_INVALID,
        ErrorCode.PURCHASE_EXPIRED,
        ErrorCode.PURCHASE_OTHER_ACCOUNT,
        ErrorCode.STORE_UNAVAILABLE,
    ),
)
async def submit_purchase(
    body: PurchaseSubmission, buyer: DetachedUser, session: DatabaseSession, services: AppServices
) -> Account:
    """Verify a purchase with the store's data and grant its tier. Safe to repeat."""
    state = await get_store(services.stores, body.store).verify_receipt(body.receipt)
    user = await service.record_purchase(session, buyer, body.store, state)
    return await describe_account(session, user)


@router.post(
    "/notifications/{store}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(ErrorCode.PURCHASE_INVALID, ErrorCode.STORE_UNAVAILABLE),
)
async def receive_store_notification(
    store: StoreName, request: Request, session: DatabaseSession, services: AppServices
) -> None:
    """Called by the store, with its own body format and authentication."""
    state = await get_store(services.stores, store).verify_notification(
        await request.body(), request.headers.get("Authorization", "")
    )
    if state is not None:
        await service.record_notification(session, store, state)
