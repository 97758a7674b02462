"""Runs the real API and worker around the fake engine, for tests on real processes."""

import asyncio
import sys

import click

from dev.purchases import FAKE_STORES
from earmark.logs import configure_logging
from earmark.main import create_app, serve_app
from earmark.services import ApiServices, WorkerServices
from earmark.settings import ApiSettings, Settings
from earmark.subprocesses import start_fork_server
from earmark.worker import serve_jobs
from tests.support.fake_engine import FAKE_WORKER_SERVICES, FakeLyricWriter, PausableEngine


class SilentMailer:
    async def send_sign_in_code(self, email, code):
        pass


class LeakingEngine(PausableEngine):
    """Prints the notes and quotes them in its errors, as a third-party library might."""

    def write_lyrics(self, notes, options):
        print(notes, file=sys.stderr, flush=True)
        if "[fail]" in notes:
            raise ValueError(notes)
        return super().write_lyrics(notes, options)


@click.group()
def main():
    # Starting the fork server first keeps the real engine's data out of it, which saves seconds.
    asyncio.run(start_fork_server(["earmark.main", "earmark.worker", "tests.support.fake_engine"]))
    configure_logging()


@main.command()
@click.option("--port", type=int)
def run_api(port):
    services = ApiServices(
        mailer=SilentMailer(),
        stores=FAKE_STORES,
        screener=FAKE_WORKER_SERVICES.screener,
        lyric_writer=FakeLyricWriter(),
    )
    serve_app(create_app(ApiSettings(), services), "127.0.0.1", port)


@main.command()
def run_worker():
    settings = Settings()
    engine = LeakingEngine(control_directory=settings.media_directory.parent)
    asyncio.run(serve_jobs(settings, WorkerServices(engine, engine, engine)))


if __name__ == "__main__":
    main()
