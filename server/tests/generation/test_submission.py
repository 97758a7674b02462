import asyncio
import json
from collections import Counter
from unittest.mock import patch

import pytest

from earmark.engine.lyrics.writer import SongLyricWriter
from earmark.generation import submission
from earmark.generation.submission import submit_song
from earmark.notes.validation import require_usable_notes
from earmark.songs.schemas import SongRequest
from earmark.users.tiers import Tier
from tests.support.clients import get_error
from tests.support.songs import (
    NOTES,
    build_song_request,
    create_song,
    generate_test_song,
    get_remaining_count,
    list_song_ids,
    post_song,
)

FRENCH_NOTES = (
    "Le noyau contient les chromosomes de la cellule. "
    "Les mitochondries produisent de l'énergie pendant la respiration."
)
LINK_NOTES = "https://example.com/biology/cells\n![diagram](https://example.com/cell.png)"


def build_notes(character_count):
    return "Cells are ".ljust(character_count, "x")


async def test_accepted_song_is_queued(client):
    response = await post_song(client)

    assert (response.status_code, response.json()["status"]) == (202, "queued")


async def test_accepted_song_counts_one_generation(client):
    await create_song(client)

    assert await get_remaining_count(client) == 2


async def test_job_arguments_hold_only_the_song_id(client, resources):
    song = await create_song(client)

    [job] = await resources.redis.queued_jobs()

    assert job.args == [song["id"]]


@pytest.mark.parametrize(
    ("tier", "notes"),
    [
        (Tier.FREE, build_notes(40)),
        (Tier.FREE, f"\ufeff {build_notes(4000)}\u00a0\r\n"),
        (Tier.FREE, build_notes(3999) + "🧬"),
        (Tier.PLUS, build_notes(12_000)),
    ],
    ids=["minimum", "trimmed", "code-points", "plus-maximum"],
)
async def test_notes_at_length_limit_are_accepted(sign_in, tier, notes):
    assert (await post_song(await sign_in(tier), notes=notes)).status_code == 202


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"notes": f"  {build_notes(39)}  "}, (422, "notes_too_short")),
        ({"notes": build_notes(4001)}, (422, "notes_too_long")),
        ({"notes": "x" * 2_000_000}, (413, "body_too_large")),
        ({"notes": NOTES + "\0."}, (422, "invalid_request")),
        ({"notes": NOTES + "\ud83e"}, (422, "invalid_request")),
        ({"notes": "x" * 50}, (422, "notes_no_facts")),
        ({"title": " \n"}, (422, "invalid_request")),
        ({"title": "x" * 81}, (422, "invalid_request")),
        ({"genre": "polka"}, (422, "invalid_request")),
        ({"lengthOption": "long"}, (403, "upgrade_required")),
    ],
)
async def test_invalid_request_is_refused_without_counting_quota(client, overrides, expected_error):
    response = await client.post(
        "/songs",
        content=json.dumps(build_song_request(**overrides)),
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == expected_error
    assert await get_remaining_count(client) == 3


@pytest.mark.parametrize(
    ("notes", "expected_code"),
    [
        (LINK_NOTES, "notes_only_links_or_images"),
        (FRENCH_NOTES, "notes_not_english"),
        ("\n".join([NOTES] * 2 + [FRENCH_NOTES] * 20), "notes_not_english"),
    ],
    ids=["links", "french", "french-with-english-opening"],
)
async def test_refusal_of_unusable_notes_names_the_cause(
    client, replace_services, notes, expected_code
):
    replace_services(lyric_writer=SongLyricWriter())

    assert get_error(await post_song(client, notes=notes)) == (422, expected_code)


async def test_notes_whose_first_fact_comes_late_are_accepted(client):
    assert (await post_song(client, notes="https://example.com\n" * 20 + NOTES)).status_code == 202


async def test_harmful_notes_without_any_fact_end_blocked(client, resources):
    song = await generate_test_song(client, resources, notes="[block:self_harm]" * 3)

    assert (song["status"], song["blockReason"]) == ("blocked", "self_harm")


async def test_line_break_in_pasted_title_becomes_a_space(client):
    song = await create_song(client, title=" Cell\r\nstructure\t")

    assert song["title"] == "Cell structure"


async def test_paid_tier_may_choose_long(sign_in):
    assert (await post_song(await sign_in(Tier.PLUS), lengthOption="long")).status_code == 202


async def test_concurrent_requests_with_one_key_make_one_song(client):
    songs = await asyncio.gather(
        *(create_song(client, idempotencyKey="same-key") for _ in range(5))
    )

    assert len({song["id"] for song in songs}) == 1
    assert await get_remaining_count(client) == 2


async def test_repeated_key_returns_its_song_after_quota_is_spent(client):
    songs = [await create_song(client, idempotencyKey=f"request-{index}") for index in range(3)]

    assert (await create_song(client, idempotencyKey="request-2"))["id"] == songs[2]["id"]


async def test_idempotency_keys_are_scoped_to_the_user(client, sign_in):
    first_song = await create_song(client, idempotencyKey="same-key")

    second_song = await create_song(await sign_in(), idempotencyKey="same-key")

    assert second_song["id"] != first_song["id"]


async def test_twenty_simultaneous_submissions_accept_exactly_three(client):
    responses = await asyncio.gather(*(post_song(client) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {202: 3, 429: 17}


async def test_quota_holds_across_api_processes(app, client, resources):
    async def submit_without_route_lock():
        async with resources.create_session() as session:
            request = SongRequest(**build_song_request())
            await submit_song(session, resources, app.state.services, client.user_id, request)

    await generate_test_song(client, resources)

    await asyncio.gather(*(submit_without_route_lock() for _ in range(10)), return_exceptions=True)

    assert len(await list_song_ids(client)) == 3


async def test_burst_of_one_user_parses_only_accepted_notes(sign_in):
    client = await sign_in(Tier.PRO)

    with patch.object(submission, "require_usable_notes", wraps=require_usable_notes) as check:
        await asyncio.gather(*(post_song(client) for _ in range(15)))

    assert check.call_count == 3


async def test_fourth_unfinished_song_is_refused_without_counting_quota(sign_in):
    client = await sign_in(Tier.PRO)

    responses = [await post_song(client) for _ in range(4)]

    assert get_error(responses[-1]) == (409, "too_many_unfinished_songs")
    assert await get_remaining_count(client) == 27


async def test_new_song_replaces_blocked_song(client, resources):
    blocked_song = await generate_test_song(client, resources, title="[block]")

    song = await create_song(client, replacesSongId=blocked_song["id"])

    assert await list_song_ids(client) == [song["id"]]


async def test_ready_song_is_never_replaced(client, song):
    await create_song(client, replacesSongId=song["id"])

    assert song["id"] in await list_song_ids(client)


async def test_song_of_another_user_is_never_replaced(client, sign_in, resources):
    failed_song = await generate_test_song(client, resources, title="[fail]")

    await create_song(await sign_in(), replacesSongId=failed_song["id"])

    assert await list_song_ids(client) == [failed_song["id"]]
