"""A database of the test run's own. Redis keys carry its name, so they are the run's own too."""

import asyncio
import os
import shutil
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from alembic import command
from sqlalchemy import delete, make_url, update

from dev.prepare_database import build_alembic_config, create_missing_database, drop_database
from earmark.clock import get_current_time
from earmark.media.models import PendingMediaDeletion
from earmark.rate_limits import add_to_count
from earmark.settings import ApiSettings
from earmark.users.models import User


@asynccontextmanager
async def create_temporary_database(revision="head"):
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost"))
    url = server_url.set(database=f"earmark_test_{uuid4().hex}").render_as_string(False)
    try:
        await create_missing_database(url)
        await asyncio.to_thread(command.upgrade, build_alembic_config(url), revision)
        yield url
    finally:
        await drop_database(url)


def build_settings(database_url, media_directory, **overrides):
    fields = {
        "database_url": database_url,
        "redis_url": os.environ.get("REDIS_URL", "redis://localhost"),
        "media_directory": media_directory,
        "public_url": "https://earmark.test",
        "secret_key": "a-test-key-of-at-least-thirty-two-bytes",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "mail_sender": "Earmark <earmark@example.com>",
        "worker_concurrency": 1,
        "heartbeat_timeout_seconds": 120,
    }
    return ApiSettings(**(fields | overrides))


def override_settings(resources, **fields):
    return replace(resources, settings=resources.settings.model_copy(update=fields))


async def list_redis_keys(resources):
    """List the namespace's keys, and the keys in which arq holds its queued jobs."""
    redis = resources.redis
    job_ids = await redis.zrange(redis.default_queue_name, 0, -1)
    job_keys = [b"arq:job:" + job_id for job_id in job_ids]
    return [*job_keys, *await redis.keys(resources.build_redis_key("*"))]


async def clear_redis_keys(resources):
    if keys := await list_redis_keys(resources):
        await resources.redis.delete(*keys)


async def execute_statement(resources, statement):
    async with resources.create_session.begin() as session:
        return await session.execute(statement)


async def fetch_values(resources, statement):
    async with resources.create_session() as session:
        return list(await session.scalars(statement))


def list_media_files(resources):
    return [path for path in resources.media_storage.root_directory.rglob("*") if path.is_file()]


async def clear_data(resources):
    await clear_redis_keys(resources)
    await execute_statement(resources, delete(User))
    await execute_statement(resources, delete(PendingMediaDeletion))
    shutil.rmtree(resources.media_storage.root_directory)
    await resources.media_storage.create_root_directory()


async def set_tier(resources, tier, remaining_days=30):
    """Change the tier of every user."""
    expiry_time = get_current_time() + timedelta(days=remaining_days)
    await execute_statement(resources, update(User).values(tier=tier, tier_expires_at=expiry_time))


async def exhaust_rate_limit(resources, limit, subject):
    await add_to_count(resources, limit, subject, limit.max_count)


def build_environment(settings):
    """Return the environment variables that reproduce `settings` in another process."""
    values = settings.model_dump(exclude_unset=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    return {name.upper(): str(value) for name, value in values.items()}
