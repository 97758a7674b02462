import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from earmark.clock import get_current_time
from earmark.generation.transitions import fail_song
from tests.support.clients import get_error, wait_until
from tests.support.environment import list_media_files, override_settings
from tests.support.fake_engine import RUNNING_STAGES, FakeLyricWriter, PausableEngine
from tests.support.processes import is_process_running
from tests.support.songs import (
    NOTES,
    create_song,
    generate_test_song,
    get_remaining_count,
    get_song,
    get_status,
    run_job,
    update_song_row,
)


class HarmfulLyricWriter(FakeLyricWriter):
    def write_lyrics(self, notes, options):
        return super().write_lyrics("A line with [block:hate]", options)


class FailingScreener:
    def screen_text(self, text):
        raise RuntimeError("weights are unreadable")


@pytest.fixture
def engine(tmp_path):
    return PausableEngine(tmp_path)


@pytest.fixture
def start_paused_job(resources, engine):
    async def start_job(song, stage):
        engine.pause_stage(stage)
        job = asyncio.create_task(
            run_job(resources, song, screener=engine, lyric_writer=engine, composer=engine)
        )
        await wait_until(lambda: engine.get_paused_pid(stage))
        return job

    return start_job


async def test_ready_song_has_duration_and_fact_counts(song):
    assert (song["status"], song["durationMs"]) == ("ready", 1800)
    assert (song["coveredFactCount"], song["factCount"]) == (3, 4)


async def test_ready_song_has_timed_lines_and_words(song):
    assert song["lines"][1] == {
        "index": 1,
        "text": "Ribosomes make proteins",
        "startMs": 600,
        "endMs": 1200,
        "section": "verse",
        "sectionIndex": 0,
        "words": [
            {"text": "Ribosomes", "startMs": 600, "endMs": 800, "isKeyTerm": False},
            {"text": "make", "startMs": 800, "endMs": 1000, "isKeyTerm": False},
            {"text": "proteins", "startMs": 1000, "endMs": 1200, "isKeyTerm": True},
        ],
    }


@pytest.mark.parametrize("stage", RUNNING_STAGES)
async def test_status_names_the_running_stage(client, engine, start_paused_job, stage):
    song = await create_song(client)
    job = await start_paused_job(song, stage)

    status = await get_status(client, song)
    engine.resume_stage(stage)
    await job

    assert status == stage


async def test_audio_is_withheld_until_lyrics_are_screened(client, engine, start_paused_job):
    song = await create_song(client)
    job = await start_paused_job(song, "screening_lyrics")

    response = await client.get(f"/songs/{song['id']}/audio")
    engine.resume_stage("screening_lyrics")
    await job

    assert get_error(response) == (409, "song_not_ready")


@pytest.mark.parametrize(
    "overrides",
    [{"notes": f"{NOTES} [block:bullying] [fail]"}, {"title": "[block:bullying] [fail]"}],
    ids=["notes", "title"],
)
async def test_flagged_input_blocks_song_before_later_stages(client, resources, overrides):
    song = await generate_test_song(client, resources, **overrides)

    assert (song["status"], song["blockReason"]) == ("blocked", "bullying")


async def test_blocked_song_counts_against_quota(client, resources):
    await generate_test_song(client, resources, title="[block]")

    assert await get_remaining_count(client) == 2


async def test_flagged_lyrics_are_discarded_with_their_audio(client, resources):
    song = await create_song(client)

    await run_job(resources, song, lyric_writer=HarmfulLyricWriter())

    song = await get_song(client, song)
    assert (song["status"], song["lines"], list_media_files(resources)) == ("blocked", [], [])


async def test_screener_error_fails_song(client, resources):
    song = await create_song(client)

    await run_job(resources, song, screener=FailingScreener())

    assert await get_status(client, song) == "failed"


async def test_composer_error_fails_song_and_refunds_quota(client, resources):
    song = await generate_test_song(client, resources, title="[fail]")

    assert (song["status"], await get_remaining_count(client)) == ("failed", 3)


async def test_concurrent_failures_refund_once(client, resources):
    song, _ = await create_song(client), await create_song(client)

    await asyncio.gather(*(fail_song(resources, UUID(song["id"])) for _ in range(5)))

    assert await get_remaining_count(client) == 2


async def test_ready_song_cannot_fail(client, resources, song):
    await fail_song(resources, UUID(song["id"]))

    assert await get_song(client, song) == song


async def test_repeated_job_changes_nothing(client, resources, song):
    await run_job(resources, song)

    assert await get_song(client, song) == song


async def test_timeout_includes_time_in_queue(client, resources):
    song = await create_song(client)
    await update_song_row(resources, song, created_at=get_current_time() - timedelta(minutes=5))

    await run_job(resources, song)

    assert (await get_status(client, song), await get_remaining_count(client)) == ("failed", 3)


async def test_stage_that_never_ends_fails_at_the_timeout(client, resources, engine):
    song = await create_song(client)
    engine.pause_stage("composing")

    await run_job(override_settings(resources, generation_timeout_seconds=1), song, composer=engine)

    assert (await get_status(client, song), list_media_files(resources)) == ("failed", [])


async def test_deleting_song_kills_its_subprocess(client, engine, start_paused_job):
    song = await create_song(client)
    job = await start_paused_job(song, "composing")

    await client.delete(f"/songs/{song['id']}")
    await job

    assert not is_process_running(engine.get_paused_pid("composing"))


async def test_cancelled_job_fails_song_and_leaves_no_file(client, resources, start_paused_job):
    song = await create_song(client)
    job = await start_paused_job(song, "composing")

    job.cancel()
    await asyncio.wait([job])

    assert (await get_status(client, song), list_media_files(resources)) == ("failed", [])
