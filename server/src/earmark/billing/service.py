from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.billing.models import Subscription
from earmark.billing.stores import StoreName, SubscriptionState
from earmark.errors import ApiError, ErrorCode
from earmark.users.locking import find_and_lock_user, lock_user
from earmark.users.models import User
from earmark.users.tiers import Tier


async def record_purchase(
    session: AsyncSession, buyer: User, store: StoreName, state: SubscriptionState
) -> User:
    """Return `buyer` with the resulting tier."""
    if state.account_id != buyer.id:
        raise ApiError(
            ErrorCode.PURCHASE_OTHER_ACCOUNT, f"purchase is not bound to user {buyer.id}"
        )
    user = await lock_user(session, buyer.id)
    subscription = await save_state(session, user, store, state)
    if not subscription.is_active:
        raise ApiError(ErrorCode.PURCHASE_EXPIRED, "subscription has expired or was refunded")
    return user


async def record_notification(
    session: AsyncSession, store: StoreName, state: SubscriptionState
) -> None:
    """Ignore a subscription whose account has been deleted: its store keeps reporting it."""
    user = await find_and_lock_user(session, state.account_id) if state.account_id else None
    if user is not None:
        await save_state(session, user, store, state)


async def save_state(
    session: AsyncSession, locked_user: User, store: StoreName, state: SubscriptionState
) -> Subscription:
    """Apply only what is newer than the stored state, so the order of arrival has no effect."""
    key = {"user_id": locked_user.id, "store": store, "subscription_id": state.subscription_id}
    subscription = await session.get(Subscription, key)
    if subscription is None:
        subscription = Subscription(**key)
        update_period(subscription, state)
        session.add(subscription)
    elif (state.purchased_at, state.issued_at) > (
        subscription.purchased_at,
        subscription.issued_at,
    ):
        update_period(subscription, state)
    update_renewal(subscription, state)
    await update_tier(session, locked_user)
    await session.commit()
    return subscription


def update_period(subscription: Subscription, state: SubscriptionState) -> None:
    subscription.replaced_subscription_id = state.replaced_subscription_id
    subscription.tier = state.tier
    subscription.purchased_at = state.purchased_at
    subscription.issued_at = state.issued_at
    subscription.expires_at = state.expires_at
    subscription.is_revoked = state.is_revoked


def update_renewal(subscription: Subscription, state: SubscriptionState) -> None:
    stored_issued_at = subscription.renewal_issued_at
    if state.renewal and (stored_issued_at is None or state.issued_at > stored_issued_at):
        subscription.renewal_issued_at = state.issued_at
        subscription.is_renewing = state.renewal.is_renewing
        subscription.grace_ends_at = state.renewal.grace_ends_at


async def update_tier(session: AsyncSession, user: User) -> None:
    """Give `user` the highest tier among their active subscriptions."""
    rows = (await session.scalars(select(Subscription).filter_by(user_id=user.id))).all()
    replaced_ids = {row.replaced_subscription_id for row in rows}
    highest = max(
        (row for row in rows if row.is_active and row.subscription_id not in replaced_ids),
        key=lambda row: (list(Tier).index(row.tier), row.access_ends_at),
        default=None,
    )
    user.tier = highest.tier if highest else Tier.FREE
    user.tier_expires_at = highest.access_ends_at if highest else None
    user.is_tier_renewing = highest.is_renewing if highest else False
