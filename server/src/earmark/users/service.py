from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.media.deletion import commit_and_delete_media
from earmark.media.storage import MediaStorage
from earmark.quota.service import get_quota
from earmark.songs.models import Song
from earmark.users.locking import lock_user
from earmark.users.models import User
from earmark.users.schemas import Account, AccountUpdate
from earmark.users.tiers import Tier


async def describe_account(session: AsyncSession, user: User) -> Account:
    is_paid = user.effective_tier is not Tier.FREE
    return Account(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        birth_year=user.birth_year,
        timezone=user.timezone,
        tier=user.effective_tier,
        tier_expires_at=user.tier_expires_at if is_paid else None,
        is_tier_renewing=is_paid and user.is_tier_renewing,
        limits=user.limits,
        quota=await get_quota(session, user, get_current_time()),
    )


async def update_account(session: AsyncSession, user: User, changes: AccountUpdate) -> None:
    await lock_user(session, user.id)
    user.display_name = changes.display_name or user.display_name
    user.timezone = changes.timezone or user.timezone
    await session.commit()


async def delete_account(session: AsyncSession, storage: MediaStorage, user: User) -> None:
    """Foreign keys cascade to every other row, and a job stops when its song's row is gone."""
    await lock_user(session, user.id)
    song_ids = (await session.scalars(select(Song.id).where(Song.owner_id == user.id))).all()
    await session.execute(delete(User).where(User.id == user.id))
    await commit_and_delete_media(session, storage, song_ids)
