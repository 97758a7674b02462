"""Tells every API process that a song's status has changed."""

from contextlib import suppress
from uuid import UUID

from redis.exceptions import RedisError

from earmark.resources import Resources


def build_status_channel(resources: Resources, owner_id: UUID) -> str:
    return resources.build_redis_key("status", owner_id)


async def publish_status_change(resources: Resources, owner_id: UUID, song_id: UUID) -> None:
    # The change is already committed, and the app polls when its WebSocket is silent.
    with suppress(RedisError):
        await resources.redis.publish(build_status_channel(resources, owner_id), str(song_id))
