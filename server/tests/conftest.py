"""Fixtures for server tests. None is autouse, so engine tests need no PostgreSQL or Redis."""

from dataclasses import replace

import pytest
import structlog

from dev.stand_ins import ConsoleMailer
from earmark.generation.capacity import register_worker_slots
from earmark.logs import replace_exception_info
from earmark.main import create_app
from earmark.resources import open_resources
from earmark.services import ApiServices
from earmark.subprocesses import start_fork_server
from earmark.users.tiers import Tier
from tests.support.clients import create_client, create_signed_in_user
from tests.support.environment import build_settings, clear_data, create_temporary_database
from tests.support.fake_engine import FAKE_WORKER_SERVICES, FakeLyricWriter
from tests.support.songs import generate_test_song


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
async def fork_server():
    # A subprocess imports the main module again, and here that module imports pytest.
    await start_fork_server(
        ["pytest", "earmark.main", "earmark.preload", "tests.support.fake_engine"]
    )


@pytest.fixture(scope="session")
async def shared_resources(settings, fork_server):
    # structlog's default renderer takes seconds to format one traceback.
    structlog.configure(processors=[replace_exception_info, structlog.processors.JSONRenderer()])
    async with open_resources(settings) as resources:
        yield resources


@pytest.fixture
async def resources(shared_resources):
    """An empty database, Redis namespace and media directory, with one worker registered."""
    await register_worker_slots(shared_resources, "test-worker")
    yield shared_resources
    await clear_data(shared_resources)


@pytest.fixture(scope="session")
def shared_app(settings):
    return create_app(settings, services=None)


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
def app(shared_app, settings, resources, mailer):
    shared_app.state.settings = settings
    shared_app.state.resources = resources
    shared_app.state.services = ApiServices(
        mailer=mailer,
        stores={},
        screener=FAKE_WORKER_SERVICES.screener,
        lyric_writer=FakeLyricWriter(),
    )
    return shared_app


@pytest.fixture
def replace_services(app):
    def replace_fields(**fields):
        app.state.services = replace(app.state.services, **fields)

    return replace_fields


@pytest.fixture
def replace_settings(app):
    def replace_fields(**fields):
        app.state.settings = app.state.settings.model_copy(update=fields)
        return app.state.settings

    return replace_fields


@pytest.fixture
def anonymous_client(app):
    return create_client(app)


@pytest.fixture
def sign_in(app, resources):
    async def create_user_client(tier=Tier.FREE):
        return create_client(app, await create_signed_in_user(resources, tier))

    return create_user_client


@pytest.fixture
async def client(sign_in):
    return await sign_in()


@pytest.fixture
async def song(client, resources):
    """A ready song of `client`, as GET /songs/{id} returns it."""
    return await generate_test_song(client, resources)
