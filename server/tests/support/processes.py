import asyncio
import os
import signal
import socket
import subprocess
import sys
import tempfile
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from earmark.resources import Resources, open_resources
from earmark.users.tiers import Tier
from tests.support.clients import (
    WAIT_TIMEOUT_SECONDS,
    UserClient,
    create_signed_in_user,
    wait_until,
)
from tests.support.environment import build_environment, build_settings, create_temporary_database

EARMARK_PATH = str(Path(sys.executable).with_name("earmark"))
SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_process_running(pid):
    """A zombie, which has exited but has not been reaped, counts as stopped."""
    result = subprocess.run(["ps", "-o", "state=", "-p", str(pid)], capture_output=True, text=True)
    return result.returncode == 0 and not result.stdout.startswith("Z")


@dataclass
class ManagedProcess:
    """A process that counts as started once `port` is open or, for a worker, once it logs so."""

    command: list[str]
    environment: dict[str, str]
    log_path: Path
    port: int | None
    process: subprocess.Popen | None = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def read_log(self):
        return self.log_path.read_text() if self.log_path.exists() else ""

    async def ensure_running(self):
        if self.is_running:
            return
        log_offset = len(self.read_log())
        self._spawn_process()
        await wait_until(lambda: not self.is_running or self._is_ready(log_offset))
        assert self.is_running, self.read_log()[log_offset:]

    def kill_process(self):
        if self.is_running:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def _is_ready(self, log_offset):
        if self.port is None:
            return "worker_started" in self.read_log()[log_offset:]
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def _spawn_process(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=os.environ | self.environment,
                stdout=log_file,
                stderr=log_file,
                process_group=0,
            )


@dataclass(frozen=True)
class Cluster:
    """An API, workers and a Redis server of its own on loopback, with a temporary database."""

    resources: Resources
    redis: ManagedProcess
    api: ManagedProcess
    workers: list[ManagedProcess]

    @property
    def url(self):
        return self.resources.settings.build_public_url("")

    async def create_client(self, tier=Tier.FREE):
        user = await create_signed_in_user(self.resources, tier)
        return UserClient(user, base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)


def create_redis_process(port, directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ManagedProcess(command, {}, directory / "redis.log", port)


@asynccontextmanager
async def open_cluster(directory, entry_command, **setting_overrides):
    """`entry_command` has the subcommands run-api and run-worker. No process is started yet."""
    api_port, redis_port = find_free_port(), find_free_port()
    async with AsyncExitStack() as stack:
        settings = build_settings(
            await stack.enter_async_context(create_temporary_database()),
            directory / "media",
            redis_url=f"redis://127.0.0.1:{redis_port}",
            public_url=f"http://127.0.0.1:{api_port}",
            **setting_overrides,
        )

        def create_process(name, arguments, port=None):
            log_path = directory / f"{name}.log"
            command = [*entry_command, *arguments]
            return ManagedProcess(command, build_environment(settings), log_path, port)

        cluster = Cluster(
            resources=await stack.enter_async_context(open_resources(settings)),
            redis=create_redis_process(redis_port, directory),
            api=create_process("api", ["run-api", "--port", str(api_port)], api_port),
            workers=[create_process(f"worker-{index}", ["run-worker"]) for index in range(2)],
        )
        for process in [cluster.redis, cluster.api, *cluster.workers]:
            stack.callback(process.kill_process)
        yield cluster


@asynccontextmanager
async def start_production_cluster(worker_count=1):
    """Start Redis, the API and the workers, on a temporary database and media directory."""
    with tempfile.TemporaryDirectory() as directory:
        async with open_cluster(Path(directory), [EARMARK_PATH]) as cluster:
            await cluster.redis.ensure_running()
            processes = [cluster.api, *cluster.workers[:worker_count]]
            await asyncio.gather(*(process.ensure_running() for process in processes))
            yield cluster
