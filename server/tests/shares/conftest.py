import pytest

from tests.support.songs import share_song


@pytest.fixture
async def token(client, song):
    return await share_song(client, song)


@pytest.fixture
async def recipient(sign_in):
    return await sign_in()
