from tests.support.songs import get_audio_url


async def test_notes_must_not_be_cached(client, song):
    response = await client.get(f"/songs/{song['id']}/notes")

    assert response.headers["Cache-Control"] == "no-store"


async def test_audio_must_not_be_cached(client, song):
    response = await client.get(await get_audio_url(client, song))

    assert response.headers["Cache-Control"] == "no-store"
