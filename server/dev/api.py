"""The API with stand-ins for mail and the stores, and the routes under /dev."""

import logging

import click
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import routes
from dev.purchases import FAKE_STORES
from dev.settings import DevSettings
from dev.stand_ins import MarkerScreener
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.screening.screener import TextScreener
from earmark.logs import configure_logging
from earmark.main import create_app, serve_app
from earmark.services import ApiServices
from earmark.settings import load_settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    services = ApiServices(
        mailer=routes.mailer,
        stores=FAKE_STORES,
        screener=MarkerScreener(TextScreener()),
        lyric_writer=SongLyricWriter(),
    )
    app = create_app(load_settings(DevSettings), services)
    app.include_router(routes.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


@click.command()
@click.option("--host", envvar="API_HOST", default="127.0.0.1")
@click.option("--port", default=8000)
def run_dev_api(host: str, port: int) -> None:
    # Access logs would bury the printed sign-in codes.
    configure_logging(logging.WARNING)
    serve_app(create_dev_app(), host, port)


if __name__ == "__main__":
    run_dev_api()
