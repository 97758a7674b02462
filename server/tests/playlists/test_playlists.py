import asyncio

import pytest
from sqlalchemy import select

from earmark.playlists import service
from earmark.playlists.models import PlaylistItem
from tests.support.clients import get_error, get_json, post_json
from tests.support.environment import fetch_values
from tests.support.library import insert_library
from tests.support.songs import create_song, generate_test_song, list_song_ids, run_job


@pytest.fixture
async def playlist(client, resources):
    """A playlist of six songs."""
    await insert_library(resources, client.user_id, song_count=6)
    return await get_only_playlist(client)


async def get_only_playlist(client):
    [playlist] = await get_json(client, "/playlists")
    return playlist


def build_item_path(playlist, index):
    return f"/playlists/{playlist['id']}/songs/{playlist['songIds'][index]}"


def move_item(client, playlist, from_index, to_index):
    return client.post(f"{build_item_path(playlist, from_index)}/move", json={"toIndex": to_index})


async def test_ready_song_joins_automatic_playlist_of_its_subject(client, song):
    playlist = await get_only_playlist(client)

    assert (playlist["name"], playlist["isAuto"]) == ("Biology", True)
    assert playlist["songIds"] == [song["id"]]


async def test_each_subject_has_its_own_playlist(client, song, resources):
    await generate_test_song(client, resources, subject="History")

    playlists = await get_json(client, "/playlists")

    assert [playlist["subject"] for playlist in playlists] == ["Biology", "History"]


async def test_songs_that_finish_together_share_one_automatic_playlist(client, resources):
    songs = [await create_song(client) for _ in range(3)]

    await asyncio.gather(*(run_job(resources, song) for song in songs))

    assert len((await get_only_playlist(client))["songIds"]) == 3


async def test_blocked_song_creates_no_playlist(client, resources):
    await generate_test_song(client, resources, title="[block]")

    assert await get_json(client, "/playlists") == []


async def test_renamed_automatic_playlist_still_receives_songs(client, song, resources):
    playlist = await get_only_playlist(client)
    await client.patch(f"/playlists/{playlist['id']}", json={"name": "Paper 1"})

    await generate_test_song(client, resources)

    playlist = await get_only_playlist(client)
    assert (playlist["name"], len(playlist["songIds"])) == ("Paper 1", 2)


async def test_created_playlist_is_empty_and_not_automatic(client):
    playlist = await post_json(client, "/playlists", {"name": " Mock week "})

    assert (playlist["name"], playlist["isAuto"], playlist["songIds"]) == ("Mock week", False, [])


async def test_playlist_count_is_limited(client, playlist, monkeypatch):
    monkeypatch.setattr(service, "MAX_PLAYLIST_COUNT", 1)

    response = await client.post("/playlists", json={"name": "Second"})

    assert get_error(response) == (409, "too_many_playlists")


async def test_deleting_playlist_keeps_its_songs(client, playlist):
    await client.delete(f"/playlists/{playlist['id']}")

    assert (await get_json(client, "/playlists"), len(await list_song_ids(client))) == ([], 6)


async def test_song_added_concurrently_is_appended_once(client, playlist):
    await client.delete(build_item_path(playlist, 0))

    await asyncio.gather(*(client.put(build_item_path(playlist, 0)) for _ in range(4)))

    first_id, *other_ids = playlist["songIds"]
    assert (await get_only_playlist(client))["songIds"] == [*other_ids, first_id]


async def test_unfinished_song_cannot_be_added(client, playlist):
    song = await create_song(client)

    response = await client.put(f"/playlists/{playlist['id']}/songs/{song['id']}")

    assert get_error(response) == (409, "song_not_ready")


async def test_song_of_another_user_cannot_be_added(sign_in, song):
    other_client = await sign_in()
    playlist = await post_json(other_client, "/playlists", {"name": "Mine"})

    response = await other_client.put(f"/playlists/{playlist['id']}/songs/{song['id']}")

    assert get_error(response) == (404, "not_found")


async def test_repeated_removal_succeeds(client, playlist):
    await client.delete(build_item_path(playlist, 0))

    response = await client.delete(build_item_path(playlist, 0))

    assert response.json()["songIds"] == playlist["songIds"][1:]


@pytest.mark.parametrize(
    ("from_index", "to_index", "expected_order"),
    [(0, 2, [1, 2, 0, 3, 4, 5]), (5, 0, [5, 0, 1, 2, 3, 4]), (1, 10**30, [0, 2, 3, 4, 5, 1])],
)
async def test_move_puts_song_at_index(client, playlist, from_index, to_index, expected_order):
    await move_item(client, playlist, from_index, to_index)

    expected_ids = [playlist["songIds"][index] for index in expected_order]
    assert (await get_only_playlist(client))["songIds"] == expected_ids


async def test_concurrent_edits_leave_contiguous_positions(client, playlist, resources):
    responses = await asyncio.gather(
        *(move_item(client, playlist, index % 4, index % 5) for index in range(12)),
        client.delete(build_item_path(playlist, 4)),
        client.delete(f"/songs/{playlist['songIds'][5]}"),
    )

    assert all(response.is_success for response in responses)
    assert sorted(await fetch_values(resources, select(PlaylistItem.position))) == [0, 1, 2, 3]


async def test_deleted_song_leaves_the_other_items_in_order(client, playlist):
    await client.delete(f"/songs/{playlist['songIds'][0]}")

    assert (await get_only_playlist(client))["songIds"] == playlist["songIds"][1:]
