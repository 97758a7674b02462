"""The worker process: generation jobs and periodic maintenance."""

import asyncio
import json
from contextlib import suppress
from functools import partial
from typing import Any
from uuid import UUID, uuid4

import arq
import click
import structlog
from redis.exceptions import RedisError

from earmark.auth.service import delete_expired_auth_sessions
from earmark.engine.composer import SongComposer
from earmark.engine.instruments.sampler import find_soundfont
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.screening.screener import TextScreener
from earmark.generation.capacity import register_worker_slots
from earmark.generation.jobs import generate_song
from earmark.generation.queue import JOB_NAME
from earmark.generation.recovery import fail_stalled_songs, restore_queue_entries
from earmark.logs import configure_logging
from earmark.media.deletion import complete_pending_deletions
from earmark.notes.service import purge_expired_notes
from earmark.periodic import PeriodicTask, run_periodic_tasks
from earmark.resources import Resources, open_resources, serialize_job
from earmark.services import WorkerServices
from earmark.settings import Settings, load_settings
from earmark.subprocesses import start_fork_server

POLL_INTERVAL_SECONDS = 0.1
PURGE_INTERVAL_SECONDS = 3600
SHUTDOWN_GRACE_SECONDS = 60
# The job enforces its own timeout; arq's must not interrupt the refund that follows it.
JOB_TIMEOUT_MARGIN_SECONDS = 30

logger = structlog.get_logger()


def create_queue_worker(resources: Resources, services: WorkerServices) -> arq.Worker:
    async def run_job(ctx: dict[Any, Any], song_id: str) -> None:
        try:
            await generate_song(resources, services, UUID(song_id))
        except Exception:
            # arq would log the message. The sweep fails a song that is left unfinished here.
            logger.exception("job_failed", song_id=song_id)

    return arq.Worker(
        functions=[arq.func(run_job, name=JOB_NAME)],
        redis_pool=resources.redis,
        queue_name=resources.redis.default_queue_name,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
        max_jobs=resources.settings.worker_concurrency,
        job_timeout=resources.settings.generation_timeout_seconds + JOB_TIMEOUT_MARGIN_SECONDS,
        job_completion_wait=SHUTDOWN_GRACE_SECONDS,
        poll_delay=POLL_INTERVAL_SECONDS,
        keep_result=0,
        retry_jobs=False,
    )


def build_schedule(settings: Settings) -> dict[PeriodicTask, float]:
    interval_seconds = settings.maintenance_interval_seconds
    return {
        partial(register_worker_slots, worker_id=uuid4().hex): interval_seconds,
        fail_stalled_songs: interval_seconds,
        restore_queue_entries: interval_seconds,
        complete_pending_deletions: interval_seconds,
        purge_expired_notes: PURGE_INTERVAL_SECONDS,
        delete_expired_auth_sessions: PURGE_INTERVAL_SECONDS,
    }


async def consume_queue(queue_worker: arq.Worker, retry_interval_seconds: float) -> None:
    """Run until SIGINT or SIGTERM. arq stops polling when it loses Redis, so start it again."""
    with suppress(asyncio.CancelledError):
        while True:
            try:
                await queue_worker.async_run()
            except RedisError:
                logger.exception("queue_unavailable")
                await asyncio.sleep(retry_interval_seconds)
                if not queue_worker.allow_pick_jobs:
                    return


async def serve_jobs(settings: Settings, services: WorkerServices) -> None:
    async with (
        open_resources(settings) as resources,
        run_periodic_tasks(resources, build_schedule(settings)),
    ):
        await start_fork_server([__name__, "earmark.preload"])
        queue_worker = create_queue_worker(resources, services)
        logger.info("worker_started", concurrency=settings.worker_concurrency)
        await consume_queue(queue_worker, settings.maintenance_interval_seconds)
        await asyncio.gather(*queue_worker.tasks.values(), return_exceptions=True)


@click.command()
def run_worker() -> None:
    """Generate queued songs until interrupted."""
    settings = load_settings(Settings)
    try:
        find_soundfont()
    except FileNotFoundError as error:
        raise click.ClickException(str(error)) from error
    configure_logging()
    services = WorkerServices(TextScreener(), SongLyricWriter(), SongComposer())
    asyncio.run(serve_jobs(settings, services))
