"""The API process."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import click
import uvicorn
from fastapi import FastAPI

from earmark.auth.mail import SmtpMailer
from earmark.billing.configuration import BillingSettings, create_stores
from earmark.cache_control import NoStoreMiddleware
from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.engine.screening.screener import TextScreener
from earmark.error_handlers import install_error_handling
from earmark.generation.recovery import fail_stalled_songs
from earmark.logs import AccessLogMiddleware, configure_logging
from earmark.periodic import run_periodic_tasks
from earmark.resources import open_resources
from earmark.routes import api_router
from earmark.services import ApiServices
from earmark.settings import ApiSettings, load_settings
from earmark.subprocesses import start_fork_server

MAX_WEBSOCKET_MESSAGE_SIZE_BYTES = 4096
SHUTDOWN_GRACE_SECONDS = 10


def create_app(settings: ApiSettings, services: ApiServices) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        await start_fork_server([__name__, "earmark.preload"])
        # A full collection over the imported modules would pause every request in progress.
        gc.freeze()
        async with open_resources(settings) as resources:
            app.state.resources = resources
            await resources.media_storage.create_root_directory()
            # Workers do this too, but songs must also be refunded when no worker is left.
            interval_seconds = settings.maintenance_interval_seconds
            async with run_periodic_tasks(resources, {fail_stalled_songs: interval_seconds}):
                yield

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.settings = settings
    app.state.services = services
    app.include_router(api_router)
    install_error_handling(app)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(ApiSettings)
    services = ApiServices(
        mailer=SmtpMailer(settings),
        stores=create_stores(load_settings(BillingSettings)),
        screener=TextScreener(),
        lyric_writer=SongLyricWriter(),
    )
    return create_app(settings, services)


def serve_app(app: FastAPI | str, host: str, port: int, process_count: int = 1) -> None:
    """For several processes, `app` must be the import path of a factory."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        workers=process_count,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_GRACE_SECONDS,
    )


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--processes", "process_count", type=click.IntRange(1), default=2, show_default=True)
def run_api(host: str, port: int, process_count: int) -> None:
    """Serve the HTTP API until interrupted."""
    # Fail here on bad settings, because uvicorn restarts a process that exits.
    load_settings(ApiSettings)
    create_stores(load_settings(BillingSettings))
    serve_app(f"{__name__}:create_production_app", host, port, process_count)
