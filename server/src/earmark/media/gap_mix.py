"""The mix in which the singer leaves out every key term, rendered on first request."""

import asyncio
from pathlib import Path
from typing import cast

import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.engine.mixing.gaps import list_key_term_gaps, write_gap_mix
from earmark.engine.output import TimedWord
from earmark.resources import Resources
from earmark.songs.models import Song
from earmark.songs.queries import list_visible_lines
from earmark.subprocesses import run_in_subprocess

GAP_MIX_FILE_NAME = "gaps.mp3"
PARTIAL_FILE_NAME = "gaps.partial.mp3"
RENDER_TIMEOUT_SECONDS = 60


def render_gap_mix(song_directory: Path, gaps_ms: list[tuple[int, int]]) -> None:
    partial_path = song_directory / PARTIAL_FILE_NAME
    write_gap_mix(song_directory, gaps_ms, partial_path)
    partial_path.replace(song_directory / GAP_MIX_FILE_NAME)


async def ensure_gap_mix(session: AsyncSession, resources: Resources, song: Song) -> None:
    directory = resources.media_storage.get_song_directory(song.id)
    if await aiofiles.os.path.exists(directory / GAP_MIX_FILE_NAME):
        return
    lines = await list_visible_lines(session, song)
    words = [TimedWord(**word) for line in lines for word in line.words]
    gaps_ms = list_key_term_gaps(words, cast(int, song.duration_ms))
    await session.close()
    lock_name = resources.build_redis_key("gap-mix", song.id)
    async with (
        asyncio.timeout(RENDER_TIMEOUT_SECONDS),
        resources.redis.lock(lock_name, timeout=RENDER_TIMEOUT_SECONDS),
    ):
        if not await aiofiles.os.path.exists(directory / GAP_MIX_FILE_NAME):
            await run_in_subprocess(render_gap_mix, directory, gaps_ms)
