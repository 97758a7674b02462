"""Estimates whether the workers can finish one more song before its timeout."""

import statistics
import time
from collections.abc import Awaitable
from datetime import timedelta
from typing import cast

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.engine.options import MAX_DURATION_SECONDS, LengthOption
from earmark.errors import ApiError, ErrorCode
from earmark.resources import Resources
from earmark.songs.enums import UNFINISHED_STATUSES
from earmark.songs.models import Song

# A real-time factor is the seconds that a job takes for each second of audio.
DEFAULT_REAL_TIME_FACTOR = 0.1
MAX_SAMPLE_COUNT = 15
SAMPLE_LIFETIME = timedelta(hours=1)
# Jobs run more slowly when every slot is busy than when the samples were taken.
SAFETY_FACTOR = 1.25


async def register_worker_slots(resources: Resources, worker_id: str) -> None:
    """Each slot's score is the time at which it expires unless it is registered again."""
    key = resources.build_redis_key("worker-slots")
    expiry_time = time.time() + resources.settings.heartbeat_timeout_seconds
    slot_indexes = range(resources.settings.worker_concurrency)
    await resources.redis.zadd(key, {f"{worker_id}:{index}": expiry_time for index in slot_indexes})
    await resources.redis.zremrangebyscore(key, "-inf", time.time())


async def count_worker_slots(resources: Resources) -> int:
    key = resources.build_redis_key("worker-slots")
    return int(await resources.redis.zcount(key, time.time(), "+inf"))


async def record_real_time_factor(resources: Resources, real_time_factor: float) -> None:
    key = resources.build_redis_key("real-time-factors")
    async with resources.redis.pipeline() as pipeline:
        pipeline.lpush(key, real_time_factor)
        pipeline.ltrim(key, 0, MAX_SAMPLE_COUNT - 1)
        pipeline.expire(key, SAMPLE_LIFETIME)
        await pipeline.execute()


async def estimate_real_time_factor(resources: Resources) -> float:
    key = resources.build_redis_key("real-time-factors")
    samples = await cast(Awaitable[list[bytes]], resources.redis.lrange(key, 0, -1))
    return statistics.median(map(float, samples)) if samples else DEFAULT_REAL_TIME_FACTOR


async def require_queue_capacity(
    session: AsyncSession, resources: Resources, length_option: LengthOption
) -> None:
    slot_count = await count_worker_slots(resources)
    if slot_count == 0:
        raise ApiError(ErrorCode.QUEUE_BUSY, "no worker is running")
    backlog = list(
        await session.scalars(
            select(Song.length_option).where(Song.status.in_(UNFINISHED_STATUSES))
        )
    )
    # An idle slot always takes a song, so a few slow samples cannot close the queue.
    if len(backlog) < slot_count:
        return
    backlog_audio_seconds = sum(MAX_DURATION_SECONDS[option] for option in backlog)
    audio_seconds = backlog_audio_seconds / slot_count + MAX_DURATION_SECONDS[length_option]
    estimate_seconds = audio_seconds * await estimate_real_time_factor(resources) * SAFETY_FACTOR
    if estimate_seconds > resources.settings.generation_timeout_seconds:
        raise ApiError(
            ErrorCode.QUEUE_BUSY,
            f"estimated completion in {estimate_seconds:.0f} s is past the generation timeout",
        )
