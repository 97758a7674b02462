import pytest

from tests.support.clients import get_error, get_json
from tests.support.environment import list_media_files
from tests.support.songs import create_song, generate_test_song, get_song, list_song_ids


async def rename_song(client, song, title):
    return await client.patch(f"/songs/{song['id']}", json={"title": title})


async def test_list_is_newest_first(client):
    songs = [await create_song(client) for _ in range(3)]

    assert await list_song_ids(client) == [song["id"] for song in reversed(songs)]


async def test_summary_is_the_detail_without_lines(client, song):
    [summary] = await get_json(client, "/songs")

    assert {**summary, "lines": song["lines"]} == song


@pytest.mark.parametrize(
    "query", ["", "BRONTE'S", "brontë’s", "co2", "ribosom", " nucleus  bronte ", "10000"]
)
async def test_search_matches_title_and_lyrics_as_typed(client, resources, query):
    song = await generate_test_song(client, resources, title="Brontë’s 10,000 CO₂ facts")

    assert await list_song_ids(client, query=query) == [song["id"]]


@pytest.mark.parametrize("query", ["%", "_", "\\", "cells volcano", "xylem"])
async def test_search_needs_every_word_literally_in_title_or_lyrics(client, song, query):
    assert await list_song_ids(client, query=query) == []


async def test_renamed_song_is_found_by_its_new_title(client, song):
    response = await rename_song(client, song, "Organelles")

    assert response.json()["title"] == "Organelles"
    assert await list_song_ids(client, query="organelles") == [song["id"]]


async def test_harmful_rename_is_refused(client, song):
    response = await rename_song(client, song, "[block:hate]")

    assert get_error(response) == (422, "title_blocked")
    assert (await get_song(client, song))["title"] == "Cells"


async def test_deleted_song_leaves_no_row_or_file(client, song, resources):
    await client.delete(f"/songs/{song['id']}")

    assert (await list_song_ids(client), list_media_files(resources)) == ([], [])
