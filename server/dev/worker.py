"""The worker with the real engine inside the stand-ins of dev/stand_ins.py."""

import asyncio

import click

from dev.stand_ins import MarkerComposer, MarkerLyricWriter, MarkerScreener
from earmark.engine.composer import SongComposer
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.screening.screener import TextScreener
from earmark.logs import configure_logging
from earmark.services import WorkerServices
from earmark.settings import Settings, load_settings
from earmark.worker import serve_jobs


@click.command()
def run_dev_worker() -> None:
    configure_logging()
    services = WorkerServices(
        screener=MarkerScreener(TextScreener()),
        lyric_writer=MarkerLyricWriter(SongLyricWriter()),
        composer=MarkerComposer(SongComposer()),
    )
    asyncio.run(serve_jobs(load_settings(Settings), services))


if __name__ == "__main__":
    run_dev_worker()
