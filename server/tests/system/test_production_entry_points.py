import io

import pytest
import soundfile

from tests.support.processes import start_production_cluster
from tests.support.songs import create_song, get_audio_url, get_song, wait_for_final_status

NOTES = "Mitochondria release energy by respiration. Ribosomes join amino acids to make proteins."


@pytest.fixture(scope="module")
async def client():
    async with start_production_cluster() as cluster, await cluster.create_client() as client:
        yield client


async def test_notes_become_a_playable_song_through_the_real_engine(client):
    song = await create_song(client, notes=NOTES)
    assert await wait_for_final_status(client, song) == "ready"

    audio = (await client.get(await get_audio_url(client, song))).content

    expected_seconds = (await get_song(client, song))["durationMs"] / 1000
    assert soundfile.info(io.BytesIO(audio)).duration == pytest.approx(expected_seconds, abs=0.5)


async def test_dev_routes_do_not_exist(client):
    response = await client.post("/dev/tier", json={"email": client.email, "tier": "pro"})

    assert response.status_code == 404
