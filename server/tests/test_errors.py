import pytest

from tests.support.clients import get_error
from tests.support.songs import post_song

JSON_HEADERS = {"Content-Type": "application/json"}


class FailingLyricWriter:
    def write_lyrics(self, notes, options):
        raise KeyError(notes)


async def test_unknown_path_gives_not_found(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unknown_method_gives_method_not_allowed(client):
    assert get_error(await client.put("/catalog")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "nested"]
)
async def test_malformed_json_gives_invalid_request(client, content):
    response = await client.post("/songs", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_oversized_body_without_content_length_gives_body_too_large(client):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    response = await client.post("/songs", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_validation_error_names_the_field_without_its_value(client):
    response = await client.post("/playlists", json={"name": ["private text"]})

    assert response.json()["message"] == "body.name: Input should be a valid string"


async def test_unexpected_error_reveals_nothing(client, replace_services):
    replace_services(lyric_writer=FailingLyricWriter())

    response = await post_song(client)

    assert response.json() == {"code": "internal_error", "message": "unexpected server error"}
