"""Accepts or refuses a song. Quota is counted in the transaction that inserts the song."""

import secrets
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from redis.exceptions import RedisError
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.database import acquire_advisory_lock
from earmark.errors import ApiError, ErrorCode
from earmark.generation.capacity import require_queue_capacity
from earmark.generation.queue import enqueue_song
from earmark.media.deletion import commit_and_delete_media
from earmark.notes.models import NotesInput
from earmark.notes.service import find_notes
from earmark.notes.validation import require_notes_length, require_usable_notes
from earmark.quota.service import charge_generation, require_remaining_quota
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.services import ApiServices
from earmark.songs.enums import UNFINISHED_STATUSES, SongStatus
from earmark.songs.models import Song
from earmark.songs.queries import get_owned_song
from earmark.songs.schemas import SongRequest
from earmark.users.locking import lock_user
from earmark.users.models import User

MAX_UNFINISHED_SONG_COUNT = 3
SEED_BIT_COUNT = 31
# Bounds the CPU time spent on notes that count no quota. 429 is reserved for a spent quota.
ANALYSIS_LIMIT = RateLimit("submissions", max_count=120, error_code=ErrorCode.QUEUE_BUSY)


async def submit_song(
    session: AsyncSession,
    resources: Resources,
    services: ApiServices,
    user_id: UUID,
    request: SongRequest,
    purge_after: datetime | None = None,
) -> Song:
    """Check admission before the slow analysis, to refuse at once, and again after it."""
    if accepted_song := await check_admission(session, resources, user_id, request):
        return accepted_song
    await session.close()

    song = build_song(user_id, request)
    await enforce_rate_limit(resources, ANALYSIS_LIMIT, user_id)
    await require_usable_notes(services, request.notes, song.options)

    if accepted_song := await check_admission(session, resources, user_id, request):
        return accepted_song
    user = await session.get_one(User, user_id)
    song.charged_date = await charge_generation(session, user, get_current_time())
    await insert_song(session, song, request.notes, purge_after)
    replaced_song_ids = await delete_replaced_song(session, user_id, request.replaces_song_id)
    await commit_and_delete_media(session, resources.media_storage, replaced_song_ids)
    # The song is accepted even if this fails: workers queue any song whose entry is missing.
    with suppress(RedisError):
        await enqueue_song(resources, song)
    return song


async def resubmit_song(
    session: AsyncSession, resources: Resources, services: ApiServices, user_id: UUID, song_id: UUID
) -> Song:
    idempotency_key = f"retry-{song_id}"
    await lock_user(session, user_id)
    if accepted_song := await find_accepted_song(session, user_id, idempotency_key):
        return accepted_song
    song = await get_owned_song(session, user_id, song_id)
    if song.status is not SongStatus.FAILED:
        raise ApiError(ErrorCode.SONG_NOT_FAILED, f"song status must be failed, got {song.status}")
    notes = await find_notes(session, song_id)
    if notes is None:
        raise ApiError(ErrorCode.NOTES_PURGED, f"the notes of song {song_id} have been purged")
    request = SongRequest(
        idempotency_key=idempotency_key,
        title=song.title,
        subject=song.subject,
        level=song.level,
        genre=song.genre,
        length_option=song.length_option,
        notes=notes.text,
        replaces_song_id=song_id,
    )
    return await submit_song(session, resources, services, user_id, request, notes.purge_after)


async def find_accepted_song(
    session: AsyncSession, owner_id: UUID, idempotency_key: str
) -> Song | None:
    return await session.scalar(
        select(Song).where(Song.owner_id == owner_id, Song.idempotency_key == idempotency_key)
    )


async def check_admission(
    session: AsyncSession, resources: Resources, user_id: UUID, request: SongRequest
) -> Song | None:
    """Raise if `request` must be refused, or return its song if it has already been accepted.

    The answer holds until the transaction ends, because the user and the queue stay locked.
    """
    user = await lock_user(session, user_id)
    if accepted_song := await find_accepted_song(session, user_id, request.idempotency_key):
        return accepted_song
    require_notes_length(request.notes, user.limits)
    if request.length_option not in user.limits.length_options:
        raise ApiError(
            ErrorCode.UPGRADE_REQUIRED,
            f"tier {user.effective_tier} does not include lengthOption {request.length_option}",
        )
    await require_remaining_quota(session, user, get_current_time())
    await require_free_song_slot(session, user_id)
    await acquire_advisory_lock(session, "queue")
    await require_queue_capacity(session, resources, request.length_option)
    return None


async def require_free_song_slot(session: AsyncSession, owner_id: UUID) -> None:
    counts = await session.scalars(
        select(func.count()).where(Song.owner_id == owner_id, Song.status.in_(UNFINISHED_STATUSES))
    )
    if counts.one() >= MAX_UNFINISHED_SONG_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_UNFINISHED_SONGS,
            f"a user has at most {MAX_UNFINISHED_SONG_COUNT} unfinished songs",
        )


def build_song(owner_id: UUID, request: SongRequest) -> Song:
    return Song(
        owner_id=owner_id,
        idempotency_key=request.idempotency_key,
        title=request.title,
        subject=request.subject,
        level=request.level,
        genre=request.genre,
        length_option=request.length_option,
        seed=secrets.randbits(SEED_BIT_COUNT),
        status=SongStatus.QUEUED,
        is_shared=False,
    )


async def insert_song(
    session: AsyncSession, song: Song, notes: str, purge_after: datetime | None = None
) -> None:
    session.add(song)
    await session.flush()
    session.add(
        NotesInput(song_id=song.id, text=notes, character_count=len(notes), purge_after=purge_after)
    )


async def delete_replaced_song(
    session: AsyncSession, owner_id: UUID, song_id: UUID | None
) -> list[UUID]:
    """A draft can outlive the song that it replaces, so a missing song is not an error."""
    deleted_ids = await session.scalars(
        delete(Song)
        .where(Song.id == song_id, Song.owner_id == owner_id)
        .where(Song.status.in_([SongStatus.FAILED, SongStatus.BLOCKED]))
        .returning(Song.id)
    )
    return list(deleted_ids)
