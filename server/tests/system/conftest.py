"""Tests against real API, worker and Redis processes."""

import asyncio
import sys

import pytest

from earmark.generation.capacity import count_worker_slots
from tests.support.clients import wait_until
from tests.support.environment import clear_data
from tests.support.fake_engine import RUNNING_STAGES, PausableEngine
from tests.support.processes import open_cluster

ENTRY_COMMAND = [sys.executable, "-m", "tests.system.entry_point"]


@pytest.fixture(scope="session")
async def shared_cluster(tmp_path_factory):
    async with open_cluster(
        tmp_path_factory.mktemp("cluster"),
        ENTRY_COMMAND,
        heartbeat_timeout_seconds=4,
        maintenance_interval_seconds=0.2,
        # The fake engine's two-second songs would make the queue look too slow for 300 s.
        generation_timeout_seconds=3600,
        database_pool_size=5,
    ) as cluster:
        yield cluster


@pytest.fixture
async def cluster(shared_cluster):
    """The API and the first worker are running, whatever an earlier test did to them."""
    await shared_cluster.redis.ensure_running()
    await asyncio.gather(
        shared_cluster.api.ensure_running(), shared_cluster.workers[0].ensure_running()
    )
    await wait_until(lambda: count_worker_slots(shared_cluster.resources))
    yield shared_cluster
    shared_cluster.workers[1].kill_process()
    await shared_cluster.redis.ensure_running()
    await clear_data(shared_cluster.resources)


@pytest.fixture
def engine(cluster):
    engine = PausableEngine(cluster.resources.settings.media_directory.parent)
    yield engine
    for stage in RUNNING_STAGES:
        engine.resume_stage(stage)


@pytest.fixture
async def client(cluster):
    async with await cluster.create_client() as client:
        yield client
