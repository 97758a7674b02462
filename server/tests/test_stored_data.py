"""Data that release 1.0 stored must open whole after every later migration."""

import asyncio
import json
from pathlib import Path

import asyncpg
import pytest
from alembic import command
from sqlalchemy import select

from dev.prepare_database import build_alembic_config
from earmark.auth.dependencies import get_current_user
from earmark.main import create_app
from earmark.resources import open_resources
from earmark.users.models import User
from tests.support.clients import create_client, get_json
from tests.support.environment import build_settings, create_temporary_database, fetch_values

VERSION_1_REVISION = "0002"
VERSION_1_ROWS = (Path(__file__).parent / "support/version_1_data.sql").read_text()
SONG_ID = "ab000000-0000-4000-8000-000000000001"
VERSION_1_MIX_PATH = f"v1/ab/{SONG_ID}/mix.mp3"


@pytest.fixture(scope="module")
async def migrated_settings(tmp_path_factory):
    media_directory = tmp_path_factory.mktemp("version-1-media")
    (media_directory / VERSION_1_MIX_PATH).parent.mkdir(parents=True)
    (media_directory / VERSION_1_MIX_PATH).write_bytes(b"audio")
    async with create_temporary_database(VERSION_1_REVISION) as url:
        connection = await asyncpg.connect(url)
        await connection.execute(VERSION_1_ROWS)
        await connection.close()
        await asyncio.to_thread(command.upgrade, build_alembic_config(url), "head")
        yield build_settings(url, media_directory)


@pytest.fixture(scope="module")
async def client(migrated_settings):
    app = create_app(migrated_settings, services=None)
    async with open_resources(migrated_settings) as app.state.resources:
        [user] = await fetch_values(app.state.resources, select(User))
        app.dependency_overrides[get_current_user] = lambda: user
        yield create_client(app)


@pytest.mark.parametrize(
    ("path", "expected_json"),
    [
        ("/me", '"remainingCount":2'),
        ("/songs?query=respire", '"title":"Cells"'),
        (f"/songs/{SONG_ID}", '{"text":"respire","startMs":900,"endMs":2000,"isKeyTerm":true}'),
        (f"/songs/{SONG_ID}/notes", '"remainingNotes":"- Xylem carries water"'),
        ("/playlists", f'"songIds":["{SONG_ID}"]'),
        ("/shares/abc123", '"title":"Cells"'),
        ("/quiz/cards", '{"text":"respire","isKeyTerm":true}'),
        ("/quiz/reviews", '"id":"review-1"'),
    ],
)
async def test_version_1_rows_are_served(client, path, expected_json):
    assert expected_json in json.dumps(await get_json(client, path), separators=(",", ":"))


async def test_version_1_media_is_served(client):
    audio = await get_json(client, f"/songs/{SONG_ID}/audio")

    assert (await client.get(audio["url"])).content == b"audio"
