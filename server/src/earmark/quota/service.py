"""Daily generation counts. Callers that charge or refund hold the user's lock."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.errors import ApiError, ErrorCode
from earmark.quota.models import UsageDay
from earmark.quota.schemas import Quota
from earmark.users.models import User

ONE_DAY = timedelta(days=1)
MIN_DAY_DURATION = timedelta(hours=23)  # The day on which daylight saving starts.


def compute_day_end(local_date: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(local_date + ONE_DAY, time.min, timezone).astimezone(UTC)


def build_next_day(user: User, previous_day: UsageDay | None, now: datetime) -> UsageDay:
    """Each day has a later date and a full length, so changing time zone adds no generations."""
    timezone = ZoneInfo(user.timezone)
    local_date = now.astimezone(timezone).date()
    while previous_day is not None and (
        local_date <= previous_day.local_date
        or compute_day_end(local_date, timezone) < previous_day.resets_at + MIN_DAY_DURATION
    ):
        local_date += ONE_DAY
    return UsageDay(
        user_id=user.id,
        local_date=local_date,
        generations_used=0,
        resets_at=compute_day_end(local_date, timezone),
    )


async def get_current_day(session: AsyncSession, user: User, now: datetime) -> UsageDay:
    latest_day = await session.scalar(
        select(UsageDay)
        .where(UsageDay.user_id == user.id)
        .order_by(UsageDay.local_date.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    if latest_day is not None and now < latest_day.resets_at:
        return latest_day
    return build_next_day(user, latest_day, now)


async def get_quota(session: AsyncSession, user: User, now: datetime) -> Quota:
    day = await get_current_day(session, user, now)
    daily_count = user.limits.daily_generation_count
    return Quota(
        daily_count=daily_count,
        remaining_count=max(0, daily_count - day.generations_used),
        resets_at=day.resets_at,
    )


async def require_remaining_quota(session: AsyncSession, user: User, now: datetime) -> None:
    quota = await get_quota(session, user, now)
    if quota.remaining_count == 0:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED,
            f"all {quota.daily_count} generations are used until {quota.resets_at.isoformat()}",
        )


async def charge_generation(session: AsyncSession, user: User, now: datetime) -> date:
    """Return the date that a refund must name."""
    day = await get_current_day(session, user, now)
    day.generations_used += 1
    session.add(day)
    return day.local_date


async def refund_generation(session: AsyncSession, user_id: UUID, charged_date: date) -> None:
    await session.execute(
        update(UsageDay)
        .where(UsageDay.user_id == user_id, UsageDay.local_date == charged_date)
        .values(generations_used=UsageDay.generations_used - 1)
    )
