import asyncio

import pytest
from sqlalchemy import update

from earmark.clock import get_current_time
from earmark.notes.models import NotesInput
from tests.support.clients import get_error, get_json, post_json
from tests.support.environment import execute_statement
from tests.support.songs import generate_test_song, get_remaining_count, list_song_ids


@pytest.fixture
async def failed_song(client, resources):
    return await generate_test_song(client, resources, title="[fail]")


async def retry_song(client, song):
    return await post_json(client, f"/songs/{song['id']}/retry")


async def test_retry_replaces_failed_song_with_queued_song(client, failed_song):
    song = await retry_song(client, failed_song)

    assert song["status"] == "queued"
    assert await list_song_ids(client) == [song["id"]] != [failed_song["id"]]


async def test_concurrent_retries_count_one_generation(client, failed_song):
    songs = await asyncio.gather(*(retry_song(client, failed_song) for _ in range(3)))

    assert len({song["id"] for song in songs}) == 1
    assert await get_remaining_count(client) == 2


async def test_retry_keeps_notes_and_their_purge_time(client, failed_song):
    expected_notes = await get_json(client, f"/songs/{failed_song['id']}/notes")

    song = await retry_song(client, failed_song)

    assert await get_json(client, f"/songs/{song['id']}/notes") == expected_notes


async def test_blocked_song_cannot_be_retried(client, resources):
    song = await generate_test_song(client, resources, title="[block]")

    assert get_error(await client.post(f"/songs/{song['id']}/retry")) == (409, "song_not_failed")


async def test_retry_after_retention_period_gives_notes_purged(client, failed_song, resources):
    await execute_statement(resources, update(NotesInput).values(purge_after=get_current_time()))

    response = await client.post(f"/songs/{failed_song['id']}/retry")

    assert get_error(response) == (409, "notes_purged")
