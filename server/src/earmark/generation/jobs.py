"""The job that takes a queued song to ready, blocked or failed."""

import asyncio
import time
from contextlib import suppress
from uuid import UUID

import structlog
from redis.exceptions import RedisError
from sqlalchemy import select, update

from earmark.clock import get_current_time
from earmark.engine.screening.types import HarmCategory
from earmark.generation import transitions
from earmark.generation.capacity import record_real_time_factor
from earmark.generation.results import GeneratedSong, write_lyrics_and_remainder
from earmark.moderation.screening import find_harm
from earmark.notes.models import NotesInput
from earmark.resources import INFRASTRUCTURE_ERRORS, Resources
from earmark.services import WorkerServices
from earmark.songs.enums import UNFINISHED_STATUSES, SongStatus
from earmark.songs.models import Song
from earmark.subprocesses import run_in_subprocess

HEARTBEAT_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


class JobCancelledError(Exception):
    """The song was deleted, or failed by the sweep, while its job was running."""


async def generate_song(resources: Resources, services: WorkerServices, song_id: UUID) -> None:
    song = await transitions.start_stage(resources, song_id, SongStatus.SCREENING_NOTES)
    if song is None:
        return
    try:
        outcome = await run_supervised_stages(resources, services, song)
        if isinstance(outcome, HarmCategory):
            await transitions.block_song(resources, song_id, outcome)
        else:
            await transitions.release_song(resources, song_id, outcome)
    except* JobCancelledError:
        logger.info("generation_cancelled", song_id=str(song_id))
        await resources.media_storage.delete_song_directory(song_id)
    except* Exception:
        logger.exception("generation_failed", song_id=str(song_id))
    finally:
        # Does nothing to a finished song, and also covers a worker that is shutting down.
        await transitions.fail_song(resources, song_id)


async def run_supervised_stages(
    resources: Resources, services: WorkerServices, song: Song
) -> GeneratedSong | HarmCategory:
    """A timeout or an error in the heartbeat task cancels the stage and kills its subprocess."""
    age_seconds = (get_current_time() - song.created_at).total_seconds()
    remaining_seconds = resources.settings.generation_timeout_seconds - age_seconds
    async with asyncio.timeout(remaining_seconds), asyncio.TaskGroup() as task_group:
        heartbeat_task = task_group.create_task(send_heartbeats(resources, song.id))
        outcome = await run_stages(resources, services, song)
        heartbeat_task.cancel()
    return outcome


async def run_stages(
    resources: Resources, services: WorkerServices, song: Song
) -> GeneratedSong | HarmCategory:
    async def enter_stage(status: SongStatus) -> None:
        if await transitions.start_stage(resources, song.id, status) is None:
            raise JobCancelledError

    start_time = time.monotonic()
    notes = await load_notes_text(resources, song.id)
    if category := await find_harm(services.screener, notes, song.title):
        return category

    await enter_stage(SongStatus.WRITING_LYRICS)
    lyrics, remaining_notes = await run_in_subprocess(
        write_lyrics_and_remainder, services.lyric_writer, notes, song.options
    )

    await enter_stage(SongStatus.COMPOSING)
    directory = await resources.media_storage.create_song_directory(song.id)
    composed_song = await run_in_subprocess(
        services.composer.compose_song, lyrics, song.options, directory
    )

    await enter_stage(SongStatus.SCREENING_LYRICS)
    lyric_text = "\n".join(timed_line.line.text for timed_line in composed_song.lines)
    # The notes establish the syllabus topic, whose terms the lyrics may have dropped.
    if category := await find_harm(services.screener, f"{notes}\n{lyric_text}"):
        return category

    elapsed_ms = (time.monotonic() - start_time) * 1000
    with suppress(RedisError):
        await record_real_time_factor(resources, elapsed_ms / composed_song.duration_ms)
    return GeneratedSong(lyrics, remaining_notes, composed_song)


async def load_notes_text(resources: Resources, song_id: UUID) -> str:
    async with resources.create_session() as session:
        text = await session.scalar(select(NotesInput.text).where(NotesInput.song_id == song_id))
    if text is None:
        raise JobCancelledError
    return text


async def send_heartbeats(resources: Resources, song_id: UUID) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        # A lost connection is no reason to discard the work done so far.
        with suppress(*INFRASTRUCTURE_ERRORS):
            async with resources.create_session.begin() as session:
                updated_song_id = await session.scalar(
                    update(Song)
                    .where(Song.id == song_id, Song.status.in_(UNFINISHED_STATUSES))
                    .values(heartbeat_at=get_current_time(), updated_at=Song.updated_at)
                    .returning(Song.id)
                )
            if updated_song_id is None:
                raise JobCancelledError
