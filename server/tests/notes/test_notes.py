from datetime import datetime, timedelta

from sqlalchemy import select, update

from earmark.clock import get_current_time
from earmark.notes.models import NotesInput
from earmark.notes.service import purge_expired_notes
from tests.support.clients import get_error, get_json
from tests.support.environment import execute_statement, fetch_values
from tests.support.songs import NOTES, generate_test_song, get_remaining_count, get_song


async def get_notes(client, song):
    return await get_json(client, f"/songs/{song['id']}/notes")


async def preview_notes(client, notes=NOTES):
    body = {"notes": notes, "genre": "pop", "lengthOption": "short"}
    return await client.post("/notes/preview", json=body)


async def expire_notes(resources):
    purge_time = get_current_time() - timedelta(days=5)
    await execute_statement(resources, update(NotesInput).values(purge_after=purge_time))


async def test_spans_are_code_point_offsets_into_returned_text(client, resources):
    song = await generate_test_song(client, resources, notes=f"\n  🧬\n{NOTES}")

    notes = await get_notes(client, song)

    [span] = notes["lines"][1]["spans"]
    assert notes["text"][span["start"] : span["end"]] == song["lines"][1]["text"]


async def test_remaining_notes_hold_the_omitted_fact(client, song):
    assert (await get_notes(client, song))["remainingNotes"].strip() == "- Xylem carries water"


async def test_remaining_notes_are_null_when_every_fact_is_sung(client, resources):
    song = await generate_test_song(client, resources, notes=NOTES.rpartition("\n")[0])

    assert (await get_notes(client, song))["remainingNotes"] is None


async def test_notes_of_blocked_song_are_available_for_editing(client, resources):
    song = await generate_test_song(client, resources, title="[block]")

    assert (await get_notes(client, song))["text"] == NOTES


async def test_notes_are_retained_for_thirty_days(client, song):
    purge_time = datetime.fromisoformat((await get_notes(client, song))["purgeAfter"])

    assert (purge_time - datetime.fromisoformat(song["createdAt"])).days == 30


async def test_expired_notes_are_withheld_before_the_purge_runs(client, song, resources):
    await expire_notes(resources)

    notes = await get_notes(client, song)

    assert (notes["state"], notes["text"], notes["remainingNotes"]) == ("purged", None, None)


async def test_purge_deletes_only_expired_notes(client, song, resources):
    await expire_notes(resources)
    recent_song = await generate_test_song(client, resources)

    await purge_expired_notes(resources)

    [song_id] = await fetch_values(resources, select(NotesInput.song_id))
    assert str(song_id) == recent_song["id"]


async def test_purge_keeps_song_and_lyrics(client, song, resources):
    await expire_notes(resources)

    await purge_expired_notes(resources)

    assert await get_song(client, song) == song


async def test_preview_counts_the_facts_that_fit(client):
    assert (await preview_notes(client)).json() == {"factCount": 4, "coveredFactCount": 3}


async def test_preview_stores_nothing_and_counts_no_quota(client, resources):
    await preview_notes(client)

    assert await fetch_values(resources, select(NotesInput.id)) == []
    assert await get_remaining_count(client) == 3


async def test_preview_refuses_notes_over_the_tier_limit(client):
    assert get_error(await preview_notes(client, "x" * 4001)) == (422, "notes_too_long")
