from datetime import timedelta

from earmark.clock import get_current_time
from earmark.generation.recovery import fail_stalled_songs, restore_queue_entries
from earmark.songs.enums import SongStatus
from tests.support.environment import clear_redis_keys
from tests.support.songs import create_song, get_remaining_count, get_status, update_song_row


def get_past_time(minutes):
    return get_current_time() - timedelta(minutes=minutes)


async def test_song_queued_for_five_minutes_is_failed_and_refunded(client, resources):
    song = await create_song(client)
    await update_song_row(resources, song, created_at=get_past_time(minutes=5))

    await fail_stalled_songs(resources)

    assert (await get_status(client, song), await get_remaining_count(client)) == ("failed", 3)


async def test_song_without_recent_heartbeat_is_failed(client, resources):
    song = await create_song(client)
    await update_song_row(
        resources, song, status=SongStatus.COMPOSING, heartbeat_at=get_past_time(minutes=3)
    )

    await fail_stalled_songs(resources)

    assert await get_status(client, song) == "failed"


async def test_song_within_its_timeout_stays_queued(client, resources):
    song = await create_song(client)
    await update_song_row(resources, song, created_at=get_past_time(minutes=3))

    await fail_stalled_songs(resources)

    assert await get_status(client, song) == "queued"


async def test_lost_queue_entries_are_restored_once_and_in_order(client, resources):
    songs = [await create_song(client) for _ in range(3)]
    await clear_redis_keys(resources)

    await restore_queue_entries(resources)
    await restore_queue_entries(resources)

    jobs = await resources.redis.queued_jobs()
    assert [job.job_id for job in jobs] == [song["id"] for song in songs]
