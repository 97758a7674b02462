import asyncio
from collections import Counter

from earmark.generation.capacity import record_real_time_factor, register_worker_slots
from tests.support.clients import get_error
from tests.support.environment import clear_redis_keys
from tests.support.songs import get_remaining_count, post_song

# With the safety factor, a short song is estimated at 90 s, so one slot finishes three in 300 s.
SLOW_REAL_TIME_FACTOR = 0.8


async def submit_burst(sign_in, user_count):
    clients = [await sign_in() for _ in range(user_count)]
    responses = await asyncio.gather(*map(post_song, clients))
    return Counter(response.status_code for response in responses)


async def test_song_is_refused_without_counting_quota_when_no_worker_runs(client, resources):
    await clear_redis_keys(resources)

    assert get_error(await post_song(client)) == (503, "queue_busy")
    assert await get_remaining_count(client) == 3


async def test_burst_accepts_only_songs_that_can_finish_in_time(sign_in, resources):
    await record_real_time_factor(resources, SLOW_REAL_TIME_FACTOR)

    assert await submit_burst(sign_in, 8) == {202: 3, 503: 5}


async def test_second_worker_raises_capacity(sign_in, resources):
    await record_real_time_factor(resources, SLOW_REAL_TIME_FACTOR)
    await register_worker_slots(resources, "second-worker")

    assert await submit_burst(sign_in, 8) == {202: 5, 503: 3}


async def test_idle_worker_accepts_a_song_after_slow_jobs(client, resources):
    await record_real_time_factor(resources, 100)

    assert (await post_song(client)).status_code == 202
