import json

from sqlalchemy import select, update

from earmark.clock import get_current_time
from earmark.notes.models import NotesInput
from tests.support.clients import wait_until
from tests.support.environment import execute_statement, fetch_values
from tests.support.songs import create_paused_song, create_song, wait_for_final_status


def list_started_song_ids(worker, songs):
    """List those of `songs` whose job `worker` started, in the order that it started them."""
    song_ids = {song["id"] for song in songs}
    lines = [line for line in worker.read_log().splitlines() if '"screening_notes"' in line]
    return [event["song_id"] for event in map(json.loads, lines) if event["song_id"] in song_ids]


async def test_two_workers_run_each_job_once(cluster, client, engine):
    await cluster.workers[1].ensure_running()
    songs = [await create_paused_song(client, engine, "composing") for _ in cluster.workers]
    songs.append(await create_song(client))

    engine.resume_stage("composing")
    statuses = [await wait_for_final_status(client, song) for song in songs]

    assert statuses == ["ready"] * 3
    assert sorted(len(list_started_song_ids(worker, songs)) for worker in cluster.workers) == [1, 2]


async def test_jobs_start_in_order_of_acceptance(cluster, client, engine):
    songs = [await create_paused_song(client, engine, "composing")]
    songs += [await create_song(client) for _ in range(2)]

    engine.resume_stage("composing")
    await wait_for_final_status(client, songs[-1])

    assert list_started_song_ids(cluster.workers[0], songs) == [song["id"] for song in songs]


async def test_starting_worker_purges_notes_that_expired_during_downtime(cluster, client):
    await wait_for_final_status(client, await create_song(client))
    expiry = update(NotesInput).values(purge_after=get_current_time())
    await execute_statement(cluster.resources, expiry)

    async def are_notes_purged():
        return not await fetch_values(cluster.resources, select(NotesInput.id))

    await cluster.workers[1].ensure_running()

    assert await wait_until(are_notes_purged)
