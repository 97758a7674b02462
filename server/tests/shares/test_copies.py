import asyncio

import pytest

from tests.support.clients import get_error, get_json
from tests.support.songs import (
    get_audio_url,
    get_remaining_count,
    get_song,
    get_status,
    hide_song,
    list_song_ids,
    save_copy,
    share_song,
)


@pytest.fixture
async def copy(recipient, token):
    return await save_copy(recipient, token)


async def test_copy_has_the_lyrics_and_artwork_of_its_source(recipient, song, copy):
    detail = await get_song(recipient, copy)

    assert detail["sourceSongId"] == song["id"]
    assert (detail["lines"], detail["seed"]) == (song["lines"], song["seed"])


async def test_copy_counts_no_quota(recipient, copy):
    assert await get_remaining_count(recipient) == 3


async def test_copy_has_no_notes(recipient, copy):
    notes = await get_json(recipient, f"/songs/{copy['id']}/notes")

    assert (notes["state"], notes["text"], notes["lines"]) == ("saved_copy", None, [])


async def test_copy_joins_automatic_playlist(recipient, copy):
    [playlist] = await get_json(recipient, "/playlists")

    assert playlist["songIds"] == [copy["id"]]


async def test_copy_has_its_own_quiz_cards(recipient, copy):
    cards = await get_json(recipient, "/quiz/cards")

    assert [card["songId"] for card in cards] == [copy["id"]] * 3


async def test_shared_song_names_the_saved_copy(recipient, token, copy):
    assert (await get_json(recipient, f"/shares/{token}"))["savedSongId"] == copy["id"]


async def test_concurrent_saves_give_one_copy(recipient, token):
    copies = await asyncio.gather(*(save_copy(recipient, token) for _ in range(4)))

    assert list({copy["id"] for copy in copies}) == await list_song_ids(recipient)


async def test_owner_saving_a_copy_of_own_song_gets_the_original(client, recipient, song, copy):
    saved_song = await save_copy(client, await share_song(recipient, copy))

    assert saved_song["id"] == song["id"]


async def test_revoked_link_cannot_be_saved(client, recipient, song, token):
    await client.delete(f"/songs/{song['id']}/share")

    assert get_error(await recipient.post(f"/shares/{token}/copy")) == (404, "share_unavailable")


async def test_copy_plays_after_first_owner_deletes_account(client, recipient, song, copy):
    expected_audio = (await client.get(await get_audio_url(client, song))).content

    await client.delete("/me")

    assert (await recipient.get(await get_audio_url(recipient, copy))).content == expected_audio


async def test_hiding_a_song_hides_copies_of_its_copies(sign_in, recipient, song, copy, resources):
    second_recipient = await sign_in()
    second_copy = await save_copy(second_recipient, await share_song(recipient, copy))

    await hide_song(resources, song)

    assert await get_status(second_recipient, second_copy) == "hidden"


async def test_hiding_a_copy_hides_the_original(client, song, copy, resources):
    await hide_song(resources, copy)

    assert await get_status(client, song) == "hidden"


async def test_hiding_a_deleted_original_hides_its_copies(client, recipient, song, copy, resources):
    await client.delete(f"/songs/{song['id']}")

    await hide_song(resources, song)

    assert await get_status(recipient, copy) == "hidden"
