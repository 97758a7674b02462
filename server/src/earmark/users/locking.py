from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from earmark.errors import ApiError, ErrorCode
from earmark.users.models import User


async def find_and_lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Serialise changes to one user's quota, songs and playlists until the transaction ends.

    Take this lock before any other row lock, which rules out deadlocks between those changes.
    """
    return await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    user = await find_and_lock_user(session, user_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"user {user_id} has been deleted")
    return user
