import pytest

from tests.support.clients import get_error, get_json
from tests.support.songs import get_song, hide_song, list_song_ids


@pytest.fixture
async def hidden_song(client, song, resources):
    await hide_song(resources, song)
    return await get_song(client, song)


async def test_hidden_song_has_no_lyrics(hidden_song):
    assert (hidden_song["status"], hidden_song["lines"]) == ("hidden", [])


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "audio"), ("POST", "share"), ("POST", "stems")]
)
async def test_hidden_song_cannot_be_played_shared_or_exported(client, hidden_song, method, path):
    response = await client.request(method, f"/songs/{hidden_song['id']}/{path}")

    assert get_error(response) == (409, "song_hidden")


async def test_hidden_song_has_no_quiz_cards(client, hidden_song):
    assert await get_json(client, "/quiz/cards") == []


async def test_hidden_lyrics_are_not_searchable(client, hidden_song):
    assert await list_song_ids(client, query="nucleus") == []
