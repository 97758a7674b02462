"""After each fault, a song is ready, or failed and refunded once, and no orphan file remains."""

from dataclasses import dataclass

import pytest
from sqlalchemy import text

from earmark.media.storage import COMPOSED_FILE_NAMES
from tests.support.clients import get_error, wait_until
from tests.support.environment import execute_statement, list_media_files
from tests.support.fake_engine import RUNNING_STAGES
from tests.support.processes import is_process_running
from tests.support.songs import (
    create_paused_song,
    create_song,
    get_remaining_count,
    post_song,
    wait_for_final_status,
)


@dataclass(frozen=True)
class Outcome:
    status: str
    remaining_count: int
    file_count: int


READY = Outcome("ready", remaining_count=1, file_count=len(COMPOSED_FILE_NAMES))
FAILED_AND_REFUNDED_ONCE = Outcome("failed", remaining_count=2, file_count=0)


@pytest.fixture
async def client(client):
    """One generation is already used, so that a second refund would show in the count."""
    await wait_for_final_status(client, await create_song(client, title="[block]"))
    return client


@pytest.fixture
def wait_for_outcome(cluster, client):
    async def get_outcome(song):
        status = await wait_for_final_status(client, song)
        if status == "failed":
            # Files are deleted just after the status is committed.
            await wait_until(lambda: not list_media_files(cluster.resources))
        file_count = len(list_media_files(cluster.resources))
        return Outcome(status, await get_remaining_count(client), file_count)

    return get_outcome


@pytest.mark.parametrize("stage", RUNNING_STAGES)
async def test_worker_killed_in_stage(cluster, client, engine, wait_for_outcome, stage):
    song = await create_paused_song(client, engine, stage)

    cluster.workers[0].kill_process()
    await cluster.workers[0].ensure_running()

    assert await wait_for_outcome(song) == FAILED_AND_REFUNDED_ONCE


async def test_worker_killed_before_taking_the_job(cluster, client, wait_for_outcome):
    cluster.workers[0].kill_process()
    song = await create_song(client)

    await cluster.workers[0].ensure_running()

    assert await wait_for_outcome(song) == READY


async def test_only_worker_killed_and_not_restarted(cluster, client, engine, wait_for_outcome):
    song = await create_paused_song(client, engine, "composing")

    cluster.workers[0].kill_process()

    assert await wait_for_outcome(song) == FAILED_AND_REFUNDED_ONCE
    assert not is_process_running(engine.get_paused_pid("composing"))


async def test_worker_terminated_during_job_finishes_it(cluster, client, engine, wait_for_outcome):
    song = await create_paused_song(client, engine, "composing")

    cluster.workers[0].process.terminate()
    engine.resume_stage("composing")
    await wait_until(lambda: not cluster.workers[0].is_running)

    assert (cluster.workers[0].process.returncode, await wait_for_outcome(song)) == (0, READY)


async def test_api_restarted_during_job(cluster, client, engine, wait_for_outcome):
    song = await create_paused_song(client, engine, "composing")

    cluster.api.kill_process()
    await cluster.api.ensure_running()
    engine.resume_stage("composing")

    assert await wait_for_outcome(song) == READY


async def test_redis_emptied_with_running_and_queued_jobs(cluster, client, engine):
    songs = [await create_paused_song(client, engine, "composing"), await create_song(client)]

    await cluster.resources.redis.flushall()
    engine.resume_stage("composing")

    assert [await wait_for_final_status(client, song) for song in songs] == ["ready", "ready"]


async def test_redis_stopped_during_job(cluster, client, engine, wait_for_outcome):
    song = await create_paused_song(client, engine, "writing_lyrics")

    cluster.redis.kill_process()
    engine.resume_stage("writing_lyrics")

    assert await wait_for_outcome(song) == READY
    assert cluster.workers[0].is_running


async def test_submission_without_redis_counts_no_quota(cluster, client):
    cluster.redis.kill_process()

    assert get_error(await post_song(client)) == (503, "service_unavailable")
    assert await get_remaining_count(client) == 2


async def test_database_connections_dropped_during_job(cluster, client, engine, wait_for_outcome):
    song = await create_paused_song(client, engine, "composing")

    await execute_statement(
        cluster.resources,
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        ),
    )
    engine.resume_stage("composing")

    assert await wait_for_outcome(song) == READY


@pytest.fixture
def unwritable_media_directory(cluster):
    """A file takes the directory's place, because permission bits do not restrict root."""
    path = cluster.resources.settings.media_directory
    path.rmdir()
    path.touch()
    yield
    path.unlink()
    path.mkdir()


async def test_media_directory_unwritable(client, wait_for_outcome, unwritable_media_directory):
    song = await create_song(client)

    assert await wait_for_outcome(song) == FAILED_AND_REFUNDED_ONCE


@pytest.mark.parametrize("path", ["/songs/{id}", "/me"], ids=["song", "account"])
async def test_deletion_during_job_stops_it_and_leaves_no_file(cluster, client, engine, path):
    song = await create_paused_song(client, engine, "composing")

    await client.delete(path.format(**song))
    await wait_until(lambda: not is_process_running(engine.get_paused_pid("composing")))

    assert list_media_files(cluster.resources) == []
