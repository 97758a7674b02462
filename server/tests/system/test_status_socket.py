import asyncio
import json

import pytest
from websockets.asyncio.client import connect

from tests.support.clients import WAIT_TIMEOUT_SECONDS, get_json
from tests.support.fake_engine import RUNNING_STAGES
from tests.support.songs import create_paused_song, create_song, hide_song, wait_for_final_status


@pytest.fixture
async def socket(cluster):
    async with connect(f"{cluster.url.replace('http', 'ws')}/songs/status", proxy=None) as socket:
        yield socket


@pytest.fixture
async def song(client):
    song = await create_song(client)
    await wait_for_final_status(client, song)
    return song


async def send_token(socket, token):
    await socket.send(json.dumps({"token": token}))


async def receive_song(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code


async def test_each_status_change_is_sent_in_order(client, engine, socket):
    for stage in RUNNING_STAGES:
        engine.pause_stage(stage)
    await create_paused_song(client, engine, RUNNING_STAGES[0])
    await send_token(socket, client.token)
    statuses = [(await receive_song(socket))["status"]]

    for stage in RUNNING_STAGES:
        engine.resume_stage(stage)
        statuses.append((await receive_song(socket))["status"])

    assert statuses == [*RUNNING_STAGES, "ready"]


async def test_song_that_finished_before_connecting_is_sent_at_once(client, song, socket):
    await send_token(socket, client.token)

    assert [await receive_song(socket)] == await get_json(client, "/songs")


async def test_songs_of_other_users_are_not_sent(cluster, song, socket):
    async with await cluster.create_client() as other_client:
        await send_token(socket, other_client.token)
        own_song = await create_song(other_client)

    assert (await receive_song(socket))["id"] == own_song["id"]


async def test_invalid_token_closes_with_4401(socket):
    await send_token(socket, "invalid")

    assert await wait_for_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["not json", b"\x00"])
async def test_malformed_subscription_closes_with_policy_violation(socket, message):
    await socket.send(message)

    assert await wait_for_close_code(socket) == 1008


async def test_signed_out_device_is_disconnected_at_next_change(cluster, client, song, socket):
    await send_token(socket, client.token)
    await receive_song(socket)
    await client.post("/auth/sign-out")

    await hide_song(cluster.resources, song)

    assert await wait_for_close_code(socket) == 4401
