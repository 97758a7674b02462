"""The connections that an API, worker or command line process holds."""

import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

from arq import ArqRedis
from asyncpg import PostgresError
from redis.asyncio import ConnectionPool
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from earmark.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from earmark.media.storage import MediaStorage
from earmark.settings import Settings

REDIS_COMMAND_TIMEOUT_SECONDS = 10
# What PostgreSQL, Redis and the media directory raise when they cannot serve a call.
INFRASTRUCTURE_ERRORS = (DBAPIError, PoolTimeoutError, PostgresError, RedisError, OSError)


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database_engine: AsyncEngine
    create_session: async_sessionmaker[AsyncSession]
    redis: ArqRedis
    redis_namespace: str
    media_storage: MediaStorage

    def build_redis_key(self, *parts: object) -> str:
        return ":".join([self.redis_namespace, *map(str, parts)])


def serialize_job(job: dict[str, Any]) -> bytes:
    return json.dumps(job).encode()


def create_redis_client(redis_url: str, queue_name: str) -> ArqRedis:
    pool = ConnectionPool.from_url(
        redis_url,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_timeout=REDIS_COMMAND_TIMEOUT_SECONDS,
        # Pooled connections are stale after a Redis restart.
        retry=Retry(NoBackoff(), retries=1),
        retry_on_error=[RedisConnectionError],
    )
    return ArqRedis(
        pool,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
        default_queue_name=queue_name,
    )


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    # Keys carry the database name, so two environments on one Redis never take each other's jobs.
    redis_namespace = f"earmark:{engine.url.database}"
    redis = create_redis_client(settings.redis_url, queue_name=f"{redis_namespace}:queue")
    try:
        yield Resources(
            settings=settings,
            database_engine=engine,
            create_session=async_sessionmaker(engine, expire_on_commit=False),
            redis=redis,
            redis_namespace=redis_namespace,
            media_storage=MediaStorage(settings.media_directory),
        )
    finally:
        await redis.aclose(close_connection_pool=True)
        await engine.dispose()
