from dataclasses import dataclass
from datetime import timedelta

from earmark.errors import ApiError, ErrorCode
from earmark.resources import Resources


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta = timedelta(hours=1)
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


async def add_to_count(
    resources: Resources, limit: RateLimit, subject: object, amount: int
) -> tuple[int, int]:
    """Return the new count of `subject` and the seconds that remain in its window."""
    key = resources.build_redis_key("rate", limit.name, subject)
    async with resources.redis.pipeline() as pipeline:
        pipeline.set(key, 0, ex=limit.window, nx=True)
        pipeline.incrby(key, amount)
        pipeline.ttl(key)
        _, count, remaining_seconds = await pipeline.execute()
    return count, remaining_seconds


async def enforce_rate_limit(resources: Resources, limit: RateLimit, subject: object) -> None:
    count, remaining_seconds = await add_to_count(resources, limit, subject, 1)
    if count > limit.max_count:
        raise ApiError(
            limit.error_code,
            f"{limit.name} is limited to {limit.max_count} per {limit.window}",
            headers={"Retry-After": str(remaining_seconds)},
        )


async def refund_rate_limit(resources: Resources, limit: RateLimit, subject: object) -> None:
    await add_to_count(resources, limit, subject, -1)
