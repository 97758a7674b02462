"""Runs the real API and worker around the fake engine, for tests on real processes."""

import asyncio

import click

from dev.purchases import FAKE_STORES
from earmark.logs import configure_logging
from earmark.main import create_app, serve_app
from earmark.services import ApiServices, WorkerServices
from earmark.settings import ApiSettings, Settings
from earmark.subprocesses import start_fork_server
from earmark.worker import serve_jobs
from tests.support.fake_engine import FAKE_WORKER_SERVICES, FakeLyricWriter, LeakingEngine


class SilentMailer:
    async def send_sign_in_code(self, email, code):
        pass


def prepare_process(*module_names):
    # Starting the fork server first keeps unused modules out of it, which saves seconds.
    asyncio.run(start_fork_server(["tests.support.fake_engine", *module_names]))
    configure_logging()


main = click.Group()


@main.command()
@click.option("--port", type=int)
def run_api(port):
    prepare_process("earmark.notes.service", "earmark.media.gap_mix")
    services = ApiServices(
        mailer=SilentMailer(),
        stores=FAKE_STORES,
        screener=FAKE_WORKER_SERVICES.screener,
        lyric_writer=FakeLyricWriter(),
    )
    serve_app(create_app(ApiSettings(), services), "127.0.0.1", port)


@main.command()
def run_worker():
    prepare_process("earmark.generation.results")
    settings = Settings()
    engine = LeakingEngine(control_directory=settings.media_directory.parent)
    asyncio.run(serve_jobs(settings, WorkerServices(engine, engine, engine)))


if __name__ == "__main__":
    main()
