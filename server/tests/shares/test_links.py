import asyncio

import pytest

from earmark.shares.service import LINK_LIMIT
from tests.support.clients import get_error, get_json
from tests.support.environment import exhaust_rate_limit
from tests.support.songs import create_song, get_song, hide_song, share_song

UNAVAILABLE_ERROR = (404, "share_unavailable")


async def test_concurrent_requests_create_one_link(client, song):
    tokens = await asyncio.gather(*(share_song(client, song) for _ in range(4)))

    assert len(set(tokens)) == 1


async def test_link_url_uses_the_public_address(client, song, token):
    response = await client.post(f"/songs/{song['id']}/share")

    assert response.json()["url"] == f"https://earmark.test/s/{token}"


async def test_is_shared_follows_the_active_link(client, song, token):
    shared_song = await get_song(client, song)
    await client.delete(f"/songs/{song['id']}/share")

    states = [song, shared_song, await get_song(client, song)]

    assert [state["isShared"] for state in states] == [False, True, False]


async def test_unfinished_song_cannot_be_shared(client):
    song = await create_song(client)

    assert get_error(await client.post(f"/songs/{song['id']}/share")) == (409, "song_not_ready")


async def test_link_creation_is_rate_limited(client, song, resources):
    await exhaust_rate_limit(resources, LINK_LIMIT, client.user_id)

    assert get_error(await client.post(f"/songs/{song['id']}/share")) == (429, "rate_limited")


async def test_recipient_gets_the_song_and_nothing_about_its_owner(recipient, song, token):
    shared_fields = ["title", "subject", "level", "genre", "seed", "durationMs", "lines"]

    shared_song = await get_json(recipient, f"/shares/{token}")

    assert shared_song == {name: song[name] for name in shared_fields} | {"savedSongId": None}


async def test_recipient_can_stream_the_song(recipient, token):
    audio = await get_json(recipient, f"/shares/{token}/audio")

    assert len((await recipient.get(audio["url"])).content) == audio["sizeBytes"]


async def test_revoking_ends_streams_that_were_signed_before(client, recipient, song, token):
    audio = await get_json(recipient, f"/shares/{token}/audio")

    await client.delete(f"/songs/{song['id']}/share")

    assert get_error(await recipient.get(audio["url"])) == UNAVAILABLE_ERROR


async def test_revoked_link_stays_unavailable_after_sharing_again(client, recipient, song, token):
    await client.delete(f"/songs/{song['id']}/share")
    await share_song(client, song)

    assert get_error(await recipient.get(f"/shares/{token}")) == UNAVAILABLE_ERROR


async def test_link_of_deleted_song_is_unavailable(client, recipient, song, token):
    await client.delete(f"/songs/{song['id']}")

    assert get_error(await recipient.get(f"/shares/{token}")) == UNAVAILABLE_ERROR


async def test_link_of_hidden_song_is_unavailable(recipient, song, token, resources):
    await hide_song(resources, song)

    assert get_error(await recipient.get(f"/shares/{token}")) == UNAVAILABLE_ERROR


@pytest.mark.parametrize("unknown_token", ["0" * 32, "%00", "not a token"])
async def test_unknown_token_is_unavailable(recipient, unknown_token):
    assert get_error(await recipient.get(f"/shares/{unknown_token}")) == UNAVAILABLE_ERROR
