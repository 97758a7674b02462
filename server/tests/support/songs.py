from dataclasses import replace
from uuid import UUID, uuid4

from sqlalchemy import update

from earmark.generation.jobs import generate_song
from earmark.moderation import service as moderation_service
from earmark.songs.enums import UNFINISHED_STATUSES
from earmark.songs.models import Song
from tests.support.clients import get_json, post_json, wait_until
from tests.support.environment import execute_statement
from tests.support.fake_engine import FAKE_WORKER_SERVICES

NOTES = """The nucleus holds DNA
Ribosomes make proteins
Mitochondria release energy
Xylem carries water"""


def build_song_request(**overrides):
    return {
        "idempotencyKey": uuid4().hex,
        "title": "Cells",
        "subject": "Biology",
        "level": "gcse",
        "genre": "indie_pop",
        "lengthOption": "short",
        "notes": NOTES,
        **overrides,
    }


async def post_song(client, **overrides):
    return await client.post("/songs", json=build_song_request(**overrides))


async def create_song(client, **overrides):
    return await post_json(client, "/songs", build_song_request(**overrides))


async def run_job(resources, song, **services):
    await generate_song(resources, replace(FAKE_WORKER_SERVICES, **services), UUID(song["id"]))


async def get_song(client, song):
    return await get_json(client, f"/songs/{song['id']}")


async def get_status(client, song):
    return (await get_song(client, song))["status"]


async def wait_for_final_status(client, song):
    async def find_final_status():
        status = await get_status(client, song)
        return None if status in UNFINISHED_STATUSES else status

    return await wait_until(find_final_status)


async def create_paused_song(client, engine, stage):
    """Return once a running worker has reached `stage`."""
    engine.pause_stage(stage)
    song = await create_song(client)
    await wait_until(lambda: engine.get_paused_pid(stage))
    return song


async def generate_test_song(client, resources, **overrides):
    song = await create_song(client, **overrides)
    await run_job(resources, song)
    return await get_song(client, song)


async def list_song_ids(client, **query):
    return [song["id"] for song in await get_json(client, "/songs", **query)]


async def get_remaining_count(client):
    return (await get_json(client, "/me"))["quota"]["remainingCount"]


async def update_song_row(resources, song, **values):
    await execute_statement(resources, update(Song).filter_by(id=UUID(song["id"])).values(**values))


async def hide_song(resources, song):
    async with resources.create_session() as session:
        await moderation_service.hide_song(session, resources, UUID(song["id"]))


async def share_song(client, song):
    """Return the link's token."""
    return (await post_json(client, f"/songs/{song['id']}/share"))["token"]


async def save_copy(client, token):
    return await post_json(client, f"/shares/{token}/copy")


async def get_audio_url(client, song, **query):
    return (await get_json(client, f"/songs/{song['id']}/audio", **query))["url"]
