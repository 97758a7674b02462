import asyncio
import io
from datetime import timedelta
from uuid import UUID

import pytest
import soundfile

from earmark.media import signing
from tests.support.clients import get_error, get_json
from tests.support.songs import get_audio_url, hide_song


@pytest.fixture
async def audio_url(client, song):
    return await get_audio_url(client, song)


@pytest.fixture
def song_directory(resources, song):
    return resources.media_storage.get_song_directory(UUID(song["id"]))


async def test_signed_url_serves_mix_without_token(anonymous_client, audio_url, song_directory):
    response = await anonymous_client.get(audio_url)

    assert response.headers["Content-Type"] == "audio/mpeg"
    assert response.content == (song_directory / "mix.mp3").read_bytes()


async def test_head_reports_size_and_range_support(client, song):
    audio = await get_json(client, f"/songs/{song['id']}/audio")

    headers = (await client.head(audio["url"])).headers

    assert (int(headers["Content-Length"]), headers["Accept-Ranges"]) == (
        audio["sizeBytes"],
        "bytes",
    )


async def test_range_request_returns_those_bytes(client, audio_url, song_directory):
    response = await client.get(audio_url, headers={"Range": "bytes=100-199"})

    assert response.status_code == 206
    assert response.content == (song_directory / "mix.mp3").read_bytes()[100:200]


async def test_expired_url_is_refused(client, audio_url, monkeypatch):
    monkeypatch.setattr(signing, "STREAM_URL_LIFETIME", timedelta(seconds=-1))

    assert get_error(await client.get(audio_url)) == (403, "media_url_expired")


async def test_stream_signature_does_not_open_a_stem(client, audio_url):
    response = await client.get(audio_url.replace("mix.mp3", "vocals.flac"))

    assert get_error(response) == (404, "not_found")


async def test_url_is_refused_after_song_is_deleted(client, song, audio_url):
    await client.delete(f"/songs/{song['id']}")

    assert get_error(await client.get(audio_url)) == (404, "not_found")


async def test_url_is_refused_after_song_is_hidden(client, song, audio_url, resources):
    await hide_song(resources, song)

    assert get_error(await client.get(audio_url)) == (404, "not_found")


async def test_concurrent_first_requests_get_a_complete_gap_mix(client, song):
    urls = await asyncio.gather(*(get_audio_url(client, song, mix="gaps") for _ in range(3)))

    samples, sample_rate_hz = soundfile.read(io.BytesIO((await client.get(urls[-1])).content))

    assert len(samples) / sample_rate_hz == pytest.approx(song["durationMs"] / 1000, abs=0.1)


async def test_gap_mix_is_rendered_once(client, song, song_directory):
    await get_audio_url(client, song, mix="gaps")
    first_modification_time = (song_directory / "gaps.mp3").stat().st_mtime_ns

    await get_audio_url(client, song, mix="gaps")

    assert (song_directory / "gaps.mp3").stat().st_mtime_ns == first_modification_time
