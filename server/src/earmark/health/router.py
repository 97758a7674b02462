import asyncio
from collections.abc import Awaitable
from typing import Literal

import aiofiles.os
from fastapi import APIRouter
from sqlalchemy import select

from earmark.dependencies import AppResources, DatabaseSession
from earmark.errors import ApiError, ErrorCode
from earmark.generation import capacity
from earmark.resources import INFRASTRUCTURE_ERRORS
from earmark.schemas import ApiModel

CHECK_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["health"])


class Health(ApiModel):
    """`workerSlotCount` is the number of songs that the running workers can generate at once."""

    status: Literal["ok"]
    worker_slot_count: int


async def check_dependency(name: str, probe: Awaitable[object]) -> None:
    try:
        await asyncio.wait_for(probe, CHECK_TIMEOUT_SECONDS)
    except INFRASTRUCTURE_ERRORS as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"{name} is unavailable") from error


@router.get("/health")
async def get_health(session: DatabaseSession, resources: AppResources) -> Health:
    """Check PostgreSQL, Redis and the media directory. A 503 names the first that failed."""
    await check_dependency("PostgreSQL", session.execute(select(1)))
    await check_dependency("Redis", resources.redis.ping())
    await check_dependency(
        "The media directory", aiofiles.os.listdir(resources.media_storage.root_directory)
    )
    return Health(status="ok", worker_slot_count=await capacity.count_worker_slots(resources))
